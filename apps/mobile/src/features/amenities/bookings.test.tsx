import { api, buildProfile, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { getOpenMinutes, getToday, shiftDate } from './schedule';

const TODAY = getToday('America/Sao_Paulo');
const PERIOD = { start: `${TODAY}T16:00:00Z`, end: `${TODAY}T19:00:00Z` };
const AMENITY = {
  id: 'amenity-1',
  name: 'Barbecue area',
  kind: 'barbecue',
  openFrom: '10:00',
  openTo: '22:00',
  capacity: 1,
  feeCents: 6000,
  advanceDaysMax: 30,
  rules: '',
};
const BOOKING = {
  ...PERIOD,
  id: 'booking-1',
  status: 'confirmed',
  amenityName: 'Barbecue area',
  amenityKind: 'barbecue',
  person: { id: 'user-1', name: 'Ana Souza', photo: null },
  feeCents: 6000,
  chargeId: 'charge-1',
  canCancel: true,
};

function buildAvailability(state: string) {
  return { days: [{ date: TODAY, slots: [{ ...PERIOD, state, placesLeft: 1, isOwn: false }] }] };
}

test('a lost race shows "Slot just taken" and refreshes the calendar', async () => {
  api.onGet('/amenities/amenity-1').reply(200, AMENITY);
  api
    .onGet('/amenities/amenity-1/availability')
    .reply(() => [200, buildAvailability(api.history.post.length > 0 ? 'taken' : 'free')]);
  api.onPost('/amenities/amenity-1/bookings').reply(409, { code: 'slot_taken' });
  renderApp('/amenities/amenity-1');

  fireEvent.press(await screen.findByText('13:00–16:00'));
  fireEvent.press(screen.getByText('Confirm · R$60.00'));

  expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  expect(await screen.findByText('Taken')).toBeOnTheScreen();
});

test('the calendar opens on the next day when today has no free slot', async () => {
  const date = shiftDate(TODAY, 1);
  const slot = { start: `${date}T13:00:00Z`, end: `${date}T16:00:00Z`, state: 'free' };
  const days = [...buildAvailability('past').days, { date, slots: [slot] }];
  api.onGet('/amenities/amenity-1').reply(200, AMENITY);
  api.onGet('/amenities/amenity-1/availability').reply(200, { days });

  renderApp('/amenities/amenity-1');

  expect(await screen.findByLabelText('10:00–13:00, Free')).toBeOnTheScreen();
});

async function renderCalendarWithoutUnit(feeCents: number) {
  api.onGet('/amenities/amenity-1').reply(200, { ...AMENITY, feeCents });
  api.onGet('/amenities/amenity-1/availability').reply(200, buildAvailability('free'));
  const profile = buildProfile({ role: 'manager', unitId: null, unitLabel: null });
  renderApp('/amenities/amenity-1', { profile });
  await screen.findByText('13:00–16:00');
}

test('a member without a unit is told at once that a fee needs one', async () => {
  await renderCalendarWithoutUnit(6000);

  expect(screen.getByText(/only residents can book this space/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Confirm ·/)).toBeNull();
});

test('a member without a unit can book a space that has no fee', async () => {
  await renderCalendarWithoutUnit(0);

  fireEvent.press(screen.getByText('13:00–16:00'));

  expect(screen.getByLabelText('Confirm')).toBeEnabled();
});

test('"Whole day" makes one slot of the opening hours', async () => {
  renderApp('/amenities/new', { profile: buildProfile({ role: 'manager' }) });

  fireEvent.press(await screen.findByText('Whole day'));

  expect(await screen.findByText('1 slot of 12 h a day')).toBeOnTheScreen();
});

test.each([
  ['open', true, /fee will be cancelled/],
  ['paid', true, /fee will be refunded/],
  ['open', false, /fee is still due/],
  ['paid', false, /fee won't be refunded/],
])(
  'the cancel sheet explains a charge that is %s when isCancellationFree is %s',
  async (chargeStatus, isCancellationFree, expectedText) => {
    api.onGet('/bookings/booking-1').reply(200, {
      ...BOOKING,
      chargeStatus,
      isCancellationFree,
    });
    renderApp('/bookings/booking-1');

    fireEvent.press(await screen.findByText('Cancel booking'));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('a pending booking that starts today does not warn of a fee', async () => {
  api.onGet('/bookings/booking-1').reply(200, { ...BOOKING, status: 'pending', chargeId: null });

  renderApp('/bookings/booking-1');

  expect(await screen.findByText('Cancel free until it is approved')).toBeOnTheScreen();
  expect(screen.queryByText(/the fee stays/)).toBeNull();
});

test("a manager's own booking that starts today does not warn of a fee", async () => {
  api.onGet('/bookings/booking-1').reply(200, BOOKING);

  renderApp('/bookings/booking-1', { profile: buildProfile({ role: 'manager' }) });

  expect(await screen.findByText('Cancel any time before the start')).toBeOnTheScreen();
});

test('opening hours may run past midnight', () => {
  expect(getOpenMinutes({ openFrom: '22:00', openTo: '01:30' })).toBe(210);
});
