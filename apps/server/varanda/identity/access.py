"""Access rules. Each loads the caller's session and memberships in one statement."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from functools import cache
from typing import Any
from uuid import UUID

from flask import request
from sqlalchemy import bindparam, select

from varanda.core.database import AnySelect, CondoEntity, get_connection
from varanda.core.errors import ForbiddenError, NotFoundError, UnauthorizedError
from varanda.identity.callers import Caller, Member
from varanda.identity.models import (
    MANAGEMENT_ROLES,
    Condo,
    Membership,
    MembershipStatus,
    Occupancy,
    Role,
    Unit,
    User,
    UserSession,
)
from varanda.identity.tokens import decode_token

CALLER_STATEMENT = (
    select(UserSession.user_id, User.name, User.language)
    .join_from(UserSession, User)
    .where(UserSession.id == bindparam("session_id"))
)


@cache
def build_member_statement(scope: type[CondoEntity] | None) -> AnySelect:
    condo_id: Any = bindparam("scope_id")
    if scope:
        scoped = scope.__table__.alias()
        condo_id = select(scoped.c.condo_id).where(scoped.c.id == condo_id).scalar_subquery()
    is_current = Membership.status != MembershipStatus.REMOVED
    return (
        CALLER_STATEMENT.add_columns(
            Membership.condo_id,
            Membership.status,
            Membership.role,
            Membership.unit_id,
            Membership.occupancy,
            Condo.name.label("condo_name"),
            Condo.time_zone,
        )
        .outerjoin(
            Membership,
            (Membership.user_id == User.id) & (Membership.condo_id == condo_id) & is_current,
        )
        .outerjoin(Condo, Condo.id == Membership.condo_id)
        .outerjoin(Unit, Unit.id == Membership.unit_id)
        .order_by(Unit.position)
    )


def read_session_id() -> UUID:
    return decode_token(request.headers.get("Authorization", "").removeprefix("Bearer "))


def load_caller(session_id: UUID) -> Caller:
    row = get_connection().execute(CALLER_STATEMENT, {"session_id": session_id}).one_or_none()
    if row is None:
        raise UnauthorizedError("session_invalid", f"Session {session_id} was revoked")
    return Caller(row.user_id, session_id, row.name, row.language)


def load_member(session_id: UUID, scope_id: UUID, scope: type[CondoEntity] | None = None) -> Member:
    """Load the caller as a member of condo `scope_id`, or of the condo of that `scope` row."""
    parameters = {"session_id": session_id, "scope_id": scope_id}
    rows = get_connection().execute(build_member_statement(scope), parameters).all()
    if not rows:
        raise UnauthorizedError("session_invalid", f"Session {session_id} was revoked")
    first = rows[0]
    if first.condo_id is None:
        raise NotFoundError(f"{(scope or Condo).__name__} {scope_id} does not exist")
    active = [row for row in rows if row.status == MembershipStatus.ACTIVE]
    if not active:
        raise ForbiddenError("membership_pending", f"Membership in {first.condo_id} is pending")
    return Member(
        user_id=first.user_id,
        session_id=session_id,
        name=first.name,
        language=first.language,
        condo_id=first.condo_id,
        condo_name=first.condo_name,
        time_zone=first.time_zone,
        roles=frozenset(row.role for row in active),
        unit_ids=tuple(row.unit_id for row in active if row.unit_id),
        owned_unit_ids=tuple(row.unit_id for row in active if row.occupancy == Occupancy.OWNER),
    )


class SignedInRule:
    name = "signed_in"

    def authorize(self, path_parameters: Mapping[str, Any]) -> Caller:  # noqa: ARG002
        return load_caller(read_session_id())


@dataclass(frozen=True)
class CondoRule:
    """Admits active members with one of `roles`. The first path parameter selects the condo."""

    roles: frozenset[Role]
    scope: type[CondoEntity] | None = None

    @property
    def name(self) -> str:
        return ",".join(sorted(self.roles))

    def of(self, scope: type[CondoEntity]) -> "CondoRule":
        """Return this rule for a path whose first parameter is the id of a `scope` row."""
        return replace(self, scope=scope)

    def authorize(self, path_parameters: Mapping[str, Any]) -> Member:
        return self.authorize_scope(read_session_id(), next(iter(path_parameters.values())))

    def authorize_scope(self, session_id: UUID, scope_id: UUID) -> Member:
        member = load_member(session_id, scope_id, self.scope)
        if member.roles.isdisjoint(self.roles):
            raise ForbiddenError("role_forbidden", f"The operation requires a role in: {self.name}")
        return member


SIGNED_IN = SignedInRule()
MEMBERS = CondoRule(frozenset(Role))
MANAGERS = CondoRule(MANAGEMENT_ROLES)
FRONT_DESK = CondoRule(MANAGEMENT_ROLES | {Role.CONCIERGE})
