from datetime import date, timedelta

from sqlalchemy import select, union

from varanda.core.clock import get_now, get_today
from varanda.core.database import commit, get_row, session
from varanda.core.i18n import format_day, format_money
from varanda.core.jobs import job
from varanda.core.months import add_months
from varanda.identity.directory import list_manager_ids
from varanda.identity.models import Condo
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_users
from varanda.savings import texts
from varanda.savings.alerts import IS_OPEN, refresh_alerts
from varanda.savings.models import Contract, SpendingAlert
from varanda.spending.ledger import lock_ledger
from varanda.spending.models import MonthlyTotal

REMINDER_DAY_COUNTS = (7, 30, 60)


def review_contract(contract: Contract, today: date) -> None:
    """Renew a contract for 12 months once its date has passed, and send any reminder due."""
    while contract.renews_on < today:
        contract.renews_on, contract.reminded_day_count = add_months(contract.renews_on, 12), None
    days_left = (contract.renews_on - today).days
    day_count = next((count for count in REMINDER_DAY_COUNTS if days_left <= count), None)
    if day_count in (None, contract.reminded_day_count):
        return
    contract.reminded_day_count = day_count
    content = NotificationContent(
        Topic.SPENDING,
        contract.condo_id,
        texts.RENEWAL_TITLE.format(title=contract.title, day=format_day(contract.renews_on)),
        texts.RENEWAL_BODY.format(amount=format_money(contract.monthly_cents)),
        f"/contracts/{contract.id}",
    )
    notify_users(list_manager_ids(contract.condo_id), content)


@job(every=timedelta(hours=6))
def review_contracts_and_alerts() -> None:
    """Applies the rules that depend on the date. Writes refresh the alerts themselves."""
    is_active = Contract.ended_at.is_(None)
    condo_ids = union(
        select(MonthlyTotal.condo_id).where(MonthlyTotal.month >= add_months(get_now().date(), -3)),
        select(Contract.condo_id).where(is_active),
        select(SpendingAlert.condo_id).where(IS_OPEN),
    )
    for condo_id in session.scalars(condo_ids).all():
        lock_ledger(condo_id)
        today = get_today(get_row(Condo, condo_id).time_zone)
        contracts = select(Contract).where(Contract.condo_id == condo_id, is_active)
        for contract in session.scalars(contracts).all():
            review_contract(contract, today)
        refresh_alerts(condo_id)
        commit()
