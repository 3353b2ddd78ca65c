import { useListMembersInfinite } from '@varanda/api';
import { IconButton, SearchField, SegmentedControl } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { NO_SEARCH_RESULTS, PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { useSearch } from '@/data/useSearch';
import { useCondo } from '@/session/AccountProvider';
import { ActiveMemberRow, PendingMemberCard } from './MemberRows';
import { t } from './messages';

const STATUSES = [
  { value: 'active', label: t('activeMembers') },
  { value: 'pending', label: t('pendingMembers') },
] as const;

const openInvite = () => router.push('/invite');

export function MembersScreen() {
  const { status = 'active' } = useLocalSearchParams<{ status?: 'active' | 'pending' }>();
  const [search, onSearch] = useSearch();
  const query = useListMembersInfinite(useCondo().id, { status, search }, PAGED);
  const MemberItem = status === 'pending' ? PendingMemberCard : ActiveMemberRow;
  return (
    <ScreenFrame
      title={t('members')}
      isWide
      actions={
        <IconButton icon="person-add-outline" label={t('inviteTitle')} onPress={openInvite} />
      }
    >
      <PagedList
        query={query}
        layout={status === 'pending' ? 'cards' : 'rows'}
        header={
          <>
            <SegmentedControl
              options={STATUSES}
              value={status}
              onChange={(value) => router.setParams({ status: value })}
            />
            <SearchField label={t('findMember')} onChangeText={onSearch} />
          </>
        }
        renderItem={(member) => <MemberItem key={member.id} member={member} />}
        empty={
          search
            ? NO_SEARCH_RESULTS
            : {
                icon: 'people',
                title: t('noPending'),
                text: t('noPendingText'),
                action: { label: t('inviteTitle'), onPress: openInvite },
              }
        }
      />
    </ScreenFrame>
  );
}
