from datetime import timedelta
from functools import partial

import pytest

from tests.support.building import Building
from tests.support.client import run_concurrently

TIERS = [{"minQty": 20, "unitPriceCents": 1800}, {"minQty": 30, "unitPriceCents": 1500}]


def commit_qty(client, path, qty, **options):
    return client.put(f"{path}/commitment", {"qty": qty}, **options)


@pytest.mark.parametrize(
    "changes",
    [
        {"minQty": 0},
        {"unitPriceCents": 10**12},
        {"maxQty": 9},
        {"deadline": "2027-01-01T00:00:00Z"},
        {"tiers": [{"minQty": 20, "unitPriceCents": 2001}]},
        {"tiers": [TIERS[0], TIERS[0]]},
    ],
)
def test_invalid_terms_are_refused(building, manager, terms, changes):
    manager.post(f"{building.path}/group-purchases", {**terms, **changes}, expect=422)


@pytest.mark.parametrize(("qty", "price_cents"), [(1, 2000), (19, 2000), (20, 1800), (31, 1500)])
def test_price_is_that_of_the_highest_tier_reached(resident, open_purchase, qty, price_cents):
    assert commit_qty(resident, open_purchase(tiers=TIERS), qty)["priceCents"] == price_cents


def test_new_quantity_replaces_the_previous_one(resident, open_purchase):
    path = open_purchase()
    commit_qty(resident, path, 6)

    purchase = commit_qty(resident, path, 2)

    assert (purchase["committedQty"], purchase["participantCount"]) == (2, 1)


def test_withdrawal_can_lose_a_tier(resident, neighbor, open_purchase):
    path = open_purchase(tiers=TIERS)
    commit_qty(resident, path, 15)
    commit_qty(neighbor, path, 5)

    neighbor.delete(f"{path}/commitment")

    assert resident.get(path)["priceCents"] == 2000


def test_member_without_a_unit_cannot_commit(building, open_purchase):
    error = commit_qty(building.add_member("concierge"), open_purchase(), 1, expect=403)

    assert error["code"] == "purchase_needs_unit"


def test_per_person_cap_is_enforced(resident, open_purchase):
    error = commit_qty(resident, open_purchase(maxQtyPerPerson=3), 4, expect=409)

    assert error["code"] == "purchase_person_cap"


def test_last_unit_goes_to_one_of_two_buyers(building, resident, neighbor, open_purchase):
    path = open_purchase(maxQty=10)
    commit_qty(building.add_resident("B-101"), path, 9)

    responses = run_concurrently(
        [
            partial(buyer.send, "PUT", f"{path}/commitment", {"qty": 1})
            for buyer in (resident, neighbor)
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert resident.get(path)["committedQty"] == 10


def test_deadline_is_enforced_before_the_job_runs(resident, open_purchase, clock, deadline):
    path = open_purchase()
    clock.freeze(deadline + timedelta(seconds=1))

    assert commit_qty(resident, path, 1, expect=409)["code"] == "purchase_closed"
    resident.delete(f"{path}/commitment", expect=409)


@pytest.mark.parametrize("changes", [{"unitPriceCents": 2001, "tiers": TIERS}, {"tiers": []}])
def test_prices_cannot_rise_after_a_commitment(manager, resident, open_purchase, terms, changes):
    path = open_purchase(tiers=TIERS)
    commit_qty(resident, path, 1)

    assert manager.put(path, {**terms, **changes}, expect=409)["code"] == "purchase_price_raised"


def test_prices_can_fall_after_a_commitment(manager, resident, open_purchase, terms):
    path = open_purchase()
    commit_qty(resident, path, 1)

    manager.put(path, {**terms, "unitPriceCents": 1900})

    assert resident.get(path)["priceCents"] == 1900


def test_extended_campaign_stays_open(manager, open_purchase, expire_deadline):
    path = open_purchase()
    manager.post(f"{path}/extend", {"deadline": "2027-01-20T18:00:00-03:00"})

    expire_deadline()

    assert manager.get(path)["status"] == "open"


def test_campaign_cancelled_while_open_has_no_order_totals(manager, resident, open_purchase):
    path = open_purchase()
    commit_qty(resident, path, 4)

    manager.post(f"{path}/cancel", {"note": "Out of stock"})

    assert manager.get(path)["orderTotals"] is None


def test_each_milestone_is_notified_once(resident, open_purchase, list_push_titles):
    path = open_purchase(tiers=TIERS)
    for qty in (10, 9, 10, 20, 19, 20):
        commit_qty(resident, path, qty)

    assert list_push_titles(resident) == [
        "New group purchase",
        "Minimum reached",
        "The price dropped",
    ]


def test_last_day_is_notified_once(
    resident, open_purchase, clock, deadline, run_jobs, list_push_titles
):
    open_purchase()
    clock.freeze(deadline - timedelta(hours=23))
    run_jobs()

    assert list_push_titles(resident).count("Last day to join") == 1


def test_progress_is_emitted_only_to_the_condo(app, resident, neighbor, open_purchase):
    path = open_purchase()
    member_socket, other_socket = neighbor.open_socket(), Building(app).manager.open_socket()

    commit_qty(resident, path, 4)

    [event] = member_socket.get_received()
    assert (event["name"], event["args"][0]["committedQty"]) == ("campaign", 4)
    assert other_socket.get_received() == []


def test_removing_a_member_cancels_their_commitment(manager, resident, open_purchase):
    path = open_purchase()
    commit_qty(resident, path, 4)

    manager.post(f"/memberships/{resident.membership_id}/remove")

    assert manager.get(path)["committedQty"] == 0


def test_list_statement_count_is_constant(building, resident, open_purchase, count_statements):
    for _ in range(3):
        commit_qty(resident, open_purchase(), 1)

    assert count_statements(lambda: resident.get(f"{building.path}/group-purchases")) == 2
