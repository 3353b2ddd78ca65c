"""A stalled external service holds no transaction open and delays no other request."""

import socket
import time

import pytest

from dev.processes import wait_until
from tests.support.faults import send_request, start_in_background

ADAPTERS = "tests.support.stalling_adapters"


@pytest.fixture
def assert_no_lock_or_transaction(database, resident):
    def assert_no_lock_or_transaction(server):
        time.sleep(1.2)
        assert database.count_open_transactions() == 0
        assert send_request(server, resident, "GET", "/me").ok

    return assert_no_lock_or_transaction


def test_stalled_gateway(building, resident, start_server, tmp_path, assert_no_lock_or_transaction):
    building.issue_fee(due_date="2090-02-10")
    path = f"/charges/{building.list_charges(resident)[0]['id']}/pay"
    server = start_server(PAYMENT_GATEWAY=f"{ADAPTERS}:StallingGateway")

    start_in_background(send_request, server, resident, "POST", path, {"method": "card"})

    wait_until((tmp_path / "stalled").exists)
    assert_no_lock_or_transaction(server)


def test_stalled_push_sender(
    building, resident, start_server, tmp_path, assert_no_lock_or_transaction
):
    building.issue_fee(due_date="2090-02-10")

    server = start_server(PUSH_SENDER=f"{ADAPTERS}:StallingPushSender")

    wait_until((tmp_path / "stalled").exists)
    assert_no_lock_or_transaction(server)


def test_stalled_mail_server(anonymous, start_server, assert_no_lock_or_transaction):
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        silent_server.settimeout(30)
        server = start_server(SMTP_PORT=str(silent_server.getsockname()[1]))
        body = {"email": "ana@varanda.example"}

        response = start_in_background(
            send_request, server, anonymous, "POST", "/auth/request-code", body
        )

        with silent_server.accept()[0]:
            assert_no_lock_or_transaction(server)
    assert response.result().status_code == 503
