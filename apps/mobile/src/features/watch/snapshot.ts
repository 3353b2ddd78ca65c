import type { BookingLine, FeedPost, PackageLine } from '@varanda/api';
import { parseISO } from 'date-fns';
import { tCommon } from '@/i18n/common';
import { formatApiDate, formatDate, joinParts } from '@/i18n/format';
import { buildTimestamp } from '@/i18n/timeZones';
import {
  SNAPSHOT_VERSION,
  type WatchBooking,
  type WatchNotice,
  type WatchPackage,
  type WatchSnapshot,
} from '@/platform/watch';
import { t } from './messages';
import type { Pickup } from './syncState';

// These limits keep a snapshot far below the 100 KB of a Wear OS data item.
export const MAX_BOOKING_COUNT = 20;
const MAX_PACKAGE_COUNT = 20;
const MAX_NOTICE_LENGTH = 160;

export interface CondoContent {
  condo: { name: string; timeZone: string };
  fetchedAtMs: number;
  notices: FeedPost[];
  bookings: BookingLine[];
  packages: PackageLine[];
}

/** Cuts between code points, because a lone surrogate fails Swift's JSON decoder. */
function truncateText(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  const suffix = characters.length > MAX_NOTICE_LENGTH ? '…' : '';
  return characters.slice(0, MAX_NOTICE_LENGTH).join('').trimEnd() + suffix;
}

function buildNotice({ id, title, text, createdAt }: FeedPost, timeZone: string): WatchNotice {
  return {
    id,
    title,
    text: truncateText(text),
    detail: formatDate(createdAt, 'dayTime', timeZone),
  };
}

function buildBooking(booking: BookingLine, timeZone: string): WatchBooking {
  const times = [booking.start, booking.end].map((time) => formatDate(time, 'time', timeZone));
  const date = formatApiDate(parseISO(booking.start), timeZone);
  return {
    id: booking.id,
    title: booking.amenityName,
    detail: joinParts(times.join('–'), booking.status === 'pending' && t('pendingBooking')),
    visibleFromMs: Date.parse(buildTimestamp(date, '00:00', timeZone)),
    visibleUntilMs: parseISO(booking.end).getTime(),
  };
}

function buildPackages({ packages, condo }: CondoContent, pickups: Pickup[]): WatchPackage[] {
  const statuses = new Map(pickups.map(({ packageId, status }) => [packageId, status]));
  return packages
    .filter(({ id }) => !statuses.has(id) || statuses.get(id) === 'refused')
    .slice(0, MAX_PACKAGE_COUNT)
    .map(({ id, carrier, loggedAt, pickupToken }) => ({
      id,
      title: carrier,
      detail: t('arrivedAt', { time: formatDate(loggedAt, 'dayTime', condo.timeZone) }),
      code: pickupToken,
      warning: statuses.has(id) ? t('refusedWarning') : null,
    }));
}

export function buildEmptySnapshot(message: string | null): WatchSnapshot {
  return {
    version: SNAPSHOT_VERSION,
    userId: '',
    title: 'Varanda',
    syncedText: '',
    message,
    labels: {
      notices: t('notices'),
      noNotices: t('noNotices'),
      bookings: t('bookings'),
      noBookings: t('noBookings'),
      packages: t('packages'),
      noPackages: t('noPackages'),
      collect: t('collect'),
      confirmCollect: t('confirmCollect'),
      cancel: tCommon('cancel'),
      waiting: t('waiting'),
    },
    notices: [],
    bookings: [],
    packages: [],
  };
}

/** Omits the packages that `pickups` has as queued or collected. */
export function buildSnapshot(
  userId: string,
  content: CondoContent,
  pickups: Pickup[],
): WatchSnapshot {
  const { name, timeZone } = content.condo;
  return {
    ...buildEmptySnapshot(null),
    userId,
    title: name,
    syncedText: t('syncedAt', { time: formatDate(new Date(content.fetchedAtMs), 'dayTime') }),
    notices: content.notices.map((notice) => buildNotice(notice, timeZone)),
    bookings: content.bookings.map((booking) => buildBooking(booking, timeZone)),
    packages: buildPackages(content, pickups),
  };
}
