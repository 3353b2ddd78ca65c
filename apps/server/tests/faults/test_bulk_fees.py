import psycopg

from dev.processes import wait_until
from tests.support.faults import send_request, start_in_background
from tests.support.office import Office, build_run, list_outcomes


def test_bulk_issue_killed_midway_bills_each_unit_once(app, database, start_server):
    office = Office(app)
    runs = [build_run(office.create_condo(), month="2090-02") for _ in range(5)]
    server = start_server()

    def issue_fees():
        return send_request(server, office.owner, "POST", f"{office.path}/fee-runs", {"runs": runs})

    # A lock on the third condo's units stalls its transaction while it inserts the charges.
    with psycopg.connect(database.url) as connection:
        connection.execute("SELECT FROM units WHERE condo_id = %s FOR UPDATE", [runs[2]["condoId"]])
        first_try = start_in_background(issue_fees)
        is_stalled = "datname = current_database() AND wait_event_type = 'Lock'"
        wait_until(lambda: database.count(f"pg_stat_activity WHERE {is_stalled}"))
        server.kill()
    assert first_try.result() is None
    server.start()

    outcomes = [outcome for outcome, _ in list_outcomes(issue_fees().json())]

    assert outcomes == ["already_done"] * 2 + ["done"] * 3
    assert database.query("SELECT count(*), count(DISTINCT unit_id) FROM charges") == [(20, 20)]
