import { type NativeModule, requireOptionalNativeModule } from 'expo';
import type { WatchBridge, WatchPairing } from '../watch';

/** Implemented in modules/watch-bridge. Snapshots and actions cross it as JSON. */
declare class WatchBridgeModule extends NativeModule<{ onChange: () => void }> {
  getPairing(): Promise<WatchPairing>;
  publishSnapshot(json: string): Promise<void>;
  listPendingActions(): Promise<string[]>;
  acknowledgeAction(actionId: string): Promise<void>;
}

const bridgeModule = requireOptionalNativeModule<WatchBridgeModule>('WatchBridge');

export const nativeWatch: WatchBridge | null = bridgeModule && {
  getPairing: () => bridgeModule.getPairing(),
  publishSnapshot: (snapshot) => bridgeModule.publishSnapshot(JSON.stringify(snapshot)),
  async listPendingActions() {
    return (await bridgeModule.listPendingActions()).map((json) => JSON.parse(json));
  },
  acknowledgeAction: (actionId) => bridgeModule.acknowledgeAction(actionId),
  subscribeToChanges(listener) {
    const subscription = bridgeModule.addListener('onChange', listener);
    return () => subscription.remove();
  },
};
