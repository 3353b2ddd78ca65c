import { type ExpenseInput, useEditExpense, useGetExpense } from '@varanda/api';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { NoteSheet } from '@/components/NoteSheet';
import { QueryScreen } from '@/components/QueryScreen';
import { goBack } from '@/components/ScreenHeader';
import { tCommon } from '@/i18n/common';
import { ExpenseForm } from './ExpenseForm';
import { t } from './messages';

export function EditExpenseScreen() {
  const expenseId = useLocalSearchParams<{ id: string }>().id;
  const query = useGetExpense(expenseId);
  const [values, setValues] = useState<ExpenseInput>();
  const edit = useEditExpense({
    mutation: {
      onSuccess() {
        setValues(undefined);
        goBack();
      },
    },
  });
  return (
    <QueryScreen title={t('editExpense')} query={query}>
      {(expense) => (
        <>
          <ExpenseForm
            title={t('editExpense')}
            submitLabel={tCommon('continue')}
            initialValues={{ ...expense, receiptFileIds: expense.receipts.map(({ id }) => id) }}
            initialReceipts={expense.receipts}
            mutation={edit}
            onSubmit={setValues}
          />
          <NoteSheet
            isOpen={values !== undefined}
            onClose={() => setValues(undefined)}
            title={t('editExpense')}
            text={t('editText')}
            noteLabel={t('reason')}
            confirmLabel={t('saveChange')}
            mutation={edit}
            onConfirm={(reason) =>
              values && edit.mutate({ expenseId, data: { ...values, reason } })
            }
          />
        </>
      )}
    </QueryScreen>
  );
}
