import type { WatchAction, WatchSnapshot } from '../../src/platform/watch';

/** The link between the phone's tab and the watch's tab. Like the real one, it is durable. */
interface WatchStorage {
  isPaired: boolean;
  snapshot: WatchSnapshot;
  actions: WatchAction[];
}

const KEY_PREFIX = 'preview.watch.';

export function readValue<Key extends keyof WatchStorage>(key: Key): WatchStorage[Key] | null {
  return JSON.parse(localStorage.getItem(KEY_PREFIX + key) ?? 'null');
}

export function writeValue<Key extends keyof WatchStorage>(key: Key, value: WatchStorage[Key]) {
  localStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
}

/** Reports the writes of other tabs. Returns the unsubscriber. */
export function subscribeToStorage(listener: () => void): () => void {
  const handleEvent = ({ key }: StorageEvent) => key?.startsWith(KEY_PREFIX) && listener();
  window.addEventListener('storage', handleEvent);
  return () => window.removeEventListener('storage', handleEvent);
}
