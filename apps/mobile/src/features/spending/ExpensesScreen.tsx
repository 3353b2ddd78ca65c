import { type ExpenseCategory, useGetExpenseTotal, useListExpensesInfinite } from '@varanda/api';
import { Card, Column, IconButton, Row, SearchField, Stat } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { useSheet } from '@/components/sheets';
import { PAGED } from '@/data/queryClient';
import { useSearch } from '@/data/useSearch';
import { formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { ActiveFilters, FilterSheet } from './ExpenseFilters';
import { ExpenseRow } from './ExpenseRow';
import { ExportButton } from './ExportButton';
import { tForm } from './formMessages';
import { t } from './messages';
import type { ExpenseFilter } from './navigation';
import { useShare } from './share';

function useLinkedFilter(): ExpenseFilter {
  const params = useLocalSearchParams<Partial<Record<keyof ExpenseFilter, string>>>();
  return {
    fromMonth: params.fromMonth,
    toMonth: params.toMonth,
    category: params.category as ExpenseCategory | undefined,
    supplier: params.supplier,
    withoutReceipt: params.withoutReceipt === 'true',
    withOpenQuestion: params.withOpenQuestion === 'true',
  };
}

export function ExpensesScreen() {
  const { id: condoId, isManager } = useCondo();
  const share = useShare();
  const sheet = useSheet();
  const [search, changeSearch] = useSearch();
  const [choices, setChoices] = useState(useLinkedFilter());
  const filter = { ...choices, search };
  const isFiltered = Object.values(filter).some(Boolean);
  const changeFilter = (change: ExpenseFilter) => setChoices({ ...choices, ...change });
  const query = useListExpensesInfinite(condoId, filter, PAGED);
  const total = useGetExpenseTotal(condoId, filter).data;
  const addExpense = { label: tForm('addExpense'), onPress: () => router.push('/expenses/new') };
  return (
    <ScreenFrame title={t('expenses')} actions={<ExportButton filter={filter} />}>
      <PagedList
        query={query}
        header={
          <>
            <Row gap="sm">
              <Column fill>
                <SearchField
                  label={t('searchExpenses')}
                  maxLength={120}
                  onChangeText={changeSearch}
                />
              </Column>
              <IconButton icon="options-outline" label={t('filters')} onPress={sheet.open} />
            </Row>
            <ActiveFilters filter={filter} onChange={changeFilter} />
            {total && total.expenseCount > 0 && (
              <Card variant="summary">
                <Row align="flex-end" stack>
                  <Stat
                    color="onSummary"
                    label={t('expenseCount', { count: total.expenseCount })}
                    value={formatMoney(total.amountCents)}
                  />
                  {share && (
                    <Stat
                      color="onSummary"
                      label={share.label}
                      value={share.format(total.amountCents)}
                    />
                  )}
                </Row>
              </Card>
            )}
          </>
        }
        renderItem={(expense) => <ExpenseRow expense={expense} />}
        empty={
          isFiltered
            ? { icon: 'search', tone: 'neutral', title: t('noMatch'), text: t('noMatchText') }
            : {
                icon: 'stats-chart',
                title: t('noExpenses'),
                text: t('noExpensesText'),
                action: isManager ? addExpense : undefined,
              }
        }
      />
      <FilterSheet {...sheet} filter={filter} onChange={changeFilter} />
    </ScreenFrame>
  );
}
