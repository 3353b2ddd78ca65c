import { useQuery } from '@tanstack/react-query';
import { type BulkFeePreview, type BulkFeeRun, previewBulkFees } from '@varanda/api';
import { Amount, Card, Column, DetailRow, ListRow, StepIndicator, Text } from '@varanda/ui';
import { useState } from 'react';
import { DiscardGuard } from '@/components/form/FormScreen';
import { VirtualList } from '@/components/PagedList';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { FeeChange } from '@/features/billing/FeeChange';
import { getErrorCodeText } from '@/i18n/errors';
import { capitalize, formatDate, formatMoney, formatRoundMoney } from '@/i18n/format';
import { FeePlanEditor } from './FeePlanEditor';
import type { FeePlan } from './feePlans';
import { tBulk } from './messages';
import { splitBatches } from './useBulkRun';

const PREVIEW_BATCH_SIZE = 20;
/** Issuing replaces this screen with its progress, so the button has no state of its own. */
const IDLE_MUTATION = { isPending: false, error: null };

async function fetchPreviews(companyId: string, allRuns: BulkFeeRun[]) {
  const batches = splitBatches(allRuns, PREVIEW_BATCH_SIZE);
  const responses = await Promise.all(batches.map((runs) => previewBulkFees(companyId, { runs })));
  return responses.flatMap(({ items }) => items);
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function describeShares({ minCents, maxCents }: BulkFeePreview): string {
  const amounts = [...new Set([minCents, maxCents].map(formatRoundMoney))];
  return tBulk('perUnit', { amount: amounts.join('–') });
}

interface PlanRowProps {
  plan: FeePlan;
  preview: BulkFeePreview | undefined;
  onPress: () => void;
}

function PlanRow({ plan: { name, run, lastTotalCents }, preview, onPress }: PlanRowProps) {
  const changeCents = lastTotalCents ? run.totalCents - lastTotalCents : 0;
  if (!preview || preview.errorCode) {
    return (
      <ListRow
        icon="warning"
        tone="warning"
        title={name}
        subtitle={preview?.errorCode ? getErrorCodeText(preview.errorCode) : tBulk('setAmount')}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      title={name}
      subtitle={[
        describeShares(preview),
        tBulk('dueOn', { date: formatDate(run.dueDate, 'day') }),
      ].join('\n')}
      value={formatMoney(run.totalCents)}
      trailing={changeCents !== 0 && <FeeChange cents={changeCents} />}
      onPress={onPress}
    />
  );
}

function TotalCard({ month, plans }: { month: string; plans: FeePlan[] }) {
  const runs = plans.map(({ run }) => run);
  return (
    <Card gap="sm">
      <Column gap="none">
        <Text variant="caption" color="textMuted">
          {capitalize(formatDate(month, 'monthYear'))}
        </Text>
        <Amount value={formatMoney(sumValues(runs.map((run) => run.totalCents)))} />
      </Column>
      <DetailRow
        label={tBulk('reserve')}
        value={formatMoney(sumValues(runs.map((run) => run.reserveCents)))}
      />
      <DetailRow label={tBulk('condos')} value={String(runs.length)} />
    </Card>
  );
}

interface BulkFeeReviewProps {
  companyId: string;
  initialPlans: FeePlan[];
  onIssue: (plans: FeePlan[]) => void;
  onBack: () => void;
}

/** Previews each condo's split. A condo with no amount, or one that is refused, is left out. */
export function BulkFeeReview({ companyId, initialPlans, onIssue, onBack }: BulkFeeReviewProps) {
  const [plans, setPlans] = useState(initialPlans);
  const [editedPlan, setEditedPlan] = useState<FeePlan>();
  const runs = plans.map(({ run }) => run).filter(({ totalCents }) => totalCents > 0);
  const query = useQuery({
    queryKey: ['bulk-fee-preview', companyId, runs],
    queryFn: () => fetchPreviews(companyId, runs),
    gcTime: 0,
  });
  const previews = new Map(query.data?.map((preview) => [preview.condoId, preview]));
  const readyPlans = plans.filter(({ condoId }) => previews.get(condoId)?.errorCode === null);
  const chargeCount = sumValues([...previews.values()].map((preview) => preview.chargeCount));
  const month = plans[0]?.run.referenceMonth;

  function savePlan(saved: FeePlan) {
    setPlans(plans.map((plan) => (plan.condoId === saved.condoId ? saved : plan)));
    setEditedPlan(undefined);
  }

  return (
    <>
      {editedPlan ? (
        <FeePlanEditor
          plan={editedPlan}
          onSave={savePlan}
          onBack={() => setEditedPlan(undefined)}
        />
      ) : (
        <ScreenFrame
          title={tBulk('reviewTitle')}
          onBack={onBack}
          footer={
            query.data && (
              <SubmitButton
                label={tBulk('issue', { count: chargeCount })}
                mutation={IDLE_MUTATION}
                disabled={chargeCount === 0}
                onPress={() => onIssue(readyPlans)}
              />
            )
          }
        >
          <VirtualList
            items={query.data ? plans : []}
            getKey={({ condoId }) => condoId}
            renderItem={(plan) => (
              <PlanRow
                plan={plan}
                preview={previews.get(plan.condoId)}
                onPress={() => setEditedPlan(plan)}
              />
            )}
            header={
              <>
                <StepIndicator step={2} stepCount={3} />
                <QueryBoundary query={query}>
                  {() => (
                    <>
                      {month && <TotalCard month={month} plans={readyPlans} />}
                      <Text variant="caption" color="textMuted">
                        {tBulk('tapToAdjust')}
                      </Text>
                    </>
                  )}
                </QueryBoundary>
              </>
            }
          />
        </ScreenFrame>
      )}
      <DiscardGuard isActive={plans !== initialPlans} />
    </>
  );
}
