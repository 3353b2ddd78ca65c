"""The tables that authorization reads: who a caller is and where they belong."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    Numeric,
    UniqueConstraint,
    column,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.database import CondoEntity, Entity
from varanda.core.i18n import Language
from varanda.core.search import fold_column


class AccountRole(StrEnum):
    RESIDENT = "resident"
    MANAGER = "manager"
    COMPANY = "company"
    PROVIDER = "provider"


class Role(StrEnum):
    """Declared in descending precedence, for users with several memberships in one condo."""

    MANAGER = "manager"
    COMPANY_STAFF = "company_staff"
    RESIDENT = "resident"
    CONCIERGE = "concierge"


MANAGEMENT_ROLES = frozenset({Role.MANAGER, Role.COMPANY_STAFF})


class Occupancy(StrEnum):
    OWNER = "owner"
    TENANT = "tenant"


class MembershipStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    REMOVED = "removed"


class User(Entity):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str] = mapped_column(default="")
    # `name` in lower case and without accents, for sorting.
    name_key: Mapped[str] = mapped_column(Computed(fold_column(column("name")), persisted=True))
    photo_id: Mapped[UUID | None]
    role_default: Mapped[AccountRole | None]
    language: Mapped[Language] = mapped_column(default=Language.PT)


class UserSession(Entity):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    socket_id: Mapped[str | None]


class Company(Entity):
    __tablename__ = "companies"

    name: Mapped[str]
    tax_id: Mapped[str]
    owner_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class Condo(Entity):
    __tablename__ = "condos"

    name: Mapped[str]
    city: Mapped[str]
    state: Mapped[str]
    time_zone: Mapped[str]
    invite_code: Mapped[str] = mapped_column(unique=True)
    company_id: Mapped[UUID | None] = mapped_column(ForeignKey("companies.id"), index=True)
    currency: Mapped[str] = mapped_column(default="BRL")


class Unit(CondoEntity):
    __tablename__ = "units"
    __table_args__ = (
        # Deferred so that one transaction can swap the numbers of two units.
        UniqueConstraint("condo_id", "block", "number", deferrable=True, initially="DEFERRED"),
        Index(None, "condo_id", "position"),
        CheckConstraint("fraction > 0", name="positive_fraction"),
    )

    block: Mapped[str]
    number: Mapped[str]
    label: Mapped[str] = mapped_column(
        Computed("CASE WHEN block = '' THEN number ELSE block || '-' || number END", persisted=True)
    )
    fraction: Mapped[Decimal] = mapped_column(Numeric(13, 12))
    # Index of the unit in the condo's natural sort order (A-2 before A-10).
    position: Mapped[int]


class Membership(CondoEntity):
    __tablename__ = "memberships"
    __table_args__ = (
        Index(None, "user_id", "condo_id"),
        Index(None, "condo_id", "status"),
        Index(None, "condo_id", "name_key", "id"),
        Index(None, "condo_id", "role_rank", "name_key", "id"),
        Index(
            "uq_memberships_current_unit",
            "unit_id",
            "user_id",
            unique=True,
            postgresql_where=text("status != 'removed'"),
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    unit_id: Mapped[UUID | None] = mapped_column(ForeignKey("units.id"))
    role: Mapped[Role]
    occupancy: Mapped[Occupancy | None]
    status: Mapped[MembershipStatus]
    removed_at: Mapped[datetime | None]
    # A copy of `User.name_key` that database triggers maintain, so that an index sorts members.
    name_key: Mapped[str] = mapped_column(server_default="")
    # Sorts staff before residents.
    role_rank: Mapped[int] = mapped_column(
        Computed(
            "CASE role WHEN 'manager' THEN 0 WHEN 'company_staff' THEN 1"
            " WHEN 'concierge' THEN 2 ELSE 3 END",
            persisted=True,
        )
    )
