import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../theme';
import type { ColorName } from '../tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** A label with its value on the right, or under it at large text. */
export function DetailRow({ label, value, color }: FigureProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row justify="space-between" align="flex-start" wrap={isLargeText} style={styles.line}>
      <Text color="textMuted">{label}</Text>
      <Text variant="label" color={color} align={isLargeText ? undefined : 'right'} numeric>
        {value}
      </Text>
    </Row>
  );
}

/** A caption over a value. Several share a `<Row stack>` equally. */
export function Stat({ label, value, color }: FigureProps) {
  return (
    <Column gap="none" fill accessible>
      <Text variant="caption" color={color === 'onSummary' ? 'onSummaryMuted' : 'textMuted'}>
        {label}
      </Text>
      <Text variant="subheading" color={color} numeric numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0 } });
