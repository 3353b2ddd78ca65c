import { type BidLine, useAwardTender, useRemoveBid } from '@varanda/api';
import { AwardTenderBody } from '@varanda/api/validation';
import { Field } from '@varanda/ui';
import { FormText, useField } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { MonthStepper, shiftMonth } from '@/components/MonthStepper';
import { ActionMenu, ConfirmSheet, type SheetState, useSheet } from '@/components/sheets';
import { formatApiMonth, formatMoney } from '@/i18n/format';
import { tContract } from './contractMessages';

interface BidProps {
  tenderId: string;
  bid: BidLine;
}

export function AwardSheet({ tenderId, bid, ...sheet }: BidProps & SheetState) {
  const award = useAwardTender({ mutation: { onSuccess: sheet.onClose } });
  const firstMonth = shiftMonth(formatApiMonth(new Date()), 1);
  const { control, handleSubmit } = useAppForm(AwardTenderBody, {
    bidId: bid.id,
    note: '',
    firstMonth,
  });
  const month = useField({ control, name: 'firstMonth' });
  return (
    <ConfirmSheet
      {...sheet}
      title={tContract('awardTitle', { supplier: bid.supplier })}
      text={tContract(bid.monthlyCents > 0 ? 'awardText' : 'awardOneOffText', {
        amount: formatMoney(bid.yearlyCents),
      })}
      confirmLabel={tContract('confirmAward')}
      mutation={award}
      onConfirm={handleSubmit((data) => award.mutate({ tenderId, data }))}
    >
      {bid.monthlyCents > 0 && (
        <Field label={tContract('startsIn')}>
          <MonthStepper value={month.value} onChange={month.onChange} />
        </Field>
      )}
      <FormText control={control} name="note" label={tContract('awardReason')} multiline />
    </ConfirmSheet>
  );
}

export function BidMenu({ tenderId, bid }: BidProps) {
  const sheet = useSheet();
  const remove = useRemoveBid({ mutation: { onSuccess: sheet.onClose } });
  const label = tContract('removeBid');
  return (
    <>
      <ActionMenu
        plain
        title={bid.supplier}
        actions={[{ icon: 'trash', label, isDestructive: true, onPress: sheet.open }]}
      />
      <ConfirmSheet
        {...sheet}
        isDestructive
        title={label}
        text={tContract('removeBidText')}
        confirmLabel={label}
        mutation={remove}
        onConfirm={() => remove.mutate({ tenderId, bidId: bid.id })}
      />
    </>
  );
}
