import type { AmenityDetail, AvailabilityDay } from '@varanda/api';
import { addDays, differenceInCalendarDays, parseISO, subHours } from 'date-fns';
import { formatApiDate, formatDate } from '@/i18n/format';

export const DAYS_PER_WEEK = 7;
const MINUTES_PER_DAY = 24 * 60;
const FREE_CANCELLATION_HOURS = 24;

type OpeningHours = Pick<AmenityDetail, 'openFrom' | 'openTo'>;

function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Equal times mean 24 hours. */
export function getOpenMinutes({ openFrom, openTo }: OpeningHours): number {
  const minutes = parseMinutes(openTo) - parseMinutes(openFrom);
  return minutes > 0 ? minutes : minutes + MINUTES_PER_DAY;
}

export function shiftDate(date: string, dayCount: number): string {
  return formatApiDate(addDays(parseISO(date), dayCount));
}

export function getToday(timeZone: string): string {
  return formatApiDate(new Date(), timeZone);
}

/** Today, or yesterday while its opening hours are still running past midnight. */
export function getFirstOpeningDate({ openFrom, openTo }: OpeningHours, timeZone: string): string {
  const isOvernight = openTo <= openFrom && formatDate(new Date(), 'time', timeZone) < openTo;
  return shiftDate(getToday(timeZone), isOvernight ? -1 : 0);
}

/** The first of `days` from `today` on that has a free slot, or else `today`. */
export function getDefaultDate(days: AvailabilityDay[], today: string): string {
  const hasFreeSlot = ({ slots }: AvailabilityDay) => slots.some(({ state }) => state === 'free');
  return days.find((day) => day.date >= today && hasFreeSlot(day))?.date ?? today;
}

/** The first of the seven days that hold `date`, when weeks are counted from `origin`. */
export function getWeekStart(date: string, origin: string): string {
  const offset = differenceInCalendarDays(parseISO(date), parseISO(origin));
  return shiftDate(origin, Math.floor(offset / DAYS_PER_WEEK) * DAYS_PER_WEEK);
}

export function getFreeCancellationDeadline(start: string): Date {
  return subHours(parseISO(start), FREE_CANCELLATION_HOURS);
}

export function isDeviceInOtherZone(timeZone: string): boolean {
  const now = new Date();
  return formatDate(now, 'dayTime') !== formatDate(now, 'dayTime', timeZone);
}
