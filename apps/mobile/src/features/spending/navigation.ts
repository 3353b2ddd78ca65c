import type { ExpenseCategory, GetExpenseTotalParams, SpendingPeriod } from '@varanda/api';
import { router } from 'expo-router';

export type ExpenseFilter = Omit<GetExpenseTotalParams, 'cursor' | 'limit'>;

/** The filter's defined values as strings, for a route or a query string. */
export function serializeFilter(filter: ExpenseFilter): Record<string, string> {
  const entries = Object.entries(filter).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
}

export function openExpenses(filter: ExpenseFilter = {}): void {
  router.push({ pathname: '/expenses', params: serializeFilter(filter) });
}

export function openCategory(
  category: ExpenseCategory,
  month: string,
  period: SpendingPeriod,
): void {
  router.push({ pathname: '/spending/category', params: { category, month, period } });
}
