import {
  type BookingDetail,
  type BookingLine,
  useApproveBooking,
  useCancelBooking,
  useRejectBooking,
} from '@varanda/api';
import { Button } from '@varanda/ui';
import { DecisionButtons } from '@/components/DecisionButtons';
import { NoteSheet } from '@/components/NoteSheet';
import { ConfirmSheet, useSheet } from '@/components/sheets';
import { showErrorToast, showSuccessToast } from '@/components/toast';
import { formatMoney } from '@/i18n/format';
import { t } from './messages';

/** A manager's Decline and Approve for a pending booking. */
export function ApprovalButtons({ booking }: { booking: BookingLine }) {
  const sheet = useSheet();
  const bookingId = booking.id;
  const approve = useApproveBooking({
    mutation: {
      onSuccess: ({ status }) =>
        status === 'confirmed'
          ? showSuccessToast(t('toast_confirmed'))
          : showErrorToast(t('reason_full')),
    },
  });
  const reject = useRejectBooking({
    mutation: {
      onSuccess() {
        sheet.onClose();
        showSuccessToast(t('toast_rejected'));
      },
    },
  });
  return (
    <>
      <DecisionButtons
        decline={{ label: t('decline'), onPress: sheet.open }}
        accept={{
          label: t('approve'),
          mutation: approve,
          onPress: () => approve.mutate({ bookingId }),
        }}
      />
      <NoteSheet
        {...sheet}
        title={t('declineBooking')}
        text={t('declineText', { name: booking.person.name })}
        noteLabel={t('reason')}
        confirmLabel={t('declineBooking')}
        isDestructive
        mutation={reject}
        onConfirm={(note) => reject.mutate({ bookingId, data: { note } })}
      />
    </>
  );
}

function describeCancellation({ chargeStatus, feeCents, isCancellationFree }: BookingDetail) {
  if (!chargeStatus || chargeStatus === 'cancelled') return t('cancelNoFee');
  const values = { amount: formatMoney(feeCents) };
  const isPaid = chargeStatus === 'paid';
  if (isCancellationFree) return t(isPaid ? 'cancelRefundsFee' : 'cancelWithdrawsFee', values);
  return t(isPaid ? 'cancelForfeitsFee' : 'cancelOwesFee', values);
}

/** Cancelling someone else's booking needs a reason, which they see. */
export function CancelButton({ booking, isOwn }: { booking: BookingDetail; isOwn: boolean }) {
  const sheet = useSheet();
  const cancel = useCancelBooking({
    mutation: {
      onSuccess() {
        sheet.onClose();
        showSuccessToast(t('toast_cancelled'));
      },
    },
  });
  const sheetProps = {
    ...sheet,
    title: t('cancelBooking'),
    text: describeCancellation(booking),
    confirmLabel: t('cancelBooking'),
    isDestructive: true,
    mutation: cancel,
    onConfirm: (note?: string) =>
      cancel.mutate({
        bookingId: booking.id,
        data: { note, onlyIfFree: booking.isCancellationFree },
      }),
  };
  return (
    <>
      <Button label={t('cancelBooking')} variant="secondary" onPress={sheet.open} />
      {isOwn ? (
        <ConfirmSheet {...sheetProps} />
      ) : (
        <NoteSheet {...sheetProps} noteLabel={t('reason')} />
      )}
    </>
  );
}
