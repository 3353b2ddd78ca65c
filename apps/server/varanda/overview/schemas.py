from enum import StrEnum
from uuid import UUID

from varanda.core.schemas import Month, Schema


class CondoStatus(Schema):
    """`billedCents` and `collectedCents` cover the charges due in the current month.
    `balanceCents` is that month's income minus its expenses."""

    id: UUID
    name: str
    city: str
    unit_count: int
    open_request_count: int
    pending_member_count: int
    overdue_cents: int
    billed_cents: int
    collected_cents: int
    balance_cents: int
    is_fee_due: bool
    is_report_due: bool


class OverviewTaskKind(StrEnum):
    """Declared in display order."""

    FEE = "fee"
    MEMBERS = "members"
    BOOKINGS = "bookings"
    REQUESTS = "requests"
    REPORTED_POSTS = "reported_posts"
    QUESTIONS = "questions"
    EXPENSE_DRAFTS = "expense_drafts"
    REPORT = "report"
    OVERDUE_UNITS = "overdue_units"
    ALERTS = "alerts"


class OverviewTask(Schema):
    kind: OverviewTaskKind
    count: int


class SetupStepKind(StrEnum):
    """Declared in display order."""

    RESIDENTS = "residents"
    NOTICE = "notice"
    FEE = "fee"
    LATE_FEES = "late_fees"
    EXPENSE = "expense"
    BUDGET = "budget"
    AMENITY = "amenity"


class SetupStep(Schema):
    kind: SetupStepKind
    is_done: bool


class ManagerOverview(Schema):
    month: Month
    condo: CondoStatus
    tasks: list[OverviewTask]
    setup_steps: list[SetupStep]
