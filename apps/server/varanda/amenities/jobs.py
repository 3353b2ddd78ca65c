from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, select

from varanda.amenities import texts
from varanda.amenities.availability import IS_CONFIRMED, IS_PENDING
from varanda.amenities.bookings import reject_bookings
from varanda.amenities.models import Booking, BookingEndReason
from varanda.amenities.notifications import notify_holders
from varanda.core.clock import get_now
from varanda.core.database import session
from varanda.core.jobs import job

REMINDER_LEAD_TIME = timedelta(hours=2)


def claim_bookings(*conditions: ColumnElement[bool]) -> Sequence[Booking]:
    statement = select(Booking).where(*conditions)
    return session.scalars(statement.with_for_update(skip_locked=True, key_share=True)).all()


@job(every=timedelta(minutes=1))
def send_booking_reminders() -> None:
    """A booking made within the lead time needs no reminder."""
    now = get_now()
    bookings = claim_bookings(
        IS_CONFIRMED,
        Booking.reminded_at.is_(None),
        Booking.start.between(now, now + REMINDER_LEAD_TIME),
        Booking.created_at < Booking.start - REMINDER_LEAD_TIME,
    )
    for booking in bookings:
        booking.reminded_at = now
    notify_holders(bookings, texts.REMINDER_TITLE)


@job(every=timedelta(minutes=1))
def expire_pending_bookings() -> None:
    reject_bookings(claim_bookings(IS_PENDING, Booking.start < get_now()), BookingEndReason.EXPIRED)
