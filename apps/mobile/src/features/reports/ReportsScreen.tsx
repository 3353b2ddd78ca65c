import { useListMonthlyReportsInfinite } from '@varanda/api';
import { Button, ListRow, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { shiftMonth } from '@/components/MonthStepper';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { capitalize, formatApiMonth, formatDate, formatDay, formatRoundMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

export function ReportsScreen() {
  const condo = useCondo();
  const query = useListMonthlyReportsInfinite(condo.id, {}, PAGED);
  const previousMonth = shiftMonth(formatApiMonth(new Date()), -1);
  return (
    <ScreenFrame
      title={t('reports')}
      footer={
        condo.isManager && (
          <Button
            label={t('closeMonth')}
            onPress={() => router.push(`/reports/${previousMonth}`)}
          />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={({ month, createdAt, expenseCents }) => (
          <ListRow
            icon="document-text"
            tone="info"
            title={capitalize(formatDate(month, 'monthYear'))}
            subtitle={t('publishedOn', { day: formatDay(createdAt) })}
            value={formatRoundMoney(expenseCents)}
            trailing={
              <Text variant="caption" color="textMuted">
                {t('spentCaption')}
              </Text>
            }
            onPress={() => router.push(`/reports/${month}`)}
          />
        )}
        empty={{ icon: 'document-text', title: t('noReports'), text: t('noReportsText') }}
      />
    </ScreenFrame>
  );
}
