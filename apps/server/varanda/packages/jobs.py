from datetime import timedelta

from sqlalchemy import select

from varanda.core.clock import get_now
from varanda.core.database import session
from varanda.core.jobs import job
from varanda.packages import notifications
from varanda.packages.models import Package
from varanda.packages.queries import IS_WAITING, REMINDER_DELAY


@job(every=timedelta(minutes=15))
def send_package_reminders() -> None:
    packages = session.scalars(
        select(Package)
        .where(IS_WAITING, ~Package.is_reminded, Package.created_at <= get_now() - REMINDER_DELAY)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    for package in packages:
        package.is_reminded = True
    notifications.notify_recipients(
        packages, notifications.REMINDER_TITLE, notifications.PICKUP_BODY
    )
