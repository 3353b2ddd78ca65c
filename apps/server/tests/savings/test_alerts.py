from datetime import UTC, datetime

import pytest


@pytest.fixture
def receipt(manager):
    return {"receiptFileIds": [manager.upload_photo()]}


def test_steady_data_raises_no_alert(books, receipt):
    books.save_budget(2027, water=12_000_000)
    books.record_months(
        [1_000_000, 1_040_000, 970_000, 1_050_000, 990_000], "water", consumption=900, **receipt
    )
    books.record_months([300_000] * 5, "elevators", supplier="Vertical", **receipt)

    assert books.get("spending-alerts")["items"] == []


def test_the_thirteenth_salary_raises_no_alert(books, receipt, clock):
    clock.freeze(datetime(2026, 12, 28, tzinfo=UTC))
    books.save_budget(2026, staff=12 * 3_000_000)
    books.record_months([3_000_000] * 12, "staff", supplier="Payroll", **receipt)
    books.record(3_000_000, "2026-12-12", "staff", supplier="Payroll", **receipt)

    assert books.get("spending-alerts")["items"] == []


def test_a_category_well_above_its_history_is_reported_with_the_excess(books):
    books.record_months([100_000, 100_000, 100_000, 160_000])

    [alert] = books.list_alerts("above_history")

    assert (alert["observed"], alert["reference"], alert["costCents"]) == (160_000, 100_000, 60_000)


def test_a_peak_that_also_came_last_year_is_not_reported(books):
    books.record(155_000, "2025-12-10")
    books.record_months([100_000, 100_000, 100_000, 160_000])

    assert books.list_alerts("above_history") == []


def test_spending_ahead_of_the_budget_is_reported(books):
    books.record(150_000, "2027-01-05")
    books.save_budget(2027, maintenance=1_200_000)

    assert [alert["costCents"] for alert in books.list_alerts("over_budget")] == [50_000]


def test_a_duplicate_payment_shows_both_expenses_until_one_is_voided(books, manager):
    expected_ids = [
        books.record(90_000, day, supplier="Hidro")["id"] for day in ("2027-01-04", "2027-01-06")
    ]

    [alert] = books.list_alerts("duplicate_payment")
    expenses = manager.get(f"/spending-alerts/{alert['id']}")["expenses"]
    assert [expense["id"] for expense in expenses] == expected_ids

    manager.post(f"/expenses/{expected_ids[1]}/void", {"note": "Typed twice"})
    assert books.list_alerts("duplicate_payment") == []


@pytest.mark.parametrize(
    ("amounts", "alert_count"),
    [([100_000, 103_000, 106_000, 110_000], 1), ([100_000, 100_000, 110_000, 110_000], 0)],
)
def test_price_creep_takes_repeated_rises(books, amounts, alert_count):
    books.record_months(amounts, supplier="Verde")

    assert len(books.list_alerts("price_creep")) == alert_count


@pytest.mark.parametrize(
    ("consumption", "expected_kind"), [(150, "consumption_spike"), (100, "above_history")]
)
def test_consumption_tells_a_leak_from_a_tariff_rise(books, receipt, consumption, expected_kind):
    for month in (9, 10, 11):
        books.record(100_000, f"2026-{month:02}-10", "water", consumption=100, **receipt)
    books.record(150_000, "2026-12-10", "water", consumption=consumption, **receipt)

    assert [alert["kind"] for alert in books.get("spending-alerts")["items"]] == [expected_kind]


def test_a_missing_receipt_is_reported_after_seven_days(books, clock, run_jobs):
    books.record(60_000, "2027-01-08")
    assert books.list_alerts("missing_receipt") == []

    clock.freeze(datetime(2027, 1, 15, 12, tzinfo=UTC))
    run_jobs()

    assert [alert["costCents"] for alert in books.list_alerts("missing_receipt")] == [60_000]


def test_a_dismissed_alert_stays_dismissed_and_residents_see_the_note(
    books, manager, resident, run_jobs
):
    books.record(60_000)
    [alert] = books.list_alerts("missing_receipt")
    manager.post(
        f"/spending-alerts/{alert['id']}/resolve", {"status": "dismissed", "note": "Bank fee"}
    )
    run_jobs()

    [handled] = resident.get(f"{books.path}/spending-alerts", isOpen=False)["items"]

    assert handled["note"] == "Bank fee"
    assert books.list_alerts("missing_receipt") == []
