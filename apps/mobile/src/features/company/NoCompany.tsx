import {
  type ReceivedInvitation,
  useAcceptStaffInvitation,
  useDeclineStaffInvitation,
} from '@varanda/api';
import { Card, EmptyState, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { DecisionButtons } from '@/components/DecisionButtons';
import { useAccount } from '@/session/AccountProvider';
import { CompanyHeading } from './CompanyHeading';
import { t } from './messages';

function InvitationCard({ invitation }: { invitation: ReceivedInvitation }) {
  const accept = useAcceptStaffInvitation();
  const decline = useDeclineStaffInvitation();
  const variables = { invitationId: invitation.id };
  return (
    <Card gap="sm">
      <CompanyHeading name={invitation.companyName} taxId={invitation.taxId} />
      <Text color="textMuted">{t('invitedYou')}</Text>
      <DecisionButtons
        decline={{
          label: t('decline'),
          mutation: decline,
          onPress: () => decline.mutate(variables),
        }}
        accept={{ label: t('accept'), mutation: accept, onPress: () => accept.mutate(variables) }}
      />
    </Card>
  );
}

export function NoCompany({ invitations }: { invitations: ReceivedInvitation[] }) {
  const { email } = useAccount().profile;
  return (
    <>
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <EmptyState
        icon="business"
        title={t('welcome')}
        text={t('welcomeText', { email })}
        action={{ label: t('createCompany'), onPress: () => router.push('/company/new') }}
      />
    </>
  );
}
