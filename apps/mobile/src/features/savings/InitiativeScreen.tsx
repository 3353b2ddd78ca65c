import { type InitiativeResult, useEndInitiative, useGetInitiative } from '@varanda/api';
import { Amount, Button, Callout, Card, ListGroup, ListRow, Text } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { ActionMenu, ConfirmSheet, useSheet } from '@/components/sheets';
import { TrendChart } from '@/features/spending/BarChart';
import { openExpenses } from '@/features/spending/navigation';
import { ShareRow } from '@/features/spending/share';
import { capitalize, formatDate, formatMoney, joinParts } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { tContract } from './contractMessages';
import { t } from './messages';

function Measurements({ initiative }: { initiative: InitiativeResult }) {
  const { months, baselineCents, category, expenseId } = initiative;
  const openBills = (month: string) =>
    expenseId
      ? router.push(`/expenses/${expenseId}`)
      : openExpenses({ category, fromMonth: month, toMonth: month });
  return (
    <>
      <Card>
        <TrendChart
          points={months.slice(-12).map(({ month, spentCents }) => ({ month, value: spentCents }))}
          color="success"
          formatValue={formatMoney}
          reference={baselineCents}
          referenceLabel={t('baseline')}
        />
        <ShareRow cents={initiative.savedCents / months.length} isMonthly={!expenseId} />
      </Card>
      <ListGroup>
        {[...months].reverse().map(({ month, spentCents, billCount }) => (
          <ListRow
            key={month}
            icon={spentCents > baselineCents ? 'trending-up' : 'trending-down'}
            tone={spentCents > baselineCents ? 'warning' : 'success'}
            title={capitalize(formatDate(month, 'monthYear'))}
            subtitle={joinParts(
              t('paid', { amount: formatMoney(spentCents) }),
              t('billCount', { count: billCount }),
            )}
            value={formatMoney(baselineCents - spentCents)}
            onPress={() => openBills(month)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function InitiativeContent({ initiative }: { initiative: InitiativeResult }) {
  const { id, title, savedCents, firstMonth, lastMonth, expenseId, tenderId } = initiative;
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
      <Card variant={savedCents < 0 ? 'summary' : 'savings'} gap="xs">
        <Text variant="subheading" color="onSummary">
          {title}
        </Text>
        <Text variant="caption" color="onSummaryMuted">
          {lastMonth
            ? t('endedIn', { month: formatDate(lastMonth, 'monthYear') })
            : t('savedSoFar')}
        </Text>
        <Amount color="onSummary" value={formatMoney(savedCents)} />
        <Text color="onSummaryMuted">
          {t(expenseId ? 'purchaseMethod' : 'method', {
            amount: formatMoney(initiative.baselineCents),
          })}
        </Text>
      </Card>
      {initiative.months.length > 0 ? (
        <Measurements initiative={initiative} />
      ) : (
        <Callout
          tone="info"
          text={t('noBillsYet', { month: formatDate(firstMonth, 'monthYear') })}
        />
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
