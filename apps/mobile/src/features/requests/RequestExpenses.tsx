import type { RequestDetail } from '@varanda/api';
import { ListGroup, ListRow, Section } from '@varanda/ui';
import { router } from 'expo-router';
import { ExpenseRow } from '@/features/spending/ExpenseRow';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

export function RequestExpenses({ request: { id, expenses } }: { request: RequestDetail }) {
  const { isManager } = useCondo();
  if (expenses.length === 0 && !isManager) return null;
  return (
    <Section title={t('expenses')}>
      <ListGroup>
        {expenses.map((expense) => (
          <ExpenseRow key={expense.id} expense={expense} />
        ))}
        {isManager && (
          <ListRow
            icon="receipt"
            title={t('recordExpense')}
            onPress={() => router.push(`/requests/${id}/expense`)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
