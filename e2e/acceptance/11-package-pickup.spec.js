import { expect, findField, findText, selectOption, tap, test } from '../support/fixtures';
import { openWatch } from '../support/watch';

test('a logged package is collected once by scanning its QR code', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const resident = await building.addMember('Ana Souza', 'A-101');
  const desk = await openApp(await building.addMember('José Batista'), '/packages');
  await tap(desk, 'Log package');
  await selectOption(desk, 'Unit', 'A-101');
  await tap(desk, 'Correios');
  await tap(desk, 'Log and notify');
  await expect(findText(desk, 'A-101 · Correios')).toBeVisible();

  const findPush = async () =>
    (await api.getPushes(resident)).find(({ data }) => data.topic === 'packages');
  await expect.poll(findPush).toBeTruthy();
  const page = await openApp(resident, (await findPush()).data.path);
  await expect(page.getByRole('img', { name: 'Pickup QR code' })).toBeVisible();
  const code = await page.getByTestId('pickup-code').textContent();
  const watch = await openWatch(page);
  await expect(findText(watch, 'Correios')).toBeVisible();

  await tap(desk, 'Scan code');
  await findField(desk, 'QR content').fill(code);
  await tap(desk, 'Simulate scan');
  await expect(findText(desk, 'Hand it to A-101')).toBeVisible();
  await expect(findText(page, 'Collected')).toBeVisible();
  await expect(findText(watch, 'No packages waiting')).toBeVisible();
  await expect(watch.getByText('Correios')).toHaveCount(0);
  expect((await resident.get(`${building.path}/my-packages`)).items).toEqual([]);

  await tap(desk, 'Next pickup');
  await tap(desk, 'Refuse camera');
  await findField(desk, 'Pickup code').fill(code);
  await tap(desk, 'Confirm pickup');
  await expect(findText(desk, 'This package was already collected.')).toBeVisible();
});
