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
  confirmLabel: string;
  isDestructive?: boolean;
  mutation: MutationState;
  onConfirm: (note: string) => void;
}

/** Confirms an action that needs a written reason. */
export function NoteSheet({ noteLabel, onConfirm, ...sheet }: NoteSheetProps) {
  const form = useAppForm(NoteForm, { note: '' });
  return (
    <ConfirmSheet {...sheet} onConfirm={form.handleSubmit(({ note }) => onConfirm(note))}>
      <FormText control={form.control} name="note" label={noteLabel} multiline />
    </ConfirmSheet>
  );
}
