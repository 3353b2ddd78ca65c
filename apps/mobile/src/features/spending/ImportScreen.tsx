import { previewExpenseImport } from '@varanda/api';
import { Callout, EmptyState } from '@varanda/ui';
import { useFileImport } from '@/components/files/transfers';
import { ImportProblems } from '@/components/ImportProblems';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { useCondo } from '@/session/AccountProvider';
import { ImportReview } from './ImportReview';
import { t } from './messages';

export function ImportScreen() {
  const condoId = useCondo().id;
  const upload = useFileImport((body, options) => previewExpenseImport(condoId, body, options));
  const preview = upload.data;
  if (preview?.importId)
    return (
      <ImportReview importId={preview.importId} rows={preview.expenses} onBack={upload.reset} />
    );
  return (
    <Screen
      title={t('importFile')}
      footer={
        <SubmitButton
          icon="document-attach"
          label={t(preview ? 'chooseAnother' : 'chooseFile')}
          mutation={upload}
          onPress={upload.mutate}
        />
      }
    >
      {preview ? (
        <ImportProblems problems={preview.errors} />
      ) : (
        <EmptyState icon="cloud-upload" title={t('importTitle')} text={t('importText')} />
      )}
      {preview?.errors.length === 0 && <Callout tone="info" text={t('noDebits')} />}
    </Screen>
  );
}
