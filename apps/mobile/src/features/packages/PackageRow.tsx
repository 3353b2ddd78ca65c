import type { PackageLine } from '@varanda/api';
import { Badge, type IconName, ListRow, Row, type Tone } from '@varanda/ui';
import { differenceInDays } from 'date-fns';
import { router } from 'expo-router';
import { formatDate, joinParts } from '@/i18n/format';
import { t } from './messages';

const LATE_DAY_COUNT = 3;

export function getPackageTile(item: PackageLine): { icon: IconName; tone: Tone } {
  return {
    icon: item.isPurchase ? 'basket' : 'cube',
    tone: item.collectedAt ? 'neutral' : 'warning',
  };
}

function renderLateBadge({ collectedAt, loggedAt, pickupToken }: PackageLine) {
  if (collectedAt || pickupToken) return null;
  const count = differenceInDays(new Date(), loggedAt);
  if (count < LATE_DAY_COUNT) return null;
  return <Badge tone="warning" icon="time" label={t('dayCount', { count })} />;
}

export function PackageRow({ item, showsUnit }: { item: PackageLine; showsUnit: boolean }) {
  const time = formatDate(item.collectedAt ?? item.loggedAt, 'dayTime');
  return (
    <ListRow
      {...getPackageTile(item)}
      title={joinParts(showsUnit && item.unitLabel, item.carrier)}
      subtitle={t(item.collectedAt ? 'collectedAt' : 'arrivedAt', { time })}
      trailing={renderLateBadge(item)}
      onPress={() => router.push(`/packages/${item.id}`)}
    >
      {item.pickupToken && !item.collectedAt && (
        <Row>
          <Badge tone="primary" icon="qr-code" label={item.pickupToken} />
        </Row>
      )}
    </ListRow>
  );
}
