import {
  type GroupPurchaseDetail,
  type PurchaseOrder,
  useListPurchaseOrdersInfinite,
  useRecordPurchaseDelivery,
} from '@varanda/api';
import { Button, Card, ListRow, ProgressBar, SearchField, Stepper, Text } from '@varanda/ui';
import { useState } from 'react';
import { DiscardGuard } from '@/components/form/FormScreen';
import { NO_SEARCH_RESULTS, PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { showSuccessToast } from '@/components/toast';
import { PAGED } from '@/data/queryClient';
import { useSearch } from '@/data/useSearch';
import { formatMoney, joinParts } from '@/i18n/format';
import { formatQuantity } from './campaign';
import { t } from './messages';
import { PaymentBadge } from './OwnOrder';
import { PurchaseRoute } from './PurchaseRoute';

interface ReceivedOrder {
  order: PurchaseOrder;
  deliveredQty: number;
}

function DeliveryRow(props: ReceivedOrder & { onChange: (deliveredQty: number) => void }) {
  const { order } = props;
  const { name } = order.buyer;
  return (
    <ListRow
      title={name}
      subtitle={joinParts(order.unitLabel, `${t('ordered')}: ${order.qty}`)}
      trailing={
        order.payment === 'cancelled' ? (
          <PaymentBadge order={order} />
        ) : (
          <Stepper
            value={props.deliveredQty}
            min={0}
            max={order.qty}
            decreaseLabel={t('decreaseFor', { name })}
            increaseLabel={t('increaseFor', { name })}
            onChange={props.onChange}
          />
        )
      }
    />
  );
}

function Delivery({ purchase }: { purchase: GroupPurchaseDetail }) {
  const [search, onSearch] = useSearch();
  const query = useListPurchaseOrdersInfinite(purchase.id, { search }, PAGED);
  const [changes, setChanges] = useState<Record<string, ReceivedOrder>>({});
  const sheet = useSheet();
  const record = useRecordPurchaseDelivery({
    mutation: {
      onSuccess() {
        sheet.onClose();
        showSuccessToast(t('deliveryRecorded'));
        goBack();
      },
    },
  });
  const shortOrders = Object.values(changes).filter((item) => item.deliveredQty < item.order.qty);
  const missingQty = shortOrders.reduce((sum, item) => sum + item.order.qty - item.deliveredQty, 0);
  const orderedQty = purchase.orderTotals?.qty ?? 0;
  const deliveredQty = orderedQty - missingQty;

  function confirmDelivery() {
    const shortfalls = shortOrders.map((item) => ({
      orderId: item.order.id,
      deliveredQty: item.deliveredQty,
    }));
    record.mutate({ purchaseId: purchase.id, data: { shortfalls } });
  }

  return (
    <ScreenFrame
      title={t('recordDelivery')}
      footer={<Button label={t('confirmDelivery')} onPress={sheet.open} />}
    >
      <PagedList
        query={query}
        header={
          <>
            <Card gap="sm">
              <Text variant="heading" aria-live="polite">
                {t('deliveredOf', { delivered: deliveredQty, ordered: orderedQty })}
              </Text>
              <ProgressBar ratio={deliveredQty / orderedQty} color="success" />
              <Text color="textMuted">{t('deliveryHint')}</Text>
            </Card>
            <SearchField label={t('findBuyer')} onChangeText={onSearch} />
          </>
        }
        renderItem={(order) => (
          <DeliveryRow
            order={order}
            deliveredQty={changes[order.id]?.deliveredQty ?? order.qty}
            onChange={(qty) => setChanges({ ...changes, [order.id]: { order, deliveredQty: qty } })}
          />
        )}
        empty={search ? NO_SEARCH_RESULTS : { icon: 'receipt', title: t('noOrders') }}
      />
      <ConfirmSheet
        {...sheet}
        title={t('confirmDelivery')}
        text={t(missingQty ? 'shortDeliveryText' : 'fullDeliveryText', {
          quantity: formatQuantity(missingQty, purchase.unitLabel),
          amount: formatMoney(missingQty * purchase.priceCents),
        })}
        confirmLabel={t('confirmDelivery')}
        mutation={record}
        onConfirm={confirmDelivery}
      />
      <DiscardGuard isActive={missingQty > 0 && !record.isPending && !record.isSuccess} />
    </ScreenFrame>
  );
}

export function DeliveryScreen() {
  return (
    <PurchaseRoute title={t('recordDelivery')}>
      {(purchase) => <Delivery purchase={purchase} />}
    </PurchaseRoute>
  );
}
