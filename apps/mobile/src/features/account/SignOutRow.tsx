import { Button, ListRow, Text } from '@varanda/ui';
import { AppSheet, useSheet } from '@/components/sheets';
import { useSession } from '@/session/SessionProvider';
import { t } from './messages';

export function SignOutRow() {
  const sheet = useSheet();
  const { signOut } = useSession();
  return (
    <>
      <ListRow icon="log-out" tone="neutral" title={t('signOut')} onPress={sheet.open} />
      <AppSheet {...sheet} title={t('signOutTitle')}>
        <Text color="textMuted">{t('signOutText')}</Text>
        <Button label={t('signOut')} onPress={signOut} />
      </AppSheet>
    </>
  );
}
