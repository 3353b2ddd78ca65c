"""Restarts a PostgreSQL cluster of the test's own while clients write to it."""

import os
import shutil
import subprocess
import time
from tempfile import TemporaryDirectory

import pytest

from dev.processes import find_free_port, wait_until
from tests.support.faults import Database, send_request, start_in_background

CLIENT_COUNT = 4
POSTS_PER_CLIENT = 40
MAX_TRY_COUNT = 200


@pytest.fixture
def cluster():
    """Yields the cluster's URL and a function that runs pg_ctl on it."""
    binaries = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    owner = "postgres" if os.geteuid() == 0 else None  # PostgreSQL refuses to run as root.
    port = find_free_port()
    with TemporaryDirectory() as directory:
        if owner:
            shutil.chown(directory, owner)

        def run_pg_ctl(*arguments):
            command = [f"{binaries}/pg_ctl", "-s", "-D", "data", "-l", "log", *arguments]
            subprocess.run(command, cwd=directory, user=owner, check=True)

        run_pg_ctl("initdb", "-o", "-U postgres -A trust -E UTF8 --no-locale --no-sync")
        run_pg_ctl("start", "-o", f"-p {port} -h 127.0.0.1 -k {directory}")
        yield f"postgresql://postgres@127.0.0.1:{port}/postgres", run_pg_ctl
        run_pg_ctl("stop", "-m", "immediate")


def test_no_write_is_lost_or_doubled_by_a_database_crash(
    building, resident, database, cluster, start_server
):
    url, run_pg_ctl = cluster
    database.copy_to(url)
    server, copy, statuses = start_server(url), Database(url), []

    def post_until_acknowledged(text):
        for _ in range(MAX_TRY_COUNT):
            path, headers = f"{building.path}/posts", {"Idempotency-Key": text}
            response = send_request(server, resident, "POST", path, {"text": text}, headers)
            statuses.append(response.status_code)
            if response.ok:
                return
            time.sleep(0.1)

    def run_client(client_index):
        for index in range(POSTS_PER_CLIENT):
            post_until_acknowledged(f"{client_index}-{index}")

    clients = [start_in_background(run_client, index) for index in range(CLIENT_COUNT)]
    wait_until(lambda: len(statuses) >= 10)
    run_pg_ctl("restart", "-m", "immediate")
    for client in clients:
        client.result()

    assert set(statuses) == {201, 503}
    expected_count = CLIENT_COUNT * POSTS_PER_CLIENT
    assert copy.query("SELECT count(*), count(DISTINCT text) FROM posts") == [(expected_count,) * 2]
    assert copy.list_violations() == []
