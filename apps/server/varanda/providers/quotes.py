"""Changes quotes. Lock order: tender, the quotes of a group by id, then provider or thread."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import func, select, update

from varanda.chat.threads import close_quote_thread, create_quote_thread, erase_quote_subjects
from varanda.core.clock import get_now
from varanda.core.database import get_row, insert_row, lock_row, session
from varanda.core.errors import ConflictError, ForbiddenError, InvalidInputError
from varanda.core.i18n import Text, format_money
from varanda.files.service import require_own_files
from varanda.identity.callers import Caller, Member
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_users
from varanda.providers import texts
from varanda.providers.bids import save_bid, withdraw_bid
from varanda.providers.directory import IS_RATED, get_listed_providers
from varanda.providers.models import Provider, Quote, QuoteStatus
from varanda.providers.quote_queries import get_own_quote, list_quote_actions
from varanda.providers.schemas import QuoteInput, QuoteOffer, QuoteRating
from varanda.providers.workflow import ALLOWED_STATUSES, UNDECIDED_STATUSES, QuoteAction
from varanda.savings.models import Tender
from varanda.savings.tenders import lock_open_tender


def notify_other_party(quote: Quote, actor_id: UUID, title: Text) -> None:
    user_ids = {quote.requester_id, get_row(Provider, quote.provider_id).user_id} - {actor_id}
    path = f"/quotes/{quote.id}"
    notify_users(user_ids, NotificationContent(Topic.QUOTES, None, title, texts.QUOTE_BODY, path))


def apply_status(quote: Quote, actor_id: UUID, status: QuoteStatus) -> None:
    quote.status = status
    if status == QuoteStatus.DECLINED:
        close_quote_thread(quote.id)
    title = texts.STATUS_TITLES[status].format(price=format_money(quote.price_cents or 0))
    notify_other_party(quote, actor_id, title)


def insert_quotes(member: Member, provider_ids: Collection[UUID], **columns: Any) -> None:
    for provider in get_listed_providers(member.condo_id, provider_ids):
        if provider.user.id == member.user_id:
            raise InvalidInputError("quote_to_self", f"Provider {provider.id} is the caller")
        quote = Quote(
            condo_id=member.condo_id,
            requester_id=member.user_id,
            provider_id=provider.id,
            **columns,
        )
        create_quote_thread(insert_row(quote).id, (member.user_id, provider.user.id), quote.text)
        apply_status(quote, member.user_id, QuoteStatus.REQUESTED)


def request_quotes(member: Member, details: QuoteInput) -> UUID:
    """Create one quote for each provider, and return the id of their group."""
    require_own_files(member.user_id, details.photo_ids)
    group_id, photo_ids = uuid4(), list(dict.fromkeys(details.photo_ids))
    insert_quotes(
        member, details.provider_ids, group_id=group_id, text=details.text, photo_ids=photo_ids
    )
    return group_id


def lock_group(group_id: UUID) -> Sequence[Quote]:
    session.flush()
    statement = select(Quote).where(Quote.group_id == group_id).order_by(Quote.id)
    locking = statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    return session.scalars(locking).all()


def invite_to_tender(manager: Member, tender_id: UUID, provider_ids: Collection[UUID]) -> None:
    """Send the tender's title and scope as a quote request to each provider not yet invited."""
    tender = lock_open_tender(tender_id)
    insert_quotes(
        manager,
        set(provider_ids) - {quote.provider_id for quote in lock_group(tender_id)},
        group_id=tender_id,
        tender_id=tender_id,
        text=f"{tender.title}\n{tender.scope}".strip(),
        photo_ids=[],
    )


def lock_quote_scope(quote: Quote) -> None:
    """Lock the tender and the group of `quote`, and reload it."""
    if quote.tender_id:
        lock_row(Tender, quote.tender_id)
    lock_group(quote.group_id)


