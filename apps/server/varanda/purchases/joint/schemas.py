from uuid import UUID

from pydantic import Field

from varanda.core.schemas import Schema
from varanda.purchases.schemas import (
    CampaignInput,
    CampaignLine,
    DeliveredQuantity,
    Quantity,
    UnitPrice,
)
from varanda.spending.models import ExpenseCategory


class JointPurchaseInput(CampaignInput):
    category: ExpenseCategory


class JointCodeInput(Schema):
    code: str = Field(min_length=1, max_length=40)


class JointCommitmentInput(Schema):
    qty: Quantity
    previous_price_cents: UnitPrice


class JointDeliveryInput(Schema):
    delivered_qty: DeliveredQuantity


class JointPurchaseLine(CampaignLine):
    """`qty`, `previousPriceCents` and `deliveredQty` are those of the caller's condo."""

    category: ExpenseCategory
    qty: int
    previous_price_cents: int | None
    delivered_qty: int | None


class JointCondo(Schema):
    """All that one condo sees of another. `id` is set only if the caller manages that condo."""

    id: UUID | None
    name: str
    qty: int


class JointPurchaseDetail(JointPurchaseLine):
    """`inviteCode` is set only for the organizer's managers."""

    description: str
    supplier: str
    cancel_note: str | None
    is_organizer: bool
    invite_code: str | None
    condos: list[JointCondo] = Field([])
    addable_condo_count: int = 0


class JointPurchaseReference(Schema):
    id: UUID
