import { expect, findText, payByCard, tap, test } from '../support/fixtures';

async function openCharge(api, openApp) {
  const building = await api.createBuilding();
  const resident = await building.addMember('Ana Souza', 'A-101');
  const fee = { referenceMonth: '2090-02', dueDate: '2090-02-10', totalCents: 100_000 };
  await building.manager.post(`${building.path}/fee-runs`, fee);
  const page = await openApp(resident, '/finance');
  await tap(page, 'Pay R$250.00');
  return page;
}

test('a confirmed card payment shows as paid with its time', async ({ api, openApp }) => {
  const page = await openCharge(api, openApp);

  await payByCard(page, '4242 4242 4242 4242');

  await expect(findText(page, 'Paid at')).toBeVisible();
  const [receipt] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share receipt')]);
  expect(receipt.suggestedFilename()).toBe('Receipt.pdf');
});

test('a declined card leaves the charge open with the reason', async ({ api, openApp }) => {
  const page = await openCharge(api, openApp);

  await payByCard(page, '4000 0000 0000 9995');

  await expect(findText(page, 'The card has insufficient funds.')).toBeVisible();
  await expect(findText(page, 'Open')).toBeVisible();
});

test('Pix offers a code to copy', async ({ api, openApp }) => {
  const page = await openCharge(api, openApp);

  await tap(page, 'Pay with Pix');
  await tap(page, 'Copy Pix code');

  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^000201.*5406250\.00/);
});
