from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from varanda.core.database import AnySelect, fetch_one, get_columns, insert_row, session
from varanda.core.errors import ConflictError
from varanda.core.i18n import Text
from varanda.core.pagination import Page, PageQuery, fetch_page
from varanda.files.schemas import select_person
from varanda.identity.callers import Member
from varanda.identity.directory import list_manager_ids, list_member_ids
from varanda.identity.models import User
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_users
from varanda.savings import texts
from varanda.savings.locking import lock_condo_row
from varanda.savings.models import IdeaStatus, IdeaSupport, SavingIdea
from varanda.savings.schemas import IdeaInput, IdeaLine


def select_ideas(member: Member) -> AnySelect:
    is_support = IdeaSupport.idea_id == SavingIdea.id
    return (
        select(
            *get_columns(SavingIdea, IdeaLine),
            select_person("author"),
            select(func.count()).where(is_support).label("support_count"),
            exists().where(is_support, IdeaSupport.user_id == member.user_id).label("is_supported"),
        )
        .join_from(SavingIdea, User)
        .where(SavingIdea.condo_id == member.condo_id)
    )


def list_ideas(member: Member, query: PageQuery) -> Page[IdeaLine]:
    return fetch_page(select_ideas(member), IdeaLine, query, (SavingIdea.id,))


def build_notification(idea: SavingIdea, title: Text) -> NotificationContent:
    body = Text.verbatim(idea.title)
    return NotificationContent(Topic.SPENDING, idea.condo_id, title, body, "/savings/ideas")


def propose_idea(member: Member, details: IdeaInput) -> IdeaLine:
    idea = insert_row(
        SavingIdea(condo_id=member.condo_id, author_id=member.user_id, **dict(details))
    )
    set_support(member, idea.id, is_supported=True)
    manager_ids = list_manager_ids(member.condo_id) - {member.user_id}
    notify_users(manager_ids, build_notification(idea, texts.IDEA_PROPOSED))
    return fetch_one(select_ideas(member).where(SavingIdea.id == idea.id), IdeaLine)


def set_support(member: Member, idea_id: UUID, *, is_supported: bool) -> None:
    key = {"idea_id": idea_id, "user_id": member.user_id}
    if is_supported:
        session.execute(insert(IdeaSupport).values(key).on_conflict_do_nothing())
    else:
        session.execute(delete(IdeaSupport).filter_by(**key))


def decide_idea(member: Member, idea_id: UUID, status: IdeaStatus) -> SavingIdea:
    idea = lock_condo_row(member, SavingIdea, idea_id)
    if idea.status != IdeaStatus.PROPOSED:
        raise ConflictError("idea_decided", f"SavingIdea {idea_id} is {idea.status}")
    idea.status = status
    title = texts.IDEA_ADOPTED if status == IdeaStatus.ADOPTED else texts.IDEA_DECLINED
    notify_users(
        {idea.author_id} & list_member_ids(member.condo_id), build_notification(idea, title)
    )
    return idea


def decline_idea(member: Member, idea_id: UUID, note: str) -> None:
    decide_idea(member, idea_id, IdeaStatus.DECLINED).decision_note = note
