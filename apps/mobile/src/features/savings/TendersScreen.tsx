import { type TenderStatus, useListTendersInfinite } from '@varanda/api';
import { Badge, Button, ListRow, type Tone } from '@varanda/ui';
import { router } from 'expo-router';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { getCategoryTile } from '@/features/spending/categories';
import { formatDate, joinParts } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { tContract } from './contractMessages';

const STATUS_TONES: Record<TenderStatus, Tone> = {
  open: 'info',
  awarded: 'success',
  cancelled: 'neutral',
};

export function TendersScreen() {
  const condo = useCondo();
  const query = useListTendersInfinite(condo.id, {}, PAGED);
  return (
    <ScreenFrame
      title={tContract('tenders')}
      footer={
        condo.isManager && (
          <Button label={tContract('collectBids')} onPress={() => router.push('/bids/new')} />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={({ id, title, category, status, bidCount, createdAt }) => (
          <ListRow
            {...getCategoryTile(category)}
            title={title}
            subtitle={joinParts(
              tContract('bidCount', { count: bidCount }),
              formatDate(createdAt, 'shortMonthYear'),
            )}
            trailing={<Badge tone={STATUS_TONES[status]} label={tContract(status)} />}
            onPress={() => router.push(`/bids/${id}`)}
          />
        )}
        empty={{ icon: 'podium', title: tContract('noTenders'), text: tContract('noTendersText') }}
      />
    </ScreenFrame>
  );
}
