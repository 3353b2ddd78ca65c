import {
  type ColorName,
  Column,
  type IconName,
  IconTile,
  ProgressBar,
  Row,
  spacing,
  Text,
  type Tone,
  Touchable,
} from '@varanda/ui';
import { StyleSheet } from 'react-native';

interface MeterRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  value: string;
  ratio: number;
  color: ColorName;
  startNote: string;
  endNote?: string;
  onPress: () => void;
}

/** A list row whose amount is also drawn as a bar. */
export function MeterRow({
  icon,
  tone,
  title,
  value,
  ratio,
  color,
  startNote,
  endNote,
  onPress,
}: MeterRowProps) {
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <IconTile icon={icon} tone={tone} />
      <Column gap="xs" fill>
        <Row gap="sm" justify="space-between" wrap style={styles.line}>
          <Text variant="label">{title}</Text>
          <Text variant="label" numeric>
            {value}
          </Text>
        </Row>
        <ProgressBar ratio={ratio} color={color} />
        <Row gap="sm" justify="space-between" wrap style={styles.line}>
          <Text variant="caption" color="textMuted" numeric>
            {startNote}
          </Text>
          <Text variant="caption" color="textMuted" numeric>
            {endNote}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
