"""Updates quotes and profiles when a tender is decided or an account is deleted."""

from uuid import UUID

from varanda.condos.signals import account_deleted
from varanda.identity.callers import Caller
from varanda.providers.directory import erase_profile
from varanda.providers.models import QuoteStatus
from varanda.providers.quotes import (
    apply_status,
    decide_group,
    decline_undecided_quotes,
    erase_requests,
    lock_group,
)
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


@account_deleted.connect
def withdraw_deleted_account(caller: Caller) -> None:
    decline_undecided_quotes(caller)
    erase_profile(caller.user_id)
    erase_requests(caller.user_id)
