import { defineScreenshots } from '../support/camera';
import { tap } from '../support/fixtures';

defineScreenshots('requests', async ({ signIn, open, capture, pick }) => {
  const resident = await signIn('resident');
  const [{ condoId }] = (await resident.get('/me')).memberships;
  const { items } = await resident.get(`/condos/${condoId}/requests`);
  const getPath = (status) => `/requests/${items.find((item) => item.status === status).id}`;

  const page = await open(resident, '/requests');
  await capture(page, '1-list');
  await capture(page, '2-in-progress', getPath('in_progress'));
  await capture(page, '3-resolved', getPath('resolved'));
  await page.goto('/requests/new');
  await tap(page, pick('Plumbing', 'Hidráulica'));
  await capture(page, '4-new');
  await tap(page, pick('Mark on the map', 'Marcar no mapa'));
  await tap(page, pick('Map', 'Mapa'));
  await capture(page, '5-pin');

  const managerPage = await open(await signIn('manager'), getPath('in_progress'));
  await tap(managerPage, pick('Mark resolved', 'Marcar como resolvido'));
  await capture(managerPage, '6-status-sheet');
  await capture(managerPage, '6-manager-new', '/requests/new');
  await managerPage.goto(getPath('in_progress'));
  await tap(managerPage, pick('Assignee', 'Responsável'));
  await capture(managerPage, '6-assignee');
  await managerPage.goto(getPath('in_progress'));
  await tap(managerPage, pick('Record expense', 'Lançar despesa'));
  await capture(managerPage, '7-expense');
  await managerPage.getByRole('textbox', { name: pick('Amount', 'Valor') }).fill('38000');
  await tap(managerPage, pick('Save expense', 'Salvar despesa'));
  await managerPage
    .getByText(/380[.,]00/)
    .first()
    .scrollIntoViewIfNeeded();
  await capture(managerPage, '8-cost');
});
