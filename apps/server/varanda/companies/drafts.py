"""What each condo would issue or publish for a month, as the start of a bulk operation."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Date, literal, select, true

from varanda.billing.fee_runs import DEFAULT_DUE_DAY, IS_LIVE_ORDINARY
from varanda.billing.models import FeeRun
from varanda.companies.portfolio import get_current_month
from varanda.companies.schemas import BulkFeeDraft, BulkFeeDrafts, BulkReportDraft, BulkReportDrafts
from varanda.core.database import AnySelect, fetch_all, session
from varanda.core.money import sum_cents
from varanda.core.months import add_months, count_months_between
from varanda.identity.models import Condo
from varanda.overview import statuses
from varanda.spending.models import BudgetAmount, ClosedMonth

# The time given to pay a fee whose usual due date has passed.
LATE_ISSUE_NOTICE = timedelta(days=5)


def select_condos(company_id: UUID) -> AnySelect:
    return (
        select(Condo.id.label("condo_id"), Condo.name, statuses.UNIT_COUNT)
        .where(Condo.company_id == company_id)
        .order_by(*statuses.CONDO_ORDER)
    )


def propose_due_date(
    month: date, today: date, last_month: date | None, last_due_date: date | None
) -> date:
    """Keep the last fee's due day and its offset from the reference month, unless that is past."""
    due_date = month.replace(day=DEFAULT_DUE_DAY)
    if last_month and last_due_date:
        month_count = count_months_between(last_month, month)
        due_date = add_months(last_due_date, month_count)
    return due_date if due_date > today else today + LATE_ISSUE_NOTICE


def list_fee_drafts(company_id: UUID, month: date) -> list[BulkFeeDraft]:
    last_run = (
        select(FeeRun.reference_month, FeeRun.due_date, FeeRun.total_cents, FeeRun.reserve_cents)
        .where(FeeRun.condo_id == Condo.id, IS_LIVE_ORDINARY, FeeRun.reference_month <= month)
        .order_by(FeeRun.reference_month.desc())
        .limit(1)
        .lateral()
    )
    annual_budget = statuses.select_value(
        sum_cents(BudgetAmount.amount_cents), BudgetAmount, BudgetAmount.year == month.year
    )
    statement = (
        select_condos(company_id)
        .add_columns(last_run, annual_budget.label("annual_cents"), statuses.TODAY.label("today"))
        .outerjoin_from(Condo, last_run, true())
    )
    return [
        BulkFeeDraft(
            condo_id=row.condo_id,
            name=row.name,
            unit_count=row.unit_count,
            is_issued=row.reference_month == month,
            due_date=propose_due_date(month, row.today, row.reference_month, row.due_date),
            last_total_cents=row.total_cents or 0,
            last_reserve_cents=row.reserve_cents or 0,
            budget_cents=-(-row.annual_cents // 12),
        )
        for row in session.execute(statement)
    ]


def get_fee_drafts(company_id: UUID, month: date | None) -> BulkFeeDrafts:
    """`month` defaults to the current one, or the next once every condo has issued it."""
    drafted_month = month or get_current_month()
    drafts = list_fee_drafts(company_id, drafted_month)
    if month is None and drafts and all(draft.is_issued for draft in drafts):
        return get_fee_drafts(company_id, add_months(drafted_month, 1))
    return BulkFeeDrafts(month=drafted_month, condos=drafts)


def get_report_drafts(company_id: UUID, month: date | None) -> BulkReportDrafts:
    """`month` defaults to the last complete one."""
    month = month or add_months(get_current_month(), -1)
    statement = select_condos(company_id).add_columns(
        statuses.select_exists(ClosedMonth, ClosedMonth.month == month).label("is_published"),
        statuses.select_income(literal(month, Date)).label("income_cents"),
        statuses.select_expenses(literal(month, Date)).label("expense_cents"),
    )
    return BulkReportDrafts(month=month, condos=fetch_all(statement, BulkReportDraft))
