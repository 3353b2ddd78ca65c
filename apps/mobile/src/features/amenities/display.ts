import type { AmenityDetail, AmenityKind, BookingStatus } from '@varanda/api';
import type { BadgeProps, IconName, Tone } from '@varanda/ui';
import { capitalize, formatDate, formatMoney, joinParts } from '@/i18n/format';
import { t } from './messages';

export const KIND_TILES: Record<AmenityKind, { icon: IconName; tone: Tone }> = {
  barbecue: { icon: 'flame', tone: 'primary' },
  party_room: { icon: 'musical-notes', tone: 'warning' },
  pool: { icon: 'water', tone: 'info' },
  gym: { icon: 'barbell', tone: 'info' },
  court: { icon: 'tennisball', tone: 'success' },
  coworking: { icon: 'laptop', tone: 'neutral' },
  laundry: { icon: 'shirt', tone: 'info' },
  other: { icon: 'business', tone: 'neutral' },
};

const STATUS_TONES: Record<BookingStatus, Tone> = {
  pending: 'warning',
  confirmed: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

interface Period {
  start: string;
  end: string;
}

export function getStatusBadge(status: BookingStatus): BadgeProps {
  return { label: t(`status_${status}`), tone: STATUS_TONES[status] };
}

export function formatFee(feeCents: number): string {
  return feeCents > 0 ? formatMoney(feeCents) : t('noFee');
}

export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  return [hours && `${hours} h`, minutes % 60 && `${minutes % 60} min`].filter(Boolean).join(' ');
}

export function formatOpeningHours({ openFrom, openTo }: AmenityDetail): string {
  return openFrom === openTo ? t('allDay') : `${openFrom}–${openTo}`;
}

export function formatTimeRange({ start, end }: Period, timeZone: string): string {
  return `${formatDate(start, 'time', timeZone)}–${formatDate(end, 'time', timeZone)}`;
}

/** "Sat, 16 Jan · 13:00–16:00" in the condo's zone. */
export function formatPeriod(period: Period, timeZone: string): string {
  const weekday = capitalize(formatDate(period.start, 'weekday', timeZone));
  const day = `${weekday}, ${formatDate(period.start, 'day', timeZone)}`;
  return joinParts(day, formatTimeRange(period, timeZone));
}
