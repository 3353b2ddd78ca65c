import type { Attachment, ExpenseInput, SupplierSuggestion } from '@varanda/api';
import { RecordExpenseBody } from '@varanda/api/validation';
import { ListGroup, SwitchRow } from '@varanda/ui';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormAttachments } from '@/components/files/AttachmentField';
import { FormScreen } from '@/components/form/FormScreen';
import {
  FormChoice,
  FormInteger,
  FormMoney,
  FormSwitch,
  FormText,
  useField,
} from '@/components/form/fields';
import { FormDate } from '@/components/form/pickers';
import { useAppForm } from '@/components/form/useAppForm';
import type { MutationState } from '@/components/SubmitButton';
import { formatApiDate } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { CONSUMPTION_UNITS, FUND_OPTIONS } from './categories';
import { FormCategory } from './FormCategory';
import { tForm } from './formMessages';
import { SupplierField } from './SupplierField';

interface ExpenseFormProps {
  title?: string;
  submitLabel?: string;
  initialValues?: Partial<ExpenseInput>;
  /** The files of `initialValues.receiptFileIds`. */
  initialReceipts?: Attachment[];
  mutation: MutationState & { isSuccess: boolean };
  onSubmit: (values: ExpenseInput) => void;
  actions?: ReactNode;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** The whole screen for recording or editing an expense. */
export function ExpenseForm({
  initialValues,
  initialReceipts,
  children,
  ...screen
}: ExpenseFormProps) {
  const form = useAppForm(RecordExpenseBody, {
    description: '',
    supplier: '',
    date: formatApiDate(new Date(), useCondo().timeZone),
    fund: 'ordinary',
    receiptFileIds: [],
    isRecurring: false,
    ...initialValues,
  });
  const { control } = form;
  const supplier = useField({ control, name: 'supplier' });
  const restriction = useField({ control, name: 'receiptRestriction' });
  const isRestricted = typeof restriction.value === 'string';
  const consumptionUnit = CONSUMPTION_UNITS[useWatch({ control, name: 'category' })];

  function fillEmptyFields(lastExpense: SupplierSuggestion) {
    for (const name of ['category', 'description'] as const) {
      if (!form.getValues(name)) form.setValue(name, lastExpense[name], { shouldValidate: true });
    }
  }

  return (
    <FormScreen
      {...screen}
      title={screen.title ?? tForm('addExpense')}
      submitLabel={screen.submitLabel ?? tForm('saveExpense')}
      form={form}
    >
      {children}
      <FormMoney control={control} name="amountCents" label={tForm('amount')} large />
      <FormAttachments
        control={control}
        name="receiptFileIds"
        label={tForm('receipt')}
        initialFiles={initialReceipts}
        allowPdf
      />
      <SupplierField {...supplier} value={String(supplier.value ?? '')} onMatch={fillEmptyFields} />
      <FormText
        control={control}
        name="description"
        label={tForm('description')}
        placeholder={tForm('descriptionPlaceholder')}
      />
      <FormCategory control={control} name="category" />
      {consumptionUnit && (
        <FormInteger
          control={control}
          name="consumption"
          label={tForm('consumption', { unit: consumptionUnit })}
          hint={tForm('consumptionHint')}
        />
      )}
      <FormDate control={control} name="date" label={tForm('date')} maximumDate={new Date()} />
      <FormChoice control={control} name="fund" label={tForm('fund')} options={FUND_OPTIONS} />
      <ListGroup>
        <FormSwitch
          control={control}
          name="isRecurring"
          title={tForm('repeats')}
          subtitle={tForm('repeatsHint')}
        />
        <SwitchRow
          title={tForm('restrict')}
          subtitle={tForm('restrictHint')}
          value={isRestricted}
          onChange={(isOn) => restriction.onChange(isOn ? tForm('defaultRestriction') : null)}
        />
      </ListGroup>
      {isRestricted && (
        <FormText control={control} name="receiptRestriction" label={tForm('restriction')} />
      )}
    </FormScreen>
  );
}
