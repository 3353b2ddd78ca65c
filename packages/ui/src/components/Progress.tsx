import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';
import { type ColorName, radius } from '../tokens';
import { Column, Row } from './Layout';

interface ProgressBarProps {
  /** From 0 to 1; clamped. */
  ratio: number;
  /** Read by screen readers. Omit it where a text beside the bar gives the same figure. */
  label?: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({ ratio, label, color = 'primary', trackColor }: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(ratio || 0, 0), 1) * 100);
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      aria-label={label}
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor ?? 'neutralTint'] }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

/** Shows the 1-based `step` of a flow. */
export function StepIndicator({ step, stepCount }: { step: number; stepCount: number }) {
  const steps = Array.from({ length: stepCount }, (_, index) => index + 1);
  return (
    <Row gap="xs" aria-hidden>
      {steps.map((number) => (
        <Column key={number} fill>
          <ProgressBar ratio={number <= step ? 1 : 0} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.pill } });
