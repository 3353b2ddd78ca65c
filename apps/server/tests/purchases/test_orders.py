from datetime import timedelta

import pytest

from tests.support.client import run_concurrently


@pytest.fixture
def path(building, resident, neighbor, open_purchase, expire_deadline):
    """A succeeded campaign of two orders of 5 at R$20, of which only `resident`'s is paid."""
    path = open_purchase(title="=Coffee", shopPriceCents=3000)
    for buyer in (resident, neighbor):
        buyer.put(f"{path}/commitment", {"qty": 5})
    expire_deadline()
    building.pay_charge(resident, resident.get(path)["myOrder"]["chargeId"])
    return path


@pytest.fixture
def deliver_short(manager, path):
    def deliver_short(buyer, delivered_qty, **options):
        shortfall = {"orderId": buyer.get(path)["myOrder"]["id"], "deliveredQty": delivered_qty}
        return manager.post(f"{path}/delivery", {"shortfalls": [shortfall]}, **options)

    return deliver_short


def test_only_managers_see_who_has_paid(manager, resident, path):
    [unpaid] = manager.get(f"{path}/orders", payment="unpaid")["items"]

    assert unpaid["unitLabel"] == "A-102"
    assert manager.get(path)["orderTotals"]["paidCents"] == 10_000
    assert resident.get(path)["orderTotals"] is None


def test_housemate_does_not_see_the_charge(building, path):
    assert building.list_charges(building.add_resident("A-101")) == []


def test_payment_is_not_condo_income(building, manager, path):
    funds = manager.get(f"{building.path}/funds", month="2027-01")["funds"]

    assert [fund["incomeCents"] for fund in funds] == [0, 0]


def test_overdue_order_is_not_condo_debt(building, manager, path, clock, deadline, run_jobs):
    clock.freeze(deadline + timedelta(days=10))
    run_jobs()

    assert len(building.list_charges(manager, status="overdue")) == 1
    assert manager.get(f"{building.path}/overdue-summary")["totalCents"] == 0


def test_reminder_reaches_only_unpaid_buyers(manager, resident, neighbor, path, list_push_titles):
    manager.post(f"{path}/reminders")

    assert "Your order is waiting for payment" in list_push_titles(neighbor)
    assert "Your order is waiting for payment" not in list_push_titles(resident)


def test_reminders_are_throttled(manager, path):
    manager.post(f"{path}/reminders")

    assert manager.post(f"{path}/reminders", expect=409)["code"] == "purchase_reminded_recently"


def test_dropped_order_leaves_the_order_sheet(manager, neighbor, path):
    manager.post(f"{path}/orders/{neighbor.get(path)['myOrder']['id']}/drop")

    lines = manager.get(f"{path}/order-sheet.csv").decode("utf-8-sig").splitlines()

    assert lines[1:] == ["'=Coffee,A-101,5,20.00,100.00", "'=Coffee,Total,5,20.00,100.00"]


def test_paid_order_cannot_be_dropped(manager, resident, path):
    manager.post(f"{path}/orders/{resident.get(path)['myOrder']['id']}/drop", expect=409)


def test_order_sheet_is_available_as_pdf(manager, path):
    assert manager.get(f"{path}/order-sheet.pdf").startswith(b"%PDF-")


def test_short_delivery_refunds_a_paid_order(resident, deliver_short, list_refunds):
    deliver_short(resident, 3)

    assert list_refunds() == [4000]


def test_short_delivery_reduces_an_unpaid_charge(neighbor, path, deliver_short, list_refunds):
    deliver_short(neighbor, 3)

    assert neighbor.get(path)["myOrder"]["amountCents"] == 6000
    assert list_refunds() == []


def test_payment_outside_the_app_is_flagged_for_refund(manager, neighbor, path, deliver_short):
    charge_id = neighbor.get(path)["myOrder"]["chargeId"]
    manager.post(f"/charges/{charge_id}/settle", {"proofId": manager.upload_photo()})

    deliver_short(neighbor, 3)

    assert neighbor.get(path)["myOrder"]["manualRefundCents"] == 4000


def test_delivery_above_the_order_is_refused(resident, deliver_short):
    assert deliver_short(resident, 6, expect=422)["code"] == "purchase_over_delivery"


def test_undelivered_order_gets_no_package(building, resident, deliver_short, list_refunds):
    deliver_short(resident, 0)

    assert resident.get(f"{building.path}/my-packages")["items"] == []
    assert list_refunds() == [10_000]


def test_concurrent_deliveries_log_one_package_per_buyer(building, manager, path):
    run_concurrently([lambda: manager.send("POST", f"{path}/delivery", {})] * 3)

    assert len(manager.get(f"{building.path}/packages")["items"]) == 2


def test_housemate_does_not_see_the_package(building, manager, resident, path):
    housemate = building.add_resident("A-101")

    manager.post(f"{path}/delivery")

    assert len(resident.get(f"{building.path}/my-packages")["items"]) == 1
    assert housemate.get(f"{building.path}/my-packages")["items"] == []


def test_savings_count_delivered_quantities(building, resident, deliver_short):
    deliver_short(resident, 3)

    savings = resident.get(f"{building.path}/group-purchase-savings")

    assert savings == {"myCents": 3000, "buildingCents": 8000, "campaignCount": 1}


def test_cancellation_refunds_and_withdraws(building, manager, path, list_refunds):
    manager.post(f"{path}/cancel", {"note": "Out of stock"})

    assert {charge["status"] for charge in building.list_charges(manager)} == {"cancelled"}
    assert list_refunds() == [10_000]


def test_delivered_campaign_cannot_be_cancelled(manager, path):
    manager.post(f"{path}/delivery")

    manager.post(f"{path}/cancel", {"note": "Too late"}, expect=409)
