import { api, buildPage, buildProfile, CONDO_ID, renderApp } from '@test/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';

const CONDO_PATH = `/condos/${CONDO_ID}`;
const CONCIERGE = buildProfile({ role: 'concierge', unitId: null, unitLabel: null });
const PACKAGE = {
  id: 'package-1',
  unitLabel: 'A-101',
  carrier: 'Correios',
  note: '',
  photo: null,
  isPurchase: false,
  loggedAt: subDays(new Date(), 4).toISOString(),
  collectedAt: null,
  pickupToken: 'K7M2QX',
  loggedBy: { id: 'user-2', name: 'José Batista', photo: null },
  confirmedBy: null,
};

async function submitPickupCode(code: string) {
  renderApp('/packages/pickup', { profile: CONCIERGE });
  fireEvent.changeText(await screen.findByLabelText('Pickup code'), code);
  fireEvent.press(screen.getByText('Confirm pickup'));
}

test('the feed reminder opens the pickup code of a waiting package', async () => {
  api.onGet(`${CONDO_PATH}/my-packages`).reply(200, { items: [PACKAGE] });
  api.onGet('/packages/package-1').reply(200, PACKAGE);
  renderApp('/');

  fireEvent.press(await screen.findByText('1 package waiting'));

  expect(await screen.findByTestId('pickup-code')).toHaveTextContent('K7M2QX');
});

test('a collected package shows no pickup code', async () => {
  api.onGet('/packages/package-1').reply(200, { ...PACKAGE, collectedAt: PACKAGE.loggedAt });
  renderApp('/packages/package-1');

  await screen.findByText('Collected');

  expect(screen.queryByText('K7M2QX')).toBeNull();
});

test('a resident has no front desk actions', async () => {
  api.onGet(`${CONDO_PATH}/packages`).reply(200, buildPage([PACKAGE]));
  renderApp('/packages');

  await screen.findByText('Correios');

  expect(screen.queryByText('Log package')).toBeNull();
});

test('the front desk sees the age of a late package', async () => {
  api.onGet(`${CONDO_PATH}/packages`).reply(200, buildPage([{ ...PACKAGE, pickupToken: null }]));
  renderApp('/packages', { profile: CONCIERGE });

  expect(await screen.findByText('4 days')).toBeOnTheScreen();
});

test('a typed code names the unit that receives the package', async () => {
  api.onPost(`${CONDO_PATH}/package-pickups`, { code: 'K7M2QX' }).reply(201, PACKAGE);

  await submitPickupCode('K7M2QX');

  expect(await screen.findByText('Hand it to A-101')).toBeOnTheScreen();
});

test("another condo's code shows an error and stays in the field", async () => {
  api.onPost(`${CONDO_PATH}/package-pickups`).reply(404, { code: 'pickup_code_other_condo' });

  await submitPickupCode('ZZZZZZ');

  expect(await screen.findByText('This code is for a package in another condo.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ZZZZZZ')).toBeOnTheScreen();
});

test('the front desk sees one error when nothing loads', async () => {
  api.onGet(`${CONDO_PATH}/front-desk`).reply(503, { code: 'unavailable' });
  api.onGet(`${CONDO_PATH}/packages`).reply(503, { code: 'unavailable' });

  renderApp('/packages', { profile: CONCIERGE });

  await waitFor(() =>
    expect(api.history.get.map(({ url }) => url)).toContain(`${CONDO_PATH}/packages`),
  );
  await waitFor(() => expect(screen.queryByTestId('skeleton')).toBeNull());
  expect(screen.getAllByText('Retry')).toHaveLength(1);
});
