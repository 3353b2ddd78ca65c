"""Lookups of a condo's active members, mostly to address notifications."""

from collections import defaultdict
from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import Label, select
from sqlalchemy.orm import aliased

from varanda.core.database import get_row, session
from varanda.core.errors import NotFoundError
from varanda.identity.models import (
    MANAGEMENT_ROLES,
    Membership,
    MembershipStatus,
    Occupancy,
    Role,
    Unit,
)

IS_ACTIVE = Membership.status == MembershipStatus.ACTIVE


def list_member_ids(condo_id: UUID, roles: Collection[Role] = tuple(Role)) -> set[UUID]:
    statement = select(Membership.user_id).where(
        Membership.condo_id == condo_id, IS_ACTIVE, Membership.role.in_(roles)
    )
    return set(session.scalars(statement))


def list_manager_ids(condo_id: UUID) -> set[UUID]:
    return list_member_ids(condo_id, MANAGEMENT_ROLES)


def list_unit_member_ids(unit_id: UUID) -> set[UUID]:
    statement = select(Membership.user_id).where(Membership.unit_id == unit_id, IS_ACTIVE)
    return set(session.scalars(statement))


def group_member_ids_by_unit(
    condo_id: UUID, *, owners_only: bool = False
) -> defaultdict[UUID, list[UUID]]:
    statement = select(Membership.unit_id, Membership.user_id).where(
        Membership.condo_id == condo_id, IS_ACTIVE
    )
    if owners_only:
        statement = statement.where(Membership.occupancy == Occupancy.OWNER)
    user_ids_by_unit = defaultdict(list)
    for unit_id, user_id in session.execute(statement):
        if unit_id:
            user_ids_by_unit[unit_id].append(user_id)
    return user_ids_by_unit


def get_condo_unit(condo_id: UUID, unit_id: UUID) -> Unit:
    """Return the unit for a `unit_id` from a request body, which no access rule has checked."""
    unit = get_row(Unit, unit_id)
    if unit.condo_id != condo_id:
        raise NotFoundError(f"Unit {unit_id} does not exist")
    return unit


def select_unit_label(user_id: Any, condo_id: Any, name: str = "unit_label") -> Label[str]:
    """Build a subquery for the label of a member's first unit; NULL if they have none."""
    membership, unit = aliased(Membership), aliased(Unit)
    return (
        select(unit.label)
        .join_from(membership, unit, unit.id == membership.unit_id)
        .where(
            membership.user_id == user_id,
            membership.condo_id == condo_id,
            membership.status == MembershipStatus.ACTIVE,
        )
        .order_by(unit.position)
        .limit(1)
        .label(name)
    )
