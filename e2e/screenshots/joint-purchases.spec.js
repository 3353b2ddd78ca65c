import { defineScreenshots } from '../support/camera';
import { tap } from '../support/fixtures';

defineScreenshots('joint-purchases', async ({ signIn, open, capture, pick }) => {
  const manager = await signIn('manager');
  const [{ condoId }] = (await manager.get('/me')).memberships;
  const { items } = await manager.get(`/condos/${condoId}/joint-purchases`);
  const findPath = (status) => `/joint-purchases/${items.find((i) => i.status === status).id}`;

  const page = await open(manager, '/joint-purchases');
  await capture(page, '1-list');
  await capture(page, '2-open', findPath('open'));
  await tap(page, pick('Change our order', 'Alterar nosso pedido'));
  await capture(page, '3-commit');
  await capture(page, '4-succeeded', findPath('succeeded'));
  await capture(page, '5-new', '/joint-purchases/new');
});
