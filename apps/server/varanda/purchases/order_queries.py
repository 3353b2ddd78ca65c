"""Reads the orders of a succeeded group purchase. An order's payment is that of its charge."""

from uuid import UUID

from sqlalchemy import case, func, select

from varanda.billing.charges import IS_UNPAID
from varanda.billing.models import CancelReason, Charge, ChargeStatus
from varanda.core.database import AnySelect, fetch_one, session
from varanda.core.money import sum_cents
from varanda.core.pagination import Page, fetch_page
from varanda.core.search import match_search
from varanda.files.schemas import select_person
from varanda.identity.models import Unit, User
from varanda.packages.models import Package
from varanda.purchases.models import CampaignStatus, Commitment, GroupPurchase
from varanda.purchases.schemas import OrderPayment, OrderQuery, OrderTotals, PurchaseOrder

IS_SETTLED_OUTSIDE = Charge.cancel_reason.is_not_distinct_from(CancelReason.SETTLED_OUTSIDE)
IS_PAID = (Charge.status == ChargeStatus.PAID) | IS_SETTLED_OUTSIDE
IS_ORDER_ACTIVE = IS_PAID | IS_UNPAID
PAYMENT = case(
    (IS_PAID, OrderPayment.PAID.value),
    (IS_UNPAID, OrderPayment.UNPAID.value),
    else_=OrderPayment.CANCELLED.value,
)
EFFECTIVE_QTY = func.coalesce(Commitment.delivered_qty, Commitment.qty)
# What the buyer owes in the end. Billing cannot reduce a charge that was settled outside the app.
DUE_CENTS = case(
    (GroupPurchase.status == CampaignStatus.CANCELLED, 0),
    else_=GroupPurchase.price_cents * EFFECTIVE_QTY,
)
# A subquery, because each further join multiplies the time that PostgreSQL spends planning.
COLLECTED_AT = (
    select(Package.collected_at).where(Package.id == Commitment.package_id).scalar_subquery()
)


def filter_orders(statement: AnySelect, purchase_id: UUID) -> AnySelect:
    return (
        statement.select_from(Commitment)
        .join(GroupPurchase, GroupPurchase.id == Commitment.purchase_id)
        .join(Charge, Charge.id == Commitment.charge_id)
        .where(Commitment.purchase_id == purchase_id)
    )


def select_orders(purchase_id: UUID) -> AnySelect:
    manual_refund = case((IS_SETTLED_OUTSIDE, Charge.amount_cents - DUE_CENTS), else_=0)
    columns = select(
        Commitment.id,
        Commitment.qty,
        Commitment.delivered_qty,
        Commitment.charge_id,
        Commitment.package_id,
        select_person("buyer"),
        Unit.label.label("unit_label"),
        PAYMENT.label("payment"),
        Charge.amount_cents,
        Charge.refunded_cents,
        manual_refund.label("manual_refund_cents"),
        COLLECTED_AT.label("collected_at"),
    )
    return (
        filter_orders(columns, purchase_id)
        .join(User, User.id == Commitment.user_id)
        .join(Unit, Unit.id == Commitment.unit_id)
    )


def list_orders(purchase_id: UUID, query: OrderQuery) -> Page[PurchaseOrder]:
    statement = select_orders(purchase_id).where(match_search(query.search, User.name, Unit.label))
    if query.payment:
        statement = statement.where(PAYMENT.in_([query.payment.value]))
    order_by = (Unit.position, Commitment.id)
    return fetch_page(statement, PurchaseOrder, query, order_by, descending=False)


def has_orders(purchase_id: UUID) -> bool:
    """Return False for a campaign that was cancelled before it created charges."""
    return bool(session.scalar(select(filter_orders(select(Commitment.id), purchase_id).exists())))


def get_order_totals(purchase_id: UUID) -> OrderTotals:
    totals = select(
        func.coalesce(func.sum(EFFECTIVE_QTY), 0).label("qty"),
        func.count().label("order_count"),
        func.count().filter(IS_PAID).label("paid_count"),
        func.count(COLLECTED_AT).label("collected_count"),
        sum_cents(DUE_CENTS).label("total_cents"),
        sum_cents(DUE_CENTS, IS_PAID).label("paid_cents"),
    )
    return fetch_one(filter_orders(totals, purchase_id).where(IS_ORDER_ACTIVE), OrderTotals)
