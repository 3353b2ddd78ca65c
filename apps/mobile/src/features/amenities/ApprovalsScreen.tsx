import { type BookingLine, useListPendingBookingsInfinite } from '@varanda/api';
import { Badge, Card, Column, IconTile, Row, Text } from '@varanda/ui';
import { PagedList } from '@/components/PagedList';
import { PersonAvatar } from '@/components/PersonAvatar';
import { ScreenFrame } from '@/components/Screen';
import { PAGED } from '@/data/queryClient';
import { joinParts } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { ApprovalButtons } from './BookingActions';
import { formatFee, formatPeriod, KIND_TILES } from './display';
import { t } from './messages';

function ApprovalCard({ booking }: { booking: BookingLine }) {
  const { timeZone } = useCondo();
  return (
    <Card>
      <Row>
        <IconTile {...KIND_TILES[booking.amenityKind]} />
        <Column gap="none" fill>
          <Text variant="subheading">{booking.amenityName}</Text>
          <Text variant="caption" color="textMuted">
            {formatPeriod(booking, timeZone)}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" stack>
        <Row gap="sm" fill>
          <PersonAvatar person={booking.person} size={28} />
          <Text variant="caption">{joinParts(booking.person.name, booking.unitLabel)}</Text>
        </Row>
        <Badge label={formatFee(booking.feeCents)} />
      </Row>
      <ApprovalButtons booking={booking} />
    </Card>
  );
}

export function ApprovalsScreen() {
  const query = useListPendingBookingsInfinite(useCondo().id, {}, PAGED);
  return (
    <ScreenFrame title={t('approvals')} isWide>
      <PagedList
        query={query}
        layout="cards"
        renderItem={(booking) => <ApprovalCard key={booking.id} booking={booking} />}
        empty={{
          icon: 'checkmark-done',
          tone: 'success',
          title: t('noApprovals'),
          text: t('noApprovalsText'),
        }}
      />
    </ScreenFrame>
  );
}
