from datetime import UTC, datetime
from decimal import Decimal
from io import BytesIO

from hypothesis import given
from hypothesis import strategies as st
from pypdf import PdfReader

from tests.support.building import Building
from tests.support.client import run_concurrently, sign_in
from varanda.billing.fee_runs import split_reserve
from varanda.condos.fractions import normalize_weights
from varanda.core.money import split_amount

FEE = {"referenceMonth": "2027-02", "dueDate": "2027-02-10", "totalCents": 10_000}


def build_units(count):
    return [{"number": str(number)} for number in range(1, count + 1)]


def preview_amounts(building, total_cents):
    body = {**FEE, "totalCents": total_cents}
    preview = building.manager.post(f"{building.path}/fee-runs/preview", body)
    return [charge["amountCents"] for charge in preview["charges"]]


@given(st.integers(1, 10**11), st.lists(st.integers(1, 500), min_size=1, max_size=200))
def test_split_sums_to_the_total(total_cents, areas):
    fractions = normalize_weights([Decimal(area) for area in areas])

    assert sum(split_amount(total_cents, fractions)) == total_cents


@given(st.lists(st.integers(1, 10**7), min_size=1, max_size=50), st.floats(0, 1))
def test_reserve_parts_sum_exactly_and_fit_their_charges(amounts, ratio):
    reserve_cents = int(sum(amounts) * ratio)

    parts = split_reserve(reserve_cents, amounts)

    assert sum(parts) == reserve_cents
    assert all(0 <= part <= amount for part, amount in zip(parts, amounts, strict=True))


def test_remainder_goes_to_the_first_unit(app):
    assert preview_amounts(Building(app, build_units(3)), 10_000) == [3334, 3333, 3333]


def test_total_too_small_for_the_units_is_refused(app):
    building = Building(app, build_units(300))
    body = {**FEE, "totalCents": 5000}

    error = building.manager.post(f"{building.path}/fee-runs/preview", body, expect=422)

    assert error["code"] == "total_too_small"


def test_fee_of_1100_imported_units_sums_to_the_cent(app):
    rows = "".join(f"T{n % 7};{n};{45 + n % 83},{n % 100:02}\n" for n in range(1100))
    preview = sign_in(app).upload("/unit-imports/preview", f"Torre;Apto;Área\n{rows}".encode())

    run = Building(app, preview["units"]).issue_fee(123_456_789)

    assert (run["chargeCount"], run["openCents"]) == (1100, 123_456_789)


def test_concurrent_runs_for_one_month_issue_once(building, manager):
    responses = run_concurrently(
        [lambda: manager.send("POST", f"{building.path}/fee-runs", FEE)] * 4
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]
    assert len(building.list_charges(manager)) == 4


def test_month_can_be_reissued_after_cancelling(building, manager):
    manager.post(f"/fee-runs/{building.issue_fee()['id']}/cancel", {"note": "Wrong total"})

    assert building.issue_fee(200_000)["openCents"] == 200_000


def test_draft_continues_from_the_latest_run(building, manager):
    building.issue_fee(reserveCents=5000)

    assert manager.get(f"{building.path}/fee-draft") == {
        "referenceMonth": "2027-03",
        "dueDate": "2027-03-10",
        "totalCents": 100_000,
        "reserveCents": 5000,
    }


def test_each_unit_is_notified_of_its_amount(building, resident, get_pushes):
    building.issue_fee()

    assert get_pushes(resident)[0]["body"] == "Unit A-101: R$250.00, due 10 Feb 2027."


def test_resident_sees_only_their_own_charges(building, resident, neighbor):
    building.issue_fee()

    [own] = building.list_charges(resident)

    assert own["unitLabel"] == "A-101"
    assert neighbor.get(f"/charges/{own['id']}", expect=404)["code"] == "not_found"


def test_concierge_sees_no_charges(building):
    building.issue_fee()

    assert building.list_charges(building.add_member("concierge")) == []


def test_charge_becomes_overdue_at_local_midnight(app, clock, run_jobs):
    building = Building(app, state="AC")
    building.issue_fee(due_date="2027-03-10")

    def get_status_at(hour, minute):
        clock.freeze(datetime(2027, 3, 11, hour, minute, tzinfo=UTC))
        run_jobs()
        return building.list_charges(building.manager)[0]["status"]

    assert (get_status_at(4, 30), get_status_at(5, 0)) == ("open", "overdue")


def test_receipt_states_the_amount_paid(building, resident):
    building.issue_fee()
    [charge] = building.list_charges(resident)
    building.pay_charge(resident, charge["id"])

    receipt = PdfReader(BytesIO(resident.get(f"/charges/{charge['id']}/receipt")))

    assert "R$250.00" in receipt.pages[0].extract_text()
