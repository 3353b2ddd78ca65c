"""Applies the managers' decisions on a tender to the quotes of the invited providers."""

from uuid import UUID

from varanda.providers.models import QuoteStatus
from varanda.providers.quotes import apply_status, decide_group, lock_group
from varanda.savings.models import Bid, Tender
from varanda.savings.signals import bid_removed, tender_closed


@tender_closed.connect
def decide_tender_quotes(tender: Tender, awarded_bid_id: UUID | None) -> None:
    quote_ids = {quote.bid_id: quote.id for quote in lock_group(tender.id) if quote.bid_id}
    decide_group(tender.id, quote_ids.get(awarded_bid_id) if awarded_bid_id else None)


@bid_removed.connect
def decline_bid_quote(bid: Bid) -> None:
    for quote in lock_group(bid.tender_id):
        if quote.bid_id == bid.id:
            apply_status(quote, quote.requester_id, QuoteStatus.DECLINED)
