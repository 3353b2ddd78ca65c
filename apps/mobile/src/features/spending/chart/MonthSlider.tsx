import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { t } from '../messages';
import { type ChartBar, describeBar } from './MonthBar';

/** Points of travel that decide between sliding and scrolling the screen. */
const DRAG_THRESHOLD = 10;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface MonthSliderProps {
  bars: ChartBar[];
  selectedMonth: string | undefined;
  onSelect: (month: string) => void;
  /** One element of equal width for each of `bars`. */
  children: ReactNode;
}

/** One touch target for bars that are too narrow to be buttons. A tap or a drag selects a bar. */
export function MonthSlider({ bars, selectedMonth, onSelect, children }: MonthSliderProps) {
  const [width, setWidth] = useState(1);
  const selectedIndex = bars.findIndex(({ month }) => month === selectedMonth);
  const selected = bars[selectedIndex];

  function selectIndex(index: number) {
    const bar = bars[Math.min(Math.max(index, 0), bars.length - 1)];
    if (bar && bar !== selected) onSelect(bar.month);
  }

  const selectPosition = ({ x }: { x: number }) =>
    selectIndex(Math.floor((x / width) * bars.length));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(selectPosition);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectPosition);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        style={styles.row}
        collapsable={false}
        accessible
        role="slider"
        aria-label={t('monthChart')}
        aria-valuetext={selected && describeBar(selected)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          selectIndex(selectedIndex + (actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
