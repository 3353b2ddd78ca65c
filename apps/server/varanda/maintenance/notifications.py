from uuid import UUID

from sqlalchemy import select

from varanda.core.database import session
from varanda.core.i18n import Text
from varanda.identity.callers import Member
from varanda.identity.directory import list_manager_ids, list_member_ids
from varanda.maintenance.models import MaintenanceRequest, RequestSupporter
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_users

MAX_BODY_LENGTH = 160


def list_supporter_ids(request_id: UUID) -> set[UUID]:
    statement = select(RequestSupporter.user_id).where(RequestSupporter.request_id == request_id)
    return set(session.scalars(statement))


def notify_participants(
    request: MaintenanceRequest,
    actor: Member | None,
    title: Text,
    *,
    note: str | None = None,
    includes_supporters: bool = False,
) -> None:
    """Notify the author and the assignee, and the managers if a resident acted; never `actor`."""
    manager_ids = list_manager_ids(request.condo_id)
    user_ids = {request.author_id}
    # An assignee who is no longer a manager cannot see a private request.
    if request.assignee_id and (request.unit_id is None or request.assignee_id in manager_ids):
        user_ids.add(request.assignee_id)
    if includes_supporters:
        user_ids |= list_supporter_ids(request.id)
    if actor and not actor.is_manager:
        user_ids |= manager_ids
    if actor:
        user_ids.discard(actor.user_id)

    body = f"{request.location}: {note or request.text}"
    if len(body) > MAX_BODY_LENGTH:
        body = f"{body[: MAX_BODY_LENGTH - 1]}…"
    content = NotificationContent(
        Topic.REQUESTS, request.condo_id, title, Text.verbatim(body), f"/requests/{request.id}"
    )
    notify_users(user_ids & list_member_ids(request.condo_id), content)
