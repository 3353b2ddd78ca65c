import { useGetProfile } from '@varanda/api';
import { useColors } from '@varanda/ui';
import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState } from 'react';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { SocketProvider } from '@/data/socket';
import { ProfileSetupScreen } from '@/features/account/ProfileSetupScreen';
import { AccountProvider } from './AccountProvider';
import { BackgroundServices } from './BackgroundServices';
import { saveEntryLink } from './entryLink';
import { useSession } from './SessionProvider';

function AccountStack() {
  const query = useGetProfile();
  const contentStyle = { backgroundColor: useColors().background };
  if (!query.data) {
    return (
      <Screen title="Varanda" isTab>
        <QueryBoundary query={query} skeleton="cards">
          {() => null}
        </QueryBoundary>
      </Screen>
    );
  }
  return (
    <AccountProvider profile={query.data}>
      {query.data.name && query.data.roleDefault ? (
        <>
          <Stack screenOptions={{ headerShown: false, contentStyle }} />
          <BackgroundServices />
        </>
      ) : (
        <ProfileSetupScreen />
      )}
    </AccountProvider>
  );
}

export function SignedInLayout() {
  const { token } = useSession();
  const href = useUnstableGlobalHref();
  // Only a link opened while signed out is resumed, not the screen that the user signed out from.
  const [entryLink] = useState(token ? null : href);
  useEffect(() => {
    if (entryLink) saveEntryLink(entryLink);
  }, [entryLink]);

  if (!token) return <Redirect href="/welcome" />;
  return (
    <SocketProvider key={token} token={token}>
      <AccountStack />
    </SocketProvider>
  );
}
