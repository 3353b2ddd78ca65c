"""Books the money that a charge brings in or gives back."""

from sqlalchemy import select

from varanda.billing.models import (
    Charge,
    ChargeKind,
    Fund,
    IncomeEntry,
    Payment,
    PaymentStatus,
    Refund,
)
from varanda.core.clock import get_today
from varanda.core.database import get_row, session
from varanda.identity.models import Condo


def book_income(charge: Charge, amount_cents: int, reserve_cents: int) -> None:
    """Book `amount_cents` today, `reserve_cents` of it in the reserve fund."""
    if charge.kind == ChargeKind.PURCHASE:
        return  # Purchase money passes through to the supplier and is not condo income.
    today = get_today(get_row(Condo, charge.condo_id).time_zone)
    parts = {Fund.ORDINARY: amount_cents - reserve_cents, Fund.RESERVE: reserve_cents}
    session.add_all(
        IncomeEntry(
            condo_id=charge.condo_id,
            charge_id=charge.id,
            fund=fund,
            amount_cents=cents,
            received_on=today,
        )
        for fund, cents in parts.items()
        if cents
    )


def refund_charge(charge: Charge, amount_cents: int | None = None) -> None:
    """Queue a refund of a locked, paid `charge`; of all that remains if `amount_cents` is None."""
    payment = session.scalars(
        select(Payment).where(
            Payment.charge_id == charge.id, Payment.status == PaymentStatus.SUCCEEDED
        )
    ).one()
    is_full_refund = amount_cents is None
    refund_cents = amount_cents or payment.amount_cents - charge.refunded_cents
    session.add(Refund(payment_id=payment.id, amount_cents=refund_cents))
    charge.refunded_cents += refund_cents
    book_income(charge, -refund_cents, -charge.reserve_cents if is_full_refund else 0)
