import { defineScreenshots } from '../support/camera';
import { findText, tap } from '../support/fixtures';

defineScreenshots('providers', async ({ api, signIn, open, capture, pick }) => {
  const resident = await signIn('resident');
  const { items } = await resident.get('/quotes');
  const offered = items.find(({ provider }) => provider.name === 'Carlos Nunes');
  const completed = items.find(({ status }) => status === 'completed');

  const page = await open(resident, '/providers');
  await capture(page, '01-directory');
  await tap(page, pick('My quotes', 'Meus orçamentos'));
  await capture(page, '02-my-quotes');
  await capture(page, '03-provider', `/providers/${offered.providerId}`);
  await page
    .getByText(/Recomendo/)
    .first()
    .scrollIntoViewIfNeeded();
  await capture(page, '03-reviews');
  await capture(page, '04-request', `/quotes/new?providerId=${offered.providerId}`);
  await capture(page, '05-quote', `/quotes/${offered.id}`);
  await tap(page, pick('Accept', 'Aceitar'));
  await capture(page, '05-accept-sheet');
  await page.goto(`/quotes/${completed.id}`);
  await tap(page, pick('Rate', 'Avaliar'));
  await page.getByRole('radio', { name: /^4 / }).click();
  await capture(page, '06-rate');

  const providerPage = await open(await signIn('provider'), '/provider/quotes');
  await capture(providerPage, '07-provider-quotes');
  await capture(providerPage, '08-provider-profile', '/provider/profile');
  await findText(providerPage, pick('Sign out', 'Sair')).scrollIntoViewIfNeeded();
  await capture(providerPage, '08-provider-account');
  await providerPage.goto('/own-provider/edit');
  await findText(providerPage, pick('Add a city', 'Adicionar cidade')).scrollIntoViewIfNeeded();
  await capture(providerPage, '08-provider-cities');
  await providerPage.goto(`/quotes/${offered.id}`);
  await tap(providerPage, pick('Change price', 'Alterar valor'));
  await capture(providerPage, '08-offer-sheet');
  await capture(await open(await api.createUser('Rui Tavares', 'provider'), '/'), '09-set-up');

  const manager = await signIn('manager');
  const [invitation] = (await manager.get('/quotes')).items;
  const { tenderId } = await manager.get(`/quotes/${invitation.id}`);
  const managerPage = await open(manager, `/bids/${tenderId}`);
  await tap(managerPage, pick('Invite providers', 'Convidar prestadores'));
  await capture(managerPage, '10-invite');
  await managerPage.goBack();
  await managerPage.getByText('Altura Elevadores').first().scrollIntoViewIfNeeded();
  await capture(managerPage, '11-invited');
});
