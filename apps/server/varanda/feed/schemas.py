from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from varanda.core.schemas import Name, Note, Schema
from varanda.feed.models import ReportReason
from varanda.files.schemas import FileIds, Person, Photo
from varanda.identity.models import Role

MAX_POLL_OPTION_COUNT = 6
MAX_BROADCAST_CONDO_COUNT = 500
PostText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=2000)]


class PostInput(Schema):
    """A poll's question is `text`."""

    text: PostText = ""
    photo_ids: FileIds = Field(default_factory=list)
    poll_options: list[Name] = Field(default_factory=list, max_length=MAX_POLL_OPTION_COUNT)

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if not self.text and (self.poll_options or not self.photo_ids):
            raise ValueError("text is required unless the post has only photoIds")
        if len(self.poll_options) == 1 or len(set(self.poll_options)) < len(self.poll_options):
            raise ValueError("pollOptions must hold at least 2 options, all different")
        return self


class NoticeInput(Schema):
    title: Name
    text: PostText = Field(min_length=1)
    photo_ids: FileIds = Field(default_factory=list)
    pinned: bool = False
    urgent: bool = False


class NoticeBroadcast(NoticeInput):
    condo_ids: list[UUID] = Field(min_length=1, max_length=MAX_BROADCAST_CONDO_COUNT)


class BroadcastResult(Schema):
    post_ids: list[UUID]


class Authored(Schema):
    """`authorRole` and `authorUnit` are null once the author has left the condo."""

    id: UUID
    created_at: datetime
    author: Person
    author_role: Role | None
    author_unit: str | None
    text: str
    deleted_at: datetime | None


class FeedPost(Authored):
    """A removed post has `deletedAt` and no content. `readCount` is null except for managers."""

    title: str
    photos: list[Photo]
    is_notice: bool
    pinned: bool
    urgent: bool
    poll_options: list[str]
    vote_counts: list[int]
    vote_index: int | None
    like_count: int
    is_liked: bool
    comment_count: int
    is_read: bool
    read_count: int | None


class ReportedPost(FeedPost):
    report_reasons: list[ReportReason]


class PostComment(Authored):
    pass


class CommentInput(Schema):
    text: Note


class LikeInput(Schema):
    is_liked: bool


class PollVoteInput(Schema):
    vote_index: int = Field(ge=0, lt=MAX_POLL_OPTION_COUNT)


class PinInput(Schema):
    pinned: bool


class PostReportInput(Schema):
    reason: ReportReason


class NoticeReach(Schema):
    """`unreadUnits` have members, none of whom has read the notice."""

    read_count: int
    unread_count: int
    unread_units: list[str]
    reminded_at: datetime | None
