import {
  type JointPurchaseDetail,
  useCancelJointPurchase,
  useExtendJointPurchase,
  useRecordJointDelivery,
  useSetJointCommitment,
  useWithdrawJointCommitment,
} from '@varanda/api';
import { RecordJointDeliveryBody, SetJointCommitmentBody } from '@varanda/api/validation';
import { Button, Callout, Text } from '@varanda/ui';
import { useWatch } from 'react-hook-form';
import { FormInteger, FormMoney } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { SubmitButton } from '@/components/SubmitButton';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { tCommon } from '@/i18n/common';
import { formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { CampaignMenu } from '../CampaignMenu';
import { estimateCost } from '../campaign';
import { t } from '../messages';
import { tJoint } from './messages';

export interface JointProps {
  purchase: JointPurchaseDetail;
}

export function JointMenu({ purchase }: JointProps) {
  const target = { condoId: useCondo().id, purchaseId: purchase.id };
  const extend = useExtendJointPurchase();
  const cancel = useCancelJointPurchase();
  return (
    <CampaignMenu
      campaign={purchase}
      extend={{
        mutation: extend,
        run: (deadline, options) => extend.mutate({ ...target, data: { deadline } }, options),
      }}
      cancel={{
        mutation: cancel,
        text: tJoint('cancelText'),
        run: (note, options) => cancel.mutate({ ...target, data: { note } }, options),
      }}
    />
  );
}

export function JointCommitAction({ purchase }: JointProps) {
  const condo = useCondo();
  const target = { condoId: condo.id, purchaseId: purchase.id };
  const sheet = useSheet();
  const options = { mutation: { onSuccess: sheet.onClose } };
  const commit = useSetJointCommitment(options);
  const withdraw = useWithdrawJointCommitment(options);
  const { control, handleSubmit } = useAppForm(SetJointCommitmentBody, {
    qty: purchase.qty || undefined,
    previousPriceCents: purchase.previousPriceCents ?? undefined,
  });
  const { maxCents } = estimateCost(
    purchase,
    purchase.qty,
    useWatch({ control, name: 'qty' }) ?? 0,
  );
  const label = tJoint(purchase.qty ? 'change' : 'commit');
  return (
    <>
      <Button label={label} onPress={sheet.open} />
      <Text variant="caption" color="textMuted" align="center">
        {condo.name}
      </Text>
      <ConfirmSheet
        {...sheet}
        title={label}
        text={condo.name}
        confirmLabel={tCommon('save')}
        mutation={commit}
        onConfirm={handleSubmit((data) => commit.mutate({ ...target, data }))}
      >
        <FormInteger control={control} name="qty" label={t('quantity')} />
        <FormMoney
          control={control}
          name="previousPriceCents"
          label={tJoint('previousPrice')}
          hint={tJoint('previousPriceHint')}
        />
        {maxCents > 0 && <Callout text={t('payAtMost', { amount: formatMoney(maxCents) })} />}
        {purchase.qty > 0 && (
          <SubmitButton
            variant="plain"
            label={t('withdraw')}
            mutation={withdraw}
            onPress={() => withdraw.mutate(target)}
          />
        )}
      </ConfirmSheet>
    </>
  );
}

export function JointDeliveryAction({ purchase }: JointProps) {
  const target = { condoId: useCondo().id, purchaseId: purchase.id };
  const sheet = useSheet();
  const record = useRecordJointDelivery({ mutation: { onSuccess: sheet.onClose } });
  const form = useAppForm(RecordJointDeliveryBody, { deliveredQty: purchase.qty });
  const qty = useWatch({ control: form.control, name: 'deliveredQty' }) ?? 0;
  return (
    <>
      <Button icon="cube" label={t('recordDelivery')} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet}
        title={t('recordDelivery')}
        text={tJoint('deliveryText', { amount: formatMoney(qty * purchase.priceCents) })}
        confirmLabel={t('confirmDelivery')}
        mutation={record}
        onConfirm={form.handleSubmit((data) => record.mutate({ ...target, data }))}
      >
        <FormInteger control={form.control} name="deliveredQty" label={tJoint('deliveredQty')} />
      </ConfirmSheet>
    </>
  );
}
