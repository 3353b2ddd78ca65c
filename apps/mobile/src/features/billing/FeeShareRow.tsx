import type { FeeShare } from '@varanda/api';
import { ListRow } from '@varanda/ui';
import { formatMoney, formatMoneyChange, formatPercent, joinParts } from '@/i18n/format';
import { FeeChange } from './FeeChange';
import { t } from './messages';

export function FeeShareRow({ share }: { share: FeeShare }) {
  const changeCents = share.amountCents - (share.previousCents ?? share.amountCents);
  return (
    <ListRow
      title={share.unitLabel}
      subtitle={joinParts(
        formatPercent(Number(share.fraction), 4),
        share.roundingCents !== 0 &&
          t('rounding', { amount: formatMoneyChange(share.roundingCents) }),
      )}
      value={formatMoney(share.amountCents)}
      trailing={changeCents !== 0 && <FeeChange cents={changeCents} />}
    />
  );
}
