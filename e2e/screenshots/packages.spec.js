import { defineScreenshots } from '../support/camera';
import { findField, tap } from '../support/fixtures';

defineScreenshots('packages', async ({ signIn, open, capture, pick }) => {
  const resident = await signIn('resident');
  const [{ condoId }] = (await resident.get('/me')).memberships;
  const [waiting] = (await resident.get(`/condos/${condoId}/my-packages`)).items;

  const residentPage = await open(resident, '/packages');
  await capture(residentPage, '1-waiting');
  await capture(residentPage, '2-pickup-code', `/packages/${waiting.id}`);

  const page = await open(await signIn('concierge'), '/packages');
  await capture(page, '3-front-desk');
  await capture(page, '4-history', '/packages?segment=history');
  await capture(page, '5-new', '/packages/new');
  await capture(page, '6-scan', '/packages/pickup');
  await findField(page, pick('Pickup code', 'Código de retirada')).fill(waiting.pickupToken);
  await tap(page, pick('Confirm pickup', 'Confirmar retirada'));
  await capture(page, '7-hand-over');
  await capture(page, '8-collected', `/packages/${waiting.id}`);
});
