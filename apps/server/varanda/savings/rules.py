"""The alert rules. Each is a pure function from a condo's recent records to findings."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta
from itertools import pairwise
from statistics import median_high
from typing import NamedTuple
from uuid import UUID

from varanda.core.months import add_months, start_of_month
from varanda.savings.models import SpendingAlertKind as Kind
from varanda.spending.models import METERED_CATEGORIES
from varanda.spending.models import ExpenseCategory as Category

HISTORY_MONTH_COUNT = 6
MIN_HISTORY_MONTH_COUNT = 3
MIN_COST_CENTS = 20_000
MIN_RECEIPT_CENTS = 50_000
SPIKE_RATIO = 1.25
SEASONAL_RATIO = 1.15
BUDGET_RATIO = 1.10
CREEP_RATIO = 1.08
DUPLICATE_WINDOW = timedelta(days=5)
RECEIPT_GRACE_PERIOD = timedelta(days=7)
# The thirteenth salary is paid in two parts, by 30 November and 20 December.
THIRTEENTH_SALARY_MONTHS = (11, 12)
MAX_EVIDENCE_COUNT = 20


class Payment(NamedTuple):
    id: UUID
    date: date
    category: Category
    supplier: str
    supplier_key: str
    description: str
    amount_cents: int
    consumption: int | None
    receipt_count: int


@dataclass(frozen=True)
class Records:
    today: date
    # In date order, from `HISTORY_MONTH_COUNT` months before the first of `months`.
    payments: Sequence[Payment]
    # Category -> month -> cents.
    totals: Mapping[Category, Mapping[date, int]]
    annual_budget: Mapping[Category, int]

    @property
    def months(self) -> tuple[date, date]:
        """The months under review: the previous one and the current one."""
        return add_months(start_of_month(self.today), -1), start_of_month(self.today)


@dataclass(frozen=True)
class Finding:
    """`key` identifies the finding within its kind, so that a dismissed one does not return."""

    kind: Kind
    key: str
    category: Category | None
    day: date
    observed: int
    reference: int
    cost_cents: int
    subject: str = ""
    history: Mapping[date, int] = field(default_factory=dict)
    expense_ids: Sequence[UUID] = ()
    contract_id: UUID | None = None


def get_history(values: Mapping[date, int], month: date) -> dict[date, int]:
    months = (add_months(month, offset) for offset in range(-HISTORY_MONTH_COUNT, 0))
    return {earlier: values[earlier] for earlier in months if earlier in values}


def get_median_value(values: Mapping[date, int], month: date) -> int | None:
    history = get_history(values, month)
    return median_high(history.values()) if len(history) >= MIN_HISTORY_MONTH_COUNT else None


def list_largest_ids(payments: Sequence[Payment]) -> list[UUID]:
    largest = sorted(payments, key=lambda payment: -payment.amount_cents)
    return [payment.id for payment in largest[:MAX_EVIDENCE_COUNT]]


def select_payments(records: Records, category: Category, month: date) -> list[Payment]:
    return [
        p for p in records.payments if p.category == category and start_of_month(p.date) == month
    ]


def find_above_history(records: Records) -> Iterator[Finding]:
    for category, totals in records.totals.items():
        for month in records.months:
            median, spent = get_median_value(totals, month), totals.get(month, 0)
            if median is None:
                continue
            pays_thirteenth = category == Category.STAFF and month.month in THIRTEENTH_SALARY_MONTHS
            threshold = max(
                median * SPIKE_RATIO + (median if pays_thirteenth else 0),
                median + MIN_COST_CENTS,
                totals.get(add_months(month, -12), 0) * SEASONAL_RATIO,
            )
            if spent >= threshold:
                yield Finding(
                    Kind.ABOVE_HISTORY,
                    key=f"{category}:{month}",
                    category=category,
                    day=month,
                    observed=spent,
                    reference=median,
                    cost_cents=spent - median,
                    history={**get_history(totals, month), month: spent},
                    expense_ids=list_largest_ids(select_payments(records, category, month)),
                )


def find_over_budget(records: Records) -> Iterator[Finding]:
    """Compare the year to date with its part of the budget, by twelfths or by last year's pace."""
    month = records.months[-1]
    for category, annual_cents in records.annual_budget.items():
        totals = records.totals.get(category, {})
        this_year = {m: cents for m, cents in totals.items() if m.year == month.year and m <= month}
        last_year = {m: cents for m, cents in totals.items() if m.year == month.year - 1}
        paid_by_now = sum(cents for m, cents in last_year.items() if m.month <= month.month)
        elapsed_fraction = max(month.month / 12, paid_by_now / (sum(last_year.values()) or 1))
        spent, allowed = sum(this_year.values()), round(annual_cents * elapsed_fraction)
        if spent >= max(allowed * BUDGET_RATIO, allowed + MIN_COST_CENTS):
            yield Finding(
                Kind.OVER_BUDGET,
                key=f"{category}:{month.year}",
                category=category,
                day=month,
                observed=spent,
                reference=allowed,
                cost_cents=spent - allowed,
                expense_ids=list_largest_ids(select_payments(records, category, max(this_year))),
            )


