import { type ExpenseCategory, useAddBid, useOpenTender } from '@varanda/api';
import { AddBidBody, OpenTenderBody } from '@varanda/api/validation';
import { Callout } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { FormAttachments } from '@/components/files/AttachmentField';
import { FormScreen } from '@/components/form/FormScreen';
import { FormMoney, FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { goBack } from '@/components/ScreenHeader';
import { FormCategory } from '@/features/spending/FormCategory';
import { tForm } from '@/features/spending/formMessages';
import { tCommon } from '@/i18n/common';
import { useCondo } from '@/session/AccountProvider';
import { tContract } from './contractMessages';

type TenderParams = {
  title?: string;
  category?: ExpenseCategory;
  monthlyCents?: string;
  contractId?: string;
  alertId?: string;
};

const BidForm = AddBidBody.refine(
  ({ monthlyCents, upfrontCents }) => monthlyCents + upfrontCents > 0,
  {
    path: ['monthlyCents'],
    error: tContract('priceRequired'),
  },
);

export function NewTenderScreen() {
  const condoId = useCondo().id;
  const { monthlyCents, ...params } = useLocalSearchParams<TenderParams>();
  const form = useAppForm(OpenTenderBody, {
    title: '',
    scope: '',
    ...params,
    currentMonthlyCents: Number(monthlyCents) || null,
  });
  const { control } = form;
  const open = useOpenTender({
    mutation: { onSuccess: ({ id }) => router.replace(`/bids/${id}`) },
  });
  return (
    <FormScreen
      title={tContract('collectBids')}
      form={form}
      mutation={open}
      submitLabel={tContract('openTender')}
      onSubmit={(data) => open.mutate({ condoId, data })}
    >
      <Callout tone="info" icon="podium" text={tContract('tenderHint')} />
      <FormText
        control={control}
        name="title"
        label={tContract('service')}
        placeholder={tContract('servicePlaceholder')}
      />
      <FormCategory control={control} name="category" />
      <FormMoney
        control={control}
        name="currentMonthlyCents"
        label={tContract('currentCost')}
        hint={tContract('currentCostHint')}
        nullable
      />
      <FormText
        control={control}
        name="scope"
        label={tContract('scope')}
        placeholder={tCommon('optional')}
        multiline
      />
    </FormScreen>
  );
}

export function NewBidScreen() {
  const { tenderId } = useLocalSearchParams<{ tenderId: string }>();
  const form = useAppForm(BidForm, { supplier: '', monthlyCents: 0, upfrontCents: 0, notes: '' });
  const { control } = form;
  const add = useAddBid({ mutation: { onSuccess: goBack } });
  return (
    <FormScreen
      title={tContract('addBid')}
      form={form}
      mutation={add}
      submitLabel={tContract('saveBid')}
      onSubmit={(data) => add.mutate({ tenderId, data })}
    >
      <FormText
        control={control}
        name="supplier"
        label={tForm('supplier')}
        autoCapitalize="words"
      />
      <FormMoney control={control} name="monthlyCents" label={tContract('monthlyAmount')} />
      <FormMoney
        control={control}
        name="upfrontCents"
        label={tContract('upfront')}
        hint={tContract('upfrontHint')}
      />
      <FormText
        control={control}
        name="notes"
        label={tContract('conditions')}
        placeholder={tCommon('optional')}
        multiline
      />
      <FormAttachments
        control={control}
        name="attachmentFileIds"
        label={tContract('attachments')}
        allowPdf
      />
    </FormScreen>
  );
}
