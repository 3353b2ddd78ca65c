"""Keeps a preview's rows until the manager applies them."""

from uuid import UUID

from varanda.core.database import AnySchema, get_list_adapter, insert_row, session
from varanda.core.errors import NotFoundError
from varanda.imports.models import ImportPreview


def store_preview(condo_id: UUID, schema: type[AnySchema], rows: list[AnySchema]) -> UUID:
    content = get_list_adapter(schema).dump_json(rows).decode()
    preview = ImportPreview(condo_id=condo_id, schema_name=schema.__name__, rows=content)
    return insert_row(preview).id


def load_preview(condo_id: UUID, schema: type[AnySchema], import_id: UUID) -> list[AnySchema]:
    preview = session.get(ImportPreview, import_id)
    if preview is None or (preview.condo_id, preview.schema_name) != (condo_id, schema.__name__):
        raise NotFoundError(f"importId {import_id} does not exist", code="import_expired")
    return get_list_adapter(schema).validate_json(preview.rows)
