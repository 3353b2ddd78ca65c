"""Which devices receive a user's pushes, and for which topics."""

import logging
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from varanda.adapters.registry import get_adapters
from varanda.core.database import commit, insert_rows, lock_row, session
from varanda.core.errors import UnavailableError
from varanda.identity.callers import Caller
from varanda.identity.models import User
from varanda.notifications.models import Device, MutedTopic
from varanda.notifications.schemas import DeviceInput, NotificationSettings

logger = logging.getLogger(__name__)


def register_device(caller: Caller, device: DeviceInput) -> None:
    owner = {
        "user_id": caller.user_id,
        "session_id": caller.session_id,
        "platform": device.platform,
    }
    session.execute(
        insert(Device)
        .values(push_token=device.push_token, **owner)
        .on_conflict_do_update(index_elements=[Device.push_token], set_=owner)
    )
    commit()  # Hold no row lock while the push sender is called.
    if sender := get_adapters().push:
        try:
            sender.register(caller.user_id, device.push_token, device.platform)
        except Exception as error:
            logger.exception("PushSender.register failed for user %s", caller.user_id)
            raise UnavailableError("unavailable", "The push sender is unavailable") from error


def get_notification_settings(user_id: UUID) -> NotificationSettings:
    topics = session.scalars(select(MutedTopic.topic).where(MutedTopic.user_id == user_id))
    return NotificationSettings(muted_topics=sorted(topics))


def set_notification_settings(user_id: UUID, settings: NotificationSettings) -> None:
    lock_row(User, user_id)
    session.execute(delete(MutedTopic).where(MutedTopic.user_id == user_id))
    insert_rows(MutedTopic, [{"user_id": user_id, "topic": t} for t in set(settings.muted_topics)])
