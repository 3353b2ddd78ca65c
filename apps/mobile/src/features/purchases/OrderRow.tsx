import { type GroupPurchaseDetail, type PurchaseOrder, useDropPurchaseOrder } from '@varanda/api';
import { ListRow, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { PersonAvatar } from '@/components/PersonAvatar';
import { ActionSheet, ConfirmSheet, useSheet } from '@/components/sheets';
import { formatMoney, joinParts } from '@/i18n/format';
import { formatQuantity } from './campaign';
import { t } from './messages';
import { PaymentBadge } from './OwnOrder';

interface OrderRowProps {
  purchase: GroupPurchaseDetail;
  order: PurchaseOrder;
}

export function OrderRow({ purchase, order }: OrderRowProps) {
  const { buyer, qty, deliveredQty } = order;
  const menu = useSheet();
  const dropSheet = useSheet();
  const drop = useDropPurchaseOrder({ mutation: { onSuccess: dropSheet.onClose } });
  const amount = formatMoney(order.amountCents);
  const quantity =
    deliveredQty !== null && deliveredQty < qty
      ? t('deliveredOf', { delivered: deliveredQty, ordered: qty })
      : formatQuantity(qty, purchase.unitLabel);
  const openCharge = () => router.push(`/charges/${order.chargeId}`);
  const isDroppable = purchase.status === 'succeeded' && order.payment === 'unpaid';
  return (
    <>
      <ListRow
        leading={<PersonAvatar person={buyer} />}
        title={buyer.name}
        subtitle={joinParts(order.unitLabel, quantity, order.collectedAt && t('collected'))}
        value={amount}
        trailing={<PaymentBadge order={order} />}
        onPress={isDroppable ? menu.open : openCharge}
      >
        {order.manualRefundCents > 0 && (
          <Text variant="captionBold" color="warning">
            {t('manualRefund')}: {formatMoney(order.manualRefundCents)}
          </Text>
        )}
      </ListRow>
      <ActionSheet
        {...menu}
        title={buyer.name}
        actions={[
          { label: t('viewCharge'), icon: 'receipt', onPress: openCharge },
          { label: t('drop'), icon: 'person-remove', isDestructive: true, onPress: dropSheet.open },
        ]}
      />
      <ConfirmSheet
        {...dropSheet}
        title={t('drop')}
        text={t('dropText', { name: buyer.name, amount })}
        confirmLabel={t('drop')}
        isDestructive
        mutation={drop}
        onConfirm={() => drop.mutate({ purchaseId: purchase.id, orderId: order.id })}
      />
    </>
  );
}
