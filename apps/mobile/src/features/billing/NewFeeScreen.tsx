import { type FeeRunInput, useGetFeeDraft, useIssueFeeRun, usePreviewFeeRun } from '@varanda/api';
import { IssueFeeRunBody } from '@varanda/api/validation';
import { Field, StepIndicator } from '@varanda/ui';
import { addMonths, differenceInCalendarMonths, parseISO } from 'date-fns';
import { router } from 'expo-router';
import { DiscardGuard } from '@/components/form/FormScreen';
import { FormMoney, useField } from '@/components/form/fields';
import { FormDate } from '@/components/form/pickers';
import { useAppForm } from '@/components/form/useAppForm';
import { MonthStepper } from '@/components/MonthStepper';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { showSuccessToast } from '@/components/toast';
import { SKIP_REFETCH } from '@/data/queryClient';
import { formatApiDate } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { FeeReview } from './FeeReview';
import { t } from './messages';

export const FeeForm = IssueFeeRunBody.refine(
  ({ totalCents, reserveCents }) => reserveCents <= totalCents,
  {
    path: ['reserveCents'],
    error: t('reserveTooLarge'),
  },
);

function FeeWizard({ draft }: { draft: FeeRunInput }) {
  const condoId = useCondo().id;
  const form = useAppForm(FeeForm, draft);
  const { control } = form;
  const month = useField({ control, name: 'referenceMonth' });
  const preview = usePreviewFeeRun(SKIP_REFETCH);
  const issue = useIssueFeeRun({
    mutation: {
      onSuccess({ id }) {
        showSuccessToast(t('issued'));
        router.replace(`/fees/${id}`);
      },
    },
  });

  // The due date moves with the month.
  function changeMonth(value: string) {
    const shift = differenceInCalendarMonths(
      parseISO(value),
      parseISO(form.getValues('referenceMonth')),
    );
    form.setValue('dueDate', formatApiDate(addMonths(parseISO(form.getValues('dueDate')), shift)));
    month.onChange(value);
  }

  const submit = form.handleSubmit((data) => preview.mutate({ condoId, data }));
  const hasUnsavedInput = form.formState.isDirty && !issue.isPending && !issue.isSuccess;
  return (
    <>
      {preview.isSuccess ? (
        <FeeReview
          details={preview.variables.data}
          shares={preview.data.charges}
          mutation={issue}
          onIssue={() => issue.mutate(preview.variables)}
          onBack={preview.reset}
        />
      ) : (
        <Screen
          title={t('issueFee')}
          isForm
          footer={<SubmitButton label={t('reviewFee')} mutation={preview} onPress={submit} />}
        >
          <StepIndicator step={1} stepCount={3} />
          <FormMoney control={control} name="totalCents" label={t('total')} large />
          <FormMoney
            control={control}
            name="reserveCents"
            label={t('reservePart')}
            hint={t('reserveHint')}
          />
          <Field label={t('referenceMonth')}>
            <MonthStepper value={String(month.value)} onChange={changeMonth} />
          </Field>
          <FormDate control={control} name="dueDate" label={t('dueDate')} />
        </Screen>
      )}
      <DiscardGuard isActive={hasUnsavedInput} />
    </>
  );
}

export function NewFeeScreen() {
  const query = useGetFeeDraft(useCondo().id, { query: { gcTime: 0 } });
  return (
    <QueryScreen title={t('issueFee')} query={query}>
      {(draft) => <FeeWizard draft={draft} />}
    </QueryScreen>
  );
}
