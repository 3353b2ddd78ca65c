import type { DevicePlatform, MapPin } from '@varanda/api';
import { type ComponentType, createContext, use } from 'react';
import type { WatchBridge } from './watch';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onPick: (value: Date) => void;
  onClose: () => void;
}

export interface QrScannerProps {
  onScan: (text: string) => void;
  /** Called if camera access is refused or the camera cannot start. */
  onUnavailable: () => void;
}

export interface LocationMapProps {
  label: string;
  pin: MapPin | null;
  /** Where the map opens if there is no `pin`. Without either it shows the whole country. */
  center?: MapPin | null;
  /** Makes the map interactive: a tap places the pin. */
  onPick?: (pin: MapPin) => void;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to null where remote push is unsupported, as in Expo Go on Android. */
  getDevice(): Promise<{ pushToken: string; platform: DevicePlatform } | null>;
  /** Reports tapped pushes, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (data: Record<string, unknown>) => void): () => void;
  openSettings(): void;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface RemoteFile {
  url: string;
  fileName: string;
  headers: Record<string, string>;
}

export interface FileService {
  /** Converts `file` to the value that this platform's `FormData` uploads. */
  createUploadPart(file: LocalFile): Promise<Blob>;
  shareFile(file: RemoteFile): Promise<void>;
  /** Deletes the copies that `shareFile` left on the device. */
  clearDownloads(): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** Everything that only a phone can do. The entry point supplies the implementations. */
export interface Services {
  apiUrl: string;
  secureStorage: SecureStorage;
  push: PushService;
  files: FileService;
  /** Null where the native module is absent, as in Expo Go. */
  watch: WatchBridge | null;
  DatePicker: ComponentType<DatePickerProps>;
  /** Fills its parent. */
  LocationMap: ComponentType<LocationMapProps>;
  QrScanner: ComponentType<QrScannerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
