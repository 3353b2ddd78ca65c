import { generateFourUnits, submitCondoDetails } from '../support/condos';
import { expect, findField, findText, tap, test } from '../support/fixtures';

const TAX_ID = '12.ABC.345/01DE-35';

async function createOffice(api) {
  const owner = await api.createUser('Cláudia Ferraz', 'company');
  const { id } = await owner.post('/companies', { name: 'Horizonte', taxId: TAX_ID });
  return { owner, path: `/companies/${id}` };
}

/** Links a building that has an unpaid fee of R$1,000 and one expense from last month. */
async function linkBuilding(api, office, name) {
  const building = await api.createBuilding({ name });
  const { manager, path } = building;
  await office.owner.post(`${office.path}/link-requests`, { inviteCode: building.inviteCode });
  const [request] = (await manager.get(`${path}/company`)).requests;
  await manager.post(`/link-requests/${request.id}/approve`);
  const { month } = await office.owner.get(`${office.path}/report-drafts`);
  const date = `${month}-10`;
  await manager.post(`${path}/fee-runs`, {
    referenceMonth: month,
    dueDate: date,
    totalCents: 100_000,
  });
  await manager.post(`${path}/expenses`, {
    category: 'water',
    description: 'Water bill',
    amountCents: 40_000,
    date,
  });
  return building;
}

async function openDashboard(page) {
  await tap(page, 'More');
  await tap(page, 'Company dashboard');
}

test('staff issue fees, follow up an overdue unit and publish reports', async ({
  api,
  openApp,
}) => {
  const office = await createOffice(api);
  await linkBuilding(api, office, 'Edifício Aurora');
  await linkBuilding(api, office, 'Edifício Boreal');
  const building = await linkBuilding(api, office, 'Villa Toscana');
  const resident = await building.addMember('Ana Souza', 'A-101');
  await api.runJobs();
  const page = await openApp(office.owner);

  await tap(page, 'Issue charges');
  await tap(page, 'Review 3 condos');
  await tap(page, 'Villa Toscana');
  await findField(page, 'Total to split').fill('200000');
  await tap(page, 'Save');
  await tap(page, 'Issue 12 charges');
  await expect(findText(page, '3 of 3')).toBeVisible();
  await tap(page, 'Done');
  await expect(findText(page, 'Fee not issued')).toBeHidden();
  const { items } = await resident.get(`${building.path}/charges`);
  expect(items.map((charge) => charge.amountCents).sort()).toEqual([25_000, 50_000]);

  await tap(page, 'Villa Toscana');
  await tap(page, /things to do today/);
  await tap(page, '4 overdue units');
  await tap(page, 'A-101');
  await tap(page, 'Remind');
  await expect(findText(page, 'Reminder sent')).toBeVisible();
  const { items: units } = await building.manager.get(`${building.path}/overdue-units`);
  expect(units.filter((unit) => unit.remindedOn)).toHaveLength(1);

  for (let depth = 0; depth < 3; depth++) await tap(page, 'Back');
  await openDashboard(page);
  await tap(page, 'Publish reports');
  await tap(page, 'Publish 3 reports');
  await tap(page, 'Close and publish');
  await expect(findText(page, '3 of 3')).toBeVisible();
  expect((await resident.get(`${building.path}/monthly-reports`)).items).toHaveLength(1);
});

test('a new company links a condo with consent, and the manager unlinks it', async ({
  api,
  openApp,
}) => {
  const building = await api.createBuilding();
  const page = await openApp(await api.createUser('Cláudia Ferraz', 'company'));
  await tap(page, 'Create company');
  await findField(page, 'Company name').fill('Horizonte');
  await findField(page, 'CNPJ').fill(TAX_ID);
  await tap(page, 'Create company');
  await tap(page, 'Link an existing condo');
  await findField(page, "The condo's invite code").fill(building.inviteCode);
  await tap(page, 'Ask the manager');
  await expect(findText(page, 'Waiting for the manager')).toBeVisible();
  await tap(page, 'Back');

  const managerPage = await openApp(building.manager, '/company-link');
  await tap(managerPage, 'Accept');
  await tap(managerPage, 'Link company');
  await expect(findText(page, '1 condo')).toBeVisible();

  await tap(managerPage, 'Unlink');
  await managerPage.getByRole('dialog').getByText('Unlink', { exact: true }).click();
  await expect(findText(page, 'No condos yet')).toBeVisible();
});

test('invited staff join, and lose the dashboard when removed', async ({ api, openApp }) => {
  const office = await createOffice(api);
  await linkBuilding(api, office, 'Edifício Aurora');
  const clerk = await api.createUser('Diego Amaral', 'company');
  const ownerPage = await openApp(office.owner, '/company/staff');
  await tap(ownerPage, 'Invite staff');
  await findField(ownerPage, 'E-mail').fill(clerk.email);
  await tap(ownerPage, 'Send invitation');
  await expect(findText(ownerPage, 'Invitation sent')).toBeVisible();

  const page = await openApp(clerk);
  await tap(page, 'Accept');
  await expect(findText(page, 'Edifício Aurora')).toBeVisible();

  await ownerPage.reload();
  await tap(ownerPage, 'Remove Diego Amaral');
  await tap(ownerPage, 'Remove');
  await expect(findText(page, 'Run all your condos from here')).toBeVisible();
});

test("a new condo's checklist leads to its screens", async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const page = await openApp(building.manager, '/overview');
  await expect(findText(page, '0 of 7 done')).toBeVisible();

  await tap(page, 'Issue the first fee');

  await expect(findField(page, 'Total to split')).toBeVisible();
});

test('switching condos leaves nothing of the previous one', async ({ api, openApp }) => {
  const office = await createOffice(api);
  const { manager, path } = await linkBuilding(api, office, 'Edifício Aurora');
  await linkBuilding(api, office, 'Villa Toscana');
  await manager.post(`${path}/requests`, {
    category: 'other',
    text: 'Broken gate',
    location: 'Garage',
  });
  const page = await openApp(office.owner);
  await tap(page, 'Edifício Aurora');
  await tap(page, /things to do today/);
  await tap(page, '1 open request');
  await expect(findText(page, 'Broken gate')).toBeVisible();

  await openDashboard(page);
  await tap(page, 'Search');
  await findField(page, 'Find a condo').fill('toscana');
  await tap(page, 'Villa Toscana');
  await tap(page, 'Requests');

  await expect(page.getByText('Broken gate')).toHaveCount(0);
});

test('staff export the dashboard', async ({ api, openApp }) => {
  const office = await createOffice(api);
  await linkBuilding(api, office, 'Edifício Aurora');
  const page = await openApp(office.owner);
  await expect(findText(page, '1 condo')).toBeVisible();
  await tap(page, 'More actions');

  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export as CSV')]);

  expect(download.suggestedFilename()).toBe('condos.csv');
});

test('a condo that staff create is linked to their company', async ({ api, openApp }) => {
  const office = await createOffice(api);
  const page = await openApp(office.owner);

  await tap(page, 'Create a condo');
  await submitCondoDetails(page, 'Edifício Horizonte');
  await generateFourUnits(page);
  await tap(page, 'Create with 4 units');
  await expect(page.getByTestId('invite-code')).toBeVisible();

  await tap(page, 'Back');
  await openDashboard(page);
  await expect(findText(page, '1 condo')).toBeVisible();
  await expect(findText(page, '4 units · Santos')).toBeVisible();
});
