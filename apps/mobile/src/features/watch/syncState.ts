import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '@/data/queryClient';

const STORAGE_KEY = 'varanda.watch';
const QUERY_KEY = ['watchSyncState'];
const MAX_SETTLED_COUNT = 10;

/** A "Collected" that the phone took over from the watch. */
export interface Pickup {
  actionId: string;
  packageId: string;
  carrier: string | null;
  receivedAt: string;
  status: 'queued' | 'collected' | 'refused';
}

export interface SyncState {
  /** Newest first, one per package. */
  pickups: Pickup[];
  /** When the data of the last published snapshot was fetched. */
  syncedAtMs: number | null;
  hasFailed: boolean;
}

export async function loadSyncState(): Promise<SyncState> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json ? JSON.parse(json) : { pickups: [], syncedAtMs: null, hasFailed: false };
}

export async function saveSyncState(state: SyncState): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

export function useSyncState() {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: loadSyncState,
    staleTime: 0,
    networkMode: 'always',
  });
}

/** Adds or replaces `pickup`, and drops the oldest settled ones. A queued one is never dropped. */
export function upsertPickup(pickups: Pickup[], pickup: Pickup): Pickup[] {
  const merged = [pickup, ...pickups.filter(({ packageId }) => packageId !== pickup.packageId)];
  const expired = merged.filter(({ status }) => status !== 'queued').slice(MAX_SETTLED_COUNT);
  return merged.filter((item) => !expired.includes(item));
}
