import type { CondoStatus } from '@varanda/api';
import { foldText } from '@/i18n/format';

/** An unissued fee outranks a due report, which outranks waiting members. */
function getUrgency(condo: CondoStatus): number {
  return (
    4 * Number(condo.isFeeDue) +
    2 * Number(condo.isReportDue) +
    Number(condo.pendingMemberCount > 0)
  );
}

export const SORT_ORDERS = ['attention', 'overdue', 'name', 'balance'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const COMPARATORS: Record<SortOrder, (a: CondoStatus, b: CondoStatus) => number> = {
  attention: (a, b) => getUrgency(b) - getUrgency(a) || b.overdueCents - a.overdueCents,
  overdue: (a, b) => b.overdueCents - a.overdueCents,
  name: (a, b) => a.name.localeCompare(b.name),
  balance: (a, b) => a.balanceCents - b.balanceCents,
};

export function searchCondos(condos: CondoStatus[], search: string, order: SortOrder) {
  return condos
    .filter(({ name, city }) => foldText(`${name} ${city}`).includes(foldText(search)))
    .sort(COMPARATORS[order]);
}
