import { createHourlyAmenity, getSlotStart } from '../support/amenities';
import { test as base, expect, findText, tap } from '../support/fixtures';
import { collectOnWatch, openWatch } from '../support/watch';

const test = base.extend({
  /** A resident with one waiting package, which their paired watch already lists. */
  scenario: async ({ api, openApp }, use) => {
    const building = await api.createBuilding();
    const resident = await building.addMember('Ana Souza', 'A-101');
    const { id } = await building.manager.post(`${building.path}/packages`, {
      unitId: building.unitIds['A-101'],
      carrier: 'Correios',
    });
    const phone = await openApp(resident, '/watch');
    const watch = await openWatch(phone);
    await expect(findText(watch, 'Correios')).toBeVisible();
    const packagePath = `/packages/${id}`;
    const getCollectedAt = async () => (await resident.get(packagePath)).collectedAt;
    await use({ building, resident, phone, watch, packagePath, getCollectedAt });
  },
});

test('a pickup made offline survives a restart and is sent later', async ({ scenario, server }) => {
  const { phone, watch, getCollectedAt } = scenario;
  const isApiUrl = (url) => url.origin === server.url;
  await phone.route(isApiUrl, (route) => route.abort());

  await collectOnWatch(watch);
  await expect(findText(watch, 'No packages waiting')).toBeVisible();
  await expect(findText(phone, 'Queued')).toBeVisible();
  await phone.reload();
  await expect(findText(phone, 'Queued')).toBeVisible();
  expect(await getCollectedAt()).toBeNull();

  await phone.unroute(isApiUrl);
  await expect(findText(phone, 'Sent')).toBeVisible();
  expect(await getCollectedAt()).not.toBeNull();
});

test('a pickup waits on the watch until the phone app runs', async ({ scenario }) => {
  const { phone, watch, getCollectedAt } = scenario;
  await phone.goto('about:blank');

  await collectOnWatch(watch);
  await watch.reload();
  await expect(findText(watch, 'Waiting for phone')).toBeVisible();

  await phone.goto('/watch');
  await expect(findText(watch, 'No packages waiting')).toBeVisible();
  await expect.poll(getCollectedAt).not.toBeNull();
});

test('a pickup of a package that the desk already handed over is no error', async ({
  scenario,
}) => {
  const { building, phone, watch, packagePath } = scenario;
  await phone.goto('about:blank');
  await building.manager.post(`${packagePath}/collect`);

  await collectOnWatch(watch);
  await phone.goto('/watch');

  await expect(findText(phone, 'Sent')).toBeVisible();
  await expect(findText(watch, 'No packages waiting')).toBeVisible();
});

test('a desk pickup reaches the watch with package pushes muted', async ({ scenario }) => {
  const { building, resident, watch, packagePath } = scenario;
  await resident.put('/me/notification-settings', { mutedTopics: ['packages'] });

  await building.manager.post(`${packagePath}/collect`);

  await expect(findText(watch, 'No packages waiting')).toBeVisible();
});

test('a booking is listed on its own day, without the phone', async ({ scenario }) => {
  const { building, resident, phone, watch } = scenario;
  const amenity = await createHourlyAmenity(building);
  const start = getSlotStart(48);
  await resident.post(`/amenities/${amenity.id}/bookings`, { start });
  await building.manager.post('/notice-broadcasts', {
    condoIds: [building.id],
    title: 'Water shut off',
    text: 'Until 14:00.',
    urgent: true,
  });
  await expect(findText(watch, 'Water shut off')).toBeVisible();
  await expect(findText(watch, 'No bookings today')).toBeVisible();

  await phone.close();
  await watch.clock.setFixedTime(start);
  await watch.reload();

  await expect(findText(watch, 'Churrasqueira')).toBeVisible();
});

test('sign-out clears the watch', async ({ scenario: { phone, watch } }) => {
  await phone.goto('/more');
  await tap(phone, 'Sign out');
  await phone.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(findText(watch, 'Sign in to Varanda on your phone.')).toBeVisible();
  await expect(watch.getByText('Correios')).toHaveCount(0);
});
