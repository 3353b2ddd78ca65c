import { expect, fillFields, findText, selectOption, tap, test } from '../support/fixtures';

/** Opens a campaign at R$60 from 20 units, and at R$50 from 30. */
async function openJointPurchase(page) {
  await tap(page, 'New purchase');
  await fillFields(page, { 'Supply or service': 'Extinguisher refills' });
  await selectOption(page, 'Expense category', 'Maintenance');
  await fillFields(page, { 'Unit price': '6000', 'Minimum quantity': '20' });
  await tap(page, 'Add a tier');
  await fillFields(page, { 'From quantity': '30', 'Tier price': '5000' });
  await tap(page, 'Open and invite condos');
  await expect(findText(page, '20 more to make it happen')).toBeVisible();
}

async function commitCondo(page, previousPriceCents) {
  await tap(page, 'Commit for the building');
  await fillFields(page, { Quantity: '10', 'Unit price paid before': String(previousPriceCents) });
  await tap(page, 'Save');
  await expect(findText(page, 'Estimated saving')).toBeVisible();
}

test('three condos reach a tier together and each books its saving', async ({ api, openApp }) => {
  const buildings = [];
  for (const name of ['Acácias', 'Aurora', 'Bela Vista']) {
    buildings.push(await api.createBuilding({ name }));
  }
  const [organizer, ...guests] = buildings;
  const pages = [await openApp(organizer.manager, '/joint-purchases')];
  await openJointPurchase(pages[0]);
  await commitCondo(pages[0], 7000);
  const [{ id }] = (await organizer.manager.get(`${organizer.path}/joint-purchases`)).items;
  const purchase = await organizer.manager.get(`${organizer.path}/joint-purchases/${id}`);

  for (const [index, guest] of guests.entries()) {
    const page = await openApp(guest.manager, `/joint-purchases?code=${purchase.inviteCode}`);
    await tap(page, 'Continue');
    await commitCondo(page, 8000 + index * 1000);
    pages.push(page);
  }
  await expect(findText(pages[0], 'Best price unlocked')).toBeVisible();

  await api.setClock(purchase.deadline);
  await api.runJobs();
  for (const [index, page] of pages.entries()) {
    await tap(page, 'Record delivery');
    await tap(page, 'Confirm delivery');
    await expect(findText(page, 'Saved')).toBeVisible();
    const { manager, path } = buildings[index];
    expect((await manager.get(`${path}/expenses`)).items).toMatchObject([{ amountCents: 50_000 }]);
    const { initiatives } = await manager.get(`${path}/savings`);
    expect(initiatives).toMatchObject([{ savedCents: 20_000 + index * 10_000 }]);
  }
  await expect(findText(pages[0], 'Delivered')).toBeVisible();
});

test('company staff add their condos and order for each of them', async ({ api, openApp }) => {
  const staff = await api.createUser('Cláudia Ferraz', 'company');
  const company = await staff.post('/companies', {
    name: 'Horizonte',
    taxId: '12.ABC.345/01DE-35',
  });
  for (const name of ['Acácias', 'Aurora']) {
    const details = { name, city: 'Santos', state: 'SP', units: [{ number: '1' }] };
    await staff.post(`/companies/${company.id}/condos`, details);
  }
  const page = await openApp(staff, '/joint-purchases');
  await openJointPurchase(page);
  await commitCondo(page, 7000);

  await tap(page, 'Add 1 company condo');
  await tap(page, 'Add and notify');
  await tap(page, 'No order');
  await commitCondo(page, 8000);

  await expect(findText(page, '2 condos')).toBeVisible();
  await expect(findText(page, 'Minimum reached')).toBeVisible();
});
