import { api, buildPage, CONDO_ID, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

async function renderRequest(changes: object) {
  api.onGet('/requests/request-1').reply(200, {
    id: 'request-1',
    createdAt: '2027-01-08T12:00:00Z',
    category: 'plumbing',
    location: 'Garage',
    text: 'A pipe is leaking.',
    status: 'open',
    photos: [],
    author: { id: 'user-2', name: 'Bruno Lima', photo: null },
    nextStatuses: [],
    expenses: [],
    ...changes,
  });
  api.onGet('/requests/request-1/events').reply(200, buildPage([]));
  renderApp('/requests/request-1');
  await screen.findByText('Request filed');
}

test('a neighbor can add "me too"', async () => {
  api.onPut('/requests/request-1/support').reply(204);
  await renderRequest({ canSupport: true });

  fireEvent.press(await screen.findByText('Me too'));

  expect(await screen.findByText("You'll be notified of progress")).toBeOnTheScreen();
  expect(api.history.put).toHaveLength(1);
});

test('the author of a resolved request can close or reopen it', async () => {
  await renderRequest({ status: 'resolved', nextStatuses: ['closed', 'open'] });

  expect(await screen.findByText('Close request')).toBeOnTheScreen();
  expect(screen.getByText('Reopen')).toBeOnTheScreen();
});

test('a failed filing keeps the text and offers Retry', async () => {
  api.onGet(`/condos/${CONDO_ID}/request-map-center`).reply(200, { pin: null });
  api.onGet(`/condos/${CONDO_ID}/requests`).reply(200, buildPage([]));
  api.onPost(`/condos/${CONDO_ID}/requests`).reply(503, { code: 'unavailable' });
  renderApp('/requests/new');

  fireEvent.press(await screen.findByText('Plumbing'));
  fireEvent.changeText(screen.getByLabelText('Place'), 'Garage');
  fireEvent.changeText(screen.getByLabelText('What is wrong?'), 'A pipe is leaking.');
  fireEvent.press(screen.getByText('Send request'));

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A pipe is leaking.')).toBeOnTheScreen();
});
