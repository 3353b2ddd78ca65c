import { createHourlyAmenity, getSlotStart } from '../support/amenities';
import { expect, findText, tap, test } from '../support/fixtures';

test('cancelling 10 hours ahead leaves the charge open', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const amenity = await createHourlyAmenity(building, { feeCents: 6000 });
  const resident = await building.addMember('Ana Souza', 'A-101');
  const booking = await resident.post(`/amenities/${amenity.id}/bookings`, {
    start: getSlotStart(10),
  });
  const page = await openApp(resident, `/bookings/${booking.id}`);

  await tap(page, 'Cancel booking');
  await expect(findText(page, /the R\$60\.00 fee is still due/)).toBeVisible();
  await tap(page, 'Cancel booking');

  await expect(findText(page, 'Cancelled')).toBeVisible();
  await expect(findText(page, 'Open')).toBeVisible();
  expect((await resident.get(`/charges/${booking.chargeId}`)).status).toBe('open');
});
