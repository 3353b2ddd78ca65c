from datetime import UTC, datetime

import pytest

from tests.support.client import run_concurrently

PLAN = {"totalCents": 10_000, "installmentCount": 3, "firstDueDate": "2027-01-31"}
LEVY = {**PLAN, "title": "Roof"}


@pytest.fixture
def agreement(building, manager, clock, run_jobs):
    building.issue_fee(reserveCents=4000)
    clock.freeze(datetime(2027, 3, 1, 15, tzinfo=UTC))
    run_jobs()
    path = f"/units/{building.unit_ids['A-101']}"
    charge_ids = manager.get(path)["negotiableChargeIds"]
    return f"{path}/agreements", {**PLAN, "firstDueDate": "2027-03-10", "chargeIds": charge_ids}


def test_installments_keep_the_end_of_the_month_and_sum_exactly(building, manager):
    preview = manager.post(f"{building.path}/levies/preview", LEVY)

    assert [tuple(installment.values()) for installment in preview["installments"]] == [
        ("2027-01-31", 3334),
        ("2027-02-28", 3333),
        ("2027-03-31", 3333),
    ]


def test_charges_of_a_levy_sum_to_its_total(building, manager):
    manager.post(f"{building.path}/levies", LEVY)

    assert sum(charge["amountCents"] for charge in building.list_charges(manager)) == 10_000


def test_levy_is_addressed_to_the_owner(building, manager, resident, get_pushes):
    tenant = building.add_resident("A-101", "tenant")

    manager.post(f"{building.path}/levies", LEVY)

    assert (len(building.list_charges(resident)), len(get_pushes(resident))) == (3, 1)
    assert (building.list_charges(tenant), get_pushes(tenant)) == ([], [])


def test_one_off_charge_reaches_only_its_unit(building, manager, resident, neighbor):
    body = {"description": "Remote control", "amountCents": 8000, "dueDate": "2027-02-01"}

    manager.post(f"{building.path}/charges", {**body, "unitId": building.unit_ids["A-101"]})

    assert [len(building.list_charges(client)) for client in (resident, neighbor)] == [1, 0]


def test_agreement_replaces_the_overdue_charges(building, manager, resident, agreement):
    manager.post(*agreement)

    charges = building.list_charges(resident)
    assert [(charge["amountCents"], charge["cancelReason"]) for charge in charges] == [
        (3333, None),
        (3333, None),
        (3334, None),
        (25_000, "renegotiated"),
    ]


def test_agreement_carries_the_reserve_part_over(manager, agreement):
    charge_ids = manager.post(*agreement)["chargeIds"]

    assert (
        sum(manager.get(f"/charges/{charge_id}")["reserveCents"] for charge_id in charge_ids)
        == 1000
    )


def test_concurrent_agreements_replace_the_debt_once(manager, agreement):
    responses = run_concurrently([lambda: manager.send("POST", *agreement)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]
