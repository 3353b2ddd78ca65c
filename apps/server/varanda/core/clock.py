from collections.abc import Callable
from datetime import UTC, date, datetime
from typing import cast
from zoneinfo import ZoneInfo

from flask import current_app

Clock = Callable[[], datetime]


def read_system_clock() -> datetime:
    return datetime.now(UTC)


def get_now() -> datetime:
    """Return the current UTC time from the injected clock."""
    return cast(Clock, current_app.extensions["clock"])()


def get_today(time_zone: str) -> date:
    return get_now().astimezone(ZoneInfo(time_zone)).date()
