import { type ColorName, Column, Row, Text } from '@varanda/ui';
import { useState } from 'react';
import { capitalize, formatDate } from '@/i18n/format';
import { BarChart } from './BarChart';

interface TrendChartProps {
  points: { month: string; value: number }[];
  color: ColorName;
  formatValue: (value: number) => string;
  reference?: number;
  referenceLabel?: string;
}

/** One series, with the value of the touched month above it. */
export function TrendChart({
  points,
  color,
  formatValue,
  reference,
  referenceLabel,
}: TrendChartProps) {
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const selected = points.find(({ month }) => month === selectedMonth) ?? points.at(-1);
  if (!selected) return null;
  return (
    <Column gap="sm">
      <Row justify="space-between" stack>
        <Text color="textMuted">{capitalize(formatDate(selected.month, 'monthYear'))}</Text>
        <Text variant="subheading" numeric>
          {formatValue(selected.value)}
        </Text>
      </Row>
      <BarChart
        bars={points.map(({ month, value }) => ({
          month,
          segments: [{ value, color }],
          reference,
          description: formatValue(value),
        }))}
        selectedMonth={selected.month}
        onSelect={setSelectedMonth}
        referenceLabel={referenceLabel}
      />
    </Column>
  );
}
