from uuid import UUID

from varanda.billing.schemas import Cancellation
from varanda.core.pagination import Page, PageQuery
from varanda.core.routing import route
from varanda.identity.access import MANAGERS, MEMBERS
from varanda.identity.callers import Member
from varanda.purchases.joint import delivery, queries, service
from varanda.purchases.joint.schemas import (
    JointCodeInput,
    JointCommitmentInput,
    JointDeliveryInput,
    JointPurchaseDetail,
    JointPurchaseInput,
    JointPurchaseLine,
    JointPurchaseReference,
)
from varanda.purchases.schemas import DeadlineInput

LIST_PATH = "/condos/<uuid:condo_id>/joint-purchases"
PATH = f"{LIST_PATH}/<uuid:purchase_id>"


@route("POST", LIST_PATH, MANAGERS, status=201)
def open_joint_purchase(member: Member, body: JointPurchaseInput) -> JointPurchaseDetail:
    return queries.get_joint_purchase(member, service.open_joint_purchase(member, body).id)


@route("GET", LIST_PATH, MEMBERS)
def list_joint_purchases(member: Member, query: PageQuery) -> Page[JointPurchaseLine]:
    return queries.list_joint_purchases(member, query)


@route("POST", f"{LIST_PATH}/join", MANAGERS)
def join_joint_purchase(member: Member, body: JointCodeInput) -> JointPurchaseReference:
    return JointPurchaseReference(id=service.join_by_code(member, body.code).id)


@route("GET", PATH, MEMBERS)
def get_joint_purchase(member: Member, purchase_id: UUID) -> JointPurchaseDetail:
    return queries.get_joint_purchase(member, purchase_id)


@route("POST", f"{PATH}/company-condos", MANAGERS)
def add_joint_company_condos(member: Member, purchase_id: UUID) -> None:
    """Add the other condos of the organizer's company in which the caller is staff."""
    service.add_company_condos(member, purchase_id)


@route("PUT", f"{PATH}/commitment", MANAGERS)
def set_joint_commitment(member: Member, purchase_id: UUID, body: JointCommitmentInput) -> None:
    service.commit_condo(member, purchase_id, body)


@route("DELETE", f"{PATH}/commitment", MANAGERS)
def withdraw_joint_commitment(member: Member, purchase_id: UUID) -> None:
    service.withdraw_condo(member, purchase_id)


@route("POST", f"{PATH}/extend", MANAGERS)
def extend_joint_purchase(member: Member, purchase_id: UUID, body: DeadlineInput) -> None:
    service.extend_joint_purchase(member, purchase_id, body.deadline)


@route("POST", f"{PATH}/cancel", MANAGERS)
def cancel_joint_purchase(member: Member, purchase_id: UUID, body: Cancellation) -> None:
    service.cancel_joint_purchase(member, purchase_id, body.note)


@route("POST", f"{PATH}/delivery", MANAGERS)
def record_joint_delivery(member: Member, purchase_id: UUID, body: JointDeliveryInput) -> None:
    """Book the expense and the saving of the caller's condo."""
    delivery.record_joint_delivery(member, purchase_id, body.delivered_qty)
