"""The expenses that a request caused."""

from uuid import UUID

from varanda.core.database import fetch_all, insert_row
from varanda.identity.callers import Member
from varanda.maintenance import texts
from varanda.maintenance.models import RequestExpense
from varanda.maintenance.service import get_visible_request
from varanda.spending.listing import EXPENSE_LINES
from varanda.spending.models import Expense
from varanda.spending.schemas import ExpenseInput, ExpenseLine
from varanda.spending.service import ExpenseSource, record_expense


def record_request_expense(manager: Member, request_id: UUID, details: ExpenseInput) -> None:
    request = get_visible_request(manager, request_id)
    category = texts.CATEGORY_NAMES[request.category].get(manager.language)
    # Every member reads the title, so it omits the location of a private request.
    title = category if request.unit_id else f"{category} · {request.location}"
    expense = record_expense(manager, details, ExpenseSource(title, f"/requests/{request_id}"))
    insert_row(RequestExpense(request_id=request_id, expense_id=expense.id))


def list_request_expenses(request_id: UUID) -> list[ExpenseLine]:
    statement = (
        EXPENSE_LINES.join(RequestExpense, RequestExpense.expense_id == Expense.id)
        .where(RequestExpense.request_id == request_id)
        .order_by(Expense.date, Expense.id)
    )
    return fetch_all(statement, ExpenseLine)
