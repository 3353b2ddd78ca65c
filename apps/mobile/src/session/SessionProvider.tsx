import AsyncStorage from '@react-native-async-storage/async-storage';
import { http } from '@varanda/api';
import { Image } from 'expo-image';
import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { setBearerToken } from '@/data/http';
import { queryClient } from '@/data/queryClient';
import { useServices } from '@/platform/services';

const TOKEN_KEY = 'varanda.token';

interface Session {
  token: string | null;
  startSession: (token: string) => Promise<void>;
  /** Forgets the token and everything stored on the device for its user. */
  endSession: () => Promise<void>;
}

const SessionContext = createContext<Session | null>(null);

async function clearUserData(): Promise<void> {
  queryClient.clear();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith('varanda.')));
  await Image.clearDiskCache();
}

export function SessionProvider({ children }: { children: ReactNode }) {
  const { secureStorage } = useServices();
  // Undefined until secure storage has been read.
  const [token, setToken] = useState<string | null>();

  const actions = useMemo(() => {
    function applyToken(value: string | null) {
      setBearerToken(value);
      setToken(value);
    }
    return {
      restoreSession: async () => applyToken(await secureStorage.getItem(TOKEN_KEY)),
      async startSession(value: string) {
        await clearUserData();
        await secureStorage.setItem(TOKEN_KEY, value);
        applyToken(value);
      },
      async endSession() {
        applyToken(null);
        await secureStorage.removeItem(TOKEN_KEY);
        await clearUserData();
      },
    };
  }, [secureStorage]);

  useEffect(() => void actions.restoreSession(), [actions]);

  useEffect(() => {
    const interceptorId = http.interceptors.response.use(undefined, (error) => {
      const isOwnToken = error.config?.headers.Authorization === `Bearer ${token}`;
      if (isOwnToken && error.response?.data?.code === 'session_invalid') void actions.endSession();
      throw error;
    });
    return () => http.interceptors.response.eject(interceptorId);
  }, [token, actions]);

  if (token === undefined) return null;
  return <SessionContext value={{ token, ...actions }}>{children}</SessionContext>;
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider');
  return session;
}
