import type { GroupPurchaseInput, Photo } from '@varanda/api';
import { Button, Callout, Column, Row } from '@varanda/ui';
import { useState } from 'react';
import { FormAttachments } from '@/components/files/AttachmentField';
import { FormScreen } from '@/components/form/FormScreen';
import { FormInteger, FormMoney, FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import type { MutationState } from '@/components/SubmitButton';
import { useCondo } from '@/session/AccountProvider';
import { t } from '../messages';
import { DescriptionFields, OfferFields, TierFields } from './fields';
import { getDefaultDeadline, PurchaseFormSchema } from './schemas';

export type PurchaseDraft = Partial<GroupPurchaseInput> & { photos?: Photo[] };

interface PurchaseFormProps {
  title: string;
  submitLabel: string;
  draft: PurchaseDraft;
  warning?: string;
  mutation: MutationState & { isSuccess: boolean };
  onSubmit: (values: GroupPurchaseInput) => void;
}

export function PurchaseForm({ draft, warning, ...screen }: PurchaseFormProps) {
  const { timeZone } = useCondo();
  const { photos = [], ...values } = draft;
  const [isExpanded, setIsExpanded] = useState(draft.unitPriceCents !== undefined);
  const form = useAppForm(PurchaseFormSchema, {
    title: '',
    tiers: [],
    ...values,
    deadline: values.deadline ?? getDefaultDeadline(timeZone),
    photoIds: photos.map(({ id }) => id),
  });
  const { control } = form;
  return (
    <FormScreen {...screen} form={form}>
      {warning && <Callout tone="info" text={warning} />}
      <FormText
        control={control}
        name="title"
        label={t('product')}
        placeholder={t('productPlaceholder')}
      />
      <OfferFields control={control} />
      <FormMoney
        control={control}
        name="shopPriceCents"
        label={t('shopPrice')}
        hint={t('shopPriceHint')}
        nullable
      />
      {isExpanded ? (
        <>
          <FormAttachments
            control={control}
            name="photoIds"
            label={t('photos')}
            initialFiles={photos}
          />
          <TierFields control={control} />
          <DescriptionFields control={control} />
          <Row align="flex-start">
            <Column fill>
              <FormInteger control={control} name="maxQty" label={t('totalCap')} />
            </Column>
            <Column fill>
              <FormInteger control={control} name="maxQtyPerPerson" label={t('perPersonCap')} />
            </Column>
          </Row>
          <FormText control={control} name="deliveryDetails" label={t('delivery')} multiline />
        </>
      ) : (
        <Button
          variant="secondary"
          icon="options"
          label={t('moreOptions')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </FormScreen>
  );
}
