from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.orm import aliased

from varanda.chat.models import Thread
from varanda.core.database import fetch_all, get_columns, get_row, session
from varanda.core.errors import NotFoundError
from varanda.core.pagination import Page, fetch_page
from varanda.files.schemas import select_person
from varanda.identity.models import Condo, User
from varanda.providers.models import Provider, Quote
from varanda.providers.schemas import QuoteDetail, QuoteLine, QuoteQuery
from varanda.providers.workflow import QuoteAction, QuoteParty, list_actions

REQUESTER = aliased(User)
QUOTE_LINES = (
    select(
        *get_columns(Quote, QuoteLine),
        Provider.rating_avg,
        Provider.rating_count,
        select_person("provider"),
        select_person("requester", REQUESTER),
        Condo.name.label("condo_name"),
    )
    .join_from(Quote, Provider)
    .join(User, User.id == Provider.user_id)
    .join(REQUESTER, REQUESTER.id == Quote.requester_id)
    .join(Condo, Condo.id == Quote.condo_id)
)
YEARLY_CENTS = Quote.price_cents * case((Quote.is_monthly, 12), else_=1)


def get_own_quote(user_id: UUID, quote_id: UUID) -> tuple[Quote, QuoteParty]:
    quote = get_row(Quote, quote_id)
    if quote.requester_id == user_id:
        return quote, QuoteParty.REQUESTER
    if get_row(Provider, quote.provider_id).user_id == user_id:
        return quote, QuoteParty.PROVIDER
    raise NotFoundError(f"Quote {quote_id} does not exist")


def list_quote_actions(quote: Quote, party: QuoteParty) -> list[QuoteAction]:
    is_rated, is_tender = quote.rating is not None, quote.tender_id is not None
    return list_actions(party, quote.status, is_rated=is_rated, is_tender=is_tender)


def list_quotes(user_id: UUID, query: QuoteQuery) -> Page[QuoteLine]:
    owner_id = Provider.user_id if query.party == QuoteParty.PROVIDER else Quote.requester_id
    statement = QUOTE_LINES.where(owner_id == user_id)
    if query.status:
        statement = statement.where(Quote.status == query.status)
    return fetch_page(statement, QuoteLine, query, (Quote.created_at, Quote.id))


def list_group(group_id: UUID) -> list[QuoteLine]:
    statement = QUOTE_LINES.where(Quote.group_id == group_id).order_by(YEARLY_CENTS, Quote.id)
    return fetch_all(statement, QuoteLine)


def get_quote(user_id: UUID, quote_id: UUID) -> QuoteDetail:
    quote, party = get_own_quote(user_id, quote_id)
    statement = QUOTE_LINES.add_columns(
        Quote.condo_id,
        Quote.tender_id,
        Quote.review,
        Quote.photo_ids.label("photos"),
        Condo.city,
        Thread.id.label("thread_id"),
    ).join(Thread, Thread.quote_id == Quote.id)
    # A tender's offers are compared on the tender, where membership is checked.
    is_comparable = party == QuoteParty.REQUESTER and quote.tender_id is None
    group = list_group(quote.group_id) if is_comparable else []
    return QuoteDetail(
        **session.execute(statement.where(Quote.id == quote_id)).one()._asdict(),
        party=party,
        actions=list_quote_actions(quote, party),
        alternatives=[line for line in group if line.id != quote_id],
    )
