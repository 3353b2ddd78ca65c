import { expect, findField, findText, tap, test } from '../support/fixtures';

async function createNeighbors(api) {
  const building = await api.createBuilding();
  const ana = await building.addMember('Ana Souza', 'A-101');
  const bruno = await building.addMember('Bruno Lima', 'A-102');
  return { ana, bruno };
}

async function sendMessage(page, text) {
  await findField(page, 'Message').fill(text);
  await tap(page, 'Send');
}

test('neighbors see unread counts and typing', async ({ api, openApp }) => {
  const { ana, bruno } = await createNeighbors(api);
  const brunoPage = await openApp(bruno, '/feed');
  const anaPage = await openApp(ana, '/messages');
  await tap(anaPage, 'New chat');
  await tap(anaPage, 'Bruno Lima');

  await sendMessage(anaPage, 'Hello');
  await sendMessage(anaPage, 'Do you have a ladder?');
  await tap(brunoPage, 'Messages, 2');
  await tap(brunoPage, 'Do you have a ladder?');
  await expect(findText(brunoPage, 'Hello')).toBeVisible();
  await expect.poll(() => bruno.get('/threads/unread')).toEqual({ count: 0 });

  await findField(brunoPage, 'Message').fill('I do');
  await expect(findText(anaPage, 'Bruno Lima is typing…')).toBeVisible();
  await tap(brunoPage, 'Send');
  await expect(findText(anaPage, 'I do')).toBeVisible();
  await expect(findText(anaPage, 'Bruno Lima is typing…')).toBeHidden();
});

test('messages written while the server is down arrive once and in order', async ({
  api,
  openApp,
  server,
}) => {
  test.slow();
  const { ana, bruno } = await createNeighbors(api);
  const { id } = await ana.post('/threads', { userId: bruno.id });
  const anaPage = await openApp(ana, `/messages/${id}`);
  const brunoPage = await openApp(bruno, `/messages/${id}`);
  await sendMessage(anaPage, 'Message 1');
  await expect(findText(brunoPage, 'Message 1')).toBeVisible();
  // The query cache is persisted at most once a second, and the reload needs the thread.
  await anaPage.waitForFunction(() => localStorage['varanda.queries']?.includes('Message 1'));

  await server.kill();
  await sendMessage(anaPage, 'Message 2');
  await anaPage.reload();
  await sendMessage(anaPage, 'Message 3');
  await expect(anaPage.getByText('sending')).toHaveCount(2);
  await server.start();

  const expected = ['Message 3', 'Message 2', 'Message 1'];
  for (const page of [brunoPage, anaPage]) {
    await expect(page.getByText(/^Message \d$/)).toHaveText(expected, { timeout: 30_000 });
    await expect(page.getByText('sending')).toHaveCount(0, { timeout: 30_000 });
  }
  const { items } = await bruno.get(`/threads/${id}/messages`);
  expect(items.map(({ text }) => text)).toEqual(expected);
});

test('a blocked sender sees that the message was not sent', async ({ api, openApp }) => {
  const { ana, bruno } = await createNeighbors(api);
  const { id } = await ana.post('/threads', { userId: bruno.id });
  const anaPage = await openApp(ana, `/messages/${id}`);
  await findField(anaPage, 'Message').fill('Hello');
  const brunoPage = await openApp(bruno, `/messages/${id}`);
  await tap(brunoPage, 'More actions');
  await tap(brunoPage, 'Block messages');
  await expect(findText(brunoPage, 'Block Ana Souza?')).toBeVisible();
  await tap(brunoPage, 'Block messages');
  await expect(findText(brunoPage, 'Unblock')).toBeVisible();

  await tap(anaPage, 'Send');

  await expect(findText(anaPage, 'Not sent')).toBeVisible();
  await expect(findText(anaPage, 'This chat no longer takes messages.')).toBeVisible();
});
