import { defineScreenshots } from '../support/camera';
import { findText } from '../support/fixtures';
import { collectOnWatch, openWatch } from '../support/watch';

defineScreenshots('watch', async ({ api, signIn, open, capture, pick }) => {
  const resident = await signIn('resident');
  const [{ condoId, unitId }] = (await resident.get('/me')).memberships;
  const manager = await signIn('manager');
  await manager.post(`/condos/${condoId}/packages`, { unitId, carrier: 'Mercado Livre' });

  const phone = await open(resident, '/watch');
  await capture(phone, '1-unpaired');
  const watch = await openWatch(phone);
  const collectLabel = pick('Collected', 'Retirei');
  const collectButton = watch.getByRole('button', { name: collectLabel }).first();
  await collectButton.waitFor();
  await capture(watch, '2-watch-notices');
  await collectButton.scrollIntoViewIfNeeded();
  await capture(watch, '3-watch-packages');
  await collectButton.click();
  await capture(watch, '4-watch-confirmation');
  await watch.getByRole('button', { name: pick('Cancel', 'Cancelar') }).click();
  await capture(phone, '5-paired');

  await phone.route(`${api.url}/**`, (route) => route.abort());
  await collectOnWatch(watch, collectLabel);
  await findText(phone, pick('Queued', 'Na fila')).waitFor();
  await capture(phone, '6-queued');
});
