import { useGetProfile, useLeaveMembership } from '@varanda/api';
import { Badge, EmptyState, ListGroup, ListRow } from '@varanda/ui';
import { Screen } from '@/components/Screen';
import { useTabHeader } from '@/components/TabScreen';
import { SignOutRow } from '@/features/account/SignOutRow';
import { useCondo } from '@/session/AccountProvider';
import { describeMembership } from './describeMembership';
import { t } from './messages';

// The socket announces the approval; polling covers a socket that cannot connect.
const POLL_INTERVAL_MS = 10_000;

export function AwaitingApprovalScreen() {
  const { memberships } = useCondo();
  const leave = useLeaveMembership();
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
          onPress={() => memberships.map(({ id }) => leave.mutate({ membershipId: id }))}
        />
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
}
