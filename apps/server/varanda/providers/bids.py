"""Mirrors a provider's offer as a bid. The caller holds the tender's lock."""

from uuid import UUID

from sqlalchemy import delete

from varanda.core.database import get_row, session
from varanda.identity.callers import Caller
from varanda.providers import texts
from varanda.providers.schemas import QuoteOffer
from varanda.savings.models import Bid, BidVote, Tender
from varanda.savings.schemas import BidInput
from varanda.savings.tenders import insert_bid


def save_bid(provider: Caller, tender_id: UUID, bid_id: UUID | None, offer: QuoteOffer) -> UUID:
    monthly_cents = offer.price_cents if offer.is_monthly else 0
    upfront_cents = offer.price_cents - monthly_cents
    if bid_id is None:
        details = BidInput(
            supplier=provider.name,
            monthly_cents=monthly_cents,
            upfront_cents=upfront_cents,
            notes=texts.BID_NOTES.get(provider.language),
        )
        return insert_bid(get_row(Tender, tender_id), details, provider.user_id).id
    bid = get_row(Bid, bid_id)
    bid.monthly_cents, bid.upfront_cents = monthly_cents, upfront_cents
    # The votes were cast for the previous price.
    session.execute(delete(BidVote).where(BidVote.bid_id == bid_id))
    return bid_id


def withdraw_bid(bid_id: UUID) -> None:
    session.execute(delete(Bid).where(Bid.id == bid_id))
