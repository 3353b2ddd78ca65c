"""Entry points for other features."""

from uuid import UUID

from varanda.core.database import get_row, insert_row
from varanda.core.months import start_of_month
from varanda.identity.callers import Member
from varanda.savings.models import Initiative
from varanda.spending.models import Expense, ExpenseCategory


def record_purchase_saving(
    member: Member,
    *,
    title: str,
    category: ExpenseCategory,
    expense_id: UUID,
    baseline_cents: int,
    building_count: int,
) -> Initiative:
    """Count `baseline_cents` minus the current amount of `expense_id` as a saving."""
    return insert_row(
        Initiative(
            condo_id=member.condo_id,
            title=title,
            category=category,
            baseline_cents=baseline_cents,
            first_month=start_of_month(get_row(Expense, expense_id).date),
            expense_id=expense_id,
            building_count=building_count,
        )
    )
