"""Commitments to an open group purchase. The purchase's row lock serializes them."""

from uuid import UUID

from sqlalchemy import delete, func, select

from varanda.core.database import lock_row, session
from varanda.core.errors import ConflictError, ForbiddenError
from varanda.core.i18n import Text
from varanda.identity.callers import Member
from varanda.identity.directory import IS_ACTIVE
from varanda.identity.models import Membership, Unit
from varanda.purchases import audiences, lifecycle
from varanda.purchases.models import Commitment, GroupPurchase


def refresh_totals(purchase: GroupPurchase, default_title: Text | None = None) -> None:
    """Recount a locked `purchase`, and announce a new milestone or else `default_title`."""
    total_qty, participant_count = session.execute(
        select(func.coalesce(func.sum(Commitment.qty), 0), func.count()).where(
            Commitment.purchase_id == purchase.id
        )
    ).one()
    if title := lifecycle.set_totals(purchase, total_qty, participant_count) or default_title:
        lifecycle.announce_offer(purchase, audiences.build_participant_audience(purchase), title)
    audiences.emit_change(purchase)


def lock_first_unit_id(user_id: UUID, condo_id: UUID) -> UUID | None:
    """Return the user's first unit, share-locking its membership against a concurrent removal."""
    return session.scalar(
        select(Unit.id)
        .join_from(Membership, Unit, Unit.id == Membership.unit_id)
        .where(Membership.user_id == user_id, Membership.condo_id == condo_id, IS_ACTIVE)
        .order_by(Unit.position)
        .limit(1)
        .with_for_update(of=Membership, read=True)
    )


def find_commitment(purchase_id: UUID, user_id: UUID) -> Commitment | None:
    return session.scalar(select(Commitment).filter_by(purchase_id=purchase_id, user_id=user_id))


def set_commitment(member: Member, purchase_id: UUID, qty: int) -> None:
    unit_id = lock_first_unit_id(member.user_id, member.condo_id)
    if unit_id is None:
        raise ForbiddenError("purchase_needs_unit", f"User {member.user_id} has no unit")
    purchase = lock_row(GroupPurchase, purchase_id)
    lifecycle.require_open(purchase)
    if purchase.max_qty_per_person and qty > purchase.max_qty_per_person:
        message = f"qty {qty} exceeds maxQtyPerPerson {purchase.max_qty_per_person}"
        raise ConflictError("purchase_person_cap", message)
    commitment = find_commitment(purchase_id, member.user_id) or Commitment(
        purchase_id=purchase_id, user_id=member.user_id, unit_id=unit_id, qty=0
    )
    total_qty = purchase.committed_qty - commitment.qty + qty
    if purchase.max_qty and total_qty > purchase.max_qty:
        message = f"qty {qty} would make the total {total_qty}; maxQty is {purchase.max_qty}"
        raise ConflictError("purchase_sold_out", message)
    commitment.qty = qty
    session.add(commitment)
    refresh_totals(purchase)


def delete_commitment(purchase: GroupPurchase, user_id: UUID) -> None:
    session.execute(delete(Commitment).filter_by(purchase_id=purchase.id, user_id=user_id))
    refresh_totals(purchase)


def withdraw_commitment(member: Member, purchase_id: UUID) -> None:
    purchase = lock_row(GroupPurchase, purchase_id)
    lifecycle.require_open(purchase)
    delete_commitment(purchase, member.user_id)
