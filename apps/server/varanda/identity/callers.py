"""The identities that access rules pass to handlers."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from varanda.core.clock import get_today
from varanda.core.i18n import Language
from varanda.identity.models import MANAGEMENT_ROLES, Role


@dataclass(frozen=True)
class Caller:
    """A signed-in user."""

    user_id: UUID
    session_id: UUID
    name: str
    language: Language


@dataclass(frozen=True)
class Member(Caller):
    """A signed-in user with the union of their active memberships in one condo."""

    condo_id: UUID
    condo_name: str
    time_zone: str
    roles: frozenset[Role]
    unit_ids: tuple[UUID, ...]
    owned_unit_ids: tuple[UUID, ...]

    @property
    def is_manager(self) -> bool:
        """True for managers and for staff of the condo's administration company."""
        return not self.roles.isdisjoint(MANAGEMENT_ROLES)

    @property
    def today(self) -> date:
        return get_today(self.time_zone)
