import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { fontAssets, useAnnouncement, useColors } from '@varanda/ui';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '@/components/toast';
import { useConnectivityMonitor, useIsOnline } from '@/data/connectivity';
import { persistOptions, queryClient } from '@/data/queryClient';
import { tCommon } from '@/i18n/common';
import { SessionProvider } from './SessionProvider';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;
  const contentStyle = { backgroundColor: useColors().background };
  useConnectivityMonitor();
  useAnnouncement(useIsOnline() ? undefined : tCommon('offline'));

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <SessionProvider>
            <Stack screenOptions={{ headerShown: false, contentStyle }} />
          </SessionProvider>
        </PersistQueryClientProvider>
        <ToastHost />
        <StatusBar style="auto" />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
