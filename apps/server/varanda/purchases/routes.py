from uuid import UUID

from flask import Response

from varanda.billing.schemas import Cancellation
from varanda.core.pagination import Page, PageQuery
from varanda.core.routing import build_download, route
from varanda.identity.access import MANAGERS, MEMBERS
from varanda.identity.callers import Member
from varanda.purchases import campaigns, commitments, order_queries, order_sheet, orders, queries
from varanda.purchases.models import GroupPurchase
from varanda.purchases.schemas import (
    DeadlineInput,
    GroupPurchaseDetail,
    GroupPurchaseInput,
    GroupPurchaseLine,
    GroupPurchaseTerms,
    OrderQuery,
    PurchaseDeliveryInput,
    PurchaseOrder,
    PurchaseParticipant,
    PurchaseQuery,
    PurchaseSavings,
    QuantityInput,
)

PATH = "/group-purchases/<uuid:purchase_id>"
PURCHASE_MEMBERS = MEMBERS.of(GroupPurchase)
PURCHASE_MANAGERS = MANAGERS.of(GroupPurchase)


@route("POST", "/condos/<uuid:condo_id>/group-purchases", MANAGERS, status=201)
def open_group_purchase(member: Member, body: GroupPurchaseInput) -> GroupPurchaseDetail:
    return queries.get_purchase(member, campaigns.open_purchase(member, body).id)


@route("GET", "/condos/<uuid:condo_id>/group-purchases", MEMBERS)
def list_group_purchases(member: Member, query: PurchaseQuery) -> Page[GroupPurchaseLine]:
    return queries.list_purchases(member, query)


@route("GET", "/condos/<uuid:condo_id>/group-purchase-savings", MEMBERS)
def get_purchase_savings(member: Member) -> PurchaseSavings:
    return queries.get_savings(member)


@route("GET", PATH, PURCHASE_MEMBERS)
def get_group_purchase(member: Member, purchase_id: UUID) -> GroupPurchaseDetail:
    return queries.get_purchase(member, purchase_id)


@route("PUT", PATH, PURCHASE_MANAGERS)
def edit_group_purchase(member: Member, purchase_id: UUID, body: GroupPurchaseTerms) -> None:
    """Replace the terms. Once anyone has committed, no price may rise."""
    campaigns.edit_purchase(member, purchase_id, body)


@route("POST", f"{PATH}/extend", PURCHASE_MANAGERS)
def extend_group_purchase(member: Member, purchase_id: UUID, body: DeadlineInput) -> None:
    campaigns.extend_purchase(member, purchase_id, body.deadline)


@route("POST", f"{PATH}/cancel", PURCHASE_MANAGERS)
def cancel_group_purchase(member: Member, purchase_id: UUID, body: Cancellation) -> None:
    """Cancel an open or succeeded campaign, refunding what was paid."""
    campaigns.cancel_purchase(member, purchase_id, body.note)


@route("PUT", f"{PATH}/commitment", PURCHASE_MEMBERS)
def set_commitment(member: Member, purchase_id: UUID, body: QuantityInput) -> GroupPurchaseDetail:
    commitments.set_commitment(member, purchase_id, body.qty)
    return queries.get_purchase(member, purchase_id)


@route("DELETE", f"{PATH}/commitment", PURCHASE_MEMBERS)
def withdraw_commitment(member: Member, purchase_id: UUID) -> None:
    commitments.withdraw_commitment(member, purchase_id)


@route("GET", f"{PATH}/participants", PURCHASE_MEMBERS)
def list_purchase_participants(purchase_id: UUID, query: PageQuery) -> Page[PurchaseParticipant]:
    return queries.list_participants(purchase_id, query)


@route("GET", f"{PATH}/orders", PURCHASE_MANAGERS)
def list_purchase_orders(purchase_id: UUID, query: OrderQuery) -> Page[PurchaseOrder]:
    return order_queries.list_orders(purchase_id, query)


@route("POST", f"{PATH}/orders/<uuid:order_id>/drop", PURCHASE_MANAGERS)
def drop_purchase_order(member: Member, purchase_id: UUID, order_id: UUID) -> None:
    orders.drop_order(member, purchase_id, order_id)


@route("POST", f"{PATH}/reminders", PURCHASE_MANAGERS)
def remind_unpaid_buyers(purchase_id: UUID) -> None:
    orders.remind_unpaid_buyers(purchase_id)


@route("GET", f"{PATH}/order-sheet.pdf", PURCHASE_MANAGERS)
def download_order_pdf(member: Member, purchase_id: UUID) -> Response:
    return build_download(order_sheet.build_order_pdf(member, purchase_id), "order.pdf")


@route("GET", f"{PATH}/order-sheet.csv", PURCHASE_MANAGERS)
def download_order_csv(member: Member, purchase_id: UUID) -> Response:
    return build_download(order_sheet.build_order_csv(member, purchase_id), "order.csv")


@route("POST", f"{PATH}/delivery", PURCHASE_MANAGERS)
def record_purchase_delivery(
    member: Member, purchase_id: UUID, body: PurchaseDeliveryInput
) -> None:
    """Refund or reduce the short orders, and log a package for each buyer."""
    orders.record_delivery(member, purchase_id, body)
