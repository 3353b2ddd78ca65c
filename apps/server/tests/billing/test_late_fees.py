from datetime import UTC, date, datetime

import pytest

from varanda.billing.late_fees import calculate_late_fee
from varanda.billing.schemas import LateFeeRates

RATES = LateFeeRates(fine_rate=200, monthly_interest_rate=100)


@pytest.fixture
def charge_path(building, manager, resident, clock):
    """R$1,000.00, 15 days late."""
    manager.put(f"{building.path}/late-fee-rates", RATES.model_dump())
    building.issue_fee(400_000, due_date="2027-03-10")
    clock.freeze(datetime(2027, 3, 25, 15, tzinfo=UTC))
    return f"/charges/{building.list_charges(resident)[0]['id']}"


@pytest.mark.parametrize(
    ("due_date", "day", "expected_cents"),
    [
        (date(2027, 3, 10), date(2027, 3, 10), 0),
        (date(2027, 3, 13), date(2027, 3, 15), 0),
        (date(2027, 3, 13), date(2027, 3, 16), 2100),
        (date(2027, 4, 21), date(2027, 4, 22), 0),
    ],
    ids=["on time", "Saturday, paid Monday", "Saturday, paid Tuesday", "Tiradentes"],
)
def test_late_fee_starts_after_the_next_business_day(due_date, day, expected_cents):
    assert calculate_late_fee(100_000, due_date, day, RATES).total_cents == expected_cents


def test_rates_are_zero_until_set(building, resident):
    rates = resident.get(f"{building.path}/late-fee-rates")

    assert rates == {"fineRate": 0, "monthlyInterestRate": 0}


def test_fine_above_two_percent_is_refused(building, manager):
    error = manager.put(f"{building.path}/late-fee-rates", {"fineRate": 201}, expect=422)

    assert "fineRate" in error["fields"]


def test_late_fee_is_itemized(resident, charge_path):
    late_fee = resident.get(charge_path)["lateFee"]

    assert late_fee == {"dayCount": 15, "fineCents": 2000, "interestCents": 500}


def test_late_payment_includes_the_late_fee(building, resident, charge_path):
    attempt = resident.post(f"{charge_path}/pay", {"method": "pix"})
    building.send_callback(attempt)

    charge = resident.get(charge_path)
    assert (attempt["amountCents"], charge["lateFeeCents"]) == (102_500, 2500)
    assert charge["refundedCents"] == 0


def test_waiver_removes_the_late_fee(manager, resident, charge_path):
    manager.post(f"{charge_path}/waiver", {"note": "Bank outage"})

    assert resident.post(f"{charge_path}/pay", {"method": "pix"})["amountCents"] == 100_000


def test_late_fee_waived_during_an_attempt_is_refunded(building, manager, resident, charge_path):
    attempt = resident.post(f"{charge_path}/pay", {"method": "pix"})
    manager.post(f"{charge_path}/waiver", {"note": "Bank outage"})

    building.send_callback(attempt)

    assert resident.get(charge_path)["refundedCents"] == 2500
