"""Reads expenses: the filtered list, its export, and one expense in full."""

from collections.abc import Iterator, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, Label, exists, func, or_, select, true

from varanda.core.csv_export import CsvValue, build_csv, convert_to_reais
from varanda.core.database import fetch_all, fetch_one, get_columns, get_row
from varanda.core.money import sum_cents
from varanda.core.months import add_months
from varanda.core.pagination import Page, fetch_batches, fetch_page
from varanda.core.search import fold_text
from varanda.files.schemas import select_person
from varanda.files.service import list_attachments
from varanda.identity.callers import Member
from varanda.identity.models import User
from varanda.spending import texts
from varanda.spending.ledger import EXPENSE_MONTH, RECEIPT_COUNT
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


def iterate_csv_rows(condo_id: UUID, query: ExpenseFilter) -> Iterator[Sequence[CsvValue]]:
    header = (texts.DATE, texts.DESCRIPTION, texts.SUPPLIER, texts.CATEGORY, texts.FUND)
    yield (*header, texts.AMOUNT, texts.RECEIPTS)
    statement = select(
        *(Expense.date, Expense.description, Expense.supplier, Expense.category, Expense.fund),
        *(Expense.amount_cents, RECEIPT_COUNT),
    ).where(*build_conditions(condo_id, query), IS_COUNTED)
    for rows in fetch_batches(statement, (Expense.date, Expense.id)):
        for day, description, supplier, category, fund, cents, receipt_count, *_ in rows:
            names = (texts.CATEGORY_NAMES[category], texts.FUND_NAMES[fund])
            yield (day, description, supplier, *names, convert_to_reais(cents), receipt_count)


def export_expenses(member: Member, query: ExpenseFilter) -> bytes:
    return build_csv(iterate_csv_rows(member.condo_id, query), member.language)


def list_revisions(expense_id: UUID) -> list[ExpenseRevisionLine]:
    statement = (
        select(*get_columns(ExpenseRevision, ExpenseRevisionLine), select_person("author"))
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
            select_person("author"),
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


def select_supplier_keys(condo_id: UUID) -> CTE:
    """Select the distinct keys with one index lookup each; DISTINCT would read every expense."""

    def select_next_key(previous_key: Any) -> Label[str]:
        is_later = (Expense.condo_id == condo_id) & (Expense.supplier_key > previous_key)
        return select(func.min(Expense.supplier_key)).where(is_later).label("supplier_key")

    keys = select(select_next_key("")).cte(recursive=True)
    return keys.union_all(
        select(select_next_key(keys.c.supplier_key)).where(keys.c.supplier_key.is_not(None))
    )


def list_last_expenses(
    condo_id: UUID, search: str = "", limit: int | None = None
) -> list[SupplierSuggestion]:
    """Return the last expense of each supplier whose name contains `search`, newest first."""
    suppliers = select_supplier_keys(condo_id)
    last_expense = (
        select(*get_columns(Expense, SupplierSuggestion), Expense.date)
        .where(Expense.condo_id == condo_id, Expense.supplier_key == suppliers.c.supplier_key)
        .where(IS_COUNTED)
        .order_by(Expense.date.desc(), Expense.id.desc())
        .limit(1)
        .lateral()
    )
    statement = (
        select(last_expense)
        .join_from(suppliers, last_expense, true())
        .where(suppliers.c.supplier_key.contains(fold_text(search), autoescape=True))
    )
    return fetch_all(
        statement.order_by(last_expense.c.date.desc()).limit(limit), SupplierSuggestion
    )


def suggest_suppliers(condo_id: UUID, search: str) -> list[SupplierSuggestion]:
    return list_last_expenses(condo_id, search, SUGGESTION_COUNT)
