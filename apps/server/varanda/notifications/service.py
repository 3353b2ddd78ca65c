"""Writes notifications in the transaction that causes them. `jobs.py` delivers them."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass
from uuid import UUID

from varanda.core.clock import get_now
from varanda.core.database import insert_rows
from varanda.core.i18n import Text
from varanda.notifications.models import Notification, Topic


@dataclass(frozen=True)
class NotificationContent:
    topic: Topic
    condo_id: UUID | None
    title: Text
    body: Text
    path: str


def notify_each(deliveries: Iterable[tuple[UUID, NotificationContent]]) -> None:
    """Enqueue a notification for each user id, in one bulk insert."""
    now = get_now()
    rows = [
        {"user_id": user_id, "next_attempt_at": now, **vars(content)}
        for user_id, content in deliveries
    ]
    insert_rows(Notification, rows)


def notify_users(user_ids: Collection[UUID], content: NotificationContent) -> None:
    notify_each((user_id, content) for user_id in user_ids)
