"""Writes notifications in the transaction that causes them. `jobs.py` delivers them."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import func, insert, literal, select
from uuid_utils.compat import uuid7

from varanda.core.clock import get_now
from varanda.core.database import UUID_ARRAY, insert_rows, session
from varanda.core.i18n import Text
from varanda.notifications.models import Notification, Topic


@dataclass(frozen=True)
class NotificationContent:
    topic: Topic
    condo_id: UUID | None
    title: Text
    body: Text
    path: str


def build_columns(content: NotificationContent, now: datetime) -> dict[str, Any]:
    return {
        "condo_id": content.condo_id,
        "topic": content.topic,
        "title": content.title.to_json(),
        "body": content.body.to_json(),
        "path": content.path,
        "created_at": now,
        "next_attempt_at": now,
    }


def notify_users(user_ids: Collection[UUID], content: NotificationContent) -> None:
    """Enqueue one notification for many users. Its content is sent to PostgreSQL once."""
    if not user_ids:
        return
    columns = Notification.__table__.c
    values = {
        "id": func.unnest(literal([uuid7() for _ in user_ids], UUID_ARRAY)),
        "user_id": func.unnest(literal(list(user_ids), UUID_ARRAY)),
        **{
            name: literal(value, columns[name].type)
            for name, value in build_columns(content, get_now()).items()
        },
    }
    session.execute(insert(Notification).from_select(list(values), select(*values.values())))


def notify_each(deliveries: Iterable[tuple[UUID, NotificationContent]]) -> None:
    """Enqueue a different notification for each user id, in one bulk insert."""
    now = get_now()
    rows = [{"user_id": user_id, **build_columns(content, now)} for user_id, content in deliveries]
    insert_rows(Notification, rows)
