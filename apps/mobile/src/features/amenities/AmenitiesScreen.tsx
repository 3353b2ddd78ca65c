import { useListAmenities, useListBookings } from '@varanda/api';
import { CountBadge, EmptyState, IconButton, ListGroup, ListRow, Section } from '@varanda/ui';
import { router } from 'expo-router';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useTabHeader } from '@/components/TabScreen';
import { useCondo } from '@/session/AccountProvider';
import { tTabs } from '@/session/HomeTabs';
import { AmenityCard } from './AmenityCard';
import { BookingRow } from './BookingRow';
import { t } from './messages';

const UPCOMING_PREVIEW_COUNT = 2;

const openNewAmenity = () => router.push('/amenities/new');
const openMyBookings = () => router.push('/bookings');

function UpcomingBookings() {
  const bookings = useListBookings(useCondo().id, { limit: UPCOMING_PREVIEW_COUNT }).data?.items;
  if (!bookings?.length) return null;
  return (
    <Section title={t('myBookings')} action={{ label: t('seeAll'), onPress: openMyBookings }}>
      <ListGroup>
        {bookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </ListGroup>
    </Section>
  );
}

function StaffShortcuts({ pendingCount }: { pendingCount: number }) {
  return (
    <ListGroup>
      {useCondo().isManager && (
        <ListRow
          icon="checkmark-done"
          tone="warning"
          title={t('approvals')}
          isTrailingFixed
          trailing={pendingCount > 0 && <CountBadge count={pendingCount} />}
          onPress={() => router.push('/bookings/approvals')}
        />
      )}
      <ListRow
        icon="today"
        tone="info"
        title={t('agenda')}
        onPress={() => router.push('/bookings/agenda')}
      />
    </ListGroup>
  );
}

export function AmenitiesScreen() {
  const { id, isManager, isFrontDesk } = useCondo();
  const query = useListAmenities(id);
  return (
    <Screen
      {...useTabHeader(tTabs('amenities'))}
      actions={
        <>
          <IconButton icon="calendar-outline" label={t('myBookings')} onPress={openMyBookings} />
          {isManager && <IconButton icon="add" label={t('addAmenity')} onPress={openNewAmenity} />}
        </>
      }
    >
      <QueryBoundary query={query} skeleton="cards">
        {({ items, pendingBookingCount }) =>
          items.length === 0 ? (
            <EmptyState
              icon="calendar"
              title={t('noAmenities')}
              text={t(isManager ? 'noAmenitiesManager' : 'noAmenitiesResident')}
              action={isManager ? { label: t('addAmenity'), onPress: openNewAmenity } : undefined}
            />
          ) : (
            <>
              {isFrontDesk && <StaffShortcuts pendingCount={pendingBookingCount} />}
              <UpcomingBookings />
              <Section title={t('bookSpace')}>
                {items.map((amenity) => (
                  <AmenityCard key={amenity.id} amenity={amenity} />
                ))}
              </Section>
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
