import type { ChatMessage } from '@varanda/api';
import { isSameDay, isThisYear, isToday, isYesterday } from 'date-fns';
import { capitalize, formatDate } from '@/i18n/format';
import { t } from './messages';
import type { OutboxEntry } from './outbox';

export interface MessageRow {
  key: string;
  text: string;
  isOwn: boolean;
  /** Undefined for an outbox entry. */
  sentAt?: string;
  entry?: OutboxEntry;
  /** Set on the first message of a day. */
  dayLabel?: string;
}

function formatDayLabel(timestamp: string): string {
  if (isToday(timestamp)) return t('today');
  if (isYesterday(timestamp)) return t('yesterday');
  return capitalize(formatDate(timestamp, isThisYear(timestamp) ? 'weekdayDay' : 'date'));
}

/** Merges the history (newest first) and the outbox (oldest first) into rows, newest first. */
export function buildMessageRows(
  messages: ChatMessage[],
  entries: OutboxEntry[],
  userId: string,
): MessageRow[] {
  const storedIds = new Set(messages.map(({ clientId }) => clientId));
  const pendingRows = entries
    .filter(({ clientId }) => !storedIds.has(clientId))
    .map((entry) => ({ key: entry.clientId, text: entry.text, isOwn: true, entry }))
    .reverse();
  const storedRows = messages.map(({ id, text, senderId, sentAt }, index) => {
    const previous = messages[index + 1];
    const isFirstOfDay = !previous || !isSameDay(previous.sentAt, sentAt);
    const dayLabel = isFirstOfDay ? formatDayLabel(sentAt) : undefined;
    return { key: id, text: text || t('erased'), isOwn: senderId === userId, sentAt, dayLabel };
  });
  return [...pendingRows, ...storedRows];
}
