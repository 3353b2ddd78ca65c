"""Links condos to a company and unlinks them. A `company` parameter is locked by the caller."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.companies import access, texts
from varanda.companies.models import LinkRequest
from varanda.companies.schemas import (
    CompanyContact,
    CompanyLink,
    ReceivedLinkRequest,
    SentLinkRequest,
)
from varanda.condos.schemas import CondoInput
from varanda.condos.service import find_condo_by_invite_code, insert_condo
from varanda.core.database import fetch_all, get_row, lock_row, session
from varanda.core.errors import ConflictError, NotFoundError
from varanda.core.i18n import Text
from varanda.files.schemas import select_person
from varanda.identity.access import CondoRule
from varanda.identity.callers import Member
from varanda.identity.directory import list_manager_ids, list_member_ids
from varanda.identity.models import Company, Condo, Membership, Role, User
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_users

# Only a condo's own manager consents to a company, never another company's staff.
OWN_MANAGERS = CondoRule(frozenset({Role.MANAGER}))
CONTACTS = select(
    Company.name, Company.tax_id, select_person("owner"), User.email.label("owner_email")
).join_from(Company, User)


def link_condo(company: Company, condo: Condo) -> None:
    condo.company_id = company.id
    session.execute(delete(LinkRequest).filter_by(condo_id=condo.id))
    access.grant_access(access.list_staff_ids(company.id), [condo.id])


def create_condo(company: Company, details: CondoInput) -> Condo:
    condo = insert_condo(details)
    link_condo(company, condo)
    return condo


def lock_unlinked_condo(condo_id: UUID) -> Condo:
    condo = lock_row(Condo, condo_id)
    if condo.company_id:
        raise ConflictError("condo_already_linked", f"Condo {condo_id} already has a company")
    return condo


def request_link(company: Company, invite_code: str) -> None:
    """Ask the managers of the condo with `invite_code` for consent. A repeat changes nothing."""
    condo = lock_unlinked_condo(find_condo_by_invite_code(invite_code).id)
    statement = insert(LinkRequest).values(condo_id=condo.id, company_id=company.id)
    if session.scalar(statement.on_conflict_do_nothing().returning(LinkRequest.id)):
        title = texts.REQUESTED_TITLE.format(company=company.name, condo=condo.name)
        notify_users(
            list_manager_ids(condo.id),
            NotificationContent(
                Topic.MEMBERSHIP, condo.id, title, texts.REQUESTED_BODY, "/company-link"
            ),
        )


def list_sent_requests(company_id: UUID) -> list[SentLinkRequest]:
    statement = (
        select(LinkRequest.id, LinkRequest.created_at, Condo.name.label("condo_name"))
        .join_from(LinkRequest, Condo)
        .where(LinkRequest.company_id == company_id)
        .order_by(LinkRequest.id.desc())
    )
    return fetch_all(statement, SentLinkRequest)


def withdraw_request(company: Company, request_id: UUID) -> None:
    session.execute(delete(LinkRequest).filter_by(id=request_id, company_id=company.id))


def get_link(condo_id: UUID) -> CompanyLink:
    linked = CONTACTS.join(Condo, Condo.company_id == Company.id).where(Condo.id == condo_id)
    requests = (
        CONTACTS.add_columns(LinkRequest.id)
        .join(LinkRequest, LinkRequest.company_id == Company.id)
        .where(LinkRequest.condo_id == condo_id)
        .order_by(LinkRequest.id)
    )
    return CompanyLink(
        company=next(iter(fetch_all(linked, CompanyContact)), None),
        requests=fetch_all(requests, ReceivedLinkRequest),
    )


def consume_request(manager: Member, request_id: UUID, title: Text, body: Text) -> Company:
    """Delete the request, send the answer to the company's staff, and return the locked company."""
    company = lock_row(Company, get_row(LinkRequest, request_id).company_id)
    lock_unlinked_condo(manager.condo_id)
    OWN_MANAGERS.authorize_scope(manager.session_id, manager.condo_id)
    session.delete(lock_row(LinkRequest, request_id))
    title = title.format(condo=manager.condo_name)
    content = NotificationContent(Topic.MEMBERSHIP, None, title, body, "/company")
    notify_users(access.list_staff_ids(company.id), content)
    return company


def approve_request(manager: Member, request_id: UUID) -> None:
    company = consume_request(manager, request_id, texts.LINKED_TITLE, texts.LINKED_BODY)
    link_condo(company, get_row(Condo, manager.condo_id))
    record_audit(manager, AuditArea.MEMBERS, texts.AUDIT_LINKED.format(company=company.name))


def decline_request(manager: Member, request_id: UUID) -> None:
    consume_request(manager, request_id, texts.DECLINED_TITLE, texts.DECLINED_BODY)


def unlink_condo(member: Member) -> None:
    """End the staff's access, as the condo's manager or as staff. The condo keeps its data."""
    company_id = get_row(Condo, member.condo_id).company_id
    if company_id is None:
        raise NotFoundError(f"Condo {member.condo_id} has no company")
    company, condo = lock_row(Company, company_id), lock_row(Condo, member.condo_id)
    recipient_ids = list_manager_ids(condo.id)
    if condo.company_id != company_id or member.user_id not in recipient_ids:
        raise NotFoundError(f"Condo {condo.id} is not linked to Company {company_id}")
    if not list_member_ids(condo.id, [Role.MANAGER]):
        raise ConflictError("condo_needs_manager", f"Condo {condo.id} has no manager of its own")
    condo.company_id = None
    access.revoke_access(Membership.condo_id == condo.id)
    record_audit(member, AuditArea.MEMBERS, texts.AUDIT_UNLINKED.format(company=company.name))
    title = texts.UNLINKED_TITLE.format(company=company.name, condo=condo.name)
    content = NotificationContent(Topic.MEMBERSHIP, None, title, texts.UNLINKED_BODY, "/")
    notify_users(recipient_ids - {member.user_id}, content)
