from uuid import UUID

from flask import Response

from varanda.core.database import get_row
from varanda.core.routing import PUBLIC, Upload, route
from varanda.files import service
from varanda.files.models import JPEG, StoredFile
from varanda.files.schemas import Attachment, FileQuery
from varanda.files.signing import WINDOW_SECONDS, verify_signature
from varanda.identity.access import SIGNED_IN
from varanda.identity.callers import Caller


@route("POST", "/files", SIGNED_IN, status=201, idempotent=False)
def upload_file(caller: Caller, upload: Upload) -> Attachment:
    """Store a photo (5 MB, 50 megapixels) or a PDF (10 MB) to attach by its id."""
    return Attachment.model_validate(service.store_file(caller.user_id, upload))


@route("GET", "/files/<uuid:file_id>", PUBLIC)
def download_file(file_id: UUID, query: FileQuery) -> Response:
    """Serve a file to the holder of a signed URL."""
    verify_signature(file_id, query.expires, query.signature)
    stored = get_row(StoredFile, file_id)
    variant = service.select_variant(stored, query)
    return Response(
        service.read_file(stored, variant),
        content_type=JPEG if variant else stored.content_type,
        headers={
            "Cache-Control": f"private, max-age={WINDOW_SECONDS}",
            "X-Content-Type-Options": "nosniff",
        },
    )
