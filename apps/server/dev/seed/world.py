"""What every seed step starts from: the main building, its people, and control of time."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from io import BytesIO
from random import Random
from uuid import UUID
from zoneinfo import ZoneInfo

from PIL import Image

from dev.fakes import AdjustableClock
from varanda.core.database import insert_row, session
from varanda.core.months import add_months, start_of_month
from varanda.core.routing import Upload
from varanda.files.service import store_file
from varanda.identity.access import load_member
from varanda.identity.callers import Member
from varanda.identity.models import Condo, Unit, UserSession

HISTORY_MONTH_COUNT = 24


def sign_in_member(user_id: UUID, condo_id: UUID) -> Member:
    return load_member(insert_row(UserSession(user_id=user_id)).id, condo_id)


@dataclass
class World:
    clock: AdjustableClock
    now: datetime
    condo: Condo
    units: list[Unit]
    manager: Member
    resident: Member
    concierge: Member
    # Active residents other than `manager` and `resident`.
    neighbors: list[Member]
    random: Random = field(default_factory=Random)

    @property
    def today(self) -> date:
        return self.now.astimezone(ZoneInfo(self.condo.time_zone)).date()

    @property
    def months(self) -> list[date]:
        """The past months of history and then the current month."""
        current = start_of_month(self.today)
        return [add_months(current, offset) for offset in range(-HISTORY_MONTH_COUNT, 1)]

    def get_past(self, *, days: float = 0, hours: float = 0) -> datetime:
        return self.now - timedelta(days=days, hours=hours)

    def get_moment(self, day: date, hour: int = 10) -> datetime:
        return datetime.combine(day, time(hour), ZoneInfo(self.condo.time_zone))

    @contextmanager
    def override_clock(self, moment: datetime) -> Iterator[None]:
        """Run services as if it were `moment`."""
        previous = self.clock.frozen_at
        self.clock.freeze(moment)
        yield
        session.flush()
        self.clock.frozen_at = previous

    def store_image(self, uploader_id: UUID, image: Image.Image, name: str = "photo.jpg") -> UUID:
        output = BytesIO()
        image.convert("RGB").save(output, "JPEG", quality=92)
        return store_file(uploader_id, Upload(name, output.getvalue())).id
