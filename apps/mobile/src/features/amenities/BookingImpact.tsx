import { type GetBookingImpactParams, useGetBookingImpact } from '@varanda/api';
import { Callout } from '@varanda/ui';
import { QueryBoundary } from '@/components/QueryBoundary';
import { t } from './messages';

interface BookingImpactProps {
  amenityId: string;
  period?: GetBookingImpactParams;
}

/** Says how many bookings a block of `period`, or archiving, would cancel. */
export function BookingImpact({ amenityId, period }: BookingImpactProps) {
  const query = useGetBookingImpact(amenityId, period, { query: { gcTime: 0 } });
  return (
    <QueryBoundary query={query}>
      {({ bookingCount: count }) =>
        count > 0 ? (
          <Callout tone="warning" text={t('impact', { count })} />
        ) : (
          <Callout tone="success" text={t('noImpact')} />
        )
      }
    </QueryBoundary>
  );
}
