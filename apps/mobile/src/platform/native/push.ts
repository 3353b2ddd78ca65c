import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PermissionStatus, PushService } from '../services';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function convertStatus(response: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

/** On iOS, `content.data` is null unless the payload nests it under `body`, as Expo's service does. */
function getPushData({ content, trigger }: Notifications.NotificationRequest) {
  const payload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return content.data ?? payload ?? {};
}

export const nativePush: PushService = {
  async getPermission() {
    return convertStatus(await Notifications.getPermissionsAsync());
  },
  async requestPermission() {
    if (Platform.OS === 'android') {
      // Android 13 shows the permission prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync('default', {
        name: 'Varanda',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },
  async getDevice() {
    if (isRunningInExpoGo()) return null;
    const token = await Notifications.getDevicePushTokenAsync();
    return { pushToken: token.data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(getPushData(response.notification.request));
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
  openSettings() {
    void Linking.openSettings();
  },
};
