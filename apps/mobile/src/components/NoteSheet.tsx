import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { FormText } from './form/fields';
import { useAppForm } from './form/useAppForm';
import type { MutationState } from './SubmitButton';
import { ConfirmSheet, type SheetState } from './sheets';

const NoteForm = z.object({ note: z.string().min(1).max(1000) });

interface NoteSheetProps extends SheetState {
  title: string;
  text?: string;
  noteLabel: string;
  /** The text to edit; empty by default. */
  initialNote?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  mutation: MutationState & { isSuccess?: boolean };
  onConfirm: (note: string) => void;
}

/** Confirms an action that needs a written reason. The text is kept until the action succeeds. */
export function NoteSheet({ noteLabel, initialNote = '', onConfirm, ...sheet }: NoteSheetProps) {
  const form = useAppForm(NoteForm, { note: initialNote });
  const { isSuccess } = sheet.mutation;
  const resetNote = useEffectEvent(() => form.reset({ note: initialNote }));
  useEffect(() => {
    if (isSuccess) resetNote();
  }, [isSuccess]);
  useEffect(() => form.reset({ note: initialNote }), [form, initialNote]);
  return (
    <ConfirmSheet {...sheet} onConfirm={form.handleSubmit(({ note }) => onConfirm(note))}>
      <FormText control={form.control} name="note" label={noteLabel} multiline />
    </ConfirmSheet>
  );
}
