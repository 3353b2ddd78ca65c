from uuid import UUID

from sqlalchemy import exists, func, select, tuple_
from sqlalchemy.orm import aliased

from varanda.chat.models import Message, Thread, ThreadMember
from varanda.chat.schemas import ChatContact, ChatMessage, ThreadDetail, ThreadLine
from varanda.chat.threads import get_thread_state, load_participation
from varanda.core.database import get_columns, session
from varanda.core.pagination import Page, PageQuery, SearchQuery, fetch_page
from varanda.core.search import match_search
from varanda.files.schemas import select_person
from varanda.identity.callers import Member
from varanda.identity.directory import IS_ACTIVE, select_unit_label
from varanda.identity.models import Membership, MembershipStatus, User

EXCERPT_LENGTH = 120
MESSAGE_LINES = select(*get_columns(Message, ChatMessage), Message.created_at.label("sent_at"))
THREAD_SUMMARIES = (
    select(
        Thread.id, Thread.quote_id, Thread.subject, ThreadMember.unread_count, select_person("peer")
    )
    .join_from(ThreadMember, Thread)
    .join(User, User.id == ThreadMember.peer_id)
)
THREAD_LINES = THREAD_SUMMARIES.add_columns(
    ThreadMember.active_at,
    func.left(Message.text, EXCERPT_LENGTH).label("last_text"),
    Message.sender_id.label("last_sender_id"),
).outerjoin(Message, (Message.thread_id == Thread.id) & (Message.sequence == Thread.last_sequence))


def list_threads(user_id: UUID, query: PageQuery) -> Page[ThreadLine]:
    statement = THREAD_LINES.where(
        ThreadMember.user_id == user_id, ThreadMember.active_at.is_not(None)
    )
    order_by = (ThreadMember.active_at, ThreadMember.thread_id)
    return fetch_page(statement, ThreadLine, query, order_by)


def get_thread(user_id: UUID, thread_id: UUID) -> ThreadDetail:
    state = get_thread_state(load_participation(user_id, thread_id))
    statement = THREAD_SUMMARIES.where(Thread.id == thread_id, ThreadMember.user_id == user_id)
    return ThreadDetail(**session.execute(statement).one()._asdict(), state=state)


def list_messages(user_id: UUID, thread_id: UUID, query: PageQuery) -> Page[ChatMessage]:
    load_participation(user_id, thread_id)
    statement = MESSAGE_LINES.where(Message.thread_id == thread_id)
    return fetch_page(statement, ChatMessage, query, (Message.sequence,))


def count_unread(user_id: UUID) -> int:
    statement = select(func.sum(ThreadMember.unread_count)).where(
        ThreadMember.user_id == user_id, ThreadMember.unread_count > 0
    )
    return session.scalar(statement) or 0


def list_contacts(member: Member, query: SearchQuery) -> Page[ChatContact]:
    """List the condo's other active members, staff first."""
    other = aliased(Membership)
    # A user with several memberships is listed once, under the role that ranks first.
    is_superseded = exists().where(
        other.user_id == Membership.user_id,
        other.condo_id == Membership.condo_id,
        other.status == MembershipStatus.ACTIVE,
        tuple_(other.role_rank, other.id) < tuple_(Membership.role_rank, Membership.id),
    )
    unit_label = select_unit_label(User.id, member.condo_id)
    statement = (
        select(User.id, User.name, User.photo_id.label("photo"), unit_label, Membership.role)
        .join_from(Membership, User, User.id == Membership.user_id)
        .where(Membership.condo_id == member.condo_id, IS_ACTIVE, User.id != member.user_id)
        .where(~is_superseded, match_search(query.search, User.name, unit_label))
    )
    order_by = (Membership.role_rank, Membership.name_key, Membership.id)
    return fetch_page(statement, ChatContact, query, order_by, descending=False)
