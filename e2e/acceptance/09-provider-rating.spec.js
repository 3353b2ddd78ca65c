import { expect, findField, findText, selectOption, tap, test } from '../support/fixtures';

test('a completed job is rated 4, once, and the average updates', async ({ api, openApp }) => {
  const building = await api.createBuilding({ city: 'Ribeirão Preto' });
  const resident = await building.addMember('Ana Souza', 'A-101');
  const provider = await api.createUser('Carlos Nunes', 'provider');

  const providerPage = await openApp(provider);
  await tap(providerPage, 'Plumbing');
  await findField(providerPage, 'About your work').fill('Leaks and heaters.');
  await findField(providerPage, 'City').fill('Franca');
  await selectOption(providerPage, 'State', 'SP');
  await tap(providerPage, 'Add a city');
  await findField(providerPage, 'City').fill('ribeirao preto');
  await tap(providerPage, 'Publish profile');
  await expect(findText(providerPage, 'No quotes here')).toBeVisible();

  const page = await openApp(resident, '/providers');
  await tap(page, 'Carlos Nunes');
  await tap(page, 'Ask for a quote');
  await findField(page, 'What do you need?').fill('The sink is leaking.');
  await tap(page, 'Send request');

  await tap(providerPage, 'The sink is leaking.');
  await tap(providerPage, 'Send price');
  await findField(providerPage, 'Price').fill('24000');
  await tap(providerPage, 'Send price');

  await tap(page, 'Accept');
  await tap(page, 'Accept R$240.00');

  await tap(providerPage, 'Mark completed');
  await expect(findText(providerPage, 'Is the job finished?')).toBeVisible();
  await tap(providerPage, 'Mark completed');

  await tap(page, 'Rate');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await findField(page, 'Review').fill('Quick and tidy.');
  await tap(page, 'Send rating');

  await expect(findText(page, '4.0')).toBeVisible();
  await expect(findText(page, 'Rate')).toBeHidden();
  const [quote] = (await resident.get('/quotes')).items;
  await expect(resident.post(`/quotes/${quote.id}/rating`, { rating: 1 })).rejects.toThrow(
    /409.*quote_already_rated/,
  );
  const { profile } = await provider.get('/me/provider');
  expect([profile.ratingAvg, profile.ratingCount]).toEqual([4, 1]);
});
