from datetime import UTC, datetime
from io import BytesIO

import pytest
from pypdf import PdfReader

DEBTS = """Inadimplência;;;
Unidade;Vencimento;Histórico;Valor (R$)
A-101;10/09/2026;=Taxa setembro;R$ 1.000,00
a 101;10/12/26;Multa;50
A-101;10/12/26;Multa;50
B/102;05/01/2027;;200,5
Total;;;1.300,50
"""


@pytest.fixture
def preview_debts(building, manager):
    path = f"{building.path}/debt-imports/preview"
    return lambda text=DEBTS: manager.upload(path, text.encode("cp1252"))


@pytest.fixture
def import_debts(building, manager, preview_debts):
    path = f"{building.path}/debt-imports"

    def import_debts(text=DEBTS):
        return manager.post(path, {"importId": preview_debts(text)["importId"]})["importedCount"]

    return import_debts


@pytest.fixture
def unit_path(building):
    return f"/units/{building.unit_ids['A-101']}"


def read_pdf(content):
    return " ".join(PdfReader(BytesIO(content)).pages[0].extract_text().split())


def test_identical_rows_are_two_debts_and_a_second_import_adds_none(import_debts):
    assert (import_debts(), import_debts()) == (4, 0)


def test_unknown_unit_is_named(preview_debts):
    [problem] = preview_debts(DEBTS.replace("B/102", "Z-9"))["errors"]

    assert (problem["code"], problem["row"], problem["value"]) == ("unknown_unit", 6, "Z-9")


def test_overdue_total_is_banded_by_age(building, manager, import_debts):
    import_debts()

    summary = manager.get(f"{building.path}/overdue-summary")

    assert [band["amountCents"] for band in summary["bands"]] == [20_050, 10_000, 0, 100_000]
    assert (summary["totalCents"], summary["unitCount"]) == (130_050, 2)


def test_oldest_debt_is_listed_first(building, manager, import_debts):
    import_debts()

    first_page = manager.get(f"{building.path}/overdue-units", limit=1)
    second_page = manager.get(f"{building.path}/overdue-units", cursor=first_page["nextCursor"])

    units = first_page["items"] + second_page["items"]
    assert [(unit["label"], unit["dayCount"]) for unit in units] == [("A-101", 122), ("B-102", 5)]


def test_unit_is_reminded_at_most_once_a_day(manager, resident, unit_path, import_debts):
    import_debts()
    manager.post(f"{unit_path}/reminders")

    assert manager.post(f"{unit_path}/reminders", expect=409)["code"] == "unit_reminded_today"
    assert resident.get("/notifications/unread") == {"count": 1}


def test_payer_is_reminded_once_before_and_once_after_the_due_date(
    building, resident, clock, get_pushes
):
    building.issue_fee(due_date="2027-02-10")

    for day in (6, 7, 8, 11, 17, 18):
        clock.freeze(datetime(2027, 2, day, 15, tzinfo=UTC))
        pushes = get_pushes(resident)

    assert [push["title"] for push in pushes[1:]] == [
        "Due soon",
        "Charge overdue",
        "Reminder: a charge is overdue",
    ]


def test_manager_is_reminded_once_of_the_next_fee(building, manager, clock, run_jobs, get_pushes):
    building.issue_fee(due_date="2027-02-10")
    clock.freeze(datetime(2027, 2, 28, 15, tzinfo=UTC))
    run_jobs()

    assert [push["title"] for push in get_pushes(manager)] == [
        "Time to issue the fee for March 2027"
    ]


def test_statement_csv_keeps_a_formula_as_text(resident, unit_path, import_debts):
    import_debts()

    lines = resident.get(f"{unit_path}/statement.csv").decode("utf-8-sig").splitlines()

    assert lines[1] == "2026-09-10,'=Taxa setembro,Overdue,1000.00,0.00"


def test_statement_pdf_totals_what_is_unpaid(resident, unit_path, import_debts):
    import_debts()

    assert "Total unpaid R$1,100.00" in read_pdf(resident.get(f"{unit_path}/statement.pdf"))


def test_neighbor_cannot_read_the_statement(neighbor, unit_path):
    assert neighbor.get(f"{unit_path}/statement.csv", expect=404)["code"] == "not_found"


def test_owner_without_debt_gets_a_certificate(resident, unit_path):
    assert "A-101 has no overdue" in read_pdf(resident.get(f"{unit_path}/certificate.pdf"))


def test_unit_in_debt_gets_no_certificate(manager, unit_path, import_debts):
    import_debts()

    error = manager.get(f"{unit_path}/certificate.pdf", expect=409)

    assert error["code"] == "certificate_unavailable"


def test_move_out_removes_the_tenants_and_leaves_the_debt(
    building, manager, unit_path, import_debts
):
    building.add_resident("A-101", name="Olga Dias")
    building.add_resident("A-101", "tenant")
    import_debts()

    manager.post(f"{unit_path}/move-out", {"occupancy": "tenant"})

    [unit] = manager.get(f"{building.path}/unit-directory", search="olga")["items"]
    assert (unit["ownerNames"], unit["tenantNames"]) == (["Olga Dias"], [])
    assert unit["overdueCents"] == 110_000


def test_file_at_the_row_limit_is_imported_whole(import_debts):
    assert import_debts("Unidade;Vencimento;Valor\n" + "A-101;10/12/2026;50\n" * 20_000) == 20_000


def test_debt_preview_cannot_be_applied_as_expenses(building, manager, preview_debts):
    body = {"importId": preview_debts()["importId"]}

    error = manager.post(f"{building.path}/expense-imports", body, expect=404)

    assert error["code"] == "import_expired"
