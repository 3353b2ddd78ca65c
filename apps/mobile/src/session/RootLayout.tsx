import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { fontAssets, useColors } from '@varanda/ui';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '@/components/toast';
import { useConnectivityMonitor } from '@/data/connectivity';
import { persistOptions, queryClient } from '@/data/queryClient';
import { SessionProvider } from './SessionProvider';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;
  const contentStyle = { backgroundColor: useColors().background };
  useConnectivityMonitor();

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
