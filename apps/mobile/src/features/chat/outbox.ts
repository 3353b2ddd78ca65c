import AsyncStorage from '@react-native-async-storage/async-storage';
import type { MessagePayload } from '@varanda/api';
import { randomUUID } from 'expo-crypto';
import { useSyncExternalStore } from 'react';

const STORAGE_KEY = 'varanda.outbox';

/** A message that the server has not acknowledged. `errorCode` is set if it was refused. */
export interface OutboxEntry extends Required<MessagePayload> {
  errorCode?: string;
}

const listeners = new Set<() => void>();
let entries: OutboxEntry[] = [];
// While false, a write would overwrite the stored entries or outlive the session.
let isOpen = false;

function setEntries(changed: OutboxEntry[]): void {
  entries = changed;
  if (isOpen) void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(entries));
  for (const listener of listeners) listener();
}

/** Loads the stored entries. The returned function drops them from memory. */
export function openOutbox(): () => void {
  let isClosed = false;
  void AsyncStorage.getItem(STORAGE_KEY).then((json) => {
    if (isClosed) return;
    isOpen = true;
    setEntries([...JSON.parse(json ?? '[]'), ...entries]);
  });
  return () => {
    isClosed = true;
    isOpen = false;
    setEntries([]);
  };
}

export function enqueueMessage(threadId: string, text: string): void {
  setEntries([...entries, { threadId, text, clientId: randomUUID() }]);
}

export function removeEntry(clientId: string): void {
  setEntries(entries.filter((entry) => entry.clientId !== clientId));
}

/** Marks an entry as refused, or queues it again if `errorCode` is undefined. */
export function setEntryError(clientId: string, errorCode: string | undefined): void {
  setEntries(
    entries.map((entry) => (entry.clientId === clientId ? { ...entry, errorCode } : entry)),
  );
}

function subscribeToOutbox(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useOutbox(): OutboxEntry[] {
  return useSyncExternalStore(subscribeToOutbox, () => entries);
}
