"""A succeeded group purchase: payment reminders, dropping a buyer, and delivery."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from varanda.billing.adjustments import lock_unpaid_charge, reduce_charge, withdraw_charge
from varanda.billing.charges import IS_UNPAID
from varanda.billing.models import Charge
from varanda.billing.notifications import notify_payers
from varanda.core.clock import get_now
from varanda.core.database import get_row, lock_row, session
from varanda.core.errors import ConflictError, InvalidInputError, NotFoundError
from varanda.identity.callers import Member
from varanda.packages.models import Package
from varanda.packages.service import register_packages
from varanda.purchases import audiences, lifecycle, texts
from varanda.purchases.models import CampaignStatus, Commitment, GroupPurchase
from varanda.purchases.order_queries import IS_ORDER_ACTIVE
from varanda.purchases.schemas import PurchaseDeliveryInput

REMINDER_INTERVAL = timedelta(hours=12)


def lock_orders(purchase: GroupPurchase) -> list[tuple[Commitment, Charge]]:
    """Return the orders that are not cancelled, with their charges locked."""
    rows = session.execute(
        select(Commitment, Charge)
        .join_from(Commitment, Charge)
        .where(Commitment.purchase_id == purchase.id, IS_ORDER_ACTIVE)
        .order_by(Charge.id)
        .with_for_update(of=Charge, key_share=True)
        .execution_options(populate_existing=True)
    )
    return [(commitment, charge) for commitment, charge in rows]


def remind_unpaid_buyers(purchase_id: UUID) -> None:
    purchase = lock_row(GroupPurchase, purchase_id)
    lifecycle.require_status(purchase, CampaignStatus.SUCCEEDED, CampaignStatus.DELIVERED)
    if purchase.reminded_at and get_now() < purchase.reminded_at + REMINDER_INTERVAL:
        message = f"The last reminder was at {purchase.reminded_at}; wait {REMINDER_INTERVAL}"
        raise ConflictError("purchase_reminded_recently", message)
    purchase.reminded_at = get_now()
    unpaid = select(Charge).join(Commitment).where(Commitment.purchase_id == purchase_id, IS_UNPAID)
    notify_payers(session.scalars(unpaid).all(), texts.PAYMENT_REMINDER)


def drop_order(manager: Member, purchase_id: UUID, order_id: UUID) -> None:
    """Cancel an unpaid order. The other buyers keep the price of the deadline."""
    purchase = lock_row(GroupPurchase, purchase_id)
    lifecycle.require_status(purchase, CampaignStatus.SUCCEEDED)
    order = get_row(Commitment, order_id)
    if order.purchase_id != purchase_id or order.charge_id is None:
        raise NotFoundError(f"Commitment {order_id} does not exist")
    withdraw_charge(lock_unpaid_charge(order.charge_id))
    body = texts.DROPPED_BODY.format(title=purchase.title)
    audiences.build_user_audience(purchase, [order.user_id]).notify(texts.DROPPED, body)
    lifecycle.audit_campaign(manager, purchase, texts.AUDIT_DROPPED)


def resolve_delivered_quantities(
    orders: list[Commitment], delivery: PurchaseDeliveryInput
) -> dict[UUID, int]:
    quantities = {order.id: order.qty for order in orders}
    for shortfall in delivery.shortfalls:
        if shortfall.order_id not in quantities:
            message = f"orderId {shortfall.order_id} is not an active order of the purchase"
            raise ConflictError("purchase_order_inactive", message)
        if shortfall.delivered_qty > quantities[shortfall.order_id]:
            message = f"deliveredQty {shortfall.delivered_qty} exceeds order {shortfall.order_id}"
            raise InvalidInputError("purchase_over_delivery", message, {"shortfalls": message})
        quantities[shortfall.order_id] = shortfall.delivered_qty
    return quantities


def create_packages(manager: Member, purchase: GroupPurchase, orders: list[Commitment]) -> None:
    packages = [
        Package(
            unit_id=order.unit_id,
            recipient_id=order.user_id,
            carrier=f"{order.delivered_qty} × {purchase.title}",
            note=purchase.delivery_details,
            photo_id=next(iter(purchase.photo_ids), None),
        )
        for order in orders
    ]
    register_packages(manager, packages)
    for order, package in zip(orders, packages, strict=True):
        order.package_id = package.id


def record_delivery(manager: Member, purchase_id: UUID, delivery: PurchaseDeliveryInput) -> None:
    purchase = lock_row(GroupPurchase, purchase_id)
    lifecycle.require_status(purchase, CampaignStatus.SUCCEEDED)
    rows = lock_orders(purchase)
    orders = [order for order, _ in rows]
    quantities = resolve_delivered_quantities(orders, delivery)
    for order, charge in rows:
        order.delivered_qty = delivered_qty = quantities[order.id]
        if delivered_qty < order.qty:
            reduce_charge(charge, delivered_qty * purchase.price_cents)
            body = texts.SHORT_DELIVERY_BODY.format(
                title=purchase.title, delivered=delivered_qty, ordered=order.qty
            )
            audiences.build_user_audience(purchase, [order.user_id]).notify(
                texts.SHORT_DELIVERY, body
            )
    create_packages(manager, purchase, [order for order in orders if order.delivered_qty])

    purchase.status = CampaignStatus.DELIVERED
    purchase.delivered_qty = total_qty = sum(quantities.values())
    ordered_qty = sum(order.qty for order in orders)
    lifecycle.audit_campaign(
        manager, purchase, texts.AUDIT_DELIVERED, delivered=total_qty, ordered=ordered_qty
    )
    audiences.emit_change(purchase)
