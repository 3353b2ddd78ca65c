import { type CondoDetail, type CondoInput, useCreateCondo } from '@varanda/api';
import { UpdateCondoBody } from '@varanda/api/validation';
import { Button, StepIndicator } from '@varanda/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { DiscardGuard } from '@/components/form/FormScreen';
import { useAppForm } from '@/components/form/useAppForm';
import { Screen, ScreenFrame } from '@/components/Screen';
import { type MutationState, SubmitButton } from '@/components/SubmitButton';
import { tUnits } from '@/features/units/messages';
import { UnitEditor } from '@/features/units/UnitEditor';
import { useUnitDrafts } from '@/features/units/useUnitDrafts';
import { tCommon } from '@/i18n/common';
import { CondoFields } from './CondoFields';
import { t } from './messages';
import { useEnterCondo } from './useEnterCondo';

interface CondoWizardProps {
  mutation: MutationState & { isSuccess: boolean };
  onSubmit: (details: CondoInput) => void;
}

/** The condo's details, then its units. The caller decides who the condo is created for. */
export function CondoWizard({ mutation, onSubmit }: CondoWizardProps) {
  const form = useAppForm(UpdateCondoBody, { name: '', city: '' });
  const drafts = useUnitDrafts([]);
  const [details, setDetails] = useState<Omit<CondoInput, 'units'> | null>(null);
  const unitCount = drafts.units.length;
  const hasUnsavedInput = form.formState.isDirty && !mutation.isPending && !mutation.isSuccess;

  return (
    <>
      {details ? (
        <ScreenFrame
          title={tUnits('title')}
          onBack={() => setDetails(null)}
          footer={
            <SubmitButton
              label={unitCount > 0 ? t('createWithUnits', { count: unitCount }) : t('createCondo')}
              mutation={mutation}
              disabled={!drafts.isValid}
              onPress={() => onSubmit({ ...details, units: drafts.inputs })}
            />
          }
        >
          <UnitEditor drafts={drafts} header={<StepIndicator step={2} stepCount={3} />} />
        </ScreenFrame>
      ) : (
        <Screen
          title={t('createCondo')}
          isForm
          footer={<Button label={tCommon('continue')} onPress={form.handleSubmit(setDetails)} />}
        >
          <StepIndicator step={1} stepCount={3} />
          <CondoFields control={form.control} />
        </Screen>
      )}
      <DiscardGuard isActive={hasUnsavedInput} />
    </>
  );
}

/** Returns the `onSuccess` of a creation: it enters the new condo and shows its invite. */
export function useShowNewCondo() {
  const enterCondo = useEnterCondo();
  return async ({ id }: CondoDetail) => {
    await enterCondo(id);
    router.push('/invite');
  };
}

export function CreateCondoScreen() {
  const create = useCreateCondo({ mutation: { onSuccess: useShowNewCondo() } });
  return <CondoWizard mutation={create} onSubmit={(data) => create.mutate({ data })} />;
}
