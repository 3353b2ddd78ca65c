import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { checkHealth } from '@varanda/api';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const PROBE_INTERVAL_MS = 3000;

// Only Varanda's own server decides reachability, so NetInfo needs no probe of its own.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** False when the device has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Any answer from the server sets the app online; see the interceptors in http.ts. */
function probeServer(): void {
  checkHealth().catch(() => {});
}

export function useConnectivityMonitor(): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) return;
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline]);

  useEffect(() => {
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) onlineManager.setOnline(false);
      else probeServer();
    });
    const appState = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      unsubscribe();
      appState.remove();
    };
  }, []);
}
