import type { ChargeLine } from '@varanda/api';
import { Badge, ListRow } from '@varanda/ui';
import { router } from 'expo-router';
import { formatMoney, joinParts } from '@/i18n/format';
import { describeTiming, getFeeTitle, getStatusBadge, KIND_TILES } from './chargeDisplay';

interface ChargeRowProps {
  charge: ChargeLine;
  /** Where the unit's label goes: a fee's list is titled by unit. */
  unitPlacement?: 'title' | 'subtitle';
}

export function ChargeRow({ charge, unitPlacement }: ChargeRowProps) {
  const title = getFeeTitle(charge.description, charge.referenceMonth);
  return (
    <ListRow
      {...KIND_TILES[charge.kind]}
      title={unitPlacement === 'title' ? charge.unitLabel : title}
      subtitle={joinParts(unitPlacement === 'subtitle' && charge.unitLabel, describeTiming(charge))}
      value={formatMoney(charge.amountCents)}
      trailing={<Badge {...getStatusBadge(charge)} />}
      onPress={() => router.push(`/charges/${charge.id}`)}
    />
  );
}
