import { Button } from '@varanda/ui';
import { FormMoney } from '@/components/form/fields';
import { FormDate } from '@/components/form/pickers';
import { useAppForm } from '@/components/form/useAppForm';
import { Screen } from '@/components/Screen';
import { t as tBilling } from '@/features/billing/messages';
import { FeeForm } from '@/features/billing/NewFeeScreen';
import { tCommon } from '@/i18n/common';
import type { FeePlan } from './feePlans';

interface FeePlanEditorProps {
  plan: FeePlan;
  onSave: (plan: FeePlan) => void;
  onBack: () => void;
}

export function FeePlanEditor({ plan, onSave, onBack }: FeePlanEditorProps) {
  const { control, handleSubmit } = useAppForm(FeeForm, plan.run);
  const save = handleSubmit((values) => onSave({ ...plan, run: { ...plan.run, ...values } }));
  return (
    <Screen
      title={plan.name}
      isForm
      onBack={onBack}
      footer={<Button label={tCommon('save')} onPress={save} />}
    >
      <FormMoney control={control} name="totalCents" label={tBilling('total')} large />
      <FormMoney
        control={control}
        name="reserveCents"
        label={tBilling('reservePart')}
        hint={tBilling('reserveHint')}
      />
      <FormDate control={control} name="dueDate" label={tBilling('dueDate')} />
    </Screen>
  );
}
