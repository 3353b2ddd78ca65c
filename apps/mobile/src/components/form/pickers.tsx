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
import { format, max, min, parse, parseISO } from 'date-fns';
import { type ReactElement, useMemo } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useSearch } from '@/data/useSearch';
import { tCommon } from '@/i18n/common';
import { getErrorText } from '@/i18n/errors';
import { foldText, formatApiDate, formatDate } from '@/i18n/format';
import { useServices } from '@/platform/services';
import { useCondo } from '@/session/AccountProvider';
import { NO_SEARCH_RESULTS } from '../PagedList';
import { QueryBoundary } from '../QueryBoundary';
import { AppSheet, useSheet } from '../sheets';
import { type Binding, useField } from './fields';

interface SelectProps extends FieldProps {
  options: readonly Option<string>[];
  searchLabel?: string;
  /** Shown in place of the list while there are no `options`. */
  emptyState?: ReactElement;
}

/** "a101" finds "A-101". */
function compactText(text: string): string {
  return foldText(text).replace(/[\s-]/g, '');
}

type OptionListProps = Omit<SelectProps, keyof FieldProps> & {
  value: string | null | undefined;
  onChange: (value: string) => void;
};

function OptionList({ options, searchLabel, emptyState, value, onChange }: OptionListProps) {
  const [search, onSearch] = useSearch();
  const matches = useMemo(() => {
    const compactSearch = compactText(search);
    return options.filter(({ label }) => compactText(label).includes(compactSearch));
  }, [options, search]);
  if (options.length === 0 && emptyState) return emptyState;
  return (
    <>
      <SearchField label={searchLabel ?? tCommon('search')} onChangeText={onSearch} />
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
            onPress={() => onChange(item.value)}
          />
        )}
      />
    </>
  );
}

/** One of many options, chosen from a searchable list. */
export function SelectField({ label, hint, error, ...list }: FieldProps & OptionListProps) {
  const sheet = useSheet();

  function selectValue(value: string) {
    list.onChange(value);
    sheet.onClose();
  }

  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        value={list.options.find((option) => option.value === list.value)?.label}
        placeholder={tCommon('choose')}
        onPress={sheet.open}
      />
      <AppSheet {...sheet} title={label} hasList>
        <OptionList {...list} onChange={selectValue} />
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
      emptyState={<QueryBoundary query={units}>{() => null}</QueryBoundary>}
    />
  );
}

interface DateProps extends FieldProps {
  /** A `date` holds "2027-02-10"; a `time` holds "18:30". */
  mode?: 'date' | 'time';
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The pickers return their initial value unchanged, even if it is out of range. */
function clampDate(date: Date, minimumDate = date, maximumDate?: Date): Date {
  const notEarlier = max([date, minimumDate]);
  return maximumDate ? min([notEarlier, maximumDate]) : notEarlier;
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
          value={clampDate(date || new Date(), minimumDate, maximumDate)}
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
