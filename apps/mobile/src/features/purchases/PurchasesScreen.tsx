import {
  type PurchaseFilter,
  useGetPurchaseSavings,
  useListGroupPurchasesInfinite,
} from '@varanda/api';
import {
  Amount,
  Button,
  Card,
  IconButton,
  ListGroup,
  ListRow,
  SegmentedControl,
  Text,
} from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { useSheet } from '@/components/sheets';
import { PAGED } from '@/data/queryClient';
import { formatMoney, formatRoundMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { useLiveCampaigns } from './hooks';
import { tJoint } from './joint/messages';
import { t } from './messages';
import { ProposalList, ProposeSheet } from './Proposals';
import { PurchaseCard } from './PurchaseCard';

const SEGMENTS = (['open', 'mine', 'past', 'ideas'] as const).map((value) => ({
  value,
  label: t(`segment_${value}`),
}));

const openJointPurchases = () => router.push('/joint-purchases');

function SavingsCard() {
  const { data } = useGetPurchaseSavings(useCondo().id);
  if (!data?.campaignCount) return null;
  const hasOwnSavings = data.myCents !== 0;
  return (
    <Card variant="savings" gap="none">
      <Text variant="caption" color="onSummaryMuted">
        {t(hasOwnSavings ? 'ownSavingsBasis' : 'buildingSaved')}
      </Text>
      <Amount value={formatMoney(data.myCents || data.buildingCents)} color="onSummary" />
      <Text color="onSummary">
        {hasOwnSavings
          ? t('buildingTotal', { amount: formatRoundMoney(data.buildingCents) })
          : t('savingsBasis', { count: data.campaignCount })}
      </Text>
    </Card>
  );
}

function PurchaseList({ filter, header }: { filter: PurchaseFilter; header: ReactNode }) {
  const query = useListGroupPurchasesInfinite(useCondo().id, { filter }, PAGED);
  return (
    <PagedList
      query={query}
      layout="cards"
      header={header}
      renderItem={(purchase) => <PurchaseCard purchase={purchase} />}
      empty={{ icon: 'basket', title: t(`empty_${filter}`), text: t('emptyText') }}
    />
  );
}

export function PurchasesScreen() {
  const { isManager } = useCondo();
  const parameters = useLocalSearchParams<{ segment?: string }>();
  const segment = SEGMENTS.find(({ value }) => value === parameters.segment)?.value ?? 'open';
  const proposeSheet = useSheet();
  useLiveCampaigns();
  const selectSegment = (value: string) => router.setParams({ segment: value });
  const header = (
    <>
      <SavingsCard />
      {isManager && (
        <ListGroup>
          <ListRow
            icon="business"
            tone="info"
            title={tJoint('purchases')}
            subtitle={tJoint('empty')}
            onPress={openJointPurchases}
          />
        </ListGroup>
      )}
      <SegmentedControl options={SEGMENTS} value={segment} onChange={selectSegment} />
    </>
  );
  return (
    <ScreenFrame
      title={t('purchases')}
      actions={
        !isManager && (
          <IconButton
            icon="business-outline"
            label={tJoint('purchases')}
            onPress={openJointPurchases}
          />
        )
      }
      footer={
        isManager && segment !== 'ideas' ? (
          <Button
            icon="add"
            label={t('newPurchase')}
            onPress={() => router.push('/purchases/new')}
          />
        ) : (
          <Button variant="soft" icon="bulb" label={t('suggest')} onPress={proposeSheet.open} />
        )
      }
    >
      {segment === 'ideas' ? (
        <ProposalList header={header} />
      ) : (
        <PurchaseList filter={segment} header={header} />
      )}
      <ProposeSheet {...proposeSheet} onProposed={() => selectSegment('ideas')} />
    </ScreenFrame>
  );
}
