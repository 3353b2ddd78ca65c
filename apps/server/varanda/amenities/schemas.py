from datetime import date, datetime, time, timedelta
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    model_validator,
)

from varanda.amenities.models import AmenityKind, BookingEndReason, BookingStatus
from varanda.amenities.slots import MAX_SLOT_MINUTES, SlotState, get_open_minutes
from varanda.billing.models import ChargeStatus
from varanda.core.pagination import PageQuery
from varanda.core.schemas import CalendarDate, Name, NonNegativeCents, Note, Schema, Timestamp
from varanda.files.schemas import Person, Photo

MAX_BLOCK_DURATION = timedelta(days=366)


def check_clock_time(value: time) -> time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError(f"time {value} must be in whole minutes, without an offset")
    return value


ClockTime = Annotated[
    time,
    AfterValidator(check_clock_time),
    PlainSerializer(lambda value: f"{value:%H:%M}", str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$"}),
]


class AmenityInput(Schema):
    name: Name
    kind: AmenityKind = AmenityKind.OTHER
    location: Annotated[str, StringConstraints(strip_whitespace=True, max_length=120)] = ""
    photo_id: UUID | None = None
    slot_minutes: int = Field(strict=True, ge=15, le=MAX_SLOT_MINUTES)
    open_from: ClockTime
    open_to: ClockTime
    capacity: int = Field(1, strict=True, ge=1, le=1000)
    fee_cents: NonNegativeCents = 0
    needs_approval: bool = False
    advance_days_max: int = Field(30, strict=True, ge=0, le=3650)
    rules: Annotated[str, StringConstraints(strip_whitespace=True, max_length=4000)] = ""

    @model_validator(mode="after")
    def check_slot_fits(self) -> Self:
        open_minutes = get_open_minutes(self.open_from, self.open_to)
        if self.slot_minutes > open_minutes:
            raise ValueError(f"slotMinutes {self.slot_minutes} exceeds {open_minutes} open minutes")
        return self


class AmenityDetail(Schema):
    id: UUID
    name: str
    kind: AmenityKind
    location: str
    photo: Photo | None
    slot_minutes: int
    open_from: ClockTime
    open_to: ClockTime
    capacity: int
    fee_cents: int
    needs_approval: bool
    advance_days_max: int
    rules: str
    archived_at: datetime | None


class AmenityList(Schema):
    items: list[AmenityDetail]
    # 0 unless the caller is a manager.
    pending_booking_count: int


class AvailabilityQuery(Schema):
    date: CalendarDate
    day_count: int = Field(1, ge=1, le=14)


class AmenitySlot(Schema):
    start: datetime
    end: datetime
    state: SlotState
    places_left: int
    # True if the caller has a pending or confirmed booking in the slot.
    is_own: bool
    block_reason: str | None


class AvailabilityDay(Schema):
    date: date
    slots: list[AmenitySlot]


class AmenityAvailability(Schema):
    days: list[AvailabilityDay]


class AmenityBlockInput(Schema):
    start: Timestamp
    end: Timestamp
    reason: Name

    @model_validator(mode="after")
    def check_duration(self) -> Self:
        if not timedelta() < self.end - self.start <= MAX_BLOCK_DURATION:
            raise ValueError(f"end {self.end} must be within 366 days after start {self.start}")
        return self


class AmenityBlockLine(Schema):
    id: UUID
    start: datetime
    end: datetime
    reason: str


class BookingImpactQuery(Schema):
    start: Timestamp | None = None
    end: Timestamp | None = None


class BookingImpact(Schema):
    booking_count: int


class BookingInput(Schema):
    start: Timestamp
    # Defaults to the caller's first unit.
    unit_id: UUID | None = None
    # The fee that the caller saw. The booking is refused if it has changed.
    expected_fee_cents: NonNegativeCents | None = None


class BookingState(Schema):
    id: UUID
    status: BookingStatus
    charge_id: UUID | None


class BookingRejection(Schema):
    note: Note | None = None


class BookingCancellation(BookingRejection):
    # Refuses the cancellation if the fee would be kept.
    only_if_free: bool = False


class BookingScope(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class BookingQuery(PageQuery):
    scope: BookingScope = BookingScope.UPCOMING


class AgendaQuery(PageQuery):
    date: CalendarDate


class BookingLine(BookingState):
    amenity_id: UUID
    amenity_name: str
    amenity_kind: AmenityKind
    start: datetime
    end: datetime
    fee_cents: int
    person: Person
    unit_label: str | None


class BookingDetail(BookingLine):
    amenity_location: str
    rules: str
    charge_status: ChargeStatus | None
    end_reason: BookingEndReason | None
    end_note: str | None
    can_cancel: bool
    # True if a cancellation by the caller now would leave no fee to pay.
    is_cancellation_free: bool
