from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.database import Cents, CondoEntity
from varanda.purchases.models import Campaign
from varanda.spending.models import ExpenseCategory


class JointPurchase(Campaign):
    """A campaign whose buyers are condos. `condo_id` is the organizer."""

    __tablename__ = "joint_purchases"
    __table_args__ = (Index(None, "deadline", postgresql_where=text("status = 'open'")),)

    category: Mapped[ExpenseCategory]
    invite_code: Mapped[str] = mapped_column(unique=True)


class JointParticipation(CondoEntity):
    """A condo's access to a joint purchase, and its commitment if `qty` is positive."""

    __tablename__ = "joint_participations"
    __table_args__ = (
        UniqueConstraint("joint_purchase_id", "condo_id"),
        Index(None, "condo_id"),
        CheckConstraint("delivered_qty BETWEEN 0 AND qty", name="delivered_within_qty"),
    )

    joint_purchase_id: Mapped[UUID] = mapped_column(ForeignKey("joint_purchases.id"))
    qty: Mapped[int] = mapped_column(server_default="0")
    # The unit price that the condo paid before. No other condo sees it.
    previous_price_cents: Mapped[Cents | None]
    delivered_qty: Mapped[int | None]
