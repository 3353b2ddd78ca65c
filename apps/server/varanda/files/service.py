from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from varanda.adapters.registry import get_adapters
from varanda.core.database import fetch_all, get_columns, insert_row, session
from varanda.core.errors import InvalidInputError
from varanda.core.routing import Upload
from varanda.core.runtime import run_in_thread
from varanda.files.images import reencode_image
from varanda.files.models import JPEG, PDF, StoredFile
from varanda.files.schemas import Attachment

MAX_NAME_LENGTH = 120


def get_storage_key(file_id: UUID, *, is_thumbnail: bool = False) -> str:
    return f"{file_id}.thumbnail" if is_thumbnail else str(file_id)


def store_file(uploader_id: UUID, upload: Upload) -> StoredFile:
    is_pdf = upload.content.startswith(b"%PDF-")
    image = None if is_pdf else run_in_thread(lambda: reencode_image(upload.content))
    content = image.full if image else upload.content
    stored = insert_row(
        StoredFile(
            uploader_id=uploader_id,
            name=upload.name[-MAX_NAME_LENGTH:],
            content_type=PDF if is_pdf else JPEG,
            size_bytes=len(content),
        )
    )
    storage = get_adapters().storage
    storage.write(get_storage_key(stored.id), content)
    if image:
        storage.write(get_storage_key(stored.id, is_thumbnail=True), image.thumbnail)
    return stored


def read_file(stored: StoredFile, *, is_thumbnail: bool = False) -> bytes:
    has_thumbnail = stored.content_type == JPEG
    key = get_storage_key(stored.id, is_thumbnail=is_thumbnail and has_thumbnail)
    return get_adapters().storage.read(key)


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
    for is_thumbnail in (False, True):
        get_adapters().storage.delete(get_storage_key(file_id, is_thumbnail=is_thumbnail))
