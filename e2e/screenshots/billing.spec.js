import { defineScreenshots } from '../support/camera';
import { findField, tap } from '../support/fixtures';

defineScreenshots('billing', async ({ signIn, open, capture, pick }) => {
  const resident = await signIn('resident');
  const [{ condoId }] = (await resident.get('/me')).memberships;
  const { items } = await resident.get(`/condos/${condoId}/charges`);
  const findCharge = (status) => items.find((charge) => charge.status === status).id;

  const residentPage = await open(resident, '/finance?segment=charges');
  await capture(residentPage, '1-my-charges');
  await capture(residentPage, '2-paid-charge', `/charges/${findCharge('paid')}`);
  await capture(residentPage, '3-open-charge', `/charges/${findCharge('open')}`);
  await resident.post(`/charges/${findCharge('open')}/pay`, { method: 'pix' });
  await capture(residentPage, '4-pix', `/charges/${findCharge('open')}`);

  const manager = await signIn('manager');
  const runs = await manager.get(`/condos/${condoId}/fee-runs`);
  const page = await open(manager, '/fees');
  await capture(page, '5-fees');
  await capture(page, '6-fee', `/fees/${runs.items[1].id}`);
  await capture(page, '7-new-fee', '/fees/new');
  await findField(page, pick('Total to split', 'Total a ratear')).fill('9450005');
  await tap(page, pick('Review fee', 'Revisar taxa'));
  await capture(page, '8-review');
});
