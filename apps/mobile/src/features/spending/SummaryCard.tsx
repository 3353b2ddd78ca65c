import { keepPreviousData } from '@tanstack/react-query';
import {
  type GetSpendingSummaryParams,
  type SpendingBar,
  type SpendingPeriod,
  type SpendingSummary,
  useGetSpendingSummary,
} from '@varanda/api';
import {
  Amount,
  Badge,
  Card,
  Column,
  Icon,
  IconButton,
  Row,
  Section,
  SegmentedControl,
  Text,
} from '@varanda/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { shiftMonth } from '@/components/MonthStepper';
import { formatApiMonth, formatDate, formatMoney, formatPercent, joinParts } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { BarChart, type ChartBar } from './BarChart';
import { getSeries, SERIES } from './categories';
import { describeChanges, isYearSummary } from './changes';
import { t } from './messages';
import { ShareRow } from './share';

export type Selection = Pick<GetSpendingSummaryParams, 'month' | 'period'>;

const PERIODS = [
  { value: 'month', label: t('month') },
  { value: 'year', label: t('year') },
] as const;

/** Loads the summary of a selected period, keeping the previous one on screen meanwhile. */
export function useSummary({ category, ...initial }: GetSpendingSummaryParams = {}) {
  const [selection, select] = useState<Selection>(initial);
  const options = { query: { placeholderData: keepPreviousData } };
  const query = useGetSpendingSummary(useCondo().id, { ...selection, category }, options);
  return { query, select };
}

export function buildChartBar({
  month,
  totalCents,
  budgetCents,
  centsByCategory,
}: SpendingBar): ChartBar {
  return {
    month,
    reference: budgetCents,
    description: joinParts(
      formatMoney(totalCents),
      budgetCents > 0 && t('budgetAmount', { amount: formatMoney(budgetCents) }),
    ),
    segments: SERIES.map((series) => ({
      color: series.color,
      value: Object.entries(centsByCategory).reduce(
        (sum, [category, cents]) => sum + (getSeries(category) === series ? cents : 0),
        0,
      ),
    })),
  };
}

function TrendBadge({ summary }: { summary: SpendingSummary }) {
  const isYear = isYearSummary(summary);
  const earlierCents = isYear ? summary.yearAgoCents : summary.previousCents;
  if (earlierCents === 0 || summary.completeCents === 0) return null;
  const ratio = summary.completeCents / earlierCents - 1;
  const period = isYear
    ? shiftMonth(summary.month, -12).slice(0, 4)
    : formatDate(shiftMonth(summary.month, -1), 'shortMonth');
  const label = t('versus', {
    percent: formatPercent(Math.abs(ratio), Math.abs(ratio) < 0.01 ? 1 : 0),
    period,
  });
  return (
    <View accessible aria-label={`${t(ratio > 0 ? 'rose' : 'fell')} ${label}`}>
      <Badge
        label={label}
        tone={ratio > 0 ? 'warning' : 'success'}
        icon={ratio > 0 ? 'arrow-up' : 'arrow-down'}
      />
    </View>
  );
}

function describePeriod(summary: SpendingSummary): string {
  const year = summary.month.slice(0, 4);
  if (isYearSummary(summary)) return year;
  const isRecent = summary.month > shiftMonth(formatApiMonth(new Date()), -6);
  return formatDate(summary.month, isRecent ? 'month' : 'monthYear');
}

export function SummaryCard({
  summary,
  onSelect,
}: {
  summary: SpendingSummary;
  onSelect: (selection: Selection) => void;
}) {
  const isYear = isYearSummary(summary);
  const period = isYear ? 'year' : 'month';
  const currentMonth = formatApiMonth(new Date());

  function shiftPeriod(direction: number) {
    const month = shiftMonth(summary.month, direction * (isYear ? 12 : 1));
    const isFuture = month > currentMonth;
    onSelect({ period, month: isFuture ? currentMonth : month });
  }

  return (
    <Card>
      <Column gap="none" aria-live="polite">
        <Row justify="space-between" gap="sm">
          <Text variant="caption" color="textMuted">
            {t(summary.isInProgress ? 'spentSoFar' : 'spentIn', {
              period: describePeriod(summary),
            })}
          </Text>
          <TrendBadge summary={summary} />
        </Row>
        <Amount value={formatMoney(summary.totalCents)} />
      </Column>
      <BarChart
        bars={summary.bars.map(buildChartBar)}
        selectedMonth={isYear ? undefined : summary.month}
        onSelect={(month) => onSelect({ month, period: 'month' })}
        referenceLabel={t('budget')}
      />
      <ShareRow cents={summary.totalCents} />
      <Row gap="sm">
        <IconButton
          plain
          icon="chevron-back"
          label={t('earlier')}
          onPress={() => shiftPeriod(-1)}
        />
        <Column fill>
          <SegmentedControl<SpendingPeriod>
            options={PERIODS}
            value={period}
            onChange={(value) => onSelect({ month: summary.month, period: value })}
          />
        </Column>
        <IconButton
          plain
          icon="chevron-forward"
          label={t('later')}
          disabled={summary.isInProgress}
          onPress={() => shiftPeriod(1)}
        />
      </Row>
    </Card>
  );
}

export function Changes({ summary }: { summary: SpendingSummary }) {
  const changes = describeChanges(summary);
  if (changes.length === 0) return null;
  return (
    <Section title={t('whatChanged')}>
      <Card>
        {changes.map(({ text, differenceCents }) => (
          <Row key={text}>
            <Icon
              name={differenceCents > 0 ? 'trending-up' : 'trending-down'}
              color={differenceCents > 0 ? 'warning' : 'success'}
            />
            <Text fill>{text}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
