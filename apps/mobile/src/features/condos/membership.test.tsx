import { onlineManager } from '@tanstack/react-query';
import { api, buildPage, buildProfile, CONDO_ID, renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from '@varanda/ui';

const INVITE_LINK = 'https://api.varanda.example/open/join?code=ABCD2345';

function QrScanner({ onScan, onUnavailable }) {
  return (
    <>
      <Button label="Scan" onPress={() => onScan(INVITE_LINK)} />
      <Button label="Refuse" onPress={onUnavailable} />
    </>
  );
}

test.each(['/feed', '/amenities', '/requests', '/finance', '/more'])(
  '%s prompts an account without a condo to create or join one',
  async (tab) => {
    renderApp(tab, { profile: buildProfile(null) });

    expect(await screen.findByText('Create or join a condo')).toBeOnTheScreen();
  },
);

test('a pending member sees only the approval screen', async () => {
  renderApp('/finance', { profile: buildProfile({ status: 'pending' }) });

  expect(await screen.findByText('Awaiting approval')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('a refused camera falls back to typing the code', async () => {
  renderApp('/join', { services: { QrScanner } });

  fireEvent.press(await screen.findByText('Scan QR code'));
  fireEvent.press(await screen.findByText('Refuse'));

  expect(await screen.findByText('Camera access is off, so type the code.')).toBeOnTheScreen();
});

test('a scanned invite link shows its condo', async () => {
  api.onGet('/invites/ABCD2345').reply(200, { name: 'Edifício Aurora', units: [] });
  renderApp('/join', { services: { QrScanner } });

  fireEvent.press(await screen.findByText('Scan QR code'));
  fireEvent.press(await screen.findByText('Scan'));

  expect(await screen.findByText('Edifício Aurora')).toBeOnTheScreen();
});

test('a failed invite lookup offers Retry', async () => {
  api.onGet('/invites/ABCD2345').replyOnce(503);
  api.onGet('/invites/ABCD2345').reply(200, { name: 'Edifício Aurora', units: [] });
  renderApp('/join?code=ABCD2345');

  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByText('Edifício Aurora')).toBeOnTheScreen();
});

test('a pending request is withdrawn only after confirmation', async () => {
  renderApp('/feed', { profile: buildProfile({ status: 'pending' }) });

  fireEvent.press(await screen.findByText('Withdraw request'));

  expect(await screen.findByText('Withdraw your request?')).toBeOnTheScreen();
  expect(api.history.post).toHaveLength(0);
});

test('a pending member can reach account deletion', async () => {
  renderApp('/feed', { profile: buildProfile({ status: 'pending' }) });

  fireEvent.press(await screen.findByText('Privacy and data'));

  expect(await screen.findByText('Delete my account')).toBeOnTheScreen();
});

test('a request cannot be approved or rejected offline', async () => {
  const person = { id: 'user-2', name: 'Carla Mendes', photo: null };
  const member = { id: 'membership-2', role: 'resident', person, createdAt: '2027-01-10T12:00Z' };
  api.onGet(`/condos/${CONDO_ID}/memberships`).reply(200, buildPage([member]));
  renderApp('/members?status=pending', { profile: buildProfile({ role: 'manager' }) });
  await screen.findByText('Carla Mendes');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
});
