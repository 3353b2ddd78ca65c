import { IconButton } from '@varanda/ui';
import { router } from 'expo-router';
import { useAccount } from '@/session/AccountProvider';
import { tTabs } from '@/session/HomeTabs';

/** Leads to More while the tab bar is hidden, which it is for a pending membership. */
export function MoreButton() {
  if (!useAccount().condo?.isPending) return null;
  return (
    <IconButton
      icon="grid-outline"
      label={tTabs('more')}
      onPress={() => router.navigate('/more')}
    />
  );
}
