import { defineScreenshots } from '../support/camera';
import { buildCsvFile, chooseFile, findField, tap } from '../support/fixtures';

defineScreenshots('collections', async ({ signIn, open, capture, pick }) => {
  const manager = await signIn('manager');
  const [{ condoId }] = (await manager.get('/me')).memberships;
  const [unit] = (await manager.get(`/condos/${condoId}/overdue-units`)).items;
  const charges = await manager.get(`/condos/${condoId}/charges?unitId=${unit.id}&status=overdue`);
  const moreActions = pick('More actions', 'Mais ações');

  const page = await open(manager, '/overdue');
  await capture(page, '01-overdue');
  await capture(page, '02-unit', `/units/${unit.id}`);
  await tap(page, moreActions);
  await capture(page, '03-unit-menu');
  await capture(page, '04-late-charge', `/charges/${charges.items[0].id}`);
  await tap(page, moreActions);
  await tap(page, pick('Settled outside the app', 'Quitada fora do app'));
  await capture(page, '05-settle');
  await capture(page, '06-agreement', `/units/agreement?unitId=${unit.id}`);
  await capture(page, '07-directory', '/units');
  await capture(page, '08-rates', '/late-fees');
  await capture(page, '09-one-off-charge', '/charges/new');
  await capture(page, '10-audit', '/audit');

  await page.goto('/fees/levy');
  await findField(page, pick('What is it for?', 'Finalidade')).fill('Pintura da fachada');
  await findField(page, pick('Total', 'Valor total')).fill('128000000');
  await tap(page, pick('Increase', 'Aumentar'));
  await tap(page, pick('Review levy', 'Revisar taxa extra'));
  await capture(page, '11-levy');

  await page.goto('/debt-import');
  const file = buildCsvFile(
    'Unidade;Vencimento;Valor\nA-102;10/03/2024;780,50\nB-304;10/04/2024;1.012,00',
  );
  await chooseFile(page, pick('Choose a file', 'Escolher arquivo'), file);
  await capture(page, '12-debt-import');
});