def find_duplicates(records: Records) -> Iterator[Finding]:
    """Payroll is exempt, and so is a price that a supplier is routinely paid days apart."""
    groups = defaultdict(list)
    for payment in records.payments:
        if payment.category != Category.STAFF and payment.amount_cents >= MIN_COST_CENTS:
            payee = payment.supplier_key or payment.description.lower()
            groups[payee, payment.amount_cents].append(payment)
    for payments in groups.values():
        pairs = [(a, b) for a, b in pairwise(payments) if b.date - a.date <= DUPLICATE_WINDOW]
        is_routine = len(pairs) >= MIN_HISTORY_MONTH_COUNT
        for first, second in pairs:
            if not is_routine and second.date >= records.months[0]:
                yield Finding(
                    Kind.DUPLICATE_PAYMENT,
                    key=str(second.id),
                    category=second.category,
                    day=second.date,
                    observed=2 * second.amount_cents,
                    reference=second.amount_cents,
                    cost_cents=second.amount_cents,
                    subject=second.supplier or second.description,
                    expense_ids=[first.id, second.id],
                )


def find_price_creep(records: Records) -> Iterator[Finding]:
    """A monthly bill that rose at least twice and never fell. One yearly adjustment is normal."""
    groups = defaultdict(list)
    for payment in records.payments:
        if payment.supplier_key and payment.category not in (Category.STAFF, *METERED_CATEGORIES):
            groups[payment.supplier_key, payment.category].append(payment)
    for (supplier_key, category), payments in groups.items():
        history = {start_of_month(payment.date): payment.amount_cents for payment in payments}
        steps = [later - earlier for earlier, later in pairwise(history.values())]
        first, last = payments[0], payments[-1]
        is_monthly = len(history) == len(payments) > MIN_HISTORY_MONTH_COUNT
        if not is_monthly or last.date < records.months[0] or min(steps) < 0:
            continue
        rise_count = sum(step > 0 for step in steps)
        if rise_count >= 2 and last.amount_cents >= first.amount_cents * CREEP_RATIO:
            yield Finding(
                Kind.PRICE_CREEP,
                key=f"{supplier_key}:{category}:{last.amount_cents}",
                category=category,
                day=first.date,
                observed=last.amount_cents,
                reference=first.amount_cents,
                cost_cents=last.amount_cents - first.amount_cents,
                subject=last.supplier,
                history=history,
                expense_ids=[first.id, last.id],
            )


def find_consumption_spikes(records: Records) -> Iterator[Finding]:
    for category in METERED_CATEGORIES:
        consumption: defaultdict[date, int] = defaultdict(int)
        for payment in records.payments:
            if payment.category == category and payment.consumption:
                consumption[start_of_month(payment.date)] += payment.consumption
        for month in records.months:
            median, used = get_median_value(consumption, month), consumption.get(month, 0)
            if median is None or used < median * SPIKE_RATIO:
                continue
            bills = [p for p in select_payments(records, category, month) if p.consumption]
            yield Finding(
                Kind.CONSUMPTION_SPIKE,
                key=f"{category}:{month}",
                category=category,
                day=month,
                observed=used,
                reference=median,
                cost_cents=sum(bill.amount_cents for bill in bills) * (used - median) // used,
                history={**get_history(consumption, month), month: used},
                expense_ids=list_largest_ids(bills),
            )


def find_missing_receipts(records: Records) -> Iterator[Finding]:
    overdue = [
        payment
        for payment in records.payments
        if payment.receipt_count == 0
        and payment.amount_cents >= MIN_RECEIPT_CENTS
        and payment.date + RECEIPT_GRACE_PERIOD <= records.today
    ]
    for month in records.months:
        if payments := [payment for payment in overdue if start_of_month(payment.date) == month]:
            yield Finding(
                Kind.MISSING_RECEIPT,
                key=str(month),
                category=None,
                day=month,
                observed=len(payments),
                reference=0,
                cost_cents=sum(payment.amount_cents for payment in payments),
                expense_ids=list_largest_ids(payments),
            )


def evaluate_rules(records: Records) -> list[Finding]:
    """Run every rule. A rise that a specific rule explains is not also reported as a rise."""
    causes = [*find_duplicates(records), *find_consumption_spikes(records)]
    explained = {(finding.category, start_of_month(finding.day)) for finding in causes}
    return [
        *causes,
        *(f for f in find_above_history(records) if (f.category, f.day) not in explained),
        *find_price_creep(records),
        *find_over_budget(records),
        *find_missing_receipts(records),
    ]
