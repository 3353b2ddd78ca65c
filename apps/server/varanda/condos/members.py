"""Membership life cycle. Every change locks the condo row, which serializes the
last-manager check."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.condos import texts
from varanda.condos.schemas import JoinRequest, MemberLine, MemberQuery, MembershipEvent
from varanda.condos.service import find_condo_by_invite_code
from varanda.condos.signals import membership_ended
from varanda.core.clock import get_now
from varanda.core.database import get_columns, get_row, insert_row, lock_row, session
from varanda.core.errors import ConflictError, InvalidInputError, NotFoundError
from varanda.core.pagination import Page, fetch_page
from varanda.core.search import match_search
from varanda.files.schemas import select_person
from varanda.identity.access import MANAGERS, load_member
from varanda.identity.callers import Caller, Member
from varanda.identity.directory import IS_ACTIVE, get_condo_unit, list_manager_ids
from varanda.identity.models import Condo, Membership, MembershipStatus, Role, Unit, User
from varanda.notifications.inbox import clear_condo_notifications
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_users
from varanda.realtime.server import emit_to_users

IS_CURRENT = Membership.status != MembershipStatus.REMOVED


def list_members(member: Member, query: MemberQuery) -> Page[MemberLine]:
    statement = (
        select(
            *get_columns(Membership, MemberLine),
            select_person("person"),
            User.email,
            Unit.label.label("unit_label"),
        )
        .join_from(Membership, User)
        .outerjoin(Unit, Unit.id == Membership.unit_id)
        .where(
            Membership.condo_id == member.condo_id,
            Membership.status == query.status if query.status else IS_CURRENT,
            match_search(query.search, User.name, User.email, Unit.label),
        )
    )
    order_by = (Membership.name_key, Membership.id)
    return fetch_page(statement, MemberLine, query, order_by, descending=False)


def has_membership(user_id: UUID, condo_id: UUID, *conditions: ColumnElement[bool]) -> bool:
    is_match = (Membership.user_id == user_id) & (Membership.condo_id == condo_id)
    return bool(session.scalar(select(exists().where(is_match, *conditions))))


def request_membership(caller: Caller, request: JoinRequest) -> Membership:
    """Create a pending membership. A manager's own request is active at once."""
    condo = lock_row(Condo, find_condo_by_invite_code(request.invite_code).id)
    if (request.unit_id is None) != (request.occupancy is None):
        message = "unitId and occupancy must be given together"
        raise InvalidInputError("invalid_input", message, {"occupancy": message})
    if request.unit_id:
        get_condo_unit(condo.id, request.unit_id)
    if has_membership(caller.user_id, condo.id, IS_CURRENT, Membership.unit_id == request.unit_id):
        raise ConflictError("already_member", f"The caller already joined unit {request.unit_id}")

    manager_ids = list_manager_ids(condo.id)
    is_manager = caller.user_id in manager_ids
    if not is_manager:
        body = texts.JOIN_REQUESTED_BODY.format(condo=condo.name)
        content = NotificationContent(
            Topic.MEMBERSHIP, condo.id, texts.JOIN_REQUESTED_TITLE, body, "/members?status=pending"
        )
        notify_users(manager_ids, content)
    return insert_row(
        Membership(
            condo_id=condo.id,
            user_id=caller.user_id,
            unit_id=request.unit_id,
            occupancy=request.occupancy,
            role=Role.RESIDENT if request.unit_id else Role.CONCIERGE,
            status=MembershipStatus.ACTIVE if is_manager else MembershipStatus.PENDING,
        )
    )


def lock_membership(manager: Member, membership_id: UUID, status: MembershipStatus) -> Membership:
    lock_row(Condo, manager.condo_id)
    # A concurrent request may have removed or demoted the caller before the lock was granted.
    MANAGERS.authorize_scope(manager.session_id, manager.condo_id)
    membership = lock_row(Membership, membership_id)
    if membership.status != status:
        message = f"Membership {membership_id} is {membership.status}; expected {status}"
        raise ConflictError("membership_changed", message)
    return membership


def require_replaceable(membership: Membership) -> None:
    """Refuse to end or change a membership that the condo or its company depends on."""
    if membership.role == Role.COMPANY_STAFF:
        message = f"Membership {membership.id} ends only when the company is unlinked"
        raise ConflictError("company_membership", message)
    other_manager = exists().where(
        Membership.condo_id == membership.condo_id,
        Membership.role == Role.MANAGER,
        Membership.id != membership.id,
        IS_ACTIVE,
    )
    if membership.role == Role.MANAGER and not session.scalar(select(other_manager)):
        raise ConflictError("last_manager", f"Membership {membership.id} is the only manager")


