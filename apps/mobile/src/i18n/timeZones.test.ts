import { TimeZone } from '@varanda/api';
import { formatApiDate, formatDate } from './format';
import { buildTimestamp } from './timeZones';

const INSTANT = new Date('2027-03-11T04:30:00Z');

afterEach(() => jest.restoreAllMocks());

test.each(Object.values(TimeZone))('the offset of %s matches the IANA database', (timeZone) => {
  const expected = INSTANT.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });

  expect(formatDate(INSTANT, 'time', timeZone)).toBe(expected);
});

test('04:30 UTC on 11 March is still 10 March in Rio Branco', () => {
  expect(formatApiDate(INSTANT, 'America/Rio_Branco')).toBe('2027-03-10');
});

test('a date and a time in a zone convert to their instant', () => {
  expect(buildTimestamp('2027-03-10', '23:30', 'America/Rio_Branco')).toBe(INSTANT.toISOString());
});

test('formatting works where Intl.DateTimeFormat rejects its options, as on Hermes', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new RangeError('Unsupported timeZoneName');
  });

  expect(formatDate(INSTANT, 'time', 'America/Manaus')).toBe('00:30');
});
