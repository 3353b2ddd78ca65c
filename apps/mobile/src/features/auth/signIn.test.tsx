import { api, renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function requestCode(email) {
  renderApp('/', { profile: null });
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.press(screen.getByText('Send me a code'));
}

test('an invalid address is refused beside its field', async () => {
  await requestCode('ana@');

  expect(await screen.findByText('Enter a valid e-mail address')).toBeOnTheScreen();
});

test('a mail outage keeps the address and offers Retry', async () => {
  api.onPost('/auth/request-code').reply(503, { code: 'mail_unavailable' });

  await requestCode('ana@varanda.example');

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ana@varanda.example')).toBeOnTheScreen();
});

test('an expired magic link gives the reason', async () => {
  api.onPost('/auth/verify').reply(401, { code: 'code_expired' });

  renderApp('/verify?email=ana%40varanda.example&code=123456', { profile: null });

  expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
});

test('a magic link stores the token in secure storage', async () => {
  api.onPost('/auth/verify').reply(200, { token: 'new-token' });
  api.onGet('/me').timeout();

  const { secureStorage } = renderApp('/verify?email=a%40b.example&code=123456', { profile: null });

  await waitFor(() =>
    expect(secureStorage.setItem).toHaveBeenCalledWith('varanda.token', 'new-token'),
  );
});
