import { type ChatMessage, getGetThreadQueryKey } from '@varanda/api';
import { useEffect } from 'react';
import { queryClient } from '@/data/queryClient';
import { useSocket, useSocketEvent } from '@/data/socket';
import { useAccount } from '@/session/AccountProvider';
import { refetchThreadLists, storeMessage } from './cache';
import { emitChatEvent, useIsConnected, useIsForeground } from './connection';
import { type OutboxEntry, openOutbox, removeEntry, setEntryError, useOutbox } from './outbox';

const RETRY_DELAY_MS = 2000;
/** After these the entry stays first in the outbox and is sent again. */
const TRANSIENT_ERROR_CODES = ['unavailable', 'rate_limited'];

/** Sends the oldest queued entry, and the next only after its acknowledgement, to keep order. */
function useOutboxDelivery(): void {
  const socket = useSocket();
  const isConnected = useIsConnected();
  const nextEntry = useOutbox().find((entry) => !entry.errorCode);

  useEffect(openOutbox, []);

  useEffect(() => {
    if (!nextEntry || !isConnected) return;
    let isCancelled = false;
    let timer: ReturnType<typeof setTimeout>;

    async function deliverEntry(entry: OutboxEntry) {
      const acknowledgement = await emitChatEvent(socket, 'message', entry);
      if (isCancelled) return;
      const errorCode = acknowledgement?.error?.code;
      if (acknowledgement?.message) {
        await storeMessage(acknowledgement.message);
        removeEntry(entry.clientId);
      } else if (errorCode && !TRANSIENT_ERROR_CODES.includes(errorCode)) {
        setEntryError(entry.clientId, errorCode);
        void queryClient.invalidateQueries({ queryKey: getGetThreadQueryKey(entry.threadId) });
      } else {
        timer = setTimeout(() => deliverEntry(entry), RETRY_DELAY_MS);
      }
    }

    void deliverEntry(nextEntry);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [socket, isConnected, nextEntry]);
}

/** Runs the outbox and applies chat events to the query cache. Mount it once per session. */
export function useChatSync(): void {
  const socket = useSocket();
  const userId = useAccount().profile.id;
  const isForeground = useIsForeground();
  useOutboxDelivery();
  useSocketEvent('unread', refetchThreadLists);
  useSocketEvent<ChatMessage>('message', (message) => {
    const { threadId, sequence } = message;
    void storeMessage(message);
    if (message.senderId === userId) refetchThreadLists();
    // In the background no receipt is sent, so the server sends a push.
    else if (isForeground) void emitChatEvent(socket, 'delivered', { threadId, sequence });
  });
}
