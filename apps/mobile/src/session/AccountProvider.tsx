import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Profile, updateProfile } from '@varanda/api';
import { Image } from 'expo-image';
import { createContext, type ReactNode, use, useEffect, useMemo, useRef } from 'react';
import { queryClient, refetchProfile } from '@/data/queryClient';
import { useStoredState } from '@/data/useStoredState';
import { language } from '@/i18n/messages';
import { groupByCondo, type UserCondo } from './condos';

interface Account {
  profile: Profile;
  condos: UserCondo[];
  /** The selected condo; undefined for an account that has none. */
  condo: UserCondo | undefined;
  selectCondo: (condoId: string) => void;
}

const AccountContext = createContext<Account | null>(null);

/** Detail queries are keyed by their own id, so everything except the profile is dropped. */
async function clearCondoData(condoIds: string[]): Promise<void> {
  void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== '/me' });
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => condoIds.some((id) => key.includes(id))));
  await Image.clearDiskCache();
}

export function AccountProvider({ profile, children }: { profile: Profile; children: ReactNode }) {
  const [selectedId, selectCondo, isLoaded] = useStoredState('varanda.condoId', '');
  const condos = useMemo(() => groupByCondo(profile.memberships), [profile.memberships]);
  const previousActiveIds = useRef<string[]>([]);

  useEffect(() => {
    const activeIds = condos.filter((condo) => !condo.isPending).map((condo) => condo.id);
    const lostIds = previousActiveIds.current.filter((id) => !activeIds.includes(id));
    previousActiveIds.current = activeIds;
    if (lostIds.length > 0) void clearCondoData(lostIds);
  }, [condos]);

  // The server writes pushes and documents in the profile's language. A failure retries at launch.
  useEffect(() => {
    if (profile.language !== language) updateProfile({ language }).then(refetchProfile, () => {});
  }, [profile.language]);

  const account = useMemo(() => {
    const condo =
      condos.find(({ id }) => id === selectedId) ??
      condos.find(({ isPending }) => !isPending) ??
      condos[0];
    return { profile, condos, condo, selectCondo };
  }, [profile, condos, selectedId, selectCondo]);

  return isLoaded && <AccountContext value={account}>{children}</AccountContext>;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountProvider');
  return account;
}

/** The selected condo, in a screen whose route is wrapped in `requireCondo`. */
export function useCondo(): UserCondo {
  const { condo } = useAccount();
  if (!condo) throw new Error('useCondo requires a route wrapped in requireCondo');
  return condo;
}
