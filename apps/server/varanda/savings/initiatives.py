"""Starts and ends the measurement of a saving."""

from uuid import UUID

from sqlalchemy import select

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.core.database import insert_row, session
from varanda.core.errors import ConflictError
from varanda.core.i18n import format_money
from varanda.core.months import add_months, start_of_month
from varanda.identity.callers import Member
from varanda.savings import texts
from varanda.savings.alerts import resolve_alert
from varanda.savings.ideas import decide_idea
from varanda.savings.locking import lock_condo_row
from varanda.savings.models import IdeaStatus, Initiative, SpendingAlertStatus
from varanda.savings.schemas import BaselineQuery, InitiativeInput, SuggestedBaseline
from varanda.spending.ledger import lock_ledger, match_months
from varanda.spending.models import MonthlyTotal

BASELINE_MONTH_COUNT = 6


def suggest_baseline(member: Member, query: BaselineQuery) -> SuggestedBaseline:
    end = min(query.first_month, start_of_month(member.today))
    amounts = session.scalars(
        select(MonthlyTotal.amount_cents).where(
            MonthlyTotal.condo_id == member.condo_id,
            MonthlyTotal.category == query.category,
            match_months(
                MonthlyTotal.month, add_months(end, -BASELINE_MONTH_COUNT), add_months(end, -1)
            ),
        )
    ).all()
    average_cents = sum(amounts) // (len(amounts) or 1)
    return SuggestedBaseline(average_cents=average_cents, month_count=len(amounts))


def have_common_expenses(first: Initiative, second: Initiative) -> bool:
    """Return True if two initiatives of one category would measure the same expenses."""
    if not first.supplier_keys or not second.supplier_keys:
        return True
    return not set(first.supplier_keys).isdisjoint(second.supplier_keys)


def insert_initiative(member: Member, initiative: Initiative) -> Initiative:
    """Insert `initiative` and end those that it supersedes, so that no bill is counted twice."""
    lock_ledger(member.condo_id)
    overlapping = select(Initiative).where(
        Initiative.condo_id == member.condo_id,
        Initiative.category == initiative.category,
        Initiative.expense_id.is_(None),
        Initiative.last_month.is_(None) | (Initiative.last_month >= initiative.first_month),
    )
    for earlier in session.scalars(overlapping).all():
        if have_common_expenses(earlier, initiative):
            earlier.last_month = add_months(initiative.first_month, -1)
    amount = format_money(initiative.baseline_cents)
    summary = texts.AUDIT_INITIATIVE_STARTED.format(title=initiative.title, amount=amount)
    record_audit(member, AuditArea.MONEY, summary)
    return insert_row(initiative)


def start_initiative(member: Member, details: InitiativeInput) -> Initiative:
    columns = details.model_dump(exclude={"idea_id", "alert_id"}, by_alias=False)
    initiative = insert_initiative(member, Initiative(condo_id=member.condo_id, **columns))
    if details.idea_id:
        decide_idea(member, details.idea_id, IdeaStatus.ADOPTED).initiative_id = initiative.id
    if details.alert_id:
        resolve_alert(member, details.alert_id, SpendingAlertStatus.ACTED, details.title)
    return initiative


def end_initiative(member: Member, initiative_id: UUID) -> None:
    """Stop measuring after the current month. The months already measured keep counting."""
    initiative = lock_condo_row(member, Initiative, initiative_id)
    if initiative.last_month or initiative.expense_id:
        raise ConflictError("initiative_ended", f"Initiative {initiative_id} is not running")
    initiative.last_month = start_of_month(member.today)
    record_audit(
        member, AuditArea.MONEY, texts.AUDIT_INITIATIVE_ENDED.format(title=initiative.title)
    )
