import pytest

from tests.support.building import Building
from tests.support.client import run_concurrently


def test_a_resident_sees_a_recorded_expense_with_its_receipt(books, manager, resident):
    file_id = manager.upload_photo()
    books.record(25_000, receiptFileIds=[file_id])

    [line] = resident.get(f"{books.path}/expenses")["items"]

    assert line["amountCents"] == 25_000
    assert [file["id"] for file in resident.get(f"/expenses/{line['id']}")["receipts"]] == [file_id]


def test_a_restricted_receipt_is_hidden_from_residents_with_its_reason(books, manager, resident):
    expense = books.record(receiptFileIds=[manager.upload_photo()], receiptRestriction="Payslip")

    seen = resident.get(f"/expenses/{expense['id']}")

    assert (seen["receipts"], seen["receiptRestriction"], seen["amountCents"]) == (
        [],
        "Payslip",
        10_000,
    )
    assert len(expense["receipts"]) == 1


def test_another_users_file_cannot_be_a_receipt(books, resident):
    assert (
        books.record(receiptFileIds=[resident.upload_photo()], expect=422)["code"]
        == "file_unreadable"
    )


@pytest.mark.parametrize(
    "change",
    [
        {"cents": 0},
        {"cents": 1.5},
        {"cents": 10**15},
        {"date": "0001-01-01"},
        {"description": " "},
        {"category": "x"},
    ],
)
def test_an_invalid_expense_is_refused(books, change):
    assert books.record(expect=422, **change)["code"] == "invalid_input"


def test_an_edit_keeps_the_earlier_values_author_and_reason(books, manager, resident):
    path = f"/expenses/{books.record(10_000)['id']}"
    manager.put(path, books.build_expense(12_000, reason="Typo"))

    [revision] = resident.get(path)["revisions"]

    assert (revision["before"]["amountCents"], revision["after"]["amountCents"]) == (10_000, 12_000)
    assert (revision["reason"], revision["author"]["id"]) == ("Typo", str(manager.user_id))


def test_moving_an_expense_updates_both_months(books, manager):
    expense = books.record(10_000, "2026-10-31")
    manager.put(
        f"/expenses/{expense['id']}", books.build_expense(10_000, "2026-12-01", reason="Date")
    )

    assert [bar["totalCents"] for bar in books.get_summary()["bars"]] == [0, 0, 0, 0, 10_000, 0]


def test_a_void_expense_stays_listed_and_leaves_the_totals(books, manager):
    books.record(700)
    manager.post(f"/expenses/{books.record(10_000)['id']}/void", {"note": "Duplicate"})

    assert len(books.get("expenses")["items"]) == 2
    assert books.get_summary()["totalCents"] == books.get("expense-total")["amountCents"] == 700


def test_simultaneous_expenses_are_all_counted(books):
    run_concurrently([lambda: books.record(100)] * 8)

    assert books.get_summary()["totalCents"] == 800


def test_search_ignores_accents_and_treats_wildcards_as_text(books):
    books.record(description="Manutenção do portão")

    assert len(books.get("expenses", search="PORTAO")["items"]) == 1
    assert books.get("expenses", search="%")["items"] == []


def test_pages_neither_repeat_nor_skip_expenses_of_one_day(books):
    expected_ids = {books.record()["id"] for _ in range(5)}

    first = books.get("expenses", limit=3)
    second = books.get("expenses", limit=3, cursor=first["nextCursor"])

    assert sorted(item["id"] for item in first["items"] + second["items"]) == sorted(expected_ids)


def test_the_suggestion_has_the_category_of_the_suppliers_last_expense(app, books):
    books.record(date="2026-11-10", category="maintenance", supplier="Água Viva")
    books.record(date="2026-12-10", category="garden", supplier="AGUA VIVA")
    other = Building(app)
    other.manager.post(f"{other.path}/expenses", books.build_expense(supplier="Água Boa"))

    assert [s["category"] for s in books.get("supplier-suggestions", search="agua")["items"]] == [
        "garden"
    ]


def test_an_answer_is_public_and_notifies_the_asker(books, manager, resident, neighbor, get_pushes):
    path = f"/expenses/{books.record()['id']}"
    [question] = resident.post(f"{path}/questions", {"note": "Which pump?"})["questions"]
    manager.post(f"/expense-questions/{question['id']}/answer", {"note": "Block A"})

    assert neighbor.get(path)["questions"][0]["answer"] == "Block A"
    assert len(get_pushes(resident)) == 1


def test_a_recurring_expense_becomes_a_draft_that_is_not_counted(books):
    books.record(5_000, "2026-12-08", isRecurring=True)

    assert [draft["date"] for draft in books.get("expense-drafts")["items"]] == ["2027-01-08"]
    assert books.get_summary(month="2027-01")["totalCents"] == 0


def test_a_draft_confirmed_twice_at_once_is_recorded_once(books, manager):
    path = f"/expense-drafts/{books.record(isRecurring=True)['id']}/confirm"
    body = books.build_expense(5_100, "2027-01-10", isRecurring=True)

    responses = run_concurrently([lambda: manager.send("POST", path, body)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert books.get("expense-drafts")["items"] == []


def test_skipping_a_draft_moves_it_to_the_next_month(books, manager):
    expense = books.record(date="2026-11-08", isRecurring=True)
    manager.post(f"/expense-drafts/{expense['id']}/skip", {"date": "2026-12-08"})

    assert [draft["date"] for draft in books.get("expense-drafts")["items"]] == ["2027-01-08"]
