import { dismissBrowser } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

/** On iOS the in-app browser stays on top when its page, such as a checkout, links to the app. */
export function dismissBrowserOnLink(): void {
  if (Platform.OS !== 'ios') return;
  // `dismissBrowser` rejects if no browser is open.
  Linking.addEventListener('url', () => dismissBrowser().catch(() => {}));
}
