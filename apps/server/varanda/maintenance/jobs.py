from datetime import timedelta

from sqlalchemy import select

from varanda.core.clock import get_now
from varanda.core.database import session
from varanda.core.jobs import job
from varanda.maintenance.models import MaintenanceRequest, RequestStatus
from varanda.maintenance.service import apply_status


@job(every=timedelta(minutes=15))
def close_resolved_requests() -> None:
    statement = select(MaintenanceRequest).where(MaintenanceRequest.auto_close_at <= get_now())
    requests = session.scalars(statement.with_for_update(skip_locked=True, key_share=True)).all()
    for request in requests:
        apply_status(request, None, RequestStatus.CLOSED)
