import { Amount, Card, Column, Text } from '@varanda/ui';
import { formatMoney } from '@/i18n/format';
import { t } from './messages';
import { ShareRow } from './share';

export function BudgetCard({ year, totalCents }: { year: number; totalCents: number }) {
  const feeCents = Math.ceil(totalCents / 12);
  return (
    <Card>
      <Column gap="none">
        <Text variant="caption" color="textMuted">
          {t('budgetOf', { year })}
        </Text>
        <Amount value={formatMoney(totalCents)} />
        <Text color="textMuted">{t('impliedFee', { amount: formatMoney(feeCents) })}</Text>
      </Column>
      <ShareRow cents={feeCents} isMonthly />
    </Card>
  );
}
