import { type MonthlyReportDetail, type SpendingSummary, useGetMonthlyReport } from '@varanda/api';
import {
  Badge,
  Callout,
  Card,
  Column,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Section,
  Text,
} from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { useShareFile } from '@/components/files/transfers';
import { MonthStepper } from '@/components/MonthStepper';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { Byline } from '@/features/spending/Byline';
import { getCategoryLabel, getCategoryTile } from '@/features/spending/categories';
import { SeriesLegend, SpendingChart } from '@/features/spending/chart/SpendingChart';
import { BalanceCard, FundCards } from '@/features/spending/FundCards';
import { MeterRow } from '@/features/spending/MeterRow';
import { t as tSpending } from '@/features/spending/messages';
import { openCategory, openExpenses } from '@/features/spending/navigation';
import { ShareRow } from '@/features/spending/share';
import { formatApiMonth, formatMoney, formatMoneyChange, formatRoundMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';
import { PublishButton, ReopenButton } from './ReportActions';

const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

function selectMonth(month: string) {
  router.setParams({ month });
}

function BudgetComparison({
  spending: { month, categories, expenseCount },
}: {
  spending: SpendingSummary;
}) {
  const lines = categories.filter((line) => line.amountCents + line.budgetCents > 0);
  if (lines.length === 0) return null;
  const action = {
    label: tSpending('expenseCount', { count: expenseCount }),
    onPress: () => openExpenses({ fromMonth: month, toMonth: month }),
  };
  return (
    <Section title={t('budgetAndActual')} action={action}>
      <ListGroup>
        {lines.map(({ category, amountCents, budgetCents }) => (
          <MeterRow
            key={category}
            {...getCategoryTile(category)}
            title={getCategoryLabel(category)}
            value={formatMoney(amountCents)}
            ratio={budgetCents > 0 ? amountCents / budgetCents : 0}
            color={amountCents > budgetCents ? 'chart3' : 'success'}
            startNote={
              budgetCents > 0
                ? t('budgeted', { amount: formatRoundMoney(budgetCents) })
                : t('notBudgeted')
            }
            endNote={
              budgetCents > 0
                ? formatMoneyChange(amountCents - budgetCents, formatRoundMoney)
                : undefined
            }
            onPress={() => openCategory(category, month, 'month')}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function ReportContent({ report }: { report: MonthlyReportDetail }) {
  const { isManager } = useCondo();
  const { publication, reopenReason, funds, spending } = report;
  return (
    <>
      {!publication && <Callout tone="warning" icon="lock-open" text={t('preview')} />}
      <BalanceCard funds={funds} />
      {publication && (
        <Card gap="sm">
          <Row stack>
            <Column fill>
              <Byline person={publication.publisher} timestamp={publication.createdAt} />
            </Column>
            <Badge tone="success" icon="lock-closed" label={t('published')} />
          </Row>
          {publication.note ? <Text>{publication.note}</Text> : null}
        </Card>
      )}
      {reopenReason && <Callout tone="info" title={t('reopened')} text={reopenReason} />}
      {spending.hasExpenses && (
        <Section title={t('byMonth')}>
          <Card>
            <SpendingChart
              bars={spending.bars}
              selectedMonth={report.month}
              onSelect={selectMonth}
            />
            <SeriesLegend />
            <ShareRow cents={spending.totalCents} />
          </Card>
        </Section>
      )}
      <Section title={t('funds')}>
        <FundCards funds={funds} />
        <ListGroup>
          <ListRow
            icon="time"
            tone="warning"
            title={t('overdue')}
            subtitle={t('overdueText')}
            value={formatMoney(report.overdueCents)}
          />
        </ListGroup>
      </Section>
      <BudgetComparison spending={spending} />
      {publication && isManager && <ReopenButton reportId={publication.id} />}
    </>
  );
}

export function ReportScreen() {
  const condo = useCondo();
  const currentMonth = formatApiMonth(new Date());
  const params = useLocalSearchParams<{ month: string }>();
  const month = MONTH_PATTERN.test(params.month) ? params.month : currentMonth;
  const query = useGetMonthlyReport(condo.id, { month });
  const shareFile = useShareFile();
  const file = {
    path: `/condos/${condo.id}/monthly-report.pdf?month=${month}`,
    fileName: t('fileName', { month }),
  };
  const report = query.data;
  const canPublish =
    condo.isManager && report && !report.publication && !report.spending.isInProgress;
  return (
    <Screen
      title={t('report')}
      actions={
        <IconButton
          icon="share-outline"
          label={t('sharePdf')}
          disabled={shareFile.isPending}
          onPress={() => shareFile.mutate(file)}
        />
      }
      footer={canPublish && <PublishButton key={month} report={report} />}
    >
      <MonthStepper value={month} maxMonth={currentMonth} onChange={selectMonth} />
      <QueryBoundary query={query} skeleton="summary">
        {(data) => <ReportContent report={data} />}
      </QueryBoundary>
    </Screen>
  );
}
