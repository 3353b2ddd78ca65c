import { type MonthlyReportDetail, usePublishMonthlyReport, useReopenMonth } from '@varanda/api';
import { PublishMonthlyReportBody } from '@varanda/api/validation';
import { Button } from '@varanda/ui';
import { FormText } from '@/components/form/fields';
import { useAppForm } from '@/components/form/useAppForm';
import { NoteSheet } from '@/components/NoteSheet';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { t as tSpending } from '@/features/spending/messages';
import { tCommon } from '@/i18n/common';
import { formatDate, formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';

export function PublishButton({ report: { month, spending } }: { report: MonthlyReportDetail }) {
  const condoId = useCondo().id;
  const sheet = useSheet();
  const publish = usePublishMonthlyReport({ mutation: { onSuccess: sheet.onClose } });
  const { control, handleSubmit } = useAppForm(PublishMonthlyReportBody, { month, note: '' });
  return (
    <>
      <Button icon="lock-closed" label={t('publish')} onPress={sheet.open} />
      <ConfirmSheet
        {...sheet}
        title={t('publishTitle', { month: formatDate(month, 'monthYear') })}
        text={t('publishText', { amount: formatMoney(spending.totalCents) })}
        confirmLabel={t('confirmPublish')}
        mutation={publish}
        onConfirm={handleSubmit((data) => publish.mutate({ condoId, data }))}
      >
        <FormText
          control={control}
          name="note"
          label={t('note')}
          placeholder={tCommon('optional')}
          multiline
        />
      </ConfirmSheet>
    </>
  );
}

export function ReopenButton({ reportId }: { reportId: string }) {
  const sheet = useSheet();
  const reopen = useReopenMonth({ mutation: { onSuccess: sheet.onClose } });
  return (
    <>
      <Button variant="secondary" icon="lock-open" label={t('reopen')} onPress={sheet.open} />
      <NoteSheet
        {...sheet}
        isDestructive
        title={t('reopen')}
        text={t('reopenText')}
        noteLabel={tSpending('reason')}
        confirmLabel={t('reopen')}
        mutation={reopen}
        onConfirm={(note) => reopen.mutate({ reportId, data: { note } })}
      />
    </>
  );
}
