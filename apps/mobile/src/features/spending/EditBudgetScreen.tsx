import { type AnnualBudget, useGetBudget, useSaveBudget } from '@varanda/api';
import { SaveBudgetBody } from '@varanda/api/validation';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { FormMoney } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryScreen } from '@/components/QueryScreen';
import { goBack } from '@/components/ScreenHeader';
import { tCommon } from '@/i18n/common';
import { formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { BudgetCard } from './BudgetCard';
import { getCategoryLabel } from './categories';
import { t } from './messages';

function BudgetForm({ budget: { year, totalCents, lines } }: { budget: AnnualBudget }) {
  const condoId = useCondo().id;
  const save = useSaveBudget({ mutation: { onSuccess: goBack } });
  const form = useAppForm(SaveBudgetBody, {
    year,
    entries: lines.map(({ category, amountCents, suggestedCents }) => ({
      category,
      amountCents: totalCents > 0 ? amountCents : suggestedCents,
    })),
  });
  const entries = useWatch({ control: form.control, name: 'entries' });
  return (
    <FormScreen
      title={t('editBudget')}
      form={form}
      mutation={save}
      submitLabel={tCommon('save')}
      onSubmit={(data) => save.mutate({ condoId, data })}
    >
      <BudgetCard
        year={year}
        totalCents={entries.reduce((sum, entry) => sum + entry.amountCents, 0)}
      />
      {lines.map(({ category, suggestedCents }, index) => (
        <FormMoney
          key={category}
          control={form.control}
          name={`entries.${index}.amountCents`}
          label={getCategoryLabel(category)}
          hint={
            suggestedCents > 0 ? t('lastYear', { amount: formatMoney(suggestedCents) }) : undefined
          }
        />
      ))}
    </FormScreen>
  );
}

export function EditBudgetScreen() {
  const year = Number(useLocalSearchParams<{ year?: string }>().year) || new Date().getFullYear();
  const query = useGetBudget(useCondo().id, { year });
  return (
    <QueryScreen title={t('editBudget')} query={query}>
      {(budget) => <BudgetForm budget={budget} />}
    </QueryScreen>
  );
}
