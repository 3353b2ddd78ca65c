from uuid import UUID

from sqlalchemy import delete, func, select, update

from varanda.core.clock import get_now
from varanda.core.database import session
from varanda.core.pagination import Page, PageQuery, fetch_page
from varanda.identity.callers import Caller
from varanda.identity.models import Membership
from varanda.notifications.models import Notification
from varanda.notifications.schemas import InboxItem


def list_inbox(caller: Caller, query: PageQuery) -> Page[InboxItem]:
    statement = select(
        Notification.id,
        Notification.created_at,
        Notification.condo_id,
        Notification.topic,
        Notification.title[caller.language.value].astext.label("title"),
        Notification.body[caller.language.value].astext.label("body"),
        Notification.path,
        Notification.read_at,
    ).where(Notification.user_id == caller.user_id)
    return fetch_page(statement, InboxItem, query, (Notification.created_at, Notification.id))


def count_unread(user_id: UUID) -> int:
    statement = select(func.count()).where(
        Notification.user_id == user_id, Notification.read_at.is_(None)
    )
    return session.execute(statement).scalar_one()


def mark_read(user_id: UUID, notification_id: UUID | None = None) -> None:
    """Mark one notification of `user_id` read, or all of them if `notification_id` is None."""
    statement = update(Notification).where(
        Notification.user_id == user_id, Notification.read_at.is_(None)
    )
    if notification_id:
        statement = statement.where(Notification.id == notification_id)
    session.execute(statement.values(read_at=get_now()))


def clear_condo_notifications(user_id: UUID, condo_id: UUID) -> None:
    session.execute(
        delete(Notification).where(
            Notification.user_id == user_id, Notification.condo_id == condo_id
        )
    )


def retract_notifications(condo_id: UUID, path: str) -> None:
    """Delete the notifications that open `path`, because they quote content that was removed."""
    # Notifications are indexed by user, not by path.
    user_ids = select(Membership.user_id).where(Membership.condo_id == condo_id)
    session.execute(
        delete(Notification).where(Notification.user_id.in_(user_ids), Notification.path == path)
    )
