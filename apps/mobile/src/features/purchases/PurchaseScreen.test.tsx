import { api, renderApp } from '@test/renderApp';
import { fakeSocket } from '@test/socket';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

const PATH = '/group-purchases/purchase-1';
const WATER = {
  id: 'purchase-1',
  title: 'Mineral water, 20 L',
  unitLabel: 'bottles',
  status: 'open',
  deadline: addDays(new Date(), 2).toISOString(),
  unitPriceCents: 1450,
  minQty: 40,
  tiers: [
    { minQty: 70, unitPriceCents: 1290 },
    { minQty: 100, unitPriceCents: 1140 },
  ],
  priceCents: 1290,
  shopPriceCents: 1800,
  committedQty: 84,
  participantCount: 27,
  maxQty: null,
  maxQtyPerPerson: null,
  myQty: null,
  photos: [],
  firstParticipants: [],
};

function renderPurchase(changes = {}) {
  api.onGet(PATH).reply(200, { ...WATER, ...changes });
  renderApp('/purchases/purchase-1');
}

test('the stepper shows the expected cost and the maximum cost', async () => {
  renderPurchase();

  fireEvent.press(await screen.findByLabelText('Increase'));

  expect(screen.getByText('Commit · R$25.80')).toBeOnTheScreen();
  expect(screen.getByText(/^At most R\$29\.00/)).toBeOnTheScreen();
});

test('a socket event updates the distance to the next tier', async () => {
  renderPurchase();
  await screen.findByText('16 more and everyone pays R$11.40');

  api.onGet(PATH).reply(200, { ...WATER, committedQty: 90 });
  act(() => void fakeSocket.receive('campaign', { id: WATER.id }));

  expect(await screen.findByText('10 more and everyone pays R$11.40')).toBeOnTheScreen();
});

test('a campaign at its cap offers no commitment', async () => {
  renderPurchase({ maxQty: 84 });

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
  expect(screen.queryByText(/^Commit/)).toBeNull();
});

test('a campaign past its deadline offers no commitment before it is closed', async () => {
  renderPurchase({ deadline: addDays(new Date(), -1).toISOString() });

  await screen.findAllByText('Closing now');

  expect(screen.queryByText(/^Commit/)).toBeNull();
});
