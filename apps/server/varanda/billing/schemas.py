from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from varanda.adapters.payments import DeclineReason, PaymentMethod
from varanda.billing.models import CancelReason, ChargeKind, ChargeStatus, FeeRunKind, PaymentStatus
from varanda.core.pagination import SearchQuery
from varanda.core.schemas import (
    CalendarDate,
    DecimalString,
    Month,
    NonNegativeCents,
    Note,
    PositiveCents,
    Schema,
)
from varanda.files.schemas import Attachment


class FeeRunInput(Schema):
    """`reserveCents` is the part of `totalCents` that goes to the reserve fund."""

    reference_month: Month
    due_date: CalendarDate
    total_cents: PositiveCents
    reserve_cents: NonNegativeCents = 0

    @model_validator(mode="after")
    def check_reserve(self) -> Self:
        if self.reserve_cents > self.total_cents:
            raise ValueError(f"reserveCents {self.reserve_cents} exceeds totalCents")
        return self


class FeeDraft(Schema):
    """The next ordinary fee, continuing from the latest one. `totalCents` is 0 for the first."""

    reference_month: Month
    due_date: date
    total_cents: int
    reserve_cents: int


class FeeShare(Schema):
    unit_id: UUID
    unit_label: str
    fraction: DecimalString
    amount_cents: int
    rounding_cents: int
    previous_cents: int | None


class FeeRunPreview(Schema):
    charges: list[FeeShare]


class FeeRunSummary(Schema):
    """`collectedCents` includes charges that were settled outside the app."""

    id: UUID
    kind: FeeRunKind
    title: str
    reference_month: Month
    due_date: date
    total_cents: int
    reserve_cents: int
    cancelled_at: datetime | None
    charge_count: int
    collected_count: int
    collected_cents: int
    open_cents: int
    overdue_cents: int


class Cancellation(Schema):
    note: Note


class Settlement(Schema):
    """`lateFeeCents` is the fine and interest that were received on top of the charge."""

    late_fee_cents: NonNegativeCents = 0
    proof_id: UUID
    note: Note | None = None


class ChargeQuery(SearchQuery):
    """`mine` limits a manager to their own charges. `search` matches the unit."""

    mine: bool = False
    status: ChargeStatus | None = None
    fee_run_id: UUID | None = None
    unit_id: UUID | None = None


class ChargeLine(Schema):
    id: UUID
    unit_id: UUID
    unit_label: str
    kind: ChargeKind
    description: str
    reference_month: Month | None
    amount_cents: int
    due_date: date
    status: ChargeStatus
    paid_at: datetime | None
    cancel_reason: CancelReason | None


class ChargeBalance(Schema):
    """What the caller has to pay. `nextCharge` is the unpaid charge that is due first."""

    unpaid_cents: int
    overdue_cents: int
    unpaid_count: int
    next_charge: ChargeLine | None


class LateFeeRates(Schema):
    """In basis points: 200 is 2%, the legal cap of the fine."""

    fine_rate: int = Field(0, ge=0, le=200)
    monthly_interest_rate: int = Field(0, ge=0, le=1000)


class LateFee(Schema):
    day_count: int = 0
    fine_cents: int = 0
    interest_cents: int = 0

    @property
    def total_cents(self) -> int:
        return self.fine_cents + self.interest_cents


class PaymentInput(Schema):
    method: PaymentMethod


class PaymentAttempt(Schema):
    id: UUID
    method: PaymentMethod
    status: PaymentStatus
    amount_cents: int
    expires_at: datetime
    checkout_url: str | None
    pix_payload: str | None
    decline_reason: DeclineReason | None


class ChargeDetail(ChargeLine):
    """`payment` is the attempt that paid the charge, or else the caller's latest live one.

    `lateFee` is what paying today adds; `lateFeeCents` is what was paid.
    """

    condo_id: UUID
    reserve_cents: int
    refunded_cents: int
    payment_ref: str | None
    cancel_note: str | None
    late_fee_cents: int
    waiver_note: str | None
    is_own: bool
    late_fee: LateFee = Field(default_factory=LateFee)
    proof: Attachment | None = None
    payment: PaymentAttempt | None = None
    is_online_payment_available: bool = False
