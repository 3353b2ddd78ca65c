"""Reads an amenity's occupancy with statements that are built once."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CompoundSelect,
    bindparam,
    false,
    func,
    literal_column,
    null,
    select,
    true,
    union_all,
)

from varanda.amenities.models import Amenity, AmenityBlock, Booking, BookingStatus
from varanda.amenities.schemas import AmenityAvailability, AvailabilityQuery
from varanda.amenities.slots import (
    ONE_DAY,
    Occupation,
    Period,
    SlotState,
    count_peak,
    filter_overlapping,
    find_block_reason,
    get_booking_window,
    get_day_start,
    get_slot_state,
    list_slots,
)
from varanda.core.clock import get_now
from varanda.core.database import get_connection
from varanda.core.errors import ConflictError
from varanda.identity.callers import Member

IS_PENDING = Booking.status == BookingStatus.PENDING
IS_CONFIRMED = Booking.status == BookingStatus.CONFIRMED
IS_ACTIVE_BOOKING = IS_PENDING | IS_CONFIRMED

OCCUPATIONS: CompoundSelect[*tuple[Any, ...]] = union_all(
    select(
        Booking.start,
        Booking.end,
        func.count().filter(IS_CONFIRMED).label("confirmed_count"),
        func.bool_or(Booking.user_id == bindparam("user_id")).label("is_own"),
        null().label("block_reason"),
    )
    .where(
        Booking.amenity_id == bindparam("amenity_id"),
        Booking.start > bindparam("earliest_start"),
        Booking.start < bindparam("period_end"),
        Booking.end > bindparam("period_start"),
        IS_ACTIVE_BOOKING,
    )
    .group_by(Booking.start, Booking.end),
    select(
        AmenityBlock.start, AmenityBlock.end, literal_column("0"), false(), AmenityBlock.reason
    ).where(
        AmenityBlock.amenity_id == bindparam("amenity_id"),
        AmenityBlock.start < bindparam("period_end"),
        AmenityBlock.end > bindparam("period_start"),
    ),
)
OCCUPATION_ROWS = OCCUPATIONS.subquery()
SCHEDULE_WITH_OCCUPATIONS = (
    select(
        OCCUPATION_ROWS,
        Amenity.open_from,
        Amenity.open_to,
        Amenity.slot_minutes,
        Amenity.capacity,
        Amenity.advance_days_max,
        Amenity.archived_at,
    )
    .outerjoin_from(Amenity, OCCUPATION_ROWS, true())
    .where(Amenity.id == bindparam("amenity_id"))
)


def build_parameters(amenity_id: UUID, period: Period, user_id: UUID | None) -> dict[str, Any]:
    return {
        "amenity_id": amenity_id,
        "user_id": user_id,
        "period_start": period.start,
        "period_end": period.end,
        # No booking is longer than a day, which bounds the index scan.
        "earliest_start": period.start - ONE_DAY,
    }


def list_occupations(amenity_id: UUID, period: Period) -> list[Occupation]:
    rows = get_connection().execute(OCCUPATIONS, build_parameters(amenity_id, period, None))
    return [Occupation(*row) for row in rows]


def require_unarchived(amenity_id: UUID, archived_at: object) -> None:
    if archived_at:
        raise ConflictError("amenity_archived", f"Amenity {amenity_id} is archived")


def describe_slot(
    slot: Period, window: Period, capacity: int, occupations: list[Occupation]
) -> dict[str, Any]:
    overlapping = filter_overlapping(occupations, slot)
    remaining_capacity, block_reason, is_own = capacity, None, False
    if overlapping:
        remaining_capacity -= count_peak(overlapping)
        block_reason = find_block_reason(overlapping)
        is_own = any(item.is_own for item in overlapping)
    state = get_slot_state(slot, window, remaining_capacity, block_reason is not None)
    return {
        "start": slot.start,
        "end": slot.end,
        "state": state,
        "places_left": remaining_capacity if state == SlotState.FREE else 0,
        "is_own": is_own,
        "block_reason": block_reason,
    }


def get_availability(
    member: Member, amenity_id: UUID, query: AvailabilityQuery
) -> AmenityAvailability:
    time_zone = member.time_zone
    days = [query.date + timedelta(days=offset) for offset in range(query.day_count)]
    # The last day's opening hours may run into the next day.
    period = Period(
        get_day_start(days[0], time_zone), get_day_start(days[-1] + 2 * ONE_DAY, time_zone)
    )
    parameters = build_parameters(amenity_id, period, member.user_id)
    rows = get_connection().execute(SCHEDULE_WITH_OCCUPATIONS, parameters).all()
    amenity: Any = rows[0]
    require_unarchived(amenity_id, amenity.archived_at)
    occupations = [Occupation(*row[: len(Occupation._fields)]) for row in rows if row[0]]
    window = get_booking_window(get_now(), amenity.advance_days_max, time_zone)
    capacity = amenity.capacity

    def describe_slots(slots: list[Period]) -> list[dict[str, Any]]:
        return [describe_slot(slot, window, capacity, occupations) for slot in slots]

    return AmenityAvailability.model_validate(
        {
            "days": [
                {"date": day, "slots": describe_slots(list_slots(amenity, day, time_zone))}
                for day in days
            ]
        }
    )
