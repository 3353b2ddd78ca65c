"""Extra levies, one-off charges and installment agreements."""

from uuid import UUID

from sqlalchemy import select

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.billing.adjustments import record_charge_audit
from varanda.billing.fee_runs import compute_shares, issue_charges, split_reserve
from varanda.billing.models import (
    CancelReason,
    Charge,
    ChargeKind,
    ChargeStatus,
    FeeRun,
    FeeRunKind,
)
from varanda.billing.notifications import notify_payers
from varanda.collections.schemas import (
    AgreementInput,
    Installment,
    InstallmentPlan,
    LevyInput,
    LevyPreview,
    UnitChargeInput,
)
from varanda.core.database import get_row, insert_row, lock_row, session
from varanda.core.errors import ConflictError, InvalidInputError
from varanda.core.i18n import Text, format_money
from varanda.core.money import split_evenly
from varanda.core.months import add_months, start_of_month
from varanda.identity.callers import Member
from varanda.identity.directory import get_condo_unit
from varanda.identity.models import Condo, Unit

IS_NEGOTIABLE = (Charge.status == ChargeStatus.OVERDUE) & Charge.payer_id.is_(None)

NEW_CHARGE_TITLE = Text("New charge", "Nova cobrança")
AGREEMENT = Text("Agreement", "Acordo")
AGREEMENT_TITLE = Text("Your debt was split into installments", "Seu débito foi parcelado")
AUDIT_CHARGED = Text(
    "Charged unit {unit} {amount}: {title}", "Cobrou {amount} da unidade {unit}: {title}"
)
AUDIT_AGREED = Text(
    "Replaced {old} overdue in unit {unit} with an agreement of {new} ({count}×)",
    "Substituiu {old} em atraso da unidade {unit} por um acordo de {new} ({count}×)",
)


def schedule_installments(plan: InstallmentPlan) -> list[Installment]:
    if plan.total_cents < plan.installment_count:
        message = f"totalCents {plan.total_cents} is below installmentCount"
        raise InvalidInputError("total_too_small", message, {"totalCents": message})
    return [
        Installment(due_date=add_months(plan.first_due_date, index), amount_cents=amount_cents)
        for index, amount_cents in enumerate(split_evenly(plan.total_cents, plan.installment_count))
    ]


def build_installment_title(title: str, number: int, plan: InstallmentPlan) -> str:
    return f"{title} ({number}/{plan.installment_count})" if plan.installment_count > 1 else title


def preview_levy(condo_id: UUID, levy: LevyInput) -> LevyPreview:
    installments = schedule_installments(levy)
    shares = compute_shares(condo_id, installments[0].amount_cents)
    return LevyPreview(installments=installments, shares=shares)


def issue_levy(manager: Member, levy: LevyInput) -> list[UUID]:
    """Issue one extra run per installment. Owners are notified of the first only."""
    lock_row(Condo, manager.condo_id)
    run_ids = []
    for number, installment in enumerate(schedule_installments(levy), start=1):
        run = insert_row(
            FeeRun(
                condo_id=manager.condo_id,
                kind=FeeRunKind.EXTRA,
                title=build_installment_title(levy.title, number, levy),
                reference_month=start_of_month(installment.due_date),
                due_date=installment.due_date,
                total_cents=installment.amount_cents,
                reserve_cents=0,
                created_by=manager.user_id,
            )
        )
        shares = compute_shares(manager.condo_id, installment.amount_cents)
        issue_charges(manager, run, shares, is_announced=number == 1)
        run_ids.append(run.id)
    return run_ids


def charge_unit(manager: Member, details: UnitChargeInput) -> Charge:
    get_condo_unit(manager.condo_id, details.unit_id)
    fields = details.model_dump(by_alias=False)
    charge = insert_row(Charge(condo_id=manager.condo_id, kind=ChargeKind.OTHER, **fields))
    notify_payers([charge], NEW_CHARGE_TITLE)
    record_charge_audit(manager, charge, AUDIT_CHARGED)
    return charge


def make_agreement(manager: Member, unit_id: UUID, agreement: AgreementInput) -> list[UUID]:
    """Cancel the overdue charges as renegotiated, and carry their reserve part over."""
    replaced = session.scalars(
        select(Charge)
        .where(Charge.id.in_(agreement.charge_ids), Charge.unit_id == unit_id, IS_NEGOTIABLE)
        .order_by(Charge.id)
        .with_for_update(key_share=True)
    ).all()
    if len(replaced) != len(set(agreement.charge_ids)):
        raise ConflictError("charge_not_open", f"chargeIds are not all overdue in unit {unit_id}")
    for charge in replaced:
        charge.status, charge.cancel_reason = ChargeStatus.CANCELLED, CancelReason.RENEGOTIATED

    installments = schedule_installments(agreement)
    reserve_cents = min(sum(charge.reserve_cents for charge in replaced), agreement.total_cents)
    reserves = split_reserve(reserve_cents, [item.amount_cents for item in installments])
    charges = [
        insert_row(
            Charge(
                condo_id=manager.condo_id,
                unit_id=unit_id,
                kind=ChargeKind.OTHER,
                description=build_installment_title(
                    AGREEMENT.get(manager.language), index + 1, agreement
                ),
                is_owner_only=any(charge.is_owner_only for charge in replaced),
                reserve_cents=reserves[index],
                **installment.model_dump(by_alias=False),
            )
        )
        for index, installment in enumerate(installments)
    ]
    notify_payers(charges[:1], AGREEMENT_TITLE)
    summary = AUDIT_AGREED.format(
        old=format_money(sum(charge.amount_cents for charge in replaced)),
        unit=get_row(Unit, unit_id).label,
        new=format_money(agreement.total_cents),
        count=agreement.installment_count,
    )
    record_audit(manager, AuditArea.MONEY, summary)
    return [charge.id for charge in charges]
