from uuid import UUID

from varanda.condos import members
from varanda.condos.schemas import JoinRequest, MemberLine, MemberQuery, MembershipState, RoleChange
from varanda.core.pagination import Page
from varanda.core.routing import route
from varanda.identity.access import MANAGERS, SIGNED_IN
from varanda.identity.callers import Caller, Member
from varanda.identity.models import Membership


@route("POST", "/memberships", SIGNED_IN, status=201)
def request_membership(caller: Caller, body: JoinRequest) -> MembershipState:
    return MembershipState.model_validate(members.request_membership(caller, body))


@route("GET", "/condos/<uuid:condo_id>/memberships", MANAGERS)
def list_members(member: Member, query: MemberQuery) -> Page[MemberLine]:
    return members.list_members(member, query)


@route("POST", "/memberships/<uuid:membership_id>/approve", MANAGERS.of(Membership))
def approve_membership(member: Member, membership_id: UUID) -> MembershipState:
    return MembershipState.model_validate(members.approve_membership(member, membership_id))


@route("POST", "/memberships/<uuid:membership_id>/reject", MANAGERS.of(Membership))
def reject_membership(member: Member, membership_id: UUID) -> MembershipState:
    return MembershipState.model_validate(members.reject_membership(member, membership_id))


@route("POST", "/memberships/<uuid:membership_id>/remove", MANAGERS.of(Membership))
def remove_membership(member: Member, membership_id: UUID) -> MembershipState:
    return MembershipState.model_validate(members.remove_membership(member, membership_id))


@route("PUT", "/memberships/<uuid:membership_id>/role", MANAGERS.of(Membership))
def change_role(member: Member, membership_id: UUID, body: RoleChange) -> MembershipState:
    return MembershipState.model_validate(members.change_role(member, membership_id, body.role))


@route("POST", "/memberships/<uuid:membership_id>/leave", SIGNED_IN)
def leave_membership(caller: Caller, membership_id: UUID) -> MembershipState:
    return MembershipState.model_validate(members.leave_membership(caller, membership_id))


@route("POST", "/memberships/<uuid:membership_id>/handover", MANAGERS.of(Membership))
def hand_over_management(member: Member, membership_id: UUID) -> MembershipState:
    return MembershipState.model_validate(members.transfer_management(member, membership_id))