def announce_change(membership: Membership) -> None:
    emit_to_users([membership.user_id], "membership", MembershipEvent(condo_id=membership.condo_id))


def end_membership(membership: Membership) -> None:
    """End `membership` without checks. The caller holds the condo lock."""
    was_active = membership.status == MembershipStatus.ACTIVE
    membership.status = MembershipStatus.REMOVED
    membership.removed_at = get_now()
    announce_change(membership)
    if was_active:
        has_left_condo = not has_membership(membership.user_id, membership.condo_id, IS_ACTIVE)
        membership_ended.send(membership, has_left_condo=has_left_condo)
        if has_left_condo:
            clear_condo_notifications(membership.user_id, membership.condo_id)


def approve_membership(manager: Member, membership_id: UUID) -> Membership:
    membership = lock_membership(manager, membership_id, MembershipStatus.PENDING)
    membership.status = MembershipStatus.ACTIVE
    announce_change(membership)
    title = texts.APPROVED_TITLE.format(condo=manager.condo_name)
    notify_users(
        [membership.user_id],
        NotificationContent(
            Topic.MEMBERSHIP, manager.condo_id, title, texts.APPROVED_BODY, "/feed"
        ),
    )
    record_audit(manager, AuditArea.MEMBERS, texts.AUDIT_APPROVED, subject_id=membership.user_id)
    return membership


def reject_membership(manager: Member, membership_id: UUID) -> Membership:
    membership = lock_membership(manager, membership_id, MembershipStatus.PENDING)
    end_membership(membership)
    body = texts.REJECTED_BODY.format(condo=manager.condo_name)
    notify_users(
        [membership.user_id],
        NotificationContent(Topic.MEMBERSHIP, None, texts.REJECTED_TITLE, body, "/join"),
    )
    record_audit(manager, AuditArea.MEMBERS, texts.AUDIT_REJECTED, subject_id=membership.user_id)
    return membership


def remove_membership(manager: Member, membership_id: UUID) -> Membership:
    membership = lock_membership(manager, membership_id, MembershipStatus.ACTIVE)
    require_replaceable(membership)
    end_membership(membership)
    record_audit(manager, AuditArea.MEMBERS, texts.AUDIT_REMOVED, subject_id=membership.user_id)
    return membership


def change_role(manager: Member, membership_id: UUID, role: Role) -> Membership:
    membership = lock_membership(manager, membership_id, MembershipStatus.ACTIVE)
    if membership.role == role:
        return membership
    require_replaceable(membership)
    if role == Role.RESIDENT and membership.unit_id is None:
        raise ConflictError("resident_needs_unit", f"Membership {membership_id} has no unit")
    summary = texts.AUDIT_ROLE_CHANGED.format(
        old=texts.ROLE_NAMES[membership.role], new=texts.ROLE_NAMES[role]
    )
    record_audit(manager, AuditArea.MEMBERS, summary, subject_id=membership.user_id)
    membership.role = role
    announce_change(membership)
    return membership


def leave_membership(caller: Caller, membership_id: UUID) -> Membership:
    """End the caller's own membership, or withdraw their pending request."""
    lock_row(Condo, get_row(Membership, membership_id).condo_id)
    membership = lock_row(Membership, membership_id)
    if membership.user_id != caller.user_id or membership.status == MembershipStatus.REMOVED:
        raise NotFoundError(f"Membership {membership_id} does not exist")
    if membership.status == MembershipStatus.ACTIVE:
        require_replaceable(membership)
        member = load_member(caller.session_id, membership.condo_id)
        record_audit(member, AuditArea.MEMBERS, texts.AUDIT_LEFT)
    end_membership(membership)
    return membership


def transfer_management(manager: Member, membership_id: UUID) -> Membership:
    """Make a member the manager. The caller becomes a resident, or leaves if without a unit."""
    successor = change_role(manager, membership_id, Role.MANAGER)
    if successor.user_id == manager.user_id:
        raise ConflictError("membership_changed", f"Membership {membership_id} is the caller's own")
    own_memberships = select(Membership).where(
        Membership.condo_id == manager.condo_id,
        Membership.user_id == manager.user_id,
        Membership.role == Role.MANAGER,
        IS_ACTIVE,
    )
    for membership in session.scalars(own_memberships).all():
        if membership.unit_id:
            membership.role = Role.RESIDENT
            announce_change(membership)
        else:
            end_membership(membership)
    record_audit(manager, AuditArea.MEMBERS, texts.AUDIT_HANDED_OVER, subject_id=successor.user_id)
    return successor
