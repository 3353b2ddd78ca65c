import { router } from 'expo-router';
import { useShareFile } from '@/components/files/transfers';
import { ActionMenu } from '@/components/sheets';
import { t } from './messages';
import type { CompanyProps } from './requireCompany';

interface CompanyMenuProps extends CompanyProps {
  /** Any condo of the company, for the screens that need one selected. */
  condoId: string | undefined;
}

export function CompanyMenu({ company, condoId }: CompanyMenuProps) {
  const shareFile = useShareFile();
  const hasCondos = condoId !== undefined;
  const exportFile = { path: `/companies/${company.id}/dashboard.csv`, fileName: t('exportName') };
  return (
    <ActionMenu
      title={company.name}
      actions={[
        hasCondos && {
          label: t('sendNotice'),
          icon: 'megaphone',
          onPress: () => router.push('/notices/new'),
        },
        hasCondos && {
          label: t('compareCosts'),
          icon: 'stats-chart',
          onPress: () => router.push('/company/costs'),
        },
        hasCondos && {
          label: t('jointPurchases'),
          icon: 'basket',
          onPress: () => router.push(`/joint-purchases?condoId=${condoId}`),
        },
        hasCondos && {
          label: t('exportCsv'),
          icon: 'share-outline',
          onPress: () => shareFile.mutate(exportFile),
        },
        { label: t('createCondo'), icon: 'add', onPress: () => router.push('/company/new-condo') },
        { label: t('linkCondo'), icon: 'link', onPress: () => router.push('/company/link') },
        { label: t('staff'), icon: 'people', onPress: () => router.push('/company/staff') },
      ]}
    />
  );
}
