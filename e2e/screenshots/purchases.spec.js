import { defineScreenshots } from '../support/camera';
import { tap } from '../support/fixtures';

const CLOSED_STATUSES = ['succeeded', 'delivered', 'failed', 'cancelled'];

/** Returns the route of one seeded purchase in each state. */
async function findPurchasePaths(resident) {
  const [{ condoId }] = (await resident.get('/me')).memberships;
  const listPurchases = async (filter) =>
    (await resident.get(`/condos/${condoId}/group-purchases?filter=${filter}`)).items;
  const purchases = [...(await listPurchases('open')), ...(await listPurchases('past'))];
  const findPath = (predicate) => `/purchases/${purchases.find(predicate).id}`;
  return {
    open: findPath(({ status, tiers }) => status === 'open' && tiers.length > 0),
    committed: findPath(({ status, myQty }) => status === 'open' && myQty),
    ...Object.fromEntries(
      CLOSED_STATUSES.map((state) => [state, findPath(({ status }) => status === state)]),
    ),
  };
}

defineScreenshots('purchases-resident', async ({ signIn, open, capture, pick }) => {
  const resident = await signIn('resident');
  const paths = await findPurchasePaths(resident);

  const page = await open(resident, '/purchases');
  await capture(page, '01-open');
  await capture(page, '02-past', '/purchases?segment=past');
  await capture(page, '03-ideas', '/purchases?segment=ideas');
  await tap(page, pick('I want it too', 'Eu quero'));
  await capture(page, '04-interest');
  await page.reload();
  await tap(page, pick('Suggest a product', 'Sugerir um produto'));
  await capture(page, '05-suggest');
  for (const [state, path] of Object.entries(paths)) await capture(page, `06-${state}`, path);
  await page.goto(paths.committed);
  await tap(page, pick('Withdraw', 'Desistir'));
  await capture(page, '07-withdraw');
  await capture(page, '08-participants', `${paths.open}/participants`);
  await capture(page, '09-questions', `${paths.open}/questions`);
  await capture(page, '10-no-questions', `${paths.committed}/questions`);
});

defineScreenshots('purchases-manager', async ({ signIn, open, capture, pick }) => {
  const paths = await findPurchasePaths(await signIn('resident'));
  const moreActions = pick('More actions', 'Mais ações');

  const page = await open(await signIn('manager'), '/purchases');
  await capture(page, '01-list');
  await capture(page, '02-ideas', '/purchases?segment=ideas');
  await capture(page, '03-new', '/purchases/new');
  await capture(page, '04-edit', `${paths.open}/edit`);
  await capture(page, '05-questions', `${paths.open}/questions`);
  await capture(page, '06-open', paths.open);
  await tap(page, moreActions);
  await tap(page, pick('Extend deadline', 'Prorrogar prazo'));
  await capture(page, '07-extend');
  await capture(page, '08-succeeded', paths.succeeded);
  await tap(page, moreActions);
  await tap(page, pick('Cancel purchase', 'Cancelar compra'));
  await capture(page, '09-cancel');
  await capture(page, '10-orders', `${paths.succeeded}/orders`);
  await capture(page, '11-orders-delivered', `${paths.delivered}/orders`);
  await capture(page, '12-delivery', `${paths.succeeded}/delivery`);
  await tap(page, pick(/^Decrease for/, /^Diminuir para/));
  await tap(page, pick('Confirm delivery', 'Confirmar entrega'));
  await capture(page, '13-short-delivery');
});
