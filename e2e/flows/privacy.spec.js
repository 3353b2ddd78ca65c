import { expect, findText, tap, test } from '../support/fixtures';

test('a resident exports their data, then deletes their account', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const page = await openApp(await building.addMember('Ana Souza', 'A-101'), '/more');
  await tap(page, 'Privacy and data');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Export my data'),
  ]);
  expect(download.suggestedFilename()).toBe('Ana Souza.zip');

  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');

  await expect(findText(page, 'Send me a code')).toBeVisible();
  expect((await building.manager.get(`${building.path}/memberships`)).items).toHaveLength(1);
});
