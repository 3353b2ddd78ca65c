import type { SpendingSummary } from '@varanda/api';
import { shiftMonth } from '@/components/MonthStepper';
import { formatDate, formatPercent, formatRoundMoney } from '@/i18n/format';
import { getCategoryLabel } from './categories';
import { t } from './messages';

/** A category's change is mentioned from this part of the previous month's total. */
const NOTABLE_RATIO = 0.01;
const MAX_CATEGORY_COUNT = 2;

export interface Change {
  text: string;
  differenceCents: number;
}

export function isYearSummary(summary: SpendingSummary): boolean {
  return summary.fromMonth !== summary.toMonth;
}

/** A signed whole percentage, or words if it rounds to zero. */
export function formatChangeRatio(current: number, previous: number): string {
  const percent = Math.round((current / previous - 1) * 100);
  if (percent === 0) return t('unchanged');
  return `${percent > 0 ? '+' : '−'}${formatPercent(Math.abs(percent) / 100)}`;
}

function describeTotal(differenceCents: number, period: string): Change {
  const amount = formatRoundMoney(Math.abs(differenceCents));
  const key = differenceCents > 0 ? 'totalUp' : 'totalDown';
  return {
    differenceCents,
    text: t(Math.abs(differenceCents) < 100 ? 'totalSame' : key, { amount, period }),
  };
}

function describeCategories(summary: SpendingSummary, period: string): Change[] {
  return summary.categories
    .map(({ category, amountCents, previousCents }) => ({
      category,
      differenceCents: amountCents - previousCents,
    }))
    .filter(
      ({ differenceCents }) => Math.abs(differenceCents) >= summary.previousCents * NOTABLE_RATIO,
    )
    .sort((a, b) => Math.abs(b.differenceCents) - Math.abs(a.differenceCents))
    .slice(0, MAX_CATEGORY_COUNT)
    .map(({ category, differenceCents }) => ({
      differenceCents,
      text: t(differenceCents > 0 ? 'categoryUp' : 'categoryDown', {
        category: getCategoryLabel(category),
        amount: formatRoundMoney(Math.abs(differenceCents)),
        period,
      }),
    }));
}

/** Sentences about the period. A month in progress is never compared with a complete one. */
export function describeChanges(summary: SpendingSummary): Change[] {
  const { month, totalCents, previousCents, yearAgoCents, budgetCents, isInProgress } = summary;
  const changes: Change[] = [];
  if (totalCents === 0) return changes;
  if (previousCents > 0 && !isInProgress) {
    const period = formatDate(shiftMonth(month, -1), 'month');
    changes.push(describeTotal(totalCents - previousCents, period));
    if (summary.categories.length > 1) changes.push(...describeCategories(summary, period));
  }
  if (yearAgoCents > 0) {
    const yearAgo = shiftMonth(month, -12);
    const year = yearAgo.slice(0, 4);
    const yearPeriod = isInProgress ? t('sameMonthsOf', { year }) : year;
    const period = isYearSummary(summary) ? yearPeriod : formatDate(yearAgo, 'monthYear');
    changes.push(describeTotal(summary.completeCents - yearAgoCents, period));
  }
  const differenceCents = totalCents - budgetCents;
  if (budgetCents > 0 && (differenceCents > 0 || !isInProgress)) {
    const amount = formatRoundMoney(Math.abs(differenceCents));
    changes.push({
      differenceCents,
      text: t(differenceCents > 0 ? 'overBudget' : 'underBudget', { amount }),
    });
  }
  return changes;
}
