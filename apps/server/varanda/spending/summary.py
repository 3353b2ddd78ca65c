"""Totals by month and category. They read the rollup, so their cost ignores the expense count."""

from collections import Counter
from collections.abc import Collection, Iterable, Mapping
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Date, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from varanda.core.database import fetch_all, get_connection, session
from varanda.core.money import sum_cents
from varanda.core.months import add_months, count_months_between, start_of_month
from varanda.identity.callers import Member
from varanda.identity.models import Unit
from varanda.spending.budgets import get_monthly_budget
from varanda.spending.ledger import EXPENSE_MONTH, match_months
from varanda.spending.models import IS_COUNTED, BudgetAmount, Expense, ExpenseCategory, MonthlyTotal
from varanda.spending.summary_schemas import (
    BreakdownQuery,
    CategoryBreakdown,
    CategorySpending,
    MeteredMonth,
    SpendingBar,
    SpendingPeriod,
    SpendingQuery,
    SpendingSummary,
    SupplierSpending,
    UnitShare,
)

BAR_COUNT = 6
MAX_SUPPLIER_COUNT = 50

IS_CONDO_TOTAL = MonthlyTotal.condo_id == bindparam("condo_id")
CONTEXT_STATEMENT = select(
    select(func.max(MonthlyTotal.month)).where(IS_CONDO_TOTAL).label("latest_month"),
    select(func.max(MonthlyTotal.month))
    .where(IS_CONDO_TOTAL, MonthlyTotal.month <= bindparam("previous_month"))
    .label("latest_complete_month"),
    select(
        func.json_agg(
            func.json_build_array(
                BudgetAmount.year, BudgetAmount.category, BudgetAmount.amount_cents
            )
        )
    )
    .where(BudgetAmount.condo_id == bindparam("condo_id"))
    .label("budget_rows"),
)
TOTALS_STATEMENT = (
    select(
        MonthlyTotal.month,
        func.json_object_agg(MonthlyTotal.category, MonthlyTotal.amount_cents).label("cents"),
        sum_cents(MonthlyTotal.receipted_cents).label("receipted_cents"),
        func.sum(MonthlyTotal.expense_count).label("expense_count"),
    )
    .where(IS_CONDO_TOTAL, MonthlyTotal.month == any_(bindparam("months", type_=ARRAY(Date))))
    .group_by(MonthlyTotal.month)
)
CATEGORY_TOTALS_STATEMENT = TOTALS_STATEMENT.where(MonthlyTotal.category == bindparam("category"))


