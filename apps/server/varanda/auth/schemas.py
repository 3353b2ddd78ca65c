from uuid import UUID

from pydantic import Field

from varanda.core.i18n import Language
from varanda.core.schemas import Email, Name, Schema
from varanda.files.schemas import Photo
from varanda.identity.models import AccountRole, MembershipStatus, Occupancy, Role


class CodeRequest(Schema):
    email: Email
    language: Language = Language.PT


class CodeSent(Schema):
    expires_in_seconds: int


class CodeVerification(Schema):
    email: Email
    code: str = Field(min_length=1, max_length=20)
    language: Language = Language.PT


class SessionToken(Schema):
    token: str


class ProfileUpdate(Schema):
    """An omitted field keeps its value. `photoId: null` removes the photo."""

    name: Name | None = None
    role_default: AccountRole | None = None
    language: Language | None = None
    photo_id: UUID | None = None


class OwnMembership(Schema):
    id: UUID
    condo_id: UUID
    condo_name: str
    city: str
    time_zone: str
    company_id: UUID | None
    role: Role
    status: MembershipStatus
    occupancy: Occupancy | None
    unit_id: UUID | None
    unit_label: str | None


class Profile(Schema):
    id: UUID
    email: str
    name: str
    photo: Photo | None
    role_default: AccountRole | None
    language: Language
    memberships: list[OwnMembership]
