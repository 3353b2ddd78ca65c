from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, computed_field, model_validator
from sqlalchemy import Label, case, func, literal_column

from varanda.core.schemas import Schema
from varanda.files.signing import sign_file_path
from varanda.identity.models import User

MAX_PHOTO_COUNT = 4
FileIds = Annotated[list[UUID], Field(max_length=MAX_PHOTO_COUNT)]


class Photo(Schema):
    """Signed URLs of an image. Validates from a bare file id, so lists need no join."""

    id: UUID
    url: str
    thumbnail_url: str

    @model_validator(mode="before")
    @classmethod
    def expand_file_id(cls, value: Any) -> Any:
        if not isinstance(value, UUID | str):
            return value
        file_id = UUID(value) if isinstance(value, str) else value
        url = sign_file_path(file_id)
        return {"id": file_id, "url": url, "thumbnail_url": f"{url}&thumbnail=true"}


class Attachment(Schema):
    """An image or a PDF. `url` plus `&page=n` serves pages 1 to `previewCount` as images."""

    id: UUID
    name: str
    content_type: str
    preview_count: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def url(self) -> str:
        return sign_file_path(self.id)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def thumbnail_url(self) -> str:
        return f"{self.url}&thumbnail=true"


class FileQuery(Schema):
    expires: int
    signature: str
    thumbnail: bool = False
    page: int | None = Field(None, ge=1)


class Person(Schema):
    """What other users may see of a user."""

    id: UUID
    name: str
    photo: Photo | None


def select_person(name: str, user: Any = User) -> Label[Any]:
    """Select `user` (the model or an alias) as a `Person` called `name`; NULL in an outer join
    that matched no user."""
    person = func.json_build_object(
        *(literal_column("'id'"), user.id),
        *(literal_column("'name'"), user.name),
        *(literal_column("'photo'"), user.photo_id),
    )
    return case((user.id.is_not(None), person)).label(name)
