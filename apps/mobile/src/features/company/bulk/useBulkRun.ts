import { useMutation } from '@tanstack/react-query';
import type { BulkOutcome, BulkResult } from '@varanda/api';
import { useState } from 'react';
import { getErrorCodeText, getErrorText } from '@/i18n/errors';

const BATCH_SIZE = 5;

export interface BulkTarget {
  condoId: string;
  name: string;
}

export interface CondoResult {
  outcome: BulkOutcome;
  errorText?: string;
}

interface BulkJob {
  targets: BulkTarget[];
  sendBatch: (condoIds: string[]) => Promise<{ items: BulkResult[] }>;
}

export function splitBatches<Item>(items: Item[], batchSize = BATCH_SIZE): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** A failed request fails only the condos of its batch. */
async function runBatch(job: BulkJob, condoIds: string[]): Promise<[string, CondoResult][]> {
  try {
    const { items } = await job.sendBatch(condoIds);
    return items.map(({ condoId, outcome, errorCode }) => [
      condoId,
      { outcome, errorText: errorCode ? getErrorCodeText(errorCode) : undefined },
    ]);
  } catch (error) {
    return condoIds.map((id) => [id, { outcome: 'failed', errorText: getErrorText(error) }]);
  }
}

/** Runs a job in small batches, and collects each condo's result as it arrives. */
export function useBulkRun() {
  const [results, setResults] = useState<Record<string, CondoResult>>({});
  const mutation = useMutation({
    async mutationFn(job: BulkJob) {
      const completed = Object.fromEntries(
        Object.entries(results).filter(([, { outcome }]) => outcome !== 'failed'),
      );
      setResults(completed);
      const remainingIds = job.targets.map(({ condoId }) => condoId).filter((id) => !completed[id]);
      for (const condoIds of splitBatches(remainingIds)) {
        const entries = await runBatch(job, condoIds);
        setResults((previous) => ({ ...previous, ...Object.fromEntries(entries) }));
      }
    },
  });
  return { mutation, results };
}

export type BulkRun = ReturnType<typeof useBulkRun>;
