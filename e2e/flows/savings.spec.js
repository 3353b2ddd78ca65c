import { addDays, format, subMonths } from 'date-fns';
import { expect, findField, findText, selectOption, tap, test } from '../support/fixtures';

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
    await findField(page, 'Supplier').fill(supplier);
    await findField(page, 'Monthly amount').fill(cents);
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
  await findField(page, 'Amount').fill('228000');
  await findField(page, 'Supplier').fill('Ascenda');
  await findField(page, 'Description').fill('Elevator maintenance');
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

test('a manager cancels a bid comparison and ends its contract', async ({ api, openApp }) => {
  const { manager, path } = await api.createBuilding();
  await manager.post(`${path}/contracts`, {
    title: 'Pool care',
    supplier: 'Azul-Mar',
    category: 'garden',
    monthlyCents: 78_000,
    renewsOn: format(addDays(new Date(), 200), 'yyyy-MM-dd'),
  });
  const page = await openApp(manager, '/contracts');
  await tap(page, 'Pool care');
  await tap(page, 'Collect bids');
  await tap(page, 'Start comparison');
  await expect(findText(page, 'No bids yet')).toBeVisible();

  await tap(page, 'More actions');
  await tap(page, 'Cancel comparison');
  await findField(page, 'Note that residents will see').fill('The pool is closing');
  await tap(page, 'Cancel comparison');
  await expect(findText(page, 'Cancelled')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, /^Azul-Mar/);
  await tap(page, 'More actions');
  await tap(page, 'End contract');
  await expect(findText(page, /^Its reminders stop/)).toBeVisible();
  await tap(page, 'End contract');

  await expect(findText(page, 'No contracts yet')).toBeVisible();
});
