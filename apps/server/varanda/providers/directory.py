"""Provider profiles, and the directory of a condo's city."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.condos.states import State
from varanda.core.database import AnySelect, fetch_all, get_columns, get_row, session
from varanda.core.errors import NotFoundError
from varanda.core.i18n import Language
from varanda.core.pagination import Page, PageQuery, fetch_page
from varanda.core.search import fold_text, match_search
from varanda.files.schemas import select_person
from varanda.files.service import require_own_files
from varanda.identity.callers import Member
from varanda.identity.models import Condo, User
from varanda.providers import texts
from varanda.providers.models import ListingStatus, Provider, ProviderListing, Quote, QuoteStatus
from varanda.providers.schemas import (
    OwnProvider,
    ProviderDetail,
    ProviderInput,
    ProviderLine,
    ProviderProfile,
    ProviderQuery,
    ProviderReview,
    ProviderSummary,
    ServedCity,
)

PROVIDER_SUMMARIES = select(
    *get_columns(Provider, ProviderSummary), select_person("user")
).join_from(Provider, User)
PROFILE_COLUMNS = (Provider.serves_cities, Provider.photo_ids.label("photos"))
LISTING_STATUS = func.coalesce(ProviderListing.status, ListingStatus.LISTED)
IS_HIDDEN = LISTING_STATUS == ListingStatus.HIDDEN
IS_RATED = Quote.rating > 0


def format_city(name: str, state: str) -> str:
    """Return the form in which `Provider.serves_cities` stores a city, such as "Osasco/SP"."""
    return f"{name}/{state}"


def parse_city(stored: str) -> ServedCity:
    name, _, state = stored.rpartition("/")
    return ServedCity(name=name, state=State(state))


def find_provider(user_id: UUID) -> Provider | None:
    return session.scalar(select(Provider).where(Provider.user_id == user_id))


def save_profile(user_id: UUID, details: ProviderInput) -> UUID:
    current = find_provider(user_id)
    attached_ids = current.photo_ids if current else []
    require_own_files(user_id, details.photo_ids, already_attached=attached_ids)
    cities_by_key: dict[str, str] = {}
    for city in details.serves_cities:
        stored = format_city(city.name, city.state)
        cities_by_key.setdefault(fold_text(stored), stored)
    values = {
        "categories": [category.value for category in dict.fromkeys(details.categories)],
        "description": details.description,
        "serves_cities": list(cities_by_key.values()),
        "city_keys": list(cities_by_key),
        "photo_ids": list(dict.fromkeys(details.photo_ids)),
    }
    statement = insert(Provider).values(user_id=user_id, **values)
    upsert = statement.on_conflict_do_update(index_elements=["user_id"], set_=values)
    return session.scalars(upsert.returning(Provider.id)).one()


def erase_profile(user_id: UUID) -> None:
    """Remove the profile from every directory. The row stays, because quotes reference it."""
    if provider := find_provider(user_id):
        provider.description = ""
        provider.serves_cities, provider.city_keys, provider.photo_ids = [], [], []


def count_quotes_by(column: Any, *conditions: Any) -> dict[Any, int]:
    statement = select(column, func.count()).where(*conditions).group_by(column)
    return {row[0]: row[1] for row in session.execute(statement)}


def build_profile_fields(row: Row[Any]) -> dict[str, Any]:
    """Complete a `row` that includes `PROFILE_COLUMNS` into the fields of a `ProviderProfile`."""
    counts = count_quotes_by(Quote.rating, Quote.provider_id == row.id, IS_RATED)
    return row._asdict() | {
        "serves_cities": [parse_city(stored) for stored in row.serves_cities],
        "star_counts": [counts.get(rating, 0) for rating in range(1, 6)],
    }


def get_own_provider(user_id: UUID) -> OwnProvider:
    statement = PROVIDER_SUMMARIES.add_columns(*PROFILE_COLUMNS).where(Provider.user_id == user_id)
    row = session.execute(statement).first()
    counts = count_quotes_by(Quote.status, Quote.provider_id == row.id) if row else {}
    return OwnProvider(
        profile=ProviderProfile(**build_profile_fields(row)) if row else None,
        requested_count=counts.get(QuoteStatus.REQUESTED, 0),
        accepted_count=counts.get(QuoteStatus.ACCEPTED, 0),
        completed_count=counts.get(QuoteStatus.COMPLETED, 0),
    )


def select_city_providers(condo_id: UUID) -> AnySelect:
    """Select the `ProviderLine`s of the condo's city, including the hidden ones."""
    job_count = select(func.count()).where(
        Quote.provider_id == Provider.id,
        Quote.status == QuoteStatus.COMPLETED,
        Quote.condo_id == condo_id,
    )
    condo = get_row(Condo, condo_id)
    is_own_listing = ProviderListing.condo_id == condo_id
    return (
        PROVIDER_SUMMARIES.add_columns(
            LISTING_STATUS.label("listing_status"), job_count.label("condo_job_count")
        )
        .outerjoin(ProviderListing, (ProviderListing.provider_id == Provider.id) & is_own_listing)
        .where(Provider.city_keys.contains([fold_text(format_city(condo.city, condo.state))]))
    )


