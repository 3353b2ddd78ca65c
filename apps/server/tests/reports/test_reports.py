from datetime import UTC, datetime
from io import BytesIO

from pypdf import PdfReader

from tests.support.client import run_concurrently


def test_publishing_notifies_members(books, resident, get_pushes):
    books.publish()

    assert len(get_pushes(resident)) == 1


def test_a_published_month_refuses_every_change(books, manager):
    path = f"/expenses/{books.record()['id']}"
    open_path = f"/expenses/{books.record(date='2027-01-05')['id']}"
    books.publish()
    income = {"description": "Rent", "amountCents": 100, "receivedOn": "2026-12-01"}

    errors = [
        books.record(expect=409),
        manager.put(path, books.build_expense(date="2027-01-05", reason="Move out"), expect=409),
        manager.put(open_path, books.build_expense(reason="Move in"), expect=409),
        manager.post(f"{path}/void", {"note": "Void"}, expect=409),
        books.post("other-income", income, expect=409),
        books.publish(expect=409),
    ]

    assert {error["code"] for error in errors} == {"month_closed"}


def test_the_current_month_cannot_be_closed(books):
    assert books.publish("2027-01", expect=409)["code"] == "month_not_ended"


def test_an_expense_racing_a_publication_is_either_in_it_or_refused(books, manager):
    body = books.build_expense(500)
    actions = [lambda: manager.send("POST", f"{books.path}/expenses", body)] * 5

    *responses, report = run_concurrently([*actions, books.publish])

    accepted_count = sum(response.status_code == 201 for response in responses)
    assert report["spending"]["totalCents"] == 500 * accepted_count


def test_reopening_is_audited_and_announced_and_unlocks_the_month(
    books, manager, resident, get_pushes
):
    report_id = books.publish()["publication"]["id"]
    manager.post(f"/monthly-reports/{report_id}/reopen", {"note": "Late invoice"})
    books.record(700)

    report = resident.get(f"{books.path}/monthly-report", month="2026-12")

    assert (report["publication"], report["reopenReason"]) == (None, "Late invoice")
    assert len(get_pushes(resident)) == 2
    assert "Reopened December 2026: Late invoice" in [
        entry["summary"] for entry in books.get("audit-entries")["items"]
    ]
    assert books.publish()["spending"]["totalCents"] == 700


def test_the_report_shows_the_overdue_total_and_names_no_unit(
    building, books, resident, clock, run_jobs
):
    building.issue_fee(100_000)
    clock.freeze(datetime(2027, 2, 12, 12, tzinfo=UTC))
    run_jobs()
    books.publish("2027-01")

    report = resident.get(f"{books.path}/monthly-report", month="2027-01")

    assert report["overdueCents"] == 100_000
    assert "A-10" not in str(report)


def test_the_pdf_has_every_section_and_keeps_markup_as_text(books, resident):
    books.record(123_456, description="**Portão** <b>")
    books.publish()

    content = resident.get(f"{books.path}/monthly-report.pdf", month="2026-12")

    text = "".join(page.extract_text() for page in PdfReader(BytesIO(content)).pages)
    for expected in (
        "Overdue total",
        "Expenses by month",
        "Reserve fund",
        "Budget against actual",
        "**Portão** <b>",
        "R$1,234.56",
    ):
        assert expected in text
