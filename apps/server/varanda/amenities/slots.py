"""The slot grid and occupancy rules, as pure functions. Periods are half-open."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from typing import NamedTuple, Protocol
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)
MAX_SLOT_MINUTES = 24 * 60
FREE_CANCELLATION_NOTICE = timedelta(hours=24)


class SlotState(StrEnum):
    FREE = "free"
    TAKEN = "taken"
    BLOCKED = "blocked"
    PAST = "past"
    TOO_FAR = "too_far"


class Schedule(Protocol):
    open_from: time
    open_to: time
    slot_minutes: int


class Period(NamedTuple):
    start: datetime
    end: datetime


class Occupation(NamedTuple):
    """The bookings that share one period, or one maintenance block."""

    start: datetime
    end: datetime
    confirmed_count: int
    is_own: bool = False
    block_reason: str | None = None


def get_open_minutes(open_from: time, open_to: time) -> int:
    """Return the length of the opening hours. Equal times mean 24 hours."""
    minutes = (open_to.hour - open_from.hour) * 60 + open_to.minute - open_from.minute
    return minutes % MAX_SLOT_MINUTES or MAX_SLOT_MINUTES


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time(), ZoneInfo(time_zone)).astimezone(UTC)


def get_local_date(moment: datetime, time_zone: str) -> date:
    return moment.astimezone(ZoneInfo(time_zone)).date()


def list_slots(schedule: Schedule, day: date, time_zone: str) -> list[Period]:
    """Return the whole slots of the opening hours that begin on `day`, in UTC."""
    opening = datetime.combine(day, schedule.open_from, ZoneInfo(time_zone))
    closing = opening + timedelta(minutes=get_open_minutes(schedule.open_from, schedule.open_to))
    first_start, length = opening.astimezone(UTC), timedelta(minutes=schedule.slot_minutes)
    return [
        Period(first_start + index * length, first_start + (index + 1) * length)
        for index in range((closing - first_start) // length)
    ]


def find_slot(schedule: Schedule, start: datetime, time_zone: str) -> Period | None:
    """Return the slot that begins at `start`. After midnight it may belong to the previous day."""
    local_start = start.astimezone(ZoneInfo(time_zone))
    day = local_start.date()
    opening_day = day if local_start.time() >= schedule.open_from else day - ONE_DAY
    slots = list_slots(schedule, opening_day, time_zone)
    return next((slot for slot in slots if slot.start == start), None)


def filter_overlapping(occupations: Iterable[Occupation], period: Period) -> list[Occupation]:
    start, end = period
    return [item for item in occupations if item.start < end and item.end > start]


def count_peak(overlapping: list[Occupation]) -> int:
    """Return the most confirmed bookings at one instant. Their periods differ if the grid was
    edited, and consecutive bookings inside one slot then count once."""
    return max(
        (
            sum(
                other.confirmed_count for other in overlapping if other.start <= instant < other.end
            )
            for instant, *_ in overlapping
        ),
        default=0,
    )


def find_block_reason(overlapping: list[Occupation]) -> str | None:
    return next((item.block_reason for item in overlapping if item.block_reason), None)


def get_booking_window(now: datetime, advance_days_max: int, time_zone: str) -> Period:
    """Return the period in which a new booking may start: up to the end of the last local day."""
    last_day = get_local_date(now, time_zone) + timedelta(days=advance_days_max)
    return Period(now, get_day_start(last_day + ONE_DAY, time_zone))


def get_slot_state(
    slot: Period, window: Period, remaining_capacity: int, is_blocked: bool
) -> SlotState:
    if slot.start < window.start:
        return SlotState.PAST
    if slot.start >= window.end:
        return SlotState.TOO_FAR
    if is_blocked:
        return SlotState.BLOCKED
    return SlotState.FREE if remaining_capacity > 0 else SlotState.TAKEN


def get_free_cancellation_deadline(start: datetime) -> datetime:
    return start.astimezone(UTC) - FREE_CANCELLATION_NOTICE
