import { useListChatContactsInfinite, useOpenDirectThread } from '@varanda/api';
import { Badge, ListRow, SearchField } from '@varanda/ui';
import { router } from 'expo-router';
import { NO_SEARCH_RESULTS, PagedList } from '@/components/PagedList';
import { PersonAvatar } from '@/components/PersonAvatar';
import { ScreenFrame } from '@/components/Screen';
import { PAGED, SKIP_REFETCH } from '@/data/queryClient';
import { useSearch } from '@/data/useSearch';
import { t as tCondos } from '@/features/condos/messages';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

export function ContactsScreen() {
  const condo = useCondo();
  const [search, onChangeText] = useSearch();
  const query = useListChatContactsInfinite(condo.id, { search }, PAGED);
  const openThread = useOpenDirectThread(SKIP_REFETCH);

  const inviteAction = condo.isManager
    ? { label: tCondos('inviteTitle'), onPress: () => router.push('/invite') }
    : undefined;

  function openChat(userId: string) {
    openThread.mutate(
      { data: { userId } },
      { onSuccess: ({ id }) => router.replace(`/messages/${id}`) },
    );
  }

  return (
    <ScreenFrame title={t('newChat')}>
      <PagedList
        query={query}
        header={<SearchField label={t('findContact')} onChangeText={onChangeText} />}
        renderItem={(contact) => (
          <ListRow
            leading={<PersonAvatar person={contact} />}
            title={contact.name}
            subtitle={contact.unitLabel}
            trailing={
              contact.role !== 'resident' && (
                <Badge tone="info" label={tCommon(`role_${contact.role}`)} />
              )
            }
            onPress={() => openChat(contact.id)}
          />
        )}
        empty={
          search
            ? NO_SEARCH_RESULTS
            : { icon: 'people', title: t('noContacts'), action: inviteAction }
        }
      />
    </ScreenFrame>
  );
}
