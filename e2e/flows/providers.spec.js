import { expect, findField, findText, tap, test } from '../support/fixtures';
import { createPlumber } from '../support/providers';

test("an invited provider's price appears as a bid", async ({ api, openApp }) => {
  const { manager, path } = await api.createBuilding();
  const provider = await createPlumber(api, 'Bombas Aurora');
  const details = { title: 'Pump maintenance', category: 'maintenance' };
  const tender = await manager.post(`${path}/tenders`, details);

  const page = await openApp(manager, `/bids/${tender.id}`);
  await tap(page, 'Invite providers');
  await tap(page, 'Bombas Aurora');
  await tap(page, 'Send invitations');
  await expect(findText(page, 'Awaiting price')).toBeVisible();

  const providerPage = await openApp(provider);
  await tap(providerPage, 'Pump maintenance');
  await tap(providerPage, 'Send price');
  await findField(providerPage, 'Price').fill('90000');
  await providerPage.getByRole('switch', { name: 'Monthly price' }).click();
  await tap(providerPage, 'Send price');

  await expect(findText(page, 'R$900.00 a month')).toBeVisible();
  expect((await manager.get(`/tenders/${tender.id}`)).bids).toMatchObject([
    { supplier: 'Bombas Aurora', monthlyCents: 90_000 },
  ]);
});

test('a price that changes while the sheet is open is not accepted', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const resident = await building.addMember('Ana Souza', 'A-101');
  const provider = await createPlumber(api, 'Carlos Nunes');
  const request = { providerIds: [provider.providerId], text: 'The sink is leaking.' };
  const [{ id }] = (await resident.post(`${building.path}/quotes`, request)).items;
  await provider.post(`/quotes/${id}/offer`, { priceCents: 20_000 });
  const page = await openApp(resident, `/quotes/${id}`);
  await tap(page, 'Chat');
  await expect(findText(page, 'Say hello')).toBeVisible();
  await tap(page, 'Accept');

  await provider.post(`/quotes/${id}/offer`, { priceCents: 30_000 });
  await tap(page, 'Accept R$200.00');

  await expect(findText(page, 'The price has changed. Check it before you accept.')).toBeVisible();
  await expect(findText(page, 'Accept R$300.00')).toBeVisible();
});

test('a provider who lives in a condo moves between the two homes', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const provider = await createPlumber(api, 'Carlos Nunes');
  const home = { unitId: building.unitIds['A-101'], occupancy: 'tenant' };
  const { id } = await provider.post('/memberships', { inviteCode: building.inviteCode, ...home });
  await building.manager.post(`/memberships/${id}/approve`);
  const page = await openApp(provider);

  await tap(page, 'Profile');
  await tap(page, 'My condo');
  await tap(page, 'More');
  await tap(page, 'Provider area');

  await expect(findText(page, 'No quotes here')).toBeVisible();
});
