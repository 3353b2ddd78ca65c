import { type ExpenseDraft, useListExpenseDrafts, useSkipExpenseDraft } from '@varanda/api';
import { Button, Card, EmptyState, ListRow, Row } from '@varanda/ui';
import { router } from 'expo-router';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ActionMenu } from '@/components/sheets';
import { formatDate, formatMoney, joinParts } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { getCategoryTile } from './categories';
import { t } from './messages';

function DraftCard({ draft }: { draft: ExpenseDraft }) {
  const skip = useSkipExpenseDraft();
  const skipDraft = (endsSeries: boolean) =>
    skip.mutate({ expenseId: draft.id, data: { date: draft.date, endsSeries } });
  return (
    <Card gap="xs">
      <ListRow
        {...getCategoryTile(draft.category)}
        title={draft.description}
        subtitle={joinParts(formatDate(draft.date, 'day'), draft.supplier)}
        value={formatMoney(draft.amountCents)}
      />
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
            { icon: 'play-skip-forward', label: t('skipDraft'), onPress: () => skipDraft(false) },
            {
              icon: 'stop-circle',
              label: t('endSeries'),
              isDestructive: true,
              onPress: () => skipDraft(true),
            },
          ]}
        />
      </Row>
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
