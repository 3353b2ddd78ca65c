from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from varanda.core.database import fetch_one, get_columns, session
from varanda.core.pagination import Page, PageQuery, fetch_page
from varanda.files.schemas import bundle_person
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
        bundle_person("actor"),
        bundle_person("assignee", ASSIGNEE),
    )
    .outerjoin_from(RequestEvent, User, User.id == RequestEvent.actor_id)
    .outerjoin(ASSIGNEE, ASSIGNEE.id == RequestEvent.assignee_id)
)


def list_requests(member: Member, query: RequestQuery) -> Page[RequestLine]:
    conditions = [
        MaintenanceRequest.condo_id == member.condo_id,
        build_visibility_condition(member),
    ]
    if query.status:
        conditions.append(MaintenanceRequest.status == query.status)
    if query.mine:
        conditions.append(MaintenanceRequest.author_id == member.user_id)
    if query.similar_to:
        is_common_area = MaintenanceRequest.unit_id.is_(None)
        is_same_category = MaintenanceRequest.category == query.similar_to
        conditions += [IS_OPEN_REQUEST, is_common_area, is_same_category]
    order_by = (MaintenanceRequest.created_at, MaintenanceRequest.id)
    return fetch_page(REQUEST_LINES.where(*conditions), RequestLine, query, order_by)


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
            bundle_person("author"),
            bundle_person("assignee", ASSIGNEE),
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
