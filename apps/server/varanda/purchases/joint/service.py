"""Opens and joins joint purchases, and commits a condo to them."""

from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select

from varanda.condos.service import generate_code, normalize_code
from varanda.core.database import insert_row, lock_row, session
from varanda.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from varanda.core.rate_limits import enforce_client_rate_limit
from varanda.core.schemas import MAX_CENTS
from varanda.identity.callers import Member
from varanda.identity.directory import list_manager_ids
from varanda.purchases import lifecycle, texts
from varanda.purchases.joint.models import JointParticipation, JointPurchase
from varanda.purchases.joint.queries import list_addable_condo_ids
from varanda.purchases.joint.schemas import JointCommitmentInput, JointPurchaseInput
from varanda.purchases.lifecycle import Audience


def build_manager_audience(
    purchase: JointPurchase, condo_ids: Iterable[UUID], excluded_ids: Collection[UUID] = ()
) -> Audience:
    """Select each manager once, under the first of `condo_ids` that they manage."""
    seen_ids = set(excluded_ids)
    user_ids_by_condo: dict[UUID, Collection[UUID]] = {}
    for condo_id in condo_ids:
        user_ids_by_condo[condo_id] = list_manager_ids(condo_id) - seen_ids
        seen_ids.update(user_ids_by_condo[condo_id])
    return Audience(user_ids_by_condo, f"/joint-purchases/{purchase.id}")


def build_participant_audience(purchase: JointPurchase) -> Audience:
    statement = (
        select(JointParticipation.condo_id)
        .filter_by(joint_purchase_id=purchase.id)
        .order_by(JointParticipation.qty.desc(), JointParticipation.id)
    )
    return build_manager_audience(purchase, session.scalars(statement).all())


def find_participation(purchase_id: UUID, condo_id: UUID) -> JointParticipation | None:
    return session.scalar(
        select(JointParticipation).filter_by(joint_purchase_id=purchase_id, condo_id=condo_id)
    )


def lock_participation(
    manager: Member, purchase_id: UUID
) -> tuple[JointPurchase, JointParticipation]:
    purchase = lock_row(JointPurchase, purchase_id)
    participation = find_participation(purchase_id, manager.condo_id)
    if participation is None:
        raise NotFoundError(f"JointPurchase {purchase_id} does not exist")
    return purchase, participation


def lock_as_organizer(manager: Member, purchase_id: UUID) -> JointPurchase:
    purchase, _ = lock_participation(manager, purchase_id)
    if purchase.condo_id != manager.condo_id:
        message = f"Condo {manager.condo_id} did not open joint purchase {purchase_id}"
        raise ForbiddenError("joint_organizer_only", message)
    return purchase


def add_condos(purchase: JointPurchase, condo_ids: Collection[UUID]) -> None:
    session.add_all(
        JointParticipation(joint_purchase_id=purchase.id, condo_id=condo_id)
        for condo_id in condo_ids
    )
    build_participant_audience(purchase).emit_change(purchase)


def open_joint_purchase(manager: Member, details: JointPurchaseInput) -> JointPurchase:
    purchase = JointPurchase(
        **details.model_dump(by_alias=False, exclude={"deadline"}),
        condo_id=manager.condo_id,
        created_by=manager.user_id,
        invite_code=generate_code(),
    )
    lifecycle.set_deadline(purchase, details.deadline)
    lifecycle.set_totals(purchase, 0, 0)
    add_condos(insert_row(purchase), [manager.condo_id])
    lifecycle.audit_campaign(manager, purchase, texts.AUDIT_OPENED)
    return purchase


def join_by_code(manager: Member, code: str) -> JointPurchase:
    enforce_client_rate_limit("joint_purchase_code")
    statement = select(JointPurchase.id).filter_by(invite_code=normalize_code(code))
    purchase_id = session.scalar(statement)
    if purchase_id is None:
        raise NotFoundError(f"No joint purchase has code {code!r}", code="joint_code_unknown")
    purchase = lock_row(JointPurchase, purchase_id)
    if find_participation(purchase_id, manager.condo_id) is None:
        lifecycle.require_open(purchase)
        add_condos(purchase, [manager.condo_id])
    return purchase


def add_company_condos(manager: Member, purchase_id: UUID) -> None:
    purchase = lock_as_organizer(manager, purchase_id)
    lifecycle.require_open(purchase)
    condo_ids = list_addable_condo_ids(manager, purchase_id)
    add_condos(purchase, condo_ids)
    audience = build_manager_audience(purchase, condo_ids, excluded_ids=[manager.user_id])
    lifecycle.announce_offer(purchase, audience, texts.JOINT_INVITED)


def refresh_totals(purchase: JointPurchase) -> None:
    total_qty, condo_count = session.execute(
        select(
            func.sum(JointParticipation.qty), func.count().filter(JointParticipation.qty > 0)
        ).where(JointParticipation.joint_purchase_id == purchase.id)
    ).one()
    audience = build_participant_audience(purchase)
    if title := lifecycle.set_totals(purchase, total_qty, condo_count):
        lifecycle.announce_offer(purchase, audience, title)
    audience.emit_change(purchase)


def commit_condo(manager: Member, purchase_id: UUID, details: JointCommitmentInput) -> None:
    purchase, participation = lock_participation(manager, purchase_id)
    lifecycle.require_open(purchase)
    if details.qty * max(purchase.unit_price_cents, details.previous_price_cents) > MAX_CENTS:
        message = f"qty {details.qty} makes the order exceed {MAX_CENTS} cents"
        raise InvalidInputError("joint_order_too_large", message, {"qty": message})
    participation.qty = details.qty
    participation.previous_price_cents = details.previous_price_cents
    refresh_totals(purchase)
    lifecycle.audit_campaign(manager, purchase, texts.AUDIT_JOINT_COMMITTED, qty=details.qty)


def withdraw_condo(manager: Member, purchase_id: UUID) -> None:
    purchase, participation = lock_participation(manager, purchase_id)
    lifecycle.require_open(purchase)
    if participation.qty:
        participation.qty = 0
        refresh_totals(purchase)
        lifecycle.audit_campaign(manager, purchase, texts.AUDIT_JOINT_WITHDRAWN)


def extend_joint_purchase(manager: Member, purchase_id: UUID, deadline: datetime) -> None:
    purchase = lock_as_organizer(manager, purchase_id)
    lifecycle.extend_campaign(manager, purchase, deadline, build_participant_audience(purchase))


def cancel_joint_purchase(manager: Member, purchase_id: UUID, note: str) -> None:
    purchase = lock_as_organizer(manager, purchase_id)
    has_delivery = exists().where(
        JointParticipation.joint_purchase_id == purchase_id, JointParticipation.delivered_qty > 0
    )
    if session.scalar(select(has_delivery)):
        message = f"A condo has recorded its delivery of joint purchase {purchase_id}"
        raise ConflictError("joint_partly_delivered", message)
    lifecycle.cancel_campaign(manager, purchase, note, build_participant_audience(purchase))


def close_joint_purchase(purchase: JointPurchase) -> None:
    lifecycle.decide_result(purchase, build_participant_audience(purchase))
