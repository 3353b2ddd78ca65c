"""Members' questions about a group purchase, and the managers' answers."""

from uuid import UUID

from sqlalchemy import select

from varanda.core.database import AnySelect, get_columns, get_row, insert_row, lock_row, session
from varanda.core.errors import ForbiddenError
from varanda.core.i18n import Text
from varanda.core.pagination import Page, PageQuery, fetch_page
from varanda.files.schemas import select_person
from varanda.identity.callers import Member
from varanda.identity.directory import list_manager_ids
from varanda.identity.models import User
from varanda.purchases import audiences, texts
from varanda.purchases.models import GroupPurchase, PurchaseQuestion
from varanda.purchases.schemas import PurchaseQuestionLine


def select_questions() -> AnySelect:
    columns = get_columns(PurchaseQuestion, PurchaseQuestionLine)
    return select(*columns, select_person("author")).join_from(PurchaseQuestion, User)


def list_questions(purchase_id: UUID, query: PageQuery) -> Page[PurchaseQuestionLine]:
    statement = select_questions().where(PurchaseQuestion.purchase_id == purchase_id)
    order_by = (PurchaseQuestion.created_at, PurchaseQuestion.id)
    return fetch_page(statement, PurchaseQuestionLine, query, order_by)


def announce_message(purchase_id: UUID, user_ids: set[UUID], title: Text, text: str) -> None:
    purchase = get_row(GroupPurchase, purchase_id)
    audience = audiences.build_user_audience(purchase, user_ids, "/questions")
    audience.notify(title.format(title=purchase.title), Text.verbatim(text))
    audiences.emit_change(purchase)


def ask_question(member: Member, purchase_id: UUID, text: str) -> PurchaseQuestionLine:
    question = insert_row(
        PurchaseQuestion(
            condo_id=member.condo_id, purchase_id=purchase_id, author_id=member.user_id, text=text
        )
    )
    manager_ids = list_manager_ids(member.condo_id) - {member.user_id}
    announce_message(purchase_id, manager_ids, texts.QUESTION_ASKED, text)
    row = session.execute(select_questions().where(PurchaseQuestion.id == question.id)).one()
    return PurchaseQuestionLine.model_validate(row)


def answer_question(manager: Member, question_id: UUID, text: str) -> None:
    question = lock_row(PurchaseQuestion, question_id)
    question.answer = text
    author_ids = {question.author_id} - {manager.user_id}
    announce_message(question.purchase_id, author_ids, texts.QUESTION_ANSWERED, text)


def delete_question(member: Member, question_id: UUID) -> None:
    question = lock_row(PurchaseQuestion, question_id)
    if question.author_id != member.user_id and not member.is_manager:
        raise ForbiddenError("role_forbidden", f"Question {question_id} has another author")
    session.delete(question)
