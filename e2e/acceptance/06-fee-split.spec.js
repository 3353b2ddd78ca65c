import { expect, findField, findText, tap, test } from '../support/fixtures';

test('R$1,000.00 over four equal units gives four charges of R$250.00', async ({
  api,
  openApp,
}) => {
  const { manager, path } = await api.createBuilding();
  const page = await openApp(manager, '/finance');
  await tap(page, 'Fees');
  await tap(page, 'Issue a fee');
  await findField(page, 'Total to split').pressSequentially('100000');
  await tap(page, 'Review fee');
  await expect(page.getByText('R$250.00')).toHaveCount(4);

  await tap(page, 'Issue 4 charges');

  await expect(findText(page, 'of R$1,000.00')).toBeVisible();
  const { items } = await manager.get(`${path}/charges`);
  expect(items.map((charge) => charge.amountCents)).toEqual([25_000, 25_000, 25_000, 25_000]);
});
