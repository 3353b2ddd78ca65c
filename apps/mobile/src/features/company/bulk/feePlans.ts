import type { BulkFeeDraft, BulkFeeRun } from '@varanda/api';

export type FeeSource = 'last' | 'budget';

export interface FeeBasis {
  source: FeeSource;
  adjustmentPercent: number;
}

/** One condo's fee before it is issued. `run.totalCents` is 0 while it has no amount. */
export interface FeePlan {
  condoId: string;
  name: string;
  lastTotalCents: number;
  run: Required<BulkFeeRun>;
}

/** A condo that lacks the chosen source starts from the other one. */
export function buildFeePlan(
  draft: BulkFeeDraft,
  referenceMonth: string,
  basis: FeeBasis,
): FeePlan {
  const { condoId, name, dueDate, lastTotalCents, lastReserveCents, budgetCents } = draft;
  const usesBudget = budgetCents > 0 && (basis.source === 'budget' || lastTotalCents === 0);
  const adjustAmount = (cents: number) =>
    Math.round((cents * (100 + basis.adjustmentPercent)) / 100);
  const totalCents = adjustAmount(usesBudget ? budgetCents + lastReserveCents : lastTotalCents);
  const reserveCents = adjustAmount(lastReserveCents);
  return {
    condoId,
    name,
    lastTotalCents,
    run: { condoId, referenceMonth, dueDate, totalCents, reserveCents },
  };
}
