import {
  type SpendingSummary,
  useGetExpenseTotal,
  useListExpenseDrafts,
  useListExpenses,
} from '@varanda/api';
import {
  Button,
  Callout,
  EmptyState,
  FloatingButton,
  ListGroup,
  ListRow,
  Section,
} from '@varanda/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';
import { formatMoney, formatPercent } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { ChangesSection } from './ChangesSection';
import { getCategoryLabel, getCategoryTile, getSeries } from './categories';
import { isYearSummary } from './changes';
import { ExpenseRow } from './ExpenseRow';
import { ExportButton } from './ExportButton';
import { tForm } from './formMessages';
import { MeterRow } from './MeterRow';
import { t } from './messages';
import { openCategory, openExpenses } from './navigation';
import { SummaryCard } from './SummaryCard';
import { useShare } from './share';
import { useSummary } from './useSummary';

const COLLAPSED_CATEGORY_COUNT = 5;

export interface SegmentProps {
  frame: ScreenHeaderProps;
  /** Scrolls with the segment. */
  header: ReactNode;
}

function ManagerTasks() {
  const condoId = useCondo().id;
  const draftCount = useListExpenseDrafts(condoId).data?.items.length ?? 0;
  const questionCount =
    useGetExpenseTotal(condoId, { withOpenQuestion: true }).data?.expenseCount ?? 0;
  if (draftCount + questionCount === 0) return null;
  return (
    <ListGroup>
      {draftCount > 0 && (
        <ListRow
          icon="repeat"
          tone="warning"
          title={t('draftCount', { count: draftCount })}
          onPress={() => router.push('/expenses/drafts')}
        />
      )}
      {questionCount > 0 && (
        <ListRow
          icon="chatbubble-ellipses"
          tone="info"
          title={t('openQuestions', { count: questionCount })}
          onPress={() => openExpenses({ withOpenQuestion: true })}
        />
      )}
    </ListGroup>
  );
}

function Categories({ summary }: { summary: SpendingSummary }) {
  const share = useShare();
  const [isExpanded, setIsExpanded] = useState(false);
  const { month, fromMonth, toMonth, totalCents, receiptedCents } = summary;
  if (totalCents === 0) return <Callout text={t('nothingInPeriod')} />;
  const categories = summary.categories.filter(({ amountCents }) => amountCents > 0);
  const visible = isExpanded ? categories : categories.slice(0, COLLAPSED_CATEGORY_COUNT);
  const receiptRatio = Math.floor((100 * receiptedCents) / totalCents) / 100;
  return (
    <Section
      title={t('whereItWent')}
      action={{
        label: t('allExpenses', { count: summary.expenseCount }),
        onPress: () => openExpenses({ fromMonth, toMonth }),
      }}
    >
      <ListGroup>
        {visible.map(({ category, amountCents }) => (
          <MeterRow
            key={category}
            {...getCategoryTile(category)}
            title={getCategoryLabel(category)}
            value={formatMoney(amountCents)}
            ratio={amountCents / totalCents}
            color={getSeries(category).color}
            startNote={formatPercent(amountCents / totalCents)}
            endNote={share?.describe(amountCents)}
            onPress={() => openCategory(category, month, isYearSummary(summary) ? 'year' : 'month')}
          />
        ))}
        {visible.length < categories.length && (
          <Button
            compact
            variant="plain"
            label={t('moreCategories')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="receipt"
          tone={receiptRatio >= 0.9 ? 'success' : 'warning'}
          title={t('receiptShare', { percent: formatPercent(receiptRatio) })}
          onPress={
            receiptRatio < 1
              ? () => openExpenses({ fromMonth, toMonth, withoutReceipt: true })
              : undefined
          }
        />
      </ListGroup>
    </Section>
  );
}

function LatestExpenses() {
  const query = useListExpenses(useCondo().id, { limit: 3 });
  return (
    <Section title={t('latest')} action={{ label: t('seeAll'), onPress: openExpenses }}>
      <QueryBoundary query={query}>
        {({ items }) => (
          <ListGroup>
            {items.map((expense) => (
              <ExpenseRow key={expense.id} expense={expense} />
            ))}
          </ListGroup>
        )}
      </QueryBoundary>
    </Section>
  );
}

function AccountLinks() {
  const { isManager } = useCondo();
  return (
    <Section title={t('accounts')}>
      <ListGroup>
        <ListRow
          icon="document-text"
          tone="info"
          title={t('reports')}
          subtitle={t('reportsText')}
          onPress={() => router.push('/reports')}
        />
        <ListRow
          icon="wallet"
          tone="success"
          title={t('funds')}
          subtitle={t('fundsText')}
          onPress={() => router.push('/spending/funds')}
        />
        <ListRow
          icon="calculator"
          tone="warning"
          title={t('annualBudget')}
          subtitle={t('budgetText')}
          onPress={() => router.push('/spending/budget')}
        />
        {isManager && (
          <ListRow
            icon="cloud-upload"
            title={t('importFile')}
            subtitle="CSV, XLSX, OFX"
            onPress={() => router.push('/expenses/import')}
          />
        )}
      </ListGroup>
    </Section>
  );
}

export function SpendingSegment({ frame, header }: SegmentProps) {
  const { isManager } = useCondo();
  const { query, ...controls } = useSummary();
  const addExpense = { label: tForm('addExpense'), onPress: () => router.push('/expenses/new') };
  const period = { fromMonth: query.data?.fromMonth, toMonth: query.data?.toMonth };
  return (
    <Screen
      {...frame}
      actions={query.data?.hasExpenses && <ExportButton filter={period} />}
      floatingButton={isManager && <FloatingButton icon="add" {...addExpense} />}
    >
      {header}
      <QueryBoundary query={query} skeleton="summary">
        {(summary) =>
          summary.hasExpenses ? (
            <>
              <SummaryCard summary={summary} {...controls} />
              {isManager && <ManagerTasks />}
              <Categories summary={summary} />
              <ChangesSection summary={summary} />
            </>
          ) : (
            <EmptyState
              icon="stats-chart"
              title={t('noExpenses')}
              text={t('noExpensesText')}
              action={isManager ? addExpense : undefined}
            />
          )
        }
      </QueryBoundary>
      <AccountLinks />
      {query.data?.hasExpenses && <LatestExpenses />}
    </Screen>
  );
}
