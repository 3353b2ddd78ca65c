import { chooseFile, expect, findField, findText, tap, test } from '../support/fixtures';

test('an imported debt is replaced by an agreement that the resident sees', async ({
  api,
  openApp,
}) => {
  const building = await api.createBuilding();
  const resident = await building.addMember('Ana Souza', 'A-101');
  const page = await openApp(building.manager, '/overdue');
  await tap(page, 'Import debts');
  const buffer = Buffer.from('Unidade;Vencimento;Valor\nA-101;10/03/2024;900,00');
  await chooseFile(page, 'Choose a file', { name: 'debts.csv', mimeType: 'text/csv', buffer });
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
  await findField(page, 'What is it for?').fill('Roof');
  await findField(page, 'Total').fill('800000');
  await tap(page, 'Increase');
  await tap(page, 'Review levy');

  await tap(page, 'Issue R$8,000.00');

  await expect(findText(page, 'Roof (2/2)')).toBeVisible();
});
