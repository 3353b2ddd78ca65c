"""Manages amenities and their blocked periods."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select

from varanda.amenities import texts
from varanda.amenities.availability import IS_ACTIVE_BOOKING, IS_PENDING
from varanda.amenities.bookings import cancel_bookings, lock_bookings
from varanda.amenities.models import Amenity, AmenityBlock, Booking, BookingEndReason
from varanda.amenities.notifications import notify_holders
from varanda.amenities.schemas import (
    AmenityBlockInput,
    AmenityBlockLine,
    AmenityDetail,
    AmenityInput,
    AmenityList,
    BookingImpact,
    BookingImpactQuery,
)
from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.core.clock import get_now
from varanda.core.database import fetch_all, fetch_one, get_columns, insert_row, lock_row, session
from varanda.core.errors import ConflictError, InvalidInputError
from varanda.core.i18n import format_moment
from varanda.core.pagination import Page, PageQuery, fetch_page
from varanda.files.service import require_own_files
from varanda.identity.callers import Member

MAX_AMENITY_COUNT = 200
AMENITY_DETAILS = select(*get_columns(Amenity, AmenityDetail), Amenity.photo_id.label("photo"))


def count_bookings(*conditions: ColumnElement[bool]) -> int:
    return session.scalar(select(func.count()).select_from(Booking).where(*conditions)) or 0


def list_amenities(member: Member) -> AmenityList:
    statement = AMENITY_DETAILS.where(Amenity.condo_id == member.condo_id).order_by(
        Amenity.archived_at.is_not(None), Amenity.name, Amenity.id
    )
    pending_count = 0
    if member.is_manager:
        pending_count = count_bookings(Booking.condo_id == member.condo_id, IS_PENDING)
    else:
        statement = statement.where(Amenity.archived_at.is_(None))
    items = fetch_all(statement, AmenityDetail)
    return AmenityList(items=items, pending_booking_count=pending_count)


def get_amenity(amenity_id: UUID) -> AmenityDetail:
    return fetch_one(AMENITY_DETAILS.where(Amenity.id == amenity_id), AmenityDetail)


def create_amenity(manager: Member, details: AmenityInput) -> Amenity:
    require_own_files(manager.user_id, [details.photo_id])
    amenity_count = session.scalar(select(func.count()).where(Amenity.condo_id == manager.condo_id))
    if (amenity_count or 0) >= MAX_AMENITY_COUNT:
        message = f"Condo {manager.condo_id} has the maximum of {MAX_AMENITY_COUNT} amenities"
        raise ConflictError("too_many_amenities", message)
    record_audit(manager, AuditArea.SETTINGS, texts.AUDIT_CREATED.format(name=details.name))
    return insert_row(Amenity(condo_id=manager.condo_id, **dict(details)))


def update_amenity(manager: Member, amenity_id: UUID, details: AmenityInput) -> None:
    """Existing bookings keep their times and fees."""
    amenity = lock_row(Amenity, amenity_id)
    require_own_files(manager.user_id, [details.photo_id], already_attached=[amenity.photo_id])
    for name, value in details:
        setattr(amenity, name, value)
    record_audit(manager, AuditArea.SETTINGS, texts.AUDIT_UPDATED.format(name=details.name))


def build_impact_condition(
    amenity_id: UUID, start: datetime | None = None, end: datetime | None = None
) -> ColumnElement[bool]:
    """Match the unfinished bookings that overlap the period, which is unbounded by default."""
    now = get_now()
    condition = (Booking.amenity_id == amenity_id) & (Booking.end > max(start or now, now))
    return condition & (Booking.start < end) if end else condition


def get_booking_impact(amenity_id: UUID, query: BookingImpactQuery) -> BookingImpact:
    is_affected = build_impact_condition(amenity_id, query.start, query.end)
    return BookingImpact(booking_count=count_bookings(IS_ACTIVE_BOOKING, is_affected))


def archive_amenity(manager: Member, amenity_id: UUID) -> None:
    amenity = lock_row(Amenity, amenity_id)
    if amenity.archived_at:
        return
    amenity.archived_at = get_now()
    bookings = lock_bookings(build_impact_condition(amenity_id))
    cancel_bookings(bookings, BookingEndReason.ARCHIVED)
    notify_holders(bookings, texts.CANCELLED_TITLE)
    record_audit(manager, AuditArea.SETTINGS, texts.AUDIT_ARCHIVED.format(name=amenity.name))


def restore_amenity(manager: Member, amenity_id: UUID) -> None:
    amenity = lock_row(Amenity, amenity_id)
    if amenity.archived_at:
        amenity.archived_at = None
        record_audit(manager, AuditArea.SETTINGS, texts.AUDIT_RESTORED.format(name=amenity.name))


def create_block(manager: Member, amenity_id: UUID, details: AmenityBlockInput) -> AmenityBlock:
    if details.end <= get_now():
        raise InvalidInputError("block_in_past", f"end {details.end} is in the past")
    amenity = lock_row(Amenity, amenity_id)
    bookings = lock_bookings(build_impact_condition(amenity_id, details.start, details.end))
    cancel_bookings(bookings, BookingEndReason.BLOCKED, details.reason)
    notify_holders(bookings, texts.CANCELLED_TITLE)
    summary = texts.AUDIT_BLOCKED.format(
        name=amenity.name,
        start=format_moment(details.start, manager.time_zone),
        end=format_moment(details.end, manager.time_zone),
        reason=details.reason,
    )
    record_audit(manager, AuditArea.SETTINGS, summary)
    block = AmenityBlock(condo_id=manager.condo_id, amenity_id=amenity_id, **dict(details))
    return insert_row(block)


def list_blocks(amenity_id: UUID, query: PageQuery) -> Page[AmenityBlockLine]:
    statement = select(*get_columns(AmenityBlock, AmenityBlockLine)).where(
        AmenityBlock.amenity_id == amenity_id, AmenityBlock.end > get_now()
    )
    order_by = (AmenityBlock.start, AmenityBlock.id)
    return fetch_page(statement, AmenityBlockLine, query, order_by, descending=False)


def delete_block(block_id: UUID) -> None:
    session.execute(delete(AmenityBlock).where(AmenityBlock.id == block_id))
