from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from varanda.adapters.registry import get_adapters
from varanda.core.database import fetch_all, get_columns, insert_row, session
from varanda.core.errors import InvalidInputError, NotFoundError
from varanda.core.routing import Upload
from varanda.core.runtime import run_in_thread
from varanda.files.images import reencode_image
from varanda.files.models import JPEG, PDF, StoredFile
from varanda.files.pdf_pages import MAX_PAGE_COUNT, render_pdf_pages
from varanda.files.schemas import Attachment, FileQuery

MAX_NAME_LENGTH = 120
THUMBNAIL = "thumbnail"


def get_storage_key(file_id: UUID, variant: str | int | None) -> str:
    """`variant` is None for the file itself, THUMBNAIL, or the number of a PDF's page."""
    return f"{file_id}.{variant}" if variant else str(file_id)


def store_file(uploader_id: UUID, upload: Upload) -> StoredFile:
    is_pdf = upload.content.startswith(b"%PDF-")
    blobs: dict[str | int | None, bytes]
    if is_pdf:
        blobs = {None: upload.content}
        blobs.update(enumerate(render_pdf_pages(upload.content), start=1))
    else:
        image = run_in_thread(lambda: reencode_image(upload.content))
        blobs = {None: image.full, THUMBNAIL: image.thumbnail}
    stored = insert_row(
        StoredFile(
            uploader_id=uploader_id,
            name=upload.name[-MAX_NAME_LENGTH:],
            content_type=PDF if is_pdf else JPEG,
            size_bytes=len(blobs[None]),
            preview_count=len(blobs) - 1 if is_pdf else 0,
        )
    )
    for variant, content in blobs.items():
        get_adapters().storage.write(get_storage_key(stored.id, variant), content)
    return stored


def read_file(stored: StoredFile, variant: str | int | None = None) -> bytes:
    return get_adapters().storage.read(get_storage_key(stored.id, variant))


def select_variant(stored: StoredFile, query: FileQuery) -> str | int | None:
    if query.page and query.page > stored.preview_count:
        raise NotFoundError(f"File {stored.id} has no preview of page {query.page}")
    return query.page or (THUMBNAIL if query.thumbnail and stored.content_type == JPEG else None)


def require_own_files(
    user_id: UUID,
    file_ids: Collection[UUID | None],
    *,
    already_attached: Collection[UUID | None] = (),
    allow_pdf: bool = False,
) -> None:
    """Check that `user_id` uploaded each new file, since attaching a file grants access to it."""
    new_ids = {file_id for file_id in file_ids if file_id and file_id not in already_attached}
    if not new_ids:
        return
    statement = select(StoredFile.id).where(
        StoredFile.id.in_(new_ids),
        StoredFile.uploader_id == user_id,
        StoredFile.content_type.in_((JPEG, PDF) if allow_pdf else (JPEG,)),
    )
    if rejected_ids := new_ids - set(session.scalars(statement)):
        message = f"file {min(rejected_ids)} is not the caller's upload or has the wrong type"
        raise InvalidInputError("file_unreadable", message)


def list_attachments(file_ids: Sequence[UUID]) -> list[Attachment]:
    statement = select(*get_columns(StoredFile, Attachment)).where(StoredFile.id.in_(file_ids))
    return sorted(fetch_all(statement, Attachment), key=lambda file: file_ids.index(file.id))


def delete_blobs(file_id: UUID) -> None:
    for variant in (None, THUMBNAIL, *range(1, MAX_PAGE_COUNT + 1)):
        get_adapters().storage.delete(get_storage_key(file_id, variant))
