"""Fixtures. Each xdist worker owns one migrated database, which is emptied after every test."""

import os
from datetime import UTC, datetime

import pytest
from sqlalchemy import Engine, event

from dev.database import drop_database, get_database_url, prepare_database
from dev.fakes import AdjustableClock, FakeMailSender, FakePushSender
from dev.gateway import FakeGateway
from dev.processes import SECRET_KEY
from tests.support.building import Building
from tests.support.client import ApiClient
from varanda.adapters.registry import Adapters
from varanda.adapters.storage import DirectoryStorage
from varanda.app import create_app
from varanda.core.database import Base, db
from varanda.core.jobs import run_all_jobs
from varanda.core.settings import Settings

# Sunday 10 January 2027, 09:00 in São Paulo.
START_TIME = datetime(2027, 1, 10, 12, tzinfo=UTC)


@pytest.fixture(scope="session")
def database_url():
    url = get_database_url(f"_test_{os.getpid()}")
    prepare_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def shared_app(database_url, tmp_path_factory):
    settings = Settings(
        database_url=database_url,
        secret_key=SECRET_KEY,
        public_url="https://api.varanda.example",
        redis_url=None,
    )
    storage = DirectoryStorage(tmp_path_factory.mktemp("files"))
    return create_app(settings, Adapters(FakeMailSender(), storage, None, None, AdjustableClock()))


@pytest.fixture
def app(shared_app):
    adapters = shared_app.extensions["adapters"]
    adapters.mail, adapters.push, adapters.gateway = (
        FakeMailSender(),
        FakePushSender(),
        FakeGateway(),
    )
    adapters.clock.freeze(START_TIME)
    yield shared_app
    with shared_app.app_context(), db.engine.begin() as connection:
        shared_app.extensions["rate_limiter"].storage.reset()
        # One statement, so that foreign keys are checked after every table is empty.
        deletes = [f"d_{name} AS (DELETE FROM {name})" for name in Base.metadata.tables]
        connection.exec_driver_sql(f"WITH {', '.join(deletes)} SELECT 1")


@pytest.fixture
def adapters(app):
    return app.extensions["adapters"]


@pytest.fixture
def clock(adapters):
    return adapters.clock


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
def building(app):
    """A condo with units A-101, A-102, B-101 and B-102 in equal shares, and its manager."""
    return Building(app)


@pytest.fixture
def manager(building):
    return building.manager


@pytest.fixture
def resident(building):
    return building.add_resident("A-101")


@pytest.fixture
def neighbor(building):
    return building.add_resident("A-102")


@pytest.fixture
def run_jobs(app):
    return lambda: run_all_jobs(app)


@pytest.fixture
def get_pushes(adapters, run_jobs):
    """Run the jobs, then return the pushes sent to a client's user."""

    def get_pushes(client):
        run_jobs()
        return adapters.push.sent[client.user_id]

    return get_pushes


@pytest.fixture
def list_refunds(adapters, run_jobs):
    def list_refunds():
        run_jobs()
        return [amount_cents for _, amount_cents in adapters.gateway.refunds.values()]

    return list_refunds


@pytest.fixture
def count_statements(app):
    """Return the number of SQL statements that calling `action` executes."""

    def count_statements(action):
        statements = []

        def record_statement(connection, cursor, statement, *rest):
            statements.append(statement)

        event.listen(Engine, "before_cursor_execute", record_statement)
        action()
        event.remove(Engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count_statements
