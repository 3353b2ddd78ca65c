import { type ChargeDetail, useCancelCharge, useSettleCharge, useWaiveLateFee } from '@varanda/api';
import { SettleChargeBody } from '@varanda/api/validation';
import { useWatch } from 'react-hook-form';
import { FormAttachments } from '@/components/files/AttachmentField';
import { FormMoney, FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { NoteSheet } from '@/components/NoteSheet';
import { ActionMenu, ConfirmSheet, useSheet } from '@/components/sheets';
import { tCommon } from '@/i18n/common';
import { formatMoney } from '@/i18n/format';
import { t } from './messages';

/** What a manager can do to an unpaid charge. */
export function ChargeActions({ charge }: { charge: ChargeDetail }) {
  const cancelSheet = useSheet();
  const settleSheet = useSheet();
  const cancel = useCancelCharge({ mutation: { onSuccess: cancelSheet.onClose } });
  const settle = useSettleCharge({ mutation: { onSuccess: settleSheet.onClose } });
  const waiveSheet = useSheet();
  const waive = useWaiveLateFee({ mutation: { onSuccess: waiveSheet.onClose } });
  const lateFeeCents = charge.lateFee.fineCents + charge.lateFee.interestCents;
  const { control, handleSubmit } = useAppForm(SettleChargeBody, {});
  const receivedLateFeeCents = useWatch({ control, name: 'lateFeeCents' }) ?? 0;
  const amount = formatMoney(charge.amountCents);
  return (
    <>
      <ActionMenu
        title={t('charge')}
        actions={[
          { label: t('settle'), icon: 'cash', onPress: settleSheet.open },
          lateFeeCents > 0 && {
            label: t('waive'),
            icon: 'remove-circle',
            onPress: waiveSheet.open,
          },
          {
            label: t('cancelCharge'),
            icon: 'close-circle',
            isDestructive: true,
            onPress: cancelSheet.open,
          },
        ]}
      />
      <NoteSheet
        {...cancelSheet}
        title={t('cancelCharge')}
        text={t('cancelChargeText', { unit: charge.unitLabel, amount })}
        noteLabel={t('reason')}
        confirmLabel={t('cancelCharge')}
        isDestructive
        mutation={cancel}
        onConfirm={(note) => cancel.mutate({ chargeId: charge.id, data: { note } })}
      />
      <NoteSheet
        {...waiveSheet}
        title={t('waive')}
        text={t('waiveText', { amount: formatMoney(lateFeeCents) })}
        noteLabel={t('reason')}
        confirmLabel={t('waive')}
        mutation={waive}
        onConfirm={(note) => waive.mutate({ chargeId: charge.id, data: { note } })}
      />
      <ConfirmSheet
        {...settleSheet}
        title={t('settle')}
        text={t('settleText', { amount: formatMoney(charge.amountCents + receivedLateFeeCents) })}
        confirmLabel={t('settleConfirm')}
        mutation={settle}
        onConfirm={handleSubmit((data) => settle.mutate({ chargeId: charge.id, data }))}
      >
        {lateFeeCents > 0 && (
          <FormMoney
            control={control}
            name="lateFeeCents"
            label={t('lateFeeReceived')}
            hint={t('lateFeeOwed', { amount: formatMoney(lateFeeCents) })}
          />
        )}
        <FormAttachments
          control={control}
          name="proofId"
          label={t('proof')}
          maxCount={1}
          allowPdf
        />
        <FormText
          control={control}
          name="note"
          label={t('note')}
          placeholder={tCommon('optional')}
          nullable
        />
      </ConfirmSheet>
    </>
  );
}
