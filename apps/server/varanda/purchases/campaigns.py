"""Opens, edits, extends, cancels and closes group purchases."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from varanda.billing.adjustments import withdraw_charge
from varanda.billing.models import Charge, ChargeKind
from varanda.core.clock import get_today
from varanda.core.database import get_row, insert_row, lock_row, session
from varanda.core.errors import ConflictError, NotFoundError
from varanda.files.service import require_own_files
from varanda.identity.callers import Member
from varanda.identity.models import Condo
from varanda.purchases import audiences, lifecycle, texts
from varanda.purchases.commitments import refresh_totals
from varanda.purchases.models import CampaignStatus, Commitment, GroupPurchase
from varanda.purchases.orders import lock_orders
from varanda.purchases.proposals import convert_proposal
from varanda.purchases.schemas import GroupPurchaseInput, GroupPurchaseTerms

PAYMENT_TERM = timedelta(days=3)


def apply_terms(purchase: GroupPurchase, terms: GroupPurchaseTerms) -> None:
    lifecycle.set_deadline(purchase, terms.deadline)
    values = terms.model_dump(by_alias=False)
    for name in GroupPurchaseTerms.model_fields:
        setattr(purchase, name, values[name])


def list_template_photo_ids(manager: Member, template_id: UUID | None) -> list[UUID]:
    if template_id is None:
        return []
    template = get_row(GroupPurchase, template_id)
    if template.condo_id != manager.condo_id:
        raise NotFoundError(f"GroupPurchase {template_id} does not exist")
    return template.photo_ids


def open_purchase(manager: Member, details: GroupPurchaseInput) -> GroupPurchase:
    reusable_ids = list_template_photo_ids(manager, details.template_id)
    require_own_files(manager.user_id, details.photo_ids, already_attached=reusable_ids)
    purchase = GroupPurchase(condo_id=manager.condo_id, created_by=manager.user_id)
    apply_terms(purchase, details)
    lifecycle.set_totals(purchase, 0, 0)
    insert_row(purchase)

    interested_ids = (
        convert_proposal(details.proposal_id, purchase) if details.proposal_id else set()
    )
    other_ids = audiences.list_resident_ids(manager.condo_id) - interested_ids
    for user_ids, title in ((interested_ids, texts.PROPOSAL_LAUNCHED), (other_ids, texts.LAUNCHED)):
        audience = audiences.build_user_audience(purchase, user_ids - {manager.user_id})
        lifecycle.announce_offer(purchase, audience, title)
    lifecycle.audit_campaign(manager, purchase, texts.AUDIT_OPENED)
    return purchase


def check_limits(purchase: GroupPurchase, terms: GroupPurchaseTerms) -> None:
    """Refuse `terms` whose deadline or caps would invalidate the existing commitments."""
    if terms.deadline < purchase.deadline:
        message = f"deadline {terms.deadline} is before {purchase.deadline}"
        raise ConflictError("purchase_deadline_earlier", message)
    largest_qty = session.scalars(
        select(func.max(Commitment.qty)).where(Commitment.purchase_id == purchase.id)
    ).one()
    caps = ((terms.max_qty, purchase.committed_qty), (terms.max_qty_per_person, largest_qty))
    for cap, committed_qty in caps:
        if cap and cap < committed_qty:
            message = f"cap {cap} is below the committed quantity {committed_qty}"
            raise ConflictError("purchase_cap_below_commitments", message)


def edit_purchase(manager: Member, purchase_id: UUID, terms: GroupPurchaseTerms) -> None:
    purchase = lock_row(GroupPurchase, purchase_id)
    lifecycle.require_open(purchase)
    require_own_files(manager.user_id, terms.photo_ids, already_attached=purchase.photo_ids)
    previous_schedule = lifecycle.get_schedule(purchase)
    if purchase.committed_qty:
        check_limits(purchase, terms)
    apply_terms(purchase, terms)
    if purchase.committed_qty and lifecycle.get_schedule(purchase).has_higher_price(
        previous_schedule
    ):
        message = f"Prices cannot rise: purchase {purchase_id} has commitments"
        raise ConflictError("purchase_price_raised", message)
    refresh_totals(purchase, default_title=texts.EDITED if purchase.committed_qty else None)
    lifecycle.audit_campaign(manager, purchase, texts.AUDIT_EDITED)


def extend_purchase(manager: Member, purchase_id: UUID, deadline: datetime) -> None:
    purchase = lock_row(GroupPurchase, purchase_id)
    lifecycle.extend_campaign(
        manager, purchase, deadline, audiences.build_participant_audience(purchase)
    )
    audiences.emit_change(purchase)


def cancel_purchase(manager: Member, purchase_id: UUID, note: str) -> None:
    purchase = lock_row(GroupPurchase, purchase_id)
    lifecycle.cancel_campaign(
        manager, purchase, note, audiences.build_participant_audience(purchase)
    )
    for _, charge in lock_orders(purchase):
        withdraw_charge(charge, note)
    audiences.emit_change(purchase)


def create_charges(purchase: GroupPurchase) -> None:
    due_date = get_today(get_row(Condo, purchase.condo_id).time_zone) + PAYMENT_TERM
    commitments = session.scalars(
        select(Commitment).where(Commitment.purchase_id == purchase.id)
    ).all()
    charges = [
        Charge(
            condo_id=purchase.condo_id,
            unit_id=commitment.unit_id,
            payer_id=commitment.user_id,
            kind=ChargeKind.PURCHASE,
            description=purchase.title,
            amount_cents=commitment.qty * purchase.price_cents,
            due_date=due_date,
        )
        for commitment in commitments
    ]
    session.add_all(charges)
    session.flush()
    for commitment, charge in zip(commitments, charges, strict=True):
        commitment.charge_id = charge.id


def close_purchase(purchase: GroupPurchase) -> None:
    """Close a locked, due `purchase`. Status, charges and notifications share one transaction."""
    lifecycle.decide_result(purchase, audiences.build_participant_audience(purchase))
    if purchase.status == CampaignStatus.SUCCEEDED:
        create_charges(purchase)
    audiences.emit_change(purchase)
