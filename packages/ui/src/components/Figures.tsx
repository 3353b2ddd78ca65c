import type { ColorName } from '../tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** A label with its value on the right. */
export function DetailRow({ label, value, color }: FigureProps) {
  return (
    <Row justify="space-between" align="flex-start">
      <Text color="textMuted">{label}</Text>
      <Text variant="label" color={color} align="right" numeric>
        {value}
      </Text>
    </Row>
  );
}

/** A caption over a value. Several share a `Row` equally. */
export function Stat({ label, value, color }: FigureProps) {
  return (
    <Column gap="none" fill>
      <Text variant="caption" color={color === 'onSummary' ? 'onSummaryMuted' : 'textMuted'}>
        {label}
      </Text>
      <Text variant="subheading" color={color} numeric numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </Column>
  );
}
