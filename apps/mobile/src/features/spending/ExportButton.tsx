import { IconButton } from '@varanda/ui';
import { useShareFile } from '@/components/files/transfers';
import { useCondo } from '@/session/AccountProvider';
import { t } from './messages';
import { type ExpenseFilter, serializeFilter } from './navigation';

export function ExportButton({ filter }: { filter: ExpenseFilter }) {
  const shareFile = useShareFile();
  const path = `/condos/${useCondo().id}/expenses.csv?${new URLSearchParams(serializeFilter(filter))}`;
  return (
    <IconButton
      icon="share-outline"
      label={t('exportCsv')}
      disabled={shareFile.isPending}
      onPress={() => shareFile.mutate({ path, fileName: t('exportName') })}
    />
  );
}
