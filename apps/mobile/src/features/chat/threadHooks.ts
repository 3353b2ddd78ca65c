import type { ChatMessage, TypingEvent } from '@varanda/api';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useSocket, useSocketEvent } from '@/data/socket';
import { fetchMissedMessages } from './cache';
import { emitChatEvent, useIsConnected, useIsForeground } from './connection';

const TYPING_INTERVAL_MS = 2000;
const TYPING_TIMEOUT_MS = 4000;

/** Joins the thread on each connection, and marks it read up to `sequence` while it is visible. */
export function useOpenThread(threadId: string, sequence: number | undefined): void {
  const socket = useSocket();
  const isConnected = useIsConnected();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;

  useEffect(() => {
    if (!isConnected) return;
    void emitChatEvent(socket, 'join', { threadId }).then((acknowledgement) =>
      fetchMissedMessages(threadId, acknowledgement?.lastSequence ?? 0),
    );
  }, [socket, isConnected, threadId]);

  useEffect(() => {
    if (!isConnected || !isVisible || !sequence) return;
    void emitChatEvent(socket, 'read', { threadId, sequence });
  }, [socket, isConnected, isVisible, threadId, sequence]);
}

export function useIsPeerTyping(threadId: string, peerId: string): boolean {
  const [lastEvent, setLastEvent] = useState<TypingEvent | null>(null);
  useSocketEvent<TypingEvent>('typing', (event) => {
    if (event.threadId === threadId) setLastEvent(event);
  });
  useSocketEvent<ChatMessage>('message', (message) => {
    if (message.threadId === threadId && message.senderId === peerId) setLastEvent(null);
  });
  useEffect(() => {
    if (!lastEvent) return;
    const timer = setTimeout(() => setLastEvent(null), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [lastEvent]);
  return lastEvent !== null;
}

/** Returns a throttled function that emits `typing`. */
export function useReportTyping(threadId: string): () => void {
  const socket = useSocket();
  const reportedAt = useRef(0);
  return () => {
    if (Date.now() - reportedAt.current < TYPING_INTERVAL_MS) return;
    reportedAt.current = Date.now();
    void emitChatEvent(socket, 'typing', { threadId });
  };
}
