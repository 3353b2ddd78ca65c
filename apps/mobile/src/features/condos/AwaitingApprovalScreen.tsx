import { useMutation } from '@tanstack/react-query';
import { leaveMembership, useGetProfile } from '@varanda/api';
import { Badge, EmptyState, ListGroup, ListRow } from '@varanda/ui';
import { router } from 'expo-router';
import { Screen } from '@/components/Screen';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { useTabHeader } from '@/components/TabScreen';
import { t as tAccount } from '@/features/account/messages';
import { SignOutRow } from '@/features/account/SignOutRow';
import { useCondo } from '@/session/AccountProvider';
import { describeMembership } from './describeMembership';
import { t } from './messages';

// The socket announces the approval; polling covers a socket that cannot connect.
const POLL_INTERVAL_MS = 10_000;

export function AwaitingApprovalScreen() {
  const { name, memberships } = useCondo();
  const sheet = useSheet();
  const withdraw = useMutation({
    mutationFn: () => Promise.all(memberships.map(({ id }) => leaveMembership(id))),
    onSuccess: sheet.onClose,
  });
  useGetProfile({ query: { refetchInterval: POLL_INTERVAL_MS } });
  return (
    <Screen {...useTabHeader('Varanda')}>
      <EmptyState
        icon="hourglass"
        tone="warning"
        title={t('awaitingApproval')}
        text={t('awaitingText')}
      >
        {memberships.map((membership) => (
          <Badge key={membership.id} icon="home" label={describeMembership(membership)} />
        ))}
      </EmptyState>
      <ListGroup>
        <ListRow
          icon="close-circle"
          tone="neutral"
          title={t('withdrawRequest')}
          onPress={sheet.open}
        />
        <ListRow
          icon="shield-checkmark"
          tone="neutral"
          title={tAccount('privacy')}
          onPress={() => router.push('/privacy')}
        />
        <SignOutRow />
      </ListGroup>
      <ConfirmSheet
        {...sheet}
        title={t('withdrawTitle')}
        text={t('withdrawText', { name })}
        confirmLabel={t('withdrawRequest')}
        isDestructive
        mutation={withdraw}
        onConfirm={() => withdraw.mutate()}
      />
    </Screen>
  );
}
