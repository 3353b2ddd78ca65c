import {
  type IconName,
  IconTile,
  maxFontScale,
  Row,
  sizes,
  spacing,
  Text,
  type Tone,
  Touchable,
  useIsLargeText,
} from '@varanda/ui';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { t } from '@/features/home/messages';

const SHORTCUTS: { label: string; route: string; icon: IconName; tone: Tone }[] = [
  { label: t('purchases'), route: '/purchases', icon: 'basket', tone: 'primary' },
  {
    label: t('savings'),
    route: '/finance?segment=savings',
    icon: 'trending-down',
    tone: 'success',
  },
  { label: t('packages'), route: '/packages', icon: 'cube', tone: 'warning' },
  { label: t('providers'), route: '/providers', icon: 'hammer', tone: 'info' },
];

export function FeedShortcuts() {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="none" align="flex-start" wrap style={styles.grid}>
      {SHORTCUTS.map(({ label, route, ...tile }) => (
        <Touchable
          key={route}
          style={[styles.shortcut, isLargeText && styles.wideShortcut]}
          onPress={() => router.navigate(route)}
        >
          <IconTile {...tile} size={isLargeText ? sizes.touchTarget : 52} />
          <Text
            variant="captionBold"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScale.control}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.sm, marginHorizontal: -spacing.sm },
  shortcut: { width: '25%', alignItems: 'center', gap: spacing.xs },
  wideShortcut: { width: '50%', flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
});
