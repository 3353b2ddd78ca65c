import { defineScreenshots } from '../support/camera';
import { tap } from '../support/fixtures';

defineScreenshots('joint-purchases', async ({ signIn, open, capture, pick }) => {
  const manager = await signIn('manager');
  const [{ condoId }] = (await manager.get('/me')).memberships;
  const { items } = await manager.get(`/condos/${condoId}/joint-purchases`);
  const findPath = (status) =>
    `/joint-purchases/${items.find((item) => item.status === status).id}`;

  const page = await open(manager, '/joint-purchases');
  await capture(page, '1-list');
  await tap(page, pick('Enter a code', 'Usar código'));
  await capture(page, '2-code');
  await capture(page, '3-open', findPath('open'));
  await tap(page, pick('Change our order', 'Alterar nosso pedido'));
  await capture(page, '4-commit');
  await capture(page, '5-succeeded', findPath('succeeded'));
  await tap(page, pick('Record delivery', 'Registrar entrega'));
  await capture(page, '6-delivery');
  await capture(page, '7-new', '/joint-purchases/new');

  const staff = await signIn('company');
  const [membership] = (await staff.get('/me')).memberships;
  const { id } = await staff.post(`/condos/${membership.condoId}/joint-purchases`, {
    title: 'Botijão de gás, 45 kg',
    category: 'gas',
    unitPriceCents: 38_900,
    minQty: 40,
    deadline: new Date(Date.now() + 9 * 86_400_000).toISOString(),
  });
  const staffPage = await open(staff, `/joint-purchases/${id}?condoId=${membership.condoId}`);
  await capture(staffPage, '8-company');
  await tap(staffPage, pick(/^Add \d+ company condos$/, /^Incluir \d+ condomínios da carteira$/));
  await capture(staffPage, '9-add-company-condos');
});
