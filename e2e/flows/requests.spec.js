import { expect, findField, findText, selectOption, tap, test } from '../support/fixtures';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;
const LEAK = { category: 'plumbing', location: 'Garage', text: 'A pipe is leaking.' };

async function changeStatus(page, action) {
  await tap(page, action);
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a request is filed, resolved, closed automatically and reopened', async ({
  api,
  openApp,
}) => {
  const building = await api.createBuilding();
  const page = await openApp(await building.addMember('Ana Souza', 'A-101'), '/requests');
  await tap(page, 'New request');
  await tap(page, 'Plumbing');
  await findField(page, 'Place').fill('Garage');
  await findField(page, 'What is wrong?').fill('A pipe is leaking.');
  await tap(page, 'Send request');
  await expect(findText(page, 'Request filed')).toBeVisible();

  const managerPage = await openApp(building.manager, '/requests');
  await tap(managerPage, 'Garage');
  await changeStatus(managerPage, 'Start work');
  await changeStatus(managerPage, 'Mark resolved');
  await api.setClock(new Date(Date.now() + EIGHT_DAYS_MS).toISOString());
  await api.runJobs();

  await page.reload();
  await expect(findText(page, 'Closed automatically')).toBeVisible();
  await changeStatus(page, 'Reopen');
  await expect(findText(page, 'Reopened')).toBeVisible();
});

test('a neighbor adds "me too" and a comment in place of a duplicate', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const author = await building.addMember('Ana Souza', 'A-101');
  await author.post(`${building.path}/requests`, LEAK);
  const page = await openApp(await building.addMember('Bruno Lima', 'A-102'), '/requests/new');

  await tap(page, 'Plumbing');
  await tap(page, 'Garage');
  await tap(page, 'Me too');
  await findField(page, 'Write a comment').fill('It reached my parking space.');
  await tap(page, 'Send');

  await expect(findText(page, '1 more person affected')).toBeVisible();
  await expect(findField(page, 'Write a comment')).toBeEmpty();
  await expect(findText(page, 'It reached my parking space.')).toBeVisible();
});

test('a manager files a request for a unit, and its resident sees it', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const resident = await building.addMember('Ana Souza', 'B-102');
  const page = await openApp(building.manager, '/requests/new');

  await selectOption(page, 'Where is the problem\\?', 'B-102');
  await tap(page, 'Plumbing');
  await findField(page, 'Place').fill('Kitchen');
  await findField(page, 'What is wrong?').fill('The resident phoned about a leak.');
  await tap(page, 'Send request');

  await expect(findText(page, 'Request filed')).toBeVisible();
  const { items } = await resident.get(`${building.path}/requests`);
  expect(items).toMatchObject([{ unitLabel: 'B-102', location: 'Kitchen' }]);
});
