import {
  type GroupPurchaseDetail,
  useCancelGroupPurchase,
  useExtendGroupPurchase,
} from '@varanda/api';
import { router } from 'expo-router';
import { formatMoney } from '@/i18n/format';
import { CampaignMenu } from './CampaignMenu';
import { t } from './messages';

export function PurchaseMenu({ purchase }: { purchase: GroupPurchaseDetail }) {
  const { id: purchaseId, status, orderTotals } = purchase;
  const extend = useExtendGroupPurchase();
  const cancel = useCancelGroupPurchase();
  return (
    <CampaignMenu
      campaign={purchase}
      actions={[
        status === 'open'
          ? {
              label: t('editPurchase'),
              icon: 'create',
              onPress: () => router.push(`/purchases/${purchaseId}/edit`),
            }
          : {
              label: t('runAgain'),
              icon: 'repeat',
              onPress: () => router.push(`/purchases/new?templateId=${purchaseId}`),
            },
      ]}
      extend={{
        mutation: extend,
        run: (deadline, options) => extend.mutate({ purchaseId, data: { deadline } }, options),
      }}
      cancel={{
        mutation: cancel,
        text: orderTotals
          ? t('cancelPaidText', { amount: formatMoney(orderTotals.paidCents) })
          : t('cancelOpenText'),
        run: (note, options) => cancel.mutate({ purchaseId, data: { note } }, options),
      }}
    />
  );
}
