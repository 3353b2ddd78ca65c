"""Reminders: to payers before and after a due date, and to managers before a fee is late."""

from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, Date, cast, exists, func, select
from sqlalchemy.orm import aliased

from varanda.billing.charges import IS_UNPAID
from varanda.billing.fee_runs import IS_LIVE_ORDINARY, build_fee_draft
from varanda.billing.models import Charge, ChargeKind, FeeRun, FeeRunKind
from varanda.billing.notifications import notify_payers
from varanda.collections.overdue import OVERDUE_REMINDER_TITLE
from varanda.core.clock import get_now
from varanda.core.database import session
from varanda.core.i18n import Text, format_money, format_month
from varanda.core.jobs import job
from varanda.identity.directory import list_manager_ids
from varanda.identity.models import Condo
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_users

DAYS_BEFORE_DUE = 3
DAYS_AFTER_DUE = 7
MAX_DAYS_AFTER_DUE = 28
# The next fee falls due about 30 days after the last, so this leaves about 12 days' notice.
DAYS_UNTIL_FEE_REMINDER = 18
# Subtracting this from the local time makes a day's reminders go out from 09:00.
REMINDER_START_TIME = timedelta(hours=9)

DUE_SOON_TITLE = Text("Due soon", "Vence em breve")
DRAFT_TITLE = Text("Time to issue the fee for {month}", "Hora de emitir a taxa de {month}")
DRAFT_BODY = Text(
    "A draft of {amount} is ready for your review.", "Um rascunho de {amount} aguarda sua revisão."
)


def select_reminder_day() -> ColumnElement[Any]:
    return cast(func.timezone(Condo.time_zone, get_now()) - REMINDER_START_TIME, Date)


def remind_payers(first_offset: int, last_offset: int, title: Text) -> None:
    """Remind once while the day is `first_offset` to `last_offset` days after the due date."""
    day, first_day = select_reminder_day(), Charge.due_date + first_offset
    rows = session.execute(
        select(Charge, day)
        .join(Condo)
        .where(
            IS_UNPAID,
            Charge.kind != ChargeKind.PURCHASE,
            day.between(first_day, Charge.due_date + last_offset),
            # A charge issued inside the window was announced on creation.
            func.coalesce(Charge.reminded_on, cast(Charge.created_at, Date)) < first_day,
        )
        .with_for_update(of=Charge, skip_locked=True, key_share=True)
    ).all()
    for charge, reminder_day in rows:
        charge.reminded_on = reminder_day
    notify_payers([charge for charge, _ in rows], title)


@job(every=timedelta(hours=1))
def send_charge_reminders() -> None:
    remind_payers(-DAYS_BEFORE_DUE, 0, DUE_SOON_TITLE)
    remind_payers(DAYS_AFTER_DUE, MAX_DAYS_AFTER_DUE, OVERDUE_REMINDER_TITLE)


@job(every=timedelta(hours=1))
def send_fee_draft_reminders() -> None:
    later = aliased(FeeRun)
    has_successor = exists().where(
        later.condo_id == FeeRun.condo_id,
        later.kind == FeeRunKind.ORDINARY,
        later.cancelled_at.is_(None),
        later.reference_month > FeeRun.reference_month,
    )
    runs = session.scalars(
        select(FeeRun)
        .join(Condo)
        .where(IS_LIVE_ORDINARY, ~FeeRun.is_successor_reminded, ~has_successor)
        .where(select_reminder_day() >= FeeRun.due_date + DAYS_UNTIL_FEE_REMINDER)
        .with_for_update(of=FeeRun, skip_locked=True, key_share=True)
    )
    for run in runs.all():
        run.is_successor_reminded = True
        draft = build_fee_draft(run, run.due_date)
        title = DRAFT_TITLE.format(month=format_month(draft.reference_month))
        body = DRAFT_BODY.format(amount=format_money(draft.total_cents))
        content = NotificationContent(Topic.CHARGES, run.condo_id, title, body, "/fees/new")
        notify_users(list_manager_ids(run.condo_id), content)
