"""Cancels, reduces and settles charges. Other features change charges only through here."""

from uuid import UUID

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.billing import texts
from varanda.billing.ledger import book_income, refund_charge
from varanda.billing.models import UNPAID_STATUSES, CancelReason, Charge, ChargeStatus
from varanda.billing.notifications import notify_payers
from varanda.billing.schemas import Settlement
from varanda.core.database import get_row, lock_row
from varanda.core.errors import ConflictError
from varanda.core.i18n import Text, format_money
from varanda.files.service import require_own_files
from varanda.identity.callers import Member
from varanda.identity.models import Unit


def lock_unpaid_charge(charge_id: UUID) -> Charge:
    charge = lock_row(Charge, charge_id)
    if charge.status not in UNPAID_STATUSES:
        raise ConflictError("charge_not_open", f"Charge {charge_id} is {charge.status}")
    return charge


def withdraw_charge(charge: Charge, note: str | None = None) -> None:
    """Cancel a locked `charge`, refunding it if it is paid. A cancelled one is left as it is."""
    if charge.status == ChargeStatus.CANCELLED:
        return
    if charge.status == ChargeStatus.PAID:
        refund_charge(charge)
    charge.status = ChargeStatus.CANCELLED
    charge.cancel_reason = CancelReason.WITHDRAWN
    charge.cancel_note = note


def reduce_charge(charge: Charge, amount_cents: int) -> None:
    """Lower a locked `charge` to `amount_cents`, refunding the difference if it is paid."""
    if amount_cents == 0:
        withdraw_charge(charge)
    elif charge.status != ChargeStatus.CANCELLED and amount_cents < charge.amount_cents:
        if charge.status == ChargeStatus.PAID:
            refund_charge(charge, charge.amount_cents - amount_cents)
        charge.amount_cents = amount_cents


def record_charge_audit(manager: Member, charge: Charge, summary: Text, note: str = "") -> None:
    record_audit(
        manager,
        AuditArea.MONEY,
        summary.format(
            title=texts.get_charge_title(charge),
            unit=get_row(Unit, charge.unit_id).label,
            amount=format_money(charge.amount_cents),
            note=note,
        ),
    )


def cancel_charge(manager: Member, charge_id: UUID, note: str) -> None:
    charge = lock_unpaid_charge(charge_id)
    withdraw_charge(charge, note)
    notify_payers([charge], texts.CANCELLED_TITLE)
    record_charge_audit(manager, charge, texts.AUDIT_CHARGE_CANCELLED, note)


def settle_charge(manager: Member, charge_id: UUID, settlement: Settlement) -> None:
    """Book money received outside the app. The charge is cancelled, never marked paid."""
    require_own_files(manager.user_id, [settlement.proof_id], allow_pdf=True)
    charge = lock_unpaid_charge(charge_id)
    charge.status = ChargeStatus.CANCELLED
    charge.cancel_reason = CancelReason.SETTLED_OUTSIDE
    charge.cancel_note = settlement.note
    charge.proof_id = settlement.proof_id
    charge.late_fee_cents = settlement.late_fee_cents
    book_income(charge, charge.amount_cents + charge.late_fee_cents, charge.reserve_cents)
    notify_payers([charge], texts.SETTLED_TITLE)
    record_charge_audit(manager, charge, texts.AUDIT_CHARGE_SETTLED)


def waive_late_fee(manager: Member, charge_id: UUID, note: str) -> None:
    charge = lock_unpaid_charge(charge_id)
    charge.waiver_note = note
    record_charge_audit(manager, charge, texts.AUDIT_LATE_FEE_WAIVED, note)
