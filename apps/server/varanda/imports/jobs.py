from datetime import timedelta

from sqlalchemy import delete

from varanda.core.clock import get_now
from varanda.core.database import session
from varanda.core.jobs import job
from varanda.imports.models import ImportPreview

IMPORT_RETENTION = timedelta(days=1)


@job(every=timedelta(hours=1))
def delete_expired_import_previews() -> None:
    cutoff = get_now() - IMPORT_RETENTION
    session.execute(delete(ImportPreview).where(ImportPreview.created_at < cutoff))
