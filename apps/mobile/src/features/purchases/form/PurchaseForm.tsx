import type { GroupPurchaseInput, Photo } from '@varanda/api';
import { Button, Callout, Column, Row, Section } from '@varanda/ui';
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
  /** Shown above the fields. */
  notice?: string;
  mutation: MutationState & { isSuccess: boolean };
  onSubmit: (values: GroupPurchaseInput) => void;
}

export function PurchaseForm({ draft, notice, ...screen }: PurchaseFormProps) {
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
      {notice && <Callout tone="info" text={notice} />}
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
          <TierFields control={control} />
          <Section title={t('aboutProduct')} />
          <FormAttachments
            control={control}
            name="photoIds"
            label={t('photos')}
            initialFiles={photos}
          />
          <DescriptionFields control={control} />
          <Section title={t('limitsAndDelivery')} />
          <Row align="flex-start" stack>
            <Column fill>
              <FormInteger
                control={control}
                name="maxQty"
                label={t('totalCap')}
                placeholder={t('noLimit')}
              />
            </Column>
            <Column fill>
              <FormInteger
                control={control}
                name="maxQtyPerPerson"
                label={t('perPersonCap')}
                placeholder={t('noLimit')}
              />
            </Column>
          </Row>
          <FormText
            control={control}
            name="deliveryDetails"
            label={t('delivery')}
            placeholder={t('deliveryPlaceholder')}
            multiline
          />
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
