from uuid import UUID

from varanda.core.pagination import Items, Page, PageQuery
from varanda.core.routing import route
from varanda.identity.access import MANAGERS, MEMBERS, SIGNED_IN
from varanda.identity.callers import Caller, Member
from varanda.providers import directory, quote_queries, quotes
from varanda.providers.schemas import (
    ListingInput,
    OwnProvider,
    ProviderDetail,
    ProviderInput,
    ProviderLine,
    ProviderQuery,
    ProviderReview,
    QuoteAcceptance,
    QuoteDetail,
    QuoteInput,
    QuoteLine,
    QuoteOffer,
    QuoteQuery,
    QuoteRating,
    TenderInvitation,
)
from varanda.savings.models import Tender


@route("GET", "/me/provider", SIGNED_IN)
def get_own_provider(caller: Caller) -> OwnProvider:
    return directory.get_own_provider(caller.user_id)


@route("PUT", "/me/provider", SIGNED_IN)
def save_own_provider(caller: Caller, body: ProviderInput) -> OwnProvider:
    directory.save_profile(caller.user_id, body)
    return directory.get_own_provider(caller.user_id)


@route("GET", "/me/provider/reviews", SIGNED_IN)
def list_own_reviews(caller: Caller, query: PageQuery) -> Page[ProviderReview]:
    return directory.list_own_reviews(caller.user_id, query)


@route("GET", "/condos/<uuid:condo_id>/providers", MEMBERS)
def list_providers(member: Member, query: ProviderQuery) -> Page[ProviderLine]:
    return directory.list_providers(member, query)


@route("GET", "/condos/<uuid:condo_id>/providers/<uuid:provider_id>", MEMBERS)
def get_provider(member: Member, provider_id: UUID) -> ProviderDetail:
    return directory.get_provider(member, provider_id)


@route("GET", "/condos/<uuid:condo_id>/providers/<uuid:provider_id>/reviews", MEMBERS)
def list_provider_reviews(
    member: Member, provider_id: UUID, query: PageQuery
) -> Page[ProviderReview]:
    provider = directory.get_provider(member, provider_id)
    return directory.list_reviews(provider.id, member.condo_id, query)


@route("PUT", "/condos/<uuid:condo_id>/providers/<uuid:provider_id>/listing", MANAGERS)
def set_provider_listing(member: Member, provider_id: UUID, body: ListingInput) -> None:
    directory.set_listing_status(member, provider_id, body.status)


@route("POST", "/condos/<uuid:condo_id>/quotes", MEMBERS, status=201)
def request_quotes(member: Member, body: QuoteInput) -> Items[QuoteLine]:
    return Items[QuoteLine](items=quote_queries.list_group(quotes.request_quotes(member, body)))


@route("GET", "/tenders/<uuid:tender_id>/invitations", MANAGERS.of(Tender))
def list_tender_invitations(tender_id: UUID) -> Items[QuoteLine]:
    return Items[QuoteLine](items=quote_queries.list_group(tender_id))


@route("POST", "/tenders/<uuid:tender_id>/invitations", MANAGERS.of(Tender))
def invite_to_tender(member: Member, tender_id: UUID, body: TenderInvitation) -> None:
    quotes.invite_to_tender(member, tender_id, body.provider_ids)


@route("GET", "/quotes", SIGNED_IN)
def list_quotes(caller: Caller, query: QuoteQuery) -> Page[QuoteLine]:
    return quote_queries.list_quotes(caller.user_id, query)


@route("GET", "/quotes/<uuid:quote_id>", SIGNED_IN)
def get_quote(caller: Caller, quote_id: UUID) -> QuoteDetail:
    return quote_queries.get_quote(caller.user_id, quote_id)


@route("POST", "/quotes/<uuid:quote_id>/offer", SIGNED_IN)
def offer_quote_price(caller: Caller, quote_id: UUID, body: QuoteOffer) -> None:
    quotes.offer_price(caller, quote_id, body)


@route("POST", "/quotes/<uuid:quote_id>/accept", SIGNED_IN)
def accept_quote(caller: Caller, quote_id: UUID, body: QuoteAcceptance) -> None:
    """Accept the offer, and decline the other quotes for the same job."""
    quotes.accept_quote(caller, quote_id, body.price_cents)


@route("POST", "/quotes/<uuid:quote_id>/decline", SIGNED_IN)
def decline_quote(caller: Caller, quote_id: UUID) -> None:
    quotes.decline_quote(caller, quote_id)


@route("POST", "/quotes/<uuid:quote_id>/complete", SIGNED_IN)
def complete_quote(caller: Caller, quote_id: UUID) -> None:
    quotes.complete_quote(caller, quote_id)


@route("POST", "/quotes/<uuid:quote_id>/rating", SIGNED_IN)
def rate_quote(caller: Caller, quote_id: UUID, body: QuoteRating) -> None:
    quotes.rate_quote(caller, quote_id, body)
