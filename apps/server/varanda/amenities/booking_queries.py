from uuid import UUID

from sqlalchemy import select

from varanda.amenities.availability import IS_ACTIVE_BOOKING, IS_PENDING
from varanda.amenities.bookings import can_cancel, is_cancellation_free, require_visible
from varanda.amenities.models import Amenity, Booking
from varanda.amenities.schemas import (
    AgendaQuery,
    BookingDetail,
    BookingLine,
    BookingQuery,
    BookingScope,
)
from varanda.amenities.slots import ONE_DAY, get_day_start
from varanda.billing.models import Charge
from varanda.core.clock import get_now
from varanda.core.database import get_columns, get_row, session
from varanda.core.pagination import Page, PageQuery, fetch_page
from varanda.files.schemas import select_person
from varanda.identity.callers import Member
from varanda.identity.models import Unit, User

BOOKING_ORDER = (Booking.start, Booking.id)
BOOKING_LINES = (
    select(
        *get_columns(Booking, BookingLine),
        Amenity.name.label("amenity_name"),
        Amenity.kind.label("amenity_kind"),
        Unit.label.label("unit_label"),
        select_person("person"),
    )
    .join_from(Booking, Amenity, Amenity.id == Booking.amenity_id)
    .join(User, User.id == Booking.user_id)
    .outerjoin(Unit, Unit.id == Booking.unit_id)
)


def list_own_bookings(member: Member, query: BookingQuery) -> Page[BookingLine]:
    now = get_now()
    # No booking is longer than a day, which bounds the index scan.
    is_upcoming = IS_ACTIVE_BOOKING & (Booking.end > now) & (Booking.start > now - ONE_DAY)
    is_past_scope = query.scope == BookingScope.PAST
    statement = BOOKING_LINES.where(
        Booking.condo_id == member.condo_id,
        Booking.user_id == member.user_id,
        ~is_upcoming if is_past_scope else is_upcoming,
    )
    return fetch_page(statement, BookingLine, query, BOOKING_ORDER, descending=is_past_scope)


def list_pending_bookings(condo_id: UUID, query: PageQuery) -> Page[BookingLine]:
    statement = BOOKING_LINES.where(Booking.condo_id == condo_id, IS_PENDING)
    return fetch_page(statement, BookingLine, query, BOOKING_ORDER, descending=False)


def list_agenda(member: Member, query: AgendaQuery) -> Page[BookingLine]:
    """List the bookings that overlap a local day, including one that began the day before."""
    day_start = get_day_start(query.date, member.time_zone)
    statement = BOOKING_LINES.where(
        Booking.condo_id == member.condo_id,
        IS_ACTIVE_BOOKING,
        Booking.start > day_start - ONE_DAY,
        Booking.start < get_day_start(query.date + ONE_DAY, member.time_zone),
        Booking.end > day_start,
    )
    return fetch_page(statement, BookingLine, query, BOOKING_ORDER, descending=False)


def get_booking(member: Member, booking_id: UUID) -> BookingDetail:
    booking = get_row(Booking, booking_id)
    require_visible(member, booking)
    statement = (
        BOOKING_LINES.add_columns(
            Booking.end_reason,
            Booking.end_note,
            Amenity.location.label("amenity_location"),
            Amenity.rules,
            Charge.status.label("charge_status"),
        )
        .outerjoin(Charge, Charge.id == Booking.charge_id)
        .where(Booking.id == booking_id)
    )
    return BookingDetail(
        **session.execute(statement).one()._asdict(),
        can_cancel=can_cancel(member, booking),
        is_cancellation_free=is_cancellation_free(member, booking),
    )
