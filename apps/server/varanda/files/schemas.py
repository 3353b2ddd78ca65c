from typing import Annotated, Any
from uuid import UUID

from pydantic import BeforeValidator, Field, computed_field, model_validator
from sqlalchemy.orm import Bundle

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
        if not isinstance(value, UUID):
            return value
        url = sign_file_path(value)
        return {"id": value, "url": url, "thumbnail_url": f"{url}&thumbnail=true"}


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


# For an outer join, where the bundle's columns are all NULL.
OptionalPerson = Annotated[
    Person | None, BeforeValidator(lambda row: row if row and row.id else None)
]


def bundle_person(name: str, user: Any = User) -> Bundle[Any]:
    """Select the columns of `user` (the model or an alias) as a nested `Person` called `name`."""
    return Bundle(name, user.id, user.name, user.photo_id.label("photo"))
