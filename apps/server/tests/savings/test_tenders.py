from datetime import UTC, datetime
from functools import partial

import pytest

from tests.support.books import Books
from tests.support.building import Building
from tests.support.client import run_concurrently

ELEVATORS = {"title": "Elevators", "category": "elevators"}


@pytest.fixture
def contract(books):
    terms = {"supplier": "Vertical", "monthlyCents": 324_000, "renewsOn": "2027-02-20"}
    return books.post("contracts", {**ELEVATORS, **terms})


@pytest.fixture
def tender(books, manager, contract):
    body = {**ELEVATORS, "contractId": contract["id"], "currentMonthlyCents": 324_000}
    path = f"/tenders/{books.post('tenders', body)['id']}"
    for supplier, monthly, upfront in (("Prumo", 215_000, 480_000), ("Ascenda", 228_000, 0)):
        manager.post(
            f"{path}/bids", {"supplier": supplier, "monthlyCents": monthly, "upfrontCents": upfront}
        )
    return {**manager.get(path), "path": path}


def send_award(manager, tender, index=0):
    body = {"bidId": tender["bids"][index]["id"], "note": "Lowest", "firstMonth": "2027-01"}
    return manager.send("POST", f"{tender['path']}/award", body)


def test_each_renewal_reminder_is_sent_once(manager, contract, clock, get_pushes):
    assert [len(get_pushes(manager)) for _ in range(2)] == [1, 1]

    clock.freeze(datetime(2027, 1, 22, 12, tzinfo=UTC))

    assert len(get_pushes(manager)) == 2


def test_a_contract_renews_for_a_year_once_its_date_passes(books, contract, clock, run_jobs):
    clock.freeze(datetime(2027, 2, 21, 12, tzinfo=UTC))
    run_jobs()

    assert books.get("contracts")["items"][0]["renewsOn"] == "2028-02-20"
    assert books.list_alerts("contract_renewal") == []


def test_the_renewal_alert_follows_its_tender_until_the_award(books, manager, tender):
    [alert] = books.get("savings")["alerts"]
    assert (alert["tenderId"], alert["bidCount"]) == (tender["id"], 2)

    send_award(manager, tender)
    assert books.get("savings")["alerts"] == []


def test_bids_are_ranked_by_their_first_year(tender):
    assert [(bid["supplier"], bid["yearlyCents"]) for bid in tender["bids"]] == [
        ("Ascenda", 2_736_000),
        ("Prumo", 3_060_000),
    ]


def test_a_second_vote_replaces_the_first(resident, tender):
    for bid in tender["bids"]:
        resident.put(f"{tender['path']}/vote", {"bidId": bid["id"]})

    bids = resident.get(tender["path"])["bids"]
    assert [(bid["voteCount"], bid["isOwnVote"]) for bid in bids] == [(0, False), (1, True)]


def test_simultaneous_awards_give_one_winner_and_one_contract(books, manager, tender):
    responses = run_concurrently([partial(send_award, manager, tender, index) for index in (0, 1)])

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert len(books.get("contracts")["items"]) == 1


def test_cancelling_a_tender_is_audited(books, manager, tender):
    manager.post(f"{tender['path']}/cancel", {"note": "Postponed"})

    [entry, *_] = books.get("audit-entries")["items"]

    assert entry["summary"] == "Cancelled the bid comparison Elevators: Postponed"


def test_an_award_saves_nothing_until_a_bill_is_recorded(books, manager, tender):
    send_award(manager, tender)
    assert books.get("savings")["savedCents"] == 0

    books.record(228_000, "2027-01-10", "elevators", supplier="ASCENDA")
    assert books.get("savings")["monthlyCents"] == 96_000


def test_bills_of_the_replaced_supplier_count_against_the_saving(books, manager, tender):
    send_award(manager, tender)
    books.record(228_000, "2027-01-10", "elevators", supplier="Ascenda")
    books.record(324_000, "2027-01-05", "elevators", supplier="Vertical")

    assert books.get("savings")["savedCents"] == -228_000


def test_a_tender_cannot_name_another_condos_contract(app, contract):
    error = Books(Building(app)).post(
        "tenders", {**ELEVATORS, "contractId": contract["id"]}, expect=404
    )

    assert error["code"] == "not_found"
