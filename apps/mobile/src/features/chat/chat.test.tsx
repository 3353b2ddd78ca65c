import AsyncStorage from '@react-native-async-storage/async-storage';
import { api, buildPage, renderApp } from '@test/renderApp';
import { fakeSocket } from '@test/socket';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const THREAD_ID = 'thread-1';
const HISTORY_PATH = `/threads/${THREAD_ID}/messages`;

function buildMessage(sequence: number, changes: object = {}) {
  return {
    id: `message-${sequence}`,
    threadId: THREAD_ID,
    senderId: 'user-2',
    clientId: `client-${sequence}`,
    sequence,
    text: `Text ${sequence}`,
    sentAt: new Date().toISOString(),
    ...changes,
  };
}

async function renderThread() {
  api.onGet(`/threads/${THREAD_ID}`).reply(200, {
    id: THREAD_ID,
    peer: { id: 'user-2', name: 'Bruno Lima', photo: null },
    state: 'open',
  });
  api.onGet(HISTORY_PATH).reply(200, buildPage([buildMessage(1)]));
  renderApp(`/messages/${THREAD_ID}`);
  await screen.findByText('Text 1');
}

function sendMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByLabelText('Send'));
}

function receiveEvent(name: string, payload?: object) {
  return act(async () => fakeSocket.receive(name, payload));
}

function listSentPayloads(name: string) {
  const calls: [string, object][] = fakeSocket.emitWithAck.mock.calls;
  return calls.filter(([event]) => event === name).map(([, payload]) => payload);
}

/** Acknowledges each `message` event with the result of `acknowledge`. */
function answerMessages(acknowledge: (payload: object) => unknown) {
  fakeSocket.emitWithAck.mockImplementation(async (name: string, payload: object) =>
    name === 'message' ? acknowledge(payload) : {},
  );
}

beforeEach(() => {
  fakeSocket.emitWithAck.mockClear();
  answerMessages((payload) => ({ message: buildMessage(2, { ...payload, senderId: 'user-1' }) }));
});

test('a message received twice is shown once', async () => {
  await renderThread();

  await receiveEvent('message', buildMessage(2));
  await receiveEvent('message', buildMessage(2));

  expect(await screen.findAllByText('Text 2')).toHaveLength(1);
});

test('an open thread is marked read up to its newest message', async () => {
  await renderThread();

  await waitFor(() =>
    expect(listSentPayloads('read')).toEqual([{ threadId: THREAD_ID, sequence: 1 }]),
  );
});

test('a gap in the sequence fetches the missed messages', async () => {
  await renderThread();
  api.onGet(HISTORY_PATH).reply(200, buildPage([3, 2, 1].map((number) => buildMessage(number))));

  await receiveEvent('message', buildMessage(3));

  expect(await screen.findByText('Text 2')).toBeOnTheScreen();
});

test('a message written while disconnected is "sending" until the reconnection', async () => {
  await renderThread();
  await receiveEvent('disconnect');

  sendMessage('Hello');
  expect(await screen.findByText('sending')).toBeOnTheScreen();
  await receiveEvent('connect');

  await waitFor(() => expect(screen.queryByText('sending')).toBeNull());
  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test('a message waits for the acknowledgement of the one before it', async () => {
  answerMessages(() => new Promise(() => {}));
  await renderThread();

  sendMessage('First');
  sendMessage('Second');

  expect(await screen.findAllByText('sending')).toHaveLength(2);
  expect(listSentPayloads('message')).toMatchObject([{ text: 'First' }]);
});

test('a stored outbox is sent at launch with its client ids', async () => {
  const entry = { threadId: THREAD_ID, text: 'Hello', clientId: 'stored-id' };
  await AsyncStorage.setItem('varanda.outbox', JSON.stringify([entry]));

  await renderThread();

  await waitFor(() => expect(listSentPayloads('message')).toEqual([entry]));
});

test("a screen reader is told which messages are the user's own", async () => {
  await renderThread();

  await receiveEvent('message', buildMessage(2, { senderId: 'user-1' }));

  expect(await screen.findByLabelText(/^You: Text 2, /)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Text 1, /)).toBeOnTheScreen();
});

test('a refused message keeps its text and offers Retry', async () => {
  answerMessages(() => ({ error: { code: 'thread_closed' } }));
  await renderThread();

  sendMessage('Hello');

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test('a rate-limited message is sent again before the next one', async () => {
  await renderThread();
  answerMessages(() => ({ error: { code: 'rate_limited' } }));

  sendMessage('First');
  sendMessage('Second');

  const expected = [{ text: 'First' }, { text: 'First' }];
  await waitFor(() => expect(listSentPayloads('message')).toMatchObject(expected), {
    timeout: 10_000,
  });
  expect(screen.getAllByText('sending')).toHaveLength(2);
});
