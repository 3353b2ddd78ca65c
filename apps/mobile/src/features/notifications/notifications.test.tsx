import { api, buildProfile, renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

test('a refused permission shows a banner that opens the system settings', async () => {
  const push = { getPermission: async () => 'denied', requestPermission: async () => 'denied' };
  const services = renderApp('/notifications/settings', { services: { push } });

  fireEvent.press(await screen.findByText('Turn on notifications'));

  expect(services.push.openSettings).toHaveBeenCalled();
});

test('a granted permission registers the device', async () => {
  const device = { pushToken: 'token-1', platform: 'ios' };

  renderApp('/more', { services: { push: { getDevice: async () => device } } });

  await waitFor(() => expect(api.history.put[0]?.data).toBe(JSON.stringify(device)));
});

test('the push that launched the app opens its screen in its condo', async () => {
  const profile = buildProfile();
  profile.memberships.push(
    ...buildProfile({ id: 'other', condoId: 'condo-2', role: 'manager' }).memberships,
  );
  function subscribeToTaps(listener) {
    listener({ notificationId: 'notification-1', condoId: 'condo-2', path: '/fees' });
    return () => {};
  }

  renderApp('/', { profile, services: { push: { subscribeToTaps } } });

  expect(await screen.findByText('Issue a fee')).toBeOnTheScreen();
  await waitFor(() =>
    expect(api.history.get.map(({ url }) => url)).toContain('/condos/condo-2/fee-runs'),
  );
});
