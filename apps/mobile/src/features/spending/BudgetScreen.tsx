import { type AnnualBudget, useGetBudget, useSaveBudget } from '@varanda/api';
import { SaveBudgetBody } from '@varanda/api/validation';
import {
  Amount,
  Button,
  Card,
  Column,
  EmptyState,
  ListGroup,
  SegmentedControl,
  Text,
} from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { FormMoney } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { QueryBoundary } from '@/components/QueryBoundary';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { tCommon } from '@/i18n/common';
import { formatMoney, formatPercent, formatRoundMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { getCategoryLabel, getCategoryTile, getSeries } from './categories';
import { MeterRow } from './MeterRow';
import { t } from './messages';
import { openCategory } from './navigation';
import { ShareRow } from './share';

function BudgetCard({ year, totalCents }: { year: number; totalCents: number }) {
  const feeCents = Math.ceil(totalCents / 12);
  return (
    <Card>
      <Column gap="none">
        <Text variant="caption" color="textMuted">
          {t('budgetOf', { year })}
        </Text>
        <Amount value={formatMoney(totalCents)} />
        <Text color="textMuted">{t('impliedFee', { amount: formatMoney(feeCents) })}</Text>
      </Column>
      <ShareRow cents={feeCents} isMonthly />
    </Card>
  );
}

function BudgetLines({ budget: { year, totalCents, lines } }: { budget: AnnualBudget }) {
  if (totalCents === 0)
    return (
      <EmptyState icon="calculator" title={t('noBudget', { year })} text={t('noBudgetText')} />
    );
  const used = lines
    .filter((line) => line.amountCents + line.spentCents > 0)
    .sort((a, b) => b.amountCents - a.amountCents);
  return (
    <>
      <BudgetCard year={year} totalCents={totalCents} />
      <ListGroup>
        {used.map(({ category, amountCents, spentCents }) => (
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

function BudgetForm({ budget: { year, totalCents, lines } }: { budget: AnnualBudget }) {
  const condoId = useCondo().id;
  const save = useSaveBudget({ mutation: { onSuccess: goBack } });
  const form = useAppForm(SaveBudgetBody, {
    year,
    entries: lines.map(({ category, amountCents, suggestedCents }) => ({
      category,
      amountCents: totalCents > 0 ? amountCents : suggestedCents,
    })),
  });
  const entries = useWatch({ control: form.control, name: 'entries' });
  return (
    <FormScreen
      title={t('editBudget')}
      form={form}
      mutation={save}
      submitLabel={tCommon('save')}
      onSubmit={(data) => save.mutate({ condoId, data })}
    >
      <BudgetCard
        year={year}
        totalCents={entries.reduce((sum, entry) => sum + entry.amountCents, 0)}
      />
      {lines.map(({ category, suggestedCents }, index) => (
        <FormMoney
          key={category}
          control={form.control}
          name={`entries.${index}.amountCents`}
          label={getCategoryLabel(category)}
          hint={
            suggestedCents > 0 ? t('lastYear', { amount: formatMoney(suggestedCents) }) : undefined
          }
        />
      ))}
    </FormScreen>
  );
}

export function EditBudgetScreen() {
  const year = Number(useLocalSearchParams<{ year?: string }>().year) || new Date().getFullYear();
  const query = useGetBudget(useCondo().id, { year });
  return (
    <QueryScreen title={t('editBudget')} query={query}>
      {(budget) => <BudgetForm budget={budget} />}
    </QueryScreen>
  );
}
