import { createHourlyAmenity, getSlotStart } from '../support/amenities';
import { expect, findField, findText, pickDate, tap, test } from '../support/fixtures';

async function createBooking(building, amenityDetails) {
  const amenity = await createHourlyAmenity(building, amenityDetails);
  const resident = await building.addMember('Ana Souza', 'A-101');
  const { id } = await resident.post(`/amenities/${amenity.id}/bookings`, {
    start: getSlotStart(72),
  });
  return { amenity, getBooking: () => resident.get(`/bookings/${id}`) };
}

test('a manager adds, edits, archives and restores an amenity', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const page = await openApp(building.manager, '/amenities');
  await tap(page, 'Add amenity');
  await findField(page, 'Name').fill('Rooftop');
  await tap(page, 'Save');

  await tap(page, 'Rooftop');
  await tap(page, 'More actions');
  await tap(page, 'Edit amenity');
  await findField(page, 'House rules').fill('No glass.');
  await tap(page, 'Save');
  await expect(findText(page, 'Pick a time')).toBeVisible();
  await expect(findText(page, 'No glass.')).toBeVisible();

  await tap(page, 'More actions');
  await tap(page, 'Archive amenity');
  await expect(findText(page, 'No bookings are affected.')).toBeVisible();
  await page.getByRole('button', { name: 'Archive amenity' }).last().click();
  await tap(page, 'Restore amenity');
  await expect(findText(page, 'Pick a time')).toBeVisible();
});

test('approving a booking charges its fee', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const { getBooking } = await createBooking(building, { needsApproval: true, feeCents: 6000 });
  const page = await openApp(building.manager, '/amenities');

  await tap(page, 'Bookings to approve');
  await tap(page, 'Approve');

  await expect(findText(page, 'Nothing to approve')).toBeVisible();
  expect(await getBooking()).toMatchObject({ status: 'confirmed', chargeStatus: 'open' });
});

test('blocking a period warns of the booking that it cancels', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const { amenity, getBooking } = await createBooking(building);
  const page = await openApp(building.manager, `/amenities/${amenity.id}/blocks`);

  await tap(page, 'Block a period');
  await findField(page, 'Reason').fill('Painting');
  await pickDate(page, 'Until', getSlotStart(120).slice(0, 10));
  await expect(findText(page, /^1 booking will be cancelled/)).toBeVisible();
  await tap(page, 'Block a period');

  await expect(findText(page, 'Period blocked')).toBeVisible();
  expect((await getBooking()).status).toBe('cancelled');
});
