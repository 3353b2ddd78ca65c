import {
  type ExpenseDetail,
  useConfirmExpenseDraft,
  useListExpenseDrafts,
  useRecordExpense,
} from '@varanda/api';
import { IconButton } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '@/components/QueryScreen';
import { goBack } from '@/components/ScreenHeader';
import { showSuccessToast } from '@/components/toast';
import { formatApiDate } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { ExpenseForm } from './ExpenseForm';
import { t } from './messages';

function openRecordedExpense({ id }: ExpenseDetail) {
  showSuccessToast(t('recorded'));
  router.replace(`/expenses/${id}`);
}

export function NewExpenseScreen() {
  const condoId = useCondo().id;
  const record = useRecordExpense({ mutation: { onSuccess: openRecordedExpense } });
  return (
    <ExpenseForm
      mutation={record}
      onSubmit={(data) => record.mutate({ condoId, data })}
      actions={
        <IconButton
          icon="cloud-upload-outline"
          label={t('importFile')}
          onPress={() => router.replace('/expenses/import')}
        />
      }
    />
  );
}

export function ConfirmDraftScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const condo = useCondo();
  const today = formatApiDate(new Date(), condo.timeZone);
  const query = useListExpenseDrafts(condo.id);
  const confirm = useConfirmExpenseDraft({
    mutation: {
      onSuccess() {
        showSuccessToast(t('recorded'));
        goBack();
      },
    },
  });
  return (
    <QueryScreen title={t('confirmDraft')} query={query}>
      {({ items }) => {
        const draft = items.find((item) => item.id === id);
        return (
          <ExpenseForm
            title={t('confirmDraft')}
            initialValues={{
              ...draft,
              isRecurring: true,
              date: draft && draft.date < today ? draft.date : today,
            }}
            mutation={confirm}
            onSubmit={(data) => confirm.mutate({ expenseId: id, data })}
          />
        );
      }}
    </QueryScreen>
  );
}
