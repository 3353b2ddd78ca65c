"""Who owes what and for how long. Only managers read this."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import BigInteger, Integer, cast, distinct, func, select

from varanda.billing.charges import IS_CONDO_DEBT
from varanda.billing.models import Charge
from varanda.billing.notifications import notify_payers
from varanda.collections.schemas import AgeBand, OverdueSummary, OverdueUnit
from varanda.core.database import session
from varanda.core.errors import ConflictError
from varanda.core.i18n import Text
from varanda.core.money import sum_cents
from varanda.core.pagination import Page, SearchQuery, fetch_page
from varanda.core.search import match_search
from varanda.identity.callers import Member
from varanda.identity.directory import list_unit_member_ids
from varanda.identity.models import Unit

BAND_START_DAYS = (1, 31, 61, 91)
OVERDUE_REMINDER_TITLE = Text("Reminder: a charge is overdue", "Lembrete: cobrança em atraso")


def get_overdue_summary(manager: Member) -> OverdueSummary:
    at_least_as_old = [
        sum_cents(Charge.amount_cents, Charge.due_date <= manager.today - timedelta(days=days))
        for days in BAND_START_DAYS
    ]
    unit_count, *totals = session.execute(
        select(func.count(distinct(Charge.unit_id)), *at_least_as_old).where(
            Charge.condo_id == manager.condo_id, IS_CONDO_DEBT
        )
    ).one()
    end_days = [*(days - 1 for days in BAND_START_DAYS[1:]), None]
    bands = [
        AgeBand(min_days=start, max_days=end, amount_cents=total - older_total)
        for start, end, total, older_total in zip(
            BAND_START_DAYS, end_days, totals, [*totals[1:], 0], strict=True
        )
    ]
    return OverdueSummary(total_cents=totals[0], unit_count=unit_count, bands=bands)


def list_overdue_units(manager: Member, query: SearchQuery) -> Page[OverdueUnit]:
    """List the units with the oldest debt first."""
    debts = (
        select(
            Charge.unit_id.label("id"),
            cast(func.sum(Charge.amount_cents), BigInteger).label("overdue_cents"),
            func.count().label("charge_count"),
            cast(manager.today - func.min(Charge.due_date), Integer).label("day_count"),
            func.max(Charge.reminded_on).label("reminded_on"),
        )
        .where(Charge.condo_id == manager.condo_id, IS_CONDO_DEBT)
        .group_by(Charge.unit_id)
        .subquery()
    )
    # As a subquery, the label is looked up only for the rows of the page.
    label = select(Unit.label).where(Unit.id == debts.c.id).label("label")
    statement = select(debts, label).where(match_search(query.search, label))
    return fetch_page(statement, OverdueUnit, query, (debts.c.day_count, debts.c.id))


def remind_unit(manager: Member, unit_id: UUID) -> None:
    """Notify the unit of its oldest overdue charge, at most once a day."""
    charge = session.scalar(
        select(Charge)
        .where(Charge.unit_id == unit_id, IS_CONDO_DEBT)
        .order_by(Charge.is_owner_only, Charge.due_date, Charge.id)
        .limit(1)
        .with_for_update(key_share=True)
    )
    if charge is None:
        raise ConflictError("charge_not_open", f"Unit {unit_id} has no overdue charge")
    if not list_unit_member_ids(unit_id):
        raise ConflictError("unit_has_no_members", f"Unit {unit_id} has no member to notify")
    if charge.reminded_on == manager.today:
        raise ConflictError("unit_reminded_today", f"Unit {unit_id} was already reminded today")
    charge.reminded_on = manager.today
    notify_payers([charge], OVERDUE_REMINDER_TITLE)
