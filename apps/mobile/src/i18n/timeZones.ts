import type { TimeZone } from '@varanda/api';
import { addHours, parseISO } from 'date-fns';

/**
 * Hours behind UTC. Brazil has no daylight saving time, so each offset is fixed. Time zone
 * libraries read the offset from `timeZoneName: 'longOffset'`, which Hermes does not implement.
 */
const HOURS_BEHIND_UTC: Record<TimeZone, number> = {
  'America/Noronha': 2,
  'America/Sao_Paulo': 3,
  'America/Manaus': 4,
  'America/Rio_Branco': 5,
};

function getHoursBehindUtc(timeZone: string): number {
  if (!(timeZone in HOURS_BEHIND_UTC)) throw new RangeError(`Unknown timeZone ${timeZone}`);
  return HOURS_BEHIND_UTC[timeZone as TimeZone];
}

/** Returns a date whose local fields read as a clock in `timeZone` does at `instant`. */
export function convertToZonedDate(instant: Date, timeZone: string): Date {
  return parseISO(addHours(instant, -getHoursBehindUtc(timeZone)).toISOString().replace('Z', ''));
}

/** Converts a `date` ("2027-02-10") and a `time` ("18:30") in `timeZone` to an API timestamp. */
export function buildTimestamp(date: string, time: string, timeZone: string): string {
  return addHours(parseISO(`${date}T${time}Z`), getHoursBehindUtc(timeZone)).toISOString();
}
