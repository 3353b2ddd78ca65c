import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { dismissBrowser } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { dismissBrowserOnLink } from './browser';
import { NativeDatePicker } from './DatePicker';
import { nativePush } from './push';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ dismissBrowser: jest.fn(async () => {}) }));
jest.mock('@/components/sheets', () => ({ AppSheet: () => null }));

const PUSH_DATA = { path: '/packages/package-1' };
const isAndroid = Platform.OS === 'android';

test.each([
  ['FCM', { content: { data: PUSH_DATA }, trigger: { type: 'push' } }],
  ['APNs', { content: { data: null }, trigger: { type: 'push', payload: PUSH_DATA } }],
])('a tapped %s push reports its data', (_, request) => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const listener = jest.fn();

  nativePush.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(PUSH_DATA);
});

test('the date dialog opens only on Android, and not again on a re-render', () => {
  const createPicker = () => (
    <NativeDatePicker
      title="Date"
      mode="date"
      value={new Date()}
      onPick={jest.fn()}
      onClose={jest.fn()}
    />
  );

  render(createPicker()).rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('a link to the app dismisses the in-app browser only on iOS', () => {
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_, listener) => listener());

  dismissBrowserOnLink();

  expect(dismissBrowser).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
