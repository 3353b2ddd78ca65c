import { type GroupPurchaseDetail, useSetCommitment, useWithdrawCommitment } from '@varanda/api';
import { Button, Callout, Row, Text } from '@varanda/ui';
import { useState } from 'react';
import { SubmitButton } from '@/components/SubmitButton';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { showSuccessToast } from '@/components/toast';
import { formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { QuantityStepper, StatusBadge } from './CampaignParts';
import { estimateCost, formatQuantity, isAccepting, MAX_QTY } from './campaign';
import { useNow } from './hooks';
import { t } from './messages';

function getQuantityLimit(purchase: GroupPurchaseDetail): number {
  const { maxQty, maxQtyPerPerson, committedQty, myQty } = purchase;
  const availableQty = maxQty === null ? MAX_QTY : maxQty - committedQty + (myQty ?? 0);
  return Math.min(availableQty, maxQtyPerPerson ?? MAX_QTY);
}

/** The footer of an open purchase: commit, change the quantity or withdraw. */
export function CommitmentBar({ purchase }: { purchase: GroupPurchaseDetail }) {
  const { id: purchaseId, myQty } = purchase;
  const hasUnit = useCondo().units.length > 0;
  const now = useNow();
  const sheet = useSheet();
  const [chosenQty, setChosenQty] = useState<number>();
  const commit = useSetCommitment({
    mutation: { onSuccess: () => showSuccessToast(t('commitmentSaved')) },
  });
  const withdraw = useWithdrawCommitment({ mutation: { onSuccess: sheet.onClose } });
  const limit = getQuantityLimit(purchase);

  if (!isAccepting(purchase, now)) {
    return (
      <Row justify="center">
        <StatusBadge campaign={purchase} />
      </Row>
    );
  }
  if (!hasUnit) return <Callout text={t('needsUnit')} />;
  if (limit === 0) return <Callout tone="warning" text={t('soldOut')} />;

  const qty = Math.min(chosenQty ?? myQty ?? 1, limit);
  const { expectedCents, maxCents } = estimateCost(purchase, myQty ?? 0, qty);
  const stepper = <QuantityStepper value={qty} max={limit} onChange={setChosenQty} />;
  return (
    <>
      {qty === myQty ? (
        <Row gap="sm" stack>
          {stepper}
          <Button fill variant="secondary" label={t('withdraw')} onPress={sheet.open} />
        </Row>
      ) : (
        <SubmitButton
          leading={stepper}
          label={t(myQty ? 'update' : 'commit', { amount: formatMoney(expectedCents) })}
          mutation={commit}
          onPress={() => commit.mutate({ purchaseId, data: { qty } })}
        />
      )}
      <Text variant="caption" color="textMuted" align="center">
        {t('payAtMost', { amount: formatMoney(maxCents) })}
      </Text>
      <ConfirmSheet
        {...sheet}
        title={t('withdrawTitle')}
        text={t('withdrawText', { quantity: formatQuantity(qty, purchase.unitLabel) })}
        confirmLabel={t('withdraw')}
        isDestructive
        mutation={withdraw}
        onConfirm={() => withdraw.mutate({ purchaseId })}
      />
    </>
  );
}
