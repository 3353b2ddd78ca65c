import { expect, findText, tap, test } from '../support/fixtures';

test('a shared link opens the campaign in a condo that is not selected', async ({
  api,
  openApp,
}) => {
  const selectedBuilding = await api.createBuilding({ name: 'Edifício Acácias' });
  const linkedBuilding = await api.createBuilding({ name: 'Residencial Ipê' });
  const resident = await selectedBuilding.addMember('Ana Souza', 'A-101');
  const membership = await resident.post('/memberships', {
    inviteCode: linkedBuilding.inviteCode,
    unitId: linkedBuilding.unitIds['B-102'],
    occupancy: 'owner',
  });
  await linkedBuilding.manager.post(`/memberships/${membership.id}/approve`);
  const purchase = await linkedBuilding.manager.post(`${linkedBuilding.path}/group-purchases`, {
    title: 'Honey',
    unitPriceCents: 3200,
    minQty: 5,
    deadline: new Date(Date.now() + 2 * 86_400_000).toISOString(),
  });
  const page = await openApp(resident, `/feed?condoId=${selectedBuilding.id}`);
  await expect(findText(page, 'Edifício Acácias')).toBeVisible();

  await page.goto(`/purchases/${purchase.id}?condoId=${linkedBuilding.id}`);

  await expect(findText(page, 'Honey')).toBeVisible();
  await expect(findText(page, 'Commit · R$32.00')).toBeVisible();
  await tap(page, 'Back');
  await expect(findText(page, 'Residencial Ipê')).toBeVisible();
});
