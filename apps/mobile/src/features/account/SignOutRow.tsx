import { useSignOut } from '@varanda/api';
import { Button, ListRow, Text } from '@varanda/ui';
import { AppSheet, useSheet } from '@/components/sheets';
import { SKIP_REFETCH } from '@/data/queryClient';
import { useSession } from '@/session/SessionProvider';
import { t } from './messages';

export function SignOutRow() {
  const sheet = useSheet();
  const { endSession } = useSession();
  // The device forgets its token even if the server cannot be reached to revoke it.
  const signOut = useSignOut({ mutation: { ...SKIP_REFETCH.mutation, onSettled: endSession } });
  return (
    <>
      <ListRow icon="log-out" tone="neutral" title={t('signOut')} onPress={sheet.open} />
      <AppSheet {...sheet} title={t('signOutTitle')}>
        <Text color="textMuted">{t('signOutText')}</Text>
        <Button label={t('signOut')} isBusy={signOut.isPending} onPress={() => signOut.mutate()} />
      </AppSheet>
    </>
  );
}
