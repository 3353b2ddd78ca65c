from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from varanda.condos.states import State
from varanda.core.pagination import PageQuery, SearchQuery
from varanda.core.schemas import Name, Note, PositiveCents, Schema
from varanda.files.schemas import FileIds, Person, Photo
from varanda.providers.models import ListingStatus, ProviderCategory, QuoteStatus
from varanda.providers.workflow import QuoteAction, QuoteParty

ProviderIds = Annotated[list[UUID], Field(min_length=1, max_length=5)]


class ServedCity(Schema):
    """Cities in different states may share a name."""

    name: Name
    state: State


class ProviderInput(Schema):
    categories: list[ProviderCategory] = Field(min_length=1, max_length=len(ProviderCategory))
    description: Note
    serves_cities: list[ServedCity] = Field(min_length=1, max_length=20)
    photo_ids: FileIds = Field(default_factory=list)


class ProviderQuery(SearchQuery):
    category: ProviderCategory | None = None
    # Lists the providers hidden from the condo instead. It has no effect for a non-manager.
    hidden: bool = False


class ProviderSummary(Schema):
    """`ratingAvg` is 0 until the first rating."""

    id: UUID
    user: Person
    categories: list[ProviderCategory]
    description: str
    rating_avg: float
    rating_count: int


class ProviderLine(ProviderSummary):
    listing_status: ListingStatus
    condo_job_count: int


class ProviderProfile(ProviderSummary):
    serves_cities: list[ServedCity]
    photos: list[Photo]
    # The number of ratings with 1, 2, 3, 4 and 5 stars.
    star_counts: list[int]


class ProviderDetail(ProviderProfile, ProviderLine):
    pass


class OwnProvider(Schema):
    profile: ProviderProfile | None
    requested_count: int
    accepted_count: int
    completed_count: int


class ListingInput(Schema):
    status: ListingStatus


class ProviderReview(Schema):
    id: UUID
    rating: int
    review: str | None
    rated_at: datetime
    first_name: str
    is_same_condo: bool


class QuoteInput(Schema):
    provider_ids: ProviderIds
    text: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000)]
    photo_ids: FileIds = Field(default_factory=list)


class TenderInvitation(Schema):
    provider_ids: ProviderIds


class QuoteQuery(PageQuery):
    party: QuoteParty = QuoteParty.REQUESTER
    status: QuoteStatus | None = None


class QuoteLine(Schema):
    id: UUID
    created_at: datetime
    provider_id: UUID
    provider: Person
    rating_avg: float
    rating_count: int
    requester: Person
    condo_name: str
    text: str
    status: QuoteStatus
    price_cents: int | None
    is_monthly: bool
    rating: int | None


class QuoteDetail(QuoteLine):
    condo_id: UUID
    city: str
    thread_id: UUID
    tender_id: UUID | None
    photos: list[Photo]
    review: str | None
    party: QuoteParty
    actions: list[QuoteAction]
    # The other quotes for the same job, cheapest first. Empty for the provider.
    alternatives: list[QuoteLine]


class QuoteOffer(Schema):
    price_cents: PositiveCents
    is_monthly: bool = False


class QuoteAcceptance(Schema):
    """`priceCents` is the price that the requester saw."""

    price_cents: PositiveCents


class QuoteRating(Schema):
    rating: int = Field(strict=True, ge=1, le=5)
    review: Note | None = None
