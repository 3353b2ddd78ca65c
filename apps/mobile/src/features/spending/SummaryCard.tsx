import type { SpendingPeriod, SpendingSummary } from '@varanda/api';
import {
  Amount,
  Badge,
  Card,
  Column,
  IconButton,
  Row,
  SegmentedControl,
  Text,
  useChangeAnnouncement,
} from '@varanda/ui';
import { shiftMonth } from '@/components/MonthStepper';
import { formatApiMonth, formatDate, formatMoney, formatPercent } from '@/i18n/format';
import { isYearSummary } from './changes';
import { SpendingChart, YearChart } from './chart/SpendingChart';
import { t } from './messages';
import { ShareRow } from './share';
import type { Selection } from './useSummary';

const PERIODS = [
  { value: 'month', label: t('month') },
  { value: 'year', label: t('year') },
] as const;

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
    <Row accessible aria-label={`${t(ratio > 0 ? 'rose' : 'fell')} ${label}`}>
      <Badge
        label={label}
        tone={ratio > 0 ? 'warning' : 'success'}
        icon={ratio > 0 ? 'arrow-up' : 'arrow-down'}
      />
    </Row>
  );
}

function describePeriod(summary: SpendingSummary): string {
  const year = summary.month.slice(0, 4);
  if (isYearSummary(summary)) return year;
  const isRecent = summary.month > shiftMonth(formatApiMonth(new Date()), -6);
  return formatDate(summary.month, isRecent ? 'month' : 'monthYear');
}

interface PeriodControlsProps {
  month: string;
  period: SpendingPeriod;
  onSelect: (selection: Selection) => void;
}

function PeriodControls({ month, period, onSelect }: PeriodControlsProps) {
  const currentMonth = formatApiMonth(new Date());
  const isYear = period === 'year';
  const lastMonth = isYear ? `${month.slice(0, 4)}-12` : month;

  function shiftPeriod(direction: number) {
    const shifted = shiftMonth(month, direction * (isYear ? 12 : 1));
    const isFuture = shifted > currentMonth;
    onSelect({ period, month: isFuture ? currentMonth : shifted });
  }

  return (
    <Row gap="sm">
      <IconButton plain icon="chevron-back" label={t('earlier')} onPress={() => shiftPeriod(-1)} />
      <Column fill>
        <SegmentedControl<SpendingPeriod>
          options={PERIODS}
          value={period}
          onChange={(value) => onSelect({ month, period: value })}
        />
      </Column>
      <IconButton
        plain
        icon="chevron-forward"
        label={t('later')}
        disabled={lastMonth >= currentMonth}
        onPress={() => shiftPeriod(1)}
      />
    </Row>
  );
}

interface SummaryCardProps {
  summary: SpendingSummary;
  /** The requested period. `summary` is that of the previous one until it has loaded. */
  selection: Selection;
  onSelect: (selection: Selection) => void;
}

export function SummaryCard({ summary, selection, onSelect }: SummaryCardProps) {
  const caption = t(summary.isInProgress ? 'spentSoFar' : 'spentIn', {
    period: describePeriod(summary),
  });
  const total = formatMoney(summary.totalCents);
  useChangeAnnouncement(`${caption}: ${total}`);
  const selectMonth = (month: string) => onSelect({ month, period: 'month' });
  return (
    <Card>
      <Column gap="none">
        <Row justify="space-between" gap="sm" stack>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
          <TrendBadge summary={summary} />
        </Row>
        <Amount value={total} />
      </Column>
      {isYearSummary(summary) ? (
        <YearChart bars={summary.bars} onOpen={selectMonth} />
      ) : (
        <SpendingChart bars={summary.bars} selectedMonth={summary.month} onSelect={selectMonth} />
      )}
      <ShareRow cents={summary.totalCents} />
      <PeriodControls
        month={selection.month ?? summary.month}
        period={selection.period ?? 'month'}
        onSelect={onSelect}
      />
    </Card>
  );
}
