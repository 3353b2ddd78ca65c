import { addDays, format, subMonths } from 'date-fns';
import {
  buildCsvFile,
  chooseFile,
  expect,
  fillFields,
  findField,
  findText,
  selectOption,
  tap,
  test,
} from '../support/fixtures';

const PHOTO_PATH = 'apps/mobile/assets/icon.png';

test('a manager records an expense with a receipt, and a resident questions it', async ({
  api,
  openApp,
}) => {
  const building = await api.createBuilding();
  const resident = await building.addMember('Ana Souza', 'A-101');
  const managerPage = await openApp(building.manager, '/finance?segment=spending');
  await tap(managerPage, 'Add expense');
  await findField(managerPage, 'Amount').fill('120000');
  await chooseFile(managerPage, 'Gallery', PHOTO_PATH);
  await expect(managerPage.getByRole('button', { name: /^Remove Photo/ })).toBeVisible();
  await findField(managerPage, 'Description').fill('Pump repair');
  await selectOption(managerPage, 'Category', 'Maintenance');
  await tap(managerPage, 'Save expense');
  await expect(findText(managerPage, 'Recorded by')).toBeVisible();

  await tap(managerPage, 'More actions');
  await tap(managerPage, 'Edit expense');
  await findField(managerPage, 'Amount').fill('100000');
  await tap(managerPage, 'Continue');
  await findField(managerPage, 'Reason').fill('Discount for cash');
  await tap(managerPage, 'Save change');
  await expect(findText(managerPage, 'R$1,200.00 → R$1,000.00')).toBeVisible();

  const page = await openApp(resident, '/finance?segment=spending');
  await expect(page.getByRole('radio', { name: /: R\$1,000\.00$/ })).toBeChecked();
  await expect(findText(page, 'R$250.00')).toBeVisible();
  await expect(findText(page, '100% of this spending has a receipt')).toBeVisible();
  await tap(page, 'Pump repair');
  await tap(page, 'Ask about this expense');
  await findField(page, 'Your question').fill('Which pump?');
  await tap(page, 'Send');
  await expect(findText(page, 'Awaiting an answer')).toBeVisible();
});

test('a manager goes from an imported file to a published report', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const resident = await building.addMember('Ana Souza', 'A-101');
  const lastMonth = subMonths(new Date(), 1);
  const month = format(lastMonth, 'MM/yyyy');
  const ledger = `Data;Histórico;Valor\n05/${month};Conta de água;1.300,50\n07/${month};Tinta;700`;

  const page = await openApp(building.manager, '/finance?segment=spending');
  await tap(page, 'Import a file');
  await chooseFile(page, 'Choose file', buildCsvFile(ledger));
  await tap(page, 'Tinta');
  await tap(page, 'Building works');
  await tap(page, 'Import 2 expenses');
  await expect(findText(page, 'All 2 expenses')).toBeVisible();
  await tap(page, 'Monthly reports');
  await tap(page, 'Close a month');
  await tap(page, 'Close and publish');
  await tap(page, 'Publish report');
  await expect(findText(page, 'Published')).toBeVisible();

  const residentPage = await openApp(resident, '/reports');
  await tap(residentPage, format(lastMonth, 'MMMM yyyy'));
  await expect(findText(residentPage, 'R$2,000.50')).toBeVisible();
  await expect(findText(residentPage, 'Building works')).toBeVisible();
  const [download] = await Promise.all([
    residentPage.waitForEvent('download'),
    tap(residentPage, 'Share PDF'),
  ]);
  expect(download.suggestedFilename()).toMatch(/\.pdf$/);
});

test('an alert leads through three bids to a saving that a resident sees per month', async ({
  api,
  openApp,
}) => {
  const building = await api.createBuilding();
  const resident = await building.addMember('Ana Souza', 'A-101');
  await building.manager.post(`${building.path}/contracts`, {
    title: 'Elevator contract',
    supplier: 'Vertical',
    category: 'elevators',
    monthlyCents: 324_000,
    renewsOn: format(addDays(new Date(), 41), 'yyyy-MM-dd'),
  });

  const page = await openApp(building.manager, '/finance?segment=savings');
  await expect(findText(page, /^Elevator contract renews in 4\d days$/)).toBeVisible();
  await tap(page, 'Review');
  await tap(page, 'Collect bids');
  await tap(page, 'Start comparison');
  for (const [supplier, cents] of Object.entries({
    Prumo: '260000',
    Ascenda: '228000',
    Vertical: '299000',
  })) {
    await tap(page, 'Add bid');
    await fillFields(page, { Supplier: supplier, 'Monthly amount': cents });
    await tap(page, 'Save bid');
    await expect(findText(page, supplier)).toBeVisible();
  }

  const residentPage = await openApp(resident, '/finance?segment=savings');
  await tap(residentPage, 'See 3 bids');
  await residentPage.getByRole('button', { name: 'Vote', exact: true }).first().click();
  await expect(findText(residentPage, '1 vote')).toBeVisible();

  await page.getByRole('button', { name: 'Award', exact: true }).first().click();
  await tap(page, 'Previous month');
  await findField(page, 'Why this bid').fill('Lowest cost, and the residents chose it');
  await tap(page, 'Award this bid');
  await expect(findText(page, 'Why Ascenda was chosen')).toBeVisible();

  await page.goto('/expenses/new');
  await fillFields(page, {
    Amount: '228000',
    Supplier: 'Ascenda',
    Description: 'Elevator maintenance',
  });
  await selectOption(page, 'Category', 'Elevators');
  await tap(page, 'Save expense');
  await expect(findText(page, 'Recorded by')).toBeVisible();

  await residentPage.goto('/finance?segment=savings');
  await expect(findText(residentPage, /^That is R\$240\.00 a month for your unit/)).toBeVisible();
});

