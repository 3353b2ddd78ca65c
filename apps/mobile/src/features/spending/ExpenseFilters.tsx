import type { ExpenseCategory } from '@varanda/api';
import { Button, ChipGroup, Field, ListGroup, Row, SwitchRow } from '@varanda/ui';
import { MonthStepper } from '@/components/MonthStepper';
import { AppSheet, type SheetState } from '@/components/sheets';
import { tCommon } from '@/i18n/common';
import { capitalize, formatApiMonth, formatDate } from '@/i18n/format';
import { CATEGORY_OPTIONS, FUND_OPTIONS, getCategoryLabel, getFundLabel } from './categories';
import { tForm } from './formMessages';
import { t } from './messages';
import type { ExpenseFilter } from './navigation';

interface FilterProps {
  filter: ExpenseFilter;
  /** Receives only the changed keys. */
  onChange: (change: ExpenseFilter) => void;
}

const ANY = { value: undefined, label: tCommon('all') };

function describeMonths({ fromMonth, toMonth }: ExpenseFilter): string | undefined {
  if (!fromMonth) return undefined;
  return fromMonth === toMonth
    ? capitalize(formatDate(fromMonth, 'monthYear'))
    : fromMonth.slice(0, 4);
}

/** One button per active filter, which removes it. */
export function ActiveFilters({ filter, onChange }: FilterProps) {
  const { category, supplier, fund } = filter;
  const chips: [string | false | undefined, ExpenseFilter][] = [
    [describeMonths(filter), { fromMonth: undefined, toMonth: undefined }],
    [category && getCategoryLabel(category), { category: undefined }],
    [supplier === '' ? t('noSupplier') : supplier, { supplier: undefined }],
    [fund && getFundLabel(fund), { fund: undefined }],
    [filter.withoutReceipt && t('withoutReceipt'), { withoutReceipt: undefined }],
    [filter.withOpenQuestion && t('withOpenQuestion'), { withOpenQuestion: undefined }],
  ];
  if (!chips.some(([label]) => label)) return null;
  return (
    <Row gap="sm" wrap>
      {chips.map(
        ([label, change]) =>
          label && (
            <Button
              key={label}
              compact
              variant="soft"
              icon="close"
              label={label}
              onPress={() => onChange(change)}
            />
          ),
      )}
    </Row>
  );
}

export function FilterSheet({ filter, onChange, ...sheet }: FilterProps & SheetState) {
  const month = filter.fromMonth === filter.toMonth ? filter.fromMonth : undefined;
  const changeMonth = (value?: string) => onChange({ fromMonth: value, toMonth: value });
  return (
    <AppSheet {...sheet} title={t('filters')}>
      <ListGroup>
        <SwitchRow
          title={t('withoutReceipt')}
          value={Boolean(filter.withoutReceipt)}
          onChange={(withoutReceipt) => onChange({ withoutReceipt })}
        />
        <SwitchRow
          title={t('withOpenQuestion')}
          value={Boolean(filter.withOpenQuestion)}
          onChange={(withOpenQuestion) => onChange({ withOpenQuestion })}
        />
        <SwitchRow
          title={t('oneMonth')}
          value={Boolean(month)}
          onChange={(isOn) => changeMonth(isOn ? formatApiMonth(new Date()) : undefined)}
        />
      </ListGroup>
      {month && <MonthStepper value={month} onChange={changeMonth} />}
      <Field label={tForm('category')}>
        <ChipGroup<ExpenseCategory | undefined>
          options={[ANY, ...CATEGORY_OPTIONS]}
          value={filter.category}
          onChange={(category) => onChange({ category })}
        />
      </Field>
      <Field label={t('fund')}>
        <ChipGroup<ExpenseFilter['fund']>
          options={[ANY, ...FUND_OPTIONS]}
          value={filter.fund}
          onChange={(fund) => onChange({ fund })}
        />
      </Field>
      <Button label={tCommon('done')} onPress={sheet.onClose} />
    </AppSheet>
  );
}
