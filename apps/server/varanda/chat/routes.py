from uuid import UUID

from varanda.chat import queries, threads
from varanda.chat.schemas import (
    ChatContact,
    ChatMessage,
    DirectThreadInput,
    ThreadBlockInput,
    ThreadDetail,
    ThreadLine,
    UnreadMessages,
)
from varanda.core.pagination import Page, PageQuery, SearchQuery
from varanda.core.routing import route
from varanda.identity.access import MEMBERS, SIGNED_IN
from varanda.identity.callers import Caller, Member


@route("GET", "/condos/<uuid:condo_id>/contacts", MEMBERS)
def list_chat_contacts(member: Member, query: SearchQuery) -> Page[ChatContact]:
    return queries.list_contacts(member, query)


@route("GET", "/threads", SIGNED_IN)
def list_threads(caller: Caller, query: PageQuery) -> Page[ThreadLine]:
    return queries.list_threads(caller.user_id, query)


@route("POST", "/threads", SIGNED_IN)
def open_direct_thread(caller: Caller, body: DirectThreadInput) -> ThreadDetail:
    """Return the caller's direct thread with `userId`, creating it on first use."""
    thread_id = threads.open_direct_thread(caller.user_id, body.user_id)
    return queries.get_thread(caller.user_id, thread_id)


@route("GET", "/threads/unread", SIGNED_IN)
def count_unread_messages(caller: Caller) -> UnreadMessages:
    return UnreadMessages(count=queries.count_unread(caller.user_id))


@route("GET", "/threads/<uuid:thread_id>", SIGNED_IN)
def get_thread(caller: Caller, thread_id: UUID) -> ThreadDetail:
    return queries.get_thread(caller.user_id, thread_id)


@route("GET", "/threads/<uuid:thread_id>/messages", SIGNED_IN)
def list_messages(caller: Caller, thread_id: UUID, query: PageQuery) -> Page[ChatMessage]:
    """List messages, newest first. They are sent over the socket; see docs/socket-events.md."""
    return queries.list_messages(caller.user_id, thread_id, query)


@route("PUT", "/threads/<uuid:thread_id>/block", SIGNED_IN)
def set_thread_block(caller: Caller, thread_id: UUID, body: ThreadBlockInput) -> None:
    threads.set_blocking(caller.user_id, thread_id, is_blocking=body.is_blocking)
