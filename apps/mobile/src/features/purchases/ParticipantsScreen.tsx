import { type GroupPurchaseDetail, useListPurchaseParticipantsInfinite } from '@varanda/api';
import { ListRow } from '@varanda/ui';
import { PagedList } from '@/components/PagedList';
import { PersonAvatar } from '@/components/PersonAvatar';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { formatQuantity } from './campaign';
import { t } from './messages';
import { PurchaseRoute } from './PurchaseRoute';

function Participants({ purchase }: { purchase: GroupPurchaseDetail }) {
  const query = useListPurchaseParticipantsInfinite(purchase.id, {}, PAGED);
  return (
    <ScreenFrame title={t('whoJoined')}>
      <PagedList
        query={query}
        renderItem={({ person, unitLabel, qty }) => (
          <ListRow
            leading={<PersonAvatar person={person} />}
            title={person.name}
            subtitle={unitLabel}
            value={formatQuantity(qty, purchase.unitLabel)}
          />
        )}
        empty={{ icon: 'people', title: t('nobodyJoined') }}
      />
    </ScreenFrame>
  );
}

export function ParticipantsScreen() {
  return (
    <PurchaseRoute title={t('whoJoined')}>
      {(purchase) => <Participants purchase={purchase} />}
    </PurchaseRoute>
  );
}
