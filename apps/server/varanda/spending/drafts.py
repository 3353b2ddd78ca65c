"""Recurring expenses. The latest expense of a series is the template of its next draft."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from varanda.core.database import fetch_all, get_columns
from varanda.core.errors import ConflictError
from varanda.core.months import add_months
from varanda.identity.callers import Member
from varanda.spending.models import Expense
from varanda.spending.schemas import DraftSkip, ExpenseDraft, ExpenseInput
from varanda.spending.service import lock_expense, record_expense

LEAD_TIME = timedelta(days=5)
MAX_DRAFT_COUNT = 200


def list_drafts(member: Member) -> list[ExpenseDraft]:
    columns = [column for column in get_columns(Expense, ExpenseDraft) if column.key != "date"]
    statement = (
        select(*columns, Expense.next_due_on.label("date"))
        .where(Expense.condo_id == member.condo_id, Expense.next_due_on <= member.today + LEAD_TIME)
        .order_by(Expense.next_due_on, Expense.id)
        .limit(MAX_DRAFT_COUNT)
    )
    return fetch_all(statement, ExpenseDraft)


def confirm_draft(member: Member, template_id: UUID, details: ExpenseInput) -> Expense:
    template = lock_expense(member, template_id)
    due_on = template.next_due_on
    if due_on is None:
        raise ConflictError("draft_handled", f"Expense {template_id} has no pending draft")
    template.next_due_on = None
    expense = record_expense(member, details)
    # The series keeps its schedule even if this occurrence was paid on another day.
    expense.next_due_on = add_months(due_on, 1) if details.is_recurring else None
    return expense


def skip_draft(member: Member, template_id: UUID, skip: DraftSkip) -> None:
    template = lock_expense(member, template_id)
    if template.next_due_on != skip.date:
        raise ConflictError("draft_handled", f"Expense {template_id} has no draft on {skip.date}")
    template.next_due_on = None if skip.ends_series else add_months(skip.date, 1)
