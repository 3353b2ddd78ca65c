import AsyncStorage from '@react-native-async-storage/async-storage';
import { api, buildPage, buildProfile, CONDO_ID, renderApp } from '@test/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fixture from '../../../modules/watch-bridge/fixture.json';

const CONDO_PATH = `/condos/${CONDO_ID}`;
const COLLECT_PATH = '/packages/package-1/collect';
const PACKAGE = {
  id: 'package-1',
  carrier: 'Correios',
  loggedAt: '2026-03-09T18:30:00Z',
  pickupToken: 'K7M2QX',
};

function createFakeWatch(pairing = 'ready') {
  const listeners = new Set();
  const watch = {
    snapshot: null,
    actions: [],
    getPairing: async () => pairing,
    publishSnapshot: jest.fn(async (snapshot) => {
      watch.snapshot = snapshot;
    }),
    listPendingActions: async () => watch.actions,
    acknowledgeAction: jest.fn(async (actionId) => {
      watch.actions = watch.actions.filter(({ id }) => id !== actionId);
    }),
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async sendAction(changes = {}) {
      watch.actions = [...watch.actions, { ...fixture.action, ...changes }];
      await act(async () => {
        for (const listener of listeners) listener();
      });
    },
  };
  return watch;
}

async function renderPairedApp() {
  api.onGet(`${CONDO_PATH}/urgent-notices`).reply(200, { items: [] });
  api.onGet(`${CONDO_PATH}/bookings`).reply(200, buildPage([]));
  api.onGet(`${CONDO_PATH}/my-packages`).reply(200, { items: [PACKAGE] });
  const watch = createFakeWatch();
  renderApp('/watch', { services: { watch } });
  await waitFor(() => expect(watch.snapshot?.packages).toHaveLength(1));
  return watch;
}

const listCollectRequests = () => api.history.post.filter(({ url }) => url === COLLECT_PATH);

test('the app runs without the native module', async () => {
  renderApp('/watch');

  expect(await screen.findByText('Watch not available')).toBeOnTheScreen();
});

test('no watch data is requested until a watch has the app', async () => {
  renderApp('/watch', { services: { watch: createFakeWatch('app_missing') } });

  await screen.findByText('Install Varanda on your watch');

  expect(api.history.get.filter(({ url }) => url.startsWith(CONDO_PATH))).toEqual([]);
});

test('a member who awaits approval gets an empty snapshot', async () => {
  const watch = createFakeWatch();

  renderApp('/watch', { profile: buildProfile({ status: 'pending' }), services: { watch } });

  await waitFor(() => expect(watch.snapshot?.message).toMatch(/once you are a member/));
});

test('a pickup is sent once, and its package leaves the watch', async () => {
  api.onPost(COLLECT_PATH).reply(204);
  const watch = await renderPairedApp();

  await watch.sendAction();

  await screen.findByText('Sent');
  expect(listCollectRequests()).toHaveLength(1);
  expect(watch.snapshot.packages).toEqual([]);
});

test('an action is stored and published before it is acknowledged', async () => {
  api.onPost(COLLECT_PATH).reply(204);
  const watch = await renderPairedApp();
  let observed = null;
  watch.acknowledgeAction.mockImplementationOnce(async () => {
    const { pickups } = JSON.parse(await AsyncStorage.getItem('varanda.watch'));
    observed = { status: pickups[0].status, packages: watch.snapshot.packages };
    watch.actions = [];
  });

  await watch.sendAction();

  await waitFor(() => expect(observed).toEqual({ status: 'queued', packages: [] }));
});

test('a refused pickup brings the package back with a warning', async () => {
  api.onPost(COLLECT_PATH).reply(403, { code: 'role_forbidden' });
  const watch = await renderPairedApp();

  await watch.sendAction();

  await screen.findByText('Not recorded');
  const expected = [{ id: 'package-1', warning: 'Not recorded. Ask the front desk.' }];
  await waitFor(() => expect(watch.snapshot.packages).toMatchObject(expected));
});

test('a refused pickup can be made again', async () => {
  api.onPost(COLLECT_PATH).reply(403, { code: 'role_forbidden' });
  const watch = await renderPairedApp();
  await watch.sendAction();
  await screen.findByText('Not recorded');

  api.onPost(COLLECT_PATH).reply(204);
  await watch.sendAction({ id: 'action-2' });

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('a pickup stays queued through a server error, until Sync now sends it', async () => {
  api.onPost(COLLECT_PATH).reply(500, { code: 'internal_error' });
  const watch = await renderPairedApp();
  await watch.sendAction();
  await waitFor(() => expect(listCollectRequests()).not.toEqual([]));
  await screen.findByText('Queued');

  api.onPost(COLLECT_PATH).reply(204);
  fireEvent.press(screen.getByText('Sync now'));

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test("another account's action is discarded", async () => {
  const watch = await renderPairedApp();

  await watch.sendAction({ userId: 'user-2' });

  await waitFor(() => expect(watch.actions).toEqual([]));
  expect(watch.snapshot.packages).toHaveLength(1);
  expect(listCollectRequests()).toEqual([]);
});

test('a failing bridge is shown and neither blocks nor repeats a pickup', async () => {
  api.onPost(COLLECT_PATH).reply(204);
  const watch = await renderPairedApp();
  watch.publishSnapshot.mockRejectedValue(new Error('updateApplicationContext failed'));

  await watch.sendAction();

  expect(await screen.findByText(/Couldn't update your watch/)).toBeOnTheScreen();
  await screen.findByText('Sent');
  expect(listCollectRequests()).toHaveLength(1);
});

test('closing the app while signed in leaves the snapshot on the watch', async () => {
  const watch = await renderPairedApp();

  await screen.unmountAsync();

  expect(watch.snapshot.packages).toHaveLength(1);
});
