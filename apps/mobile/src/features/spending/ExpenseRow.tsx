import type { ExpenseLine } from '@varanda/api';
import { Badge, ListRow, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { formatMoney } from '@/i18n/format';
import { getCategoryTile } from './categories';
import { DatedCaption } from './DatedCaption';
import { t } from './messages';
import { useShare } from './share';

export function ExpenseRow({ expense }: { expense: ExpenseLine }) {
  const share = useShare();
  return (
    <ListRow
      {...getCategoryTile(expense.category)}
      title={expense.description}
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
      <DatedCaption date={expense.date} text={expense.supplier} />
      {expense.receiptCount === 0 && !expense.voidedAt && (
        <Text variant="caption" color="warning">
          {t('withoutReceipt')}
        </Text>
      )}
    </ListRow>
  );
}
