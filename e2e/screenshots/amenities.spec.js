import { defineScreenshots } from '../support/camera';
import { findText, tap } from '../support/fixtures';

defineScreenshots('amenities', async ({ signIn, open, capture, pick }) => {
  const resident = await signIn('resident');
  const [{ condoId }] = (await resident.get('/me')).memberships;
  const { items } = await resident.get(`/condos/${condoId}/amenities`);
  const getPath = (kind) => `/amenities/${items.find((amenity) => amenity.kind === kind).id}`;
  const bookings = await resident.get(`/condos/${condoId}/bookings`);

  const page = await open(resident, '/amenities');
  await capture(page, '1-list');
  await page.goto(getPath('barbecue'));
  await page.getByRole('radio').nth(2).click();
  await tap(page, '13:00–16:00');
  await capture(page, '2-calendar');
  await tap(page, pick('About this space', 'Sobre o espaço'));
  await capture(page, '2-about-sheet');
  await page.goto(getPath('court'));
  await page.getByRole('radio').nth(4).click();
  await capture(page, '3-blocked-calendar');
  await page.goto(getPath('gym'));
  await page.getByRole('radio').nth(1).click();
  await capture(page, '3-shared-calendar');
  await capture(page, '4-booking', `/bookings/${bookings.items.find((item) => item.chargeId).id}`);
  await tap(page, pick('Cancel booking', 'Cancelar reserva'));
  await capture(page, '4-cancel-sheet');
  await page.goto('/bookings');
  await tap(page, pick('Past', 'Anteriores'));
  await capture(page, '5-past-bookings');
  await tap(page, pick('Declined', 'Recusada'));
  await capture(page, '5-declined-booking');

  const managerPage = await open(await signIn('manager'), '/amenities');
  await capture(managerPage, '6-manager-list');
  await capture(managerPage, '7-approvals', '/bookings/approvals');
  await tap(managerPage, pick('Decline', 'Recusar'));
  await capture(managerPage, '7-decline-sheet');
  await capture(managerPage, '8-agenda', '/bookings/agenda');
  await capture(managerPage, '9-edit', `${getPath('party_room')}/edit`);
  await findText(managerPage, pick('Whole day', 'Dia inteiro')).scrollIntoViewIfNeeded();
  await capture(managerPage, '9-edit-schedule');
  await capture(managerPage, '10-blocks', `${getPath('court')}/blocks`);
  await capture(managerPage, '11-new-block', `${getPath('court')}/new-block`);
  await managerPage.goto(getPath('court'));
  await tap(managerPage, pick('More actions', 'Mais ações'));
  await tap(managerPage, pick('Archive amenity', 'Arquivar espaço'));
  await capture(managerPage, '12-archive-sheet');

  await capture(await open(await signIn('concierge'), getPath('barbecue')), '13-no-unit');
});
