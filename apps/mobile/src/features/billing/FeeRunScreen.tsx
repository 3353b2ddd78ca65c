import {
  type ChargeStatus,
  type FeeRunSummary,
  useCancelFeeRun,
  useGetFeeRun,
  useListChargesInfinite,
} from '@varanda/api';
import { ChipGroup, SearchField, Stat } from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { CollectionCard } from '@/components/CollectionCard';
import { NoteSheet } from '@/components/NoteSheet';
import { NO_SEARCH_RESULTS, PagedList } from '@/components/PagedList';
import { QueryScreen } from '@/components/QueryScreen';
import { ScreenFrame } from '@/components/Screen';
import { ActionMenu, useSheet } from '@/components/sheets';
import { PAGED } from '@/data/queryClient';
import { useSearch } from '@/data/useSearch';
import { tCommon } from '@/i18n/common';
import { formatMoney, formatRoundMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { ChargeRow } from './ChargeRow';
import { getFeeTitle, STATUS_FILTERS } from './chargeDisplay';
import { t } from './messages';

function RunTotalsCard({ run }: { run: FeeRunSummary }) {
  return (
    <CollectionCard
      label={t(run.cancelledAt ? 'cancelled' : 'collected')}
      totalLabel={t('ofTotal', { amount: formatMoney(run.totalCents) })}
      collectedCents={run.collectedCents}
      totalCents={run.totalCents}
    >
      <Stat color="onSummary" label={t('open')} value={formatRoundMoney(run.openCents)} />
      <Stat color="onSummary" label={t('overdue')} value={formatRoundMoney(run.overdueCents)} />
      <Stat
        color="onSummary"
        label={t('unitsPaid')}
        value={`${run.collectedCount}/${run.chargeCount}`}
      />
    </CollectionCard>
  );
}

function FeeRun({ run }: { run: FeeRunSummary }) {
  const [status, setStatus] = useState<ChargeStatus>();
  const [search, onSearch] = useSearch();
  const charges = useListChargesInfinite(
    useCondo().id,
    { feeRunId: run.id, status, search },
    PAGED,
  );
  const sheet = useSheet();
  const cancel = useCancelFeeRun({ mutation: { onSuccess: sheet.onClose } });
  const title = getFeeTitle(run.title, run.referenceMonth);
  const cancelAction = {
    label: t('cancelRun'),
    icon: 'close-circle',
    isDestructive: true,
    onPress: sheet.open,
  } as const;
  return (
    <ScreenFrame
      title={title}
      isWide
      actions={<ActionMenu title={title} actions={[!run.cancelledAt && cancelAction]} />}
    >
      <PagedList
        query={charges}
        header={
          <>
            <RunTotalsCard run={run} />
            <SearchField label={tCommon('findUnit')} onChangeText={onSearch} />
            <ChipGroup options={STATUS_FILTERS} value={status} onChange={setStatus} />
          </>
        }
        renderItem={(charge) => <ChargeRow charge={charge} unitPlacement="title" />}
        empty={search ? NO_SEARCH_RESULTS : { icon: 'receipt', title: t('noCharges') }}
      />
      <NoteSheet
        {...sheet}
        title={t('cancelRun')}
        text={t(run.collectedCents > 0 ? 'cancelPaidRunText' : 'cancelRunText', {
          amount: formatMoney(run.collectedCents),
        })}
        noteLabel={t('reason')}
        confirmLabel={t('cancelRun')}
        isDestructive
        mutation={cancel}
        onConfirm={(note) => cancel.mutate({ feeRunId: run.id, data: { note } })}
      />
    </ScreenFrame>
  );
}

export function FeeRunScreen() {
  const query = useGetFeeRun(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('fees')} query={query} skeleton="summary">
      {(run) => <FeeRun run={run} />}
    </QueryScreen>
  );
}
