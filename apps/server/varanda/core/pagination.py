"""Keyset pagination: pages neither repeat nor skip rows while new rows are inserted."""

import binascii
from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from functools import cache
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter, ValidationError
from sqlalchemy import tuple_

from varanda.core.database import AnySelect, session
from varanda.core.errors import InvalidInputError
from varanda.core.schemas import Schema

Item = TypeVar("Item", bound=Schema)


class PageQuery(Schema):
    cursor: str | None = Field(None, max_length=1000)
    limit: int = Field(20, ge=1, le=200)


class SearchQuery(PageQuery):
    search: str = Field("", max_length=120)


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class Items(Schema, Generic[Item]):
    """A bounded list, returned whole."""

    items: list[Item]


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    return TypeAdapter(tuple[value_types])  # type: ignore[valid-type]


def fetch_page(
    statement: AnySelect,
    schema: type[Item],
    query: PageQuery,
    order_by: Sequence[Any],
    *,
    descending: bool = True,
) -> Page[Item]:
    """Fetch one page of `statement`. The `order_by` columns must be non-null and jointly unique."""
    adapter = get_cursor_adapter(tuple(column.type.python_type for column in order_by))
    if query.cursor:
        try:
            last_key = adapter.validate_json(urlsafe_b64decode(query.cursor.encode()))
        except (binascii.Error, ValidationError) as error:
            message = f"cursor {query.cursor!r} was not issued by this list"
            raise InvalidInputError("invalid_input", message, {"cursor": message}) from error
        key = tuple_(*order_by)
        statement = statement.where(key < last_key if descending else key > last_key)

    rows = session.execute(
        statement.add_columns(*(column.label(f"key_{i}") for i, column in enumerate(order_by)))
        .order_by(*(column.desc() if descending else column for column in order_by))
        .limit(query.limit + 1)
    ).all()

    next_cursor = None
    if len(rows) > query.limit:
        last_row = rows[query.limit - 1]
        next_cursor = urlsafe_b64encode(adapter.dump_json(last_row[-len(order_by) :])).decode()
    items = [schema.model_validate(row) for row in rows[: query.limit]]
    return Page[schema](items=items, next_cursor=next_cursor)  # type: ignore[valid-type]
