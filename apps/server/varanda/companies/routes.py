"""A company, its staff and its links. A company answers 404 to everyone but its staff."""

from uuid import UUID

from varanda.companies import links, service
from varanda.companies.access import get_company, lock_company
from varanda.companies.links import OWN_MANAGERS
from varanda.companies.models import LinkRequest
from varanda.companies.schemas import (
    CompanyDetail,
    CompanyInput,
    CompanyLink,
    CompanyTeam,
    LinkRequestInput,
    OwnCompany,
    SentLinkRequest,
    StaffInvitationInput,
)
from varanda.condos.schemas import CondoDetail, CondoInput
from varanda.condos.service import get_condo
from varanda.core.pagination import Items
from varanda.core.routing import route
from varanda.identity.access import MANAGERS, SIGNED_IN
from varanda.identity.callers import Caller, Member

COMPANY = "/companies/<uuid:company_id>"


@route("GET", "/me/company", SIGNED_IN)
def get_own_company(caller: Caller) -> OwnCompany:
    """The caller's company, or else the staff invitations addressed to them."""
    return service.get_own_company(caller)


@route("POST", "/companies", SIGNED_IN, status=201)
def create_company(caller: Caller, body: CompanyInput) -> CompanyDetail:
    return CompanyDetail.model_validate(service.create_company(caller, body))


@route("DELETE", COMPANY, SIGNED_IN)
def delete_company(caller: Caller, company_id: UUID) -> None:
    """Delete a company that has no condos and no other staff, as its owner."""
    service.delete_company(caller, lock_company(caller, company_id))


@route("GET", f"{COMPANY}/staff", SIGNED_IN)
def get_company_team(caller: Caller, company_id: UUID) -> CompanyTeam:
    return service.get_team(get_company(caller, company_id))


@route("DELETE", f"{COMPANY}/staff/<uuid:user_id>", SIGNED_IN)
def remove_staff(caller: Caller, company_id: UUID, user_id: UUID) -> None:
    """Remove someone as the owner, or leave. Their access to the condos ends at once."""
    service.remove_staff(caller, lock_company(caller, company_id), user_id)


@route("POST", f"{COMPANY}/invitations", SIGNED_IN)
def invite_staff(caller: Caller, company_id: UUID, body: StaffInvitationInput) -> None:
    service.invite_staff(caller, lock_company(caller, company_id), body.email)


@route("DELETE", f"{COMPANY}/invitations/<uuid:invitation_id>", SIGNED_IN)
def withdraw_staff_invitation(caller: Caller, company_id: UUID, invitation_id: UUID) -> None:
    service.withdraw_invitation(caller, lock_company(caller, company_id), invitation_id)


@route("POST", "/staff-invitations/<uuid:invitation_id>/accept", SIGNED_IN)
def accept_staff_invitation(caller: Caller, invitation_id: UUID) -> None:
    service.accept_invitation(caller, invitation_id)


@route("POST", "/staff-invitations/<uuid:invitation_id>/decline", SIGNED_IN)
def decline_staff_invitation(caller: Caller, invitation_id: UUID) -> None:
    service.consume_invitation(caller, invitation_id)


@route("POST", f"{COMPANY}/condos", SIGNED_IN, status=201)
def create_company_condo(caller: Caller, company_id: UUID, body: CondoInput) -> CondoDetail:
    condo = links.create_condo(lock_company(caller, company_id), body)
    return get_condo(condo.id, include_invite_code=True)


@route("GET", f"{COMPANY}/link-requests", SIGNED_IN)
def list_link_requests(caller: Caller, company_id: UUID) -> Items[SentLinkRequest]:
    requests = links.list_sent_requests(get_company(caller, company_id).id)
    return Items[SentLinkRequest](items=requests)


@route("POST", f"{COMPANY}/link-requests", SIGNED_IN)
def request_link(caller: Caller, company_id: UUID, body: LinkRequestInput) -> None:
    """Ask a condo's managers to link it. Nothing is shared until one of them approves."""
    links.request_link(lock_company(caller, company_id), body.invite_code)


@route("DELETE", f"{COMPANY}/link-requests/<uuid:request_id>", SIGNED_IN)
def withdraw_link_request(caller: Caller, company_id: UUID, request_id: UUID) -> None:
    links.withdraw_request(lock_company(caller, company_id), request_id)


@route("GET", "/condos/<uuid:condo_id>/company", MANAGERS)
def get_company_link(member: Member) -> CompanyLink:
    return links.get_link(member.condo_id)


@route("DELETE", "/condos/<uuid:condo_id>/company", MANAGERS)
def unlink_company(member: Member) -> None:
    links.unlink_condo(member)


@route("POST", "/link-requests/<uuid:request_id>/approve", OWN_MANAGERS.of(LinkRequest))
def approve_link_request(member: Member, request_id: UUID) -> None:
    links.approve_request(member, request_id)


@route("POST", "/link-requests/<uuid:request_id>/decline", OWN_MANAGERS.of(LinkRequest))
def decline_link_request(member: Member, request_id: UUID) -> None:
    links.decline_request(member, request_id)
