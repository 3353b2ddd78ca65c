"""The headline figures of any number of condos, in one statement.

Each expression is a subquery correlated with `Condo`, and follows that condo's time zone.
"""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    ScalarSelect,
    bindparam,
    cast,
    exists,
    func,
    literal_column,
    select,
)

from varanda.billing.charges import IS_CONDO_DEBT
from varanda.billing.fee_runs import IS_COLLECTED, IS_LIVE_ORDINARY
from varanda.billing.models import Charge, ChargeKind, ChargeStatus, FeeRun, IncomeEntry
from varanda.collections.jobs import DAYS_UNTIL_FEE_REMINDER
from varanda.core.clock import get_now
from varanda.core.database import fetch_all
from varanda.core.money import sum_cents
from varanda.core.search import fold_column
from varanda.identity.models import Condo, Membership, MembershipStatus, Unit
from varanda.maintenance.models import MaintenanceRequest
from varanda.maintenance.service import IS_OPEN_REQUEST
from varanda.overview.schemas import CondoStatus
from varanda.spending.models import ClosedMonth, MonthlyTotal

ONE_MONTH: ColumnElement[Any] = literal_column("interval '1 month'")
LOCAL_TIME = func.timezone(
    Condo.time_zone, bindparam("now", callable_=get_now, type_=DateTime(timezone=True))
)
TODAY = cast(LOCAL_TIME, Date)
CURRENT_MONTH = cast(func.date_trunc("month", LOCAL_TIME), Date)
PREVIOUS_MONTH = cast(CURRENT_MONTH - ONE_MONTH, Date)


def select_value(value: Any, model: Any, *conditions: ColumnElement[bool]) -> ScalarSelect[Any]:
    """Build a subquery for the aggregate `value` over the condo's matching rows of `model`."""
    statement = select(value).where(model.condo_id == Condo.id, *conditions)
    return statement.correlate(Condo).scalar_subquery()


def select_count(model: Any, *conditions: ColumnElement[bool]) -> ScalarSelect[Any]:
    return select_value(func.count(), model, *conditions)


def select_exists(model: Any, *conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(model.condo_id == Condo.id, *conditions).correlate(Condo)


def match_month(column: Any, month: ColumnElement[Any]) -> ColumnElement[bool]:
    is_within: ColumnElement[bool] = (column >= month) & (column < cast(month + ONE_MONTH, Date))
    return is_within


def select_income(month: ColumnElement[Any]) -> ScalarSelect[Any]:
    total = sum_cents(IncomeEntry.amount_cents)
    return select_value(total, IncomeEntry, match_month(IncomeEntry.received_on, month))


def select_expenses(month: ColumnElement[Any]) -> ScalarSelect[Any]:
    total = sum_cents(MonthlyTotal.amount_cents)
    return select_value(total, MonthlyTotal, MonthlyTotal.month == month)


def select_charged(*conditions: ColumnElement[bool]) -> ScalarSelect[Any]:
    return select_value(sum_cents(Charge.amount_cents), Charge, *conditions)


IS_DUE_THIS_MONTH = match_month(Charge.due_date, CURRENT_MONTH) & (
    Charge.kind != ChargeKind.PURCHASE
)
# The next fee is due for issuing once the month of the last has ended, or its reminder was sent.
HAS_CURRENT_FEE = select_exists(
    FeeRun,
    IS_LIVE_ORDINARY,
    FeeRun.due_date >= CURRENT_MONTH,
    FeeRun.due_date + DAYS_UNTIL_FEE_REMINDER > TODAY,
)
IS_REPORT_DUE = ~select_exists(ClosedMonth, ClosedMonth.month == PREVIOUS_MONTH) & (
    select_exists(MonthlyTotal, MonthlyTotal.month == PREVIOUS_MONTH)
    | select_exists(IncomeEntry, match_month(IncomeEntry.received_on, PREVIOUS_MONTH))
)
UNIT_COUNT = select_count(Unit).label("unit_count")
CONDO_ORDER = (fold_column(Condo.name), Condo.id)
FIGURES: dict[str, ColumnElement[Any]] = {
    "open_request_count": select_count(MaintenanceRequest, IS_OPEN_REQUEST),
    "pending_member_count": select_count(Membership, Membership.status == MembershipStatus.PENDING),
    "overdue_cents": select_charged(IS_CONDO_DEBT),
    "billed_cents": select_charged(
        IS_DUE_THIS_MONTH, (Charge.status != ChargeStatus.CANCELLED) | IS_COLLECTED
    ),
    "collected_cents": select_charged(IS_DUE_THIS_MONTH, IS_COLLECTED),
    "balance_cents": select_income(CURRENT_MONTH) - select_expenses(CURRENT_MONTH),
    "is_fee_due": ~HAS_CURRENT_FEE,
    "is_report_due": IS_REPORT_DUE,
}
STATUSES = select(
    Condo.id,
    Condo.name,
    Condo.city,
    UNIT_COUNT,
    *(figure.label(name) for name, figure in FIGURES.items()),
).order_by(*CONDO_ORDER)


def list_condo_statuses(condition: ColumnElement[bool]) -> list[CondoStatus]:
    return fetch_all(STATUSES.where(condition), CondoStatus)
