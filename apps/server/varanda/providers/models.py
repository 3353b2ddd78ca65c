from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, UniqueConstraint
from sqlalchemy import text as sql_text
from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.database import Base, Cents, CondoEntity, Entity


class ProviderCategory(StrEnum):
    PLUMBING = "plumbing"
    ELECTRICAL = "electrical"
    PAINTING = "painting"
    CLEANING = "cleaning"
    RENOVATION = "renovation"
    LOCKSMITH = "locksmith"
    AIR_CONDITIONING = "air_conditioning"
    GARDENING = "gardening"
    ELEVATORS = "elevators"
    SECURITY = "security"
    MOVING = "moving"
    OTHER = "other"


class ListingStatus(StrEnum):
    LISTED = "listed"
    VETTED = "vetted"
    HIDDEN = "hidden"


class QuoteStatus(StrEnum):
    REQUESTED = "requested"
    OFFERED = "offered"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    COMPLETED = "completed"


class Provider(Entity):
    __tablename__ = "providers"
    __table_args__ = (Index(None, "city_keys", postgresql_using="gin"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    categories: Mapped[list[str]]
    description: Mapped[str]
    serves_cities: Mapped[list[str]]
    # `fold_text` of each of `serves_cities`.
    city_keys: Mapped[list[str]]
    photo_ids: Mapped[list[UUID]]
    # 0 until the first rating.
    rating_avg: Mapped[Decimal] = mapped_column(Numeric(3, 2), default=0)
    rating_count: Mapped[int] = mapped_column(default=0)


class ProviderListing(Base):
    """A manager's decision about a provider. A provider without a row is `LISTED`."""

    __tablename__ = "provider_listings"

    condo_id: Mapped[UUID] = mapped_column(ForeignKey("condos.id"), primary_key=True)
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"), primary_key=True)
    status: Mapped[ListingStatus]


class Quote(CondoEntity):
    __tablename__ = "quotes"
    __table_args__ = (
        UniqueConstraint("group_id", "provider_id"),
        Index(None, "requester_id", "created_at", "id"),
        Index(None, "provider_id", "created_at", "id"),
        Index(None, "provider_id", "status", "condo_id"),
        Index(None, "provider_id", "rated_at", "id", postgresql_where=sql_text("rating > 0")),
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating_range"),
        CheckConstraint("rating IS NULL OR status = 'completed'", name="rated_when_completed"),
    )

    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Shared by the quotes that compete for one job. For a tender it is the tender's id.
    group_id: Mapped[UUID]
    text: Mapped[str]
    photo_ids: Mapped[list[UUID]]
    status: Mapped[QuoteStatus] = mapped_column(default=QuoteStatus.REQUESTED)
    price_cents: Mapped[Cents | None]
    # Only an offer to a tender can be monthly.
    is_monthly: Mapped[bool] = mapped_column(default=False)
    tender_id: Mapped[UUID | None] = mapped_column(ForeignKey("tenders.id"))
    bid_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("bids.id", ondelete="SET NULL"), unique=True
    )
    rating: Mapped[int | None]
    review: Mapped[str | None]
    rated_at: Mapped[datetime | None]
