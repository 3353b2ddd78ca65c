import { useGetUnitShare } from '@varanda/api';
import { createStyles, Icon, Row, radius, spacing, Text } from '@varanda/ui';
import { formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

/** Converts the building's amounts to the user's share. Undefined until the fraction has loaded. */
export function useShare() {
  const { id, units } = useCondo();
  const share = useGetUnitShare(id).data;
  if (!share) return undefined;
  const hasUnit = units.length > 0;
  const format = (cents: number) => formatMoney(Math.round(cents * Number(share.fraction)));
  return {
    hasUnit,
    unitCount: share.unitCount,
    label: hasUnit
      ? t('yourShare', { units: units.map(({ label }) => label).join(', ') })
      : t('averageShare'),
    format,
    describe: (cents: number) => t(hasUnit ? 'shareOf' : 'perUnitOf', { amount: format(cents) }),
    formatPerUnit: (cents: number) => formatMoney(Math.round(cents / share.unitCount)),
  };
}

export function ShareRow({ cents, isMonthly }: { cents: number; isMonthly?: boolean }) {
  const styles = useStyles();
  const share = useShare();
  if (!share) return null;
  const amount = share.format(cents);
  return (
    <Row gap="sm" accessible style={styles.row}>
      <Icon name="home" size={16} color="primary" />
      <Row gap="sm" justify="space-between" wrap fill style={styles.figure}>
        <Text variant="caption">{share.label}</Text>
        <Text variant="label" numeric>
          {isMonthly ? t('aMonth', { amount }) : amount}
        </Text>
      </Row>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  figure: { rowGap: 0 },
  row: { padding: spacing.md, borderRadius: radius.input, backgroundColor: colors.background },
}));
