import { formatDay } from './format';

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));
afterAll(() => jest.useRealTimers());

test.each([
  ['2026-12-15', '15 Dec'],
  ['2024-03-10', '10 Mar 2024'],
  ['2028-03-10', '10 Mar 2028'],
])('the day %s reads as %s', (day, expected) => {
  expect(formatDay(day)).toBe(expected);
});
