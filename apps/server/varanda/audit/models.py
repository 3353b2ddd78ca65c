from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.database import CondoEntity


class AuditArea(StrEnum):
    MONEY = "money"
    MEMBERS = "members"
    SETTINGS = "settings"


class AuditEntry(CondoEntity):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "condo_id", "created_at", "id"),)

    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    area: Mapped[AuditArea]
    # The summary in each language, keyed by `Language`.
    summary: Mapped[dict[str, str]]
    # The user the entry is about. Joined on read, so that an anonymized name is not kept here.
    subject_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
