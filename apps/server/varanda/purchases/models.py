from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.database import Base, Cents, CondoEntity, Entity


class CampaignStatus(StrEnum):
    OPEN = "open"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


class Campaign(CondoEntity):
    """The columns shared by group and joint purchases. Every write takes the row's lock first."""

    __abstract__ = True

    title: Mapped[str]
    description: Mapped[str]
    unit_label: Mapped[str]
    supplier: Mapped[str]
    unit_price_cents: Mapped[Cents]
    min_qty: Mapped[int]
    # Objects with `min_qty` and `unit_price_cents`, in ascending order of `min_qty`.
    tiers: Mapped[list[dict[str, int]]] = mapped_column(JSONB)
    deadline: Mapped[datetime]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[CampaignStatus] = mapped_column(default=CampaignStatus.OPEN)
    cancel_note: Mapped[str | None]
    # The next three are derived from the commitments while open, and fixed at the deadline.
    committed_qty: Mapped[int] = mapped_column(default=0)
    participant_count: Mapped[int] = mapped_column(default=0)
    price_cents: Mapped[Cents]
    # The lowest price notified so far; NULL until the minimum is first reached.
    announced_price_cents: Mapped[Cents | None]
    is_last_day_announced: Mapped[bool] = mapped_column(default=False)


class GroupPurchase(Campaign):
    __tablename__ = "group_purchases"
    __table_args__ = (
        Index(None, "condo_id", "deadline", "id"),
        Index(None, "deadline", "condo_id", postgresql_where=text("status = 'open'")),
        CheckConstraint("committed_qty <= max_qty", name="within_cap"),
    )

    photo_ids: Mapped[list[UUID]]
    shop_price_cents: Mapped[Cents | None]
    max_qty: Mapped[int | None]
    max_qty_per_person: Mapped[int | None]
    delivery_details: Mapped[str]
    reminded_at: Mapped[datetime | None]
    delivered_qty: Mapped[int | None]


class Commitment(Entity):
    __tablename__ = "commitments"
    __table_args__ = (
        UniqueConstraint("purchase_id", "user_id"),
        CheckConstraint("qty > 0", name="positive_qty"),
        CheckConstraint("delivered_qty BETWEEN 0 AND qty", name="delivered_within_qty"),
    )

    purchase_id: Mapped[UUID] = mapped_column(ForeignKey("group_purchases.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    unit_id: Mapped[UUID] = mapped_column(ForeignKey("units.id"))
    qty: Mapped[int]
    charge_id: Mapped[UUID | None] = mapped_column(ForeignKey("charges.id"), unique=True)
    # NULL until delivery, and for a buyer who was dropped before it.
    delivered_qty: Mapped[int | None]
    package_id: Mapped[UUID | None] = mapped_column(ForeignKey("packages.id"), unique=True)


class PurchaseQuestion(CondoEntity):
    __tablename__ = "purchase_questions"

    purchase_id: Mapped[UUID] = mapped_column(ForeignKey("group_purchases.id"), index=True)
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str]
    answer: Mapped[str | None]


class PurchaseProposal(CondoEntity):
    __tablename__ = "purchase_proposals"
    __table_args__ = (
        Index(None, "condo_id", "created_at", "id", postgresql_where=text("purchase_id IS NULL")),
    )

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    description: Mapped[str]
    # The campaign that the proposal became.
    purchase_id: Mapped[UUID | None] = mapped_column(ForeignKey("group_purchases.id"))


class ProposalInterest(Base):
    __tablename__ = "proposal_interests"

    proposal_id: Mapped[UUID] = mapped_column(
        ForeignKey("purchase_proposals.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    qty: Mapped[int]
