import { useListLinkRequests, useRequestLink, useWithdrawLinkRequest } from '@varanda/api';
import { RequestLinkBody } from '@varanda/api/validation';
import { Avatar, IconButton, ListGroup, ListRow, Section } from '@varanda/ui';
import { FormScreen } from '@/components/form/FormScreen';
import { FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryBoundary } from '@/components/QueryBoundary';
import { showSuccessToast } from '@/components/toast';
import { useIsOnline } from '@/data/connectivity';
import { formatDate } from '@/i18n/format';
import { t } from './messages';
import type { CompanyProps } from './requireCompany';

export function LinkCondoScreen({ company: { id: companyId } }: CompanyProps) {
  const query = useListLinkRequests(companyId);
  const form = useAppForm(RequestLinkBody, { inviteCode: '' });
  const isOnline = useIsOnline();
  const withdraw = useWithdrawLinkRequest();
  const request = useRequestLink({
    mutation: {
      onSuccess() {
        form.reset();
        showSuccessToast(t('requestSent'));
      },
    },
  });
  return (
    <FormScreen
      title={t('linkCondo')}
      form={form}
      mutation={request}
      submitLabel={t('askManager')}
      onSubmit={(data) => request.mutate({ companyId, data })}
    >
      <FormText
        control={form.control}
        name="inviteCode"
        label={t('inviteCode')}
        hint={t('inviteCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <QueryBoundary query={query}>
        {({ items }) =>
          items.length > 0 && (
            <Section title={t('awaitingConsent')}>
              <ListGroup>
                {items.map(({ id, condoName, createdAt }) => (
                  <ListRow
                    key={id}
                    leading={<Avatar name={condoName} />}
                    title={condoName}
                    subtitle={t('askedOn', { date: formatDate(createdAt, 'day') })}
                    isTrailingFixed
                    trailing={
                      <IconButton
                        plain
                        icon="close"
                        label={t('withdraw', { name: condoName })}
                        disabled={withdraw.isPending || !isOnline}
                        onPress={() => withdraw.mutate({ companyId, requestId: id })}
                      />
                    }
                  />
                ))}
              </ListGroup>
            </Section>
          )
        }
      </QueryBoundary>
    </FormScreen>
  );
}
