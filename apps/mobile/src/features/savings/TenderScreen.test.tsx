import { api, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

function buildBid(supplier: string, monthlyCents: number, isAwarded = false) {
  const prices = { monthlyCents, upfrontCents: 0, yearlyCents: 12 * monthlyCents };
  return { ...prices, id: supplier, supplier, isAwarded, voteCount: 0, attachments: [] };
}

function renderTender(status: string, bids: object[]) {
  const tender = { id: 'tender-1', title: 'Elevators', currentMonthlyCents: 300_000 };
  api.onGet('/tenders/tender-1').reply(200, { ...tender, status, bids });
  renderApp('/bids/tender-1');
}

test('an open comparison estimates the saving of its cheapest bid', async () => {
  renderTender('open', [buildBid('Ascenda', 200_000), buildBid('Prumo', 250_000)]);

  expect(await screen.findByText('R$12,000')).toBeOnTheScreen();
});

test('an awarded comparison estimates the saving of the awarded bid', async () => {
  renderTender('awarded', [buildBid('Ascenda', 200_000), buildBid('Prumo', 250_000, true)]);

  expect(await screen.findByText('R$6,000')).toBeOnTheScreen();
});

test('a cancelled comparison estimates no saving', async () => {
  renderTender('cancelled', [buildBid('Ascenda', 200_000)]);

  await screen.findByText('Elevators');

  expect(screen.queryByText('Estimated saving')).toBeNull();
});
