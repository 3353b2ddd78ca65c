from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from varanda.core.pagination import PageQuery
from varanda.core.schemas import Name, Note, Schema
from varanda.files.schemas import FileIds, Person, Photo
from varanda.maintenance.models import RequestCategory, RequestEventKind, RequestStatus
from varanda.spending.schemas import ExpenseLine


class MapPin(Schema):
    latitude: float = Field(ge=-90, le=90)
    longitude: float = Field(ge=-180, le=180)


class RequestInput(Schema):
    category: RequestCategory
    text: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000)]
    location: Name
    # Makes the request private to this unit and the managers.
    unit_id: UUID | None = None
    photo_ids: FileIds = Field(default_factory=list)
    pin: MapPin | None = None


class RequestQuery(PageQuery):
    status: RequestStatus | None = None
    mine: bool = False
    # Lists the unresolved common-area requests that a new one of this category could duplicate.
    similar_to: RequestCategory | None = None


class RequestSummary(Schema):
    id: UUID
    created_at: datetime
    category: RequestCategory
    location: str
    unit_label: str | None
    status: RequestStatus
    supporter_count: int
    comment_count: int


class RequestLine(RequestSummary):
    excerpt: str
    photo: Photo | None


class RequestEventLine(Schema):
    id: UUID
    created_at: datetime
    kind: RequestEventKind
    actor: Person | None
    status: RequestStatus | None
    text: str | None
    assignee: Person | None


class RequestDetail(RequestSummary):
    text: str
    photos: list[Photo]
    pin: MapPin | None
    author: Person
    assignee: Person | None
    updated_at: datetime
    auto_close_at: datetime | None
    is_supported: bool
    can_support: bool
    # The statuses to which the caller may move the request.
    next_statuses: list[RequestStatus]
    expenses: list[ExpenseLine]


class RequestCounts(Schema):
    open_count: int
    in_progress_count: int
    resolved_count: int


class RequestMapCenter(Schema):
    pin: MapPin | None


class RequestStatusChange(Schema):
    status: RequestStatus
    note: Note | None = None


class RequestAssignment(Schema):
    assignee_id: UUID | None


class RequestCommentInput(Schema):
    text: Note
