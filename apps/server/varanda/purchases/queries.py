"""Reads group purchases, their participants and their savings."""

from uuid import UUID

from sqlalchemy import func, select

from varanda.core.database import AnySelect, fetch_all, fetch_one, get_columns
from varanda.core.money import sum_cents
from varanda.core.pagination import Page, PageQuery, fetch_page
from varanda.core.schemas import Schema
from varanda.files.schemas import select_person
from varanda.identity.callers import Member
from varanda.identity.models import Unit, User
from varanda.purchases.models import CampaignStatus, Commitment, GroupPurchase, PurchaseQuestion
from varanda.purchases.order_queries import get_order_totals, has_orders, select_orders
from varanda.purchases.schemas import (
    GroupPurchaseDetail,
    GroupPurchaseLine,
    PurchaseFilter,
    PurchaseOrder,
    PurchaseParticipant,
    PurchaseQuery,
    PurchaseSavings,
)

FIRST_PARTICIPANT_COUNT = 3
CONDITIONS_BY_FILTER = {
    PurchaseFilter.OPEN: GroupPurchase.status == CampaignStatus.OPEN,
    PurchaseFilter.MINE: Commitment.id.is_not(None),
    PurchaseFilter.PAST: GroupPurchase.status != CampaignStatus.OPEN,
}


def select_purchases(member: Member, schema: type[Schema]) -> AnySelect:
    is_own = (Commitment.purchase_id == GroupPurchase.id) & (Commitment.user_id == member.user_id)
    return (
        select(
            *get_columns(GroupPurchase, schema),
            GroupPurchase.photo_ids.label("photos"),
            Commitment.qty.label("my_qty"),
        )
        .outerjoin_from(GroupPurchase, Commitment, is_own)
        .where(GroupPurchase.condo_id == member.condo_id)
    )


def list_purchases(member: Member, query: PurchaseQuery) -> Page[GroupPurchaseLine]:
    """List open campaigns by nearest deadline, and any other selection by latest deadline."""
    statement = select_purchases(member, GroupPurchaseLine)
    if query.filter:
        statement = statement.where(CONDITIONS_BY_FILTER[query.filter])
    order_by = (GroupPurchase.deadline, GroupPurchase.id)
    descending = query.filter != PurchaseFilter.OPEN
    return fetch_page(statement, GroupPurchaseLine, query, order_by, descending=descending)


def list_participants(purchase_id: UUID, query: PageQuery) -> Page[PurchaseParticipant]:
    statement = (
        select(
            Commitment.id, Commitment.qty, select_person("person"), Unit.label.label("unit_label")
        )
        .join_from(Commitment, User, User.id == Commitment.user_id)
        .join(Unit, Unit.id == Commitment.unit_id)
        .where(Commitment.purchase_id == purchase_id)
    )
    order_by = (Commitment.created_at, Commitment.id)
    return fetch_page(statement, PurchaseParticipant, query, order_by, descending=False)


def get_purchase(member: Member, purchase_id: UUID) -> GroupPurchaseDetail:
    question_count = select(func.count()).where(PurchaseQuestion.purchase_id == purchase_id)
    statement = (
        select_purchases(member, GroupPurchaseDetail)
        .add_columns(
            question_count.label("question_count"),
            question_count.where(PurchaseQuestion.answer.is_(None)).label("unanswered_count"),
        )
        .where(GroupPurchase.id == purchase_id)
    )
    purchase = fetch_one(statement, GroupPurchaseDetail)
    first_page = PageQuery(limit=FIRST_PARTICIPANT_COUNT)
    purchase.first_participants = list_participants(purchase_id, first_page).items
    if purchase.status in (CampaignStatus.OPEN, CampaignStatus.FAILED):
        return purchase
    own_order = select_orders(purchase_id).where(Commitment.user_id == member.user_id)
    purchase.my_order = next(iter(fetch_all(own_order, PurchaseOrder)), None)
    if member.is_manager and has_orders(purchase_id):
        purchase.order_totals = get_order_totals(purchase_id)
    return purchase


def get_savings(member: Member) -> PurchaseSavings:
    unit_saving = GroupPurchase.shop_price_cents - GroupPurchase.price_cents
    statement = (
        select_purchases(member, GroupPurchaseLine)
        .with_only_columns(
            sum_cents(unit_saving * Commitment.delivered_qty).label("my_cents"),
            sum_cents(unit_saving * GroupPurchase.delivered_qty).label("building_cents"),
            func.count(GroupPurchase.shop_price_cents).label("campaign_count"),
        )
        .where(GroupPurchase.status == CampaignStatus.DELIVERED)
    )
    return fetch_one(statement, PurchaseSavings)
