import { Switch } from 'react-native';
import { createStyles, useColors } from '../theme';
import { radius, sizes } from '../tokens';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ListRow, type ListRowProps } from './List';
import { Text } from './Text';

export interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...row}
      isTrailingFixed
      trailing={
        <Switch
          // A native Switch ignores `aria-label`.
          accessibilityLabel={row.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          thumbColor={colors.onSummary}
          trackColor={{ true: colors.success, false: colors.textMuted }}
        />
      }
    />
  );
}

interface StepperProps {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  decreaseLabel: string;
  increaseLabel: string;
}

export function Stepper({ value, onChange, min, max, ...labels }: StepperProps) {
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        plain
        icon="remove"
        color="text"
        label={labels.decreaseLabel}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="heading" align="center" numeric style={styles.value}>
        {value}
      </Text>
      <IconButton
        plain
        icon="add"
        color="text"
        label={labels.increaseLabel}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: {
    minHeight: sizes.button,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: { minWidth: 28 },
}));
