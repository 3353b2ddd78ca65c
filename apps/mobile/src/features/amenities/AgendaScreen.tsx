import { useListAgendaInfinite } from '@varanda/api';
import { Badge, ListRow } from '@varanda/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { joinParts } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { DateStrip } from './DateStrip';
import { formatTimeRange, getStatusBadge, KIND_TILES } from './display';
import { t } from './messages';
import { getToday, getWeekStart } from './schedule';

export function AgendaScreen() {
  const { id, timeZone, isManager } = useCondo();
  const today = getToday(timeZone);
  const [date, setDate] = useState(today);
  const query = useListAgendaInfinite(id, { date }, PAGED);
  return (
    <ScreenFrame title={t('agenda')} isWide>
      <PagedList
        query={query}
        header={<DateStrip value={date} onChange={setDate} weekStart={getWeekStart(date, today)} />}
        renderItem={(booking) => (
          <ListRow
            {...KIND_TILES[booking.amenityKind]}
            title={joinParts(formatTimeRange(booking, timeZone), booking.amenityName)}
            subtitle={joinParts(booking.person.name, booking.unitLabel)}
            trailing={booking.status === 'pending' && <Badge {...getStatusBadge(booking.status)} />}
            onPress={isManager ? () => router.push(`/bookings/${booking.id}`) : undefined}
          />
        )}
        empty={{ icon: 'today', title: t('emptyAgenda') }}
      />
    </ScreenFrame>
  );
}
