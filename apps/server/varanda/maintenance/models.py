from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy import text as sql_text
from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.database import Base, CondoEntity, Entity


class RequestCategory(StrEnum):
    PLUMBING = "plumbing"
    ELECTRICAL = "electrical"
    ELEVATOR = "elevator"
    STRUCTURE = "structure"
    CLEANING = "cleaning"
    SECURITY = "security"
    GARDEN = "garden"
    OTHER = "other"


class RequestStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    RESOLVED = "resolved"
    CLOSED = "closed"


class RequestEventKind(StrEnum):
    FILING = "filing"
    STATUS = "status"
    COMMENT = "comment"
    ASSIGNMENT = "assignment"


class MaintenanceRequest(CondoEntity):
    __tablename__ = "maintenance_requests"
    __table_args__ = (
        Index(None, "condo_id", "created_at", "id"),
        Index(None, "condo_id", "status", "created_at", "id"),
        Index(None, "author_id", "created_at", "id"),
        Index(None, "auto_close_at", postgresql_where=sql_text("auto_close_at IS NOT NULL")),
        CheckConstraint("(latitude IS NULL) = (longitude IS NULL)", name="complete_pin"),
        CheckConstraint("(status = 'resolved') = (auto_close_at IS NOT NULL)", name="auto_close"),
    )

    # NULL for a common area. Otherwise the request is private to this unit and the managers.
    unit_id: Mapped[UUID | None] = mapped_column(ForeignKey("units.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    category: Mapped[RequestCategory]
    text: Mapped[str]
    photo_ids: Mapped[list[UUID]]
    location: Mapped[str]
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.OPEN)
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    updated_at: Mapped[datetime]
    auto_close_at: Mapped[datetime | None]
    # Counters are maintained under the row lock, so that lists need no aggregation.
    supporter_count: Mapped[int] = mapped_column(default=0)
    comment_count: Mapped[int] = mapped_column(default=0)


class RequestEvent(Entity):
    """One entry of a request's timeline."""

    __tablename__ = "request_events"
    __table_args__ = (Index(None, "request_id", "created_at", "id"),)

    request_id: Mapped[UUID] = mapped_column(ForeignKey("maintenance_requests.id"))
    # NULL when a job made the change.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[RequestEventKind]
    status: Mapped[RequestStatus | None]
    text: Mapped[str | None]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))


class RequestSupporter(Base):
    """A member's "me too"."""

    __tablename__ = "request_supporters"

    request_id: Mapped[UUID] = mapped_column(
        ForeignKey("maintenance_requests.id"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)


class RequestExpense(Base):
    """Links an expense to the request that it paid for."""

    __tablename__ = "request_expenses"

    expense_id: Mapped[UUID] = mapped_column(ForeignKey("expenses.id"), primary_key=True)
    request_id: Mapped[UUID] = mapped_column(ForeignKey("maintenance_requests.id"), index=True)
