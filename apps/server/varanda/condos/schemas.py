from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from varanda.condos.states import State, TimeZone
from varanda.core.pagination import SearchQuery
from varanda.core.schemas import DecimalString, Name, Schema
from varanda.files.schemas import Person
from varanda.identity.models import MembershipStatus, Occupancy, Role
from varanda.imports.problems import ImportProblem
from varanda.realtime.server import ServerEvent

MAX_UNIT_COUNT = 5000
MAX_UNIT_TEXT_LENGTH = 40
UnitText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_UNIT_TEXT_LENGTH)]


class UnitInput(Schema):
    """`fraction` is a decimal, a percentage or a ratio. Omit it everywhere for equal shares."""

    id: UUID | None = None
    block: UnitText = ""
    number: UnitText = Field(min_length=1)
    fraction: str | None = Field(None, max_length=40, coerce_numbers_to_str=True)


class UnitList(Schema):
    units: list[UnitInput] = Field(min_length=1, max_length=MAX_UNIT_COUNT)


class PastedUnits(Schema):
    text: str = Field(min_length=1)


class FractionSource(StrEnum):
    GIVEN = "given"
    AREA = "area"
    EQUAL = "equal"


class UnitDraft(Schema):
    id: UUID | None = None
    block: str
    number: str
    fraction: DecimalString


class UnitPreview(Schema):
    """`units` is empty while there are `errors`. `originalSum` is set if it was not exactly 1."""

    units: list[UnitDraft] = Field(default_factory=list)
    errors: list[ImportProblem] = Field(default_factory=list)
    fraction_source: FractionSource = FractionSource.EQUAL
    original_sum: DecimalString | None = None


class UnitOption(Schema):
    id: UUID
    block: str
    number: str
    label: str


class UnitDetail(UnitOption):
    fraction: DecimalString


class CondoUpdate(Schema):
    name: Name
    city: Name
    state: State
    time_zone: TimeZone | None = None


class CondoInput(CondoUpdate, UnitList):
    pass


class CondoDetail(Schema):
    """`inviteCode` is null for members who are not managers."""

    id: UUID
    name: str
    city: str
    state: State
    time_zone: TimeZone
    currency: str
    company_id: UUID | None
    invite_code: str | None
    unit_count: int


class Invite(Schema):
    name: str
    city: str
    state: State
    units: list[UnitOption]


class JoinRequest(Schema):
    """Staff such as a concierge omit `unitId` and `occupancy`."""

    invite_code: str = Field(max_length=40)
    unit_id: UUID | None = None
    occupancy: Occupancy | None = None


class MembershipState(Schema):
    id: UUID
    condo_id: UUID
    status: MembershipStatus


class MemberQuery(SearchQuery):
    status: Literal[MembershipStatus.PENDING, MembershipStatus.ACTIVE] | None = None


class MemberLine(Schema):
    id: UUID
    created_at: datetime
    person: Person
    email: str
    role: Role
    status: MembershipStatus
    occupancy: Occupancy | None
    unit_id: UUID | None
    unit_label: str | None


class RoleChange(Schema):
    role: Literal[Role.RESIDENT, Role.MANAGER, Role.CONCIERGE]


class MembershipEvent(ServerEvent):
    """Payload of `membership`: the user's role or status in a condo changed."""

    condo_id: UUID
