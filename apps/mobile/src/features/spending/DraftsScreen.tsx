import { type ExpenseDraft, useListExpenseDrafts, useSkipExpenseDraft } from '@varanda/api';
import { Button, Card, EmptyState, ListRow, Row } from '@varanda/ui';
import { router } from 'expo-router';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ActionMenu, ConfirmSheet, useSheet } from '@/components/sheets';
import { showSuccessToast } from '@/components/toast';
import { formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { getCategoryTile } from './categories';
import { DatedCaption } from './DatedCaption';
import { t } from './messages';

function DraftCard({ draft }: { draft: ExpenseDraft }) {
  const sheet = useSheet();
  const skip = useSkipExpenseDraft({
    mutation: { onSuccess: () => showSuccessToast(t('skipped')) },
  });
  const endSeries = useSkipExpenseDraft({ mutation: { onSuccess: sheet.onClose } });
  const buildVariables = (endsSeries: boolean) => ({
    expenseId: draft.id,
    data: { date: draft.date, endsSeries },
  });
  return (
    <Card gap="xs">
      <ListRow
        {...getCategoryTile(draft.category)}
        title={draft.description}
        value={formatMoney(draft.amountCents)}
      >
        <DatedCaption date={draft.date} text={draft.supplier} />
      </ListRow>
      <Row gap="sm">
        <Button
          compact
          fill
          variant="soft"
          label={t('confirmDraft')}
          onPress={() => router.push(`/expenses/confirm?id=${draft.id}`)}
        />
        <ActionMenu
          title={draft.description}
          actions={[
            {
              icon: 'play-skip-forward',
              label: t('skipDraft'),
              onPress: () => skip.mutate(buildVariables(false)),
            },
            {
              icon: 'stop-circle',
              label: t('endSeries'),
              isDestructive: true,
              onPress: sheet.open,
            },
          ]}
        />
      </Row>
      <ConfirmSheet
        {...sheet}
        isDestructive
        title={t('endSeries')}
        text={t('endSeriesText', { description: draft.description })}
        confirmLabel={t('endSeries')}
        mutation={endSeries}
        onConfirm={() => endSeries.mutate(buildVariables(true))}
      />
    </Card>
  );
}

export function DraftsScreen() {
  const query = useListExpenseDrafts(useCondo().id);
  return (
    <Screen title={t('drafts')}>
      <QueryBoundary query={query} skeleton="cards">
        {({ items }) =>
          items.length > 0 ? (
            items.map((draft) => <DraftCard key={draft.id} draft={draft} />)
          ) : (
            <EmptyState
              icon="checkmark-done"
              tone="success"
              title={t('noDrafts')}
              text={t('noDraftsText')}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
