import {
  type ExpenseCategory,
  type ExpenseInput,
  type RequestCategory,
  type RequestDetail,
  useGetRequest,
  useRecordRequestExpense,
} from '@varanda/api';
import { Callout } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '@/components/QueryScreen';
import { goBack } from '@/components/ScreenHeader';
import { showSuccessToast } from '@/components/toast';
import { ExpenseForm } from '@/features/spending/ExpenseForm';
import { joinParts } from '@/i18n/format';
import { t } from './messages';

const EXPENSE_CATEGORIES: Partial<Record<RequestCategory, ExpenseCategory>> = {
  elevator: 'elevators',
  cleaning: 'cleaning',
  security: 'security',
  garden: 'garden',
};

/** Every member sees expenses, so a private request prefills nothing. */
function getInitialValues({ unitLabel, category, location }: RequestDetail): Partial<ExpenseInput> {
  if (unitLabel) return {};
  return {
    category: EXPENSE_CATEGORIES[category] ?? 'maintenance',
    description: joinParts(t(`${category}_category`), location),
  };
}

export function RequestExpenseScreen() {
  const { id: requestId } = useLocalSearchParams<{ id: string }>();
  const query = useGetRequest(requestId);
  const record = useRecordRequestExpense({
    mutation: {
      onSuccess() {
        showSuccessToast(t('expenseRecorded'));
        goBack();
      },
    },
  });
  return (
    <QueryScreen title={t('recordExpense')} query={query}>
      {(request) => (
        <ExpenseForm
          title={t('recordExpense')}
          initialValues={getInitialValues(request)}
          mutation={record}
          onSubmit={(data) => record.mutate({ requestId, data })}
        >
          {request.unitLabel && <Callout icon="lock-closed" text={t('expenseIsPublic')} />}
        </ExpenseForm>
      )}
    </QueryScreen>
  );
}
