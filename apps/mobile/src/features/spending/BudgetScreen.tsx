import { type AnnualBudget, useGetBudget } from '@varanda/api';
import { Button, EmptyState, ListGroup, SegmentedControl } from '@varanda/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { formatPercent, formatRoundMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { BudgetCard } from './BudgetCard';
import { getCategoryLabel, getCategoryTile, getSeries } from './categories';
import { MeterRow } from './MeterRow';
import { t } from './messages';
import { openCategory } from './navigation';

function BudgetLines({ budget: { year, totalCents, lines } }: { budget: AnnualBudget }) {
  if (totalCents === 0)
    return (
      <EmptyState icon="calculator" title={t('noBudget', { year })} text={t('noBudgetText')} />
    );
  const activeLines = lines
    .filter((line) => line.amountCents + line.spentCents > 0)
    .sort((a, b) => b.amountCents - a.amountCents);
  return (
    <>
      <BudgetCard year={year} totalCents={totalCents} />
      <ListGroup>
        {activeLines.map(({ category, amountCents, spentCents }) => (
          <MeterRow
            key={category}
            {...getCategoryTile(category)}
            title={getCategoryLabel(category)}
            value={formatRoundMoney(amountCents)}
            ratio={spentCents / amountCents}
            color={spentCents > amountCents ? 'danger' : getSeries(category).color}
            startNote={t('spentOfBudget', { amount: formatRoundMoney(spentCents) })}
            endNote={amountCents > 0 ? formatPercent(spentCents / amountCents) : undefined}
            onPress={() => openCategory(category, `${year}-01`, 'year')}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function BudgetScreen() {
  const condo = useCondo();
  const currentYear = new Date().getFullYear();
  const [year, setYear] = useState(currentYear);
  const query = useGetBudget(condo.id, { year });
  const years = [-1, 0, 1].map((offset) => ({
    value: currentYear + offset,
    label: String(currentYear + offset),
  }));
  const label = t(query.data?.totalCents ? 'editBudget' : 'setBudget');
  return (
    <Screen
      title={t('annualBudget')}
      footer={
        condo.isManager &&
        query.data && (
          <Button label={label} onPress={() => router.push(`/spending/edit-budget?year=${year}`)} />
        )
      }
    >
      <SegmentedControl options={years} value={year} onChange={setYear} />
      <QueryBoundary query={query} skeleton="summary">
        {(budget) => <BudgetLines budget={budget} />}
      </QueryBoundary>
    </Screen>
  );
}
