"""Selects the recipients of a group purchase's notifications and socket events."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from varanda.core.database import session
from varanda.identity.directory import IS_ACTIVE, list_manager_ids, list_member_ids
from varanda.identity.models import Membership
from varanda.purchases.lifecycle import Audience
from varanda.purchases.models import Commitment, GroupPurchase


def build_user_audience(
    purchase: GroupPurchase, user_ids: Collection[UUID], page: str = ""
) -> Audience:
    """Select those of `user_ids` who are still members. `page` is appended to the route."""
    member_ids = list_member_ids(purchase.condo_id).intersection(user_ids)
    return Audience({purchase.condo_id: member_ids}, f"/purchases/{purchase.id}{page}")


def list_resident_ids(condo_id: UUID) -> set[UUID]:
    statement = select(Membership.user_id).where(
        Membership.condo_id == condo_id, IS_ACTIVE, Membership.unit_id.is_not(None)
    )
    return set(session.scalars(statement))


def build_resident_audience(purchase: GroupPurchase) -> Audience:
    return build_user_audience(purchase, list_resident_ids(purchase.condo_id))


def build_participant_audience(purchase: GroupPurchase) -> Audience:
    """Select the committed members and the managers."""
    buyer_ids = session.scalars(
        select(Commitment.user_id).where(Commitment.purchase_id == purchase.id)
    )
    return build_user_audience(purchase, list_manager_ids(purchase.condo_id).union(buyer_ids))


def emit_change(purchase: GroupPurchase) -> None:
    Audience({purchase.condo_id: list_member_ids(purchase.condo_id)}, "").emit_change(purchase)
