"""Two years of monthly fees. Most units pay on time, and a few owe several months."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import select, update

from dev.gateway import get_reference
from dev.seed.world import World
from varanda.adapters.payments import PaymentMethod
from varanda.billing.fee_runs import issue_fee_run
from varanda.billing.late_fees import set_rates
from varanda.billing.models import Charge, ChargeStatus, Fund, IncomeEntry, Payment, PaymentStatus
from varanda.billing.schemas import FeeRunInput, LateFeeRates
from varanda.core.database import insert_rows, session
from varanda.identity.callers import Member

# Unit index -> number of most recent months left unpaid.
DEBTORS = {17: 7, 42: 4, 63: 3, 88: 2, 101: 2}


def record_payments(world: World, payments: Sequence[tuple[Charge, datetime]]) -> None:
    """Write in bulk the rows that a gateway callback writes for each charge and payment time."""
    attempts: list[dict[str, Any]] = []
    income: list[dict[str, Any]] = []
    for charge, paid_at in payments:
        charge.status, charge.paid_at = ChargeStatus.PAID, paid_at
        charge.payment_ref = get_reference(charge.id)
        common = {"created_at": paid_at, "charge_id": charge.id}
        attempts.append(
            {
                **common,
                "user_id": charge.payer_id or world.manager.user_id,
                "method": PaymentMethod.PIX,
                "amount_cents": charge.amount_cents,
                "status": PaymentStatus.SUCCEEDED,
                "expires_at": paid_at,
                "reference": charge.payment_ref,
            }
        )
        entry = {**common, "condo_id": charge.condo_id, "received_on": paid_at.date()}
        parts = {
            Fund.ORDINARY: charge.amount_cents - charge.reserve_cents,
            Fund.RESERVE: charge.reserve_cents,
        }
        income += [{**entry, "fund": f, "amount_cents": c} for f, c in parts.items() if c]
    insert_rows(Payment, attempts)
    insert_rows(IncomeEntry, income)


def issue_monthly_fee(
    world: World, manager: Member, month: date, total_cents: int
) -> Sequence[Charge]:
    details = FeeRunInput(
        reference_month=month,
        due_date=month.replace(day=15),
        total_cents=total_cents,
        reserve_cents=total_cents // 21,
    )
    with world.override_clock(min(world.get_moment(month), world.now)):
        run = issue_fee_run(manager, details)
    statement = select(Charge).where(Charge.fee_run_id == run.id).order_by(Charge.id)
    return session.scalars(statement).all()


def mark_past_due_charges(world: World) -> None:
    is_past_due = (Charge.status == ChargeStatus.OPEN) & (Charge.due_date < world.today)
    session.execute(update(Charge).where(is_past_due).values(status=ChargeStatus.OVERDUE))


def seed(world: World) -> None:
    with world.override_clock(world.get_moment(world.months[0])):
        set_rates(world.manager, LateFeeRates(fine_rate=200, monthly_interest_rate=100))
    for months_ago, month in zip(range(len(world.months) - 1, -1, -1), world.months, strict=True):
        total_cents = 9_870_000 if months_ago > 8 else 9_607_500
        payments = []
        for index, charge in enumerate(issue_monthly_fee(world, world.manager, month, total_cents)):
            paid_at = world.get_moment(month + timedelta(days=world.random.randint(0, 14)), 14)
            # The resident login always has the current fee left to pay.
            unpaid_month_count = 1 if index == 0 else DEBTORS.get(index, 0)
            if months_ago >= unpaid_month_count and paid_at < world.now:
                payments.append((charge, paid_at))
        record_payments(world, payments)
    mark_past_due_charges(world)
