import type { BookingLine } from '@varanda/api';
import { Badge, ListRow } from '@varanda/ui';
import { router } from 'expo-router';
import { useCondo } from '@/session/AccountProvider';
import { formatPeriod, getStatusBadge, KIND_TILES } from './display';

export function BookingRow({ booking }: { booking: BookingLine }) {
  const { timeZone } = useCondo();
  return (
    <ListRow
      {...KIND_TILES[booking.amenityKind]}
      title={booking.amenityName}
      subtitle={formatPeriod(booking, timeZone)}
      trailing={booking.status !== 'confirmed' && <Badge {...getStatusBadge(booking.status)} />}
      onPress={() => router.push(`/bookings/${booking.id}`)}
    />
  );
}
