"""Which party may do what to a quote in each status."""

from enum import StrEnum

from varanda.providers.models import QuoteStatus


class QuoteParty(StrEnum):
    REQUESTER = "requester"
    PROVIDER = "provider"


class QuoteAction(StrEnum):
    OFFER = "offer"
    ACCEPT = "accept"
    COMPLETE = "complete"
    RATE = "rate"
    DECLINE = "decline"


UNDECIDED_STATUSES = (QuoteStatus.REQUESTED, QuoteStatus.OFFERED)
ALLOWED_STATUSES: dict[QuoteParty, dict[QuoteAction, tuple[QuoteStatus, ...]]] = {
    QuoteParty.REQUESTER: {
        QuoteAction.ACCEPT: (QuoteStatus.OFFERED,),
        QuoteAction.COMPLETE: (QuoteStatus.ACCEPTED,),
        QuoteAction.RATE: (QuoteStatus.COMPLETED,),
        QuoteAction.DECLINE: (*UNDECIDED_STATUSES, QuoteStatus.ACCEPTED),
    },
    QuoteParty.PROVIDER: {
        QuoteAction.OFFER: UNDECIDED_STATUSES,
        QuoteAction.COMPLETE: (QuoteStatus.ACCEPTED,),
        QuoteAction.DECLINE: UNDECIDED_STATUSES,
    },
}


def list_actions(
    party: QuoteParty, status: QuoteStatus, *, is_rated: bool, is_tender: bool
) -> list[QuoteAction]:
    """Return what `party` may do, with the next step first."""
    excluded = {QuoteAction.RATE} if is_rated else set()
    if is_tender and party == QuoteParty.REQUESTER:
        # The condo's managers decide these on the tender.
        excluded |= {QuoteAction.ACCEPT, QuoteAction.DECLINE}
    return [
        action
        for action, statuses in ALLOWED_STATUSES[party].items()
        if status in statuses and action not in excluded
    ]
