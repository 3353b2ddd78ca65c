import { type ChargeDetail, useGetCharge } from '@varanda/api';
import {
  Amount,
  Badge,
  Button,
  Card,
  Column,
  DetailRow,
  Divider,
  IconTile,
  Section,
  Text,
} from '@varanda/ui';
import { useLocalSearchParams } from 'expo-router';
import { AttachmentList } from '@/components/files/AttachmentList';
import { useShareFile } from '@/components/files/transfers';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { tCommon } from '@/i18n/common';
import { formatDate, formatMoney } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { ChargeActions } from './ChargeActions';
import { getFeeTitle, getStatusBadge, isUnpaid, KIND_TILES } from './chargeDisplay';
import { t } from './messages';
import { PaymentButtons, PaymentProgress } from './PaymentPanel';

const PAYMENT_POLL_INTERVAL_MS = 2000;

function ChargeSummary({ charge }: { charge: ChargeDetail }) {
  const {
    amountCents,
    reserveCents,
    refundedCents,
    cancelNote,
    lateFee,
    lateFeeCents,
    waiverNote,
  } = charge;
  const owedLateFeeCents = lateFee.fineCents + lateFee.interestCents;
  return (
    <Card>
      <Column gap="sm" align="center">
        <IconTile {...KIND_TILES[charge.kind]} size={52} />
        <Text color="textMuted" align="center">
          {getFeeTitle(charge.description, charge.referenceMonth)}
        </Text>
        <Amount value={formatMoney(amountCents)} />
        <Badge {...getStatusBadge(charge)} />
      </Column>
      <Divider />
      <DetailRow label={tCommon('unit')} value={charge.unitLabel} />
      <DetailRow label={t('dueDate')} value={formatDate(charge.dueDate)} />
      {reserveCents > 0 && (
        <>
          <DetailRow label={t('ordinaryPart')} value={formatMoney(amountCents - reserveCents)} />
          <DetailRow label={t('reservePart')} value={formatMoney(reserveCents)} />
        </>
      )}
      {owedLateFeeCents > 0 && (
        <>
          <DetailRow label={t('fine')} value={formatMoney(lateFee.fineCents)} />
          <DetailRow
            label={t('interest', { count: lateFee.dayCount })}
            value={formatMoney(lateFee.interestCents)}
          />
          <Divider />
          <DetailRow
            label={t('totalToday')}
            value={formatMoney(amountCents + owedLateFeeCents)}
            color="danger"
          />
        </>
      )}
      {lateFeeCents > 0 && <DetailRow label={t('lateFeePaid')} value={formatMoney(lateFeeCents)} />}
      {waiverNote && <DetailRow label={t('waived')} value={waiverNote} />}
      {refundedCents > 0 && (
        <DetailRow label={t('refunded')} value={formatMoney(refundedCents)} color="success" />
      )}
      {cancelNote && <DetailRow label={t('note')} value={cancelNote} />}
    </Card>
  );
}

function Receipt({ charge: { id, paidAt, payment, paymentRef } }: { charge: ChargeDetail }) {
  const { timeZone } = useCondo();
  const shareFile = useShareFile();
  if (!paidAt || !payment) return null;
  return (
    <Section title={t('receipt')}>
      <Card>
        <DetailRow label={t('paidAt')} value={formatDate(paidAt, 'dateTime', timeZone)} />
        <DetailRow label={t('method')} value={t(payment.method)} />
        <Column gap="none">
          <Text color="textMuted">{t('transaction')}</Text>
          <Text variant="label" selectable>
            {paymentRef}
          </Text>
        </Column>
        <Button
          variant="soft"
          icon="share-outline"
          label={t('shareReceipt')}
          isBusy={shareFile.isPending}
          onPress={() =>
            shareFile.mutate({ path: `/charges/${id}/receipt`, fileName: `${t('receipt')}.pdf` })
          }
        />
      </Card>
    </Section>
  );
}

export function ChargeScreen() {
  const { isManager } = useCondo();
  const query = useGetCharge(useLocalSearchParams<{ id: string }>().id, {
    query: {
      refetchInterval: ({ state }) =>
        state.data?.payment?.status === 'pending' && PAYMENT_POLL_INTERVAL_MS,
    },
  });
  return (
    <QueryScreen title={t('charge')} query={query} skeleton="summary">
      {(charge) => (
        <Screen
          title={t('charge')}
          actions={isManager && isUnpaid(charge) && <ChargeActions charge={charge} />}
          footer={charge.isOwn && isUnpaid(charge) && <PaymentButtons charge={charge} />}
        >
          {isUnpaid(charge) && charge.payment && <PaymentProgress payment={charge.payment} />}
          <ChargeSummary charge={charge} />
          <Receipt charge={charge} />
          {charge.proof && (
            <Section title={t('proof')}>
              <AttachmentList attachments={[charge.proof]} />
            </Section>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