def match_categories(search: str, language: Language) -> ColumnElement[bool]:
    categories = [
        category.value
        for category, name in texts.CATEGORY_NAMES.items()
        if fold_text(search) in fold_text(name.get(language))
    ]
    return Provider.categories.bool_op("&&")(categories)


def list_providers(member: Member, query: ProviderQuery) -> Page[ProviderLine]:
    """List vetted providers first, then by rating."""
    statement = select_city_providers(member.condo_id).where(
        IS_HIDDEN if query.hidden and member.is_manager else ~IS_HIDDEN,
        match_search(query.search, User.name, Provider.description)
        | match_categories(query.search, member.language),
    )
    if query.category:
        statement = statement.where(Provider.categories.contains([query.category.value]))
    is_vetted = LISTING_STATUS == ListingStatus.VETTED
    order_by = (is_vetted, Provider.rating_avg, Provider.rating_count, Provider.id)
    return fetch_page(statement, ProviderLine, query, order_by)


def get_provider(member: Member, provider_id: UUID) -> ProviderDetail:
    statement = select_city_providers(member.condo_id).add_columns(*PROFILE_COLUMNS)
    row = session.execute(statement.where(Provider.id == provider_id)).first()
    if row is None or (row.listing_status == ListingStatus.HIDDEN and not member.is_manager):
        raise NotFoundError(f"Provider {provider_id} is not in the condo's directory")
    return ProviderDetail(**build_profile_fields(row))


def get_listed_providers(condo_id: UUID, provider_ids: Collection[UUID]) -> list[ProviderLine]:
    statement = select_city_providers(condo_id).where(Provider.id.in_(provider_ids), ~IS_HIDDEN)
    providers = fetch_all(statement, ProviderLine)
    if missing_ids := set(provider_ids) - {provider.id for provider in providers}:
        message = f"Provider {min(missing_ids)} is not in the condo's directory"
        raise NotFoundError(message, "provider_unlisted")
    return providers


def set_listing_status(manager: Member, provider_id: UUID, status: ListingStatus) -> None:
    provider = get_provider(manager, provider_id)
    if provider.listing_status == status:
        return
    session.execute(
        insert(ProviderListing)
        .values(condo_id=manager.condo_id, provider_id=provider_id, status=status)
        .on_conflict_do_update(index_elements=["condo_id", "provider_id"], set_={"status": status})
    )
    summary = texts.AUDIT_LISTING[status].format(provider=provider.user.name)
    record_audit(manager, AuditArea.SETTINGS, summary)


def list_reviews(
    provider_id: UUID, condo_id: UUID | None, query: PageQuery
) -> Page[ProviderReview]:
    """Members of other condos read reviews, so a review shows only its author's first name."""
    is_same_condo = Quote.condo_id == condo_id if condo_id else literal(False)
    statement = (
        select(
            *get_columns(Quote, ProviderReview),
            func.split_part(User.name, " ", 1).label("first_name"),
            is_same_condo.label("is_same_condo"),
        )
        .join_from(Quote, User)
        .where(Quote.provider_id == provider_id, IS_RATED)
    )
    return fetch_page(statement, ProviderReview, query, (Quote.rated_at, Quote.id))


def list_own_reviews(user_id: UUID, query: PageQuery) -> Page[ProviderReview]:
    provider = find_provider(user_id)
    if provider is None:
        raise NotFoundError(f"User {user_id} has no provider profile")
    return list_reviews(provider.id, None, query)
