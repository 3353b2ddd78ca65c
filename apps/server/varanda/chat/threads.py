"""Creates threads and decides who may use them."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from varanda.chat.models import Thread, ThreadMember
from varanda.chat.schemas import ThreadState
from varanda.core.clock import get_now
from varanda.core.database import insert_row, insert_rows, lock_row, session
from varanda.core.errors import ConflictError, NotFoundError
from varanda.identity.directory import IS_ACTIVE
from varanda.identity.models import Membership, MembershipStatus

MAX_SUBJECT_LENGTH = 80
PEER_MEMBERSHIP = aliased(Membership)


@dataclass(frozen=True)
class Participation:
    """A thread with the caller's row and the peer's row."""

    thread: Thread
    own: ThreadMember
    peer: ThreadMember


def load_participation(user_id: UUID, thread_id: UUID, *, lock: bool = False) -> Participation:
    is_member = exists().where(ThreadMember.thread_id == Thread.id, ThreadMember.user_id == user_id)
    thread = session.scalar(select(Thread).where(Thread.id == thread_id, is_member))
    if thread is None:
        raise NotFoundError(f"Thread {thread_id} does not exist")
    if lock:
        lock_row(Thread, thread_id)
    statement = select(ThreadMember).where(ThreadMember.thread_id == thread_id)
    peer, own = session.scalars(statement.order_by(ThreadMember.user_id == user_id))
    return Participation(thread, own, peer)


def has_shared_condo(user_id: UUID, peer_id: UUID) -> bool:
    condition = exists().where(
        Membership.user_id == user_id,
        IS_ACTIVE,
        PEER_MEMBERSHIP.condo_id == Membership.condo_id,
        PEER_MEMBERSHIP.user_id == peer_id,
        PEER_MEMBERSHIP.status == MembershipStatus.ACTIVE,
    )
    return session.scalars(select(condition)).one()


def get_thread_state(participation: Participation) -> ThreadState:
    thread, own, peer = participation.thread, participation.own, participation.peer
    if own.is_blocking:
        return ThreadState.BLOCKED
    is_closed = thread.is_closed or peer.is_blocking
    if is_closed or (thread.direct_key and not has_shared_condo(own.user_id, peer.user_id)):
        return ThreadState.CLOSED
    return ThreadState.OPEN


def require_open_thread(participation: Participation) -> None:
    state = get_thread_state(participation)
    if state != ThreadState.OPEN:
        raise ConflictError("thread_closed", f"Thread {participation.thread.id} is {state}")


def insert_members(
    thread_id: UUID, user_ids: tuple[UUID, UUID], active_at: datetime | None
) -> None:
    rows = [
        {"thread_id": thread_id, "user_id": user_id, "peer_id": peer_id, "active_at": active_at}
        for user_id, peer_id in (user_ids, user_ids[::-1])
    ]
    insert_rows(ThreadMember, rows)


def open_direct_thread(user_id: UUID, peer_id: UUID) -> UUID:
    """Return the id of the pair's thread, which is created on first use."""
    if user_id == peer_id or not has_shared_condo(user_id, peer_id):
        raise NotFoundError(f"User {peer_id} is not another member of the caller's condos")
    key = ":".join(sorted((str(user_id), str(peer_id))))
    statement = insert(Thread).values(direct_key=key).on_conflict_do_nothing()
    if thread_id := session.scalar(statement.returning(Thread.id)):
        insert_members(thread_id, (user_id, peer_id), None)
    return session.scalars(select(Thread.id).where(Thread.direct_key == key)).one()


def create_quote_thread(quote_id: UUID, user_ids: tuple[UUID, UUID], text: str) -> None:
    subject = " ".join(text.split())[:MAX_SUBJECT_LENGTH]
    thread = insert_row(Thread(quote_id=quote_id, subject=subject))
    insert_members(thread.id, user_ids, get_now())


def close_quote_thread(quote_id: UUID) -> None:
    session.execute(update(Thread).where(Thread.quote_id == quote_id).values(is_closed=True))


def erase_quote_subjects(quote_ids: Collection[UUID]) -> None:
    session.execute(update(Thread).where(Thread.quote_id.in_(quote_ids)).values(subject=None))


def set_blocking(user_id: UUID, thread_id: UUID, *, is_blocking: bool) -> None:
    participation = load_participation(user_id, thread_id, lock=True)
    if participation.thread.quote_id:
        raise ConflictError("thread_not_direct", f"Thread {thread_id} belongs to a quote")
    participation.own.is_blocking = is_blocking
