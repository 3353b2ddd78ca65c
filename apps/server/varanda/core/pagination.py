"""Keyset pagination: pages neither repeat nor skip rows while new rows are inserted."""

import binascii
from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Iterator, Sequence
from functools import cache
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter, ValidationError
from sqlalchemy import Row, bindparam, tuple_

from varanda.core.database import AnySelect, convert_rows, get_connection
from varanda.core.errors import InvalidInputError
from varanda.core.schemas import Schema

Item = TypeVar("Item", bound=Schema)
BATCH_SIZE = 500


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


class PagedStatement(Generic[Item]):
    """A paginated query. The `order_by` columns must be non-null and jointly unique.

    A hot list builds one at import time with `bindparam`s, which saves building and hashing the
    statement on each request. Other lists call `fetch_page`.
    """

    def __init__(
        self,
        statement: AnySelect,
        schema: type[Item],
        order_by: Sequence[Any],
        *,
        descending: bool = True,
    ) -> None:
        self.schema = schema
        self.key_names = [f"key_{index}" for index in range(len(order_by))]
        self.cursor_adapter = get_cursor_adapter(tuple(c.type.python_type for c in order_by))
        named_columns = list(zip(self.key_names, order_by, strict=True))
        self.first_page = (
            statement.add_columns(*(column.label(name) for name, column in named_columns))
            .order_by(*(column.desc() if descending else column for column in order_by))
            .limit(bindparam("page_size"))
        )
        key = tuple_(*order_by)
        last_key = tuple_(*(bindparam(name, type_=column.type) for name, column in named_columns))
        self.next_page = self.first_page.where(key < last_key if descending else key > last_key)

    def decode_cursor(self, cursor: str) -> dict[str, Any]:
        try:
            values = self.cursor_adapter.validate_json(urlsafe_b64decode(cursor.encode()))
        except (binascii.Error, ValidationError) as error:
            message = f"cursor {cursor!r} was not issued by this list"
            raise InvalidInputError("invalid_input", message, {"cursor": message}) from error
        return dict(zip(self.key_names, values, strict=True))

    def fetch(self, query: PageQuery, **parameters: Any) -> Page[Item]:
        statement = self.next_page if query.cursor else self.first_page
        last_key = self.decode_cursor(query.cursor) if query.cursor else {}
        parameters |= {**last_key, "page_size": query.limit + 1}
        rows = get_connection().execute(statement, parameters).all()
        next_cursor = None
        if len(rows) > query.limit:
            key = rows[query.limit - 1][-len(self.key_names) :]
            next_cursor = urlsafe_b64encode(self.cursor_adapter.dump_json(key)).decode()
        items = convert_rows(rows[: query.limit], self.schema)
        return Page[self.schema](items=items, next_cursor=next_cursor)  # type: ignore[name-defined]


def fetch_page(
    statement: AnySelect,
    schema: type[Item],
    query: PageQuery,
    order_by: Sequence[Any],
    *,
    descending: bool = True,
) -> Page[Item]:
    return PagedStatement(statement, schema, order_by, descending=descending).fetch(query)


def fetch_batches(
    statement: AnySelect, order_by: Sequence[Any]
) -> Iterator[Sequence[Row[*tuple[Any, ...]]]]:
    """Yield every row in ascending batches. Other requests are served between two batches.

    Each row ends with its `order_by` values, which must be non-null and jointly unique.
    """
    paged = PagedStatement(statement, Schema, order_by, descending=False)
    batch_statement, parameters = paged.first_page, {"page_size": BATCH_SIZE}
    while True:
        rows = get_connection().execute(batch_statement, parameters).all()
        yield rows
        if len(rows) < BATCH_SIZE:
            return
        batch_statement = paged.next_page
        parameters.update(zip(paged.key_names, rows[-1][-len(order_by) :], strict=True))
