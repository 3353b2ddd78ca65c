import {
  type ChargeDetail,
  type PaymentAttempt,
  type PaymentMethod,
  usePayCharge,
} from '@varanda/api';
import { Button, Callout, Card, Text } from '@varanda/ui';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { QrCode } from '@/components/QrCode';
import { SubmitButton } from '@/components/SubmitButton';
import { showSuccessToast } from '@/components/toast';
import { useIsOnline } from '@/data/connectivity';
import { tCommon } from '@/i18n/common';
import { getErrorCodeText } from '@/i18n/errors';
import { formatDate, formatMoney } from '@/i18n/format';
import { t } from './messages';

const METHOD_BUTTONS = {
  pix: { label: t('payWithPix'), icon: 'qr-code' },
  card: { label: t('payWithCard'), icon: 'card' },
} as const;

function PixCard({ payload, payment }: { payload: string; payment: PaymentAttempt }) {
  async function copyPayload() {
    await setStringAsync(payload);
    showSuccessToast(tCommon('copied'));
  }
  return (
    <Card>
      <Text variant="heading" role="heading" align="center">
        {t('pixTitle', { amount: formatMoney(payment.amountCents) })}
      </Text>
      <QrCode value={payload} label={t('pixQr')} />
      <Text color="textMuted" align="center">
        {t('pixText', { time: formatDate(payment.expiresAt, 'time') })}
      </Text>
      <Button icon="copy-outline" label={t('copyPix')} onPress={copyPayload} />
    </Card>
  );
}

/** The state of the latest attempt to pay an unpaid charge. */
export function PaymentProgress({ payment }: { payment: PaymentAttempt }) {
  const { declineReason, pixPayload, checkoutUrl } = payment;
  if (declineReason)
    return <Callout tone="danger" title={t('declinedTitle')} text={t(declineReason)} />;
  if (payment.status === 'returned') return <Callout tone="warning" text={t('returned')} />;
  return (
    <>
      {pixPayload && <PixCard payload={pixPayload} payment={payment} />}
      <Callout tone="info" icon="time" title={t('processing')} text={t('processingText')} />
      {checkoutUrl && (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('reopenCheckout')}
          onPress={() => openBrowserAsync(checkoutUrl)}
        />
      )}
    </>
  );
}

export function PaymentButtons({ charge }: { charge: ChargeDetail }) {
  const isOnline = useIsOnline();
  const pay = usePayCharge({
    mutation: {
      onSuccess: ({ checkoutUrl }) => void (checkoutUrl && openBrowserAsync(checkoutUrl)),
    },
  });
  const startPayment = (method: PaymentMethod) =>
    pay.mutate({ chargeId: charge.id, data: { method } });

  if (!charge.isOnlinePaymentAvailable) {
    return <Callout tone="info" text={getErrorCodeText('payments_not_configured')} />;
  }
  const isPixShown = charge.payment?.status === 'pending' && charge.payment.method === 'pix';
  const primaryMethod =
    isPixShown || (pay.error && pay.variables.data.method === 'card') ? 'card' : 'pix';
  const otherMethod = primaryMethod === 'pix' ? 'card' : 'pix';
  return (
    <>
      <SubmitButton
        {...METHOD_BUTTONS[primaryMethod]}
        variant={isPixShown ? 'secondary' : 'primary'}
        mutation={pay}
        onPress={() => startPayment(primaryMethod)}
      />
      {!isPixShown && (
        <Button
          {...METHOD_BUTTONS[otherMethod]}
          variant="secondary"
          disabled={pay.isPending || !isOnline}
          onPress={() => startPayment(otherMethod)}
        />
      )}
    </>
  );
}
