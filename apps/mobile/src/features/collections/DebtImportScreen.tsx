import { type DebtPreview, previewDebtFile, useImportDebts } from '@varanda/api';
import { Amount, Badge, Button, Card, Column, EmptyState, ListRow, Text } from '@varanda/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { useFileImport } from '@/components/files/transfers';
import { ImportProblems } from '@/components/ImportProblems';
import { VirtualList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { showSuccessToast } from '@/components/toast';
import { formatDate, formatMoney, joinParts } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

const EMPTY_PREVIEW: DebtPreview = { importId: null, debts: [], errors: [] };

export function DebtImportScreen() {
  const condoId = useCondo().id;
  const [{ importId, debts, errors }, setPreview] = useState(EMPTY_PREVIEW);
  const fileImport = useFileImport((body, options) => previewDebtFile(condoId, body, options));
  const chooseFile = () =>
    fileImport.mutate(undefined, { onSuccess: (preview) => preview && setPreview(preview) });
  const importDebts = useImportDebts({
    mutation: {
      onSuccess() {
        showSuccessToast(t('imported'));
        router.dismissTo('/overdue');
      },
    },
  });
  const newDebts = debts.filter((debt) => !debt.isImported);

  return (
    <ScreenFrame
      title={t('importDebts')}
      footer={
        importId && newDebts.length > 0 ? (
          <SubmitButton
            label={t('importCount', { count: newDebts.length })}
            mutation={importDebts}
            onPress={() => importDebts.mutate({ condoId, data: { importId } })}
          />
        ) : (
          <SubmitButton
            icon="document-attach"
            label={t('chooseFile')}
            mutation={fileImport}
            onPress={chooseFile}
          />
        )
      }
    >
      <VirtualList
        items={debts}
        getKey={(_, index) => String(index)}
        header={
          debts.length > 0 && (
            <Card>
              <Column gap="none">
                <Text variant="caption" color="textMuted">
                  {t('toImport')}
                </Text>
                <Amount
                  value={formatMoney(newDebts.reduce((sum, debt) => sum + debt.amountCents, 0))}
                />
              </Column>
              <Button
                variant="soft"
                compact
                label={t('chooseAnother')}
                isBusy={fileImport.isPending}
                onPress={chooseFile}
              />
            </Card>
          )
        }
        renderItem={(debt) => (
          <ListRow
            title={debt.unitLabel}
            subtitle={joinParts(debt.description, formatDate(debt.dueDate))}
            value={formatMoney(debt.amountCents)}
            trailing={debt.isImported && <Badge label={t('alreadyImported')} />}
          />
        )}
        placeholder={
          errors.length > 0 ? (
            <ImportProblems problems={errors} />
          ) : (
            <EmptyState icon="document-attach" title={t('importTitle')} text={t('importText')} />
          )
        }
      />
    </ScreenFrame>
  );
}
