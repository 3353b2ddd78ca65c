import {
  ChipGroup,
  Field,
  type FieldProps,
  type Option,
  SwitchRow,
  type SwitchRowProps,
  TextField,
  type TextFieldProps,
} from '@varanda/ui';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { formatMoney } from '@/i18n/format';

const MAX_MONEY_DIGITS = 11;

export interface Binding<Values extends FieldValues> {
  // biome-ignore lint/suspicious/noExplicitAny: a field does not depend on the form's output type.
  control: Control<Values, unknown, any>;
  name: FieldPath<Values>;
}

export function useField<Values extends FieldValues>(binding: Binding<Values>) {
  const { value, onChange, error } = useInputField(binding);
  return { value, onChange, error };
}

/** With `ref`, a refused submit focuses the first invalid input, which scrolls it into view. */
function useInputField<Values extends FieldValues>({ control, name }: Binding<Values>) {
  const { field, fieldState } = useController({ control, name });
  return { ...field, error: fieldState.error?.message };
}

type FormTextProps<Values extends FieldValues> = Binding<Values> &
  TextFieldProps & {
    /** Stores null in place of an empty string, for an optional field. */
    nullable?: boolean;
  };

export function FormText<Values extends FieldValues>(props: FormTextProps<Values>) {
  const { control, name, nullable, ...input } = props;
  const { ref, value, onChange, error } = useInputField({ control, name });
  return (
    <TextField
      {...input}
      value={value ?? ''}
      ref={ref}
      error={error}
      onChangeText={(text) => onChange(nullable && !text ? null : text)}
    />
  );
}

/** A whole number. An empty field holds null. */
export function FormInteger<Values extends FieldValues>(props: Binding<Values> & TextFieldProps) {
  const { control, name, ...input } = props;
  const { ref, value, onChange, error } = useInputField({ control, name });
  return (
    <TextField
      keyboardType="number-pad"
      maxLength={9}
      {...input}
      value={String(value ?? '')}
      ref={ref}
      error={error}
      onChangeText={(text) => onChange(/\d/.test(text) ? Number(text.replace(/\D/g, '')) : null)}
    />
  );
}

interface MoneyFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  cents: number | null | undefined;
  onChange: (cents: number) => void;
}

/** A masked amount. Digits enter from the right, as in Brazilian banking apps. */
export function MoneyField({ cents, onChange, ...input }: MoneyFieldProps) {
  return (
    <TextField
      keyboardType="number-pad"
      placeholder={formatMoney(0)}
      {...input}
      value={cents ? formatMoney(cents) : ''}
      onChangeText={(text) => onChange(Number(text.replace(/\D/g, '').slice(0, MAX_MONEY_DIGITS)))}
    />
  );
}

export function FormMoney<Values extends FieldValues>(props: FormTextProps<Values>) {
  const { control, name, nullable, ...input } = props;
  const { ref, value, onChange, error } = useInputField({ control, name });
  return (
    <MoneyField
      {...input}
      cents={value}
      ref={ref}
      error={error}
      onChange={(cents) => onChange(nullable && !cents ? null : cents)}
    />
  );
}

/** One of a few options, as chips. */
export function FormChoice<Values extends FieldValues>(
  props: Binding<Values> & FieldProps & { options: readonly Option<unknown>[] },
) {
  const { value, onChange, error } = useField(props);
  return (
    <Field label={props.label} hint={props.hint} error={error}>
      <ChipGroup wrap options={props.options} value={value} onChange={onChange} />
    </Field>
  );
}

/** A switch row, for use inside a `ListGroup`. */
export function FormSwitch<Values extends FieldValues>(
  props: Binding<Values> & Omit<SwitchRowProps, 'value' | 'onChange'>,
) {
  const { control, name, ...row } = props;
  const { value, onChange } = useField({ control, name });
  return <SwitchRow {...row} value={Boolean(value)} onChange={onChange} />;
}
