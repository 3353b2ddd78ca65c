import { Text } from '@varanda/ui';
import { formatMoneyChange } from '@/i18n/format';

/** A fee's non-zero difference from the previous one. */
export function FeeChange({ cents }: { cents: number }) {
  return (
    <Text variant="caption" color={cents > 0 ? 'warning' : 'success'} numeric>
      {formatMoneyChange(cents)}
    </Text>
  );
}
