import { Card, Column, ProgressBar, Row, Text } from '@varanda/ui';
import { formatDate, formatMoneyChange, formatRoundMoney } from '@/i18n/format';
import { t } from './messages';

interface MonthSummaryCardProps {
  month: string;
  footnote?: string;
  figures: {
    collectedCents: number;
    billedCents: number;
    overdueCents: number;
    openRequestCount: number;
    balanceCents: number;
  };
}

/** The month's headline figures, of one condo or of a portfolio. */
export function MonthSummaryCard({ month, figures, footnote }: MonthSummaryCardProps) {
  const { collectedCents, billedCents } = figures;
  const stats = [
    { label: t('overdue'), value: formatRoundMoney(figures.overdueCents) },
    { label: t('requests'), value: t('openCount', { count: figures.openRequestCount }) },
    { label: t('balance'), value: formatMoneyChange(figures.balanceCents, formatRoundMoney) },
  ];
  return (
    <Card variant="summary">
      <Column gap="none">
        <Text variant="caption" color="onSummaryMuted">
          {t('collectedIn', { month: formatDate(month, 'month') })}
        </Text>
        <Row gap="xs" align="baseline" justify="space-between" wrap>
          <Text variant="amount" color="onSummary" numeric>
            {formatRoundMoney(collectedCents)}
          </Text>
          <Text variant="caption" color="onSummaryMuted" numeric>
            {billedCents > 0
              ? t('ofBilled', { amount: formatRoundMoney(billedCents) })
              : t('nothingBilled')}
          </Text>
        </Row>
      </Column>
      <ProgressBar
        ratio={collectedCents / billedCents}
        color="summaryAccent"
        trackColor="summaryTrack"
      />
      {/* Sized by content, so that a six-digit amount is not truncated on a small phone. */}
      <Row gap="xs" justify="space-between" wrap>
        {stats.map(({ label, value }) => (
          <Column key={label} gap="none">
            <Text variant="caption" color="onSummaryMuted">
              {label}
            </Text>
            <Text variant="label" color="onSummary" numeric>
              {value}
            </Text>
          </Column>
        ))}
      </Row>
      {footnote ? (
        <Text variant="captionBold" color="onSummaryMuted">
          {footnote}
        </Text>
      ) : null}
    </Card>
  );
}
