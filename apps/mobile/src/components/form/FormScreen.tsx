import { Button, Text } from '@varanda/ui';
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { tCommon } from '@/i18n/common';
import { Screen, type ScreenProps } from '../Screen';
import { type MutationState, SubmitButton } from '../SubmitButton';
import { AppSheet } from '../sheets';

/** While `isActive`, asks before the screen is left by button, gesture or hardware back. */
export function DiscardGuard({ isActive }: { isActive: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <AppSheet
      isOpen={blockedAction !== null}
      title={tCommon('discardTitle')}
      onClose={() => setBlockedAction(null)}
    >
      <Text color="textMuted">{tCommon('discardText')}</Text>
      <Button variant="danger" icon="trash" label={tCommon('discard')} onPress={discardChanges} />
    </AppSheet>
  );
}

interface FormScreenProps<Input extends FieldValues, Output> extends Omit<ScreenProps, 'footer'> {
  form: UseFormReturn<Input, unknown, Output>;
  mutation: MutationState & { isSuccess: boolean };
  submitLabel: string;
  onSubmit: (values: Output) => void;
}

/** A form with its submit button. It keeps its values on failure and guards against leaving. */
export function FormScreen<Input extends FieldValues, Output>({
  form,
  mutation,
  submitLabel,
  onSubmit,
  children,
  ...screen
}: FormScreenProps<Input, Output>) {
  const { isDirty } = useFormState({ control: form.control });
  const submit = form.handleSubmit((values) => onSubmit(values));
  return (
    <Screen
      {...screen}
      isForm
      footer={<SubmitButton label={submitLabel} mutation={mutation} onPress={submit} />}
    >
      {children}
      <DiscardGuard isActive={isDirty && !mutation.isPending && !mutation.isSuccess} />
    </Screen>
  );
}
