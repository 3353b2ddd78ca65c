import { type BulkReportDraft, publishBulkReports, useGetBulkReportDrafts } from '@varanda/api';
import { PublishBulkReportsBody } from '@varanda/api/validation';
import { Button, Callout } from '@varanda/ui';
import { useState } from 'react';
import { VirtualCondoChecklist } from '@/components/CondoChecklist';
import { FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { MonthStepper, shiftMonth } from '@/components/MonthStepper';
import { getVisibleData, QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/Screen';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { formatApiMonth, formatDate, formatRoundMoney } from '@/i18n/format';
import { t } from '../messages';
import type { CompanyProps } from '../requireCompany';
import { BulkProgress } from './BulkProgress';
import { tBulk } from './messages';
import { useBulkRun } from './useBulkRun';

const NoteForm = PublishBulkReportsBody.pick({ note: true });

function hasEntries({ incomeCents, expenseCents }: BulkReportDraft): boolean {
  return incomeCents !== 0 || expenseCents !== 0;
}

function describeDraft(draft: BulkReportDraft): string {
  if (!hasEntries(draft)) return tBulk('nothingRecorded');
  return tBulk('reportFigures', {
    income: formatRoundMoney(draft.incomeCents),
    expenses: formatRoundMoney(draft.expenseCents),
  });
}

export function BulkReportsScreen({ company }: CompanyProps) {
  const [chosenMonth, setChosenMonth] = useState<string>();
  const [chosenIds, setChosenIds] = useState<string[]>();
  const query = useGetBulkReportDrafts(
    company.id,
    { month: chosenMonth },
    { query: { gcTime: 0 } },
  );
  const form = useAppForm(NoteForm, { note: '' });
  const sheet = useSheet();
  const run = useBulkRun();
  if (!run.mutation.isIdle) {
    return <BulkProgress title={t('publishReports')} kind="reports" run={run} />;
  }

  const lastMonth = shiftMonth(formatApiMonth(new Date()), -1);
  const month = chosenMonth ?? query.data?.month ?? lastMonth;
  const drafts = getVisibleData(query)?.condos ?? [];
  const unpublished = drafts.filter(({ isPublished }) => !isPublished);
  const targets = unpublished.filter(
    (draft) => chosenIds?.includes(draft.condoId) ?? hasEntries(draft),
  );
  const publishedCount = drafts.length - unpublished.length;
  const publish = form.handleSubmit(({ note }) =>
    run.mutation.mutate({
      targets,
      sendBatch: (condoIds) => publishBulkReports(company.id, { month, note, condoIds }),
    }),
  );
  return (
    <ScreenFrame
      title={t('publishReports')}
      footer={
        query.data && (
          <Button
            label={tBulk('publish', { count: targets.length })}
            disabled={targets.length === 0}
            onPress={sheet.open}
          />
        )
      }
    >
      <VirtualCondoChecklist
        condos={unpublished.map((draft) => ({
          id: draft.condoId,
          name: draft.name,
          subtitle: describeDraft(draft),
        }))}
        selectedIds={targets.map(({ condoId }) => condoId)}
        onChange={setChosenIds}
        header={<MonthStepper value={month} maxMonth={lastMonth} onChange={setChosenMonth} />}
        footer={
          <QueryBoundary query={query}>
            {() =>
              publishedCount > 0 && (
                <Callout tone="success" text={tBulk('publishedCount', { count: publishedCount })} />
              )
            }
          </QueryBoundary>
        }
      />
      <ConfirmSheet
        {...sheet}
        title={tBulk('publishTitle', { month: formatDate(month, 'monthYear') })}
        text={tBulk('publishText')}
        confirmLabel={tBulk('confirmPublish')}
        mutation={run.mutation}
        onConfirm={publish}
      >
        <FormText control={form.control} name="note" label={tBulk('note')} multiline />
      </ConfirmSheet>
    </ScreenFrame>
  );
}
