"""Reads charges, limited to what the caller may see."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    any_,
    bindparam,
    func,
    literal,
    literal_column,
    or_,
    select,
    true,
)

from varanda.adapters.registry import get_adapters
from varanda.billing.late_fees import get_late_fee
from varanda.billing.models import (
    UNPAID_STATUSES,
    Charge,
    ChargeStatus,
    Payment,
    PaymentStatus,
)
from varanda.billing.schemas import (
    ChargeBalance,
    ChargeDetail,
    ChargeLine,
    ChargeQuery,
    PaymentAttempt,
)
from varanda.core.clock import get_now
from varanda.core.database import (
    UUID_ARRAY,
    AnySelect,
    fetch_all,
    fetch_one,
    get_columns,
    get_row,
    session,
)
from varanda.core.pagination import Page, PagedStatement
from varanda.core.schemas import Schema
from varanda.core.search import fold_column, fold_text
from varanda.files.service import list_attachments
from varanda.identity.callers import Member
from varanda.identity.models import Unit

IS_UNPAID = Charge.status.in_(UNPAID_STATUSES)
# Purchase money is owed to a supplier, not to the condo. The values are literals, so that a
# prepared statement can use the partial index.
IS_CONDO_DEBT = (Charge.status == literal_column("'overdue'")) & (
    Charge.kind != literal_column("'purchase'")
)
# Field of `ChargeQuery` -> the condition that it adds.
FILTERS = {
    "status": Charge.status == bindparam("status"),
    "unit_id": Charge.unit_id == bindparam("unit_id"),
    "fee_run_id": Charge.fee_run_id == bindparam("fee_run_id"),
    "search": func.strpos(fold_column(Unit.label), bindparam("search")) > 0,
}


def match_addressed_charges(
    user_id: Any, unit_ids: Any, owned_unit_ids: Any
) -> ColumnElement[bool]:
    is_addressed = ~Charge.is_owner_only | (Charge.unit_id == any_(owned_unit_ids))
    return or_(
        Charge.payer_id == user_id,
        Charge.payer_id.is_(None) & (Charge.unit_id == any_(unit_ids)) & is_addressed,
    )


def match_own_charges(member: Member) -> ColumnElement[bool]:
    return match_addressed_charges(
        member.user_id,
        literal(list(member.unit_ids), UUID_ARRAY),
        literal(list(member.owned_unit_ids), UUID_ARRAY),
    )


def match_visible_charges(member: Member) -> ColumnElement[bool]:
    return true() if member.is_manager else match_own_charges(member)


def select_charges(
    condo_id: Any, schema: type[Schema], *, has_own_filter: bool = False
) -> AnySelect:
    """Pass `has_own_filter` when filtering for the caller's charges. The condo is then matched
    by an operator that uses no index, so PostgreSQL starts from the units, not the whole condo."""
    is_in_condo = (
        Charge.condo_id.is_not_distinct_from(condo_id)
        if has_own_filter
        else Charge.condo_id == condo_id
    )
    return (
        select(*get_columns(Charge, schema), Unit.label.label("unit_label"))
        .join_from(Charge, Unit)
        .where(is_in_condo)
    )


@cache
def build_charge_list(
    is_own_only: bool, filter_names: tuple[str, ...]
) -> PagedStatement[ChargeLine]:
    statement = select_charges(bindparam("condo_id"), ChargeLine, has_own_filter=is_own_only)
    statement = statement.where(*(FILTERS[name] for name in filter_names))
    if is_own_only:
        unit_lists = (bindparam(name, type_=UUID_ARRAY) for name in ("unit_ids", "owned_unit_ids"))
        statement = statement.where(match_addressed_charges(bindparam("user_id"), *unit_lists))
    if "fee_run_id" in filter_names:
        return PagedStatement(statement, ChargeLine, (Unit.position,), descending=False)
    return PagedStatement(statement, ChargeLine, (Charge.due_date, Charge.id))


def list_charges(member: Member, query: ChargeQuery) -> Page[ChargeLine]:
    """List by due date, newest first. The charges of one fee run come in unit order."""
    filters = {name: value for name in FILTERS if (value := getattr(query, name))}
    return build_charge_list(query.mine or not member.is_manager, tuple(filters)).fetch(
        query,
        **filters | {"search": fold_text(query.search)},
        condo_id=member.condo_id,
        user_id=member.user_id,
        unit_ids=list(member.unit_ids),
        owned_unit_ids=list(member.owned_unit_ids),
    )


def get_balance(member: Member) -> ChargeBalance:
    statement = select_charges(member.condo_id, ChargeLine, has_own_filter=True).where(
        match_own_charges(member), IS_UNPAID
    )
    unpaid = fetch_all(statement.order_by(Charge.due_date, Charge.id), ChargeLine)
    return ChargeBalance(
        unpaid_cents=sum(charge.amount_cents for charge in unpaid),
        overdue_cents=sum(c.amount_cents for c in unpaid if c.status == ChargeStatus.OVERDUE),
        unpaid_count=len(unpaid),
        next_charge=unpaid[0] if unpaid else None,
    )


def find_relevant_payment(member: Member, charge_id: UUID) -> PaymentAttempt | None:
    has_succeeded = Payment.status == PaymentStatus.SUCCEEDED
    is_live = (Payment.user_id == member.user_id) & (Payment.expires_at > get_now())
    payment = session.scalar(
        select(Payment)
        .where(Payment.charge_id == charge_id, has_succeeded | is_live)
        .order_by(has_succeeded.desc(), Payment.id.desc())
        .limit(1)
    )
    return PaymentAttempt.model_validate(payment) if payment else None


def get_charge(member: Member, charge_id: UUID) -> ChargeDetail:
    statement = (
        select_charges(member.condo_id, ChargeDetail)
        .add_columns(match_own_charges(member).is_(True).label("is_own"))
        .where(Charge.id == charge_id, match_visible_charges(member))
    )
    charge = fetch_one(statement, ChargeDetail)
    charge.payment = find_relevant_payment(member, charge_id)
    charge.is_online_payment_available = get_adapters().gateway is not None
    row = get_row(Charge, charge_id)
    charge.late_fee = get_late_fee(row, member.today)
    if row.proof_id:
        [charge.proof] = list_attachments([row.proof_id])
    return charge
