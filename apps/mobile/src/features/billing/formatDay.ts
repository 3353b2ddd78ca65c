import { differenceInCalendarDays, parseISO } from 'date-fns';
import { formatDate } from '@/i18n/format';

const MAX_DAYS_WITHOUT_YEAR = 300;

/** Formats a day and month, and adds the year if `date` is far enough away to be ambiguous. */
export function formatDay(date: string): string {
  const dayCount = Math.abs(differenceInCalendarDays(new Date(), parseISO(date)));
  return formatDate(date, dayCount < MAX_DAYS_WITHOUT_YEAR ? 'day' : 'date');
}