test('an adopted idea gets its baseline from the bills, and a budget its fee', async ({
  api,
  openApp,
}) => {
  const building = await api.createBuilding();
  const resident = await building.addMember('Ana Souza', 'A-101');
  const date = format(subMonths(new Date(), 1), 'yyyy-MM-01');
  const bill = { category: 'energy', description: 'Energy bill', amountCents: 86_000, date };
  await building.manager.post(`${building.path}/expenses`, bill);

  const residentPage = await openApp(resident, '/savings/ideas');
  await tap(residentPage, 'Propose an idea');
  await findField(residentPage, 'Title').fill('LED lights');
  await selectOption(residentPage, 'Category', 'Energy');
  await tap(residentPage, 'Send idea');
  await expect(findText(residentPage, 'Supported · 1')).toBeVisible();

  const page = await openApp(building.manager, '/savings/ideas');
  await tap(page, 'More actions');
  await tap(page, 'Adopt and measure');
  await expect(findField(page, 'Monthly baseline')).toHaveValue('R$860.00');
  await tap(page, 'Start measuring');
  await expect(findText(page, /^Nothing is counted until/)).toBeVisible();

  await page.goto('/spending/budget');
  await tap(page, 'Set the budget');
  await findField(page, 'Energy').fill('1200000');
  await tap(page, 'Save');
  await expect(findText(page, 'R$250.00 a month')).toBeVisible();
});

test('sliding along the year chart finds a month and opens it', async ({ api, openApp }) => {
  const { manager, path } = await api.createBuilding();
  const year = new Date().getFullYear() - 1;
  const bill = { category: 'water', description: 'Water bill', amountCents: 86_000 };
  await manager.post(`${path}/expenses`, { ...bill, date: `${year}-09-08` });
  const page = await openApp(
    manager,
    `/spending/category?category=water&month=${year}-01&period=year`,
  );
  const { x, y, width } = await page.getByRole('slider').boundingBox();
  const getBarX = (monthNumber) => x + (width * (monthNumber - 0.5)) / 12;

  await page.mouse.click(getBarX(2), y + 50);
  await expect(findText(page, 'See February · R$0.00')).toBeVisible();
  await page.mouse.down();
  await page.mouse.move(getBarX(9), y + 50, { steps: 10 });
  await page.mouse.up();
  await tap(page, 'See September · R$860.00');

  await expect(page.getByRole('radio', { name: /^September/ })).toBeChecked();
});

test('a manager confirms before ending a recurring bill', async ({ api, openApp }) => {
  const { manager, path } = await api.createBuilding();
  const date = format(subMonths(new Date(), 1), 'yyyy-MM-01');
  const bill = { category: 'garden', description: 'Pool care', amountCents: 78_000, date };
  await manager.post(`${path}/expenses`, { ...bill, isRecurring: true });
  const page = await openApp(manager, '/expenses/drafts');

  await tap(page, 'More actions');
  await tap(page, 'Stop repeating');
  await expect(findText(page, /^Pool care will no longer come up/)).toBeVisible();
  await tap(page, 'Stop repeating');

  await expect(findText(page, 'Nothing to confirm')).toBeVisible();
});

test('leaving an import asks before discarding an excluded row', async ({ api, openApp }) => {
  const page = await openApp((await api.createBuilding()).manager, '/finance?segment=spending');
  await tap(page, 'Import a file');
  await chooseFile(page, 'Choose file', buildCsvFile('Data;Histórico;Valor\n05/01/2025;Tinta;700'));
  await tap(page, 'Tinta');
  await page.getByRole('switch', { name: 'Import this row' }).click();

  await tap(page, 'Back');

  await expect(findText(page, 'Discard your changes?')).toBeVisible();
});
