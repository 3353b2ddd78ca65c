"""Keeps the stored alerts in step with the rules, and records what managers do about them."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select

from varanda.core.clock import get_today
from varanda.core.database import fetch_all, fetch_one, get_columns, get_row, session
from varanda.core.errors import ConflictError
from varanda.core.months import add_months, start_of_month
from varanda.core.pagination import Page, fetch_page
from varanda.files.schemas import select_person
from varanda.identity.callers import Member
from varanda.identity.models import Condo, User
from varanda.savings.locking import lock_condo_row
from varanda.savings.models import (
    Bid,
    Contract,
    SpendingAlert,
    SpendingAlertKind,
    SpendingAlertStatus,
    Tender,
    TenderStatus,
)
from varanda.savings.rules import HISTORY_MONTH_COUNT, Finding, Payment, Records, evaluate_rules
from varanda.savings.schemas import AlertDetail, AlertLine, AlertPoint, AlertQuery
from varanda.spending.budgets import get_budget_amounts
from varanda.spending.ledger import RECEIPT_COUNT, lock_ledger, match_months
from varanda.spending.listing import EXPENSE_LINES
from varanda.spending.models import IS_COUNTED, Expense, ExpenseCategory, MonthlyTotal
from varanda.spending.schemas import ExpenseLine

RENEWAL_NOTICE = timedelta(days=60)
IS_OPEN = SpendingAlert.status == SpendingAlertStatus.OPEN
# An alert stays worth a look while the bid comparison that it led to is open.
IS_PENDING = IS_OPEN | exists().where(
    Tender.id == SpendingAlert.tender_id, Tender.status == TenderStatus.OPEN
)
BID_COUNT = select(func.count()).where(Bid.tender_id == SpendingAlert.tender_id).label("bid_count")
ALERT_LINES = select(*get_columns(SpendingAlert, AlertLine), BID_COUNT)


def load_records(condo_id: UUID, today: date) -> Records:
    month = start_of_month(today)
    payments = session.execute(
        select(*(getattr(Expense, name) for name in Payment._fields[:-1]), RECEIPT_COUNT)
        .where(Expense.condo_id == condo_id, IS_COUNTED)
        .where(match_months(Expense.date, add_months(month, -HISTORY_MONTH_COUNT - 1), month))
        .order_by(Expense.date, Expense.id)
    )
    totals: dict[ExpenseCategory, dict[date, int]] = defaultdict(dict)
    for category, total_month, cents in session.execute(
        select(MonthlyTotal.category, MonthlyTotal.month, MonthlyTotal.amount_cents).where(
            MonthlyTotal.condo_id == condo_id, MonthlyTotal.month >= date(today.year - 2, 12, 1)
        )
    ):
        totals[category][total_month] = cents
    budget = get_budget_amounts(condo_id, today.year)
    return Records(today, list(map(Payment._make, payments)), totals, budget)


def find_renewals(condo_id: UUID, today: date) -> Iterator[Finding]:
    statement = select(Contract).where(
        Contract.condo_id == condo_id,
        Contract.ended_at.is_(None),
        Contract.renews_on.between(today, today + RENEWAL_NOTICE),
    )
    for contract in session.scalars(statement):
        yield Finding(
            SpendingAlertKind.CONTRACT_RENEWAL,
            key=f"{contract.id}:{contract.renews_on}",
            category=contract.category,
            day=contract.renews_on,
            observed=contract.monthly_cents,
            reference=contract.monthly_cents,
            cost_cents=contract.monthly_cents,
            subject=contract.title,
            contract_id=contract.id,
        )


def copy_finding(finding: Finding, alert: SpendingAlert) -> None:
    for name, value in vars(finding).items():
        setattr(alert, name, value)
    alert.expense_ids = list(finding.expense_ids)
    alert.history = [
        AlertPoint(month=month, value=value).model_dump(mode="json")
        for month, value in finding.history.items()
    ]


def refresh_alerts(condo_id: UUID) -> None:
    """Add new findings, and update or delete open alerts. Resolved alerts never change."""
    lock_ledger(condo_id)
    today = get_today(get_row(Condo, condo_id).time_zone)
    findings = [*evaluate_rules(load_records(condo_id, today)), *find_renewals(condo_id, today)]
    is_relevant = IS_OPEN | SpendingAlert.key.in_([finding.key for finding in findings])
    statement = select(SpendingAlert).where(SpendingAlert.condo_id == condo_id, is_relevant)
    stored = {(alert.kind, alert.key): alert for alert in session.scalars(statement)}
    for finding in findings:
        alert = stored.pop((finding.kind, finding.key), None) or SpendingAlert(
            condo_id=condo_id, status=SpendingAlertStatus.OPEN
        )
        if alert.status == SpendingAlertStatus.OPEN:
            copy_finding(finding, alert)
            session.add(alert)
    for alert in stored.values():
        if alert.status == SpendingAlertStatus.OPEN:
            session.delete(alert)
    session.flush()


def list_alerts(condo_id: UUID, query: AlertQuery) -> Page[AlertLine]:
    statement = ALERT_LINES.where(
        SpendingAlert.condo_id == condo_id, IS_PENDING if query.is_open else ~IS_PENDING
    )
    return fetch_page(statement, AlertLine, query, (SpendingAlert.id,))


def list_pending_alerts(condo_id: UUID) -> list[AlertLine]:
    alerts = fetch_all(ALERT_LINES.where(SpendingAlert.condo_id == condo_id, IS_PENDING), AlertLine)
    priorities = list(SpendingAlertKind)
    return sorted(alerts, key=lambda alert: (priorities.index(alert.kind), -alert.cost_cents))


def get_alert(alert_id: UUID) -> AlertDetail:
    statement = (
        ALERT_LINES.add_columns(SpendingAlert.history, select_person("resolver"))
        .outerjoin_from(SpendingAlert, User)
        .where(SpendingAlert.id == alert_id)
    )
    alert = fetch_one(statement, AlertDetail)
    is_evidence = Expense.id.in_(get_row(SpendingAlert, alert_id).expense_ids)
    expenses = EXPENSE_LINES.where(is_evidence).order_by(Expense.date, Expense.id)
    alert.expenses = fetch_all(expenses, ExpenseLine)
    return alert


def resolve_alert(
    member: Member, alert_id: UUID, status: SpendingAlertStatus, note: str
) -> SpendingAlert:
    alert = lock_condo_row(member, SpendingAlert, alert_id)
    if alert.status != SpendingAlertStatus.OPEN:
        raise ConflictError("alert_resolved", f"SpendingAlert {alert_id} is {alert.status}")
    alert.status, alert.note, alert.resolved_by = status, note, member.user_id
    return alert
