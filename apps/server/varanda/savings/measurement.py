"""Measures initiatives against the expenses that were really recorded."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Date, any_, cast, func, select, union_all

from varanda.core.database import fetch_all, get_columns, session
from varanda.core.money import sum_cents
from varanda.core.months import add_months, start_of_month
from varanda.identity.callers import Member
from varanda.savings.alerts import list_pending_alerts
from varanda.savings.models import Initiative
from varanda.savings.schemas import InitiativeResult, MeasuredMonth, SavingsOverview
from varanda.spending.ledger import EXPENSE_MONTH
from varanda.spending.models import IS_COUNTED, Expense, MonthlyTotal

WINDOW_MONTH_COUNT = 12
FEATURED_ALERT_COUNT = 3


def measure_initiatives(
    is_selected: ColumnElement[bool], current_month: date
) -> list[InitiativeResult]:
    """A month counts only if it has bills. A whole category's month counts once it has ended."""
    last_month = func.least(Initiative.last_month, current_month)
    billed_months = (
        select(
            Initiative.id,
            EXPENSE_MONTH.label("month"),
            sum_cents(Expense.amount_cents).label("spent_cents"),
            func.count().label("bill_count"),
        )
        .where(is_selected, IS_COUNTED)
        .group_by(Initiative.id, EXPENSE_MONTH)
    )
    purchases = billed_months.where(Expense.id == Initiative.expense_id)
    suppliers = billed_months.where(
        Expense.condo_id == Initiative.condo_id,
        Expense.category == Initiative.category,
        Expense.supplier_key == any_(Initiative.supplier_keys),
        # Bounds on the column itself, so that the index on (condo_id, category, date) applies.
        Expense.date >= Initiative.first_month,
        Expense.date < cast(last_month + func.make_interval(0, 1), Date),
    )
    categories = select(
        Initiative.id, MonthlyTotal.month, MonthlyTotal.amount_cents, MonthlyTotal.expense_count
    ).where(
        is_selected,
        Initiative.expense_id.is_(None),
        func.cardinality(Initiative.supplier_keys) == 0,
        MonthlyTotal.condo_id == Initiative.condo_id,
        MonthlyTotal.category == Initiative.category,
        MonthlyTotal.month.between(Initiative.first_month, last_month),
        MonthlyTotal.month < current_month,
    )
    initiatives = select(*get_columns(Initiative, InitiativeResult)).where(is_selected)
    results = {result.id: result for result in fetch_all(initiatives, InitiativeResult)}
    for row in session.execute(union_all(purchases, suppliers, categories).order_by("month")):
        if row.id in results:
            results[row.id].months.append(MeasuredMonth.model_validate(row))
    return list(results.values())


def get_initiative(member: Member, initiative_id: UUID) -> InitiativeResult:
    return measure_initiatives(Initiative.id == initiative_id, start_of_month(member.today))[0]


def get_overview(member: Member) -> SavingsOverview:
    current_month = start_of_month(member.today)
    window_start = add_months(current_month, 1 - WINDOW_MONTH_COUNT)
    results = measure_initiatives(Initiative.condo_id == member.condo_id, current_month)
    for result in results:
        result.months = [item for item in result.months if item.month >= window_start]
    results = [
        result
        for result in results
        if result.months or (result.last_month is None and result.expense_id is None)
    ]
    months = [item.month for result in results for item in result.months]
    month_count = 0
    if months:
        first, last = min(months), max(*months, add_months(current_month, -1))
        month_count = (last.year - first.year) * 12 + last.month - first.month + 1
    saved_cents = sum(result.saved_cents for result in results)
    alerts = list_pending_alerts(member.condo_id)
    return SavingsOverview(
        saved_cents=saved_cents,
        month_count=month_count,
        monthly_cents=round(saved_cents / (month_count or 1)),
        initiatives=sorted(results, key=lambda result: -result.saved_cents),
        open_alert_count=len(alerts),
        alerts=alerts[:FEATURED_ALERT_COUNT],
    )
