from datetime import date
from io import BytesIO

import pytest
from openpyxl import Workbook

from tests.support.books import Books
from tests.support.building import Building
from tests.support.client import run_concurrently

LEDGER = """Gastos de novembro;;;;
Data;Histórico;Fornecedor;Categoria;Valor (R$)
03/11/2026;Revisão do portão;Portões Sul;MANUTENÇÃO;R$ 2.150,00
04/11/26;Conta de água;;água e esgoto;9.100,5
06/11/2026;Faxina;;;150
06/11/2026;Faxina;;;150
09/11/2026;=Apólice;;Seguro;1.000
;;;;
;TOTAL;;;12.550,50
"""
AMOUNTS = [215_000, 910_050, 15_000, 15_000, 100_000]


def build_ofx(*transactions):
    rows = "".join(
        f"<STMTTRN>\n<TRNTYPE>OTHER\n<DTPOSTED>{day}\n<TRNAMT>{amount}\n<FITID>0\n<MEMO>{memo}\n</STMTTRN>\n"
        for day, amount, memo in transactions
    )
    return (
        f"\nOFXHEADER:100\n\n<OFX>\n<DTSERVER>00000000\n<BANKTRANLIST>\n{rows}</BANKTRANLIST></OFX>"
    )


def list_values(preview, name="amountCents"):
    assert preview["errors"] == []
    return [row[name] for row in preview["expenses"]]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("separator", [";", "\t"])
def test_a_ledger_reads_the_same_in_any_encoding_and_separator(books, encoding, separator):
    preview = books.preview(LEDGER.replace(";", separator).encode(encoding))

    assert list_values(preview) == AMOUNTS
    assert list_values(preview, "category") == [
        "maintenance",
        "water",
        "cleaning",
        "cleaning",
        "insurance",
    ]


def test_a_workbook_keeps_its_typed_dates_and_numbers(books):
    workbook, output = Workbook(), BytesIO()
    workbook.active.append(["Valor", "Descrição", "Data"])
    workbook.active.append([1234.56, "Bomba", date(2026, 11, 3)])
    workbook.save(output)

    [row] = books.preview(output.getvalue())["expenses"]

    assert (row["date"], row["amountCents"]) == ("2026-11-03", 123_456)


@pytest.mark.parametrize(
    ("line", "code", "column"),
    [
        ("03/11/2026;Bomba;1,234", "ambiguous_number", "Valor"),
        ("03/11/2026;Bomba;-5", "not_positive", "Valor"),
        ("11/31/2026;Bomba;10", "invalid_date", "Data"),
        ("03/11/2026;;10", "missing_value", "Descrição"),
    ],
)
def test_a_bad_cell_is_named_and_nothing_can_be_imported(books, line, code, column):
    preview = books.preview(f"Data;Descrição;Valor\n01/11/2026;Tinta;10\n{line}")

    assert [(e["code"], e["row"], e["column"]) for e in preview["errors"]] == [(code, 3, column)]
    assert preview["importId"] is None


def test_ofx_debits_are_read_and_credits_and_balances_skipped(books):
    statement = build_ofx(
        ("20261103235900[-03:EST]", "-530,86", "TARIFA"),
        ("20261104", "-77.7", "P&amp;B TINTAS"),
        ("20261104", "99.99", "RENDIMENTO"),
        ("00000000", "-900.00", "SALDO ANTERIOR"),
        ("20261105", " . ", "SALDO DIA"),
    )

    preview = books.preview(statement)

    assert list_values(preview) == [53_086, 7_770]
    assert list_values(preview, "date") == ["2026-11-03", "2026-11-04"]
    assert list_values(preview, "description") == ["TARIFA", "P&B TINTAS"]


def test_an_ofx_debit_with_an_all_zero_date_is_reported(books):
    assert (
        books.preview(build_ofx(("00000000", "-1.00", "PIX")))["errors"][0]["code"]
        == "invalid_date"
    )


def test_a_truncated_statement_is_refused(books, manager):
    content = build_ofx(("20261104", "-1.00", "PIX"))[:-10].encode()

    error = manager.upload(f"{books.path}/expense-imports/preview", content, expect=422)

    assert error["code"] == "statement_truncated"


def test_identical_rows_are_two_expenses_and_a_second_import_adds_none(books):
    assert books.apply(books.preview(LEDGER))["expenseCount"] == 5
    assert books.apply(books.preview(LEDGER))["expenseCount"] == 0
    assert books.get_summary(month="2026-11")["totalCents"] == sum(AMOUNTS)


def test_simultaneous_imports_of_one_file_add_it_once(books):
    preview = books.preview(LEDGER)

    results = run_concurrently([lambda: books.apply(preview)] * 3)

    assert sorted(result["expenseCount"] for result in results) == [0, 0, 5]


def test_an_edited_expense_is_still_recognized(books, manager):
    books.apply(books.preview(LEDGER))
    expense = books.get("expenses")["items"][0]
    manager.put(f"/expenses/{expense['id']}", books.build_expense(reason="Fix"))

    assert all(list_values(books.preview(LEDGER), "isDuplicate"))


def test_a_bank_debit_that_matches_a_typed_expense_is_flagged(books):
    books.record(7_770, "2026-11-04")

    assert list_values(books.preview(build_ofx(("20261104", "-77.70", "PIX"))), "isSimilar") == [
        True
    ]


def test_corrections_and_skipped_rows_are_applied(books):
    books.apply(
        books.preview(LEDGER),
        corrections=[{"index": 0, "category": "works"}],
        skippedIndexes=[1, 2, 3, 4],
    )

    assert [item["category"] for item in books.get("expenses")["items"]] == ["works"]


def test_a_row_in_a_published_month_refuses_the_whole_import(books):
    books.publish("2026-11")

    error = books.apply(books.preview(LEDGER + "01/12/2026;Tinta;;;10"), expect=409)

    assert error["code"] == "month_closed"
    assert books.get("expenses")["items"] == []


def test_another_condos_preview_cannot_be_applied(app, books):
    assert books.apply(Books(Building(app)).preview(LEDGER), expect=404)["code"] == "import_expired"


def test_an_export_keeps_formulas_as_text_and_imports_as_duplicates(books):
    books.apply(books.preview(LEDGER))

    exported = books.get("expenses.csv")

    assert ",'=Apólice," in exported.decode()
    assert list_values(books.preview(exported), "isDuplicate") == [True] * 5


def test_imported_expenses_are_found_by_description_or_supplier(books):
    books.apply(books.preview(LEDGER))

    for search in ("REVISAO", "portoes sul"):
        assert books.get("expense-total", search=search)["amountCents"] == AMOUNTS[0]


def test_notes_beside_blank_and_total_rows_are_ignored(books):
    content = "".join(f"{line};Obs\n" for line in LEDGER.splitlines())

    assert list_values(books.preview(content)) == AMOUNTS
