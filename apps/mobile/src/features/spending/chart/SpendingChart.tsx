import type { SpendingBar } from '@varanda/api';
import { Button, Column, Row, radius, sizes, Text, useColors } from '@varanda/ui';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatMoney, joinParts } from '@/i18n/format';
import { getSeries, SERIES } from '../categories';
import { t } from '../messages';
import { BarChart } from './BarChart';
import type { ChartBar } from './MonthBar';

function buildChartBar({ month, totalCents, budgetCents, centsByCategory }: SpendingBar): ChartBar {
  return {
    month,
    reference: budgetCents,
    description: joinParts(
      formatMoney(totalCents),
      budgetCents > 0 && t('budgetAmount', { amount: formatMoney(budgetCents) }),
    ),
    segments: SERIES.map((series) => ({
      color: series.color,
      value: Object.entries(centsByCategory).reduce(
        (sum, [category, cents]) => sum + (getSeries(category) === series ? cents : 0),
        0,
      ),
    })),
  };
}

interface SpendingChartProps {
  bars: SpendingBar[];
  selectedMonth?: string;
  onSelect: (month: string) => void;
}

/** Monthly totals, stacked by series, against the budget. */
export function SpendingChart({ bars, ...selection }: SpendingChartProps) {
  return <BarChart {...selection} bars={bars.map(buildChartBar)} referenceLabel={t('budget')} />;
}

/** Touching a bar shows its total on a button, which calls `onOpen` with that month. */
export function YearChart({
  bars,
  onOpen,
}: {
  bars: SpendingBar[];
  onOpen: (month: string) => void;
}) {
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const selected = bars.find(({ month }) => month === selectedMonth);
  return (
    <Column gap="sm">
      <SpendingChart bars={bars} selectedMonth={selected?.month} onSelect={setSelectedMonth} />
      <Column justify="center" style={styles.readout}>
        {selected ? (
          <Button
            compact
            variant="soft"
            label={t('openMonth', {
              month: formatDate(selected.month, 'month'),
              amount: formatMoney(selected.totalCents),
            })}
            onPress={() => onOpen(selected.month)}
          />
        ) : (
          <Text variant="caption" color="textMuted" align="center">
            {t('yearChartHint')}
          </Text>
        )}
      </Column>
    </Column>
  );
}

export function SeriesLegend() {
  const colors = useColors();
  return (
    <Row justify="center" wrap aria-hidden style={styles.legend}>
      {SERIES.map(({ label, color }) => (
        <Row key={color} gap="xs">
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  readout: { minHeight: sizes.touchTarget },
  legend: { rowGap: 0 },
  swatch: { width: 8, height: 8, borderRadius: radius.pill },
});
