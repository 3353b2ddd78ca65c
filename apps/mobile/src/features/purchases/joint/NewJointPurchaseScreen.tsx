import { useOpenJointPurchase } from '@varanda/api';
import { OpenJointPurchaseBody } from '@varanda/api/validation';
import { Callout, Section } from '@varanda/ui';
import { router } from 'expo-router';
import { FormScreen } from '@/components/form/FormScreen';
import { FormText } from '@/components/form/fields';
import { FormSelect } from '@/components/form/pickers';
import { useAppForm } from '@/components/form/useAppForm';
import { CATEGORY_OPTIONS } from '@/features/spending/categories';
import { useCondo } from '@/session/AccountProvider';
import { DescriptionFields, OfferFields, TierFields } from '../form/fields';
import { checkCampaign, getDefaultDeadline } from '../form/schemas';
import { t } from '../messages';
import { tJoint } from './messages';

const JointPurchaseForm = OpenJointPurchaseBody.superRefine(checkCampaign);

export function NewJointPurchaseScreen() {
  const { id: condoId, timeZone } = useCondo();
  const deadline = getDefaultDeadline(timeZone);
  const form = useAppForm(JointPurchaseForm, { title: '', tiers: [], deadline });
  const { control } = form;
  const open = useOpenJointPurchase({
    mutation: { onSuccess: ({ id }) => router.replace(`/joint-purchases/${id}`) },
  });
  return (
    <FormScreen
      title={tJoint('createTitle')}
      form={form}
      mutation={open}
      submitLabel={tJoint('createConfirm')}
      onSubmit={(data) => open.mutate({ condoId, data })}
    >
      <Callout tone="info" text={tJoint('openHint')} />
      <FormText
        control={control}
        name="title"
        label={tJoint('product')}
        placeholder={tJoint('productPlaceholder')}
      />
      <FormSelect
        control={control}
        name="category"
        label={tJoint('category')}
        options={CATEGORY_OPTIONS}
      />
      <OfferFields control={control} />
      <TierFields control={control} />
      <Section title={t('about')} />
      <DescriptionFields control={control} />
    </FormScreen>
  );
}
