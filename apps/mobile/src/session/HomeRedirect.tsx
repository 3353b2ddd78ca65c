import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from './AccountProvider';
import { takeEntryLink } from './entryLink';

const HOME_ROUTES = {
  resident: '/feed',
  manager: '/feed',
  company: '/company',
  provider: '/provider/quotes',
} as const;

/** Opens the home of the user's role, and on top of it the link that they came for. */
export function HomeRedirect() {
  const { profile } = useAccount();
  const openHome = useEffectEvent(() => {
    router.replace(HOME_ROUTES[profile.roleDefault ?? 'resident']);
    const link = takeEntryLink();
    if (link) router.push(link);
  });
  useEffect(() => openHome(), []);
  return null;
}
