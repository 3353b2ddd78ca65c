"""Each test stalls a transaction halfway with a table lock, kills the server, and retries."""

import signal
from datetime import timedelta
from uuid import UUID

from dev.gateway import build_callback
from dev.processes import wait_until
from tests.support.faults import send_request, start_in_background

FEE = {"referenceMonth": "2090-02", "dueDate": "2090-02-10", "totalCents": 100_000}


def interrupt_then_retry(database, server, table_name, send):
    with database.block_writes(table_name) as wait_for_writer:
        first_try = start_in_background(send)
        wait_for_writer()
        server.kill()
    assert first_try.result() is None
    server.start()
    return send()


def test_fee_run_killed_halfway_is_issued_once(building, manager, database, start_server):
    server, path = start_server(), f"{building.path}/fee-runs"

    def issue_fee():
        return send_request(server, manager, "POST", path, FEE, {"Idempotency-Key": "fee"})

    retry = interrupt_then_retry(database, server, "audit_entries", issue_fee)

    assert retry.status_code == 201
    assert issue_fee().json() == retry.json()
    assert database.count("charges") == 4


def test_callback_killed_halfway_pays_once(building, resident, database, start_server):
    building.manager.post(f"{building.path}/fee-runs", FEE)
    [charge] = building.list_charges(resident)
    attempt = resident.post(f"/charges/{charge['id']}/pay", {"method": "pix"})
    body, headers = build_callback(UUID(attempt["id"]), attempt["amountCents"])
    server = start_server()

    def send_callback():
        return send_request(server, resident, "POST", "/payments/webhook", None, headers, data=body)

    retry = interrupt_then_retry(database, server, "income_entries", send_callback)

    assert retry.status_code == 204
    assert database.count("charges WHERE status = 'paid'") == 1


def test_campaign_closing_killed_halfway_closes_once(
    building, resident, neighbor, clock, database, start_server
):
    clock.advance(-timedelta(days=2))
    deadline = (clock() + timedelta(days=1)).isoformat()
    campaign = {"title": "Water", "unitPriceCents": 1200, "minQty": 2, "deadline": deadline}
    purchase = building.manager.post(f"{building.path}/group-purchases", campaign)
    for buyer in (resident, neighbor):
        buyer.put(f"/group-purchases/{purchase['id']}/commitment", {"qty": 1})

    with database.block_writes("charges") as wait_for_writer:
        server = start_server()
        wait_for_writer()
        server.kill()
    server.start()

    wait_until(lambda: database.count("group_purchases WHERE status = 'succeeded'"))
    assert database.count("charges") == 2


def test_sigterm_lets_a_running_request_finish(building, manager, database, start_server):
    server, path = start_server(), f"{building.path}/fee-runs"

    with database.block_writes("audit_entries") as wait_for_writer:
        response = start_in_background(send_request, server, manager, "POST", path, FEE)
        wait_for_writer()
        server.process.send_signal(signal.SIGTERM)
        wait_until(lambda: "Handling signal: term" in server.log_path.read_text())

    assert response.result().status_code == 201
    assert server.process.wait(timeout=40) == 0
