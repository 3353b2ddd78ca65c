"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from varanda.core.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/varanda"


def get_database_url(name_suffix: str = "") -> str:
    """Return `DATABASE_URL`, with `name_suffix` appended to the database's name."""
    configured = DatabaseSettings(database_url=os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    url = make_url(configured.database_url)
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


def connect_to_server(url: str) -> tuple[Connection, str]:
    """Return a connection to the maintenance database, and the quoted database name of `url`."""
    engine = create_engine(
        make_url(url).set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    return engine.connect(), engine.dialect.identifier_preparer.quote(str(make_url(url).database))


def drop_database(url: str) -> None:
    connection, quoted_name = connect_to_server(url)
    with connection:
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


def get_alembic_config(url: str) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": url})


def prepare_database(url: str) -> None:
    """Create the database of `url` if it is missing, and migrate it."""
    connection, quoted_name = connect_to_server(url)
    with connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": make_url(url).database}):
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )
    command.upgrade(get_alembic_config(url), "head")
