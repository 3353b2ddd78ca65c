import { createHourlyAmenity } from '../support/amenities';
import { expect, findText, tap, test } from '../support/fixtures';

test('of two residents who book one slot at once, one sees "Slot just taken"', async ({
  api,
  openApp,
}) => {
  const building = await api.createBuilding();
  const amenity = await createHourlyAmenity(building);
  const pages = [];
  for (const [name, unit] of [
    ['Ana Souza', 'A-101'],
    ['Bruno Lima', 'A-102'],
  ]) {
    const page = await openApp(await building.addMember(name, unit), `/amenities/${amenity.id}`);
    await tap(page, 'Next week');
    await page.getByRole('radio', { name: '13:00–14:00, Free' }).click();
    pages.push(page);
  }

  await Promise.all(pages.map((page) => tap(page, 'Confirm')));

  const outcomes = await Promise.all(
    pages.map((page) => findText(page, /^(Confirmed|Slot just taken)$/).textContent()),
  );
  expect([...outcomes].sort()).toEqual(['Confirmed', 'Slot just taken']);
  const refusedPage = pages[outcomes.indexOf('Slot just taken')];
  await expect(refusedPage.getByRole('radio', { name: '13:00–14:00, Taken' })).toBeVisible();
});

test("a phone in another time zone books in the condo's time", async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const amenity = await createHourlyAmenity(building);
  const resident = await building.addMember('Ana Souza', 'A-101');
  const page = await openApp(resident, `/amenities/${amenity.id}`, { timezoneId: 'Asia/Tokyo' });

  await tap(page, 'Next week');
  await page.getByRole('radio', { name: '13:00–14:00, Free' }).click();
  await tap(page, 'Confirm');

  await expect(findText(page, 'Confirmed')).toBeVisible();
  const { items } = await resident.get(`${building.path}/bookings`);
  expect(new Date(items[0].start).getUTCHours()).toBe(16);
});
