"""Fault tests run the production entry as real processes on the test database."""

from contextlib import ExitStack

import pytest

from dev.processes import ServerProcess
from tests.support.faults import Database


@pytest.fixture
def database(app, database_url, clock):
    """Direct SQL access. After the test it checks that money, bookings and messages add up."""
    clock.set(None)
    database = Database(database_url)
    yield database
    assert database.list_violations() == []


@pytest.fixture
def start_server(database, tmp_path):
    with ExitStack() as stack:

        def start_server(database_url=database.url, **settings):
            return stack.enter_context(ServerProcess(database_url, tmp_path, settings))

        yield start_server
