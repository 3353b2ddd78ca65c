import { defineScreenshots } from '../support/camera';
import { findField, tap } from '../support/fixtures';

defineScreenshots('packages', async ({ signIn, open, capture, pick }) => {
  const resident = await signIn('resident');
  const [{ condoId, unitId }] = (await resident.get('/me')).memberships;
  const [waiting] = (await resident.get(`/condos/${condoId}/my-packages`)).items;

  const residentPage = await open(resident, '/packages');
  await capture(residentPage, '1-waiting');
  await capture(residentPage, '2-pickup-code', `/packages/${waiting.id}`);

  const concierge = await signIn('concierge');
  const page = await open(concierge, '/packages');
  await capture(page, '3-front-desk');
  await capture(page, '3-desk-package', `/packages/${waiting.id}`);
  await tap(page, pick('Hand over without a code', 'Entregar sem código'));
  await capture(page, '3-hand-over-sheet');
  await capture(page, '4-history', '/packages?segment=history');
  await capture(page, '5-new', '/packages/new');
  await capture(page, '6-scan', '/packages/pickup');

  // The seeded packages stay waiting, because the other variants share the database.
  const { id } = await concierge.post(`/condos/${condoId}/packages`, { unitId, carrier: 'Amazon' });
  const { pickupToken } = await resident.get(`/packages/${id}`);
  await findField(page, pick('Pickup code', 'Código de retirada')).fill(pickupToken);
  await tap(page, pick('Confirm pickup', 'Confirmar retirada'));
  await capture(page, '7-hand-over');
  await capture(page, '8-collected', `/packages/${id}`);
});
