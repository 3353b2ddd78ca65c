from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.clock import get_now
from varanda.core.database import Base, CondoEntity


class ReportReason(StrEnum):
    OFFENSIVE = "offensive"
    SPAM = "spam"
    PRIVACY = "privacy"
    OTHER = "other"


class Post(CondoEntity):
    """A post or a notice. Its counters change only while the row is locked."""

    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "condo_id", "pinned", "created_at", "id"),
        Index(None, "condo_id", "created_at", postgresql_where=text("urgent")),
    )

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    title: Mapped[str] = mapped_column(server_default="")
    text: Mapped[str]
    photo_ids: Mapped[list[UUID]] = mapped_column(server_default="{}")
    is_notice: Mapped[bool] = mapped_column(server_default="false")
    pinned: Mapped[bool] = mapped_column(server_default="false")
    urgent: Mapped[bool] = mapped_column(server_default="false")
    poll_options: Mapped[list[str]] = mapped_column(server_default="{}")
    vote_counts: Mapped[list[int]] = mapped_column(server_default="{}")
    like_count: Mapped[int] = mapped_column(server_default="0")
    comment_count: Mapped[int] = mapped_column(server_default="0")
    read_count: Mapped[int] = mapped_column(server_default="0")
    reminded_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]


class Reaction(Base):
    """What one user did with one post: like, poll vote and read mark. The feed joins it once."""

    __tablename__ = "post_reactions"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    is_liked: Mapped[bool] = mapped_column(default=False)
    vote_index: Mapped[int | None]
    read_at: Mapped[datetime | None]


class Comment(CondoEntity):
    __tablename__ = "post_comments"
    __table_args__ = (Index(None, "post_id", "created_at", "id"),)

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str]
    deleted_at: Mapped[datetime | None]


class PostReport(Base):
    """An open report. It is deleted when a manager keeps or removes the post."""

    __tablename__ = "post_reports"

    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    reason: Mapped[ReportReason]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
