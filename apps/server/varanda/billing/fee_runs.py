"""Previews, issues and cancels the fee that a condo splits across its units."""

from collections.abc import Sequence
from datetime import date
from itertools import accumulate, pairwise
from uuid import UUID

from sqlalchemy import Select, exists, func, literal_column, select, true
from uuid_utils.compat import uuid7

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.billing import texts
from varanda.billing.adjustments import withdraw_charge
from varanda.billing.models import (
    CancelReason,
    Charge,
    ChargeKind,
    ChargeStatus,
    FeeRun,
    FeeRunKind,
)
from varanda.billing.notifications import notify_payers
from varanda.billing.schemas import FeeDraft, FeeRunInput, FeeRunSummary, FeeShare
from varanda.core.clock import get_now
from varanda.core.database import (
    AnySelect,
    fetch_one,
    get_columns,
    insert_row,
    insert_rows,
    lock_row,
    session,
)
from varanda.core.errors import ConflictError, InvalidInputError
from varanda.core.i18n import Text, format_day, format_money, format_month
from varanda.core.money import round_cents, split_amount, sum_cents
from varanda.core.months import add_months, start_of_month
from varanda.core.pagination import Page, PageQuery, fetch_page
from varanda.identity.callers import Member
from varanda.identity.directory import group_member_ids_by_unit
from varanda.identity.models import Condo, Unit
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_each

DEFAULT_DUE_DAY = 10
IS_LIVE_ORDINARY = (FeeRun.kind == FeeRunKind.ORDINARY) & FeeRun.cancelled_at.is_(None)
IS_COLLECTED = (Charge.status == ChargeStatus.PAID) | (
    Charge.cancel_reason == CancelReason.SETTLED_OUTSIDE
)


def get_run_title(run: FeeRun) -> Text:
    if run.title:
        return Text.verbatim(run.title)
    return texts.FEE_TITLE.format(month=format_month(run.reference_month))


