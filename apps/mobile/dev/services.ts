import type { FileService, PushService, Services } from '../src/platform/services';
import { PreviewDatePicker } from './DatePicker';
import { PreviewLocationMap } from './LocationMap';
import { PreviewQrScanner } from './QrScanner';
import { previewWatch } from './watch/bridge';

const PERMISSION_KEY = 'preview.pushPermission';

/** Set `preview.pushPermission` in localStorage to `denied` to try a refusal. */
const push: PushService = {
  getPermission: async () => (localStorage.getItem(PERMISSION_KEY) ? 'denied' : 'granted'),
  requestPermission: () => push.getPermission(),
  getDevice: async () => null,
  subscribeToTaps: () => () => {},
  openSettings: () => localStorage.removeItem(PERMISSION_KEY),
};

const files: FileService = {
  async createUploadPart({ uri, name, mimeType }) {
    return new File([await (await fetch(uri)).blob()], name, { type: mimeType });
  },
  async shareFile({ url, fileName, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
  },
  clearDownloads: async () => {},
  shareText: (text) => navigator.clipboard.writeText(text),
};

export const previewServices: Services = {
  // End-to-end tests set `preview.apiUrl`, so one build serves any port.
  apiUrl:
    localStorage.getItem('preview.apiUrl') ??
    process.env.EXPO_PUBLIC_API_URL ??
    'http://127.0.0.1:8000',
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  push,
  files,
  watch: previewWatch,
  DatePicker: PreviewDatePicker,
  LocationMap: PreviewLocationMap,
  QrScanner: PreviewQrScanner,
};
