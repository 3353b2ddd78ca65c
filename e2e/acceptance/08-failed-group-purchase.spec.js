import { expect, fillFields, findText, tap, test } from '../support/fixtures';

test('a campaign with 6 of 10 committed fails at the deadline', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const resident = await building.addMember('Ana Souza', 'A-101');
  const managerPage = await openApp(building.manager, '/purchases');
  await tap(managerPage, 'New purchase');
  await fillFields(managerPage, {
    Product: 'Olive oil, 500 ml',
    'Unit price': '2000',
    'Minimum quantity': '10',
  });
  await tap(managerPage, 'Open and notify neighbors');
  await expect(findText(managerPage, '10 more to make it happen')).toBeVisible();

  const page = await openApp(resident, '/purchases');
  await tap(page, 'Olive oil, 500 ml');
  for (let qty = 1; qty < 6; qty++) await tap(page, 'Increase');
  await tap(page, 'Commit · R$120.00');
  await expect(findText(managerPage, '4 more to make it happen')).toBeVisible();

  const [purchase] = (await resident.get(`${building.path}/group-purchases`)).items;
  await api.setClock(purchase.deadline);
  await api.runJobs();

  await expect(findText(page, 'It reached 6 of the 10 needed. Nobody was charged.')).toBeVisible();
  expect((await building.manager.get(`${building.path}/charges`)).items).toEqual([]);
  await expect
    .poll(async () => (await api.getPushes(resident)).map(({ title }) => title))
    .toContain('Minimum not reached');
});
