from uuid import UUID

from varanda.core.pagination import Items
from varanda.core.routing import route
from varanda.feed import notices, queries
from varanda.feed.models import Post
from varanda.feed.schemas import (
    BroadcastResult,
    FeedPost,
    NoticeBroadcast,
    NoticeReach,
    PinInput,
)
from varanda.identity.access import MANAGERS, MEMBERS, SIGNED_IN
from varanda.identity.callers import Caller, Member


@route("POST", "/notice-broadcasts", SIGNED_IN, status=201)
def broadcast_notice(caller: Caller, body: NoticeBroadcast) -> BroadcastResult:
    """Publish one notice in one or more condos, each of which the caller manages."""
    return BroadcastResult(post_ids=notices.broadcast_notice(caller, body))


@route("GET", "/condos/<uuid:condo_id>/urgent-notices", MEMBERS)
def list_urgent_notices(member: Member) -> Items[FeedPost]:
    """The latest three urgent notices."""
    return Items(items=queries.list_urgent_notices(member))


@route("POST", "/posts/<uuid:post_id>/read", MEMBERS.of(Post))
def mark_notice_read(member: Member, post_id: UUID) -> None:
    notices.mark_read(member, post_id)


@route("PUT", "/posts/<uuid:post_id>/pin", MANAGERS.of(Post))
def set_notice_pin(post_id: UUID, body: PinInput) -> None:
    notices.set_pinned(post_id, pinned=body.pinned)


@route("GET", "/posts/<uuid:post_id>/reach", MANAGERS.of(Post))
def get_notice_reach(post_id: UUID) -> NoticeReach:
    return notices.get_reach(post_id)


@route("POST", "/posts/<uuid:post_id>/reminders", MANAGERS.of(Post))
def send_notice_reminder(post_id: UUID) -> None:
    notices.send_reminder(post_id)
