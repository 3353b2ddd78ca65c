from datetime import datetime
from uuid import UUID

from varanda.core.schemas import Month, Schema
from varanda.files.schemas import Person
from varanda.savings.schemas import OptionalNote
from varanda.spending.summary_schemas import FundBalance, SpendingSummary


class ReportFigures(Schema):
    """`overdueCents` is the building's total when the figures were taken, without purchases."""

    spending: SpendingSummary
    funds: list[FundBalance]
    overdue_cents: int


class Publication(Schema):
    id: UUID
    created_at: datetime
    publisher: Person
    note: str


class MonthlyReportDetail(ReportFigures):
    """Without `publication`, the figures are live. `reopenReason` is that of the last reopening."""

    month: Month
    publication: Publication | None
    reopen_reason: str | None


class MonthlyReportLine(Schema):
    id: UUID
    month: Month
    created_at: datetime
    expense_cents: int


class MonthlyReportInput(Schema):
    month: Month
    note: OptionalNote = ""
