"""Guards and rollups shared by every write to a condo's books."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from datetime import date
from typing import Any
from uuid import UUID

from blinker import Signal
from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    cast,
    delete,
    func,
    insert,
    literal_column,
    select,
)

from varanda.billing.models import Fund
from varanda.core.database import lock_row, session
from varanda.core.errors import ConflictError
from varanda.core.money import sum_cents
from varanda.core.months import add_months, start_of_month
from varanda.identity.models import Condo
from varanda.spending.models import IS_COUNTED, ClosedMonth, Expense, MonthlyTotal

# Sent with the condo id, inside the transaction, after its expenses or its budget changed.
spending_changed = Signal()

RECEIPT_COUNT = func.cardinality(Expense.receipt_file_ids)
EXPENSE_MONTH = cast(func.date_trunc(literal_column("'month'"), cast(Expense.date, DateTime)), Date)


def match_months(column: Any, first_month: date, last_month: date) -> ColumnElement[bool]:
    is_within: ColumnElement[bool] = (column >= first_month) & (column < add_months(last_month, 1))
    return is_within


def lock_ledger(condo_id: UUID) -> None:
    """Serialize the writes to a condo's books, including the closing of a month."""
    lock_row(Condo, condo_id)


def list_closed_months(condo_id: UUID) -> set[date]:
    return set(session.scalars(select(ClosedMonth.month).where(ClosedMonth.condo_id == condo_id)))


def require_open_months(condo_id: UUID, days: Collection[date]) -> None:
    lock_ledger(condo_id)
    if closed_months := list_closed_months(condo_id) & set(map(start_of_month, days)):
        raise ConflictError("month_closed", f"month {min(closed_months):%Y-%m} is published")


def rebuild_totals(condo_id: UUID, days: Collection[date] = ()) -> None:
    """Recompute the rollup for the months that span `days`, or for all months if it is empty."""
    session.flush()
    stale_totals = delete(MonthlyTotal).where(MonthlyTotal.condo_id == condo_id)
    columns = {
        "condo_id": Expense.condo_id,
        "month": EXPENSE_MONTH,
        "category": Expense.category,
        "amount_cents": sum_cents(Expense.amount_cents),
        "reserve_cents": sum_cents(Expense.amount_cents, Expense.fund == Fund.RESERVE),
        "receipted_cents": sum_cents(Expense.amount_cents, RECEIPT_COUNT > 0),
        "expense_count": func.count(),
    }
    totals = (
        select(*columns.values())
        .where(Expense.condo_id == condo_id, IS_COUNTED)
        .group_by(Expense.condo_id, EXPENSE_MONTH, Expense.category)
    )
    if days:
        span = (start_of_month(min(days)), start_of_month(max(days)))
        stale_totals = stale_totals.where(match_months(MonthlyTotal.month, *span))
        totals = totals.where(match_months(Expense.date, *span))
    session.execute(stale_totals)
    session.execute(insert(MonthlyTotal).from_select(list(columns), totals))


@contextmanager
def write_expenses(condo_id: UUID, days: Collection[date]) -> Iterator[None]:
    """Wrap every change to expenses dated on `days`: checks the lock, then updates the rollup."""
    require_open_months(condo_id, days)
    yield
    rebuild_totals(condo_id, days)
    spending_changed.send(condo_id)
