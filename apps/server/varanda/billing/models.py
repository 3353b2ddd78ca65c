from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from varanda.adapters.payments import DeclineReason, PaymentMethod
from varanda.core.database import Base, Cents, CondoEntity, Entity


class FeeRunKind(StrEnum):
    ORDINARY = "ordinary"
    EXTRA = "extra"


class ChargeKind(StrEnum):
    FEE = "fee"
    BOOKING = "booking"
    PURCHASE = "purchase"
    OTHER = "other"


class ChargeStatus(StrEnum):
    OPEN = "open"
    PAID = "paid"
    OVERDUE = "overdue"
    CANCELLED = "cancelled"


UNPAID_STATUSES = (ChargeStatus.OPEN, ChargeStatus.OVERDUE)


class CancelReason(StrEnum):
    WITHDRAWN = "withdrawn"
    SETTLED_OUTSIDE = "settled_outside"
    RENEGOTIATED = "renegotiated"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    # Money arrived but did not pay the charge, and is refunded in full.
    RETURNED = "returned"


class Fund(StrEnum):
    ORDINARY = "ordinary"
    RESERVE = "reserve"


class BillingSettings(Base):
    """A condo without a row has no late fine and no interest. Rates are in basis points."""

    __tablename__ = "billing_settings"
    __table_args__ = (CheckConstraint("fine_rate BETWEEN 0 AND 200", name="legal_fine"),)

    condo_id: Mapped[UUID] = mapped_column(ForeignKey("condos.id"), primary_key=True)
    fine_rate: Mapped[int]
    monthly_interest_rate: Mapped[int]


class FeeRun(CondoEntity):
    __tablename__ = "fee_runs"
    __table_args__ = (
        Index(None, "condo_id", "due_date", "id"),
        Index(
            "uq_fee_runs_ordinary_month",
            "condo_id",
            "reference_month",
            unique=True,
            postgresql_where=text("kind = 'ordinary' AND cancelled_at IS NULL"),
        ),
        CheckConstraint("reserve_cents BETWEEN 0 AND total_cents", name="reserve_within_total"),
    )

    kind: Mapped[FeeRunKind]
    title: Mapped[str] = mapped_column(default="")
    reference_month: Mapped[date]
    due_date: Mapped[date]
    total_cents: Mapped[Cents]
    reserve_cents: Mapped[Cents]
    charge_count: Mapped[int] = mapped_column(default=0)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    cancelled_at: Mapped[datetime | None]
    # Whether the managers were reminded to issue the following month's run.
    is_successor_reminded: Mapped[bool] = mapped_column(server_default="false")


class Charge(CondoEntity):
    __tablename__ = "charges"
    __table_args__ = (
        UniqueConstraint("fee_run_id", "unit_id"),
        Index(
            None,
            "fee_run_id",
            postgresql_include=["status", "cancel_reason", "amount_cents"],
            postgresql_where=text("status != 'paid'"),
        ),
        Index(None, "unit_id", "due_date", "id"),
        Index(None, "condo_id", "due_date", "id"),
        Index(None, "payer_id", postgresql_where=text("payer_id IS NOT NULL")),
        Index(None, "condo_id", "status", postgresql_where=text("status IN ('open', 'overdue')")),
        Index(
            None,
            "condo_id",
            "unit_id",
            postgresql_include=["amount_cents", "due_date", "reminded_on"],
            postgresql_where=text("status = 'overdue' AND kind != 'purchase'"),
        ),
        Index(
            None,
            "unit_id",
            "import_key",
            unique=True,
            postgresql_where=text("import_key IS NOT NULL"),
        ),
        CheckConstraint("amount_cents > 0", name="positive_amount"),
        CheckConstraint("status != 'paid' OR paid_at IS NOT NULL", name="paid_has_time"),
    )

    unit_id: Mapped[UUID] = mapped_column(ForeignKey("units.id"))
    fee_run_id: Mapped[UUID | None] = mapped_column(ForeignKey("fee_runs.id"))
    # Set for booking and purchase charges, which only this user and the managers see.
    payer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    is_owner_only: Mapped[bool] = mapped_column(server_default="false")
    kind: Mapped[ChargeKind]
    # Empty for an ordinary fee, which is titled by `reference_month`.
    description: Mapped[str] = mapped_column(server_default="")
    reference_month: Mapped[date | None]
    amount_cents: Mapped[Cents]
    # The part of `amount_cents` that goes to the reserve fund.
    reserve_cents: Mapped[Cents] = mapped_column(server_default="0")
    refunded_cents: Mapped[Cents] = mapped_column(server_default="0")
    due_date: Mapped[date]
    status: Mapped[ChargeStatus] = mapped_column(server_default=ChargeStatus.OPEN)
    payment_ref: Mapped[str | None]
    paid_at: Mapped[datetime | None]
    cancel_reason: Mapped[CancelReason | None]
    cancel_note: Mapped[str | None]
    proof_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"))
    # The fine and interest that were received with the charge.
    late_fee_cents: Mapped[Cents] = mapped_column(server_default="0")
    # The reason for waiving the fine and interest; NULL while they apply.
    waiver_note: Mapped[str | None]
    reminded_on: Mapped[date | None]
    # Identifies the row of an imported debt, so that importing the file again adds nothing.
    import_key: Mapped[str | None]


class Payment(Entity):
    """One attempt to pay a charge."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(
            "uq_payments_succeeded_charge",
            "charge_id",
            unique=True,
            postgresql_where=text("status = 'succeeded'"),
        ),
    )

    charge_id: Mapped[UUID] = mapped_column(ForeignKey("charges.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    method: Mapped[PaymentMethod]
    amount_cents: Mapped[Cents]
    # The part of `amount_cents` that is fine and interest.
    late_fee_cents: Mapped[Cents] = mapped_column(server_default="0")
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.PENDING)
    expires_at: Mapped[datetime]
    reference: Mapped[str | None]
    checkout_url: Mapped[str | None]
    pix_payload: Mapped[str | None]
    decline_reason: Mapped[DeclineReason | None]


class Refund(Entity):
    """Money owed back to a payer. It is an outbox item until `sent_at` is set."""

    __tablename__ = "refunds"
    __table_args__ = (
        Index(None, "created_at", postgresql_where=text("sent_at IS NULL")),
        CheckConstraint("amount_cents > 0", name="positive_amount"),
    )

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    amount_cents: Mapped[Cents]
    sent_at: Mapped[datetime | None]


class IncomeEntry(CondoEntity):
    """Money that the condo received, or refunded if negative. Rows are never updated."""

    __tablename__ = "income_entries"
    __table_args__ = (Index(None, "condo_id", "received_on"),)

    # NULL for income that no charge caused, such as rent or interest.
    charge_id: Mapped[UUID | None] = mapped_column(ForeignKey("charges.id"), index=True)
    description: Mapped[str] = mapped_column(server_default="")
    fund: Mapped[Fund]
    amount_cents: Mapped[Cents]
    received_on: Mapped[date]
