from datetime import date
from itertools import pairwise

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.books import Books
from tests.support.building import Building
from varanda.spending.budgets import get_monthly_budget
from varanda.spending.models import ExpenseCategory

MONTHS = ["2026-10", "2026-11", "2026-12", "2027-01"]
ENTRIES = st.lists(
    st.tuples(
        st.integers(1, 99_999_999_999),
        st.dates(date(2026, 10, 1), date(2027, 1, 31)).map(str),
        st.sampled_from(ExpenseCategory),
        st.sampled_from(["ordinary", "reserve"]),
    ),
    max_size=6,
)
# Each example creates its own condo, so the examples can share the `app` fixture.
with_database = settings(
    max_examples=10, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)


def record_entries(app, entries):
    books = Books(Building(app))
    for cents, day, category, fund in entries:
        books.record(cents, day, category, fund=fund)
    return books


@with_database
@given(expenses=ENTRIES)
def test_categories_sum_to_the_total_of_the_recorded_expenses(app, expenses):
    books = record_entries(app, expenses)

    for month, period, prefix in (("2026-12", "month", "2026-12"), ("2026-12", "year", "2026")):
        summary = books.get_summary(month=month, period=period)
        expected = sum(cents for cents, day, *_ in expenses if day.startswith(prefix))
        assert sum(line["amountCents"] for line in summary["categories"]) == expected
        assert summary["totalCents"] == expected


@with_database
@given(expenses=ENTRIES, income=ENTRIES, opening_cents=st.integers(-(10**9), 10**9))
def test_balances_carry_over_from_month_to_month(app, expenses, income, opening_cents):
    books = record_entries(app, expenses)
    books.manager.put(
        f"{books.path}/opening-balances", {"ordinaryCents": opening_cents, "reserveCents": 0}
    )
    for cents, day, _, fund in income:
        books.post(
            "other-income",
            {"description": "Rent", "amountCents": cents, "receivedOn": day, "fund": fund},
        )

    months = [books.get("funds", month=month)["funds"] for month in MONTHS]

    for earlier, later in pairwise(months):
        assert [fund["closingCents"] for fund in earlier] == [
            fund["openingCents"] for fund in later
        ]
    expected = opening_cents + sum(row[0] for row in income) - sum(row[0] for row in expenses)
    assert sum(fund["closingCents"] for fund in months[-1]) == expected


@given(st.integers(0, 10**11))
def test_monthly_budgets_sum_to_the_annual_budget(annual_cents):
    assert (
        sum(get_monthly_budget(annual_cents, date(2027, m, 1)) for m in range(1, 13))
        == annual_cents
    )


def test_the_default_month_is_the_last_complete_one(books):
    books.record(date="2026-12-10")
    books.record(date="2027-01-05")

    assert books.get_summary()["month"] == "2026-12"


def test_a_first_expense_makes_the_current_month_the_default(books):
    books.record(date="2027-01-05")

    summary = books.get_summary()

    assert (summary["month"], summary["isInProgress"]) == ("2027-01", True)


def test_a_month_is_compared_with_the_month_and_the_year_before(books):
    for cents, day in ((300, "2025-12-01"), (200, "2026-11-30"), (100, "2026-12-31")):
        books.record(cents, day)

    summary = books.get_summary(month="2026-12")

    assert (summary["totalCents"], summary["previousCents"], summary["yearAgoCents"]) == (
        100,
        200,
        300,
    )


def test_the_summary_reports_the_amount_that_has_receipts(books, manager):
    books.record(300, receiptFileIds=[manager.upload_photo()])
    books.record(100)

    assert books.get_summary()["receiptedCents"] == 300


def test_the_summary_runs_authorization_context_and_one_aggregation(books, count_statements):
    books.record_months([100] * 6)

    assert count_statements(books.get_summary) == 3


def test_a_share_is_the_fraction_of_the_members_unit(app):
    units = [{"number": "1", "fraction": "0.7"}, {"number": "2", "fraction": "0.3"}]
    building = Building(app, units)

    assert building.add_resident("2").get(f"{building.path}/my-share")["fraction"] == "0.3"
    assert building.manager.get(f"{building.path}/my-share")["fraction"] == "0.5"


def test_a_paid_fee_is_income_of_both_funds(building, books, resident):
    building.issue_fee(100_000, reserveCents=10_000)
    building.pay_charge(resident, building.list_charges(resident)[0]["id"])

    assert [fund["incomeCents"] for fund in books.get("funds", month="2027-01")["funds"]] == [
        22_500,
        2_500,
    ]


def test_the_budget_is_suggested_from_last_year_scaled_to_twelve_months(books):
    books.record_months([1_000, 2_000, 3_000], "staff")

    assert books.get("budget", year=2027)["lines"][0]["suggestedCents"] == 24_000


def test_the_breakdown_groups_spellings_of_a_supplier_and_lists_consumption(books):
    books.record(100, category="water", supplier="Águas SA", consumption=7)
    books.record(200, category="water", supplier="aguas sa", consumption=8)

    breakdown = books.get(
        "spending-breakdown", category="water", fromMonth="2026-12", toMonth="2026-12"
    )

    assert [line["amountCents"] for line in breakdown["suppliers"]] == [300]
    assert breakdown["meteredMonths"] == [
        {"month": "2026-12", "consumption": 15, "amountCents": 300}
    ]
