import { expect, findText, tap, test } from '../support/fixtures';

test('a tap beyond the typed digits focuses the first empty cell', async ({ openApp }) => {
  const page = await openApp(null, '/verify?email=ana%40varanda.example');
  await page.getByTestId('otp_input_0').fill('1');

  await page.getByTestId('otp_input_4').click();

  await expect(page.getByTestId('otp_input_1')).toBeFocused();
});

test('a code typed key by key signs in', async ({ api, openApp }) => {
  const email = `typist-${Date.now()}@varanda.example`;
  await api.post('/auth/request-code', { email });
  const page = await openApp(null, `/verify?email=${encodeURIComponent(email)}`);
  await expect(page.getByTestId('otp_input_0')).toBeFocused();

  await page.keyboard.type((await api.getMail(email)).code, { delay: 100 });

  await expect(findText(page, 'About you')).toBeVisible();
});

test('a sign-out made offline revokes the token after a restart', async ({ api, openApp }) => {
  const user = await api.createUser('Ana Souza');
  const page = await openApp(user, '/more');
  await tap(page, 'Sign out');
  await page.route(`${api.url}/**`, (route) => route.abort());
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(findText(page, 'Send me a code')).toBeVisible();
  await user.get('/me');

  await page.unrouteAll();
  await page.reload();

  await expect.poll(() => user.get('/me').catch(String)).toContain('session_invalid');
});
