from uuid import UUID

from varanda.core.database import commit
from varanda.identity.access import load_member
from varanda.identity.tokens import decode_token
from varanda.savings.service import record_purchase_saving
from varanda.spending.models import ExpenseCategory

LED = {"title": "LED lights", "category": "energy"}


def start_initiative(books, first_month="2026-10", expect=201, **details):
    body = {**LED, "baselineCents": 100_000, "firstMonth": first_month, **details}
    return books.post("initiatives", body, expect=expect)


def test_only_ended_months_with_bills_are_measured(books):
    books.record_months([80_000, 70_000], "energy")
    books.record(1_000, "2027-01-05", "energy")

    initiative = start_initiative(books)

    assert [month["month"] for month in initiative["months"]] == ["2026-11", "2026-12"]
    assert initiative["savedCents"] == 50_000


def test_a_saving_can_be_negative(books):
    books.record_months([130_000], "energy")
    start_initiative(books)

    assert books.get("savings")["savedCents"] == -30_000


def test_overlapping_initiatives_never_count_a_bill_twice(books):
    books.record_months([90_000] * 3, "energy")
    start_initiative(books, "2026-10")
    start_initiative(books, "2026-12")

    assert books.get("savings")["savedCents"] == 30_000


def test_the_suggested_baseline_averages_the_months_before(books):
    books.record_months([90_000, 110_000, 5_000], "energy")

    suggestion = books.get("suggested-baseline", category="energy", firstMonth="2026-12")

    assert suggestion == {"averageCents": 100_000, "monthCount": 2}


def test_supporting_an_idea_twice_counts_once(books, resident, neighbor):
    idea = resident.post(f"{books.path}/saving-ideas", LED)
    for _ in range(2):
        neighbor.put(f"/saving-ideas/{idea['id']}/support", {"isSupported": True})

    assert books.get("saving-ideas")["items"][0]["supportCount"] == 2


def test_an_idea_is_adopted_once_and_links_to_its_initiative(books, resident):
    idea = resident.post(f"{books.path}/saving-ideas", LED)
    initiative = start_initiative(books, ideaId=idea["id"])

    assert books.get("saving-ideas")["items"][0]["initiativeId"] == initiative["id"]
    assert start_initiative(books, ideaId=idea["id"], expect=409)["code"] == "idea_decided"


def test_a_purchase_saving_follows_the_current_amount_of_its_expense(app, building, books, manager):
    expense_id = books.record(70_000)["id"]
    with app.test_request_context():
        member = load_member(decode_token(manager.token), UUID(building.id))
        record_purchase_saving(
            member,
            title="Gas",
            category=ExpenseCategory.GAS,
            expense_id=UUID(expense_id),
            baseline_cents=100_000,
            building_count=6,
        )
        commit()
    manager.put(f"/expenses/{expense_id}", books.build_expense(75_000, reason="Freight"))

    assert books.get("savings")["savedCents"] == 25_000
