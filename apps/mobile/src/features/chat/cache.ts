import type { InfiniteData } from '@tanstack/react-query';
import {
  type ChatMessage,
  type ChatMessagePage,
  getCountUnreadMessagesQueryKey,
  getListMessagesInfiniteQueryKey,
  getListThreadsInfiniteQueryKey,
} from '@varanda/api';
import { queryClient } from '@/data/queryClient';

export const HISTORY_PARAMETERS = { limit: 40 };

function getHistoryKey(threadId: string): readonly unknown[] {
  return getListMessagesInfiniteQueryKey(threadId, HISTORY_PARAMETERS);
}

function getHistory(threadId: string) {
  return queryClient.getQueryData<InfiniteData<ChatMessagePage>>(getHistoryKey(threadId));
}

function getCachedSequence(threadId: string): number {
  return getHistory(threadId)?.pages[0]?.items[0]?.sequence ?? 0;
}

export function refetchThreadLists(): void {
  void queryClient.invalidateQueries({ queryKey: getListThreadsInfiniteQueryKey() });
  void queryClient.invalidateQueries({ queryKey: getCountUnreadMessagesQueryKey() });
}

/** Refetches the history if it ends before `lastSequence`. */
export function fetchMissedMessages(threadId: string, lastSequence: number): void {
  if (getCachedSequence(threadId) >= lastSequence) return;
  const queryKey = getHistoryKey(threadId);
  // Invalidating alone would reuse a first request in flight, whose response may be too old.
  void queryClient
    .cancelQueries({ queryKey })
    .then(() => queryClient.invalidateQueries({ queryKey }));
}

/** Adds `message` to the cached history. A duplicate is ignored, and a gap causes a refetch. */
export async function storeMessage(message: ChatMessage): Promise<void> {
  const { threadId, sequence } = message;
  const queryKey = getHistoryKey(threadId);
  // A response already in flight may predate the message, and would overwrite it.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  if (wasFetching) await queryClient.cancelQueries({ queryKey });
  const history = getHistory(threadId);
  if (history && sequence === getCachedSequence(threadId) + 1) {
    const pages = history.pages.map((page, index) =>
      index === 0 ? { ...page, items: [message, ...page.items] } : page,
    );
    queryClient.setQueryData(queryKey, { ...history, pages });
  }
  if (wasFetching) void queryClient.invalidateQueries({ queryKey });
  else fetchMissedMessages(threadId, sequence);
}
