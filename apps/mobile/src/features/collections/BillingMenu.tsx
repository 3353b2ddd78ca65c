import { router } from 'expo-router';
import { ActionMenu } from '@/components/sheets';
import { tCommon } from '@/i18n/common';
import { t } from './messages';

export function BillingMenu() {
  return (
    <ActionMenu
      title={tCommon('moreActions')}
      actions={[
        { label: t('levy'), icon: 'construct', onPress: () => router.push('/fees/levy') },
        { label: t('chargeUnit'), icon: 'receipt', onPress: () => router.push('/charges/new') },
        {
          label: t('importDebts'),
          icon: 'document-attach',
          onPress: () => router.push('/debt-import'),
        },
        { label: t('lateFee'), icon: 'alarm', onPress: () => router.push('/late-fees') },
      ]}
    />
  );
}
