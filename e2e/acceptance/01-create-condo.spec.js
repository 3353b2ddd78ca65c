import { generateFourUnits, submitCondoDetails } from '../support/condos';
import { expect, findField, findText, tap, test } from '../support/fixtures';

test('a new user creates a condo with 4 units and gets its invite', async ({ api, openApp }) => {
  const email = `founder-${Date.now()}@varanda.example`;
  const page = await openApp(null);
  await findField(page, 'E-mail').fill(email);
  await tap(page, 'Send me a code');
  await expect(findText(page, 'Check your e-mail')).toBeVisible();
  await page.getByTestId('otp_input_0').fill((await api.getMail(email)).code);

  await findField(page, 'Your name').fill('Paula Andrade');
  await tap(page, 'Manager');
  await tap(page, 'Continue');

  await submitCondoDetails(page, 'Edifício Acácias');
  await generateFourUnits(page);
  await tap(page, 'Create with 4 units');

  await expect(page.getByTestId('invite-code')).toHaveText(/^[A-Z0-9]{8}$/);
  await expect(page.getByRole('img', { name: 'Invite QR code' })).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'More');
  await expect(findText(page, 'Manager')).toBeVisible();
});
