"""Residents' questions about an expense. Every member sees them and their answers."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from varanda.core.database import fetch_all, get_columns, get_row, lock_row, session
from varanda.core.errors import ConflictError
from varanda.core.i18n import Text
from varanda.files.schemas import select_person
from varanda.identity.callers import Member
from varanda.identity.directory import list_manager_ids, list_member_ids
from varanda.identity.models import User
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_users
from varanda.spending import texts
from varanda.spending.models import Expense, ExpenseQuestion
from varanda.spending.schemas import ExpenseQuestionLine

MAX_QUESTION_COUNT = 100


def list_questions(expense_id: UUID) -> list[ExpenseQuestionLine]:
    answerer = aliased(User)
    statement = (
        select(
            *get_columns(ExpenseQuestion, ExpenseQuestionLine),
            select_person("author"),
            select_person("answerer", answerer),
        )
        .join_from(ExpenseQuestion, User, User.id == ExpenseQuestion.author_id)
        .outerjoin(answerer, answerer.id == ExpenseQuestion.answered_by)
        .where(ExpenseQuestion.expense_id == expense_id)
        .order_by(ExpenseQuestion.id)
    )
    return fetch_all(statement, ExpenseQuestionLine)


def build_notification(expense: Expense, title: Text, body: str) -> NotificationContent:
    return NotificationContent(
        Topic.SPENDING,
        expense.condo_id,
        title.format(expense=expense.description),
        Text.verbatim(body),
        f"/expenses/{expense.id}",
    )


def ask_question(member: Member, expense_id: UUID, text: str) -> None:
    expense = lock_row(Expense, expense_id)
    count_statement = select(func.count()).where(ExpenseQuestion.expense_id == expense_id)
    if session.scalars(count_statement).one() >= MAX_QUESTION_COUNT:
        message = f"Expense {expense_id} has {MAX_QUESTION_COUNT} questions"
        raise ConflictError("too_many_expense_questions", message)
    session.add(
        ExpenseQuestion(
            condo_id=member.condo_id, expense_id=expense_id, author_id=member.user_id, text=text
        )
    )
    recipient_ids = list_manager_ids(member.condo_id) - {member.user_id}
    notify_users(recipient_ids, build_notification(expense, texts.QUESTION_TITLE, text))


def answer_question(member: Member, question_id: UUID, answer: str) -> None:
    question = lock_row(ExpenseQuestion, question_id)
    if question.answer is not None:
        raise ConflictError("expense_question_answered", f"Question {question_id} has an answer")
    question.answer, question.answered_by = answer, member.user_id
    expense = get_row(Expense, question.expense_id)
    recipient_ids = {question.author_id} & list_member_ids(member.condo_id)
    notify_users(recipient_ids, build_notification(expense, texts.ANSWER_TITLE, answer))
