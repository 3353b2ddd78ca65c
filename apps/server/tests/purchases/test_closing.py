from datetime import timedelta
from functools import partial
from threading import Event, Thread

from tests.support.client import run_concurrently
from varanda.core.jobs import run_job
from varanda.purchases import campaigns, commitments
from varanda.purchases.jobs import close_due_group_purchases


def list_amounts(building):
    return sorted(charge["amountCents"] for charge in building.list_charges(building.manager))


def test_failure_notifies_and_charges_nothing(
    building, resident, open_purchase, expire_deadline, list_push_titles
):
    path = open_purchase()
    resident.put(f"{path}/commitment", {"qty": 6})

    expire_deadline()

    assert resident.get(path)["status"] == "failed"
    assert list_amounts(building) == []
    assert list_push_titles(resident)[-1] == "Minimum not reached"


def test_everyone_pays_the_final_tier(building, resident, neighbor, open_purchase, expire_deadline):
    path = open_purchase(tiers=[{"minQty": 12, "unitPriceCents": 1500}])
    resident.put(f"{path}/commitment", {"qty": 2})
    neighbor.put(f"{path}/commitment", {"qty": 10})

    expire_deadline()

    assert list_amounts(building) == [3000, 15_000]


def test_concurrent_workers_close_once(
    app, building, resident, open_purchase, clock, deadline, list_push_titles
):
    resident.put(f"{open_purchase()}/commitment", {"qty": 10})
    clock.freeze(deadline)

    run_concurrently([partial(run_job, app, close_due_group_purchases)] * 4)

    assert list_amounts(building) == [20_000]
    assert list_push_titles(resident).count("The purchase is on") == 1


def test_crash_during_closing_is_retried(
    building, resident, open_purchase, expire_deadline, monkeypatch
):
    path = open_purchase()
    resident.put(f"{path}/commitment", {"qty": 10})
    create_charges = campaigns.create_charges

    def fail_after_charges(purchase):
        create_charges(purchase)
        raise RuntimeError("simulated crash")

    with monkeypatch.context() as patch:
        patch.setattr(campaigns, "create_charges", fail_after_charges)
        expire_deadline()
    assert (resident.get(path)["status"], list_amounts(building)) == ("open", [])

    expire_deadline()

    assert list_amounts(building) == [20_000]


def test_closing_waits_for_a_commitment_in_progress(
    app, building, resident, open_purchase, clock, deadline, monkeypatch
):
    path = open_purchase()
    clock.freeze(deadline - timedelta(milliseconds=1))
    refresh_totals, closed = commitments.refresh_totals, Event()

    def close_campaigns():
        run_job(app, close_due_group_purchases)
        closed.set()

    def start_closing_before_commit(purchase):
        clock.freeze(deadline)
        Thread(target=close_campaigns).start()
        assert not closed.wait(timeout=0.3)
        refresh_totals(purchase)

    monkeypatch.setattr(commitments, "refresh_totals", start_closing_before_commit)
    resident.put(f"{path}/commitment", {"qty": 10})

    assert closed.wait(timeout=10)
    assert list_amounts(building) == [20_000]
