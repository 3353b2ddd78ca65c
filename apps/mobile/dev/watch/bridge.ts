import type { WatchBridge } from '../../src/platform/watch';
import { readValue, subscribeToStorage, writeValue } from './storage';

/** Paired once the watch view has been opened in this browser profile. */
export const previewWatch: WatchBridge = {
  getPairing: async () => (readValue('isPaired') ? 'ready' : 'unpaired'),
  publishSnapshot: async (snapshot) => writeValue('snapshot', snapshot),
  listPendingActions: async () => readValue('actions') ?? [],
  async acknowledgeAction(actionId) {
    const actions = readValue('actions') ?? [];
    writeValue(
      'actions',
      actions.filter(({ id }) => id !== actionId),
    );
  },
  subscribeToChanges: subscribeToStorage,
};
