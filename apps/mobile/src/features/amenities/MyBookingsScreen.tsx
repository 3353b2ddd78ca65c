import { BookingScope, useListBookingsInfinite } from '@varanda/api';
import { SegmentedControl } from '@varanda/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { useCondo } from '@/session/AccountProvider';
import { BookingRow } from './BookingRow';
import { t } from './messages';

const SCOPE_OPTIONS = Object.values(BookingScope).map((value) => ({ value, label: t(value) }));

export function MyBookingsScreen() {
  const [scope, setScope] = useState<BookingScope>('upcoming');
  const query = useListBookingsInfinite(useCondo().id, { scope }, PAGED);
  return (
    <ScreenFrame title={t('myBookings')}>
      <PagedList
        query={query}
        header={<SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={setScope} />}
        renderItem={(booking) => <BookingRow booking={booking} />}
        empty={{
          icon: 'calendar',
          title: t(`noBookings_${scope}`),
          action: { label: t('bookSpace'), onPress: () => router.dismissTo('/amenities') },
        }}
      />
    </ScreenFrame>
  );
}
