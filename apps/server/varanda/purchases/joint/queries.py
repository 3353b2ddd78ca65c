"""Reads joint purchases as one participating condo."""

from uuid import UUID

from sqlalchemy import case, exists, select

from varanda.core.database import AnySelect, fetch_all, fetch_one, get_columns, session
from varanda.core.pagination import Page, PageQuery, fetch_page
from varanda.core.schemas import Schema
from varanda.identity.callers import Member
from varanda.identity.directory import IS_ACTIVE
from varanda.identity.models import MANAGEMENT_ROLES, Condo, Membership, Role
from varanda.purchases.joint.models import JointParticipation, JointPurchase
from varanda.purchases.joint.schemas import JointCondo, JointPurchaseDetail, JointPurchaseLine


def select_joint_purchases(member: Member, schema: type[Schema]) -> AnySelect:
    return (
        select(
            *get_columns(JointPurchase, schema),
            JointParticipation.qty,
            JointParticipation.previous_price_cents,
            JointParticipation.delivered_qty,
        )
        .join_from(JointPurchase, JointParticipation)
        .where(JointParticipation.condo_id == member.condo_id)
    )


def list_joint_purchases(member: Member, query: PageQuery) -> Page[JointPurchaseLine]:
    statement = select_joint_purchases(member, JointPurchaseLine)
    order_by = (JointPurchase.deadline, JointPurchase.id)
    return fetch_page(statement, JointPurchaseLine, query, order_by)


def list_addable_condo_ids(member: Member, purchase_id: UUID) -> set[UUID]:
    """List the company's condos that the caller staffs and that have not joined."""
    company_id = select(Condo.company_id).where(Condo.id == member.condo_id).correlate(None)
    joined_ids = select(JointParticipation.condo_id).filter_by(joint_purchase_id=purchase_id)
    statement = (
        select(Condo.id)
        .join_from(Condo, Membership)
        .where(
            Condo.company_id == company_id.scalar_subquery(),
            Condo.id.not_in(joined_ids),
            Membership.user_id == member.user_id,
            Membership.role == Role.COMPANY_STAFF,
            IS_ACTIVE,
        )
    )
    return set(session.scalars(statement))


def get_joint_purchase(member: Member, purchase_id: UUID) -> JointPurchaseDetail:
    statement = (
        select_joint_purchases(member, JointPurchaseDetail)
        .add_columns((JointPurchase.condo_id == member.condo_id).label("is_organizer"))
        .where(JointPurchase.id == purchase_id)
    )
    purchase = fetch_one(statement, JointPurchaseDetail)
    is_managed = exists().where(
        Membership.condo_id == Condo.id,
        Membership.user_id == member.user_id,
        Membership.role.in_(MANAGEMENT_ROLES),
        IS_ACTIVE,
    )
    condos = (
        select(case((is_managed, Condo.id)).label("id"), Condo.name, JointParticipation.qty)
        .join_from(JointParticipation, Condo)
        .where(JointParticipation.joint_purchase_id == purchase_id)
        .order_by(JointParticipation.qty.desc(), Condo.name)
    )
    purchase.condos = fetch_all(condos, JointCondo)
    if purchase.is_organizer and member.is_manager:
        purchase.addable_condo_count = len(list_addable_condo_ids(member, purchase_id))
    else:
        purchase.invite_code = None
    return purchase
