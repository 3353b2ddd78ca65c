from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy import text as sql_text
from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.database import Base, Entity


class Thread(Entity):
    """A chat between two users. Its row lock serializes changes to its messages and members."""

    __tablename__ = "threads"
    __table_args__ = (CheckConstraint("(direct_key IS NULL) != (quote_id IS NULL)", name="kind"),)

    # The two user ids in ascending order, so that a pair has one direct thread.
    direct_key: Mapped[str | None] = mapped_column(unique=True)
    quote_id: Mapped[UUID | None] = mapped_column(ForeignKey("quotes.id"), unique=True)
    subject: Mapped[str | None]
    is_closed: Mapped[bool] = mapped_column(default=False)
    last_sequence: Mapped[int] = mapped_column(default=0)


class ThreadMember(Base):
    __tablename__ = "thread_members"
    __table_args__ = (
        Index(None, "user_id", "active_at", "thread_id"),
        Index(None, "user_id", postgresql_where=sql_text("unread_count > 0")),
        Index(None, "push_due_at", postgresql_where=sql_text("push_due_at IS NOT NULL")),
    )

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    peer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Orders the thread list. NULL hides a direct thread until its first message.
    active_at: Mapped[datetime | None]
    read_sequence: Mapped[int] = mapped_column(default=0)
    unread_count: Mapped[int] = mapped_column(default=0)
    is_blocking: Mapped[bool] = mapped_column(default=False)
    # Set while a message from the peer awaits a `delivered` or `read` event.
    push_due_at: Mapped[datetime | None]


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        UniqueConstraint("sender_id", "thread_id", "client_id"),
    )

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[UUID]
    # Counts from 1 in each thread without gaps, so a client can detect a missed message.
    sequence: Mapped[int]
    text: Mapped[str]
