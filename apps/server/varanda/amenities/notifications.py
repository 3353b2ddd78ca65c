from collections.abc import Sequence

from varanda.amenities import texts
from varanda.amenities.models import Amenity, Booking
from varanda.core.database import get_row
from varanda.core.i18n import Text, format_moment
from varanda.identity.directory import list_manager_ids
from varanda.identity.models import Condo
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_each, notify_users


def build_notification(booking: Booking, title: Text) -> NotificationContent:
    body = texts.BOOKING_BODY.format(
        amenity=get_row(Amenity, booking.amenity_id).name,
        start=format_moment(booking.start, get_row(Condo, booking.condo_id).time_zone),
    )
    if booking.end_reason and (
        reason := texts.END_REASONS.get(booking.end_reason, booking.end_note)
    ):
        body = texts.ENDED_BODY.format(booking=body, reason=reason)
    path = f"/bookings/{booking.id}"
    return NotificationContent(Topic.BOOKINGS, booking.condo_id, title, body, path)


def notify_holders(bookings: Sequence[Booking], title: Text) -> None:
    notify_each((booking.user_id, build_notification(booking, title)) for booking in bookings)


def notify_managers(booking: Booking, title: Text) -> None:
    manager_ids = list_manager_ids(booking.condo_id) - {booking.user_id}
    notify_users(manager_ids, build_notification(booking, title))
