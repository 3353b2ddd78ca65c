import {
  type GroupPurchaseDetail,
  type OrderPayment,
  type OrderTotals,
  useListPurchaseOrdersInfinite,
  useRemindUnpaidBuyers,
} from '@varanda/api';
import { Button, ChipGroup, IconButton, SearchField, Stat } from '@varanda/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { CollectionCard } from '@/components/CollectionCard';
import { useShareFile } from '@/components/files/transfers';
import { NO_SEARCH_RESULTS, PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { ActionSheet, useSheet } from '@/components/sheets';
import { showSuccessToast } from '@/components/toast';
import { PAGED } from '@/data/queryClient';
import { useSearch } from '@/data/useSearch';
import { tCommon } from '@/i18n/common';
import { formatMoney, formatNumber } from '@/i18n/format';
import { t } from './messages';
import { OrderRow } from './OrderRow';
import { PurchaseRoute } from './PurchaseRoute';

const PAYMENT_FILTERS = [
  { value: undefined, label: tCommon('all') },
  ...(['unpaid', 'paid'] as const).map((value) => ({ value, label: t(`payment_${value}`) })),
];

function TotalsCard({ totals, isDelivered }: { totals: OrderTotals; isDelivered: boolean }) {
  const formatShare = (count: number) => `${count}/${totals.orderCount}`;
  return (
    <CollectionCard
      label={t('paidSoFar')}
      totalLabel={t('ofTotal', { amount: formatMoney(totals.totalCents) })}
      collectedCents={totals.paidCents}
      totalCents={totals.totalCents}
    >
      <Stat color="onSummary" label={t('quantity')} value={formatNumber(totals.qty)} />
      <Stat color="onSummary" label={t('buyersPaid')} value={formatShare(totals.paidCount)} />
      {isDelivered && (
        <Stat
          color="onSummary"
          label={t('buyersCollected')}
          value={formatShare(totals.collectedCount)}
        />
      )}
    </CollectionCard>
  );
}

function OrderSheetButton({ purchaseId }: { purchaseId: string }) {
  const sheet = useSheet();
  const share = useShareFile();
  const shareSheet = (extension: 'pdf' | 'csv') =>
    share.mutate({
      path: `/group-purchases/${purchaseId}/order-sheet.${extension}`,
      fileName: `${t('orderFileName')}.${extension}`,
    });
  return (
    <>
      <IconButton
        icon="document-text-outline"
        label={t('orderSheet')}
        disabled={share.isPending}
        onPress={sheet.open}
      />
      <ActionSheet
        {...sheet}
        title={t('orderSheet')}
        actions={[
          { label: t('sharePdf'), icon: 'document-text', onPress: () => shareSheet('pdf') },
          { label: t('shareCsv'), icon: 'grid', onPress: () => shareSheet('csv') },
        ]}
      />
    </>
  );
}

function Orders({ purchase }: { purchase: GroupPurchaseDetail }) {
  const { id: purchaseId, status, orderTotals: totals } = purchase;
  const [payment, setPayment] = useState<OrderPayment>();
  const [search, onSearch] = useSearch();
  const query = useListPurchaseOrdersInfinite(purchaseId, { payment, search }, PAGED);
  const remind = useRemindUnpaidBuyers({
    mutation: { onSuccess: () => showSuccessToast(t('reminded')) },
  });
  const isActive = status === 'succeeded' || status === 'delivered';
  const unpaidCount = totals ? totals.orderCount - totals.paidCount : 0;
  const openDelivery = () => router.push(`/purchases/${purchaseId}/delivery`);
  return (
    <ScreenFrame
      title={purchase.title}
      isWide
      actions={isActive && <OrderSheetButton purchaseId={purchaseId} />}
      footer={
        status === 'succeeded' && (
          <Button icon="cube" label={t('recordDelivery')} onPress={openDelivery} />
        )
      }
    >
      <PagedList
        query={query}
        header={
          <>
            {isActive && totals && (
              <TotalsCard totals={totals} isDelivered={status === 'delivered'} />
            )}
            {unpaidCount > 0 && (
              <SubmitButton
                compact
                variant="soft"
                icon="notifications"
                label={t('remind', { count: unpaidCount })}
                mutation={remind}
                onPress={() => remind.mutate({ purchaseId })}
              />
            )}
            <SearchField label={t('findBuyer')} onChangeText={onSearch} />
            <ChipGroup options={PAYMENT_FILTERS} value={payment} onChange={setPayment} />
          </>
        }
        renderItem={(order) => <OrderRow key={order.id} purchase={purchase} order={order} />}
        empty={search ? NO_SEARCH_RESULTS : { icon: 'receipt', title: t('noOrders') }}
      />
    </ScreenFrame>
  );
}

export function OrdersScreen() {
  return (
    <PurchaseRoute title={t('orders')}>
      {(purchase) => <Orders purchase={purchase} />}
    </PurchaseRoute>
  );
}
