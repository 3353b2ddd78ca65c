import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';
import { maxFontScale, radius, spacing, type Tone } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  // Danger is close to the primary colour, so it never relies on colour alone.
  const iconName = icon ?? (tone === 'danger' ? 'alert-circle' : undefined);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {iconName && <Icon name={iconName} size={13} color={tone} />}
      <Text variant="captionBold" color={tone}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count }: { count?: number }) {
  const backgroundColor = useColors().primary;
  if (!count) return null;
  return (
    <View style={[styles.count, { backgroundColor }]}>
      <Text variant="captionBold" color="onPrimary" maxFontSizeMultiplier={maxFontScale.control}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    maxWidth: '100%',
  },
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
