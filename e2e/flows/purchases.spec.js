import { expect, fillFields, findField, findText, payByCard, tap, test } from '../support/fixtures';

function openCampaign({ manager, path }) {
  const deadline = new Date(Date.now() + 2 * 86_400_000).toISOString();
  const terms = { title: 'Honey', unitPriceCents: 3200, minQty: 5, deadline };
  return manager.post(`${path}/group-purchases`, terms);
}

async function proposeProduct(page) {
  await tap(page, 'Suggest a product');
  await findField(page, 'Product').fill('Coffee, 1 kg');
  await tap(page, 'Suggest it');
  await expect(findText(page, '1 neighbor interested')).toBeVisible();
}

/** Opens the proposal at R$25 from 4 units, and at R$20 from 8. */
async function launchTieredCampaign(page) {
  await tap(page, 'Open a purchase');
  await fillFields(page, { 'Unit price': '2500', 'Minimum quantity': '4', 'Shop price': '3000' });
  await tap(page, 'Photos, tiers and more');
  await tap(page, 'Add a tier');
  await fillFields(page, { 'From quantity': '8', 'Tier price': '2000' });
  await tap(page, 'Open and notify neighbors');
  await expect(findText(page, '4 more to make it happen')).toBeVisible();
}

async function recordShortDelivery(page) {
  await tap(page, 'Record delivery');
  await tap(page, 'Decrease for Ana Souza');
  await tap(page, 'Decrease for Ana Souza');
  await tap(page, 'Confirm delivery');
  await expect(findText(page, /^2 items missing: R\$40\.00 is refunded/)).toBeVisible();
  await tap(page, 'Confirm delivery');
  await expect(findText(page, 'Run it again')).toBeVisible();
}

test('a tiered campaign runs from proposal to pickup', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const resident = await building.addMember('Ana Souza', 'A-101');
  const neighbor = await building.addMember('Bruno Lima', 'B-101');
  const page = await openApp(resident, '/purchases');
  await proposeProduct(page);
  const managerPage = await openApp(building.manager, '/purchases?segment=ideas');
  await launchTieredCampaign(managerPage);
  const [purchase] = (await resident.get(`${building.path}/group-purchases`)).items;

  await page.goto('/');
  await tap(page, 'Coffee, 1 kg');
  for (let qty = 1; qty < 5; qty++) await tap(page, 'Increase');
  await tap(page, 'Commit · R$125.00');
  await expect(findText(page, '3 more and everyone pays R$20.00')).toBeVisible();
  await neighbor.put(`/group-purchases/${purchase.id}/commitment`, { qty: 3 });
  await expect(findText(page, 'Best price unlocked')).toBeVisible();

  await api.setClock(purchase.deadline);
  await api.runJobs();
  await tap(page, 'Pay R$100.00');
  await payByCard(page, '4242 4242 4242 4242');
  await expect(findText(page, 'Paid at')).toBeVisible();
  await recordShortDelivery(managerPage);
  await api.runJobs();

  await page.goto(`/purchases/${purchase.id}`);
  await expect(findText(page, 'Refunded').locator('..')).toContainText('R$40.00');
  await expect(findText(page, 'You saved').locator('..')).toContainText('R$30.00');
  await tap(page, 'Show pickup code');
  const code = await page.getByTestId('pickup-code').textContent();
  await managerPage.goto('/packages/pickup');
  await findField(managerPage, 'Pickup code').fill(code);
  await tap(managerPage, 'Confirm pickup');
  await expect(findText(managerPage, 'Hand it to A-101')).toBeVisible();
  await expect(findText(page, /^Pickup confirmed by Marcos/)).toBeVisible();
});

test('a manager edits, extends and cancels a campaign', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const { id } = await openCampaign(building);
  const page = await openApp(building.manager, `/purchases/${id}`);

  await tap(page, 'More actions');
  await tap(page, 'Edit purchase');
  await findField(page, 'Unit price').fill('2900');
  await tap(page, 'Save');
  await expect(findText(page, 'R$29.00')).toBeVisible();

  await tap(page, 'More actions');
  await tap(page, 'Extend deadline');
  await expect(findText(page, 'Everyone who joined will be told.')).toBeVisible();
  await tap(page, 'Extend deadline');
  await expect(findText(page, 'Closes in 4 days')).toBeVisible();

  await tap(page, 'More actions');
  await tap(page, 'Cancel purchase');
  await findField(page, 'Reason').fill('Out of stock');
  await tap(page, 'Cancel purchase');
  await tap(page, 'Run it again');
  await tap(page, 'Open and notify neighbors');
  await expect(findText(page, '5 more to make it happen')).toBeVisible();
});

test('a manager answers the question of a resident', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const path = `/purchases/${(await openCampaign(building)).id}/questions`;
  const page = await openApp(await building.addMember('Ana Souza', 'A-101'), path);
  await tap(page, 'Ask a question');
  await findField(page, 'Your question').fill('Is it organic?');
  await tap(page, 'Send');
  await expect(findText(page, 'Waiting for an answer')).toBeVisible();

  const managerPage = await openApp(building.manager, path);
  await tap(managerPage, 'Answer');
  await findField(managerPage, 'Your answer').fill('Yes, certified.');
  await managerPage.getByRole('dialog').getByRole('button').last().click();

  await expect(findText(page, 'Yes, certified.')).toBeVisible();
});

test('changing an answer starts from its current text', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const { manager } = building;
  const { id } = await openCampaign(building);
  const question = await manager.post(`/group-purchases/${id}/questions`, { text: 'Organic?' });
  await manager.put(`/purchase-questions/${question.id}/answer`, { text: 'Yes' });
  const page = await openApp(manager, `/purchases/${id}/questions`);

  await tap(page, 'More actions');
  await tap(page, 'Change answer');

  await expect(findField(page, 'Your answer')).toHaveValue('Yes');
});

test('a manager shares the order sheet, then reminds and drops a non-payer', async ({
  api,
  openApp,
}) => {
  const building = await api.createBuilding();
  const resident = await building.addMember('Ana Souza', 'A-101');
  const { id, deadline } = await openCampaign(building);
  await resident.put(`/group-purchases/${id}/commitment`, { qty: 5 });
  await api.setClock(deadline);
  await api.runJobs();
  const page = await openApp(building.manager, `/purchases/${id}/orders`);

  await tap(page, 'Order sheet for the supplier');
  const [sheet] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share as PDF')]);
  expect(sheet.suggestedFilename()).toBe('order.pdf');
  await tap(page, 'Remind 1 unpaid');
  await expect(findText(page, 'Reminder sent')).toBeVisible();
  await tap(page, 'Ana Souza');
  await tap(page, 'Remove from the purchase');
  await expect(findText(page, /^Ana Souza's charge of R\$160\.00 is cancelled/)).toBeVisible();
  await tap(page, 'Remove from the purchase');

  await expect(findText(page, 'Cancelled')).toBeVisible();
});
