import fixture from '../../../modules/watch-bridge/fixture.json';
import { buildSnapshot } from './snapshot';
import { upsertPickup } from './syncState';

const NOTICE = {
  id: 'notice-1',
  title: 'Water shut off',
  text: 'Until 14:00.',
  createdAt: '2026-03-10T11:00:00Z',
};
// It starts on 11 March in UTC and on 10 March in the condo.
const BOOKING = {
  id: 'booking-1',
  amenityName: 'Churrasqueira',
  status: 'confirmed',
  start: '2026-03-11T01:00:00Z',
  end: '2026-03-11T02:00:00Z',
};
const PACKAGE = {
  id: 'package-1',
  carrier: 'Correios',
  loggedAt: '2026-03-09T18:30:00Z',
  pickupToken: 'K7M2QX',
};
const CONTENT = {
  condo: { name: 'Residencial Ipê', timeZone: 'America/Sao_Paulo' },
  fetchedAtMs: new Date(2026, 2, 10, 9).getTime(),
  notices: [NOTICE],
  bookings: [BOOKING],
  packages: [PACKAGE],
};

test('the snapshot equals the fixture that the native models are checked against', () => {
  expect(buildSnapshot('user-1', CONTENT, [])).toEqual(fixture.snapshot);
});

test('a booking that awaits approval says so', () => {
  const bookings = [{ ...BOOKING, status: 'pending' }];

  const snapshot = buildSnapshot('user-1', { ...CONTENT, bookings }, []);

  expect(snapshot.bookings[0].detail).toBe('22:00–23:00 · Pending');
});

test('a long notice is truncated between code points', () => {
  const notices = [{ ...NOTICE, text: `a${'🚨'.repeat(5000)}` }];

  const snapshot = buildSnapshot('user-1', { ...CONTENT, notices }, []);

  expect(snapshot.notices[0].text).toBe(`a${'🚨'.repeat(159)}…`);
});

test('the pickup history is bounded and keeps every queued pickup', () => {
  let pickups = [{ packageId: 'oldest', status: 'queued' }];

  for (let index = 0; index < 15; index += 1) {
    pickups = upsertPickup(pickups, { packageId: `package-${index}`, status: 'collected' });
  }

  expect(pickups).toHaveLength(11);
  expect(pickups.at(-1)).toEqual({ packageId: 'oldest', status: 'queued' });
});
