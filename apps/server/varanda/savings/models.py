from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.database import Base, Cents, CondoEntity
from varanda.spending.models import CondoKeyed, ExpenseCategory


class SpendingAlertKind(StrEnum):
    """Declared in descending priority."""

    CONTRACT_RENEWAL = "contract_renewal"
    DUPLICATE_PAYMENT = "duplicate_payment"
    CONSUMPTION_SPIKE = "consumption_spike"
    PRICE_CREEP = "price_creep"
    ABOVE_HISTORY = "above_history"
    OVER_BUDGET = "over_budget"
    MISSING_RECEIPT = "missing_receipt"


class SpendingAlertStatus(StrEnum):
    OPEN = "open"
    ACTED = "acted"
    DISMISSED = "dismissed"


class TenderStatus(StrEnum):
    OPEN = "open"
    AWARDED = "awarded"
    CANCELLED = "cancelled"


class IdeaStatus(StrEnum):
    PROPOSED = "proposed"
    ADOPTED = "adopted"
    DECLINED = "declined"


class Contract(CondoEntity):
    __tablename__ = "contracts"
    __table_args__ = (Index(None, "condo_id", "renews_on", "id"),)

    title: Mapped[str]
    supplier: Mapped[str]
    category: Mapped[ExpenseCategory]
    monthly_cents: Mapped[Cents]
    renews_on: Mapped[date]
    # The lead time, in days, of the last reminder sent for `renews_on`.
    reminded_day_count: Mapped[int | None]
    ended_at: Mapped[datetime | None]


class Tender(CondoEntity):
    """A comparison of bids for a monthly contract or a one-off job."""

    __tablename__ = "tenders"
    __table_args__ = (Index(None, "condo_id", "id"),)

    title: Mapped[str]
    scope: Mapped[str]
    category: Mapped[ExpenseCategory]
    # What the service costs a month now. NULL for a one-off job or a new service.
    current_monthly_cents: Mapped[Cents | None]
    contract_id: Mapped[UUID | None] = mapped_column(ForeignKey("contracts.id"), index=True)
    status: Mapped[TenderStatus] = mapped_column(default=TenderStatus.OPEN)
    decision_note: Mapped[str | None]


class Bid(CondoEntity):
    __tablename__ = "bids"

    tender_id: Mapped[UUID] = mapped_column(ForeignKey("tenders.id"), index=True)
    supplier: Mapped[str]
    monthly_cents: Mapped[Cents]
    upfront_cents: Mapped[Cents]
    notes: Mapped[str]
    attachment_file_ids: Mapped[list[UUID]]
    is_awarded: Mapped[bool] = mapped_column(default=False)


class BidVote(Base):
    __tablename__ = "bid_votes"

    tender_id: Mapped[UUID] = mapped_column(ForeignKey("tenders.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    bid_id: Mapped[UUID] = mapped_column(ForeignKey("bids.id", ondelete="CASCADE"), index=True)


class SpendingAlert(CondoEntity):
    """A stored `rules.Finding`."""

    __tablename__ = "spending_alerts"
    __table_args__ = (UniqueConstraint("condo_id", "kind", "key"),)

    kind: Mapped[SpendingAlertKind]
    key: Mapped[str]
    category: Mapped[ExpenseCategory | None]
    subject: Mapped[str]
    day: Mapped[date]
    observed: Mapped[Cents]
    reference: Mapped[Cents]
    cost_cents: Mapped[Cents]
    history: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    expense_ids: Mapped[list[UUID]]
    contract_id: Mapped[UUID | None] = mapped_column(ForeignKey("contracts.id"))
    tender_id: Mapped[UUID | None] = mapped_column(ForeignKey("tenders.id"))
    status: Mapped[SpendingAlertStatus] = mapped_column(default=SpendingAlertStatus.OPEN)
    note: Mapped[str | None]
    resolved_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))


class Initiative(CondoEntity):
    """A stated baseline that is measured against recorded expenses.

    With `expense_id`, the baseline is for that one purchase. Otherwise it is monthly, and applies
    to the expenses of `category` paid to `supplier_keys`, or to anyone if that list is empty.
    """

    __tablename__ = "initiatives"
    __table_args__ = (Index(None, "condo_id"),)

    title: Mapped[str]
    category: Mapped[ExpenseCategory]
    baseline_cents: Mapped[Cents]
    first_month: Mapped[date]
    last_month: Mapped[date | None]
    supplier_keys: Mapped[list[str]] = mapped_column(server_default="{}")
    expense_id: Mapped[UUID | None] = mapped_column(ForeignKey("expenses.id"), unique=True)
    building_count: Mapped[int | None]
    tender_id: Mapped[UUID | None] = mapped_column(ForeignKey("tenders.id"), unique=True)


class SavingIdea(CondoEntity):
    __tablename__ = "saving_ideas"
    __table_args__ = (Index(None, "condo_id", "id"),)

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    text: Mapped[str]
    category: Mapped[ExpenseCategory]
    status: Mapped[IdeaStatus] = mapped_column(default=IdeaStatus.PROPOSED)
    decision_note: Mapped[str | None]
    initiative_id: Mapped[UUID | None] = mapped_column(ForeignKey("initiatives.id"))


class IdeaSupport(Base):
    __tablename__ = "idea_supports"

    idea_id: Mapped[UUID] = mapped_column(ForeignKey("saving_ideas.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)


class ComparisonConsent(CondoKeyed):
    """The condo shares its cost per unit, and in return sees that of similar buildings."""

    __tablename__ = "comparison_consents"
