import { type ExpenseCategory, type ImportedExpense, useApplyExpenseImport } from '@varanda/api';
import { Amount, Badge, Card, ChipGroup, ListGroup, ListRow, SwitchRow, Text } from '@varanda/ui';
import { useState } from 'react';
import { DiscardGuard } from '@/components/form/FormScreen';
import { VirtualList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { SubmitButton } from '@/components/SubmitButton';
import { AppSheet } from '@/components/sheets';
import { showSuccessToast } from '@/components/toast';
import { formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { CATEGORY_OPTIONS, getCategoryLabel, getCategoryTile } from './categories';
import { DatedCaption } from './DatedCaption';
import { t } from './messages';

type ReviewedRow = ImportedExpense & { isIncluded: boolean };

function isEditable(row: ImportedExpense): boolean {
  return !row.isDuplicate && !row.isLocked;
}

function RowStatus({ row }: { row: ReviewedRow }) {
  if (row.isIncluded) return null;
  if (row.isDuplicate) return <Badge label={t('duplicate')} />;
  if (row.isLocked) return <Badge icon="lock-closed" label={t('monthClosed')} />;
  return row.isSimilar ? (
    <Badge tone="warning" label={t('similar')} />
  ) : (
    <Badge label={t('leftOut')} />
  );
}

interface ImportReviewProps {
  importId: string;
  rows: ImportedExpense[];
  onBack: () => void;
}

export function ImportReview({ importId, rows: previewRows, onBack }: ImportReviewProps) {
  const condoId = useCondo().id;
  const [initialRows] = useState<ReviewedRow[]>(() =>
    previewRows.map((row) => ({ ...row, isIncluded: isEditable(row) && !row.isSimilar })),
  );
  const [rows, setRows] = useState(initialRows);
  const isEdited = rows !== initialRows;
  const [openIndex, setOpenIndex] = useState(-1);
  const openRow = rows[openIndex];
  const included = rows.filter((row) => row.isIncluded);
  const corrections = included
    .filter(({ index, category }) => category !== previewRows[index]?.category)
    .map(({ index, category }) => ({ index, category }));
  const apply = useApplyExpenseImport({
    mutation: {
      onSuccess({ expenseCount }) {
        showSuccessToast(t('imported', { count: expenseCount }));
        goBack();
      },
    },
  });

  function changeOpenRow(change: { category: ExpenseCategory } | { isIncluded: boolean }) {
    setRows(rows.map((row) => (row === openRow ? { ...row, ...change } : row)));
    setOpenIndex(-1);
  }

  function importRows() {
    const skippedIndexes = rows.filter((row) => !row.isIncluded).map(({ index }) => index);
    apply.mutate({ condoId, data: { importId, corrections, skippedIndexes } });
  }

  return (
    <ScreenFrame
      title={t('importFile')}
      onBack={isEdited ? undefined : onBack}
      footer={
        <SubmitButton
          label={t('importCount', { count: included.length })}
          disabled={included.length === 0}
          mutation={apply}
          onPress={importRows}
        />
      }
    >
      <VirtualList
        items={rows}
        getKey={({ index }) => String(index)}
        header={
          <Card variant="summary" gap="xs">
            <Text variant="caption" color="onSummaryMuted">
              {t('toImport')}
            </Text>
            <Amount
              color="onSummary"
              value={formatMoney(included.reduce((sum, row) => sum + row.amountCents, 0))}
            />
            <Text color="onSummaryMuted">{t('importHint')}</Text>
          </Card>
        }
        renderItem={(row) => (
          <ListRow
            {...getCategoryTile(row.category)}
            title={row.description}
            value={formatMoney(row.amountCents)}
            trailing={<RowStatus row={row} />}
            onPress={isEditable(row) ? () => setOpenIndex(row.index) : undefined}
          >
            <DatedCaption date={row.date} text={getCategoryLabel(row.category)} />
          </ListRow>
        )}
      />
      <AppSheet
        isOpen={openRow !== undefined}
        title={openRow?.description ?? ''}
        onClose={() => setOpenIndex(-1)}
      >
        <ListGroup>
          <SwitchRow
            title={t('includeRow')}
            value={Boolean(openRow?.isIncluded)}
            onChange={(isIncluded) => changeOpenRow({ isIncluded })}
          />
        </ListGroup>
        <ChipGroup
          wrap
          options={CATEGORY_OPTIONS}
          value={openRow?.category}
          onChange={(category) => changeOpenRow({ category })}
        />
      </AppSheet>
      <DiscardGuard isActive={isEdited && !apply.isPending && !apply.isSuccess} />
    </ScreenFrame>
  );
}
