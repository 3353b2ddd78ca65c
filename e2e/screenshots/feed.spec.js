import { defineScreenshots } from '../support/camera';
import { findField, tap } from '../support/fixtures';

defineScreenshots('feed', async ({ signIn, open, capture, pick }) => {
  const resident = await signIn('resident');
  const [{ condoId }] = (await resident.get('/me')).memberships;
  const { items } = await resident.get(`/condos/${condoId}/posts`);
  const page = await open(resident, '/feed');
  await capture(page, '1-feed');
  await capture(page, '2-post', `/posts/${items.find((post) => post.photos.length > 0).id}`);
  await tap(page, pick('Photo 2', 'Foto 2'));
  await capture(page, '3-viewer');
  await capture(page, '4-composer', '/posts/new');
  await findField(
    page,
    pick('What would you like to share?', 'O que você quer compartilhar?'),
  ).fill('Qual cor para o portão?');
  await tap(page, pick('Add a poll', 'Adicionar enquete'));
  await findField(page, pick('Option 2', 'Opção 2')).scrollIntoViewIfNeeded();
  await capture(page, '4-poll-editor');
  await page.goto(`/posts/${items.find((post) => post.pollOptions.length > 0).id}`);
  await capture(page, '4-poll');
  await tap(page, pick('More actions', 'Mais ações'));
  await tap(page, pick('Report', 'Denunciar'));
  await capture(page, '4-report-sheet');
  await capture(page, '5-more', '/more');
  await capture(page, '5-inbox', '/notifications');
  await page.evaluate(() => localStorage.setItem('preview.pushPermission', 'denied'));
  await capture(page, '6-settings', '/notifications/settings');

  const manager = await open(await signIn('manager'), `/posts/${items[0].id}`);
  await capture(manager, '7-notice');
  await tap(manager, pick('More actions', 'Mais ações'));
  await capture(manager, '7-notice-menu');
  await capture(manager, '8-new-notice', '/notices/new');
  await capture(manager, '9-moderation', '/moderation');
  await tap(manager, pick('Delete', 'Excluir'));
  await capture(manager, '9-delete-sheet');
  await capture(manager, '9-manager-feed', '/feed');
  await capture(manager, '9-not-found', '/no-such-page');
});

defineScreenshots('states', async ({ api, signIn, open, capture }) => {
  await capture(await open((await api.createBuilding()).manager, '/feed'), '1-empty');

  const page = await open(await signIn('resident'), '/more');
  await page.route('**/posts', () => {});
  await capture(page, '2-loading', '/feed', { isLoading: true });
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route('**/posts', (route) => route.fulfill({ status: 503, headers, json: {} }));
  await capture(page, '3-error', '/feed');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await capture(page, '4-online', '/feed');
  await page.waitForTimeout(1200);
  await page.route(`${api.url}/**`, (route) => route.abort());
  await capture(page, '5-offline', '/feed');
});
