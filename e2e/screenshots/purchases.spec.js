import { defineScreenshots } from '../support/camera';
import { tap } from '../support/fixtures';

defineScreenshots('purchases', async ({ signIn, open, capture, pick }) => {
  const resident = await signIn('resident');
  const [{ condoId }] = (await resident.get('/me')).memberships;
  const listPurchases = async (filter) =>
    (await resident.get(`/condos/${condoId}/group-purchases?filter=${filter}`)).items;
  const purchases = [...(await listPurchases('open')), ...(await listPurchases('past'))];
  const findPath = (predicate) => `/purchases/${purchases.find(predicate).id}`;
  const paths = {
    open: findPath(({ status, tiers }) => status === 'open' && tiers.length > 0),
    committed: findPath(({ status, myQty }) => status === 'open' && myQty),
    ...Object.fromEntries(
      ['succeeded', 'delivered', 'failed', 'cancelled'].map((state) => [
        state,
        findPath(({ status }) => status === state),
      ]),
    ),
  };

  async function captureStates(page, role) {
    for (const [state, path] of Object.entries(paths)) {
      await capture(page, `${role}-state-${state}`, path);
    }
    await capture(page, `${role}-ideas`, '/purchases?segment=ideas');
    await capture(page, `${role}-questions`, `${paths.open}/questions`);
  }

  const residentPage = await open(resident, '/');
  await capture(residentPage, 'resident-feed');
  await capture(residentPage, 'resident-list-open', '/purchases');
  await capture(residentPage, 'resident-list-past', '/purchases?segment=past');
  await capture(residentPage, 'resident-participants', `${paths.open}/participants`);
  await captureStates(residentPage, 'resident');

  const page = await open(await signIn('manager'), '/purchases/new');
  await capture(page, 'manager-new');
  await capture(page, 'manager-list', '/purchases');
  await captureStates(page, 'manager');
  await capture(page, 'manager-edit', `${paths.open}/edit`);
  await capture(page, 'manager-orders', `${paths.succeeded}/orders`);
  await capture(page, 'manager-orders-delivered', `${paths.delivered}/orders`);
  await capture(page, 'manager-delivery', `${paths.succeeded}/delivery`);
  await page
    .getByRole('button', { name: pick('Decrease for', 'Diminuir para') })
    .first()
    .click();
  await tap(page, pick('Confirm delivery', 'Confirmar entrega'));
  await capture(page, 'manager-delivery-short');
});
