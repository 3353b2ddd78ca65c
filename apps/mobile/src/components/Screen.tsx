import { Column, createStyles, Icon, Row, sizes, spacing, Text } from '@varanda/ui';
import { createContext, type ReactNode, use, useState } from 'react';
import { type LayoutChangeEvent, RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/data/connectivity';
import { queryClient } from '@/data/queryClient';
import { tCommon } from '@/i18n/common';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** Space under scrolling content that clears a floating button above the home indicator. */
export const CONTENT_BOTTOM_PADDING = 120;
/** Space between the focused field and the footer, in which its hint or error is visible. */
const FIELD_CLEARANCE = 48;

/** True above a visible tab bar, which already covers the bottom safe area. */
export const HasTabBarContext = createContext(false);

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** The primary action. It stays above the safe area and the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Lets a manager's list use the width of a tablet. */
  isWide?: boolean;
}

interface FrameProps extends ScreenProps {
  onFooterLayout?: (event: LayoutChangeEvent) => void;
}

function OfflineBanner() {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row gap="sm" justify="center" wrap role="alert" style={styles.banner}>
      <Icon name="cloud-offline" size={16} color="warning" />
      <Text variant="captionBold" color="warning">
        {tCommon('offline')}
      </Text>
      <Text variant="caption" color="warning">
        {tCommon('offlineDetail')}
      </Text>
    </Row>
  );
}

/** Header, Offline banner and footer around content that scrolls itself, such as `PagedList`. */
export function ScreenFrame({
  children,
  footer,
  floatingButton,
  isWide,
  onFooterLayout,
  ...header
}: FrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = use(HasTabBarContext) ? 0 : insets.bottom;
  const width = [styles.centered, isWide && styles.wide];
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <OfflineBanner />
      <View style={[width, styles.body]}>
        <ScreenHeader {...header} />
        {children}
        {floatingButton && (
          <View style={[styles.floating, { marginBottom: bottomInset }]}>{floatingButton}</View>
        )}
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View style={[styles.footer, { paddingBottom: bottomInset }]}>
            <Column gap="sm" style={[width, styles.footerContent]} onLayout={onFooterLayout}>
              {footer}
            </Column>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** Pull-to-refresh props that refetch everything on screen. */
export function usePullToRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  const isOnline = useIsOnline();
  async function onRefresh() {
    setRefreshing(true);
    await queryClient.invalidateQueries();
    setRefreshing(false);
  }
  return { refreshing: refreshing && isOnline, onRefresh };
}

/** A `ScreenFrame` whose content scrolls and keeps the focused field above the keyboard. */
export function Screen({ children, isForm, ...frame }: ScreenProps & { isForm?: boolean }) {
  const styles = useStyles();
  const refresh = usePullToRefresh();
  const [footerHeight, setFooterHeight] = useState(0);
  const keyboardOffset = footerHeight + FIELD_CLEARANCE;
  return (
    <ScreenFrame
      {...frame}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        bottomOffset={keyboardOffset}
        keyboardShouldPersistTaps="handled"
        refreshControl={isForm ? undefined : <RefreshControl {...refresh} />}
      >
        <Column
          gap={isForm ? 'xl' : 'md'}
          style={[
            styles.content,
            { paddingBottom: Math.max(CONTENT_BOTTOM_PADDING, keyboardOffset) },
          ]}
        >
          {children}
        </Column>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  centered: { width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  wide: { maxWidth: sizes.wide },
  body: { flex: 1 },
  content: { paddingHorizontal: sizes.screenMargin },
  banner: { rowGap: 0, padding: spacing.sm, backgroundColor: colors.warningTint },
  floating: { position: 'absolute', right: sizes.screenMargin, bottom: spacing.lg },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footerContent: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.lg },
}));
