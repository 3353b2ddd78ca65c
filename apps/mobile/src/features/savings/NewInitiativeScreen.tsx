import { type ExpenseCategory, useStartInitiative, useSuggestBaseline } from '@varanda/api';
import { StartInitiativeBody } from '@varanda/api/validation';
import { Callout, Field } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { FormMoney, FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { MonthStepper } from '@/components/MonthStepper';
import { FormCategory } from '@/features/spending/FormCategory';
import { formatApiMonth, formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

type Params = { title?: string; category?: ExpenseCategory; ideaId?: string; alertId?: string };

export function NewInitiativeScreen() {
  const condoId = useCondo().id;
  const form = useAppForm(StartInitiativeBody, {
    title: '',
    ...useLocalSearchParams<Params>(),
    firstMonth: formatApiMonth(new Date()),
  });
  const { control } = form;
  const [category, firstMonth] = useWatch({ control, name: ['category', 'firstMonth'] });
  const suggestion = useSuggestBaseline(
    condoId,
    { category, firstMonth },
    { query: { enabled: Boolean(category) } },
  ).data;
  const start = useStartInitiative({
    mutation: { onSuccess: ({ id }) => router.replace(`/savings/initiatives/${id}`) },
  });

  useEffect(() => {
    if (suggestion && !form.getFieldState('baselineCents').isDirty) {
      form.resetField('baselineCents', { defaultValue: suggestion.averageCents });
    }
  }, [suggestion, form]);

  return (
    <FormScreen
      title={t('startInitiative')}
      form={form}
      mutation={start}
      submitLabel={t('startMeasuring')}
      onSubmit={(data) => start.mutate({ condoId, data })}
    >
      <FormText
        control={control}
        name="title"
        label={t('title')}
        placeholder={t('titlePlaceholder')}
      />
      <FormCategory control={control} name="category" />
      <Field label={t('firstMonth')}>
        <MonthStepper value={firstMonth} onChange={(month) => form.setValue('firstMonth', month)} />
      </Field>
      <FormMoney
        control={control}
        name="baselineCents"
        label={t('monthlyBaseline')}
        hint={
          suggestion?.monthCount
            ? t('baselineHint', {
                count: suggestion.monthCount,
                amount: formatMoney(suggestion.averageCents),
              })
            : undefined
        }
        large
      />
      <Callout text={t('overlapText')} />
    </FormScreen>
  );
}
