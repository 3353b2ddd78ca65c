"""Notices: publication, read marks and reminders."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from varanda.core.clock import get_now
from varanda.core.database import get_row, insert_row, session
from varanda.core.errors import ConflictError, NotFoundError
from varanda.core.i18n import Text
from varanda.feed.models import Post, Reaction
from varanda.feed.posts import get_post_path, get_reaction, lock_live_post
from varanda.feed.schemas import NoticeBroadcast, NoticeInput, NoticeReach
from varanda.files.service import require_own_files
from varanda.identity.access import MANAGERS
from varanda.identity.callers import Caller, Member
from varanda.identity.directory import IS_ACTIVE, list_member_ids
from varanda.identity.models import Membership, Role, Unit
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_users

PREVIEW_LENGTH = 160
REMINDER_INTERVAL = timedelta(hours=1)
AUDIENCE_ROLES = (Role.RESIDENT, Role.MANAGER, Role.CONCIERGE)
URGENT_TITLE = Text("Urgent: {title}", "Urgente: {title}")
REMINDER_TITLE = Text("Reminder: {title}", "Lembrete: {title}")


def list_unread_user_ids(notice: Post) -> set[UUID]:
    reader_ids = session.scalars(
        select(Reaction.user_id).where(Reaction.post_id == notice.id, Reaction.read_at.is_not(None))
    )
    return list_member_ids(notice.condo_id, AUDIENCE_ROLES) - {notice.author_id, *reader_ids}


def notify_unread_members(notice: Post, title: Text) -> None:
    preview = notice.text[:PREVIEW_LENGTH] + ("…" if len(notice.text) > PREVIEW_LENGTH else "")
    topic = Topic.URGENT_NOTICES if notice.urgent else Topic.NOTICES
    content = NotificationContent(
        topic, notice.condo_id, title, Text.verbatim(preview), get_post_path(notice.id)
    )
    notify_users(list_unread_user_ids(notice), content)


def publish_notice(manager: Member, details: NoticeInput) -> Post:
    require_own_files(manager.user_id, details.photo_ids)
    fields = details.model_dump(by_alias=False, include=set(NoticeInput.model_fields))
    notice = insert_row(
        Post(condo_id=manager.condo_id, author_id=manager.user_id, is_notice=True, **fields)
    )
    title = (
        URGENT_TITLE.format(title=notice.title) if notice.urgent else Text.verbatim(notice.title)
    )
    notify_unread_members(notice, title)
    return notice


def broadcast_notice(caller: Caller, details: NoticeBroadcast) -> list[UUID]:
    """Publish in every condo of `condoIds`, or in none unless the caller manages all."""
    managers = [
        MANAGERS.authorize_scope(caller.session_id, condo_id)
        for condo_id in dict.fromkeys(details.condo_ids)
    ]
    return [publish_notice(manager, details).id for manager in managers]


def require_notice(post: Post) -> Post:
    if not post.is_notice:
        raise NotFoundError(f"Post {post.id} is not a notice")
    return post


def mark_read(member: Member, post_id: UUID) -> None:
    notice = require_notice(lock_live_post(post_id))
    reaction = get_reaction(notice, member.user_id)
    if reaction.read_at is None and member.user_id != notice.author_id:
        reaction.read_at = get_now()
        notice.read_count += 1


def set_pinned(post_id: UUID, *, pinned: bool) -> None:
    require_notice(lock_live_post(post_id)).pinned = pinned


def get_reach(post_id: UUID) -> NoticeReach:
    notice = require_notice(get_row(Post, post_id))
    is_unread = Reaction.read_at.is_(None) & (Membership.user_id != notice.author_id)
    unread_units = session.scalars(
        select(Unit.label)
        .join_from(Unit, Membership)
        .outerjoin(
            Reaction, (Reaction.post_id == post_id) & (Reaction.user_id == Membership.user_id)
        )
        .where(Membership.condo_id == notice.condo_id, IS_ACTIVE)
        .group_by(Unit.id)
        .having(func.bool_and(is_unread))
        .order_by(Unit.position)
    )
    return NoticeReach(
        read_count=notice.read_count,
        unread_count=len(list_unread_user_ids(notice)),
        unread_units=list(unread_units),
        reminded_at=notice.reminded_at,
    )


def send_reminder(post_id: UUID) -> None:
    notice = require_notice(lock_live_post(post_id))
    if notice.reminded_at and get_now() < notice.reminded_at + REMINDER_INTERVAL:
        message = f"Notice {post_id} had a reminder within {REMINDER_INTERVAL}"
        raise ConflictError("notice_reminded_recently", message)
    notice.reminded_at = get_now()
    notify_unread_members(notice, REMINDER_TITLE.format(title=notice.title))
