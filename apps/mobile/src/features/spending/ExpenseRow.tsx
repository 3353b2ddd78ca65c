import type { ExpenseLine } from '@varanda/api';
import { Badge, ListRow, Text } from '@varanda/ui';
import { differenceInMonths, parseISO } from 'date-fns';
import { router } from 'expo-router';
import { formatDate, formatMoney, joinParts } from '@/i18n/format';
import { getCategoryTile } from './categories';
import { t } from './messages';
import { useShare } from './share';

export function ExpenseRow({ expense }: { expense: ExpenseLine }) {
  const share = useShare();
  const isRecent = Math.abs(differenceInMonths(new Date(), parseISO(expense.date))) < 10;
  return (
    <ListRow
      {...getCategoryTile(expense.category)}
      title={expense.description}
      subtitle={joinParts(formatDate(expense.date, isRecent ? 'day' : 'date'), expense.supplier)}
      value={formatMoney(expense.amountCents)}
      trailing={
        expense.voidedAt ? (
          <Badge label={t('voided')} />
        ) : (
          <Text variant="caption" color="textMuted" numeric>
            {share?.describe(expense.amountCents)}
          </Text>
        )
      }
      onPress={() => router.push(`/expenses/${expense.id}`)}
    >
      {expense.receiptCount === 0 && !expense.voidedAt && (
        <Text variant="caption" color="warning">
          {t('withoutReceipt')}
        </Text>
      )}
    </ListRow>
  );
}
