import { Column, playSelectionHaptic, Row, Text, Touchable } from '@varanda/ui';
import { StyleSheet, View } from 'react-native';
import { type ChartBar, DashedLine, describeBar, MonthBar, sumSegments } from './MonthBar';
import { MonthSlider } from './MonthSlider';

/** With more bars than this, each is narrower than a touch target on a phone. */
const MAX_BUTTON_COUNT = 6;
const MAX_NAMED_BAR_COUNT = 7;

interface BarChartProps {
  bars: ChartBar[];
  /** Other bars are dimmed. Without it, none is. */
  selectedMonth?: string;
  onSelect: (month: string) => void;
  referenceLabel?: string;
}

export function BarChart({ bars, selectedMonth, onSelect, referenceLabel }: BarChartProps) {
  const values = bars.flatMap((bar) => [sumSegments(bar.segments), bar.reference ?? 0]);
  const barProps = {
    maxValue: Math.max(1, ...values),
    selectedMonth,
    labelLength: bars.length > MAX_NAMED_BAR_COUNT ? 1 : 3,
  };

  function selectMonth(month: string) {
    playSelectionHaptic();
    onSelect(month);
  }

  return (
    <Column gap="xs">
      {bars.some((bar) => bar.reference) && (
        <Row gap="xs" justify="flex-end" aria-hidden>
          <View style={styles.swatch}>
            <DashedLine />
          </View>
          <Text variant="caption" color="textMuted">
            {referenceLabel}
          </Text>
        </Row>
      )}
      {bars.length > MAX_BUTTON_COUNT ? (
        <MonthSlider bars={bars} selectedMonth={selectedMonth} onSelect={selectMonth}>
          {bars.map((bar) => (
            <Column key={bar.month} fill>
              <MonthBar bar={bar} {...barProps} />
            </Column>
          ))}
        </MonthSlider>
      ) : (
        <Row gap="none" justify="center">
          {bars.map((bar) => (
            <Touchable
              key={bar.month}
              role="radio"
              aria-checked={bar.month === selectedMonth}
              aria-label={describeBar(bar)}
              style={styles.button}
              onPress={() => selectMonth(bar.month)}
            >
              <MonthBar bar={bar} {...barProps} />
            </Touchable>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, maxWidth: 96 }, swatch: { width: 15 } });
