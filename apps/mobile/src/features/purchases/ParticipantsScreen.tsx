import { useListPurchaseParticipantsInfinite } from '@varanda/api';
import { ListRow } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { PagedList } from '@/components/PagedList';
import { PersonAvatar } from '@/components/PersonAvatar';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { formatQuantity } from './campaign';
import { t } from './messages';

export function ParticipantsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListPurchaseParticipantsInfinite(id, {}, PAGED);
  return (
    <ScreenFrame title={t('whoJoined')}>
      <PagedList
        query={query}
        renderItem={({ person, unitLabel, qty }) => (
          <ListRow
            leading={<PersonAvatar person={person} />}
            title={person.name}
            subtitle={unitLabel}
            value={formatQuantity(qty)}
          />
        )}
        empty={{ icon: 'people', title: t('nobodyJoined') }}
      />
    </ScreenFrame>
  );
}
