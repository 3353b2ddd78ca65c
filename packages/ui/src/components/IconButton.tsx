import { View } from 'react-native';
import { createStyles } from '../theme';
import { type ColorName, radius, sizes, spacing } from '../tokens';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  count?: number;
  color?: ColorName;
  /** Omits the round surface, for use inside cards. */
  plain?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, count, color, plain, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={count ? `${label}, ${count}` : label}
      style={[styles.target, !plain && styles.surface]}
      disabled={props.disabled}
      onPress={() => props.onPress()}
    >
      <Icon name={icon} size={21} color={color ?? (plain ? 'textMuted' : 'text')} />
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

export function FloatingButton({ icon, label, onPress, disabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <View style={styles.backing}>
      <Touchable
        aria-label={label}
        style={styles.floating}
        disabled={disabled}
        onPress={() => onPress()}
      >
        <Icon name={icon} size={26} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: {
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  count: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
  // A dimmed button shows this opaque backing, not the content under it.
  backing: {
    borderRadius: radius.floating,
    backgroundColor: colors.background,
    boxShadow: '0 6px 16px #16222F40',
  },
  floating: {
    width: 56,
    height: 56,
    borderRadius: radius.floating,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
}));
