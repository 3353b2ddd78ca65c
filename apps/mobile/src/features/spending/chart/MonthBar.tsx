import { type ColorName, Column, maxFontScale, Text, useColors } from '@varanda/ui';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { capitalize, formatDate } from '@/i18n/format';

const HEIGHT = 112;
const SEGMENT_GAP = 2;
const EMPTY_BAR_HEIGHT = 3;

export interface ChartBar {
  month: string;
  /** From the bottom up. */
  segments: { value: number; color: ColorName }[];
  /** Drawn as a dashed line, such as the budget. */
  reference?: number;
  /** The bar's text equivalent. */
  description: string;
}

export function sumSegments(segments: ChartBar['segments']): number {
  return segments.reduce((sum, { value }) => sum + value, 0);
}

export function describeBar({ month, description }: ChartBar): string {
  return `${formatDate(month, 'monthYear')}: ${description}`;
}

export function DashedLine() {
  const stroke = useColors().textMuted;
  return (
    <Svg width="100%" height={2}>
      <Line x1="0" x2="100%" y1={1} y2={1} stroke={stroke} strokeDasharray="3 3" />
    </Svg>
  );
}

interface MonthBarProps {
  bar: ChartBar;
  /** The value that fills the chart's height. */
  maxValue: number;
  selectedMonth: string | undefined;
  labelLength: number;
}

export function MonthBar({ bar, maxValue, selectedMonth, labelLength }: MonthBarProps) {
  const colors = useColors();
  const scale = HEIGHT / maxValue;
  const segments = bar.segments.filter(({ value }) => value > 0);
  const height = Math.max(sumSegments(segments) * scale, EMPTY_BAR_HEIGHT);
  const isSelected = bar.month === selectedMonth;
  const isDimmed = selectedMonth !== undefined && !isSelected;
  return (
    <Column gap="xs">
      <View style={styles.plot}>
        <View style={[styles.stack, isDimmed && styles.dimmed]}>
          <Svg width="100%" height={height}>
            {segments.length === 0 && <Rect width="100%" height={height} fill={colors.border} />}
            {segments.map(({ value, color }, index) => {
              const gap = index > 0 ? SEGMENT_GAP : 0;
              return (
                <Rect
                  key={color}
                  y={sumSegments(segments.slice(index + 1)) * scale}
                  width="100%"
                  height={Math.max(value * scale - gap, 1)}
                  fill={colors[color]}
                />
              );
            })}
          </Svg>
        </View>
        {bar.reference ? (
          <View style={[styles.reference, { bottom: bar.reference * scale }]}>
            <DashedLine />
          </View>
        ) : null}
      </View>
      <Text
        variant={isSelected ? 'captionBold' : 'caption'}
        color={isSelected ? 'text' : 'textMuted'}
        align="center"
        maxFontSizeMultiplier={maxFontScale.control}
      >
        {capitalize(formatDate(bar.month, 'shortMonth')).slice(0, labelLength)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  stack: { width: '68%', maxWidth: 48, borderRadius: 7, overflow: 'hidden' },
  dimmed: { opacity: 0.5 },
  reference: { position: 'absolute', left: 0, right: 0 },
});
