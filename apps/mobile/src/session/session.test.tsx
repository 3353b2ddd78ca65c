import { onlineManager } from '@tanstack/react-query';
import { api, buildProfile, renderApp } from '@test/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enqueueRevocation, revokePendingTokens } from './revocations';

const PENDING_KEY = 'pendingRevocations';

function listRevokedTokens() {
  const requests = api.history.post.filter(({ url }) => url === '/auth/sign-out');
  return requests.map(({ headers }) => headers.Authorization);
}

async function openSignOutSheet() {
  const services = renderApp('/feed', { profile: buildProfile({ status: 'pending' }) });
  fireEvent.press(await screen.findByText('Sign out'));
  await screen.findByText('Sign out of this phone?');
  return services;
}

async function confirmSignOut() {
  fireEvent.press(screen.getAllByText('Sign out').at(-1));
  await screen.findByText('Send me a code');
}

function createStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

test('signing out revokes the session', async () => {
  api.onPost('/auth/sign-out').reply(204);
  await openSignOutSheet();

  await confirmSignOut();

  await waitFor(() => expect(listRevokedTokens()).toEqual(['Bearer token']));
});

test('signing out deletes downloaded files', async () => {
  const { files } = await openSignOutSheet();

  await confirmSignOut();

  await waitFor(() => expect(files.clearDownloads).toHaveBeenCalled());
});

test('a sign-out made offline is revoked on reconnection', async () => {
  const { secureStorage } = await openSignOutSheet();
  api.reset();
  api.onAny().networkError();
  act(() => onlineManager.setOnline(false));
  await confirmSignOut();
  api.reset();
  api.onPost('/auth/sign-out').reply(204);

  act(() => onlineManager.setOnline(true));

  await waitFor(async () => expect(await secureStorage.getItem(PENDING_KEY)).toBe('[]'));
  expect(listRevokedTokens()).toEqual(['Bearer token']);
});

test.each([
  [401, '[]'],
  [503, '["old-token"]'],
])('a revocation answered with %i leaves the queue as %s', async (status, expected) => {
  const storage = createStorage();
  await enqueueRevocation(storage, 'old-token');
  api.onPost('/auth/sign-out').reply(status);

  await Promise.allSettled([revokePendingTokens(storage)]);

  expect(await storage.getItem(PENDING_KEY)).toBe(expected);
});

test('unreadable secure storage leads to sign-in', async () => {
  const getItem = () => Promise.reject(new Error('Could not decrypt the value'));

  renderApp('/feed', { services: { secureStorage: { getItem } } });

  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
});
