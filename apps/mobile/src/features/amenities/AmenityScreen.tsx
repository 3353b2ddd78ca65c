import {
  type AmenityDetail,
  useCreateBooking,
  useGetAmenity,
  useGetAvailability,
  useRestoreAmenity,
} from '@varanda/api';
import {
  Callout,
  Card,
  ChipGroup,
  Column,
  EmptyState,
  Field,
  IconTile,
  playSelectionHaptic,
  Row,
  Section,
  Text,
} from '@varanda/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { buildUnitOptions } from '@/components/form/pickers';
import { QueryBoundary } from '@/components/QueryBoundary';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { showSuccessToast } from '@/components/toast';
import { tCommon } from '@/i18n/common';
import { getErrorCodeText } from '@/i18n/errors';
import { capitalize, formatDate, formatMoney, joinParts } from '@/i18n/format';
import { useCondo } from '@/session/AccountProvider';
import { AmenityActions } from './AmenityActions';
import { AmenityBadges } from './AmenityCard';
import { DateStrip } from './DateStrip';
import { formatOpeningHours, formatPeriod, KIND_TILES } from './display';
import { t } from './messages';
import { RulesCard } from './RulesCard';
import { SlotGrid } from './SlotGrid';
import {
  DAYS_PER_WEEK,
  getDefaultDate,
  getFirstOpeningDate,
  getToday,
  getWeekStart,
  isDeviceInOtherZone,
  shiftDate,
} from './schedule';

function AmenitySummary({ amenity }: { amenity: AmenityDetail }) {
  return (
    <Card>
      <Row>
        <IconTile {...KIND_TILES[amenity.kind]} size={52} />
        <Column gap="xs" fill>
          <Text variant="subheading">{amenity.location || formatOpeningHours(amenity)}</Text>
          <AmenityBadges amenity={amenity} />
        </Column>
      </Row>
    </Card>
  );
}

function BookingCalendar({ amenity }: { amenity: AmenityDetail }) {
  const { timeZone, city, units } = useCondo();
  const firstDate = getFirstOpeningDate(amenity, timeZone);
  const today = getToday(timeZone);
  const [pickedDate, setPickedDate] = useState<string>();
  const [start, setStart] = useState<string>();
  const [unitId, setUnitId] = useState(units[0]?.id);
  const canBook = amenity.feeCents === 0 || units.length > 0;
  const weekStart = getWeekStart(pickedDate ?? today, firstDate);
  const availability = useGetAvailability(
    amenity.id,
    { date: weekStart, dayCount: DAYS_PER_WEEK },
    { query: { staleTime: 0 } },
  );
  const booking = useCreateBooking({
    mutation: {
      onSuccess({ id, status }) {
        showSuccessToast(t(`toast_${status}`));
        router.replace(`/bookings/${id}`);
      },
      onError: () => void availability.refetch(),
    },
  });
  const days = availability.data?.days ?? [];
  const date = pickedDate ?? getDefaultDate(days, today);
  const slots = days.find((day) => day.date === date)?.slots ?? [];
  // Derived, so that a refetch deselects a slot that someone else has taken.
  const slot = slots.find((candidate) => candidate.start === start && candidate.state === 'free');

  function selectSlot(selectedStart: string) {
    playSelectionHaptic();
    if (booking.isError) booking.reset();
    setPickedDate(date);
    setStart(selectedStart);
  }

  function confirmBooking() {
    if (!slot) return;
    const data = { start: slot.start, unitId, expectedFeeCents: amenity.feeCents };
    booking.mutate({ amenityId: amenity.id, data });
  }

  return (
    <Screen
      title={amenity.name}
      actions={<AmenityActions amenity={amenity} />}
      footer={
        canBook ? (
          <>
            <Text variant="captionBold" color="textMuted" align="center">
              {slot ? formatPeriod(slot, timeZone) : t('pickTime')}
            </Text>
            <SubmitButton
              label={joinParts(t('confirm'), amenity.feeCents > 0 && formatMoney(amenity.feeCents))}
              disabled={!slot}
              mutation={booking}
              onPress={confirmBooking}
            />
          </>
        ) : (
          <Callout tone="info" text={getErrorCodeText('booking_needs_unit')} />
        )
      }
    >
      <AmenitySummary amenity={amenity} />
      <Column gap="xs">
        <DateStrip
          value={date}
          onChange={setPickedDate}
          weekStart={weekStart}
          minimum={firstDate}
          maximum={shiftDate(today, amenity.advanceDaysMax)}
          availability={days}
        />
        <Section title={capitalize(formatDate(date, 'weekdayDay'))}>
          <QueryBoundary query={availability}>
            {() => (
              <SlotGrid
                slots={slots}
                capacity={amenity.capacity}
                selectedStart={slot?.start}
                onSelect={canBook ? selectSlot : undefined}
              />
            )}
          </QueryBoundary>
        </Section>
      </Column>
      {isDeviceInOtherZone(timeZone) && (
        <Text variant="caption" color="textMuted">
          {t('condoTime', { city })}
        </Text>
      )}
      {units.length > 1 && (
        <Field label={tCommon('unit')}>
          <ChipGroup options={buildUnitOptions(units)} value={unitId} onChange={setUnitId} />
        </Field>
      )}
      <RulesCard rules={amenity.rules} feeCents={amenity.feeCents} start={slot?.start} />
    </Screen>
  );
}

function ArchivedAmenity({ amenity }: { amenity: AmenityDetail }) {
  const restore = useRestoreAmenity();
  return (
    <Screen title={amenity.name}>
      <EmptyState icon="archive" tone="neutral" title={t('archived')} text={t('archivedText')}>
        {useCondo().isManager && (
          <SubmitButton
            label={t('restore')}
            mutation={restore}
            onPress={() => restore.mutate({ amenityId: amenity.id })}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

export function AmenityScreen() {
  const query = useGetAmenity(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('amenity')} query={query} skeleton="summary">
      {(amenity) =>
        amenity.archivedAt ? (
          <ArchivedAmenity amenity={amenity} />
        ) : (
          <BookingCalendar amenity={amenity} />
        )
      }
    </QueryScreen>
  );
}
