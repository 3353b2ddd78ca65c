from uuid import UUID

from varanda.core.pagination import Items, Page, PageQuery
from varanda.core.routing import route
from varanda.files.schemas import Person
from varanda.identity.access import MANAGERS, MEMBERS
from varanda.identity.callers import Member
from varanda.maintenance import expenses, queries, service
from varanda.maintenance.models import MaintenanceRequest
from varanda.maintenance.schemas import (
    RequestAssignment,
    RequestCommentInput,
    RequestCounts,
    RequestDetail,
    RequestEventLine,
    RequestInput,
    RequestLine,
    RequestMapCenter,
    RequestQuery,
    RequestStatusChange,
)
from varanda.spending.schemas import ExpenseInput

REQUEST_MEMBERS = MEMBERS.of(MaintenanceRequest)
REQUEST_MANAGERS = MANAGERS.of(MaintenanceRequest)


@route("GET", "/condos/<uuid:condo_id>/requests", MEMBERS)
def list_requests(member: Member, query: RequestQuery) -> Page[RequestLine]:
    return queries.list_requests(member, query)


@route("POST", "/condos/<uuid:condo_id>/requests", MEMBERS, status=201)
def file_request(member: Member, body: RequestInput) -> RequestDetail:
    return queries.get_request(member, service.file_request(member, body).id)


@route("GET", "/condos/<uuid:condo_id>/request-counts", MEMBERS)
def get_request_counts(member: Member) -> RequestCounts:
    return queries.count_requests(member)


@route("GET", "/condos/<uuid:condo_id>/request-map-center", MEMBERS)
def get_request_map_center(member: Member) -> RequestMapCenter:
    return queries.get_map_center(member)


@route("GET", "/requests/<uuid:request_id>", REQUEST_MEMBERS)
def get_request(member: Member, request_id: UUID) -> RequestDetail:
    return queries.get_request(member, request_id)


@route("GET", "/requests/<uuid:request_id>/events", REQUEST_MEMBERS)
def list_request_events(
    member: Member, request_id: UUID, query: PageQuery
) -> Page[RequestEventLine]:
    return queries.list_events(member, request_id, query)


@route("POST", "/requests/<uuid:request_id>/status", REQUEST_MEMBERS)
def change_request_status(
    member: Member, request_id: UUID, body: RequestStatusChange
) -> RequestDetail:
    service.change_status(member, request_id, body)
    return queries.get_request(member, request_id)


@route("POST", "/requests/<uuid:request_id>/comments", REQUEST_MEMBERS, status=201)
def add_request_comment(
    member: Member, request_id: UUID, body: RequestCommentInput
) -> RequestEventLine:
    return queries.get_event(service.add_comment(member, request_id, body.text).id)


@route("GET", "/requests/<uuid:request_id>/assignees", REQUEST_MANAGERS)
def list_request_assignees(member: Member, request_id: UUID) -> Items[Person]:
    return Items[Person](items=service.list_assignees(member, request_id))


@route("PUT", "/requests/<uuid:request_id>/assignee", REQUEST_MANAGERS)
def assign_request(member: Member, request_id: UUID, body: RequestAssignment) -> None:
    service.assign_request(member, request_id, body.assignee_id)


@route("PUT", "/requests/<uuid:request_id>/support", REQUEST_MEMBERS)
def add_request_support(member: Member, request_id: UUID) -> None:
    service.add_support(member, request_id)


@route("DELETE", "/requests/<uuid:request_id>/support", REQUEST_MEMBERS)
def remove_request_support(member: Member, request_id: UUID) -> None:
    service.remove_support(member, request_id)


@route("POST", "/requests/<uuid:request_id>/expenses", REQUEST_MANAGERS, status=201)
def record_request_expense(member: Member, request_id: UUID, body: ExpenseInput) -> RequestDetail:
    expenses.record_request_expense(member, request_id, body)
    return queries.get_request(member, request_id)
