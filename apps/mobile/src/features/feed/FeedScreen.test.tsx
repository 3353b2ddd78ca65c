import AsyncStorage from '@react-native-async-storage/async-storage';
import { api, buildPage, buildProfile, CONDO_ID, renderApp } from '@test/renderApp';
import { fakeSocket } from '@test/socket';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { queryClient } from '@/data/queryClient';

jest.mock('expo-image-picker');

const FEED_PATH = `/condos/${CONDO_ID}/posts`;
const POST = {
  id: 'post-1',
  createdAt: '2027-01-10T12:00:00Z',
  author: { id: 'user-2', name: 'Beatriz Lima', photo: null },
  authorRole: 'resident',
  authorUnit: 'B-302',
  text: 'Found a key',
  photos: [],
  pollOptions: [],
  voteCounts: [],
  likeCount: 2,
  isLiked: false,
  commentCount: 0,
};

const readStoredCache = () => AsyncStorage.getItem('varanda.queries');

async function renderFeedUntilCached() {
  api.onGet(FEED_PATH).reply(200, buildPage([POST]));
  renderApp('/feed');
  await waitFor(async () => expect(await readStoredCache()).toContain(POST.text));
}

function quitApp() {
  screen.unmount();
  queryClient.clear();
  api.reset();
}

test('an empty feed invites a first post', async () => {
  api.onGet(FEED_PATH).reply(200, buildPage([]));
  renderApp('/feed');

  expect(await screen.findByText('No posts yet — say hello')).toBeOnTheScreen();
});

test('a timeout offers Retry in place of an empty feed', async () => {
  api.onGet(FEED_PATH).timeout();
  renderApp('/feed');

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  expect(screen.queryByText('No posts yet — say hello')).toBeNull();
});

test('a cold start without a server shows cached posts and disables writes', async () => {
  await renderFeedUntilCached();
  quitApp();

  api.onGet('/me').networkError();
  api.onAny().networkError();
  renderApp('/feed');

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(await screen.findByText(POST.text)).toBeOnTheScreen();
  expect(screen.getByLabelText('Post')).toBeDisabled();
  expect(screen.getByLabelText('Like, 2')).toBeDisabled();
});

test('removal from the condo erases its cached posts', async () => {
  await renderFeedUntilCached();

  api.onGet('/me').reply(200, buildProfile(null));
  act(() => void fakeSocket.receive('membership', { condoId: CONDO_ID }));

  await waitFor(async () => expect(await readStoredCache()).not.toContain(POST.text));
});

test('a revoked session erases the cached posts', async () => {
  await renderFeedUntilCached();

  api.onGet('/me').reply(401, { code: 'session_invalid' });
  act(() => void fakeSocket.receive('disconnect', 'io server disconnect'));

  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
  await waitFor(async () => expect(String(await readStoredCache())).not.toContain(POST.text));
});

test('a like shows before the server answers', async () => {
  api.onGet(FEED_PATH).reply(200, buildPage([POST]));
  api.onPut('/posts/post-1/like').reply(() => new Promise(() => {}));
  renderApp('/feed');

  fireEvent.press(await screen.findByLabelText('Like, 2'));

  expect(await screen.findByLabelText('Like, 3')).toBeOnTheScreen();
});

test('a failed post is retried with the same idempotency key', async () => {
  api.onPost(FEED_PATH).timeout();
  renderApp('/posts/new');
  fireEvent.changeText(await screen.findByLabelText('What would you like to share?'), 'Hello');

  fireEvent.press(screen.getByText('Post'));
  fireEvent.press(await screen.findByText('Retry'));

  await waitFor(() => expect(api.history.post).toHaveLength(2));
  const [first, second] = api.history.post.map(({ headers }) => headers['Idempotency-Key']);
  expect(second).toBe(first);
});

test('a draft survives a restart', async () => {
  renderApp('/posts/new');
  fireEvent.changeText(await screen.findByLabelText('What would you like to share?'), 'Unsent');
  quitApp();

  renderApp('/posts/new');

  expect(await screen.findByDisplayValue('Unsent')).toBeOnTheScreen();
});

test('a refused camera opens the gallery', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: null });
  renderApp('/posts/new');

  fireEvent.press(await screen.findByText('Camera'));

  await waitFor(() => expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalled());
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a long list of units that have not read a notice starts collapsed', async () => {
  const unreadUnits = Array.from({ length: 40 }, (_, index) => String(101 + index));
  api.onGet('/posts/post-1').reply(200, { ...POST, isNotice: true, title: 'Water off' });
  api.onGet('/posts/post-1/reach').reply(200, { readCount: 0, unreadCount: 40, unreadUnits });
  renderApp('/posts/post-1', { profile: buildProfile({ role: 'manager' }) });
  await screen.findByText(/^101, .*, 112$/);

  fireEvent.press(screen.getByText('Show 28 more'));

  expect(screen.getByText(/^101, .*, 140$/)).toBeOnTheScreen();
});
