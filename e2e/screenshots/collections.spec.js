import { defineScreenshots } from '../support/camera';
import { chooseFile, findField, tap } from '../support/fixtures';

defineScreenshots('collections', async ({ signIn, open, capture, pick }) => {
  const manager = await signIn('manager');
  const [{ condoId }] = (await manager.get('/me')).memberships;
  const [unit] = (await manager.get(`/condos/${condoId}/overdue-units`)).items;
  const charges = await manager.get(`/condos/${condoId}/charges?unitId=${unit.id}&status=overdue`);
  const page = await open(manager, '/overdue');
  await capture(page, '0-overdue');
  await capture(page, '1-unit', `/units/${unit.id}`);
  await capture(page, '2-late-charge', `/charges/${charges.items[0].id}`);
  await capture(page, '3-agreement', `/units/agreement?unitId=${unit.id}`);
  await capture(page, '4-directory', '/units');
  await capture(page, '5-rates', '/late-fees');
  await capture(page, '6-one-off-charge', '/charges/new');
  await capture(page, '7-audit', '/audit');

  await page.goto('/fees/levy');
  await findField(page, pick('What is it for?', 'Para que é?')).fill('Pintura da fachada');
  await findField(page, pick('Total', 'Valor total')).fill('128000000');
  await tap(page, pick('Increase', 'Aumentar'));
  await tap(page, pick('Review levy', 'Revisar taxa extra'));
  await capture(page, '8-levy');

  await page.goto('/debt-import');
  const buffer = Buffer.from(
    'Unidade;Vencimento;Valor\nA-102;10/03/2024;780,50\nB-304;10/04/2024;1.012,00',
  );
  await chooseFile(page, pick('Choose a file', 'Escolher arquivo'), {
    name: 'debts.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await capture(page, '9-debt-import');
});
