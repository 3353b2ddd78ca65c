import type { GroupPurchaseDetail, PurchaseOrder } from '@varanda/api';
import { Amount, Badge, Button, Card, Column, DetailRow, Divider, Row, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { formatMoney } from '@/i18n/format';
import { formatQuantity } from './campaign';
import { t } from './messages';

const PAYMENT_TONES = { paid: 'success', unpaid: 'warning', cancelled: 'neutral' } as const;

export function PaymentBadge({ order }: { order: PurchaseOrder }) {
  return <Badge tone={PAYMENT_TONES[order.payment]} label={t(`payment_${order.payment}`)} />;
}

export function OwnOrderCard(props: { purchase: GroupPurchaseDetail; order: PurchaseOrder }) {
  const { shopPriceCents, priceCents, unitLabel } = props.purchase;
  const { order } = props;
  const deliveredQty = order.deliveredQty ?? order.qty;
  const savedCents = shopPriceCents ? (shopPriceCents - priceCents) * (order.deliveredQty ?? 0) : 0;
  const dueCents = order.payment === 'cancelled' ? 0 : order.amountCents - order.manualRefundCents;
  return (
    <Card gap="sm">
      <Row align="flex-start" gap="xs" stack>
        <Column gap="none" fill>
          <Text variant="caption" color="textMuted">
            {t('yourOrder')}
          </Text>
          <Amount value={formatMoney(dueCents)} />
        </Column>
        <Column gap="xs" align="flex-end">
          <PaymentBadge order={order} />
          {order.collectedAt && <Badge tone="success" icon="checkmark" label={t('collected')} />}
        </Column>
      </Row>
      <Divider />
      <DetailRow label={t('ordered')} value={formatQuantity(order.qty, unitLabel)} />
      {deliveredQty < order.qty && (
        <DetailRow
          label={t('delivered')}
          value={formatQuantity(deliveredQty, unitLabel)}
          color="warning"
        />
      )}
      {order.refundedCents > 0 && (
        <DetailRow label={t('refunded')} value={formatMoney(order.refundedCents)} />
      )}
      {order.manualRefundCents > 0 && (
        <DetailRow label={t('manualRefund')} value={formatMoney(order.manualRefundCents)} />
      )}
      {savedCents > 0 && (
        <DetailRow label={t('youSaved')} value={formatMoney(savedCents)} color="success" />
      )}
    </Card>
  );
}

/** The buttons for what remains of the caller's order, or null if nothing does. */
export function renderOrderActions(order: PurchaseOrder | null) {
  const isUnpaid = order?.payment === 'unpaid';
  const isWaiting = Boolean(order?.packageId && !order.collectedAt);
  if (!order || !(isUnpaid || isWaiting)) return null;
  return (
    <>
      {isUnpaid && (
        <Button
          label={t('pay', { amount: formatMoney(order.amountCents) })}
          onPress={() => router.push(`/charges/${order.chargeId}`)}
        />
      )}
      {isWaiting && (
        <Button
          variant={isUnpaid ? 'secondary' : 'primary'}
          icon="qr-code"
          label={t('showPickupCode')}
          onPress={() => router.push(`/packages/${order.packageId}`)}
        />
      )}
    </>
  );
}
