from datetime import date

import pytest

from tests.support.client import run_concurrently
from tests.support.office import build_run, list_outcomes
from varanda.companies.drafts import propose_due_date

DONE, ALREADY_DONE = ("done", None), ("already_done", None)


def count_charges(office, condo_id):
    return len(office.owner.get(f"/condos/{condo_id}/charges")["items"])


def test_one_failure_does_not_block_the_other_condos(office):
    large_id = office.create_condo(units=[{"number": str(number)} for number in range(300)])
    first_id, last_id = office.create_condo(), office.create_condo()

    outcomes = office.issue_fees(build_run(first_id), build_run(large_id, 5000), build_run(last_id))

    assert outcomes == [DONE, ("failed", "total_too_small"), DONE]
    assert [count_charges(office, id_) for id_ in (first_id, large_id, last_id)] == [4, 0, 4]


def test_retry_bills_only_the_remaining_condos(office):
    runs = [build_run(office.create_condo()) for _ in range(2)]
    office.issue_fees(runs[0])
    assert office.issue_fees(*runs) == [ALREADY_DONE, DONE]


def test_simultaneous_requests_bill_each_unit_once(office):
    runs = [build_run(office.create_condo()) for _ in range(3)]
    run_concurrently([lambda: office.issue_fees(*runs), lambda: office.issue_fees(*runs[::-1])])
    assert [count_charges(office, run["condoId"]) for run in runs] == [4, 4, 4]


def test_preview_shows_the_range_and_writes_nothing(office):
    condo_id = office.create_condo(units=[{"number": number} for number in "123"])

    [preview] = office.post("fee-runs/preview", {"runs": [build_run(condo_id, 10_000)]})["items"]

    assert (preview["chargeCount"], preview["minCents"], preview["maxCents"]) == (3, 3333, 3334)
    assert count_charges(office, condo_id) == 0


def test_draft_starts_from_the_last_fee_and_the_budget(office, building, books):
    office.link(building)
    building.issue_fee(90_000, "2026-12", "2026-12-20", reserveCents=5000)
    books.save_budget(2027, water=1_200_000)

    [draft] = office.get("fee-drafts")["condos"]

    assert (draft["lastTotalCents"], draft["lastReserveCents"]) == (90_000, 5000)
    assert (draft["budgetCents"], draft["dueDate"]) == (100_000, "2027-01-20")


def test_drafts_move_to_the_next_month_once_all_are_issued(office):
    office.issue_fees(build_run(office.create_condo()))
    assert office.get("fee-drafts")["month"] == "2027-02"


@pytest.mark.parametrize(
    ("last_due_date", "expected"),
    [(date(2026, 12, 5), date(2027, 1, 15)), (date(2027, 1, 31), date(2027, 2, 28))],
)
def test_proposed_due_date_keeps_the_schedule_and_is_never_past(last_due_date, expected):
    month, today = date(2027, 1, 1), date(2027, 1, 10)
    assert propose_due_date(month, today, date(2026, 12, 1), last_due_date) == expected


def test_reports_are_published_once(office, building, books):
    office.link(building)
    books.publish()
    body = {"month": "2026-12", "condoIds": [building.id, office.create_condo()]}

    assert list_outcomes(office.post("monthly-reports", body)) == [ALREADY_DONE, DONE]
    assert all(draft["isPublished"] for draft in office.get("report-drafts")["condos"])


def test_report_of_the_current_month_fails(office):
    body = {"month": "2027-01", "condoIds": [office.create_condo()]}
    assert list_outcomes(office.post("monthly-reports", body)) == [("failed", "month_not_ended")]