def list_bar_months(month: date, current_month: date, period: SpendingPeriod) -> list[date]:
    """Return the chart's months. The window stays still while the selection moves within it."""
    if period == SpendingPeriod.YEAR:
        return [month.replace(month=number) for number in range(1, 13)]
    age = count_months_between(month, current_month)
    last_month = add_months(current_month, -(age // BAR_COUNT) * BAR_COUNT)
    return [add_months(last_month, offset) for offset in range(1 - BAR_COUNT, 1)]


def sum_by_category(
    amounts_by_month: Mapping[date, Mapping[str, int]], months: Iterable[date]
) -> Counter[str]:
    totals: Counter[str] = Counter()
    for month in months:
        totals.update(amounts_by_month.get(month, {}))
    return totals


def choose_default_month(context: Any, current_month: date) -> date:
    previous_month = add_months(current_month, -1)
    if context.latest_complete_month == previous_month:
        return previous_month
    return min(context.latest_month or current_month, current_month)


def get_summary(
    member: Member, query: SpendingQuery, last_bar_month: date | None = None
) -> SpendingSummary:
    current_month = start_of_month(member.today)
    connection = get_connection()
    parameters = {"condo_id": member.condo_id, "previous_month": add_months(current_month, -1)}
    context = connection.execute(CONTEXT_STATEMENT, parameters).one()
    month = query.month or choose_default_month(context, current_month)

    is_year = query.period == SpendingPeriod.YEAR
    bar_months = list_bar_months(month, last_bar_month or current_month, query.period)
    months = bar_months if is_year else [month]
    complete_months = [item for item in months if item < current_month]
    previous_months = [] if is_year else [add_months(month, -1)]
    year_ago_months = [add_months(item, -12) for item in complete_months]
    rows = connection.execute(
        CATEGORY_TOTALS_STATEMENT if query.category else TOTALS_STATEMENT,
        {
            "condo_id": member.condo_id,
            "months": [*bar_months, *previous_months, *year_ago_months],
            "category": query.category,
        },
    ).all()

    amounts = {row.month: row.cents for row in rows}
    budgets = {
        item: {
            category: get_monthly_budget(cents, item)
            for year, category, cents in context.budget_rows or ()
            if year == item.year and query.category in (None, category)
        }
        for item in bar_months
    }
    spent, budget = sum_by_category(amounts, months), sum_by_category(budgets, months)
    previous = sum_by_category(amounts, previous_months)
    year_ago = sum_by_category(amounts, year_ago_months)
    categories = [
        CategorySpending(
            category=ExpenseCategory(category),
            amount_cents=spent[category],
            budget_cents=budget[category],
            previous_cents=previous[category],
            year_ago_cents=year_ago[category],
        )
        for category in sorted(
            {*spent, *budget, *previous, *year_ago}, key=lambda c: (-spent[c], c)
        )
    ]
    return SpendingSummary(
        month=month,
        from_month=months[0],
        to_month=months[-1],
        is_in_progress=months[-1] >= current_month,
        has_expenses=context.latest_month is not None,
        total_cents=spent.total(),
        complete_cents=sum_by_category(amounts, complete_months).total(),
        budget_cents=budget.total(),
        previous_cents=previous.total(),
        year_ago_cents=year_ago.total(),
        receipted_cents=sum(row.receipted_cents for row in rows if row.month in months),
        expense_count=sum(row.expense_count for row in rows if row.month in months),
        categories=categories,
        bars=[
            SpendingBar(
                month=item,
                total_cents=sum(amounts.get(item, {}).values()),
                budget_cents=sum(budgets[item].values()),
                cents_by_category=amounts.get(item, {}),
            )
            for item in bar_months
        ],
    )


def get_unit_share(member: Member) -> UnitShare:
    own_fraction = func.sum(Unit.fraction).filter(Unit.id.in_(member.unit_ids))
    statement = select(own_fraction, func.count()).where(Unit.condo_id == member.condo_id)
    fraction, unit_count = session.execute(statement).one()
    return UnitShare(fraction=fraction or round(Decimal(1) / unit_count, 12), unit_count=unit_count)


def get_breakdown(condo_id: UUID, query: BreakdownQuery) -> CategoryBreakdown:
    """Return the period's suppliers, and the consumption of the six months that end with it."""
    is_in_category = (Expense.condo_id == condo_id, Expense.category == query.category, IS_COUNTED)
    amount = sum_cents(Expense.amount_cents).label("amount_cents")
    suppliers = (
        select(
            func.max(Expense.supplier).label("supplier"),
            amount,
            func.count().label("expense_count"),
        )
        .where(*is_in_category, match_months(Expense.date, query.from_month, query.to_month))
        .group_by(Expense.supplier_key)
        .order_by(amount.desc())
        .limit(MAX_SUPPLIER_COUNT)
    )
    first_month = min(query.from_month, add_months(query.to_month, 1 - BAR_COUNT))
    metered_months = (
        select(
            EXPENSE_MONTH.label("month"), func.sum(Expense.consumption).label("consumption"), amount
        )
        .where(*is_in_category, Expense.consumption.is_not(None))
        .where(match_months(Expense.date, first_month, query.to_month))
        .group_by(EXPENSE_MONTH)
        .order_by(EXPENSE_MONTH)
    )
    return CategoryBreakdown(
        suppliers=fetch_all(suppliers, SupplierSpending),
        metered_months=fetch_all(metered_months, MeteredMonth),
    )


def get_costs_per_unit(
    condo_ids: Collection[UUID], current_month: date, min_month_count: int = 1
) -> dict[UUID, dict[ExpenseCategory, int]]:
    """Return each condo's monthly cost per unit by category, over the last 12 complete months.

    The average is over the months that have expenses. A condo with fewer than `min_month_count`
    such months is omitted.
    """
    is_in_window = MonthlyTotal.condo_id.in_(condo_ids) & match_months(
        MonthlyTotal.month, add_months(current_month, -12), add_months(current_month, -1)
    )
    month_count = func.count(MonthlyTotal.month.distinct())
    unit_count = (
        select(func.count()).where(Unit.condo_id == MonthlyTotal.condo_id).scalar_subquery()
    )
    divisors = (
        select(MonthlyTotal.condo_id, (month_count * unit_count).label("divisor"))
        .where(is_in_window)
        .group_by(MonthlyTotal.condo_id)
        .having(month_count >= min_month_count)
        .cte()
        # Otherwise a prepared statement's plan counts the units again for every joined row.
        .prefix_with("MATERIALIZED")
    )
    cost = func.round(func.sum(MonthlyTotal.amount_cents) / divisors.c.divisor)
    statement = (
        select(MonthlyTotal.condo_id, MonthlyTotal.category, cost)
        .join_from(MonthlyTotal, divisors, divisors.c.condo_id == MonthlyTotal.condo_id)
        .where(is_in_window)
        .group_by(MonthlyTotal.condo_id, MonthlyTotal.category, divisors.c.divisor)
    )
    costs: dict[UUID, dict[ExpenseCategory, int]] = {}
    for condo_id, category, cents in session.execute(statement):
        costs.setdefault(condo_id, {})[category] = int(cents)
    return costs
