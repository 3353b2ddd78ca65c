import {
  Column,
  Icon,
  IconButton,
  maxFontScale,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from '@varanda/ui';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { tCommon } from '@/i18n/common';

export interface ScreenHeaderProps {
  title: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  /** The small label above a tab's title. With `onPress` it opens the condo switcher. */
  eyebrow?: { label: string; onPress?: () => void };
  /** Icon buttons on the right. */
  actions?: ReactNode;
  /** Replaces going back, for the steps of a flow. */
  onBack?: () => void;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Makes Android's back button do what the header's does. */
function useHardwareBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

function Eyebrow({ label, onPress }: NonNullable<ScreenHeaderProps['eyebrow']>) {
  const text = (
    <Text
      variant="label"
      color="primary"
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScale.control}
    >
      {label}
    </Text>
  );
  if (!onPress) return text;
  return (
    <Touchable
      aria-label={`${tCommon('switchCondo')}: ${label}`}
      style={styles.eyebrow}
      onPress={onPress}
    >
      {text}
      <Icon name="chevron-down" size={14} color="primary" />
    </Touchable>
  );
}

export function ScreenHeader({ title, isTab, eyebrow, actions, onBack }: ScreenHeaderProps) {
  useHardwareBack(onBack);
  return (
    <Row gap="sm" style={styles.header}>
      {!isTab && (
        <IconButton icon="chevron-back" label={tCommon('back')} onPress={onBack ?? goBack} />
      )}
      <Column gap="none" fill>
        {eyebrow && <Eyebrow {...eyebrow} />}
        <Text
          variant={isTab ? 'title' : 'subheading'}
          role={title ? 'heading' : undefined}
          align={isTab ? undefined : 'center'}
          numberOfLines={isTab ? 1 : 2}
          adjustsFontSizeToFit={isTab}
          maxFontSizeMultiplier={maxFontScale.control}
        >
          {title}
        </Text>
      </Column>
      <Row gap="sm" justify="flex-end" style={!isTab && styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
  eyebrow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    // Overlaps the header's padding and the title, to reach the minimum touch target.
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
    zIndex: 1,
  },
  actions: { minWidth: sizes.touchTarget },
});
