import { api, buildPage, buildProfile, CONDO_ID, renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const QUOTE = {
  id: 'quote-1',
  createdAt: '2027-01-08T12:00:00Z',
  provider: { id: 'user-2', name: 'Carlos Nunes', photo: null },
  ratingCount: 0,
  rating: null,
  text: 'The sink is leaking.',
  priceCents: 20_000,
  party: 'requester',
  photos: [],
  alternatives: [],
};

function renderQuote(changes: object) {
  api.onGet('/quotes/quote-1').reply(200, { ...QUOTE, ...changes });
  renderApp('/quotes/quote-1');
}

function renderSetUp() {
  api.onGet('/me/provider').reply(200, { profile: null });
  api.onGet('/quotes').reply(200, buildPage([]));
  renderApp('/', { profile: { ...buildProfile(null), roleDefault: 'provider' } });
}

test('accepting sends the price that the sheet shows', async () => {
  api.onPost('/quotes/quote-1/accept').reply(204);
  renderQuote({ status: 'offered', actions: ['accept', 'decline'] });

  fireEvent.press(await screen.findByText('Accept'));
  fireEvent.press(await screen.findByText('Accept R$200.00'));

  await waitFor(() => expect(api.history.post[0]?.data).toBe('{"priceCents":20000}'));
});

test('a rating needs a number of stars', async () => {
  renderQuote({ status: 'completed', actions: ['rate'] });

  fireEvent.press(await screen.findByText('Rate'));
  fireEvent.press(await screen.findByText('Send rating'));

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  expect(api.history.post).toHaveLength(0);
});

test('a provider without a profile starts at its set-up', async () => {
  renderSetUp();

  expect(await screen.findByText('Publish profile')).toBeOnTheScreen();
});

test('a city needs its state', async () => {
  renderSetUp();
  fireEvent.press(await screen.findByText('Plumbing'));
  fireEvent.changeText(screen.getByLabelText('About your work'), 'Leaks.');
  fireEvent.changeText(screen.getByLabelText('City'), 'Bom Jesus');

  fireEvent.press(screen.getByText('Publish profile'));

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  expect(api.history.put).toHaveLength(0);
});

test('a provider cannot ask their own profile for a quote', async () => {
  api.onGet(`/condos/${CONDO_ID}/providers/provider-1`).reply(200, {
    id: 'provider-1',
    user: { id: 'user-1', name: 'Ana Souza', photo: null },
    categories: ['plumbing'],
    description: 'Leaks.',
    servesCities: [{ name: 'Osasco', state: 'SP' }],
    photos: [],
    ratingCount: 0,
    listingStatus: 'listed',
  });
  renderApp('/providers/provider-1');

  await screen.findByText('Osasco/SP');

  expect(screen.queryByText('Ask for a quote')).toBeNull();
});

test('a completed job without a rating asks its requester for one', async () => {
  api.onGet('/quotes').reply(200, buildPage([{ ...QUOTE, status: 'completed' }]));
  renderApp('/providers');

  fireEvent.press(await screen.findByText('My quotes'));

  expect(await screen.findByText('Rate this job')).toBeOnTheScreen();
});

test('a provider can sign out while their profile fails to load', async () => {
  api.onGet('/me/provider').reply(503, { code: 'unavailable' });

  renderApp('/', { profile: { ...buildProfile(null), roleDefault: 'provider' } });

  await screen.findByText('Retry');
  expect(screen.getByText('Sign out')).toBeOnTheScreen();
});
