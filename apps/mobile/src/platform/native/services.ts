import * as SecureStore from 'expo-secure-store';
import type { Services } from '../services';
import { NativeDatePicker } from './DatePicker';
import { nativeFiles } from './files';
import { NativeLocationMap } from './LocationMap';
import { nativePush } from './push';
import { NativeQrScanner } from './QrScanner';
import { nativeWatch } from './watch';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

// A watch message can launch the app while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeServices: Services = {
  apiUrl,
  secureStorage: {
    getItem: SecureStore.getItemAsync,
    setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
    removeItem: SecureStore.deleteItemAsync,
  },
  push: nativePush,
  files: nativeFiles,
  watch: nativeWatch,
  DatePicker: NativeDatePicker,
  LocationMap: NativeLocationMap,
  QrScanner: NativeQrScanner,
};
