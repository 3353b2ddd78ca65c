import { router } from 'expo-router';
import { refetchProfile } from '@/data/queryClient';
import { useAccount } from '@/session/AccountProvider';

/** Returns a function that selects a condo and closes every screen of the previous one. */
export function useEnterCondo() {
  const { condos, selectCondo } = useAccount();
  return async (condoId: string) => {
    if (!condos.some(({ id }) => id === condoId)) await refetchProfile();
    selectCondo(condoId);
    router.dismissTo('/feed');
  };
}
