import {
  ExpenseCategory,
  type MeteredMonth,
  type SpendingSummary,
  useGetSpendingBreakdown,
} from '@varanda/api';
import { Card, DetailRow, Divider, ListGroup, Section } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { formatDate, formatMoney, formatNumber } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { ChangesSection } from './ChangesSection';
import { CONSUMPTION_UNITS, getCategoryLabel, getSeries } from './categories';
import { formatChangeRatio } from './changes';
import { TrendChart } from './chart/TrendChart';
import { MeterRow } from './MeterRow';
import { t } from './messages';
import { openExpenses } from './navigation';
import { SummaryCard } from './SummaryCard';
import { useShare } from './share';
import { type Selection, useSummary } from './useSummary';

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
        <Divider />
        <DetailRow
          label={t('tariff', { unit, month: formatDate(last.month, 'month') })}
          value={formatMoney(Math.round(getTariff(last)))}
        />
        {previous && (
          <>
            <DetailRow
              label={t('tariffChange', { period: formatDate(previous.month, 'month') })}
              value={formatChangeRatio(getTariff(last), getTariff(previous))}
            />
            <DetailRow
              label={t('consumptionChange', { period: formatDate(previous.month, 'month') })}
              value={formatChangeRatio(last.consumption, previous.consumption)}
            />
          </>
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
                    tone={getSeries(category).tone}
                    color={getSeries(category).color}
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
  const { query, ...controls } = useSummary({ category, month, period });
  return (
    <Screen title={getCategoryLabel(category)}>
      <QueryBoundary query={query} skeleton="summary">
        {(summary) => (
          <>
            <SummaryCard summary={summary} {...controls} />
            <Breakdown category={category} summary={summary} />
            <ChangesSection summary={summary} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
