from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.database import CondoEntity, Entity


class CompanyStaff(Entity):
    """A user works for at most one company. The owner has a row too."""

    __tablename__ = "company_staff"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)


class StaffInvitation(Entity):
    """An unanswered invitation. The address may have no account yet."""

    __tablename__ = "staff_invitations"
    __table_args__ = (UniqueConstraint("email", "company_id"),)

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    email: Mapped[str]


class LinkRequest(CondoEntity):
    """A company's unanswered request to administer a condo."""

    __tablename__ = "link_requests"
    __table_args__ = (UniqueConstraint("condo_id", "company_id"),)

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
