import { format, subMonths } from 'date-fns';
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

test('a manager reopens a published month and voids one of its expenses', async ({
  api,
  openApp,
}) => {
  const { manager, path } = await api.createBuilding();
  const month = format(subMonths(new Date(), 1), 'yyyy-MM');
  const bill = { category: 'gas', description: 'Gas bill', amountCents: 23_000 };
  await manager.post(`${path}/expenses`, { ...bill, date: `${month}-05` });
  await manager.post(`${path}/monthly-reports`, { month });
  const page = await openApp(manager, `/reports/${month}`);

  await tap(page, 'Reopen month');
  await findField(page, 'Reason').fill('A bill was entered by mistake');
  await tap(page, 'Reopen month');
  await expect(findText(page, 'This month was reopened')).toBeVisible();
  await tap(page, '1 expense');
  await tap(page, 'Gas bill');
  await tap(page, 'More actions');
  await tap(page, 'Void expense');
  await findField(page, 'Reason').fill('It belongs to another building');
  await tap(page, 'Void expense');

  await expect(findText(page, 'This expense was voided and counts in no total.')).toBeVisible();
});

test('starting balances and other income reach the closing balance', async ({ api, openApp }) => {
  const page = await openApp((await api.createBuilding()).manager, '/spending/funds');

  await tap(page, 'Starting balances');
  await findField(page, 'Ordinary fund').fill('100000');
  await tap(page, 'Save');
  await expect(findText(page, 'R$1,000.00')).toBeVisible();
  await tap(page, 'More actions');
  await tap(page, 'Add other income');
  await fillFields(page, { Amount: '25000', Description: 'Antenna rent' });
  await tap(page, 'Save');

  await expect(findText(page, 'R$1,250.00')).toBeVisible();
});
