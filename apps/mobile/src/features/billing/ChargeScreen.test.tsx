import { api, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const OPEN_CHARGE = {
  id: 'charge-1',
  unitLabel: 'A-101',
  kind: 'fee',
  description: '',
  referenceMonth: '2027-02',
  amountCents: 25_000,
  reserveCents: 0,
  refundedCents: 0,
  dueDate: '2027-02-10',
  status: 'open',
  isOwn: true,
  isOnlinePaymentAvailable: true,
  payment: null,
  lateFee: { dayCount: 0, fineCents: 0, interestCents: 0 },
};

function renderCharge(changes = {}) {
  api.onGet('/charges/charge-1').reply(200, { ...OPEN_CHARGE, ...changes });
  renderApp('/charges/charge-1');
}

test('a pending attempt shows Processing and leaves the charge open', async () => {
  renderCharge({ payment: { status: 'pending', method: 'card' } });

  expect(await screen.findByText('Processing')).toBeOnTheScreen();
  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('a declined attempt shows its reason', async () => {
  renderCharge({ payment: { status: 'failed', declineReason: 'insufficient_funds' } });

  expect(await screen.findByText('The card has insufficient funds.')).toBeOnTheScreen();
});

test('without a gateway the screen explains that online payment is not set up', async () => {
  renderCharge({ isOnlinePaymentAvailable: false });

  expect(await screen.findByText(/Online payment isn't set up/)).toBeOnTheScreen();
  expect(screen.queryByText('Pay with Pix')).toBeNull();
});

test('a gateway outage offers Retry', async () => {
  api.onPost('/charges/charge-1/pay').reply(503, { code: 'gateway_unavailable' });
  renderCharge();

  fireEvent.press(await screen.findByText('Pay with Pix'));

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
});

test('a late charge shows what paying today costs', async () => {
  renderCharge({
    status: 'overdue',
    lateFee: { dayCount: 15, fineCents: 500, interestCents: 125 },
  });

  expect(await screen.findByText('R$256.25')).toBeOnTheScreen();
});
