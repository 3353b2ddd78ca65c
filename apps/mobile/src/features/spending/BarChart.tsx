import {
  type ColorName,
  Column,
  maxFontScale,
  playSelectionHaptic,
  Row,
  spacing,
  Text,
  Touchable,
  useColors,
} from '@varanda/ui';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { capitalize, formatDate } from '@/i18n/format';

const HEIGHT = 112;
const SEGMENT_GAP = 2;
const MAX_NAMED_BAR_COUNT = 8;

export interface ChartBar {
  month: string;
  /** From the bottom up. */
  segments: { value: number; color: ColorName }[];
  /** Drawn as a dashed line, such as the budget. */
  reference?: number;
  /** The bar's text equivalent. */
  description: string;
}

interface BarChartProps {
  bars: ChartBar[];
  /** Other bars are dimmed. Without it, none is. */
  selectedMonth?: string;
  onSelect: (month: string) => void;
  referenceLabel?: string;
}

function sumSegments(segments: ChartBar['segments']): number {
  return segments.reduce((sum, { value }) => sum + value, 0);
}

function BarShape({ bar, scale, isDimmed }: { bar: ChartBar; scale: number; isDimmed: boolean }) {
  const colors = useColors();
  const segments = bar.segments.filter(({ value }) => value > 0);
  const referenceY = HEIGHT - (bar.reference ?? 0) * scale;
  const column = { x: '15%', width: '70%' };
  return (
    <Svg width="100%" height={HEIGHT}>
      {segments.length === 0 && (
        <Rect {...column} y={HEIGHT - 3} height={3} rx={1.5} fill={colors.border} />
      )}
      {segments.map(({ value, color }, index) => {
        const height = Math.max(value * scale - SEGMENT_GAP, SEGMENT_GAP);
        const y = HEIGHT - sumSegments(segments.slice(0, index)) * scale - height;
        return (
          <Rect
            key={color}
            {...column}
            y={y}
            height={height}
            rx={Math.min(5, height / 2)}
            fill={colors[color]}
            opacity={isDimmed ? 0.5 : 1}
          />
        );
      })}
      {Boolean(bar.reference) && (
        <Line
          x1="0"
          x2="100%"
          y1={referenceY}
          y2={referenceY}
          stroke={colors.textMuted}
          strokeDasharray="3 3"
        />
      )}
    </Svg>
  );
}

export function BarChart({ bars, selectedMonth, onSelect, referenceLabel }: BarChartProps) {
  const peak = Math.max(
    1,
    ...bars.flatMap((bar) => [sumSegments(bar.segments), bar.reference ?? 0]),
  );
  const labelLength = bars.length > MAX_NAMED_BAR_COUNT ? 1 : 3;
  return (
    <Column gap="none">
      {bars.some((bar) => bar.reference) && (
        <Text variant="caption" color="textMuted" align="right" aria-hidden>
          {referenceLabel}
        </Text>
      )}
      <Row gap="none" justify="center">
        {bars.map((bar) => {
          const isSelected = bar.month === selectedMonth;
          return (
            <Touchable
              key={bar.month}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${formatDate(bar.month, 'monthYear')}: ${bar.description}`}
              style={styles.bar}
              onPress={() => {
                playSelectionHaptic();
                onSelect(bar.month);
              }}
            >
              <BarShape
                bar={bar}
                scale={(HEIGHT - SEGMENT_GAP) / peak}
                isDimmed={selectedMonth !== undefined && !isSelected}
              />
              <Text
                variant={isSelected ? 'captionBold' : 'caption'}
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={maxFontScale.control}
              >
                {capitalize(formatDate(bar.month, 'shortMonth')).slice(0, labelLength)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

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
  const [month, setMonth] = useState<string>();
  const selected = points.find((point) => point.month === month) ?? points.at(-1);
  if (!selected) return null;
  return (
    <Column gap="sm">
      <Row justify="space-between" aria-live="polite">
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
        onSelect={setMonth}
        referenceLabel={referenceLabel}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1, maxWidth: 96, gap: spacing.xs } });
