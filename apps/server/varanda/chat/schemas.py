from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from varanda.core.openapi import EVENT_SCHEMAS
from varanda.core.schemas import Schema
from varanda.files.schemas import Person
from varanda.identity.models import Role
from varanda.realtime.server import ServerEvent

MessageText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000)
]


class ThreadState(StrEnum):
    OPEN = "open"
    # The caller blocks the peer.
    BLOCKED = "blocked"
    # The peer blocks the caller, the two share no condo, or the quote was declined.
    CLOSED = "closed"


class ThreadSummary(Schema):
    id: UUID
    quote_id: UUID | None
    subject: str | None
    peer: Person
    unread_count: int


class ThreadLine(ThreadSummary):
    active_at: datetime
    last_text: str | None
    last_sender_id: UUID | None


class ThreadDetail(ThreadSummary):
    state: ThreadState


class DirectThreadInput(Schema):
    user_id: UUID


class ThreadBlockInput(Schema):
    is_blocking: bool


class UnreadMessages(Schema):
    count: int


class ChatContact(Person):
    unit_label: str | None
    role: Role


class ChatMessage(ServerEvent):
    """A row of the history, and the payload of the server's `message` event."""

    id: UUID
    thread_id: UUID
    sender_id: UUID
    client_id: UUID
    sequence: int
    text: str
    sent_at: datetime


class TypingEvent(ServerEvent):
    thread_id: UUID
    user_id: UUID


class UnreadEvent(ServerEvent):
    thread_id: UUID
    count: int


class EventError(Schema):
    code: str
    message: str


class ChatAcknowledgement(ServerEvent):
    """Answers a client event. `join` sets `lastSequence`, and `message` sets `message`."""

    error: EventError | None = None
    last_sequence: int | None = None
    message: ChatMessage | None = None


class ThreadPayload(Schema):
    """The payload of the client's `join` and `typing` events."""

    thread_id: UUID


class MessagePayload(ThreadPayload):
    """The client's `message` event. A repeated `clientId` returns the stored message."""

    text: MessageText
    client_id: UUID = Field(default_factory=uuid4)


class ReceiptPayload(ThreadPayload):
    """The client's `read` and `delivered` events. `sequence` defaults to the last message."""

    sequence: int | None = Field(None, strict=True, ge=0)


EVENT_SCHEMAS.extend(
    (schema, "validation") for schema in (ThreadPayload, MessagePayload, ReceiptPayload)
)
