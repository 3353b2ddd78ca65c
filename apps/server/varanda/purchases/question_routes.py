from uuid import UUID

from varanda.core.pagination import Page, PageQuery
from varanda.core.routing import route
from varanda.identity.access import MANAGERS, MEMBERS
from varanda.identity.callers import Member
from varanda.purchases import questions
from varanda.purchases.models import GroupPurchase, PurchaseQuestion
from varanda.purchases.schemas import PurchaseQuestionLine, PurchaseTextInput

LIST_PATH = "/group-purchases/<uuid:purchase_id>/questions"
PATH = "/purchase-questions/<uuid:question_id>"


@route("GET", LIST_PATH, MEMBERS.of(GroupPurchase))
def list_purchase_questions(purchase_id: UUID, query: PageQuery) -> Page[PurchaseQuestionLine]:
    return questions.list_questions(purchase_id, query)


@route("POST", LIST_PATH, MEMBERS.of(GroupPurchase), status=201)
def ask_purchase_question(
    member: Member, purchase_id: UUID, body: PurchaseTextInput
) -> PurchaseQuestionLine:
    return questions.ask_question(member, purchase_id, body.text)


@route("PUT", f"{PATH}/answer", MANAGERS.of(PurchaseQuestion))
def answer_purchase_question(member: Member, question_id: UUID, body: PurchaseTextInput) -> None:
    questions.answer_question(member, question_id, body.text)


@route("DELETE", PATH, MEMBERS.of(PurchaseQuestion))
def delete_purchase_question(member: Member, question_id: UUID) -> None:
    """Delete a question, as its author or a manager."""
    questions.delete_question(member, question_id)
