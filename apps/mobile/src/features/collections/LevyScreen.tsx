import { type LevyInput, type LevyPreview, useIssueLevy, usePreviewLevy } from '@varanda/api';
import { IssueLevyBody } from '@varanda/api/validation';
import { Amount, Card, Column, DetailRow, Section, Text } from '@varanda/ui';
import { DiscardGuard } from '@/components/form/FormScreen';
import { FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { VirtualList } from '@/components/PagedList';
import { Screen, ScreenFrame } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { SubmitButton } from '@/components/SubmitButton';
import { showSuccessToast } from '@/components/toast';
import { SKIP_REFETCH } from '@/data/queryClient';
import { FeeShareRow } from '@/features/billing/FeeShareRow';
import { formatDate, formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { getDefaultDueDate } from './defaults';
import { InstallmentFields } from './InstallmentFields';
import { t } from './messages';

function LevyReview({ levy, preview }: { levy: LevyInput; preview: LevyPreview }) {
  return (
    <VirtualList
      items={preview.shares}
      getKey={(share) => share.unitId}
      renderItem={(share) => <FeeShareRow share={{ ...share, previousCents: null }} />}
      header={
        <>
          <Card>
            <Column gap="none">
              <Text variant="caption" color="textMuted">
                {levy.title}
              </Text>
              <Amount value={formatMoney(levy.totalCents)} />
            </Column>
            {preview.installments.map(({ dueDate, amountCents }) => (
              <DetailRow
                key={dueDate}
                label={formatDate(dueDate)}
                value={formatMoney(amountCents)}
              />
            ))}
          </Card>
          <Section title={t('firstInstallment')} />
        </>
      }
    />
  );
}

export function LevyScreen() {
  const condoId = useCondo().id;
  const form = useAppForm(IssueLevyBody, {
    title: '',
    installmentCount: 1,
    firstDueDate: getDefaultDueDate(),
  });
  const preview = usePreviewLevy(SKIP_REFETCH);
  const issue = useIssueLevy({
    mutation: {
      onSuccess() {
        showSuccessToast(t('levyIssued'));
        goBack();
      },
    },
  });
  const submit = form.handleSubmit((data) => preview.mutate({ condoId, data }));
  return (
    <>
      {preview.isSuccess ? (
        <ScreenFrame
          title={t('reviewLevy')}
          onBack={preview.reset}
          footer={
            <SubmitButton
              label={t('issueLevy', { amount: formatMoney(preview.variables.data.totalCents) })}
              mutation={issue}
              onPress={() => issue.mutate(preview.variables)}
            />
          }
        >
          <LevyReview levy={preview.variables.data} preview={preview.data} />
        </ScreenFrame>
      ) : (
        <Screen
          title={t('levy')}
          isForm
          footer={<SubmitButton label={t('reviewLevy')} mutation={preview} onPress={submit} />}
        >
          <FormText
            control={form.control}
            name="title"
            label={t('levyTitle')}
            placeholder={t('levyPlaceholder')}
            hint={t('levyHint')}
          />
          <InstallmentFields control={form.control} />
        </Screen>
      )}
      <DiscardGuard isActive={form.formState.isDirty && !issue.isPending && !issue.isSuccess} />
    </>
  );
}
