import { expect, findText, tap, test } from '../support/fixtures';

async function openFeed(api, openApp) {
  const { manager, path } = await api.createBuilding();
  await manager.post(`${path}/posts`, { text: 'Found a key' });
  const page = await openApp(manager, '/feed');
  await expect(findText(page, 'Found a key')).toBeVisible();
  return page;
}

test('in airplane mode the feed is cached and Post is disabled', async ({ api, openApp }) => {
  const page = await openFeed(api, openApp);

  await page.context().setOffline(true);
  await tap(page, 'Finance');
  await tap(page, 'Feed');

  await expect(findText(page, 'Offline')).toBeVisible();
  await expect(findText(page, 'Found a key')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Post', exact: true })).toBeDisabled();
});

test('a cold start with the server down shows the cache, then recovers', async ({
  api,
  openApp,
  server,
}) => {
  const page = await openFeed(api, openApp);
  await page.waitForFunction(() =>
    localStorage.getItem('varanda.queries')?.includes('Found a key'),
  );

  await server.kill();
  await page.reload();
  await expect(findText(page, 'Offline')).toBeVisible();
  await expect(findText(page, 'Found a key')).toBeVisible();

  await server.start();
  await expect(page.getByRole('button', { name: 'Post', exact: true })).toBeEnabled();
});
