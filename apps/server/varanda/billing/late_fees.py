"""The fine and interest on a charge that is paid after its due date."""

from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from holidays import country_holidays

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.billing.models import UNPAID_STATUSES, BillingSettings, Charge, ChargeKind
from varanda.billing.schemas import LateFee, LateFeeRates
from varanda.billing.texts import AUDIT_RATES_CHANGED
from varanda.core.database import lock_row, session
from varanda.core.i18n import format_rate
from varanda.core.money import round_cents
from varanda.identity.callers import Member
from varanda.identity.models import Condo

BASIS_POINTS = 10_000
DAYS_PER_MONTH = 30
NATIONAL_HOLIDAYS = country_holidays("BR")


def get_effective_due_date(due_date: date) -> date:
    """Return `due_date`, or the next business day if it is a weekend or a national holiday."""
    day = due_date
    while not NATIONAL_HOLIDAYS.is_working_day(day):
        day += timedelta(days=1)
    return day


def calculate_late_fee(
    amount_cents: int, due_date: date, day: date, rates: LateFeeRates
) -> LateFee:
    """The fine applies once. Interest is simple and accrues daily from `due_date`."""
    if day <= get_effective_due_date(due_date):
        return LateFee()
    day_count = (day - due_date).days
    interest = Decimal(amount_cents * rates.monthly_interest_rate * day_count)
    return LateFee(
        day_count=day_count,
        fine_cents=round_cents(Decimal(amount_cents * rates.fine_rate) / BASIS_POINTS),
        interest_cents=round_cents(interest / (BASIS_POINTS * DAYS_PER_MONTH)),
    )


def get_rates(condo_id: UUID) -> LateFeeRates:
    return LateFeeRates.model_validate(session.get(BillingSettings, condo_id) or {})


def set_rates(manager: Member, rates: LateFeeRates) -> None:
    lock_row(Condo, manager.condo_id)
    session.merge(BillingSettings(condo_id=manager.condo_id, **rates.model_dump(by_alias=False)))
    summary = AUDIT_RATES_CHANGED.format(
        fine=format_rate(rates.fine_rate), interest=format_rate(rates.monthly_interest_rate)
    )
    record_audit(manager, AuditArea.SETTINGS, summary)


def get_late_fee(charge: Charge, day: date, rates: LateFeeRates | None = None) -> LateFee:
    """Return what paying `charge` on `day` adds. Pass `rates` when looping over charges."""
    is_exempt = charge.kind == ChargeKind.PURCHASE or charge.waiver_note is not None
    if is_exempt or charge.status not in UNPAID_STATUSES:
        return LateFee()
    rates = rates or get_rates(charge.condo_id)
    return calculate_late_fee(charge.amount_cents, charge.due_date, day, rates)
