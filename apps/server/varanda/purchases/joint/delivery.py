"""Records one condo's delivery of a joint purchase, as an expense and a saving."""

from uuid import UUID

from sqlalchemy import exists, select

from varanda.core.database import session
from varanda.core.errors import ConflictError, InvalidInputError
from varanda.identity.callers import Member
from varanda.purchases import lifecycle, texts
from varanda.purchases.joint.models import JointParticipation, JointPurchase
from varanda.purchases.joint.service import build_participant_audience, lock_participation
from varanda.purchases.models import CampaignStatus
from varanda.savings.service import record_purchase_saving
from varanda.spending.schemas import ExpenseInput
from varanda.spending.service import ExpenseSource, record_expense


def book_order(
    manager: Member, purchase: JointPurchase, qty: int, previous_price_cents: int
) -> None:
    details = ExpenseInput(
        category=purchase.category,
        description=purchase.title,
        amount_cents=qty * purchase.price_cents,
        supplier=purchase.supplier,
        date=manager.today,
    )
    source = ExpenseSource(purchase.title, f"/joint-purchases/{purchase.id}")
    record_purchase_saving(
        manager,
        title=purchase.title,
        category=purchase.category,
        expense_id=record_expense(manager, details, source).id,
        baseline_cents=qty * previous_price_cents,
        building_count=purchase.participant_count,
    )


def record_joint_delivery(manager: Member, purchase_id: UUID, delivered_qty: int) -> None:
    purchase, order = lock_participation(manager, purchase_id)
    lifecycle.require_status(purchase, CampaignStatus.SUCCEEDED)
    if not order.qty or order.previous_price_cents is None or order.delivered_qty is not None:
        message = f"Condo {manager.condo_id} has no pending order in joint purchase {purchase_id}"
        raise ConflictError("joint_nothing_to_receive", message)
    if delivered_qty > order.qty:
        message = f"deliveredQty {delivered_qty} exceeds qty {order.qty}"
        raise InvalidInputError("purchase_over_delivery", message, {"deliveredQty": message})
    order.delivered_qty = delivered_qty
    if delivered_qty:
        book_order(manager, purchase, delivered_qty, order.previous_price_cents)
    lifecycle.audit_campaign(
        manager, purchase, texts.AUDIT_DELIVERED, delivered=delivered_qty, ordered=order.qty
    )

    has_pending_order = exists().where(
        JointParticipation.joint_purchase_id == purchase_id,
        JointParticipation.qty > 0,
        JointParticipation.delivered_qty.is_(None),
    )
    session.flush()
    if not session.scalar(select(has_pending_order)):
        purchase.status = CampaignStatus.DELIVERED
        build_participant_audience(purchase).emit_change(purchase)
