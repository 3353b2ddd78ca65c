/** Raise it when a field is removed, renamed or retyped. A watch app shows only its own version. */
export const SNAPSHOT_VERSION = 1;

export interface WatchLabels {
  notices: string;
  noNotices: string;
  bookings: string;
  noBookings: string;
  packages: string;
  noPackages: string;
  collect: string;
  confirmCollect: string;
  cancel: string;
  waiting: string;
}

export interface WatchNotice {
  id: string;
  title: string;
  text: string;
  detail: string;
}

export interface WatchBooking {
  id: string;
  title: string;
  detail: string;
  /** The watch lists the booking within these Unix times, so its day changes without the phone. */
  visibleFromMs: number;
  visibleUntilMs: number;
}

export interface WatchPackage {
  id: string;
  title: string;
  detail: string;
  code: string | null;
  warning: string | null;
}

/** Everything that the watch shows, translated and formatted. */
export interface WatchSnapshot {
  version: number;
  userId: string;
  title: string;
  syncedText: string;
  /** Replaces the three sections, as after sign-out. */
  message: string | null;
  labels: WatchLabels;
  notices: WatchNotice[];
  bookings: WatchBooking[];
  packages: WatchPackage[];
}

/** A "Collected" made on the watch, from a snapshot of `userId`. */
export interface WatchAction {
  id: string;
  userId: string;
  packageId: string;
}

export type WatchPairing = 'unpaired' | 'app_missing' | 'ready';

export interface WatchBridge {
  getPairing(): Promise<WatchPairing>;
  /** Replaces the previous snapshot. The system delivers it once the watch is in range. */
  publishSnapshot(snapshot: WatchSnapshot): Promise<void>;
  /** An action is listed, also after a restart of either device, until it is acknowledged. */
  listPendingActions(): Promise<WatchAction[]>;
  acknowledgeAction(actionId: string): Promise<void>;
  /** Reports changes to the pairing or the pending actions. Returns the unsubscriber. */
  subscribeToChanges(listener: () => void): () => void;
}
