import { ActivityIndicator } from 'react-native';
import { createStyles, useColors } from '../theme';
import { type ColorName, radius, sizes, spacing } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FOREGROUNDS = {
  primary: 'onPrimary',
  secondary: 'text',
  soft: 'primary',
  danger: 'danger',
  plain: 'primary',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof FOREGROUNDS;
  icon?: IconName;
  /** 44 points high in place of 52, for use inside cards and rows. */
  compact?: boolean;
  /** Takes the free width of a `Row`. */
  fill?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
}

export function Button({ label, variant = 'primary', icon, isBusy, ...props }: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = FOREGROUNDS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={props.disabled || isBusy}
      onPress={() => props.onPress()}
      style={[
        styles.base,
        styles[variant],
        props.compact && styles.compact,
        props.fill && styles.fill,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant={props.compact ? 'label' : 'subheading'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  base: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.input },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  soft: { backgroundColor: colors.primaryTint },
  danger: { backgroundColor: colors.dangerTint },
  plain: {},
}));
