from varanda.amenities.bookings import cancel_bookings, lock_bookings
from varanda.amenities.models import Booking, BookingEndReason
from varanda.condos.signals import membership_ended
from varanda.core.clock import get_now
from varanda.identity.models import Membership


@membership_ended.connect
def cancel_future_bookings(membership: Membership, *, has_left_condo: bool) -> None:
    """A user who keeps another membership loses only the bookings made for the ended unit."""
    conditions = [
        Booking.condo_id == membership.condo_id,
        Booking.user_id == membership.user_id,
        Booking.start > get_now(),
    ]
    if not has_left_condo:
        conditions.append(Booking.unit_id == membership.unit_id)
    cancel_bookings(lock_bookings(*conditions), BookingEndReason.MEMBER_LEFT)
