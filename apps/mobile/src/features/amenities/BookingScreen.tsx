import { type BookingDetail, useGetBooking } from '@varanda/api';
import { Badge, Callout, Card, Column, IconTile, ListGroup, ListRow, Text } from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { PersonAvatar } from '@/components/PersonAvatar';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { capitalize, formatDate, formatMoney } from '@/i18n/format';
import { useAccount, useCondo } from '@/session/AccountProvider';
import { ApprovalButtons, CancelButton } from './BookingActions';
import { formatTimeRange, getStatusBadge, KIND_TILES } from './display';
import { t } from './messages';
import { RulesCard } from './RulesCard';

function StatusNote({ booking: { status, endReason, endNote } }: { booking: BookingDetail }) {
  if (status === 'pending') {
    return <Callout tone="warning" icon="hourglass" text={t('pendingText')} />;
  }
  if (!endReason) return null;
  const reason = t(`reason_${endReason}`);
  return endNote ? <Callout title={reason} text={endNote} /> : <Callout text={reason} />;
}

function BookingDetails({ booking }: { booking: BookingDetail }) {
  const { timeZone, isManager } = useCondo();
  const isOwn = useAccount().profile.id === booking.person.id;
  const { chargeId, chargeStatus } = booking;
  const isPending = booking.status === 'pending';
  return (
    <Screen
      title={t('booking')}
      footer={
        isManager && isPending ? (
          <ApprovalButtons booking={booking} />
        ) : (
          booking.canCancel && <CancelButton booking={booking} isOwn={isOwn} />
        )
      }
    >
      <Card>
        <Column align="center">
          <IconTile {...KIND_TILES[booking.amenityKind]} size={64} />
          <Column gap="none" align="center">
            <Text variant="amount" numeric numberOfLines={1} adjustsFontSizeToFit>
              {formatTimeRange(booking, timeZone)}
            </Text>
            <Text color="textMuted" align="center">
              {capitalize(formatDate(booking.start, 'weekdayDay', timeZone))}
            </Text>
          </Column>
          <Badge {...getStatusBadge(booking.status)} />
        </Column>
      </Card>
      <StatusNote booking={booking} />
      <ListGroup>
        <ListRow
          icon="location"
          tone="neutral"
          title={booking.amenityName}
          subtitle={booking.amenityLocation}
          onPress={() => router.push(`/amenities/${booking.amenityId}`)}
        />
        <ListRow
          leading={<PersonAvatar person={booking.person} />}
          title={booking.person.name}
          subtitle={booking.unitLabel}
        />
        {(chargeId || (isPending && booking.feeCents > 0)) && (
          <ListRow
            icon="receipt"
            tone="neutral"
            title={t('bookingFee')}
            subtitle={t(chargeStatus ? `charge_${chargeStatus}` : 'chargedOnApproval')}
            value={formatMoney(booking.feeCents)}
            onPress={chargeId ? () => router.push(`/charges/${chargeId}`) : undefined}
          />
        )}
      </ListGroup>
      {booking.canCancel && isOwn && (
        <RulesCard
          rules={booking.rules}
          feeCents={booking.feeCents}
          start={booking.start}
          isPending={isPending}
        />
      )}
    </Screen>
  );
}

export function BookingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetBooking(id, { query: { staleTime: 0 } });
  return (
    <QueryScreen title={t('booking')} query={query} skeleton="summary">
      {(booking) => <BookingDetails booking={booking} />}
    </QueryScreen>
  );
}
