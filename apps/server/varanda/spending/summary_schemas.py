from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field, field_validator

from varanda.billing.models import Fund
from varanda.core.schemas import (
    MAX_CENTS,
    MAX_YEAR,
    MIN_YEAR,
    CalendarDate,
    DecimalString,
    Month,
    Name,
    NonNegativeCents,
    PositiveCents,
    Schema,
)
from varanda.spending.models import ExpenseCategory

SignedCents = Annotated[int, Field(strict=True, ge=-MAX_CENTS, le=MAX_CENTS)]
Year = Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR)]


class SpendingPeriod(StrEnum):
    MONTH = "month"
    YEAR = "year"


class SpendingQuery(Schema):
    """Without `month`: the last complete month, or else the latest month that has expenses."""

    month: Month | None = None
    period: SpendingPeriod = SpendingPeriod.MONTH
    category: ExpenseCategory | None = None


class SpendingBar(Schema):
    month: Month
    total_cents: int
    budget_cents: int
    cents_by_category: dict[str, int]


class CategorySpending(Schema):
    category: ExpenseCategory
    amount_cents: int
    budget_cents: int
    previous_cents: int
    year_ago_cents: int


class SpendingSummary(Schema):
    """`previousCents` is the month before. `yearAgoCents` is the same months of the year before.

    In a year in progress, `yearAgoCents` is comparable only with `completeCents`, the total of the
    months that have ended.
    """

    month: Month
    from_month: Month
    to_month: Month
    is_in_progress: bool
    has_expenses: bool
    total_cents: int
    complete_cents: int
    budget_cents: int
    previous_cents: int
    year_ago_cents: int
    receipted_cents: int
    expense_count: int
    categories: list[CategorySpending]
    bars: list[SpendingBar]


class UnitShare(Schema):
    """The sum of the fractions of the caller's units; an average unit's if they have none."""

    fraction: DecimalString
    unit_count: int


class BreakdownQuery(Schema):
    category: ExpenseCategory
    from_month: Month
    to_month: Month


class SupplierSpending(Schema):
    supplier: str
    amount_cents: int
    expense_count: int


class MeteredMonth(Schema):
    month: Month
    consumption: int
    amount_cents: int


class CategoryBreakdown(Schema):
    suppliers: list[SupplierSpending]
    metered_months: list[MeteredMonth]


class BudgetQuery(Schema):
    year: Year


class BudgetEntry(Schema):
    category: ExpenseCategory
    amount_cents: NonNegativeCents


class BudgetInput(BudgetQuery):
    entries: list[BudgetEntry] = Field(max_length=len(ExpenseCategory))

    @field_validator("entries")
    @classmethod
    def check_categories(cls, entries: list[BudgetEntry]) -> list[BudgetEntry]:
        if len({entry.category for entry in entries}) < len(entries):
            raise ValueError("entries repeats a category")
        return entries


class BudgetLine(Schema):
    """`suggestedCents` is last year's spending, scaled to 12 months if fewer were recorded."""

    category: ExpenseCategory
    amount_cents: int
    spent_cents: int
    suggested_cents: int


class AnnualBudget(Schema):
    year: int
    total_cents: int
    lines: list[BudgetLine]


class MonthQuery(Schema):
    month: Month


class FundBalance(Schema):
    fund: Fund
    opening_cents: int
    income_cents: int
    expense_cents: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def closing_cents(self) -> int:
        return self.opening_cents + self.income_cents - self.expense_cents


class OtherIncomeInput(Schema):
    """`isReversal` books the amount as negative, to correct an earlier entry."""

    description: Name
    amount_cents: PositiveCents
    received_on: CalendarDate
    fund: Fund = Fund.ORDINARY
    is_reversal: bool = False


class OtherIncome(Schema):
    id: UUID
    description: str
    amount_cents: int
    received_on: CalendarDate
    fund: Fund


class OpeningBalances(Schema):
    ordinary_cents: SignedCents
    reserve_cents: SignedCents


class FundStatement(Schema):
    funds: list[FundBalance]
    other_income: list[OtherIncome]
    opening_balances: OpeningBalances
    is_locked: bool
