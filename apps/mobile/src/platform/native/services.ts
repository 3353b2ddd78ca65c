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

export const nativeServices: Services = {
  apiUrl,
  secureStorage: {
    getItem: SecureStore.getItemAsync,
    setItem: SecureStore.setItemAsync,
    removeItem: SecureStore.deleteItemAsync,
  },
  push: nativePush,
  files: nativeFiles,
  watch: nativeWatch,
  DatePicker: NativeDatePicker,
  LocationMap: NativeLocationMap,
  QrScanner: NativeQrScanner,
};
