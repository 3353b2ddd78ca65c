import { type ExpenseDetail, useGetExpense, useVoidExpense } from '@varanda/api';
import {
  Amount,
  Callout,
  Card,
  Column,
  DetailRow,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  Section,
  Text,
} from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { AttachmentList } from '@/components/files/AttachmentList';
import { NoteSheet } from '@/components/NoteSheet';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { ActionMenu, useSheet } from '@/components/sheets';
import { formatDate, formatMoney, formatNumber } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { CONSUMPTION_UNITS, getCategoryLabel, getCategoryTile, getFundLabel } from './categories';
import { ExpenseHistory } from './ExpenseHistory';
import { ExpenseQuestions } from './ExpenseQuestions';
import { tForm } from './formMessages';
import { t } from './messages';
import { openExpenses } from './navigation';
import { ShareRow } from './share';

function ExpenseActions({ expense }: { expense: ExpenseDetail }) {
  const sheet = useSheet();
  const voidExpense = useVoidExpense({ mutation: { onSuccess: sheet.onClose } });
  return (
    <>
      <ActionMenu
        title={expense.description}
        actions={[
          {
            icon: 'create',
            label: t('editExpense'),
            onPress: () => router.push(`/expenses/edit?id=${expense.id}`),
          },
          { icon: 'ban', label: t('voidExpense'), isDestructive: true, onPress: sheet.open },
        ]}
      />
      <NoteSheet
        {...sheet}
        isDestructive
        title={t('voidExpense')}
        text={t('voidText', { amount: formatMoney(expense.amountCents) })}
        noteLabel={t('reason')}
        confirmLabel={t('voidExpense')}
        mutation={voidExpense}
        onConfirm={(note) => voidExpense.mutate({ expenseId: expense.id, data: { note } })}
      />
    </>
  );
}

function ExpenseContent({ expense }: { expense: ExpenseDetail }) {
  const { isManager } = useCondo();
  const { category, consumption, supplier, sourceTitle, sourcePath, receiptRestriction } = expense;
  const isEditable = isManager && !expense.isLocked && !expense.voidedAt;
  return (
    <Screen title={t('expense')} actions={isEditable && <ExpenseActions expense={expense} />}>
      {expense.voidedAt && <Callout tone="warning" text={t('voidedText')} />}
      <Card>
        <Row>
          <IconTile {...getCategoryTile(category)} size={48} />
          <Column gap="none" fill>
            <Text variant="subheading">{expense.description}</Text>
            <Text variant="caption" color="textMuted">
              {getCategoryLabel(category)}
            </Text>
          </Column>
        </Row>
        <Amount
          value={formatMoney(expense.amountCents)}
          color={expense.voidedAt ? 'textMuted' : 'text'}
        />
        {!expense.voidedAt && <ShareRow cents={expense.amountCents} />}
        <DetailRow label={tForm('date')} value={formatDate(expense.date)} />
        <DetailRow label={tForm('fund')} value={getFundLabel(expense.fund)} />
        {consumption !== null && (
          <DetailRow
            label={t('consumption')}
            value={`${formatNumber(consumption)} ${CONSUMPTION_UNITS[category]}`}
          />
        )}
        <DetailRow label={t('recordedBy')} value={expense.author.name} />
      </Card>
      {(supplier || sourcePath) && (
        <ListGroup>
          {supplier ? (
            <ListRow
              icon="storefront"
              tone="neutral"
              title={supplier}
              subtitle={t('supplierExpenses')}
              onPress={() => openExpenses({ supplier })}
            />
          ) : null}
          {sourceTitle && sourcePath ? (
            <ListRow
              icon="link"
              tone="info"
              title={sourceTitle}
              subtitle={t('paidFor')}
              onPress={() => router.push(sourcePath)}
            />
          ) : null}
        </ListGroup>
      )}
      <Section title={tForm('receipt')}>
        {expense.receiptCount === 0 && <Callout tone="warning" text={t('noReceipt')} />}
        {expense.receiptCount > 0 && receiptRestriction && (
          <Callout icon="lock-closed" title={t('receiptRestricted')} text={receiptRestriction} />
        )}
        {expense.receipts.length > 0 && <AttachmentList attachments={expense.receipts} />}
      </Section>
      <ExpenseQuestions expense={expense} />
      <ExpenseHistory revisions={expense.revisions} />
      {expense.isLocked && <Callout icon="lock-closed" text={t('lockedText')} />}
    </Screen>
  );
}

export function ExpenseScreen() {
  const query = useGetExpense(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('expense')} query={query} skeleton="summary">
      {(expense) => <ExpenseContent expense={expense} />}
    </QueryScreen>
  );
}
