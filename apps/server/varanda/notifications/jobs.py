"""Drains the notification outbox. Delivery is at least once."""

import logging
from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from sqlalchemy import Row, delete, exists, select, update

from varanda.adapters.registry import get_adapters
from varanda.core.clock import get_now
from varanda.core.database import commit, session
from varanda.core.jobs import job
from varanda.identity.models import User
from varanda.notifications.models import Device, MutedTopic, Notification
from varanda.notifications.schemas import NotificationEvent
from varanda.realtime.server import emit_to_users

logger = logging.getLogger(__name__)

BATCH_SIZE = 100
# A claimed batch becomes due again after this long, which covers a crash during delivery.
LEASE = timedelta(minutes=5)
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(hours=1)


def claim_due_notifications() -> Sequence[Row[Any]]:
    now = get_now()
    due_ids = session.scalars(
        select(Notification.id)
        .where(Notification.next_attempt_at <= now)
        .order_by(Notification.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    if not due_ids:
        return []
    session.execute(
        update(Notification)
        .where(Notification.id.in_(due_ids))
        .values(next_attempt_at=now + LEASE, attempt_count=Notification.attempt_count + 1)
    )
    is_muted = exists().where(
        MutedTopic.user_id == Notification.user_id, MutedTopic.topic == Notification.topic
    )
    return session.execute(
        select(Notification.__table__, User.language, is_muted.label("is_muted"))
        .join(User, User.id == Notification.user_id)
        .where(Notification.id.in_(due_ids))
        .order_by(Notification.created_at, Notification.id)
    ).all()


def emit_inbox_events(rows: Sequence[Row[Any]]) -> None:
    user_ids_by_topic = defaultdict(set)
    for row in rows:
        user_ids_by_topic[row.topic].add(row.user_id)
    for topic, user_ids in user_ids_by_topic.items():
        emit_to_users(user_ids, "notification", NotificationEvent(topic=topic))


def send_push(row: Row[Any]) -> bool:
    """Return False if the push has to be retried."""
    sender = get_adapters().push
    if sender is None or row.is_muted:
        return True
    data = {"notificationId": str(row.id), "topic": row.topic, "path": row.path}
    if row.condo_id:
        data["condoId"] = str(row.condo_id)
    try:
        sender.send(row.user_id, row.title[row.language], row.body[row.language], data)
    except Exception:
        logger.exception("PushSender.send failed for notification %s", row.id)
        return False
    return True


def get_retry_delay(attempt_count: int) -> timedelta:
    delay: timedelta = FIRST_RETRY_DELAY * 2 ** min(attempt_count - 1, 20)
    return min(delay, MAX_RETRY_DELAY)


@job(every=timedelta(seconds=1))
def deliver_notifications() -> None:
    while rows := claim_due_notifications():
        emit_inbox_events(rows)
        commit()  # Hold no row lock while the push sender is called.
        failed_rows = [row for row in rows if not send_push(row)]
        session.execute(
            update(Notification)
            .where(Notification.id.in_([row.id for row in rows]))
            .values(next_attempt_at=None)
        )
        for row in failed_rows:
            session.execute(
                update(Notification)
                .where(Notification.id == row.id)
                .values(next_attempt_at=get_now() + get_retry_delay(row.attempt_count))
            )
        commit()


@job(every=timedelta(seconds=5))
def unregister_signed_out_devices() -> None:
    is_signed_out = Device.session_id.is_(None)
    for token in session.scalars(select(Device.push_token).where(is_signed_out)).all():
        commit()
        if sender := get_adapters().push:
            sender.unregister(token)
        session.execute(delete(Device).where(Device.push_token == token, is_signed_out))
