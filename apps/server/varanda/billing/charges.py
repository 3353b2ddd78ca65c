"""Reads charges, limited to what the caller may see."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select, true

from varanda.adapters.registry import get_adapters
from varanda.billing.late_fees import get_late_fee
from varanda.billing.models import (
    UNPAID_STATUSES,
    Charge,
    ChargeKind,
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
from varanda.core.database import AnySelect, fetch_all, fetch_one, get_columns, get_row, session
from varanda.core.pagination import Page, fetch_page
from varanda.core.schemas import Schema
from varanda.core.search import match_search
from varanda.files.service import list_attachments
from varanda.identity.callers import Member
from varanda.identity.models import Unit

IS_UNPAID = Charge.status.in_(UNPAID_STATUSES)
# Purchase money is owed to a supplier, not to the condo.
IS_CONDO_DEBT = (Charge.status == ChargeStatus.OVERDUE) & (Charge.kind != ChargeKind.PURCHASE)


def match_own_charges(member: Member) -> ColumnElement[bool]:
    is_addressed = ~Charge.is_owner_only | Charge.unit_id.in_(member.owned_unit_ids)
    return or_(
        Charge.payer_id == member.user_id,
        Charge.payer_id.is_(None) & Charge.unit_id.in_(member.unit_ids) & is_addressed,
    )


def match_visible_charges(member: Member) -> ColumnElement[bool]:
    return true() if member.is_manager else match_own_charges(member)


def sum_amounts(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.coalesce(func.sum(Charge.amount_cents).filter(condition), 0)


def select_charges(member: Member, schema: type[Schema]) -> AnySelect:
    return (
        select(*get_columns(Charge, schema), Unit.label.label("unit_label"))
        .join_from(Charge, Unit)
        .where(Charge.condo_id == member.condo_id)
    )


def list_charges(member: Member, query: ChargeQuery) -> Page[ChargeLine]:
    """List by due date, newest first. The charges of one fee run come in unit order."""
    statement = select_charges(member, ChargeLine).where(
        match_own_charges(member) if query.mine else match_visible_charges(member),
        match_search(query.search, Unit.label),
    )
    if query.is_unpaid is not None:
        statement = statement.where(IS_UNPAID if query.is_unpaid else ~IS_UNPAID)
    if query.status:
        statement = statement.where(Charge.status == query.status)
    if query.unit_id:
        statement = statement.where(Charge.unit_id == query.unit_id)
    if query.fee_run_id:
        statement = statement.where(Charge.fee_run_id == query.fee_run_id)
        return fetch_page(statement, ChargeLine, query, (Unit.position,), descending=False)
    return fetch_page(statement, ChargeLine, query, (Charge.due_date, Charge.id))


def get_balance(member: Member) -> ChargeBalance:
    statement = select_charges(member, ChargeLine).where(match_own_charges(member), IS_UNPAID)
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
        select_charges(member, ChargeDetail)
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
