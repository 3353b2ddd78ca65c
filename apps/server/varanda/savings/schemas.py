from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, computed_field, model_validator

from varanda.core.pagination import PageQuery
from varanda.core.schemas import (
    CalendarDate,
    Month,
    Name,
    NonNegativeCents,
    Note,
    PositiveCents,
    Schema,
)
from varanda.files.schemas import Attachment, FileIds, Person
from varanda.savings.models import IdeaStatus, SpendingAlertKind, SpendingAlertStatus, TenderStatus
from varanda.spending.models import ExpenseCategory
from varanda.spending.schemas import ExpenseLine

OptionalNote = Annotated[str, StringConstraints(strip_whitespace=True, max_length=1000)]


class AlertQuery(PageQuery):
    is_open: bool = True


class AlertPoint(Schema):
    month: Month
    value: int


class AlertLine(Schema):
    """`observed` and `reference` are cents, except for a consumption spike (m³ or kWh).

    `costCents` is the amount in question. For missing receipts, `observed` is their count.
    """

    id: UUID
    kind: SpendingAlertKind
    status: SpendingAlertStatus
    category: ExpenseCategory | None
    subject: str
    day: CalendarDate
    observed: int
    reference: int
    cost_cents: int
    contract_id: UUID | None
    tender_id: UUID | None
    bid_count: int
    note: str | None


class AlertDetail(AlertLine):
    history: list[AlertPoint]
    resolver: Person | None
    expenses: list[ExpenseLine] = Field(default_factory=list)


class AlertResolution(Schema):
    status: Literal["acted", "dismissed"]
    note: Note


class ContractInput(Schema):
    title: Name
    supplier: Name
    category: ExpenseCategory
    monthly_cents: PositiveCents
    renews_on: CalendarDate


class ContractLine(ContractInput):
    id: UUID
    open_tender_id: UUID | None


class TenderInput(Schema):
    """`alertId` marks that alert as acted on, with a link to the comparison."""

    title: Name
    category: ExpenseCategory
    scope: OptionalNote = ""
    current_monthly_cents: PositiveCents | None = None
    contract_id: UUID | None = None
    alert_id: UUID | None = None


class BidInput(Schema):
    supplier: Name
    monthly_cents: NonNegativeCents = 0
    upfront_cents: NonNegativeCents = 0
    notes: OptionalNote = ""
    attachment_file_ids: FileIds = Field(default_factory=list)

    @model_validator(mode="after")
    def check_price(self) -> Self:
        if self.monthly_cents + self.upfront_cents == 0:
            raise ValueError("monthlyCents and upfrontCents are both 0")
        return self


class BidLine(Schema):
    id: UUID
    supplier: str
    monthly_cents: int
    upfront_cents: int
    notes: str
    is_awarded: bool
    vote_count: int
    is_own_vote: bool
    attachment_file_ids: list[UUID] = Field(exclude=True)
    attachments: list[Attachment] = Field(default_factory=list)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def yearly_cents(self) -> int:
        """The cost of the first year."""
        return 12 * self.monthly_cents + self.upfront_cents


class TenderLine(Schema):
    id: UUID
    created_at: datetime
    title: str
    category: ExpenseCategory
    status: TenderStatus
    bid_count: int


class TenderDetail(TenderLine):
    scope: str
    current_monthly_cents: int | None
    decision_note: str | None
    initiative_id: UUID | None
    bids: list[BidLine] = Field(default_factory=list)


class BidChoice(Schema):
    """A null `bidId` withdraws the vote."""

    bid_id: UUID | None


class TenderAward(Schema):
    bid_id: UUID
    note: Note
    first_month: Month


class IdeaInput(Schema):
    title: Name
    text: OptionalNote = ""
    category: ExpenseCategory


class IdeaLine(IdeaInput):
    id: UUID
    created_at: datetime
    author: Person
    status: IdeaStatus
    decision_note: str | None
    initiative_id: UUID | None
    support_count: int
    is_supported: bool


class IdeaSupportInput(Schema):
    is_supported: bool


class InitiativeInput(Schema):
    """`ideaId` adopts that idea. `alertId` marks that alert as acted on."""

    title: Name
    category: ExpenseCategory
    baseline_cents: PositiveCents
    first_month: Month
    idea_id: UUID | None = None
    alert_id: UUID | None = None


class BaselineQuery(Schema):
    category: ExpenseCategory
    first_month: Month


class SuggestedBaseline(Schema):
    """The category's average over the `monthCount` recorded months of the six before the start."""

    average_cents: int
    month_count: int


class MeasuredMonth(Schema):
    month: Month
    spent_cents: int
    bill_count: int


class InitiativeResult(Schema):
    """`savedCents` is the baseline minus the spending of each of `months`; it can be negative."""

    id: UUID
    title: str
    category: ExpenseCategory
    baseline_cents: int
    first_month: Month
    last_month: Month | None
    expense_id: UUID | None
    building_count: int | None
    tender_id: UUID | None
    months: list[MeasuredMonth] = Field(default_factory=list)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def saved_cents(self) -> int:
        return sum(self.baseline_cents - month.spent_cents for month in self.months)


class SavingsOverview(Schema):
    """`savedCents` covers `monthCount` months, at most the last 12; `monthlyCents` averages it."""

    saved_cents: int
    month_count: int
    monthly_cents: int
    initiatives: list[InitiativeResult]
    open_alert_count: int
    alerts: list[AlertLine]


class ComparisonStatus(StrEnum):
    OPTED_OUT = "opted_out"
    TOO_LITTLE_HISTORY = "too_little_history"
    TOO_FEW_PEERS = "too_few_peers"
    READY = "ready"


class CostBenchmark(Schema):
    """Monthly cents per unit. A null `category` is the total."""

    category: ExpenseCategory | None
    own_cents: int
    lower_quartile_cents: int
    median_cents: int
    upper_quartile_cents: int
    peer_count: int


class CostComparison(Schema):
    status: ComparisonStatus
    benchmarks: list[CostBenchmark] = Field(default_factory=list)


class ComparisonSetting(Schema):
    is_opted_in: bool
