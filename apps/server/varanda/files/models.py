from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.database import Entity

JPEG = "image/jpeg"
PDF = "application/pdf"


class StoredFile(Entity):
    __tablename__ = "stored_files"

    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    # The number of a PDF's first pages that are stored as images.
    preview_count: Mapped[int] = mapped_column(default=0)
