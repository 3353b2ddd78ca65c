import pytest

from tests.support.office import build_run


def test_dashboard_shows_each_condos_figures(office, building, books, resident, run_jobs):
    office.link(building)
    building.issue_fee(100_000, "2027-01", "2027-01-05")
    building.pay_charge(resident, building.list_charges(resident)[0]["id"])
    books.record(30_000, "2027-01-04")
    books.record(99_000, "2026-12-31")
    request = {"category": "other", "text": "Lamp", "location": "Garage"}
    resident.post(f"{building.path}/requests", request)
    run_jobs()

    [condo] = office.get("dashboard")["condos"]

    assert (condo["billedCents"], condo["collectedCents"]) == (100_000, 25_000)
    assert (condo["overdueCents"], condo["balanceCents"]) == (75_000, -5000)
    assert condo["openRequestCount"] == 1


def test_totals_add_up_the_condos(office):
    condo_ids = [office.create_condo() for _ in range(3)]
    office.issue_fees(*map(build_run, condo_ids[:2]))

    totals = office.get("dashboard")["totals"]

    assert (totals["unitCount"], totals["billedCents"], totals["feeDueCount"]) == (12, 200_000, 1)


@pytest.mark.parametrize("resource", ["dashboard", "fee-drafts", "report-drafts", "costs"])
def test_statement_count_does_not_grow_with_condos(office, count_statements, resource):
    office.create_condo()
    expected = count_statements(lambda: office.get(resource))
    for _ in range(4):
        office.create_condo()
    assert count_statements(lambda: office.get(resource)) == expected


def test_export_keeps_a_name_from_becoming_a_formula(office):
    office.create_condo("=SUM(A1)")
    rows = office.get("dashboard.csv").decode("utf-8-sig").splitlines()
    assert rows[1] == "'=SUM(A1),Santos,4,0,0,0.00,0.00,0.00,0.00,Yes,No"


def test_costs_are_compared_per_unit(office, building, books):
    office.link(building)
    books.record(40_000, category="water")
    small_id = office.create_condo(units=[{"number": "1"}])
    office.owner.post(f"/condos/{small_id}/expenses", books.build_expense(20_000, category="water"))

    _, water = office.get("costs")["items"]

    assert [condo["costCents"] for condo in water["condos"]] == [20_000, 10_000]
    assert water["medianCents"] == 15_000
