from datetime import datetime
from uuid import UUID

from pydantic import Field, field_validator

from varanda.core.schemas import Schema
from varanda.notifications.models import DevicePlatform, Topic
from varanda.realtime.server import ServerEvent


class InboxItem(Schema):
    id: UUID
    created_at: datetime
    condo_id: UUID | None
    topic: Topic
    title: str
    body: str
    path: str
    read_at: datetime | None


class UnreadNotifications(Schema):
    count: int


class NotificationSettings(Schema):
    muted_topics: list[Topic] = Field(max_length=len(Topic))

    @field_validator("muted_topics")
    @classmethod
    def keep_urgent_notices(cls, topics: list[Topic]) -> list[Topic]:
        if Topic.URGENT_NOTICES in topics:
            raise ValueError(f"topic {Topic.URGENT_NOTICES} cannot be muted")
        return topics


class DeviceInput(Schema):
    push_token: str = Field(min_length=1, max_length=1000)
    platform: DevicePlatform


class NotificationEvent(ServerEvent):
    """Payload of `notification`: the user's inbox has a new item."""

    topic: Topic
