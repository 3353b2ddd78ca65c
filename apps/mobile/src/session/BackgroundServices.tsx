import { useChatSync } from '@/features/chat/useChatSync';
import { usePushNotifications } from '@/features/notifications/usePushNotifications';
import { useWatchSync } from '@/features/watch/useWatchSync';

/** Runs the work that lasts as long as a user is signed in, whatever screen is open. */
export function BackgroundServices() {
  usePushNotifications();
  useWatchSync();
  useChatSync();
  return null;
}
