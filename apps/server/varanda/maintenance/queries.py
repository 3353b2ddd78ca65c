from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import aliased

from varanda.core.database import UUID_ARRAY, fetch_one, get_columns, session
from varanda.core.pagination import Page, PagedStatement, PageQuery, fetch_page
from varanda.files.schemas import select_person
from varanda.identity.callers import Member
from varanda.identity.models import Unit, User
from varanda.maintenance.expenses import list_request_expenses
from varanda.maintenance.models import (
    MaintenanceRequest,
    RequestEvent,
    RequestStatus,
    RequestSupporter,
)
from varanda.maintenance.schemas import (
    MapPin,
    RequestCounts,
    RequestDetail,
    RequestEventLine,
    RequestLine,
    RequestMapCenter,
    RequestQuery,
)
from varanda.maintenance.service import (
    IS_OPEN_REQUEST,
    build_visibility_condition,
    can_support,
    get_parties,
    get_visible_request,
    match_resident_requests,
)
from varanda.maintenance.workflow import list_next_statuses

EXCERPT_LENGTH = 160
ASSIGNEE = aliased(User)
REQUEST_LINES = select(
    *get_columns(MaintenanceRequest, RequestLine),
    func.left(MaintenanceRequest.text, EXCERPT_LENGTH).label("excerpt"),
    MaintenanceRequest.photo_ids[1].label("photo"),
    Unit.label.label("unit_label"),
).outerjoin_from(MaintenanceRequest, Unit, Unit.id == MaintenanceRequest.unit_id)
EVENT_LINES = (
    select(
        *get_columns(RequestEvent, RequestEventLine),
        select_person("actor"),
        select_person("assignee", ASSIGNEE),
    )
    .outerjoin_from(RequestEvent, User, User.id == RequestEvent.actor_id)
    .outerjoin(ASSIGNEE, ASSIGNEE.id == RequestEvent.assignee_id)
)
# Field of `RequestQuery` -> the condition that it adds.
FILTERS = {
    "status": MaintenanceRequest.status == bindparam("status"),
    "mine": MaintenanceRequest.author_id == bindparam("user_id"),
    "similar_to": IS_OPEN_REQUEST
    & MaintenanceRequest.unit_id.is_(None)
    & (MaintenanceRequest.category == bindparam("similar_to")),
}


@cache
def build_request_list(
    is_manager: bool, filter_names: tuple[str, ...]
) -> PagedStatement[RequestLine]:
    statement = REQUEST_LINES.where(
        MaintenanceRequest.condo_id == bindparam("condo_id"),
        *(FILTERS[name] for name in filter_names),
    )
    if not is_manager:
        unit_ids = bindparam("unit_ids", type_=UUID_ARRAY)
        statement = statement.where(match_resident_requests(bindparam("user_id"), unit_ids))
    order_by = (MaintenanceRequest.created_at, MaintenanceRequest.id)
    return PagedStatement(statement, RequestLine, order_by)


def list_requests(member: Member, query: RequestQuery) -> Page[RequestLine]:
    filters = {name: value for name in FILTERS if (value := getattr(query, name))}
    return build_request_list(member.is_manager, tuple(filters)).fetch(
        query,
        **filters,
        condo_id=member.condo_id,
        user_id=member.user_id,
        unit_ids=list(member.unit_ids),
    )


def count_requests(member: Member) -> RequestCounts:
    statuses = (RequestStatus.OPEN, RequestStatus.IN_PROGRESS, RequestStatus.RESOLVED)
    statement = select(
        *(
            func.count().filter(MaintenanceRequest.status == status).label(f"{status}_count")
            for status in statuses
        )
    ).where(
        MaintenanceRequest.condo_id == member.condo_id,
        MaintenanceRequest.status.in_(statuses),
        build_visibility_condition(member),
    )
    return fetch_one(statement, RequestCounts)


def get_map_center(member: Member) -> RequestMapCenter:
    """Condos store no coordinates, so a new pin starts from the latest one the caller can see."""
    statement = (
        select(MaintenanceRequest.latitude, MaintenanceRequest.longitude)
        .where(
            MaintenanceRequest.condo_id == member.condo_id,
            MaintenanceRequest.latitude.is_not(None),
            build_visibility_condition(member),
        )
        .order_by(MaintenanceRequest.created_at.desc())
        .limit(1)
    )
    row = session.execute(statement).first()
    return RequestMapCenter(pin=MapPin.model_validate(row) if row else None)


def get_request(member: Member, request_id: UUID) -> RequestDetail:
    request = get_visible_request(member, request_id)
    statement = (
        REQUEST_LINES.add_columns(
            MaintenanceRequest.text,
            MaintenanceRequest.photo_ids.label("photos"),
            MaintenanceRequest.updated_at,
            MaintenanceRequest.auto_close_at,
            select_person("author"),
            select_person("assignee", ASSIGNEE),
        )
        .join(User, User.id == MaintenanceRequest.author_id)
        .outerjoin(ASSIGNEE, ASSIGNEE.id == MaintenanceRequest.assignee_id)
        .where(MaintenanceRequest.id == request_id)
    )
    return RequestDetail(
        **session.execute(statement).one()._asdict(),
        pin=None if request.latitude is None else MapPin.model_validate(request),
        is_supported=session.get(RequestSupporter, (request_id, member.user_id)) is not None,
        can_support=can_support(member, request),
        next_statuses=list_next_statuses(request.status, get_parties(member, request)),
        expenses=list_request_expenses(request_id),
    )


def list_events(member: Member, request_id: UUID, query: PageQuery) -> Page[RequestEventLine]:
    get_visible_request(member, request_id)
    statement = EVENT_LINES.where(RequestEvent.request_id == request_id)
    order_by = (RequestEvent.created_at, RequestEvent.id)
    return fetch_page(statement, RequestEventLine, query, order_by)


def get_event(event_id: UUID) -> RequestEventLine:
    return fetch_one(EVENT_LINES.where(RequestEvent.id == event_id), RequestEventLine)
