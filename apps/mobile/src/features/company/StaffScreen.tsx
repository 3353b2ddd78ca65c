import {
  type StaffLine,
  useDeleteCompany,
  useGetCompanyTeam,
  useInviteStaff,
  useRemoveStaff,
  useWithdrawStaffInvitation,
} from '@varanda/api';
import { InviteStaffBody } from '@varanda/api/validation';
import { Badge, Button, IconButton, ListGroup, ListRow, Section, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { PersonAvatar } from '@/components/PersonAvatar';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { showSuccessToast } from '@/components/toast';
import { useIsOnline } from '@/data/connectivity';
import { tCommon } from '@/i18n/common';
import { useAccount } from '@/session/AccountProvider';
import { CompanyHeading } from './CompanyHeading';
import { t } from './messages';
import type { CompanyProps } from './requireCompany';

function InviteButton({ company }: CompanyProps) {
  const sheet = useSheet();
  const form = useAppForm(InviteStaffBody, { email: '' });
  const invite = useInviteStaff({
    mutation: {
      onSuccess() {
        sheet.onClose();
        form.reset();
        showSuccessToast(t('invitationSent'));
      },
    },
  });
  return (
    <>
      <Button icon="person-add" label={t('inviteStaff')} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet}
        title={t('inviteStaff')}
        text={t('accessText')}
        confirmLabel={t('sendInvitation')}
        mutation={invite}
        onConfirm={form.handleSubmit((data) => invite.mutate({ companyId: company.id, data }))}
      >
        <FormText
          control={form.control}
          name="email"
          label={t('email')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </ConfirmSheet>
    </>
  );
}

function RemoveButton({ company, person }: CompanyProps & Pick<StaffLine, 'person'>) {
  const sheet = useSheet();
  const remove = useRemoveStaff({ mutation: { onSuccess: sheet.onClose } });
  const label = t('removeName', { name: person.name });
  return (
    <>
      <IconButton plain icon="person-remove-outline" label={label} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet}
        isDestructive
        title={label}
        text={t('removeText')}
        confirmLabel={tCommon('remove')}
        mutation={remove}
        onConfirm={() => remove.mutate({ companyId: company.id, userId: person.id })}
      />
    </>
  );
}

/** The owner deletes the company; anyone else leaves it. */
function ExitButton({ company, isOwner }: CompanyProps & { isOwner: boolean }) {
  const sheet = useSheet();
  const userId = useAccount().profile.id;
  const options = { mutation: { onSuccess: () => router.dismissTo('/company') } };
  const leave = useRemoveStaff(options);
  const deletion = useDeleteCompany(options);
  const mutation = isOwner ? deletion : leave;
  const label = t(isOwner ? 'deleteCompany' : 'leave');
  const variables = { companyId: company.id, userId };
  return (
    <>
      <Button variant="plain" compact label={label} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet}
        isDestructive
        title={label}
        text={t(isOwner ? 'deleteText' : 'leaveText')}
        confirmLabel={label}
        mutation={mutation}
        onConfirm={() => mutation.mutate(variables)}
      />
    </>
  );
}

/** An address has no spaces to wrap at, so a long one is truncated. */
function EmailLine({ email }: { email: string }) {
  return (
    <Text variant="caption" color="textMuted" numberOfLines={1}>
      {email}
    </Text>
  );
}

export function StaffScreen({ company }: CompanyProps) {
  const isOwner = useAccount().profile.id === company.ownerUserId;
  const query = useGetCompanyTeam(company.id);
  const isOnline = useIsOnline();
  const withdraw = useWithdrawStaffInvitation();
  return (
    <Screen title={t('staff')} footer={isOwner && <InviteButton company={company} />}>
      <ListGroup>
        <CompanyHeading {...company} />
      </ListGroup>
      <Text variant="caption" color="textMuted">
        {t('staffText')}
      </Text>
      <QueryBoundary query={query}>
        {({ staff, invitations }) => (
          <>
            <ListGroup>
              {staff.map(({ person, email }) => (
                <ListRow
                  key={person.id}
                  leading={<PersonAvatar person={person} />}
                  title={person.name}
                  isTrailingFixed={person.id !== company.ownerUserId}
                  trailing={
                    person.id === company.ownerUserId ? (
                      <Badge label={t('owner')} />
                    ) : (
                      isOwner && <RemoveButton company={company} person={person} />
                    )
                  }
                >
                  <EmailLine email={email} />
                </ListRow>
              ))}
            </ListGroup>
            {invitations.length > 0 && (
              <Section title={t('invited')}>
                <ListGroup>
                  {invitations.map(({ id, email }) => (
                    <ListRow
                      key={id}
                      icon="mail"
                      tone="neutral"
                      title={t('awaitingAnswer')}
                      isTrailingFixed
                      trailing={
                        isOwner && (
                          <IconButton
                            plain
                            icon="close"
                            label={t('withdraw', { name: email })}
                            disabled={withdraw.isPending || !isOnline}
                            onPress={() =>
                              withdraw.mutate({ companyId: company.id, invitationId: id })
                            }
                          />
                        )
                      }
                    >
                      <EmailLine email={email} />
                    </ListRow>
                  ))}
                </ListGroup>
              </Section>
            )}
            <ExitButton company={company} isOwner={isOwner} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
