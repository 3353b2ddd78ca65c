from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from varanda.core.pagination import SearchQuery
from varanda.core.schemas import Name, Schema
from varanda.files.schemas import Person, Photo


class PackageInput(Schema):
    unit_id: UUID
    carrier: Name
    note: Annotated[str, StringConstraints(strip_whitespace=True, max_length=200)] = ""
    photo_id: UUID | None = None


class PickupInput(Schema):
    """`code` is the scanned or typed `pickupToken`."""

    code: str = Field(min_length=1, max_length=4000)


class PackageQuery(SearchQuery):
    is_collected: bool = False
    mine: bool = False


class PackageLine(Schema):
    """`pickupToken` is null unless the package is addressed to the caller."""

    id: UUID
    unit_label: str
    carrier: str
    note: str
    photo: Photo | None
    is_purchase: bool
    logged_at: datetime
    collected_at: datetime | None
    pickup_token: str | None


class PackageDetail(PackageLine):
    logged_by: Person
    confirmed_by: Person | None


class FrontDeskSummary(Schema):
    waiting_count: int
    late_count: int
    collected_today_count: int
