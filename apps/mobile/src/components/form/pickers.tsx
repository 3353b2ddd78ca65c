import { FlashList } from '@shopify/flash-list';
import { useListUnits } from '@varanda/api';
import {
  EmptyState,
  type FieldProps,
  ListRow,
  type Option,
  PickerField,
  SearchField,
} from '@varanda/ui';
import { format, parse, parseISO } from 'date-fns';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { tCommon } from '@/i18n/common';
import { getErrorText } from '@/i18n/errors';
import { foldText, formatApiDate, formatDate } from '@/i18n/format';
import { useServices } from '@/platform/services';
import { useCondo } from '@/session/AccountProvider';
import { NO_SEARCH_RESULTS } from '../PagedList';
import { AppSheet, useSheet } from '../sheets';
import { type Binding, useField } from './fields';

interface SelectProps extends FieldProps {
  options: readonly Option<string>[];
  searchLabel?: string;
}

/** "a101" finds "A-101". */
function compactText(text: string): string {
  return foldText(text).replace(/[\s-]/g, '');
}

/** One of many options, chosen from a searchable list. */
export function SelectField({
  options,
  searchLabel,
  value,
  onChange,
  ...field
}: SelectProps & { value: string | null | undefined; onChange: (value: string) => void }) {
  const sheet = useSheet();
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label }) => compactText(label).includes(compactText(search)));

  function selectOption(option: Option<string>) {
    onChange(option.value);
    setSearch('');
    sheet.onClose();
  }

  return (
    <>
      <PickerField
        {...field}
        value={options.find((option) => option.value === value)?.label}
        placeholder={tCommon('choose')}
        onPress={sheet.open}
      />
      <AppSheet {...sheet} title={field.label} hasList>
        <SearchField
          label={searchLabel ?? tCommon('search')}
          value={search}
          onChangeText={setSearch}
        />
        <FlashList
          data={matches}
          keyExtractor={(option) => option.value}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={<EmptyState {...NO_SEARCH_RESULTS} />}
          renderItem={({ item }) => (
            <ListRow
              title={item.label}
              icon={item.icon}
              isChecked={item.value === value}
              onPress={() => selectOption(item)}
            />
          )}
        />
      </AppSheet>
    </>
  );
}

export function FormSelect<Values extends FieldValues>(props: Binding<Values> & SelectProps) {
  const { control, name, ...select } = props;
  return <SelectField {...select} {...useField({ control, name })} />;
}

export function buildUnitOptions(units: { id: string; label: string }[]): Option<string>[] {
  return units.map(({ id, label }) => ({ value: id, label, icon: 'home' }));
}

/** A unit of the selected condo. */
export function FormUnit<Values extends FieldValues>(props: Binding<Values>) {
  const units = useListUnits(useCondo().id);
  return (
    <FormSelect
      {...props}
      label={tCommon('unit')}
      searchLabel={tCommon('findUnit')}
      hint={units.error ? getErrorText(units.error) : undefined}
      options={buildUnitOptions(units.data?.items ?? [])}
    />
  );
}

interface DateProps extends FieldProps {
  /** A `date` holds "2027-02-10"; a `time` holds "18:30". */
  mode?: 'date' | 'time';
  minimumDate?: Date;
  maximumDate?: Date;
}

export function DateField({
  mode = 'date',
  minimumDate,
  maximumDate,
  value,
  onChange,
  ...field
}: DateProps & { value: string | null | undefined; onChange: (value: string) => void }) {
  const { DatePicker } = useServices();
  const picker = useSheet();
  const isDate = mode === 'date';
  const date = value && (isDate ? parseISO(value) : parse(value.slice(0, 5), 'HH:mm', new Date()));

  function pickDate(picked: Date) {
    picker.onClose();
    onChange(isDate ? formatApiDate(picked) : format(picked, 'HH:mm'));
  }

  return (
    <>
      <PickerField
        {...field}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        value={date ? formatDate(date, mode) : undefined}
        placeholder={tCommon('choose')}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DatePicker
          title={field.label}
          mode={mode}
          value={date || new Date()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onPick={pickDate}
          onClose={picker.onClose}
        />
      )}
    </>
  );
}

export function FormDate<Values extends FieldValues>(props: Binding<Values> & DateProps) {
  const { control, name, ...date } = props;
  return <DateField {...date} {...useField({ control, name })} />;
}
