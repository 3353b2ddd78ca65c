"""Who may act for a company, and the condo memberships that follow from it.

Each staff user holds a `company_staff` membership in each linked condo. A change of staff or
links locks the company first and then its condos in id order, so the two sets cannot diverge.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from varanda.companies.models import CompanyStaff
from varanda.condos.members import announce_change, end_membership
from varanda.core.database import lock_row, session
from varanda.core.errors import ForbiddenError, NotFoundError
from varanda.identity.access import load_member
from varanda.identity.callers import Caller, Member
from varanda.identity.directory import IS_ACTIVE
from varanda.identity.models import Company, Condo, Membership, MembershipStatus, Role


def find_company(user_id: UUID) -> Company | None:
    return session.scalar(select(Company).join(CompanyStaff).where(CompanyStaff.user_id == user_id))


def get_company(caller: Caller, company_id: UUID) -> Company:
    """Return the company if the caller is on its staff. To anyone else it does not exist."""
    company = find_company(caller.user_id)
    if company is None or company.id != company_id:
        raise NotFoundError(f"Company {company_id} does not exist")
    return company


def lock_company(caller: Caller, company_id: UUID) -> Company:
    lock_row(Company, get_company(caller, company_id).id)
    # A concurrent request may have removed the caller before the lock was granted.
    return get_company(caller, company_id)


def require_owner(caller: Caller, company: Company) -> None:
    if company.owner_user_id != caller.user_id:
        raise ForbiddenError("company_owner_only", f"The caller does not own Company {company.id}")


def load_staff_member(caller: Caller, company_id: UUID, condo_id: UUID) -> Member:
    """Return the caller as a member of `condo_id`, which must be linked to the company."""
    if session.scalar(select(Condo.company_id).where(Condo.id == condo_id)) != company_id:
        raise NotFoundError(f"Condo {condo_id} does not exist")
    member = load_member(caller.session_id, condo_id)
    if Role.COMPANY_STAFF not in member.roles:
        raise NotFoundError(f"Condo {condo_id} does not exist")
    return member


def list_staff_ids(company_id: UUID) -> Sequence[UUID]:
    return session.scalars(select(CompanyStaff.user_id).filter_by(company_id=company_id)).all()


def lock_condo_ids(company_id: UUID) -> Sequence[UUID]:
    statement = select(Condo.id).where(Condo.company_id == company_id).order_by(Condo.id)
    return session.scalars(statement.with_for_update(key_share=True)).all()


def grant_access(user_ids: Sequence[UUID], condo_ids: Sequence[UUID]) -> None:
    for user_id in user_ids:
        for condo_id in condo_ids:
            membership = Membership(
                condo_id=condo_id,
                user_id=user_id,
                role=Role.COMPANY_STAFF,
                status=MembershipStatus.ACTIVE,
            )
            session.add(membership)
            announce_change(membership)
    session.flush()


def revoke_access(condition: ColumnElement[bool]) -> None:
    """End the staff memberships that match `condition`. The caller holds their condo locks."""
    statement = select(Membership).where(Membership.role == Role.COMPANY_STAFF, IS_ACTIVE)
    for membership in session.scalars(statement.where(condition)).all():
        end_membership(membership)
