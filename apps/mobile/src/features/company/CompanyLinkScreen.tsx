import {
  type CompanyContact,
  type ReceivedLinkRequest,
  useApproveLinkRequest,
  useDeclineLinkRequest,
  useGetCompanyLink,
  useUnlinkCompany,
} from '@varanda/api';
import { Button, Callout, Card, Column, Divider, EmptyState, ListRow, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { DecisionButtons } from '@/components/DecisionButtons';
import { PersonAvatar } from '@/components/PersonAvatar';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { showSuccessToast } from '@/components/toast';
import { useCondo } from '@/session/AccountProvider';
import { CompanyHeading } from './CompanyHeading';
import { t } from './messages';

function Contact({ company }: { company: CompanyContact }) {
  return (
    <Column gap="none">
      <CompanyHeading {...company} />
      <Divider />
      <ListRow
        leading={<PersonAvatar person={company.owner} />}
        title={company.owner.name}
        subtitle={company.ownerEmail}
      />
    </Column>
  );
}

function RequestCard({ request }: { request: ReceivedLinkRequest }) {
  const sheet = useSheet();
  const decline = useDeclineLinkRequest();
  const approve = useApproveLinkRequest({
    mutation: {
      onSuccess() {
        sheet.onClose();
        showSuccessToast(t('linked'));
      },
    },
  });
  const variables = { requestId: request.id };
  return (
    <Card gap="sm">
      <Callout tone="info" text={t('asksToLink')} />
      <Contact company={request} />
      <DecisionButtons
        decline={{
          label: t('decline'),
          mutation: decline,
          onPress: () => decline.mutate(variables),
        }}
        accept={{ label: t('accept'), onPress: sheet.open }}
      />
      <ConfirmSheet
        {...sheet}
        title={t('linkTitle', { company: request.name })}
        text={t('accessText')}
        confirmLabel={t('linkCompany')}
        mutation={approve}
        onConfirm={() => approve.mutate(variables)}
      >
        <Callout tone="warning" text={t('verifyText')} />
      </ConfirmSheet>
    </Card>
  );
}

function LinkedCompany({ company }: { company: CompanyContact }) {
  const condo = useCondo();
  const sheet = useSheet();
  const unlink = useUnlinkCompany({
    mutation: {
      onSuccess() {
        sheet.onClose();
        showSuccessToast(t('unlinked'));
        if (condo.role === 'company_staff') router.dismissTo('/company');
      },
    },
  });
  return (
    <Card gap="sm">
      <Contact company={company} />
      <Text color="textMuted">{t('accessText')}</Text>
      <Button compact variant="danger" icon="unlink" label={t('unlink')} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet}
        isDestructive
        title={t('unlinkTitle', { condo: condo.name })}
        text={t('unlinkText', { company: company.name })}
        confirmLabel={t('unlink')}
        mutation={unlink}
        onConfirm={() => unlink.mutate({ condoId: condo.id })}
      />
    </Card>
  );
}

/** The selected condo's side of a link: consent to a company, or unlink from it. */
export function CompanyLinkScreen() {
  const query = useGetCompanyLink(useCondo().id);
  return (
    <Screen title={t('administrationCompany')}>
      <QueryBoundary query={query} skeleton="cards">
        {({ company, requests }) => {
          if (company) return <LinkedCompany company={company} />;
          if (requests.length > 0) {
            return requests.map((request) => <RequestCard key={request.id} request={request} />);
          }
          return (
            <EmptyState
              icon="business"
              title={t('notLinked')}
              text={t('notLinkedText')}
              action={{ label: t('showInviteCode'), onPress: () => router.push('/invite') }}
            />
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
