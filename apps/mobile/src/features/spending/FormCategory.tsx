import type { FieldValues } from 'react-hook-form';
import type { Binding } from '@/components/form/fields';
import { FormSelect } from '@/components/form/pickers';
import { CATEGORY_OPTIONS } from './categories';
import { tForm } from './formMessages';

export function FormCategory<Values extends FieldValues>(binding: Binding<Values>) {
  return <FormSelect {...binding} label={tForm('category')} options={CATEGORY_OPTIONS} />;
}
