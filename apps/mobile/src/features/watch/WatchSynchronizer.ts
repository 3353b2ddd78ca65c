import { onlineManager } from '@tanstack/react-query';
import { ApiError, collectPackage } from '@varanda/api';
import { showErrorToast } from '@/components/toast';
import { queryClient } from '@/data/queryClient';
import type { WatchAction, WatchBridge } from '@/platform/watch';
import { t } from './messages';
import { buildEmptySnapshot, buildSnapshot, type CondoContent } from './snapshot';
import {
  loadSyncState,
  type Pickup,
  type SyncState,
  saveSyncState,
  upsertPickup,
} from './syncState';

const RETRY_DELAY_MS = 30_000;
const REFUSAL_STATUSES = [400, 403, 404, 422];

export type WatchContent = CondoContent | 'loading' | 'no_condo';

async function sendPickup(packageId: string): Promise<Pickup['status']> {
  try {
    await collectPackage(packageId);
    return 'collected';
  } catch (error) {
    const isRefused = error instanceof ApiError && REFUSAL_STATUSES.includes(error.status ?? 0);
    return isRefused ? 'refused' : 'queued';
  }
}

/** Publishes one user's snapshots and relays their pickups from the watch to the server. */
export class WatchSynchronizer {
  private content: WatchContent = 'loading';
  private publishedJson = '';
  private lastRun = Promise.resolve();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(
    private readonly bridge: WatchBridge,
    private readonly userId: string,
  ) {}

  /** Runs after every earlier call, so that no two runs modify the stored state at once. */
  synchronize(content = this.content): Promise<void> {
    this.content = content;
    this.lastRun = this.lastRun.then(() => this.runOnce()).catch(() => this.scheduleRetry());
    return this.lastRun;
  }

  /** After this, a run in progress stores, publishes and sends nothing more. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runOnce(): Promise<void> {
    clearTimeout(this.retryTimer);
    // A failing bridge must not block the pickups that are already queued.
    const hasFailed = await this.exchangeWithWatch().then(
      () => false,
      () => true,
    );
    await this.updateState(() => ({ hasFailed }));
    if (onlineManager.isOnline()) await this.sendQueuedPickups();
    if (hasFailed) this.scheduleRetry();
  }

  /**
   * An action is stored before it is acknowledged, so a crash repeats it and never loses it. The
   * snapshot goes out in between, so the watch does not offer the package again.
   */
  private async exchangeWithWatch(): Promise<void> {
    const actions = await this.bridge.listPendingActions();
    for (const action of actions) {
      if (action.userId === this.userId) await this.enqueueAction(action);
    }
    await this.publishSnapshot();
    if (this.isStopped) return;
    for (const { id } of actions) await this.bridge.acknowledgeAction(id);
  }

  /** Skips an action that is already stored, as one is if its acknowledgement failed. */
  private async enqueueAction({ id: actionId, packageId }: WatchAction): Promise<void> {
    const { pickups } = await loadSyncState();
    if (pickups.some((pickup) => pickup.actionId === actionId)) return;
    const packages = typeof this.content === 'object' ? this.content.packages : [];
    await this.savePickup({
      actionId,
      packageId,
      carrier: packages.find(({ id }) => id === packageId)?.carrier ?? null,
      receivedAt: new Date().toISOString(),
      status: 'queued',
    });
  }

  private async sendQueuedPickups(): Promise<void> {
    const { pickups } = await loadSyncState();
    for (const pickup of pickups.filter(({ status }) => status === 'queued')) {
      if (this.isStopped) return;
      const status = await sendPickup(pickup.packageId);
      if (status === 'queued') {
        this.scheduleRetry();
        continue;
      }
      await this.savePickup({ ...pickup, status });
      if (status === 'refused') showErrorToast(t('refusedToast'));
      void queryClient.invalidateQueries();
      await this.publishSnapshot();
    }
  }

  private async publishSnapshot(): Promise<void> {
    const { pickups } = await loadSyncState();
    const { content } = this;
    if (content === 'loading' || this.isStopped) return;
    const hasCondo = content !== 'no_condo';
    const snapshot = hasCondo
      ? buildSnapshot(this.userId, content, pickups)
      : buildEmptySnapshot(t('noCondo'));
    const json = JSON.stringify(snapshot);
    if (json === this.publishedJson) return;
    await this.bridge.publishSnapshot(snapshot);
    this.publishedJson = json;
    await this.updateState(() => ({ syncedAtMs: hasCondo ? content.fetchedAtMs : null }));
  }

  private savePickup(pickup: Pickup): Promise<void> {
    return this.updateState(({ pickups }) => ({ pickups: upsertPickup(pickups, pickup) }));
  }

  private async updateState(getChanges: (state: SyncState) => Partial<SyncState>): Promise<void> {
    const state = await loadSyncState();
    if (!this.isStopped) await saveSyncState({ ...state, ...getChanges(state) });
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (!this.isStopped) this.retryTimer = setTimeout(() => this.synchronize(), RETRY_DELAY_MS);
  }
}
