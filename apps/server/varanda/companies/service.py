"""A company and its staff."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from stdnum.br import cnpj

from varanda.companies import access, texts
from varanda.companies.models import CompanyStaff, LinkRequest, StaffInvitation
from varanda.companies.schemas import (
    CompanyDetail,
    CompanyInput,
    CompanyTeam,
    OwnCompany,
    ReceivedInvitation,
    SentInvitation,
    StaffLine,
)
from varanda.core.database import commit, fetch_all, get_row, insert_row, lock_row, session
from varanda.core.errors import ConflictError, InvalidInputError, NotFoundError
from varanda.core.rate_limits import enforce_client_rate_limit
from varanda.core.search import fold_column
from varanda.files.schemas import select_person
from varanda.identity.callers import Caller
from varanda.identity.models import Company, Membership, User
from varanda.notifications.mail import send_mail
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_users


def normalize_tax_id(tax_id: str) -> str:
    if not cnpj.is_valid(tax_id):
        message = f"taxId {tax_id!r} is not a valid CNPJ"
        raise InvalidInputError("invalid_tax_id", message, {"taxId": message})
    return str(cnpj.format(tax_id))


def require_no_company(user_id: UUID) -> None:
    if access.find_company(user_id):
        raise ConflictError("already_staff", f"User {user_id} is already on a company's staff")


def get_own_company(caller: Caller) -> OwnCompany:
    if company := access.find_company(caller.user_id):
        return OwnCompany(company=CompanyDetail.model_validate(company), invitations=[])
    invitations = (
        select(StaffInvitation.id, Company.name.label("company_name"), Company.tax_id)
        .join_from(StaffInvitation, Company)
        .join(User, User.email == StaffInvitation.email)
        .where(User.id == caller.user_id)
        .order_by(StaffInvitation.id)
    )
    return OwnCompany(company=None, invitations=fetch_all(invitations, ReceivedInvitation))


def create_company(caller: Caller, details: CompanyInput) -> Company:
    tax_id = normalize_tax_id(details.tax_id)
    require_no_company(lock_row(User, caller.user_id).id)
    company = insert_row(Company(name=details.name, tax_id=tax_id, owner_user_id=caller.user_id))
    insert_row(CompanyStaff(company_id=company.id, user_id=caller.user_id))
    return company


def get_team(company: Company) -> CompanyTeam:
    staff = (
        select(select_person("person"), User.email)
        .join_from(CompanyStaff, User)
        .where(CompanyStaff.company_id == company.id)
        .order_by(User.id != company.owner_user_id, fold_column(User.name))
    )
    invitations = (
        select(StaffInvitation.id, StaffInvitation.email)
        .where(StaffInvitation.company_id == company.id)
        .order_by(StaffInvitation.email)
    )
    return CompanyTeam(
        staff=fetch_all(staff, StaffLine), invitations=fetch_all(invitations, SentInvitation)
    )


def invite_staff(caller: Caller, company: Company, email: str) -> None:
    """Store the invitation, then mail it. Inviting an address again repeats only the mail."""
    access.require_owner(caller, company)
    enforce_client_rate_limit("staff_invitation")
    invitee = session.scalar(select(User).where(User.email == email))
    if invitee and invitee.id in access.list_staff_ids(company.id):
        raise ConflictError("already_staff", f"email {email!r} is already on the staff")
    statement = insert(StaffInvitation).values(company_id=company.id, email=email)
    is_new = session.scalar(statement.on_conflict_do_nothing().returning(StaffInvitation.id))
    title = texts.INVITATION_TITLE.format(company=company.name)
    if invitee and is_new:
        content = NotificationContent(
            Topic.MEMBERSHIP, None, title, texts.INVITATION_BODY, "/company"
        )
        notify_users([invitee.id], content)
    commit()
    language = (invitee or caller).language
    body = texts.INVITATION_MAIL.format(name=caller.name, company=company.name)
    send_mail(email, title.get(language), body.get(language))


def withdraw_invitation(caller: Caller, company: Company, invitation_id: UUID) -> None:
    access.require_owner(caller, company)
    session.execute(delete(StaffInvitation).filter_by(id=invitation_id, company_id=company.id))


def consume_invitation(caller: Caller, invitation_id: UUID) -> UUID:
    """Delete an invitation addressed to the caller, and return the id of its company."""
    company_id = lock_row(Company, get_row(StaffInvitation, invitation_id).company_id).id
    email = lock_row(User, caller.user_id).email
    statement = delete(StaffInvitation).filter_by(id=invitation_id, email=email)
    if session.scalar(statement.returning(StaffInvitation.id)) is None:
        raise NotFoundError(f"StaffInvitation {invitation_id} does not exist")
    return company_id


def accept_invitation(caller: Caller, invitation_id: UUID) -> None:
    company_id = consume_invitation(caller, invitation_id)
    require_no_company(caller.user_id)
    insert_row(CompanyStaff(company_id=company_id, user_id=caller.user_id))
    access.grant_access([caller.user_id], access.lock_condo_ids(company_id))


def remove_staff(caller: Caller, company: Company, user_id: UUID) -> None:
    """The owner removes anyone else, and anyone else removes themselves. `company` is locked."""
    if user_id != caller.user_id:
        access.require_owner(caller, company)
    if user_id == company.owner_user_id:
        raise ConflictError("company_owner", f"User {user_id} owns Company {company.id}")
    if user_id not in access.list_staff_ids(company.id):
        raise NotFoundError(f"User {user_id} is not on the staff")
    access.lock_condo_ids(company.id)
    access.revoke_access(Membership.user_id == user_id)
    session.execute(delete(CompanyStaff).filter_by(user_id=user_id))


def delete_company(caller: Caller, company: Company) -> None:
    """Delete a company that has no condo and no staff but its owner. `company` is locked."""
    access.require_owner(caller, company)
    if access.lock_condo_ids(company.id) or len(access.list_staff_ids(company.id)) > 1:
        raise ConflictError("company_not_empty", f"Company {company.id} has condos or staff")
    for model in (LinkRequest, StaffInvitation, CompanyStaff):
        session.execute(delete(model).where(model.company_id == company.id))
    session.execute(delete(Company).where(Company.id == company.id))
