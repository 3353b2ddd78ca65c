import { defineScreenshots } from '../support/camera';
import { buildCsvFile, chooseFile, findText, tap } from '../support/fixtures';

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
  const moreActions = pick('More actions', 'Mais ações');

  const page = await open(resident, '/finance?segment=spending');
  await capture(page, '01-month');
  await tap(page, pick('Year', 'Ano'));
  await page.getByRole('slider').click();
  await capture(page, '02-year');
  await tap(page, pick('Month', 'Mês'));
  await scrollDown(page, 850);
  await capture(page, '03-changes');
  await capture(page, '04-category', '/spending/category?category=water');
  await capture(page, '05-expenses', `/expenses?fromMonth=${month}&toMonth=${month}`);
  await tap(page, pick('Filters', 'Filtros'));
  await capture(page, '06-filters');
  await capture(page, '07-expense', `/expenses/${water.id}`);
  await scrollDown(page, 900);
  await capture(page, '08-questions');
  await capture(page, '09-budget', '/spending/budget');
  await capture(page, '10-report', `/reports/${report.month}`);

  const managerPage = await open(await signIn('manager'), '/finance?segment=spending');
  await capture(managerPage, '11-manager');
  await capture(managerPage, '12-new-expense', '/expenses/new');
  await capture(managerPage, '13-edit-expense', `/expenses/edit?id=${water.id}`);
  await capture(managerPage, '14-drafts', '/expenses/drafts');
  await capture(managerPage, '15-import', '/expenses/import');
  await chooseFile(managerPage, pick('Choose file', 'Escolher arquivo'), buildCsvFile(LEDGER));
  await findText(managerPage, 'Dedetização').waitFor();
  await capture(managerPage, '16-import-review');
  await tap(managerPage, 'Dedetização');
  await capture(managerPage, '17-import-row');
  await capture(managerPage, '18-edit-budget', `/spending/edit-budget?year=${month.slice(0, 4)}`);
  await capture(managerPage, '19-funds', '/spending/funds');
  await tap(managerPage, moreActions);
  await tap(managerPage, pick('Add other income', 'Lançar outra receita'));
  await capture(managerPage, '20-other-income');
  await managerPage.reload();
  await tap(managerPage, moreActions);
  await tap(managerPage, pick('Starting balances', 'Saldos iniciais'));
  await capture(managerPage, '21-starting-balances');
  await capture(managerPage, '22-reports', '/reports');
  await managerPage.goto(`/reports/${month}`);
  await tap(managerPage, pick('Close and publish', 'Fechar e publicar'));
  await capture(managerPage, '23-publish');
});

defineScreenshots('savings', async ({ signIn, open, capture, pick }) => {
  const resident = await signIn('resident');
  const [{ condoId }] = (await resident.get('/me')).memberships;
  const { alerts, initiatives } = await resident.get(`/condos/${condoId}/savings`);
  const findAlert = (kind) => alerts.find((alert) => alert.kind === kind);
  const { tenderId } = findAlert('contract_renewal');

  const page = await open(resident, '/finance?segment=savings');
  await capture(page, '01-savings');
  await scrollDown(page, 850);
  await capture(page, '02-already-saving');
  await capture(page, '03-initiative', `/savings/initiatives/${initiatives[0].id}`);
  await capture(page, '04-comparison', '/savings/comparison');
  await capture(page, '05-ideas', '/savings/ideas');
  await capture(page, '06-new-idea', '/savings/new-idea');
  const awardedId = initiatives.find((initiative) => initiative.tenderId).tenderId;
  await capture(page, '07-awarded', `/bids/${awardedId}`);

  const manager = await signIn('manager');
  const [contract] = (await manager.get(`/condos/${condoId}/contracts`)).items;
  const managerPage = await open(manager, '/contracts');
  await capture(managerPage, '08-contracts');
  await capture(managerPage, '09-contract', `/contracts/${contract.id}`);
  await capture(managerPage, '10-edit-contract', `/contracts/edit?id=${contract.id}`);
  await capture(managerPage, '11-alerts', '/savings/alerts');
  await capture(managerPage, '12-handled-alerts', '/savings/alerts?view=handled');
  await capture(managerPage, '13-alert', `/savings/alerts/${findAlert('consumption_spike').id}`);
  await capture(managerPage, '14-measure', '/savings/measure?category=water');
  await capture(managerPage, '15-tenders', '/bids');
  await capture(managerPage, '16-new-tender', '/bids/new');
  await capture(managerPage, '17-new-bid', `/bids/add?tenderId=${tenderId}`);
  await capture(managerPage, '18-bids', `/bids/${tenderId}`);
  await tap(managerPage, pick('Award', 'Contratar'));
  await capture(managerPage, '19-award');
});
