import { expect, findField, findText, selectOption, tap, test } from '../support/fixtures';

test('an approved resident enters the feed without restarting', async ({ api, openApp }) => {
  const building = await api.createBuilding();
  const resident = await openApp(await api.createUser('Ana Souza'));
  await tap(resident, 'Join a condo');
  await findField(resident, 'Invite code').fill(building.inviteCode.toLowerCase());
  await selectOption(resident, 'Unit', 'A-101');
  await tap(resident, 'Ask to join');
  await expect(findText(resident, 'Awaiting approval')).toBeVisible();

  const manager = await openApp(building.manager, '/members');
  await tap(manager, 'Waiting');
  await tap(manager, 'Approve');

  await expect(findText(resident, 'No posts yet — say hello')).toBeVisible();
});

test('an invite link survives signing in', async ({ api, openApp }) => {
  const { inviteCode } = await api.createBuilding();
  const { email } = await api.createUser('Ana Souza');
  const page = await openApp(null, `/join?code=${inviteCode}`);
  await findField(page, 'E-mail').fill(email);
  await tap(page, 'Send me a code');
  await expect(findText(page, 'Check your e-mail')).toBeVisible();

  await page.getByTestId('otp_input_0').click();
  await page.keyboard.type((await api.getMail(email)).code, { delay: 80 });

  await expect(findText(page, 'Edifício Acácias')).toBeVisible();
});
