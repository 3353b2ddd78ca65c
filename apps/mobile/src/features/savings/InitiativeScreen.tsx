import { type InitiativeResult, useEndInitiative, useGetInitiative } from '@varanda/api';
import {
  Amount,
  Button,
  Callout,
  Card,
  Column,
  Divider,
  ListGroup,
  ListRow,
  Row,
  Section,
  Stat,
  Text,
} from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { ActionMenu, ConfirmSheet, useSheet } from '@/components/sheets';
import { TrendChart } from '@/features/spending/chart/TrendChart';
import { openExpenses } from '@/features/spending/navigation';
import { useShare } from '@/features/spending/share';
import { capitalize, formatDate, formatMoney, joinParts } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { tContract } from './contractMessages';
import { t } from './messages';

function describeMethod({ expenseId, baselineCents }: InitiativeResult): string {
  return t(expenseId ? 'purchaseMethod' : 'method', { amount: formatMoney(baselineCents) });
}

function ResultCard({ initiative }: { initiative: InitiativeResult }) {
  const { title, savedCents, months, lastMonth, expenseId } = initiative;
  const share = useShare();
  return (
    <Card variant={savedCents < 0 ? 'summary' : 'savings'}>
      <Text variant="subheading" color="onSummary">
        {title}
      </Text>
      <Column gap="none">
        <Text variant="caption" color="onSummaryMuted">
          {lastMonth
            ? t('endedIn', { month: formatDate(lastMonth, 'monthYear') })
            : t('savedSoFar')}
        </Text>
        <Amount color="onSummary" value={formatMoney(savedCents)} />
      </Column>
      {months.length > 0 && (
        <Row align="flex-end" stack>
          {share && <Stat color="onSummary" label={share.label} value={share.format(savedCents)} />}
          {!expenseId && (
            <Stat
              color="onSummary"
              label={t('monthlyAverage')}
              value={formatMoney(Math.round(savedCents / months.length))}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

function Measurements({ initiative }: { initiative: InitiativeResult }) {
  const { months, baselineCents, category, expenseId } = initiative;
  const openBills = (month: string) =>
    expenseId
      ? router.push(`/expenses/${expenseId}`)
      : openExpenses({ category, fromMonth: month, toMonth: month });
  return (
    <>
      <Section title={t('billsPaid')}>
        <Card>
          <TrendChart
            points={months
              .slice(-12)
              .map(({ month, spentCents }) => ({ month, value: spentCents }))}
            color="success"
            formatValue={formatMoney}
            reference={baselineCents}
            referenceLabel={t('baseline')}
          />
          <Divider />
          <Text color="textMuted">{describeMethod(initiative)}</Text>
        </Card>
      </Section>
      <Section title={t('savedByMonth')}>
        <ListGroup>
          {[...months].reverse().map(({ month, spentCents, billCount }) => (
            <ListRow
              key={month}
              icon={spentCents > baselineCents ? 'trending-up' : 'trending-down'}
              tone={spentCents > baselineCents ? 'warning' : 'success'}
              title={capitalize(formatDate(month, 'monthYear'))}
              subtitle={joinParts(
                t('paid', { amount: formatMoney(spentCents) }),
                billCount > 1 && t('billCount', { count: billCount }),
              )}
              value={formatMoney(baselineCents - spentCents)}
              onPress={() => openBills(month)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}

function InitiativeContent({ initiative }: { initiative: InitiativeResult }) {
  const { id, title, firstMonth, lastMonth, expenseId, tenderId } = initiative;
  const canEnd = useCondo().isManager && !lastMonth && !expenseId;
  const sheet = useSheet();
  const end = useEndInitiative({ mutation: { onSuccess: sheet.onClose } });
  return (
    <Screen
      title={t('initiative')}
      actions={
        <ActionMenu
          title={title}
          actions={[
            canEnd && { icon: 'stop-circle', label: t('endInitiative'), onPress: sheet.open },
          ]}
        />
      }
    >
      <ResultCard initiative={initiative} />
      {initiative.months.length > 0 ? (
        <Measurements initiative={initiative} />
      ) : (
        <>
          <Callout
            tone="info"
            text={t('noBillsYet', { month: formatDate(firstMonth, 'monthYear') })}
          />
          <Card>
            <Text color="textMuted">{describeMethod(initiative)}</Text>
          </Card>
        </>
      )}
      {tenderId && (
        <Button
          variant="secondary"
          label={tContract('seeTender')}
          onPress={() => router.push(`/bids/${tenderId}`)}
        />
      )}
      <ConfirmSheet
        {...sheet}
        title={t('endInitiative')}
        text={t('endInitiativeText')}
        confirmLabel={t('endInitiative')}
        mutation={end}
        onConfirm={() => end.mutate({ initiativeId: id })}
      />
    </Screen>
  );
}

export function InitiativeScreen() {
  const query = useGetInitiative(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('initiative')} query={query} skeleton="summary">
      {(initiative) => <InitiativeContent initiative={initiative} />}
    </QueryScreen>
  );
}
