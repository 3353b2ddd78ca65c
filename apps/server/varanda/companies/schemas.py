from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from varanda.billing.schemas import FeeRunInput
from varanda.core.schemas import Email, Month, Name, Schema
from varanda.files.schemas import Person
from varanda.overview.schemas import CondoStatus
from varanda.reports.schemas import MonthlyReportInput
from varanda.spending.models import ExpenseCategory

MAX_BATCH_SIZE = 100


class CompanyInput(Schema):
    """`taxId` is a numeric or alphanumeric CNPJ, with or without punctuation."""

    name: Name
    tax_id: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=30)]


class CompanyDetail(Schema):
    id: UUID
    name: str
    tax_id: str
    owner_user_id: UUID


class ReceivedInvitation(Schema):
    id: UUID
    company_name: str
    tax_id: str


class OwnCompany(Schema):
    company: CompanyDetail | None
    invitations: list[ReceivedInvitation]


class StaffInvitationInput(Schema):
    email: Email


class SentInvitation(Schema):
    id: UUID
    email: str


class StaffLine(Schema):
    person: Person
    email: str


class CompanyTeam(Schema):
    staff: list[StaffLine]
    invitations: list[SentInvitation]


class LinkRequestInput(Schema):
    invite_code: Annotated[str, StringConstraints(min_length=1, max_length=40)]


class SentLinkRequest(Schema):
    id: UUID
    created_at: datetime
    condo_name: str


class CompanyContact(Schema):
    name: str
    tax_id: str
    owner: Person
    owner_email: str


class ReceivedLinkRequest(CompanyContact):
    id: UUID


class CompanyLink(Schema):
    """A condo's company, or else the companies that asked to administer it."""

    company: CompanyContact | None
    requests: list[ReceivedLinkRequest]


class PortfolioTotals(Schema):
    unit_count: int
    open_request_count: int
    overdue_cents: int
    billed_cents: int
    collected_cents: int
    balance_cents: int
    fee_due_count: int
    report_due_count: int


class CompanyDashboard(Schema):
    month: Month
    totals: PortfolioTotals
    condos: list[CondoStatus]


class CondoCost(Schema):
    condo_id: UUID
    name: str
    cost_cents: int


class PortfolioCosts(Schema):
    """Monthly cost per unit, highest first. A null `category` is the sum of all categories."""

    category: ExpenseCategory | None
    median_cents: int
    condos: list[CondoCost]


class BulkDraftQuery(Schema):
    month: Month | None = None


class BulkDraft(Schema):
    condo_id: UUID
    name: str
    unit_count: int


class BulkFeeDraft(BulkDraft):
    """The cents are 0 for a condo with no earlier fee, or with no budget for the month's year."""

    is_issued: bool
    due_date: date
    last_total_cents: int
    last_reserve_cents: int
    budget_cents: int


class BulkFeeDrafts(Schema):
    month: Month
    condos: list[BulkFeeDraft]


class BulkFeeRun(FeeRunInput):
    condo_id: UUID


class BulkFeeInput(Schema):
    runs: list[BulkFeeRun] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class BulkFeePreview(Schema):
    """With an `errorCode`, issuing would be refused and the figures are 0."""

    condo_id: UUID
    error_code: str | None = None
    charge_count: int = 0
    min_cents: int = 0
    max_cents: int = 0


class BulkReportDraft(BulkDraft):
    is_published: bool
    income_cents: int
    expense_cents: int


class BulkReportDrafts(Schema):
    month: Month
    condos: list[BulkReportDraft]


class BulkReportInput(MonthlyReportInput):
    condo_ids: list[UUID] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class BulkOutcome(StrEnum):
    DONE = "done"
    ALREADY_DONE = "already_done"
    FAILED = "failed"


class BulkResult(Schema):
    condo_id: UUID
    outcome: BulkOutcome
    error_code: str | None = None
