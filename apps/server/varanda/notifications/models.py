from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.database import Base, Entity


class Topic(StrEnum):
    """The kinds of notification. A user can mute the pushes of each except urgent notices."""

    URGENT_NOTICES = "urgent_notices"
    NOTICES = "notices"
    COMMUNITY = "community"
    CHARGES = "charges"
    SPENDING = "spending"
    PURCHASES = "purchases"
    PACKAGES = "packages"
    BOOKINGS = "bookings"
    REQUESTS = "requests"
    QUOTES = "quotes"
    MESSAGES = "messages"
    MEMBERSHIP = "membership"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Notification(Entity):
    """An inbox item and, while `next_attempt_at` is set, an outbox item."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    condo_id: Mapped[UUID | None] = mapped_column(ForeignKey("condos.id"))
    topic: Mapped[Topic]
    # `title` and `body` hold each language, keyed by `Language`.
    title: Mapped[dict[str, str]]
    body: Mapped[dict[str, str]]
    # The app route that the notification opens.
    path: Mapped[str]
    read_at: Mapped[datetime | None]
    next_attempt_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(server_default="0")


class MutedTopic(Base):
    __tablename__ = "muted_topics"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    topic: Mapped[Topic] = mapped_column(primary_key=True)


class Device(Base):
    __tablename__ = "devices"

    push_token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    platform: Mapped[DevicePlatform]
    # NULL after sign-out, until the token has been unregistered from the push sender.
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="SET NULL"), index=True
    )
