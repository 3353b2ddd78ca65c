import type { SpendingSummary } from '@varanda/api';
import { describeChanges, formatChangeRatio } from './changes';

const DECEMBER: SpendingSummary = {
  month: '2026-12',
  fromMonth: '2026-12',
  toMonth: '2026-12',
  isInProgress: false,
  hasExpenses: true,
  totalCents: 900_000,
  completeCents: 900_000,
  budgetCents: 0,
  previousCents: 1_000_000,
  yearAgoCents: 0,
  receiptedCents: 0,
  expenseCount: 2,
  bars: [],
  categories: [
    {
      category: 'staff',
      amountCents: 600_000,
      previousCents: 600_000,
      budgetCents: 0,
      yearAgoCents: 0,
    },
    {
      category: 'water',
      amountCents: 300_000,
      previousCents: 400_000,
      budgetCents: 0,
      yearAgoCents: 0,
    },
  ],
};

function listSentences(changes: Partial<SpendingSummary> = {}): string[] {
  return describeChanges({ ...DECEMBER, ...changes }).map(({ text }) => text);
}

test('names the change of the total and the category behind it', () => {
  expect(listSentences()).toEqual([
    'We spent R$1,000 less than in November.',
    'Water fell R$1,000 since November.',
  ]);
});

test('does not call a month in progress cheaper or under budget', () => {
  expect(listSentences({ isInProgress: true, budgetCents: 1_000_000 })).toEqual([]);
});

test('compares a year in progress by its complete months', () => {
  const year = { fromMonth: '2026-01', isInProgress: true, previousCents: 0 };

  expect(listSentences({ ...year, completeCents: 800_000, yearAgoCents: 750_000 })).toEqual([
    'We spent R$500 more than in the same months of 2025.',
  ]);
});

test.each([
  [139, '+39%'],
  [80, '−20%'],
  [99.9, 'Unchanged'],
])('a change from 100 to %d reads %s', (current, expected) => {
  expect(formatChangeRatio(current, 100)).toBe(expected);
});
