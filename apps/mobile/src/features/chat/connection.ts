import { focusManager } from '@tanstack/react-query';
import type {
  ChatAcknowledgement,
  MessagePayload,
  ReceiptPayload,
  ThreadPayload,
} from '@varanda/api';
import { useState, useSyncExternalStore } from 'react';
import type { Socket } from 'socket.io-client';
import { useSocket, useSocketEvent } from '@/data/socket';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

interface ClientEvents {
  join: ThreadPayload;
  message: MessagePayload;
  typing: ThreadPayload;
  delivered: ReceiptPayload;
  read: ReceiptPayload;
}

/** Resolves with the server's acknowledgement, or with null on a disconnection or timeout. */
export async function emitChatEvent<Name extends keyof ClientEvents>(
  socket: Socket,
  name: Name,
  payload: ClientEvents[Name],
): Promise<ChatAcknowledgement | null> {
  if (!socket.connected) return null;
  return socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck<string>(name, payload)
    .catch(() => null);
}

export function useIsConnected(): boolean {
  const [isConnected, setIsConnected] = useState(useSocket().connected);
  useSocketEvent('connect', () => setIsConnected(true));
  useSocketEvent('disconnect', () => setIsConnected(false));
  return isConnected;
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
