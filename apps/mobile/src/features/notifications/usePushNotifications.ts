import { markNotificationRead, registerDevice } from '@varanda/api';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '@/data/connectivity';
import { type PushService, useServices } from '@/platform/services';
import { useAccount } from '@/session/AccountProvider';

export async function registerForPush(push: PushService): Promise<void> {
  if ((await push.requestPermission()) !== 'granted') return;
  const device = await push.getDevice();
  if (device) await registerDevice(device);
}

/** Returns a function that opens a notification's screen in the notification's condo. */
export function useOpenNotification() {
  const { selectCondo } = useAccount();
  return (target: { path?: unknown; condoId?: unknown }) => {
    if (typeof target.condoId === 'string') selectCondo(target.condoId);
    if (typeof target.path === 'string' && /^\/\w/.test(target.path)) router.navigate(target.path);
  };
}

export function usePushNotifications(): void {
  const { push } = useServices();
  const isOnline = useIsOnline();
  const openNotification = useOpenNotification();

  const handleTap = useEffectEvent((data: Record<string, unknown>) => {
    openNotification(data);
    // The item only stays unread in the inbox if this fails.
    markNotificationRead(String(data.notificationId)).catch(() => {});
  });
  useEffect(() => push.subscribeToTaps((data) => handleTap(data)), [push]);

  // A failed registration is repeated at the next launch or reconnection.
  useEffect(() => {
    if (isOnline) registerForPush(push).catch(() => {});
  }, [push, isOnline]);
}
