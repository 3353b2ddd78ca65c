"""Published reports. The last complete month is left for the manager to close."""

from datetime import timedelta

from dev.seed.world import World
from varanda.core.months import add_months
from varanda.reports.schemas import MonthlyReportInput
from varanda.reports.service import publish_report


def seed(world: World) -> None:
    for month in world.months[-7:-2]:
        details = MonthlyReportInput(month=month, note="Contas conferidas pelo conselho fiscal.")
        with world.override_clock(world.get_moment(add_months(month, 1) + timedelta(days=7))):
            publish_report(world.manager, details)
