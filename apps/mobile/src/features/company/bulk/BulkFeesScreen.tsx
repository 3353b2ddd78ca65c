import { issueBulkFees, useGetBulkFeeDrafts } from '@varanda/api';
import {
  Button,
  Callout,
  Field,
  Row,
  SegmentedControl,
  StepIndicator,
  Stepper,
  Text,
} from '@varanda/ui';
import { useState } from 'react';
import { VirtualCondoChecklist } from '@/components/CondoChecklist';
import { MonthStepper } from '@/components/MonthStepper';
import { getVisibleData, QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/Screen';
import { tCommon } from '@/i18n/common';
import { formatMoney } from '@/i18n/format';
import { t } from '../messages';
import type { CompanyProps } from '../requireCompany';
import { BulkFeeReview } from './BulkFeeReview';
import { BulkProgress } from './BulkProgress';
import { buildFeePlan, type FeeBasis, type FeePlan, type FeeSource } from './feePlans';
import { tBulk } from './messages';
import { useBulkRun } from './useBulkRun';

const SOURCE_OPTIONS = (['last', 'budget'] satisfies FeeSource[]).map((value) => ({
  value,
  label: tBulk(`source_${value}`),
}));
const MAX_ADJUSTMENT_PERCENT = 50;

function BasisFields({
  basis,
  onChange,
}: {
  basis: FeeBasis;
  onChange: (basis: FeeBasis) => void;
}) {
  return (
    <>
      <Field
        label={tBulk('startFrom')}
        hint={basis.source === 'budget' ? tBulk('budgetHint') : undefined}
      >
        <SegmentedControl
          options={SOURCE_OPTIONS}
          value={basis.source}
          onChange={(source) => onChange({ ...basis, source })}
        />
      </Field>
      <Row>
        <Text variant="label" fill>
          {tBulk('adjustment')}
        </Text>
        <Stepper
          value={basis.adjustmentPercent}
          onChange={(adjustmentPercent) => onChange({ ...basis, adjustmentPercent })}
          min={-MAX_ADJUSTMENT_PERCENT}
          max={MAX_ADJUSTMENT_PERCENT}
          decreaseLabel={tCommon('decrease')}
          increaseLabel={tCommon('increase')}
        />
      </Row>
    </>
  );
}

export function BulkFeesScreen({ company }: CompanyProps) {
  const [chosenMonth, setChosenMonth] = useState<string>();
  const [basis, setBasis] = useState<FeeBasis>({ source: 'last', adjustmentPercent: 0 });
  const [chosenIds, setChosenIds] = useState<string[]>();
  const [reviewedPlans, setReviewedPlans] = useState<FeePlan[]>();
  const query = useGetBulkFeeDrafts(company.id, { month: chosenMonth }, { query: { gcTime: 0 } });
  const run = useBulkRun();

  function issueFees(targets: FeePlan[]) {
    const listRuns = (ids: string[]) =>
      targets.filter(({ condoId }) => ids.includes(condoId)).map((plan) => plan.run);
    run.mutation.mutate({
      targets,
      sendBatch: (ids) => issueBulkFees(company.id, { runs: listRuns(ids) }),
    });
  }

  if (!run.mutation.isIdle) return <BulkProgress title={t('issueCharges')} kind="fees" run={run} />;
  if (reviewedPlans) {
    return (
      <BulkFeeReview
        companyId={company.id}
        initialPlans={reviewedPlans}
        onIssue={issueFees}
        onBack={() => setReviewedPlans(undefined)}
      />
    );
  }

  const month = chosenMonth ?? query.data?.month ?? '';
  const drafts = getVisibleData(query)?.condos ?? [];
  const plans = drafts
    .filter(({ isIssued }) => !isIssued)
    .map((draft) => buildFeePlan(draft, month, basis));
  const selected = plans.filter(({ condoId }) => chosenIds?.includes(condoId) ?? true);
  const issuedCount = drafts.length - plans.length;
  return (
    <ScreenFrame
      title={t('issueCharges')}
      footer={
        query.data && (
          <Button
            label={tBulk('review', { count: selected.length })}
            disabled={selected.length === 0}
            onPress={() => setReviewedPlans(selected)}
          />
        )
      }
    >
      <VirtualCondoChecklist
        condos={plans.map(({ condoId, name, run: { totalCents } }) => ({
          id: condoId,
          name,
          subtitle: totalCents ? formatMoney(totalCents) : tBulk('noAmount'),
        }))}
        selectedIds={selected.map(({ condoId }) => condoId)}
        onChange={setChosenIds}
        header={
          <>
            <StepIndicator step={1} stepCount={3} />
            {month ? <MonthStepper value={month} onChange={setChosenMonth} /> : null}
            <BasisFields basis={basis} onChange={setBasis} />
          </>
        }
        footer={
          <QueryBoundary query={query}>
            {() =>
              issuedCount > 0 && (
                <Callout tone="success" text={tBulk('issuedCount', { count: issuedCount })} />
              )
            }
          </QueryBoundary>
        }
      />
    </ScreenFrame>
  );
}
