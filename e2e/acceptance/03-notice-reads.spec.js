import { expect, findField, findText, tap, test } from '../support/fixtures';

test('an urgent notice is pushed, and one read is counted', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const ana = await building.addMember('Ana Souza', 'A-101');
  const manager = await openApp(building.manager);
  await tap(manager, 'Post');
  await tap(manager, 'New notice');
  await findField(manager, 'Title').fill('Water off tomorrow');
  await findField(manager, 'Message').fill('Both tanks are being cleaned.');
  await manager.getByRole('switch', { name: 'Urgent' }).click();
  await tap(manager, 'Publish notice');

  const listPushTitles = async () => (await api.getPushes(ana)).map((push) => push.title);
  await expect.poll(listPushTitles).toContain('Urgent: Water off tomorrow');

  const resident = await openApp(ana);
  await tap(resident, 'Mark read');
  await expect(findText(resident, 'Read')).toBeVisible();

  await tap(manager, 'Water off tomorrow');
  await expect(findText(manager, '1 read')).toBeVisible();
});
