from collections import Counter
from datetime import date
from uuid import UUID

from sqlalchemy import delete, select

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.core.database import insert_rows, session
from varanda.core.i18n import format_money
from varanda.identity.callers import Member
from varanda.spending import texts
from varanda.spending.ledger import lock_ledger, spending_changed
from varanda.spending.models import BudgetAmount, ExpenseCategory, MonthlyTotal
from varanda.spending.summary_schemas import AnnualBudget, BudgetInput, BudgetLine


def get_monthly_budget(annual_cents: int, month: date) -> int:
    """Return the twelfth of `annual_cents` for `month`. The twelve parts sum exactly."""
    return annual_cents * month.month // 12 - annual_cents * (month.month - 1) // 12


def get_budget_amounts(condo_id: UUID, year: int) -> dict[ExpenseCategory, int]:
    statement = select(BudgetAmount.category, BudgetAmount.amount_cents).where(
        BudgetAmount.condo_id == condo_id, BudgetAmount.year == year
    )
    return {category: cents for category, cents in session.execute(statement)}  # noqa: C416


def get_budget(condo_id: UUID, year: int) -> AnnualBudget:
    amounts = get_budget_amounts(condo_id, year)
    rows = session.execute(
        select(MonthlyTotal.month, MonthlyTotal.category, MonthlyTotal.amount_cents).where(
            MonthlyTotal.condo_id == condo_id,
            MonthlyTotal.month.between(date(year - 1, 1, 1), date(year, 12, 1)),
        )
    ).all()
    spent: Counter[tuple[int, ExpenseCategory]] = Counter()
    for month, category, cents in rows:
        spent[month.year, category] += cents
    recorded_month_count = len({row.month for row in rows if row.month.year < year}) or 12
    lines = [
        BudgetLine(
            category=category,
            amount_cents=amounts.get(category, 0),
            spent_cents=spent[year, category],
            suggested_cents=spent[year - 1, category] * 12 // recorded_month_count,
        )
        for category in ExpenseCategory
    ]
    return AnnualBudget(year=year, total_cents=sum(amounts.values()), lines=lines)


def save_budget(member: Member, details: BudgetInput) -> None:
    lock_ledger(member.condo_id)
    key = {"condo_id": member.condo_id, "year": details.year}
    session.execute(delete(BudgetAmount).filter_by(**key))
    insert_rows(
        BudgetAmount,
        [
            {**key, "category": entry.category, "amount_cents": entry.amount_cents}
            for entry in details.entries
            if entry.amount_cents
        ],
    )
    total = format_money(sum(entry.amount_cents for entry in details.entries))
    record_audit(
        member, AuditArea.MONEY, texts.AUDIT_BUDGET.format(year=details.year, amount=total)
    )
    spending_changed.send(member.condo_id)
