from unittest.mock import Mock
from uuid import UUID

import pytest
from sqlalchemy import func, select

from dev.gateway import build_callback
from tests.support.client import run_concurrently
from varanda.adapters.payments import DeclineReason, GatewayError
from varanda.billing.adjustments import reduce_charge
from varanda.billing.models import Charge, IncomeEntry
from varanda.core.database import lock_row, session


@pytest.fixture
def charge_path(building, resident):
    building.issue_fee(100_000, reserveCents=10_000)
    return f"/charges/{building.list_charges(resident)[0]['id']}"


@pytest.fixture
def attempt(resident, charge_path):
    return resident.post(f"{charge_path}/pay", {"method": "card"}, expect=201)


@pytest.fixture
def get_income(app):
    def get_income():
        with app.app_context():
            totals = select(IncomeEntry.fund, func.sum(IncomeEntry.amount_cents))
            return dict(session.execute(totals.group_by(IncomeEntry.fund)).all())

    return get_income


def test_charge_stays_open_until_the_callback(resident, charge_path, attempt):
    charge = resident.get(charge_path)

    assert (charge["status"], charge["payment"]["status"]) == ("open", "pending")


def test_callback_marks_the_charge_paid(building, resident, charge_path, attempt):
    building.send_callback(attempt)

    charge = resident.get(charge_path)
    assert (charge["status"], charge["paidAt"]) == ("paid", "2027-01-10T12:00:00Z")


def test_decline_leaves_the_charge_open_with_the_reason(building, resident, charge_path, attempt):
    building.send_callback(attempt, DeclineReason.INSUFFICIENT_FUNDS)

    charge = resident.get(charge_path)
    assert (charge["status"], charge["payment"]["declineReason"]) == ("open", "insufficient_funds")


def test_callback_with_a_wrong_signature_is_rejected(anonymous, resident, charge_path, attempt):
    body, _ = build_callback(UUID(attempt["id"]), attempt["amountCents"])

    anonymous.post("/payments/webhook", data=body, headers={"X-Signature": "0"}, expect=401)

    assert resident.get(charge_path)["status"] == "open"


def test_wrong_amount_is_refunded_and_pays_nothing(
    building, resident, charge_path, attempt, list_refunds
):
    building.send_callback(attempt, amount_cents=100)

    assert resident.get(charge_path)["status"] == "open"
    assert list_refunds() == [100]


def test_twenty_concurrent_callbacks_book_one_payment(building, attempt, get_income, list_refunds):
    run_concurrently([lambda: building.send_callback(attempt)] * 20)

    assert get_income() == {"ordinary": 22_500, "reserve": 2_500}
    assert list_refunds() == []


def test_failure_after_success_changes_nothing(building, resident, charge_path, attempt):
    building.send_callback(attempt)
    paid = resident.get(charge_path)

    building.send_callback(attempt, DeclineReason.DECLINED)

    assert resident.get(charge_path) == paid


def test_first_attempt_pays_after_a_second_has_started(building, resident, charge_path, attempt):
    resident.post(f"{charge_path}/pay", {"method": "pix"})

    building.send_callback(attempt)

    assert resident.get(charge_path)["status"] == "paid"


def test_second_successful_attempt_is_refunded(
    building, resident, charge_path, attempt, list_refunds
):
    second_attempt = resident.post(f"{charge_path}/pay", {"method": "pix"})

    building.send_callback(attempt)
    building.send_callback(second_attempt)

    assert list_refunds() == [25_000]


def test_money_for_a_cancelled_charge_is_refunded(
    building, manager, charge_path, attempt, get_income, list_refunds
):
    manager.post(f"{charge_path}/cancel", {"note": "Issued by mistake"})

    building.send_callback(attempt)

    assert list_refunds() == [25_000]
    assert get_income() == {}


def test_excess_is_refunded_when_the_charge_was_reduced_during_the_attempt(
    app, building, charge_path, attempt, list_refunds
):
    with app.app_context():
        reduce_charge(lock_row(Charge, UUID(charge_path.split("/")[-1])), 15_000)
        session.commit()

    building.send_callback(attempt)

    assert list_refunds() == [10_000]


def test_failed_refund_is_retried(building, attempt, adapters, list_refunds, monkeypatch):
    building.send_callback(attempt, amount_cents=100)
    with monkeypatch.context() as patch:
        patch.setattr(adapters.gateway, "refund", Mock(side_effect=GatewayError))
        assert list_refunds() == []

    assert list_refunds() == [100]


def test_cancelling_the_run_refunds_its_paid_charges(
    building, manager, attempt, get_income, list_refunds
):
    building.send_callback(attempt)
    [run] = manager.get(f"{building.path}/fee-runs")["items"]

    manager.post(f"/fee-runs/{run['id']}/cancel", {"note": "Wrong total"})

    assert list_refunds() == [25_000]
    assert get_income() == {"ordinary": 0, "reserve": 0}


def test_repeated_settlement_books_the_income_once(manager, charge_path, get_income):
    body = {"proofId": manager.upload_photo()}

    responses = run_concurrently([lambda: manager.send("POST", f"{charge_path}/settle", body)] * 3)

    assert sorted(response.status_code for response in responses) == [204, 409, 409]
    assert sum(get_income().values()) == 25_000


def test_settled_charge_is_cancelled_and_never_paid(manager, resident, charge_path):
    manager.post(f"{charge_path}/settle", {"proofId": manager.upload_photo()})

    charge = resident.get(charge_path)
    assert (charge["status"], charge["cancelReason"]) == ("cancelled", "settled_outside")


def test_neighbor_cannot_pay_the_charge(neighbor, charge_path):
    error = neighbor.post(f"{charge_path}/pay", {"method": "pix"}, expect=404)

    assert error["code"] == "not_found"


def test_missing_gateway_is_reported(resident, charge_path, adapters):
    adapters.gateway = None

    error = resident.post(f"{charge_path}/pay", {"method": "pix"}, expect=503)

    assert error["code"] == "payments_not_configured"


def test_gateway_outage_leaves_no_processing_attempt(resident, charge_path, adapters):
    adapters.gateway.create_checkout = Mock(side_effect=GatewayError)

    resident.post(f"{charge_path}/pay", {"method": "card"}, expect=503)

    assert resident.get(charge_path)["payment"] is None
