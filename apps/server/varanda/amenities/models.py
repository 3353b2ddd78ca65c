from datetime import datetime, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.database import Cents, CondoEntity


class AmenityKind(StrEnum):
    BARBECUE = "barbecue"
    PARTY_ROOM = "party_room"
    POOL = "pool"
    GYM = "gym"
    COURT = "court"
    COWORKING = "coworking"
    LAUNDRY = "laundry"
    OTHER = "other"


class BookingStatus(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class BookingEndReason(StrEnum):
    """Why a booking was rejected or cancelled."""

    RESIDENT = "resident"
    MANAGER = "manager"
    BLOCKED = "blocked"
    ARCHIVED = "archived"
    MEMBER_LEFT = "member_left"
    FULL = "full"
    EXPIRED = "expired"


class Amenity(CondoEntity):
    """Locking this row serializes every change to the amenity's occupancy."""

    __tablename__ = "amenities"
    __table_args__ = (
        Index(None, "condo_id"),
        CheckConstraint("capacity > 0", name="positive_capacity"),
        CheckConstraint("slot_minutes BETWEEN 1 AND 1440", name="slot_within_day"),
    )

    name: Mapped[str]
    kind: Mapped[AmenityKind]
    location: Mapped[str]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"))
    slot_minutes: Mapped[int]
    # Times in the condo's zone. An `open_to` at or before `open_from` is on the next day.
    open_from: Mapped[time]
    open_to: Mapped[time]
    capacity: Mapped[int]
    fee_cents: Mapped[Cents]
    needs_approval: Mapped[bool]
    advance_days_max: Mapped[int]
    rules: Mapped[str]
    archived_at: Mapped[datetime | None]


class AmenityBlock(CondoEntity):
    """A period in which the amenity cannot be booked."""

    __tablename__ = "amenity_blocks"
    __table_args__ = (
        Index(None, "amenity_id", "end"),
        CheckConstraint('start < "end"', name="positive_duration"),
    )

    amenity_id: Mapped[UUID] = mapped_column(ForeignKey("amenities.id"))
    start: Mapped[datetime]
    end: Mapped[datetime]
    reason: Mapped[str]


class Booking(CondoEntity):
    __tablename__ = "bookings"
    __table_args__ = (
        Index(None, "amenity_id", "start"),
        Index(None, "condo_id", "start", "id"),
        Index(None, "user_id", "start", "id"),
        Index("ix_bookings_pending", "condo_id", postgresql_where=text("status = 'pending'")),
        Index(
            "ix_bookings_awaiting_reminder",
            "start",
            postgresql_where=text("status = 'confirmed' AND reminded_at IS NULL"),
        ),
        CheckConstraint('start < "end"', name="positive_duration"),
        CheckConstraint("fee_cents = 0 OR unit_id IS NOT NULL", name="fee_has_unit"),
    )

    amenity_id: Mapped[UUID] = mapped_column(ForeignKey("amenities.id"))
    # NULL for a free booking by a member without a unit, such as a professional manager.
    unit_id: Mapped[UUID | None] = mapped_column(ForeignKey("units.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    start: Mapped[datetime]
    end: Mapped[datetime]
    status: Mapped[BookingStatus]
    # The fee when the booking was made, which a later approval charges.
    fee_cents: Mapped[Cents]
    charge_id: Mapped[UUID | None] = mapped_column(ForeignKey("charges.id"))
    end_reason: Mapped[BookingEndReason | None]
    end_note: Mapped[str | None]
    reminded_at: Mapped[datetime | None]
