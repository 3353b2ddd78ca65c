import { type OpeningBalances, useRecordOtherIncome, useSetOpeningBalances } from '@varanda/api';
import { RecordOtherIncomeBody, SetOpeningBalancesBody } from '@varanda/api/validation';
import { ListGroup } from '@varanda/ui';
import { z } from 'zod';
import { FormChoice, FormMoney, FormSwitch, FormText } from '@/components/form/fields';
import { FormDate } from '@/components/form/pickers';
import { useAppForm } from '@/components/form/useAppForm';
import { ConfirmSheet, type SheetState } from '@/components/sheets';
import { tCommon } from '@/i18n/common';
import { formatApiDate } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { FUND_OPTIONS, getFundLabel } from './categories';
import { tForm } from './formMessages';
import { t } from './messages';

const OpeningForm = SetOpeningBalancesBody.extend({ isOverdrawn: z.boolean() });

export function OtherIncomeSheet(sheet: SheetState) {
  const condo = useCondo();
  const receivedOn = formatApiDate(new Date(), condo.timeZone);
  const { control, handleSubmit, reset } = useAppForm(RecordOtherIncomeBody, {
    description: '',
    amountCents: 0,
    fund: 'ordinary',
    receivedOn,
  });
  const record = useRecordOtherIncome({
    mutation: {
      onSuccess() {
        reset();
        sheet.onClose();
      },
    },
  });
  return (
    <ConfirmSheet
      {...sheet}
      title={t('addIncome')}
      confirmLabel={tCommon('save')}
      mutation={record}
      onConfirm={handleSubmit((data) => record.mutate({ condoId: condo.id, data }))}
    >
      <FormMoney control={control} name="amountCents" label={tForm('amount')} />
      <FormText
        control={control}
        name="description"
        label={tForm('description')}
        placeholder={t('incomePlaceholder')}
      />
      <FormDate
        control={control}
        name="receivedOn"
        label={t('receivedOn')}
        maximumDate={new Date()}
      />
      <FormChoice control={control} name="fund" label={t('fund')} options={FUND_OPTIONS} />
      <ListGroup>
        <FormSwitch control={control} name="isReversal" title={t('isReversal')} />
      </ListGroup>
    </ConfirmSheet>
  );
}

export function OpeningBalancesSheet({
  balances,
  ...sheet
}: SheetState & { balances: OpeningBalances }) {
  const condoId = useCondo().id;
  const save = useSetOpeningBalances({ mutation: { onSuccess: sheet.onClose } });
  const { control, handleSubmit } = useAppForm(OpeningForm, {
    ...balances,
    ordinaryCents: Math.abs(balances.ordinaryCents),
    isOverdrawn: balances.ordinaryCents < 0,
  });
  const submit = handleSubmit(({ ordinaryCents, reserveCents, isOverdrawn }) =>
    save.mutate({
      condoId,
      data: { reserveCents, ordinaryCents: isOverdrawn ? -ordinaryCents : ordinaryCents },
    }),
  );
  return (
    <ConfirmSheet
      {...sheet}
      title={t('openingBalances')}
      text={t('openingText')}
      confirmLabel={tCommon('save')}
      mutation={save}
      onConfirm={submit}
    >
      <FormMoney control={control} name="ordinaryCents" label={getFundLabel('ordinary')} />
      <FormMoney control={control} name="reserveCents" label={getFundLabel('reserve')} />
      <ListGroup>
        <FormSwitch control={control} name="isOverdrawn" title={t('isOverdrawn')} />
      </ListGroup>
    </ConfirmSheet>
  );
}
