import { defineScreenshots } from '../support/camera';
import { chooseFile, findText, tap } from '../support/fixtures';

const LEDGER = `Data;Histórico;Fornecedor;Valor
02/01/2027;Troca da bomba de recalque;Hidromec Serviços;4.380,00
03/01/2027;Dedetização;Higieniza Predial;890,00
04/01/2027;Lâmpadas do hall;Casa Tupi;212,40`;

async function scrollDown(page, distance) {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, distance);
}

defineScreenshots('spending', async ({ signIn, open, capture, pick }) => {
  const resident = await signIn('resident');
  const [{ condoId }] = (await resident.get('/me')).memberships;
  const listItems = async (path) => (await resident.get(`/condos/${condoId}/${path}`)).items;
  const { month } = await resident.get(`/condos/${condoId}/spending-summary`);
  const [water] = await listItems(`expenses?category=water&toMonth=${month}`);
  const [report] = await listItems('monthly-reports');

  const page = await open(resident, '/finance?segment=spending');
  await capture(page, '01-month');
  await tap(page, pick('Year', 'Ano'));
  await capture(page, '02-year');
  await tap(page, pick('Month', 'Mês'));
  await scrollDown(page, 850);
  await capture(page, '03-changes');
  await capture(page, '04-category', '/spending/category?category=water');
  await capture(page, '05-expenses', `/expenses?fromMonth=${month}&toMonth=${month}`);
  await capture(page, '06-expense', `/expenses/${water.id}`);
  await scrollDown(page, 900);
  await capture(page, '07-questions');
  await capture(page, '08-budget', '/spending/budget');
  await capture(page, '09-funds', '/spending/funds');
  await capture(page, '10-report', `/reports/${report.month}`);

  const managerPage = await open(await signIn('manager'), '/expenses/new');
  await capture(managerPage, '11-new-expense');
  await capture(managerPage, '12-drafts', '/expenses/drafts');
  await capture(managerPage, '13-import', '/expenses/import');
  const file = { name: 'despesas.csv', mimeType: 'text/csv', buffer: Buffer.from(LEDGER) };
  await chooseFile(managerPage, pick('Choose file', 'Escolher arquivo'), file);
  await findText(managerPage, 'Dedetização').waitFor();
  await capture(managerPage, '14-import-review');
  await capture(managerPage, '15-reports', '/reports');
  await capture(managerPage, '16-edit-budget', `/spending/edit-budget?year=${month.slice(0, 4)}`);
});

defineScreenshots('savings', async ({ signIn, open, capture }) => {
  const resident = await signIn('resident');
  const [{ condoId }] = (await resident.get('/me')).memberships;
  const { alerts, initiatives } = await resident.get(`/condos/${condoId}/savings`);
  const findAlert = (kind) => alerts.find((alert) => alert.kind === kind);

  const page = await open(resident, '/finance?segment=savings');
  await capture(page, '1-savings');
  await scrollDown(page, 850);
  await capture(page, '2-already-saving');
  await capture(page, '3-initiative', `/savings/initiatives/${initiatives[0].id}`);
  await capture(page, '4-comparison', '/savings/comparison');
  await capture(page, '5-ideas', '/savings/ideas');

  const manager = await signIn('manager');
  const [contract] = (await manager.get(`/condos/${condoId}/contracts`)).items;
  const managerPage = await open(manager, '/contracts');
  await capture(managerPage, '6-contracts');
  await capture(managerPage, '7-alert', `/savings/alerts/${findAlert('consumption_spike').id}`);
  await capture(managerPage, '8-bids', `/bids/${findAlert('contract_renewal').tenderId}`);
  await capture(managerPage, '9-contract', `/contracts/${contract.id}`);
  await capture(managerPage, '10-edit-contract', `/contracts/edit?id=${contract.id}`);
  await capture(managerPage, '11-alerts', '/savings/alerts');
  await capture(managerPage, '12-tenders', '/bids');
});
