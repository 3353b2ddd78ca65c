import { ApiError, signOut } from '@varanda/api';
import type { SecureStorage } from '@/platform/services';

/** The tokens of sessions that ended on this device and are still valid on the server. */
const PENDING_KEY = 'pendingRevocations';

async function listPendingTokens(storage: SecureStorage): Promise<string[]> {
  return JSON.parse((await storage.getItem(PENDING_KEY)) ?? '[]');
}

export async function enqueueRevocation(storage: SecureStorage, token: string): Promise<void> {
  const tokens = await listPendingTokens(storage);
  await storage.setItem(PENDING_KEY, JSON.stringify([...tokens, token]));
}

async function revokeToken(token: string): Promise<void> {
  try {
    await signOut({ headers: { Authorization: `Bearer ${token}` } });
  } catch (error) {
    const isAlreadyRevoked = error instanceof ApiError && error.status === 401;
    if (!isAlreadyRevoked) throw error;
  }
}

/** Revokes the queued tokens in order. It rejects at the first failure and keeps the rest. */
export async function revokePendingTokens(storage: SecureStorage): Promise<void> {
  for (const token of await listPendingTokens(storage)) {
    await revokeToken(token);
    const remaining = (await listPendingTokens(storage)).filter((other) => other !== token);
    await storage.setItem(PENDING_KEY, JSON.stringify(remaining));
  }
}