def split_reserve(reserve_cents: int, amounts: Sequence[int]) -> list[int]:
    """Split `reserve_cents` in proportion to `amounts`; no part exceeds its amount."""
    total = sum(amounts)
    boundaries = [reserve_cents * subtotal // total for subtotal in accumulate(amounts, initial=0)]
    return [end - start for start, end in pairwise(boundaries)]


def select_latest_run(condo_id: UUID) -> Select[FeeRun]:
    statement = select(FeeRun).where(FeeRun.condo_id == condo_id, IS_LIVE_ORDINARY)
    return statement.order_by(FeeRun.reference_month.desc()).limit(1)


def build_fee_draft(latest_run: FeeRun | None, today: date) -> FeeDraft:
    if latest_run:
        return FeeDraft(
            reference_month=add_months(latest_run.reference_month, 1),
            due_date=add_months(latest_run.due_date, 1),
            total_cents=latest_run.total_cents,
            reserve_cents=latest_run.reserve_cents,
        )
    month = add_months(start_of_month(today), 0 if today.day < DEFAULT_DUE_DAY else 1)
    due_date = month.replace(day=DEFAULT_DUE_DAY)
    return FeeDraft(reference_month=month, due_date=due_date, total_cents=0, reserve_cents=0)


def get_fee_draft(manager: Member) -> FeeDraft:
    return build_fee_draft(session.scalar(select_latest_run(manager.condo_id)), manager.today)


def compute_shares(condo_id: UUID, total_cents: int) -> list[FeeShare]:
    """Split `total_cents` across the units, each beside its amount in the latest ordinary run."""
    previous_run_id = select_latest_run(condo_id).with_only_columns(FeeRun.id).scalar_subquery()
    units = session.execute(
        select(Unit.id, Unit.label, Unit.fraction, Charge.amount_cents)
        .outerjoin(Charge, (Charge.unit_id == Unit.id) & (Charge.fee_run_id == previous_run_id))
        .where(Unit.condo_id == condo_id)
        .order_by(Unit.position)
    ).all()
    amounts = split_amount(total_cents, [unit.fraction for unit in units])
    if amounts[0] < 0:
        message = f"totalCents {total_cents} is too small to split across {len(units)} units"
        raise InvalidInputError("total_too_small", message, {"totalCents": message})
    return [
        FeeShare(
            unit_id=unit.id,
            unit_label=unit.label,
            fraction=unit.fraction,
            amount_cents=amount,
            rounding_cents=amount - round_cents(total_cents * unit.fraction),
            previous_cents=unit.amount_cents,
        )
        for unit, amount in zip(units, amounts, strict=True)
    ]


def preview_fee_run(condo_id: UUID, details: FeeRunInput) -> list[FeeShare]:
    is_issued = exists().where(
        FeeRun.condo_id == condo_id,
        FeeRun.reference_month == details.reference_month,
        IS_LIVE_ORDINARY,
    )
    if session.scalar(select(is_issued)):
        message = f"referenceMonth {details.reference_month:%Y-%m} already has an ordinary run"
        raise ConflictError("fee_already_issued", message)
    return compute_shares(condo_id, details.total_cents)


def issue_charges(
    manager: Member, run: FeeRun, shares: Sequence[FeeShare], *, is_announced: bool = True
) -> None:
    """Insert the charges of `run` and notify their units. A share of zero gets no charge."""
    is_owner_only = run.kind == FeeRunKind.EXTRA
    billed = {uuid7(): share for share in shares if share.amount_cents}
    reserves = split_reserve(run.reserve_cents, [share.amount_cents for share in billed.values()])
    common = {
        "created_at": run.created_at,
        "condo_id": run.condo_id,
        "fee_run_id": run.id,
        "kind": ChargeKind.FEE,
        "description": run.title,
        "is_owner_only": is_owner_only,
        "reference_month": run.reference_month,
        "due_date": run.due_date,
    }
    rows = [
        {
            **common,
            "id": charge_id,
            "unit_id": share.unit_id,
            "amount_cents": share.amount_cents,
            "reserve_cents": reserve_cents,
        }
        for (charge_id, share), reserve_cents in zip(billed.items(), reserves, strict=True)
    ]
    insert_rows(Charge, rows)
    run.charge_count = len(rows)

    title, day = get_run_title(run), format_day(run.due_date)
    user_ids_by_unit = group_member_ids_by_unit(run.condo_id, owners_only=is_owner_only)

    def build_notification(charge_id: UUID, share: FeeShare) -> NotificationContent:
        amount = format_money(share.amount_cents)
        body = texts.DUE_BODY.format(unit=share.unit_label, amount=amount, day=day)
        return NotificationContent(
            Topic.CHARGES, run.condo_id, title, body, f"/charges/{charge_id}"
        )

    notify_each(
        (user_id, build_notification(charge_id, share))
        for charge_id, share in billed.items()
        for user_id in user_ids_by_unit[share.unit_id]
        if is_announced
    )
    summary = texts.AUDIT_RUN_ISSUED.format(
        title=title, amount=format_money(run.total_cents), count=len(billed)
    )
    record_audit(manager, AuditArea.MONEY, summary)


def issue_fee_run(manager: Member, details: FeeRunInput) -> FeeRun:
    lock_row(Condo, manager.condo_id)  # Serializes against unit edits and a concurrent run.
    shares = preview_fee_run(manager.condo_id, details)
    run = insert_row(
        FeeRun(
            condo_id=manager.condo_id,
            kind=FeeRunKind.ORDINARY,
            created_by=manager.user_id,
            **details.model_dump(by_alias=False),
        )
    )
    issue_charges(manager, run, shares)
    return run


def cancel_fee_run(manager: Member, fee_run_id: UUID, note: str) -> None:
    """Cancel every charge of the run and refund the paid ones, so that it can be issued again."""
    run = lock_row(FeeRun, fee_run_id)
    if run.cancelled_at:
        raise ConflictError("charge_not_open", f"FeeRun {fee_run_id} is already cancelled")
    charges = session.scalars(
        select(Charge).where(Charge.fee_run_id == run.id).order_by(Charge.id).with_for_update()
    ).all()
    if any(charge.cancel_reason not in (None, CancelReason.WITHDRAWN) for charge in charges):
        message = (
            f"FeeRun {fee_run_id} has settled or renegotiated charges, which a reissue doubles"
        )
        raise ConflictError("fee_run_has_settlements", message)
    live_charges = [charge for charge in charges if charge.status != ChargeStatus.CANCELLED]
    for charge in live_charges:
        withdraw_charge(charge, note)
    run.cancelled_at = get_now()
    notify_payers(live_charges, texts.CANCELLED_TITLE)
    summary = texts.AUDIT_RUN_CANCELLED.format(title=get_run_title(run), note=note)
    record_audit(manager, AuditArea.MONEY, summary)


def select_run_summaries() -> AnySelect:
    """Derive what was collected from what was not, so that paid charges are never read."""
    is_unsettled = Charge.cancel_reason.is_distinct_from(CancelReason.SETTLED_OUTSIDE)
    totals = (
        select(
            (FeeRun.charge_count - func.count().filter(is_unsettled)).label("collected_count"),
            (FeeRun.total_cents - sum_cents(Charge.amount_cents, is_unsettled)).label(
                "collected_cents"
            ),
            sum_cents(Charge.amount_cents, Charge.status == ChargeStatus.OPEN).label("open_cents"),
            sum_cents(Charge.amount_cents, Charge.status == ChargeStatus.OVERDUE).label(
                "overdue_cents"
            ),
        )
        # A literal, so that a prepared statement can use the partial index.
        .where(Charge.fee_run_id == FeeRun.id, Charge.status != literal_column("'paid'"))
        .correlate(FeeRun)
        .lateral()
    )
    return select(*get_columns(FeeRun, FeeRunSummary), totals).join_from(FeeRun, totals, true())


def get_fee_run(fee_run_id: UUID) -> FeeRunSummary:
    return fetch_one(select_run_summaries().where(FeeRun.id == fee_run_id), FeeRunSummary)


def list_fee_runs(condo_id: UUID, query: PageQuery) -> Page[FeeRunSummary]:
    statement = select_run_summaries().where(FeeRun.condo_id == condo_id)
    return fetch_page(statement, FeeRunSummary, query, (FeeRun.due_date, FeeRun.id))
