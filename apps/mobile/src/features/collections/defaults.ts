import { addDays } from 'date-fns';
import { formatApiDate } from '@/i18n/format';

const DEFAULT_DAYS_TO_PAY = 10;

export function getDefaultDueDate(): string {
  return formatApiDate(addDays(new Date(), DEFAULT_DAYS_TO_PAY));
}
