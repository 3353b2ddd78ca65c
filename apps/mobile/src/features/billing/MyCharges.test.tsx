import { api, buildPage, buildProfile, CONDO_ID, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

test('an overdue charge of an earlier year shows that year', async () => {
  const charge = {
    id: 'charge-1',
    kind: 'other',
    description: 'Earlier debt',
    amountCents: 90_000,
    dueDate: '2020-03-10',
    status: 'overdue',
  };
  api.onGet(`/condos/${CONDO_ID}/charges`).reply(200, buildPage([charge]));

  renderApp('/finance');

  expect(await screen.findByText('Was due 10 Mar 2020')).toBeOnTheScreen();
});

test('a manager without a unit is told why the list is empty', async () => {
  api.onGet(`/condos/${CONDO_ID}/charges`).reply(200, buildPage([]));

  renderApp('/finance', { profile: buildProfile({ role: 'manager', unitId: null }) });

  expect(await screen.findByText(/^You have no unit in this condo/)).toBeOnTheScreen();
});
