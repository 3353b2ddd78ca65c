"""Files and changes maintenance requests."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, any_, literal, select, true

from varanda.core.clock import get_now
from varanda.core.database import UUID_ARRAY, fetch_all, insert_row, session
from varanda.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from varanda.files.schemas import Person
from varanda.files.service import require_own_files
from varanda.identity.callers import Member
from varanda.identity.directory import get_condo_unit, list_member_ids
from varanda.identity.models import MANAGEMENT_ROLES, Role, User
from varanda.maintenance import texts
from varanda.maintenance.models import (
    MaintenanceRequest,
    RequestEvent,
    RequestEventKind,
    RequestStatus,
    RequestSupporter,
)
from varanda.maintenance.notifications import notify_participants
from varanda.maintenance.schemas import RequestInput, RequestStatusChange
from varanda.maintenance.workflow import AUTO_CLOSE_DELAY, OPEN_STATUSES, TRANSITIONS, Party

# The requests that still need work: open or in progress.
IS_OPEN_REQUEST = MaintenanceRequest.status.in_(OPEN_STATUSES)


def match_resident_requests(
    user_id: UUID | ColumnElement[UUID], unit_ids: ColumnElement[Any]
) -> ColumnElement[bool]:
    return (
        MaintenanceRequest.unit_id.is_(None)
        | (MaintenanceRequest.unit_id == any_(unit_ids))
        | (MaintenanceRequest.author_id == user_id)
    )


def build_visibility_condition(member: Member) -> ColumnElement[bool]:
    if member.is_manager:
        return true()
    return match_resident_requests(member.user_id, literal(list(member.unit_ids), UUID_ARRAY))


def get_visible_request(
    member: Member, request_id: UUID, *, lock: bool = False
) -> MaintenanceRequest:
    statement = select(MaintenanceRequest).where(
        MaintenanceRequest.id == request_id, build_visibility_condition(member)
    )
    request = session.scalar(statement.with_for_update(key_share=True) if lock else statement)
    if request is None:
        raise NotFoundError(f"MaintenanceRequest {request_id} does not exist")
    return request


def get_parties(member: Member, request: MaintenanceRequest) -> set[Party]:
    parties = {Party.MANAGER} if member.is_manager else set()
    return parties | {Party.AUTHOR} if request.author_id == member.user_id else parties


def add_event(
    request: MaintenanceRequest, actor: Member | None, kind: RequestEventKind, **values: Any
) -> RequestEvent:
    request.updated_at = get_now()
    actor_id = actor.user_id if actor else None
    return insert_row(RequestEvent(request_id=request.id, actor_id=actor_id, kind=kind, **values))


def file_request(member: Member, details: RequestInput) -> MaintenanceRequest:
    if details.unit_id and details.unit_id not in member.unit_ids:
        if not member.is_manager:
            raise NotFoundError(f"Unit {details.unit_id} is not one of the caller's units")
        get_condo_unit(member.condo_id, details.unit_id)
    require_own_files(member.user_id, details.photo_ids)
    request = insert_row(
        MaintenanceRequest(
            condo_id=member.condo_id,
            unit_id=details.unit_id,
            author_id=member.user_id,
            category=details.category,
            text=details.text,
            photo_ids=list(dict.fromkeys(details.photo_ids)),
            location=details.location,
            updated_at=get_now(),
            **(dict(details.pin) if details.pin else {}),
        )
    )
    add_event(request, member, RequestEventKind.FILING)
    notify_participants(request, member, texts.FILED_TITLE)
    return request


def apply_status(
    request: MaintenanceRequest,
    actor: Member | None,
    status: RequestStatus,
    note: str | None = None,
) -> None:
    is_resolved = status == RequestStatus.RESOLVED
    request.auto_close_at = get_now() + AUTO_CLOSE_DELAY if is_resolved else None
    request.status = status
    add_event(request, actor, RequestEventKind.STATUS, status=status, text=note)
    notify_participants(
        request,
        actor,
        texts.STATUS_TITLES[status],
        note=note,
        includes_supporters=status != RequestStatus.CLOSED,
    )


def change_status(member: Member, request_id: UUID, change: RequestStatusChange) -> None:
    request = get_visible_request(member, request_id, lock=True)
    allowed_parties = TRANSITIONS[request.status].get(change.status)
    transition = f"request {request_id} from {request.status} to {change.status}"
    if allowed_parties is None:
        raise ConflictError("request_transition_invalid", f"No transition moves {transition}")
    if allowed_parties.isdisjoint(get_parties(member, request)):
        raise ForbiddenError("request_transition_forbidden", f"The caller cannot move {transition}")
    apply_status(request, member, change.status, change.note)


def add_comment(member: Member, request_id: UUID, text: str) -> RequestEvent:
    request = get_visible_request(member, request_id, lock=True)
    request.comment_count += 1
    notify_participants(request, member, texts.COMMENT_TITLE, note=text)
    return add_event(request, member, RequestEventKind.COMMENT, text=text)


def list_assignee_ids(request: MaintenanceRequest) -> set[UUID]:
    """A concierge cannot see a unit's request, and so is eligible only for common areas."""
    roles = MANAGEMENT_ROLES if request.unit_id else MANAGEMENT_ROLES | {Role.CONCIERGE}
    return list_member_ids(request.condo_id, roles)


def list_assignees(manager: Member, request_id: UUID) -> list[Person]:
    user_ids = list_assignee_ids(get_visible_request(manager, request_id))
    statement = select(User.id, User.name, User.photo_id.label("photo"))
    return fetch_all(statement.where(User.id.in_(user_ids)).order_by(User.name), Person)


def assign_request(manager: Member, request_id: UUID, assignee_id: UUID | None) -> None:
    request = get_visible_request(manager, request_id, lock=True)
    if assignee_id == request.assignee_id:
        return
    if assignee_id and assignee_id not in list_assignee_ids(request):
        message = f"assigneeId {assignee_id} is not eligible for request {request_id}"
        raise InvalidInputError("assignee_invalid", message)
    request.assignee_id = assignee_id
    add_event(request, manager, RequestEventKind.ASSIGNMENT, assignee_id=assignee_id)
    notify_participants(request, manager, texts.ASSIGNMENT_TITLE)


def can_support(member: Member, request: MaintenanceRequest) -> bool:
    is_common_area = request.unit_id is None
    return (
        is_common_area and request.status in OPEN_STATUSES and request.author_id != member.user_id
    )


def add_support(member: Member, request_id: UUID) -> None:
    request = get_visible_request(member, request_id, lock=True)
    if not can_support(member, request):
        message = f"Request {request_id} is private, resolved or the caller's own"
        raise ConflictError("request_not_supportable", message)
    if not session.get(RequestSupporter, (request_id, member.user_id)):
        session.add(RequestSupporter(request_id=request_id, user_id=member.user_id))
        request.supporter_count += 1


def remove_support(member: Member, request_id: UUID) -> None:
    request = get_visible_request(member, request_id, lock=True)
    if supporter := session.get(RequestSupporter, (request_id, member.user_id)):
        session.delete(supporter)
        request.supporter_count -= 1
