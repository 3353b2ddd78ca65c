import { defineScreenshots } from '../support/camera';
import { tap } from '../support/fixtures';

defineScreenshots('company', async ({ signIn, open, capture, pick }) => {
  const page = await open(await signIn('company'), '/company');
  await capture(page, '0-dashboard');

  await tap(page, pick('Issue charges', 'Emitir taxas'));
  await tap(page, pick('Next month', 'Próximo mês'));
  await tap(page, pick('Increase', 'Aumentar'));
  await capture(page, '1-bulk-fees');
  await tap(page, /^(Review|Revisar) \d/);
  await capture(page, '2-review');
  // The variants share a database, so this request must not reach it.
  await page.route('**/fee-runs', (route) => route.abort());
  await tap(page, /^(Issue|Emitir) \d/);
  await capture(page, '3-failed');

  await capture(page, '4-reports', '/company/reports');
  await capture(page, '5-costs', '/company/costs');
  await capture(page, '6-staff', '/company/staff');
  await tap(page, pick('Invite staff', 'Convidar para a equipe'));
  await capture(page, '6-invite-staff');
  await capture(page, '7-link', '/company/link');
  await capture(page, '8-checklist', '/overview');

  const managerPage = await open(await signIn('manager'), '/overview');
  await capture(managerPage, '9-overview');
  await capture(managerPage, '10-consent', '/company-link');

  const founder = await signIn('rita.campos');
  await founder.send('PATCH', '/me', { name: 'Rita Campos', roleDefault: 'company' });
  const newPage = await open(founder, '/company');
  await capture(newPage, '11-no-company');
  await capture(newPage, '12-new-company', '/company/new');
});
