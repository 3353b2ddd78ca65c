from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from contextvars import ContextVar
from datetime import datetime
from enum import Enum
from functools import cache
from typing import Annotated, Any, ClassVar, TypeVar
from uuid import UUID

import sqlalchemy as sa
from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from flask_sqlalchemy.session import Session
from pydantic import BaseModel, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from uuid_utils.compat import uuid7

from varanda.core.clock import get_now
from varanda.core.errors import NotFoundError
from varanda.core.settings import Settings

AnySelect = sa.Select[*tuple[Any, ...]]
INSERT_BATCH_SIZE = 2000
UUID_ARRAY = ARRAY(sa.Uuid)
Cents = Annotated[int, mapped_column(sa.BigInteger)]


class Base(DeclarativeBase):
    metadata = sa.MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: sa.Text,
        datetime: sa.DateTime(timezone=True),
        list[UUID]: UUID_ARRAY,
        list[int]: ARRAY(sa.Integer),
        list[str]: ARRAY(sa.Text),
        dict[str, str]: JSONB,
        Enum: sa.Enum(
            Enum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Entity(Base):
    """A table with a time-ordered UUID key. Models declare no relationships; queries join."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=lambda: uuid7(), sort_order=-3)
    created_at: Mapped[datetime] = mapped_column(default=get_now, sort_order=-1)


class CondoEntity(Entity):
    """An entity that belongs to one condo, and can therefore scope an access rule."""

    __abstract__ = True

    condo_id: Mapped[UUID] = mapped_column(sa.ForeignKey("condos.id"), sort_order=-2)


READ_ONLY_BIND = "read_only"


class ReadOnlyScope:
    """Holds one autocommit connection from its first statement until `release`."""

    connection: sa.Connection | None = None

    def connect(self) -> sa.Connection:
        if self.connection is None:
            self.connection = db.engines[READ_ONLY_BIND].connect()
        return self.connection

    def release(self) -> None:
        if self.connection is not None:
            self.connection.close()
            self.connection = None


read_only_scope: ContextVar[ReadOnlyScope | None] = ContextVar("read_only_scope", default=None)


class RoutingSession(Session):
    def get_bind(self, *_arguments: Any, **_options: Any) -> sa.Engine | sa.Connection:
        scope = read_only_scope.get()
        return scope.connect() if scope else db.engine


db = SQLAlchemy(
    metadata=Base.metadata, session_options={"class_": RoutingSession, "expire_on_commit": False}
)
session = db.session


def connect_database(app: Flask, settings: Settings) -> None:
    def build_options(session_settings: str) -> dict[str, Any]:
        return {
            "url": settings.database_url,
            "pool_size": settings.database_pool_size,
            # Overflow connections are closed after each use, which loses prepared statements.
            "max_overflow": 0,
            "pool_timeout": 10,
            "hide_parameters": True,
            "json_deserializer": from_json,
            "connect_args": {
                "options": f"-c timezone=UTC {session_settings}",
                "connect_timeout": 5,
            },
        }

    app.config["SQLALCHEMY_BINDS"] = {
        None: build_options(""),
        READ_ONLY_BIND: {
            **build_options("-c default_transaction_read_only=on"),
            "isolation_level": "AUTOCOMMIT",
            "skip_autocommit_rollback": True,
        },
    }
    db.init_app(app)


@contextmanager
def use_read_only_connection() -> Iterator[None]:
    """Skip BEGIN and COMMIT inside the block. Under READ COMMITTED each statement takes its own
    snapshot anyway, so reads see the same rows."""
    scope = ReadOnlyScope()
    token = read_only_scope.set(scope)
    try:
        yield
    finally:
        read_only_scope.reset(token)
        session.remove()
        scope.release()


def get_connection() -> sa.Connection:
    """Return the session's connection. It selects columns with less overhead than the ORM."""
    if scope := read_only_scope.get():
        return scope.connect()
    session.flush()
    return session.connection()


AnyRow = TypeVar("AnyRow", bound=Base)
AnyEntity = TypeVar("AnyEntity", bound=Entity)
AnySchema = TypeVar("AnySchema", bound=BaseModel)


def insert_row(row: AnyRow) -> AnyRow:
    """Insert `row` immediately, so that its defaults are set and other rows can reference it."""
    session.add(row)
    session.flush()
    return row


def insert_rows(model: type[Base], rows: list[dict[str, Any]]) -> None:
    """Insert `rows`, which all have the same keys. Column defaults other than `id` are evaluated
    once per batch. A batch travels as one JSON parameter, which is faster than `executemany`."""
    if not rows:
        return
    table = Base.metadata.tables[model.__tablename__]
    if issubclass(model, Entity):
        rows = [{"id": uuid7(), **row} for row in rows]
    records = (
        sa.func.json_to_recordset(sa.cast(sa.bindparam("batch", type_=sa.Text), sa.JSON))
        .table_valued(*(sa.column(name, table.c[name].type) for name in rows[0]))
        .render_derived(with_types=True)
    )
    statement = sa.insert(table).from_select(list(rows[0]), sa.select(records))
    for start in range(0, len(rows), INSERT_BATCH_SIZE):
        batch = to_json(rows[start : start + INSERT_BATCH_SIZE]).decode()
        session.execute(statement, {"batch": batch})


def get_row(model: type[AnyEntity], row_id: UUID) -> AnyEntity:
    row = session.get(model, row_id)
    if row is None:
        raise NotFoundError(f"{model.__name__} {row_id} does not exist")
    return row


def lock_row(model: type[AnyEntity], row_id: UUID) -> AnyEntity:
    """Reload a row with FOR NO KEY UPDATE, which does not block inserts that reference it."""
    session.flush()
    row = session.get(model, row_id, with_for_update={"key_share": True}, populate_existing=True)
    if row is None:
        raise NotFoundError(f"{model.__name__} {row_id} does not exist")
    return row


def get_columns(model: type[Base], schema: type[BaseModel]) -> list[Any]:
    """Return the columns of `model` that are named like fields of `schema`."""
    return [getattr(model, name) for name in schema.model_fields if name in model.__table__.c]


@cache
def get_list_adapter(schema: type[BaseModel]) -> TypeAdapter[list[Any]]:
    return TypeAdapter(list[schema])  # type: ignore[valid-type]


def convert_rows(
    rows: Sequence[sa.Row[*tuple[Any, ...]]], schema: type[AnySchema]
) -> list[AnySchema]:
    # Dictionaries keyed by field name validate several times faster than row attributes.
    names = rows[0]._fields if rows else ()
    values = [dict(zip(names, row, strict=True)) for row in rows]
    return get_list_adapter(schema).validate_python(values, by_alias=False, by_name=True)


def fetch_all(statement: AnySelect, schema: type[AnySchema]) -> list[AnySchema]:
    return convert_rows(get_connection().execute(statement).all(), schema)


def fetch_one(statement: AnySelect, schema: type[AnySchema]) -> AnySchema:
    row = get_connection().execute(statement).one_or_none()
    if row is None:
        raise NotFoundError(f"No {schema.__name__} matches the request")
    return schema.model_validate(row)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Queue `callback` for the next `commit`. It is discarded if the transaction rolls back."""
    session.info.setdefault("after_commit", []).append(callback)


def commit() -> None:
    """End the transaction and return its connection to the pool."""
    session.commit()
    if scope := read_only_scope.get():
        scope.release()
    for callback in session.info.pop("after_commit", []):
        callback()


def rollback() -> None:
    session.rollback()
    session.info.pop("after_commit", None)
