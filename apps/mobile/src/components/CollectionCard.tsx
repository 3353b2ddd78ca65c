import { Amount, Card, Column, ProgressBar, Row, Text } from '@varanda/ui';
import type { ReactNode } from 'react';
import { formatMoney } from '@/i18n/format';

interface CollectionCardProps {
  label: string;
  /** The total in words, such as "of R$1,000.00". */
  totalLabel: string;
  collectedCents: number;
  totalCents: number;
  /** `Stat`s in the `onSummary` colour. */
  children: ReactNode;
}

/** How much of a total has been paid. */
export function CollectionCard({
  label,
  totalLabel,
  collectedCents,
  totalCents,
  children,
}: CollectionCardProps) {
  return (
    <Card variant="summary">
      <Column gap="none">
        <Text variant="caption" color="onSummaryMuted">
          {label}
        </Text>
        <Amount value={formatMoney(collectedCents)} color="onSummary" />
        <Text variant="caption" color="onSummaryMuted">
          {totalLabel}
        </Text>
      </Column>
      <ProgressBar
        ratio={collectedCents / totalCents}
        color="summaryAccent"
        trackColor="summaryTrack"
      />
      <Row stack>{children}</Row>
    </Card>
  );
}
