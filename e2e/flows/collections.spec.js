import {
  buildCsvFile,
  chooseFile,
  expect,
  fillFields,
  findField,
  findText,
  tap,
  test,
} from '../support/fixtures';

test('an imported debt is replaced by an agreement that the resident sees', async ({
  api,
  openApp,
}) => {
  const building = await api.createBuilding();
  const resident = await building.addMember('Ana Souza', 'A-101');
  const page = await openApp(building.manager, '/overdue');
  await tap(page, 'Import debts');
  const file = buildCsvFile('Unidade;Vencimento;Valor\nA-101;10/03/2024;900,00');
  await chooseFile(page, 'Choose a file', file);
  await tap(page, 'Import 1 debt');

  await expect(findText(page, 'Overdue in 1 unit')).toBeVisible();
  await tap(page, 'A-101');
  await tap(page, 'Agreement');
  await tap(page, 'Make agreement');
  await expect(findText(page, 'Renegotiated')).toBeVisible();

  await expect(findText(await openApp(resident, '/finance'), 'Pay R$300.00')).toBeVisible();
});

test('a manager issues a levy in two installments', async ({ api, openApp }) => {
  const page = await openApp((await api.createBuilding()).manager, '/fees');
  await tap(page, 'More actions');
  await tap(page, 'Extra levy');
  await fillFields(page, { 'What is it for?': 'Roof', Total: '800000' });
  await tap(page, 'Increase');
  await tap(page, 'Review levy');

  await tap(page, 'Issue R$8,000.00');

  await expect(findText(page, 'Roof (2/2)')).toBeVisible();
});

test('a manager settles a late charge that was paid outside the app', async ({ api, openApp }) => {
  const { manager, path, unitIds } = await api.createBuilding();
  await manager.put(`${path}/late-fee-rates`, { fineRate: 200 });
  const charge = { description: 'Gate remote', amountCents: 10_000, dueDate: '2024-03-11' };
  const { chargeIds } = await manager.post(`${path}/charges`, {
    ...charge,
    unitId: unitIds['A-101'],
  });
  const page = await openApp(manager, `/charges/${chargeIds[0]}`);

  await tap(page, 'More actions');
  await tap(page, 'Settled outside the app');
  await findField(page, 'Fine and interest received').fill('200');
  await expect(findText(page, /books R\$102\.00 as today's income/)).toBeVisible();
  await chooseFile(page, 'Gallery', 'apps/mobile/assets/icon.png');
  await expect(page.getByRole('button', { name: /^Remove Photo/ })).toBeVisible();
  await tap(page, 'Record settlement');

  await expect(findText(page, 'Settled')).toBeVisible();
});
