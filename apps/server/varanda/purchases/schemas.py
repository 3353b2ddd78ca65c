from datetime import datetime
from enum import StrEnum
from itertools import pairwise
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from varanda.core.pagination import PageQuery, SearchQuery
from varanda.core.schemas import Name, Note, Schema, Timestamp
from varanda.files.schemas import FileIds, Person, Photo
from varanda.purchases.models import CampaignStatus
from varanda.realtime.server import ServerEvent

MAX_QTY = 100_000
MAX_UNIT_PRICE_CENTS = 100_000_000
MAX_TIER_COUNT = 5

Quantity = Annotated[int, Field(strict=True, ge=1, le=MAX_QTY)]
DeliveredQuantity = Annotated[int, Field(strict=True, ge=0, le=MAX_QTY)]
UnitPrice = Annotated[int, Field(strict=True, ge=1, le=MAX_UNIT_PRICE_CENTS)]
Description = Annotated[str, StringConstraints(strip_whitespace=True, max_length=2000)]


class PriceTier(Schema):
    min_qty: Quantity
    unit_price_cents: UnitPrice


class CampaignInput(Schema):
    """`unitLabel` is plural, as in "bottles". A tier's price applies from its `minQty` upwards."""

    title: Name
    description: Description = ""
    unit_label: Annotated[str, StringConstraints(strip_whitespace=True, max_length=24)] = ""
    supplier: Annotated[str, StringConstraints(strip_whitespace=True, max_length=120)] = ""
    unit_price_cents: UnitPrice
    min_qty: Quantity
    tiers: list[PriceTier] = Field([], max_length=MAX_TIER_COUNT)
    deadline: Timestamp

    @model_validator(mode="after")
    def check_tiers(self) -> Self:
        self.tiers.sort(key=lambda tier: tier.min_qty)
        if len({tier.min_qty for tier in self.tiers}) < len(self.tiers):
            raise ValueError("tiers repeat a minQty")
        prices = [self.unit_price_cents, *(tier.unit_price_cents for tier in self.tiers)]
        if any(later > earlier for earlier, later in pairwise(prices)):
            raise ValueError(f"unitPriceCents must not rise with quantity, but is {prices}")
        return self


class GroupPurchaseTerms(CampaignInput):
    photo_ids: FileIds = Field([])
    shop_price_cents: UnitPrice | None = None
    max_qty: Quantity | None = None
    max_qty_per_person: Quantity | None = None
    delivery_details: Description = ""

    @model_validator(mode="after")
    def check_cap(self) -> Self:
        highest_qty = max([self.min_qty, *(tier.min_qty for tier in self.tiers)])
        if self.max_qty and self.max_qty < highest_qty:
            raise ValueError(f"maxQty {self.max_qty} is below minQty {highest_qty}")
        return self


class GroupPurchaseInput(GroupPurchaseTerms):
    proposal_id: UUID | None = None
    # A past campaign of the condo, whose photos may be reused.
    template_id: UUID | None = None


class DeadlineInput(Schema):
    deadline: Timestamp


class QuantityInput(Schema):
    qty: Quantity


class PurchaseFilter(StrEnum):
    OPEN = "open"
    MINE = "mine"
    PAST = "past"


class PurchaseQuery(PageQuery):
    filter: PurchaseFilter | None = None


class CampaignLine(Schema):
    """`priceCents` is the unit price of the tier reached; it is final once the campaign closes."""

    id: UUID
    title: str
    unit_label: str
    status: CampaignStatus
    deadline: datetime
    unit_price_cents: int
    min_qty: int
    tiers: list[PriceTier]
    price_cents: int
    committed_qty: int
    participant_count: int


class GroupPurchaseLine(CampaignLine):
    photos: list[Photo]
    shop_price_cents: int | None
    max_qty: int | None
    my_qty: int | None


class OrderPayment(StrEnum):
    UNPAID = "unpaid"
    PAID = "paid"
    CANCELLED = "cancelled"


class PurchaseOrder(Schema):
    """A commitment after success. `manualRefundCents` is owed on a payment made outside the app."""

    id: UUID
    buyer: Person
    unit_label: str
    qty: int
    delivered_qty: int | None
    charge_id: UUID
    payment: OrderPayment
    amount_cents: int
    refunded_cents: int
    manual_refund_cents: int
    package_id: UUID | None
    collected_at: datetime | None


class OrderQuery(SearchQuery):
    payment: OrderPayment | None = None


class OrderTotals(Schema):
    """Totals of the orders that are not cancelled."""

    qty: int
    order_count: int
    paid_count: int
    collected_count: int
    total_cents: int
    paid_cents: int


class PurchaseParticipant(Schema):
    id: UUID
    person: Person
    unit_label: str
    qty: int


class GroupPurchaseDetail(GroupPurchaseLine):
    """`orderTotals` is set only for managers, once charges exist."""

    condo_id: UUID
    description: str
    supplier: str
    delivery_details: str
    max_qty_per_person: int | None
    delivered_qty: int | None
    cancel_note: str | None
    question_count: int
    unanswered_count: int
    first_participants: list[PurchaseParticipant] = Field([])
    my_order: PurchaseOrder | None = None
    order_totals: OrderTotals | None = None


class Shortfall(Schema):
    order_id: UUID
    delivered_qty: DeliveredQuantity


class PurchaseDeliveryInput(Schema):
    """Every order that is absent from `shortfalls` was delivered in full."""

    shortfalls: list[Shortfall] = Field([], max_length=5000)


class PurchaseSavings(Schema):
    """Savings against shop prices, on delivered quantities."""

    my_cents: int
    building_cents: int
    campaign_count: int


class PurchaseTextInput(Schema):
    text: Note


class PurchaseQuestionLine(Schema):
    id: UUID
    created_at: datetime
    author: Person
    text: str
    answer: str | None


class ProposalInput(Schema):
    title: Name
    description: Description = ""
    qty: Quantity = 1


class ProposalLine(Schema):
    id: UUID
    created_at: datetime
    author: Person
    title: str
    description: str
    interested_count: int
    total_qty: int
    my_qty: int | None


class CampaignEvent(ServerEvent):
    """Emitted as `campaign` when a group or joint purchase changes."""

    id: UUID
    status: CampaignStatus
    committed_qty: int
    participant_count: int
    price_cents: int
