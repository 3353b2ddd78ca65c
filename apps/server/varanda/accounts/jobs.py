from datetime import timedelta

from sqlalchemy import ARRAY, delete, except_, func, select

from varanda.accounts.archives import FILE_COLUMN_SUFFIXES
from varanda.core.clock import get_now
from varanda.core.database import Base, commit, session
from varanda.core.jobs import job
from varanda.files.models import StoredFile
from varanda.files.service import delete_blobs

# Long enough for the photos of a draft post.
GRACE_PERIOD = timedelta(days=30)


@job(every=timedelta(days=1))
def delete_unreferenced_files() -> None:
    """Delete abandoned uploads, and the photos of removed posts and deleted accounts."""
    references = [
        select(func.unnest(column) if isinstance(column.type, ARRAY) else column)
        for table in Base.metadata.tables.values()
        for column in table.c
        if column.name.endswith(FILE_COLUMN_SUFFIXES)
    ]
    old_ids = select(StoredFile.id).where(StoredFile.created_at < get_now() - GRACE_PERIOD)
    is_unreferenced = StoredFile.id.in_(except_(old_ids, *references))
    file_ids = session.scalars(
        delete(StoredFile).where(is_unreferenced).returning(StoredFile.id)
    ).all()
    commit()
    for file_id in file_ids:
        delete_blobs(file_id)
