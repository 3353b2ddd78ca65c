import type { BookingLine } from '@varanda/api';
import { Badge, ListRow } from '@varanda/ui';
import { router } from 'expo-router';
import { formatDate } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { formatPeriod, getStatusBadge, KIND_TILES } from './display';

export function BookingRow({ booking }: { booking: BookingLine }) {
  const { timeZone } = useCondo();
  const isConfirmed = booking.status === 'confirmed';
  return (
    <ListRow
      {...KIND_TILES[booking.amenityKind]}
      title={booking.amenityName}
      // A badge leaves no room for the whole period on a narrow phone.
      subtitle={
        isConfirmed
          ? formatPeriod(booking, timeZone)
          : formatDate(booking.start, 'dayTime', timeZone)
      }
      trailing={!isConfirmed && <Badge {...getStatusBadge(booking.status)} />}
      onPress={() => router.push(`/bookings/${booking.id}`)}
    />
  );
}
