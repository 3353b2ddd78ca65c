import type { ChargeKind, ChargeLine, ChargeStatus } from '@varanda/api';
import type { BadgeProps, IconName, Tone } from '@varanda/ui';
import { formatDate, formatDay } from '@/i18n/format';
import { t } from './messages';

export const KIND_TILES: Record<ChargeKind, { icon: IconName; tone: Tone }> = {
  fee: { icon: 'home', tone: 'primary' },
  booking: { icon: 'calendar', tone: 'info' },
  purchase: { icon: 'basket', tone: 'success' },
  other: { icon: 'receipt', tone: 'warning' },
};

const STATUS_TONES: Record<ChargeStatus, Tone> = {
  open: 'warning',
  paid: 'success',
  overdue: 'danger',
  cancelled: 'neutral',
};

export const STATUS_FILTERS = [
  { value: undefined, label: t('allCharges') },
  ...(['open', 'overdue', 'paid'] as const).map((value) => ({ value, label: t(value) })),
];

export function isUnpaid({ status }: ChargeLine): boolean {
  return status === 'open' || status === 'overdue';
}

/** An ordinary fee has no title of its own, and is named by its month. */
export function getFeeTitle(title: string, referenceMonth: string | null): string {
  if (title || !referenceMonth) return title;
  return t('feeTitle', { month: formatDate(referenceMonth, 'shortMonthYear') });
}

export function getStatusBadge({ status, cancelReason }: ChargeLine): BadgeProps {
  if (cancelReason === 'settled_outside') return { label: t(cancelReason), tone: 'success' };
  if (cancelReason === 'renegotiated') return { label: t(cancelReason), tone: 'info' };
  return { label: t(status), tone: STATUS_TONES[status] };
}

export function describeTiming({ status, dueDate, paidAt }: ChargeLine): string {
  if (status === 'paid' && paidAt) return t('paidOn', { date: formatDay(paidAt) });
  return t(status === 'open' ? 'dueOn' : 'wasDueOn', { date: formatDay(dueDate) });
}
