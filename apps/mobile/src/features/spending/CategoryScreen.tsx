import {
  ExpenseCategory,
  type MeteredMonth,
  type SpendingSummary,
  useGetSpendingBreakdown,
} from '@varanda/api';
import { Card, ListGroup, Section, Text } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { formatDate, formatMoney, formatNumber, formatPercent } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { TrendChart } from './BarChart';
import { CONSUMPTION_UNITS, getCategoryLabel, getSeries } from './categories';
import { MeterRow } from './MeterRow';
import { t } from './messages';
import { openExpenses } from './navigation';
import { Changes, type Selection, SummaryCard, useSummary } from './SummaryCard';
import { useShare } from './share';

function formatChange(current: number, previous: number): string {
  return `${current >= previous ? '+' : '−'}${formatPercent(Math.abs(current / previous - 1))}`;
}

function getTariff({ amountCents, consumption }: MeteredMonth): number {
  return amountCents / consumption;
}

function Consumption({ category, months }: { category: ExpenseCategory; months: MeteredMonth[] }) {
  const unit = CONSUMPTION_UNITS[category];
  const [last, previous] = [months.at(-1), months.at(-2)];
  if (!unit || !last) return null;
  return (
    <Section title={t('consumption')}>
      <Card>
        <TrendChart
          points={months.map(({ month, consumption }) => ({ month, value: consumption }))}
          color={getSeries(category).color}
          formatValue={(value) => `${formatNumber(value)} ${unit}`}
        />
        {previous && (
          <Text color="textMuted">
            {t('consumptionChange', {
              unit,
              period: formatDate(previous.month, 'month'),
              use: formatChange(last.consumption, previous.consumption),
              price: formatChange(getTariff(last), getTariff(previous)),
              tariff: formatMoney(Math.round(getTariff(last))),
            })}
          </Text>
        )}
      </Card>
    </Section>
  );
}

function Breakdown({ category, summary }: { category: ExpenseCategory; summary: SpendingSummary }) {
  const share = useShare();
  const filter = { category, fromMonth: summary.fromMonth, toMonth: summary.toMonth };
  const query = useGetSpendingBreakdown(useCondo().id, filter);
  const action = {
    label: t('allExpenses', { count: summary.expenseCount }),
    onPress: () => openExpenses(filter),
  };
  return (
    <QueryBoundary query={query}>
      {({ suppliers, meteredMonths }) => (
        <>
          {suppliers.length > 0 && (
            <Section title={t('suppliers')} action={action}>
              <ListGroup>
                {suppliers.map(({ supplier, amountCents, expenseCount }) => (
                  <MeterRow
                    key={supplier}
                    {...getSeries(category)}
                    icon="storefront"
                    title={supplier || t('noSupplier')}
                    value={formatMoney(amountCents)}
                    ratio={amountCents / summary.totalCents}
                    startNote={t('expenseCount', { count: expenseCount })}
                    endNote={share?.describe(amountCents)}
                    onPress={() => openExpenses({ ...filter, supplier })}
                  />
                ))}
              </ListGroup>
            </Section>
          )}
          <Consumption category={category} months={meteredMonths} />
        </>
      )}
    </QueryBoundary>
  );
}

export function CategoryScreen() {
  const { month, period, ...params } = useLocalSearchParams<
    Selection & { category: ExpenseCategory }
  >();
  const category = ExpenseCategory[params.category] ?? 'other';
  const { query, select } = useSummary({ category, month, period });
  return (
    <Screen title={getCategoryLabel(category)}>
      <QueryBoundary query={query} skeleton="summary">
        {(summary) => (
          <>
            <SummaryCard summary={summary} onSelect={select} />
            <Breakdown category={category} summary={summary} />
            <Changes summary={summary} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