def lock_quote(caller: Caller, quote_id: UUID, action: QuoteAction) -> Quote:
    quote, party = get_own_quote(caller.user_id, quote_id)
    if action not in ALLOWED_STATUSES[party]:
        raise ForbiddenError("quote_action_forbidden", f"A {party} cannot {action} a quote")
    lock_quote_scope(quote)
    if action == QuoteAction.RATE and quote.rating:
        raise ConflictError("quote_already_rated", f"Quote {quote_id} has rating {quote.rating}")
    if action not in list_quote_actions(quote, party):
        message = f"Cannot {action} quote {quote_id} in status {quote.status}"
        raise ConflictError("quote_status_changed", message)
    return quote


def offer_price(caller: Caller, quote_id: UUID, offer: QuoteOffer) -> None:
    quote = lock_quote(caller, quote_id, QuoteAction.OFFER)
    if offer.is_monthly and quote.tender_id is None:
        raise InvalidInputError("invalid_input", f"isMonthly is set but {quote_id} has no tender")
    if (quote.price_cents, quote.is_monthly) == (offer.price_cents, offer.is_monthly):
        return
    quote.price_cents, quote.is_monthly = offer.price_cents, offer.is_monthly
    if quote.tender_id:
        quote.bid_id = save_bid(caller, quote.tender_id, quote.bid_id, offer)
    apply_status(quote, caller.user_id, QuoteStatus.OFFERED)


def decide_group(group_id: UUID, accepted_id: UUID | None) -> None:
    """Accept quote `accepted_id` and decline the group's other undecided quotes."""
    for quote in lock_group(group_id):
        if quote.status in UNDECIDED_STATUSES:
            status = QuoteStatus.ACCEPTED if quote.id == accepted_id else QuoteStatus.DECLINED
            apply_status(quote, quote.requester_id, status)


def accept_quote(caller: Caller, quote_id: UUID, price_cents: int) -> None:
    quote = lock_quote(caller, quote_id, QuoteAction.ACCEPT)
    if quote.price_cents != price_cents:
        message = f"priceCents is {price_cents} but the current offer is {quote.price_cents}"
        raise ConflictError("quote_price_changed", message)
    decide_group(quote.group_id, quote_id)


def decline_quote(caller: Caller, quote_id: UUID) -> None:
    quote = lock_quote(caller, quote_id, QuoteAction.DECLINE)
    apply_status(quote, caller.user_id, QuoteStatus.DECLINED)
    if quote.bid_id:
        withdraw_bid(quote.bid_id)


def decline_undecided_quotes(caller: Caller) -> None:
    """Decline the caller's undecided quotes, except invitations sent on behalf of a condo."""
    is_own_request = (Quote.requester_id == caller.user_id) & Quote.tender_id.is_(None)
    statement = (
        select(Quote)
        .join(Provider)
        .where(is_own_request | (Provider.user_id == caller.user_id))
        .where(Quote.status.in_(UNDECIDED_STATUSES))
        .order_by(Quote.group_id)
    )
    for quote in session.scalars(statement).all():
        lock_quote_scope(quote)
        if quote.status in UNDECIDED_STATUSES:
            decline_quote(caller, quote.id)


def erase_requests(user_id: UUID) -> None:
    """Erase the text, photos and review of the user's quotes. Their ratings still count."""
    is_own = Quote.requester_id == user_id
    session.execute(update(Quote).where(is_own).values(review=None))
    statement = update(Quote).where(is_own, Quote.tender_id.is_(None)).values(text="", photo_ids=[])
    erase_quote_subjects(session.scalars(statement.returning(Quote.id)).all())


def complete_quote(caller: Caller, quote_id: UUID) -> None:
    quote = lock_quote(caller, quote_id, QuoteAction.COMPLETE)
    apply_status(quote, caller.user_id, QuoteStatus.COMPLETED)


def rate_quote(caller: Caller, quote_id: UUID, details: QuoteRating) -> None:
    quote = lock_quote(caller, quote_id, QuoteAction.RATE)
    quote.rating, quote.review, quote.rated_at = details.rating, details.review, get_now()
    # The aggregate runs after the lock is granted, so it includes every committed rating.
    provider = lock_row(Provider, quote.provider_id)
    statement = select(func.avg(Quote.rating), func.count()).where(
        Quote.provider_id == provider.id, IS_RATED
    )
    provider.rating_avg, provider.rating_count = session.execute(statement).one()
    notify_other_party(quote, caller.user_id, texts.RATING_TITLE.format(rating=details.rating))
