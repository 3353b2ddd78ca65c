import AsyncStorage from '@react-native-async-storage/async-storage';
import { http } from '@varanda/api';
import { Image } from 'expo-image';
import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { useIsOnline } from '@/data/connectivity';
import { setBearerToken } from '@/data/http';
import { queryClient } from '@/data/queryClient';
import { type FileService, useServices } from '@/platform/services';
import { enqueueRevocation, revokePendingTokens } from './revocations';

const TOKEN_KEY = 'varanda.token';

interface Session {
  token: string | null;
  startSession: (token: string) => Promise<void>;
  /** Forgets the token and everything stored on the device for its user. */
  endSession: () => Promise<void>;
  /** Ends the session here at once, and on the server as soon as it can be reached. */
  signOut: () => Promise<void>;
}

const SessionContext = createContext<Session | null>(null);

async function clearUserData(files: FileService): Promise<void> {
  queryClient.clear();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith('varanda.')));
  await Image.clearDiskCache();
  await files.clearDownloads();
}

export function SessionProvider({ children }: { children: ReactNode }) {
  const { secureStorage, files } = useServices();
  const isOnline = useIsOnline();
  // Undefined until secure storage has been read.
  const [token, setToken] = useState<string | null>();

  const actions = useMemo(() => {
    function applyToken(value: string | null) {
      setBearerToken(value);
      setToken(value);
    }
    return {
      // Android's keystore can fail to decrypt; the user then signs in again.
      restoreSession: () =>
        secureStorage.getItem(TOKEN_KEY).then(applyToken, () => applyToken(null)),
      async startSession(value: string) {
        await clearUserData(files);
        await secureStorage.setItem(TOKEN_KEY, value);
        applyToken(value);
      },
      async endSession() {
        applyToken(null);
        await secureStorage.removeItem(TOKEN_KEY);
        await clearUserData(files);
      },
    };
  }, [secureStorage, files]);

  useEffect(() => void actions.restoreSession(), [actions]);

  useEffect(() => {
    const interceptorId = http.interceptors.response.use(undefined, (error) => {
      const isOwnToken = error.config?.headers.Authorization === `Bearer ${token}`;
      if (isOwnToken && error.response?.data?.code === 'session_invalid') void actions.endSession();
      throw error;
    });
    return () => http.interceptors.response.eject(interceptorId);
  }, [token, actions]);

  // A failed revocation is repeated at the next launch, reconnection or change of session.
  useEffect(() => {
    if (isOnline && token !== undefined) revokePendingTokens(secureStorage).catch(() => {});
  }, [isOnline, token, secureStorage]);

  async function signOut() {
    if (token) await enqueueRevocation(secureStorage, token);
    await actions.endSession();
  }

  if (token === undefined) return null;
  return <SessionContext value={{ token, signOut, ...actions }}>{children}</SessionContext>;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider');
  return session;
}
