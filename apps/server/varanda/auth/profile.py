from uuid import UUID

from sqlalchemy import select

from varanda.auth.schemas import OwnMembership, Profile, ProfileUpdate
from varanda.core.database import fetch_all, get_columns, get_row
from varanda.files.service import require_own_files
from varanda.identity.models import Condo, Membership, MembershipStatus, Unit, User


def get_profile(user_id: UUID) -> Profile:
    user = get_row(User, user_id)
    memberships = (
        select(
            *get_columns(Membership, OwnMembership),
            Condo.name.label("condo_name"),
            Condo.city,
            Condo.time_zone,
            Condo.company_id,
            Unit.label.label("unit_label"),
        )
        .join_from(Membership, Condo)
        .outerjoin(Unit, Unit.id == Membership.unit_id)
        .where(Membership.user_id == user_id, Membership.status != MembershipStatus.REMOVED)
        .order_by(Condo.name, Unit.position)
    )
    return Profile(
        id=user.id,
        email=user.email,
        name=user.name,
        photo=user.photo_id,
        role_default=user.role_default,
        language=user.language,
        memberships=fetch_all(memberships, OwnMembership),
    )


def update_profile(user_id: UUID, changes: ProfileUpdate) -> Profile:
    user = get_row(User, user_id)
    user.name = changes.name or user.name
    user.role_default = changes.role_default or user.role_default
    user.language = changes.language or user.language
    if "photo_id" in changes.model_fields_set:
        require_own_files(user_id, [changes.photo_id])
        user.photo_id = changes.photo_id
    return get_profile(user_id)
