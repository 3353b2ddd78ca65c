"""Creates, decides and cancels bookings. Locks are taken in the order amenity, booking, charge."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select

from varanda.amenities import texts
from varanda.amenities.availability import (
    IS_ACTIVE_BOOKING,
    IS_PENDING,
    list_occupations,
    require_unarchived,
)
from varanda.amenities.models import Amenity, Booking, BookingEndReason, BookingStatus
from varanda.amenities.notifications import notify_holders, notify_managers
from varanda.amenities.schemas import BookingCancellation, BookingInput
from varanda.amenities.slots import (
    Period,
    SlotState,
    count_peak,
    find_block_reason,
    find_slot,
    get_booking_window,
    get_free_cancellation_deadline,
    get_local_date,
    get_slot_state,
)
from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.billing.adjustments import withdraw_charge
from varanda.billing.models import Charge, ChargeKind
from varanda.core.clock import get_now
from varanda.core.database import get_row, insert_row, lock_row, session
from varanda.core.errors import ConflictError, InvalidInputError, NotFoundError
from varanda.core.i18n import format_money
from varanda.identity.callers import Member

ACTIVE_STATUSES = (BookingStatus.PENDING, BookingStatus.CONFIRMED)


def get_free_slot(amenity: Amenity, start: datetime, time_zone: str) -> Period:
    """Return the slot of the locked `amenity` at `start`, or raise the reason it is not free."""
    slot = find_slot(amenity, start, time_zone)
    if slot is None:
        raise InvalidInputError("slot_invalid", f"start {start} does not begin a slot")
    occupations = list_occupations(amenity.id, slot)
    window = get_booking_window(get_now(), amenity.advance_days_max, time_zone)
    remaining_capacity = amenity.capacity - count_peak(occupations)
    match get_slot_state(
        slot, window, remaining_capacity, find_block_reason(occupations) is not None
    ):
        case SlotState.PAST:
            raise InvalidInputError("slot_past", f"start {start} is in the past")
        case SlotState.TOO_FAR:
            message = f"start {start} is over {amenity.advance_days_max} days ahead"
            raise InvalidInputError("slot_too_far", message)
        case SlotState.BLOCKED:
            raise ConflictError("slot_blocked", f"start {start} is in a blocked period")
        case SlotState.TAKEN:
            raise ConflictError("slot_taken", "Slot just taken")
    return slot


def get_booking_unit_id(member: Member, unit_id: UUID | None, fee_cents: int) -> UUID | None:
    if unit_id and unit_id not in member.unit_ids:
        raise NotFoundError(f"Unit {unit_id} is not one of the caller's units")
    if fee_cents and not member.unit_ids:
        raise ConflictError("booking_needs_unit", "A booking with a fee needs a unit to charge")
    return unit_id or next(iter(member.unit_ids), None)


def confirm_booking(booking: Booking, amenity: Amenity, time_zone: str) -> None:
    if booking.fee_cents:
        charge = Charge(
            condo_id=booking.condo_id,
            unit_id=booking.unit_id,
            payer_id=booking.user_id,
            kind=ChargeKind.BOOKING,
            description=amenity.name,
            amount_cents=booking.fee_cents,
            due_date=get_local_date(booking.start, time_zone),
        )
        booking.charge_id = insert_row(charge).id
    booking.status = BookingStatus.CONFIRMED


def create_booking(member: Member, amenity_id: UUID, details: BookingInput) -> Booking:
    amenity = lock_row(Amenity, amenity_id)
    require_unarchived(amenity_id, amenity.archived_at)
    if details.expected_fee_cents not in (None, amenity.fee_cents):
        message = f"expectedFeeCents {details.expected_fee_cents} is not {amenity.fee_cents}"
        raise ConflictError("booking_fee_changed", message)
    slot = get_free_slot(amenity, details.start, member.time_zone)
    booking = Booking(
        condo_id=member.condo_id,
        amenity_id=amenity_id,
        unit_id=get_booking_unit_id(member, details.unit_id, amenity.fee_cents),
        user_id=member.user_id,
        start=slot.start,
        end=slot.end,
        status=BookingStatus.PENDING,
        fee_cents=amenity.fee_cents,
    )
    if not amenity.needs_approval:
        confirm_booking(booking, amenity, member.time_zone)
    insert_row(booking)
    if amenity.needs_approval:
        notify_managers(booking, texts.REQUESTED_TITLE)
    return booking


def lock_bookings(*conditions: ColumnElement[bool]) -> Sequence[Booking]:
    """Lock the pending and confirmed bookings that match `conditions`."""
    statement = select(Booking).where(IS_ACTIVE_BOOKING, *conditions).order_by(Booking.id)
    return session.scalars(statement.with_for_update(key_share=True)).all()


def reject_bookings(
    bookings: Sequence[Booking], reason: BookingEndReason, note: str | None = None
) -> None:
    for booking in bookings:
        booking.status, booking.end_reason, booking.end_note = BookingStatus.REJECTED, reason, note
    notify_holders(bookings, texts.REJECTED_TITLE)


def cancel_bookings(
    bookings: Sequence[Booking],
    reason: BookingEndReason,
    note: str | None = None,
    *,
    keeps_fee: bool = False,
) -> None:
    for booking in bookings:
        booking.status, booking.end_reason, booking.end_note = BookingStatus.CANCELLED, reason, note
        if booking.charge_id and not keeps_fee:
            withdraw_charge(lock_row(Charge, booking.charge_id), note)


def lock_pending_booking(booking_id: UUID) -> Booking:
    booking = lock_row(Booking, booking_id)
    if booking.status != BookingStatus.PENDING:
        raise ConflictError("booking_not_pending", f"Booking {booking_id} is {booking.status}")
    return booking


def has_capacity(amenity: Amenity, booking: Booking) -> bool:
    occupations = list_occupations(amenity.id, Period(booking.start, booking.end))
    return count_peak(occupations) < amenity.capacity


def approve_booking(manager: Member, booking_id: UUID) -> Booking:
    """Confirm the booking if it fits, then reject the pending ones that do not, itself included."""
    amenity = lock_row(Amenity, get_row(Booking, booking_id).amenity_id)
    booking = lock_pending_booking(booking_id)
    if booking.start < get_now():
        raise ConflictError("slot_past", f"Booking {booking_id} started at {booking.start}")
    if has_capacity(amenity, booking):
        confirm_booking(booking, amenity, manager.time_zone)
        notify_holders([booking], texts.CONFIRMED_TITLE)
    overlapping = lock_bookings(
        Booking.amenity_id == amenity.id,
        IS_PENDING,
        Booking.start < booking.end,
        Booking.end > booking.start,
    )
    displaced = [other for other in overlapping if not has_capacity(amenity, other)]
    reject_bookings(displaced, BookingEndReason.FULL)
    return booking


def reject_booking(booking_id: UUID, note: str | None) -> Booking:
    booking = lock_pending_booking(booking_id)
    reject_bookings([booking], BookingEndReason.MANAGER, note)
    return booking


def require_visible(member: Member, booking: Booking) -> None:
    if booking.user_id != member.user_id and not member.is_manager:
        raise NotFoundError(f"Booking {booking.id} does not exist")


def can_cancel(member: Member, booking: Booking) -> bool:
    """The holder may cancel until the start, and a manager until the end."""
    deadline = booking.end if member.is_manager else booking.start
    return booking.status in ACTIVE_STATUSES and get_now() < deadline


def is_cancellation_free(member: Member, booking: Booking) -> bool:
    is_early = get_now() <= get_free_cancellation_deadline(booking.start)
    return is_early or member.is_manager or booking.charge_id is None


def cancel_booking(member: Member, booking_id: UUID, details: BookingCancellation) -> Booking:
    booking = lock_row(Booking, booking_id)
    require_visible(member, booking)
    if not can_cancel(member, booking):
        message = f"Booking {booking_id} is {booking.status} and starts at {booking.start}"
        raise ConflictError("booking_not_cancellable", message)
    is_free = is_cancellation_free(member, booking)
    if details.only_if_free and not is_free:
        message = f"Booking {booking_id} starts within 24 hours, so its fee would be kept"
        raise ConflictError("free_cancellation_ended", message)

    is_own = booking.user_id == member.user_id
    reason = BookingEndReason.RESIDENT if is_own else BookingEndReason.MANAGER
    cancel_bookings([booking], reason, details.note, keeps_fee=not is_free)
    amenity = get_row(Amenity, booking.amenity_id)
    if not is_own:
        notify_holders([booking], texts.CANCELLED_TITLE)
    elif amenity.needs_approval:
        notify_managers(booking, texts.CANCELLED_TITLE)
    if member.is_manager and booking.charge_id:
        amount = format_money(booking.fee_cents)
        summary = texts.AUDIT_FEE_WAIVED.format(name=amenity.name, amount=amount)
        record_audit(member, AuditArea.MONEY, summary, subject_id=booking.user_id)
    return booking
