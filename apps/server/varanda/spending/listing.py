"""Reads expenses: the filtered list, its export, and one expense in full."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, or_, select

from varanda.core.csv_export import CsvValue, build_csv, convert_to_reais
from varanda.core.database import commit, fetch_all, fetch_one, get_columns, get_row, session
from varanda.core.months import add_months
from varanda.core.pagination import Page, fetch_page
from varanda.core.runtime import run_in_thread
from varanda.core.search import fold_text
from varanda.files.schemas import bundle_person
from varanda.files.service import list_attachments
from varanda.identity.callers import Member
from varanda.identity.models import User
from varanda.spending import texts
from varanda.spending.ledger import EXPENSE_MONTH, RECEIPT_COUNT, sum_cents
from varanda.spending.models import (
    IS_COUNTED,
    ClosedMonth,
    Expense,
    ExpenseQuestion,
    ExpenseRevision,
)
from varanda.spending.questions import list_questions
from varanda.spending.schemas import (
    ExpenseDetail,
    ExpenseFilter,
    ExpenseLine,
    ExpenseRevisionLine,
    ExpenseTotal,
    SupplierSuggestion,
)

SUGGESTION_COUNT = 4
EXPENSE_LINES = select(*get_columns(Expense, ExpenseLine), RECEIPT_COUNT.label("receipt_count"))


def build_conditions(condo_id: UUID, query: ExpenseFilter) -> list[ColumnElement[bool]]:
    conditions = [Expense.condo_id == condo_id]
    if search := fold_text(query.search):
        keys = (Expense.description_key, Expense.supplier_key)
        conditions.append(or_(*(key.contains(search, autoescape=True) for key in keys)))
    if query.from_month:
        conditions.append(Expense.date >= query.from_month)
    if query.to_month:
        conditions.append(Expense.date < add_months(query.to_month, 1))
    if query.category:
        conditions.append(Expense.category == query.category)
    if query.supplier is not None:
        conditions.append(Expense.supplier_key == fold_text(query.supplier))
    if query.fund:
        conditions.append(Expense.fund == query.fund)
    if query.without_receipt:
        conditions += [RECEIPT_COUNT == 0, IS_COUNTED]
    if query.with_open_question:
        is_open = (ExpenseQuestion.condo_id == condo_id) & ExpenseQuestion.answer.is_(None)
        conditions.append(Expense.id.in_(select(ExpenseQuestion.expense_id).where(is_open)))
    return conditions


def list_expenses(condo_id: UUID, query: ExpenseFilter) -> Page[ExpenseLine]:
    """Void expenses are listed, so that a void is as public as the expense was."""
    statement = EXPENSE_LINES.where(*build_conditions(condo_id, query))
    return fetch_page(statement, ExpenseLine, query, (Expense.date, Expense.id))


def list_counted_expenses(condo_id: UUID, query: ExpenseFilter) -> list[ExpenseLine]:
    statement = EXPENSE_LINES.where(*build_conditions(condo_id, query), IS_COUNTED)
    return fetch_all(statement.order_by(Expense.date, Expense.id), ExpenseLine)


def get_total(condo_id: UUID, query: ExpenseFilter) -> ExpenseTotal:
    statement = select(
        sum_cents(Expense.amount_cents).label("amount_cents"), func.count().label("expense_count")
    ).where(*build_conditions(condo_id, query), IS_COUNTED)
    return fetch_one(statement, ExpenseTotal)


def export_expenses(member: Member, query: ExpenseFilter) -> bytes:
    header = (texts.DATE, texts.DESCRIPTION, texts.SUPPLIER, texts.CATEGORY, texts.FUND)
    rows: list[tuple[CsvValue, ...]] = [(*header, texts.AMOUNT, texts.RECEIPTS)]
    rows += [
        (
            expense.date,
            expense.description,
            expense.supplier,
            texts.CATEGORY_NAMES[expense.category],
            texts.FUND_NAMES[expense.fund],
            convert_to_reais(expense.amount_cents),
            expense.receipt_count,
        )
        for expense in list_counted_expenses(member.condo_id, query)
    ]
    commit()
    return run_in_thread(lambda: build_csv(rows, member.language))


def list_revisions(expense_id: UUID) -> list[ExpenseRevisionLine]:
    statement = (
        select(*get_columns(ExpenseRevision, ExpenseRevisionLine), bundle_person("author"))
        .join_from(ExpenseRevision, User)
        .where(ExpenseRevision.expense_id == expense_id)
        .order_by(ExpenseRevision.id.desc())
    )
    return fetch_all(statement, ExpenseRevisionLine)


def get_expense(member: Member, expense_id: UUID) -> ExpenseDetail:
    is_locked = exists().where(
        ClosedMonth.condo_id == Expense.condo_id, ClosedMonth.month == EXPENSE_MONTH
    )
    statement = (
        select(
            *get_columns(Expense, ExpenseDetail),
            RECEIPT_COUNT.label("receipt_count"),
            Expense.next_due_on.is_not(None).label("is_recurring"),
            is_locked.label("is_locked"),
            bundle_person("author"),
        )
        .join_from(Expense, User)
        .where(Expense.id == expense_id)
    )
    expense = fetch_one(statement, ExpenseDetail)
    if member.is_manager or expense.receipt_restriction is None:
        expense.receipts = list_attachments(get_row(Expense, expense_id).receipt_file_ids)
    expense.revisions = list_revisions(expense_id)
    expense.questions = list_questions(expense_id)
    return expense


def list_last_expenses(
    condo_id: UUID, condition: ColumnElement[bool], limit: int | None = None
) -> list[SupplierSuggestion]:
    """Return the last expense of each supplier that meets `condition`."""
    rank = func.row_number().over(
        partition_by=Expense.supplier_key, order_by=(Expense.date.desc(), Expense.id.desc())
    )
    ranked = (
        select(*get_columns(Expense, SupplierSuggestion), Expense.date, rank.label("rank"))
        .where(Expense.condo_id == condo_id, Expense.supplier_key != "", IS_COUNTED, condition)
        .subquery()
    )
    statement = select(ranked).where(ranked.c.rank == 1).order_by(ranked.c.date.desc()).limit(limit)
    return [SupplierSuggestion.model_validate(row) for row in session.execute(statement)]


def suggest_suppliers(condo_id: UUID, search: str) -> list[SupplierSuggestion]:
    is_match = Expense.supplier_key.contains(fold_text(search), autoescape=True)
    return list_last_expenses(condo_id, is_match, SUGGESTION_COUNT)
