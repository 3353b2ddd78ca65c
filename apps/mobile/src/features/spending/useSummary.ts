import { keepPreviousData } from '@tanstack/react-query';
import { type GetSpendingSummaryParams, useGetSpendingSummary } from '@varanda/api';
import { useState } from 'react';
import { useCondo } from '@/session/AccountProvider';

export type Selection = Pick<GetSpendingSummaryParams, 'month' | 'period'>;

/** Loads the summary of a selected period, keeping the previous one on screen meanwhile. */
export function useSummary({ category, ...initial }: GetSpendingSummaryParams = {}) {
  const [selection, onSelect] = useState<Selection>(initial);
  const options = { query: { placeholderData: keepPreviousData } };
  const query = useGetSpendingSummary(useCondo().id, { ...selection, category }, options);
  return { query, selection, onSelect };
}
