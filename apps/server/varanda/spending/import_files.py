"""Turns a CSV, XLSX or OFX file into expense rows. Uses no database."""

from collections.abc import Callable
from dataclasses import dataclass, field

from varanda.billing.models import Fund
from varanda.core.search import fold_text
from varanda.imports.grids import ZIP_SIGNATURE, Cell, decode_text, read_workbook, split_text
from varanda.imports.ofx import is_ofx, read_debits
from varanda.imports.problems import CellError, ImportProblem, ProblemCode
from varanda.imports.tables import Table, TableRow, find_table
from varanda.imports.values import parse_cents, parse_date, parse_text
from varanda.spending.categorizing import guess_category
from varanda.spending.schemas import MAX_DESCRIPTION_LENGTH, MAX_SUPPLIER_LENGTH, ImportedExpense

COLUMNS = {
    "date": (
        *("data de pagamento", "data do pagamento", "data pagamento", "pago em", "data", "date"),
        *("dt", "dia", "data de vencimento", "vencimento"),
    ),
    "description": ("descricao", "historico", "description", "despesa", "lancamento", "memo"),
    "supplier": ("fornecedor", "favorecido", "credor", "beneficiario", "supplier", "payee"),
    "category": ("categoria", "category", "plano de contas", "classificacao", "grupo", "conta"),
    "fund": ("fundo", "fund"),
    "amount": ("valor pago", "valor", "amount", "valor total", "debito", "saida", "total", "value"),
}
REQUIRED_KEYS = ("date", "description", "amount")


@dataclass
class ParsedFile:
    expenses: list[ImportedExpense] = field(default_factory=list)
    # Indexes of the expenses whose category the file does not state.
    uncategorized_indexes: list[int] = field(default_factory=list)
    problems: list[ImportProblem] = field(default_factory=list)


def build_text_parser(max_length: int) -> Callable[[Cell], str]:
    def parse_bounded_text(cell: Cell) -> str:
        text = parse_text(cell).replace("\x00", "")
        if len(text) > max_length:
            raise CellError(ProblemCode.TOO_LONG)
        return text

    return parse_bounded_text


def read_amounts(table: Table, *, ignores_sign: bool) -> list[int | None]:
    """Amounts may all be negative, as in a bank export. Among positives, one is an error."""
    amounts = [table.parse_cell(row, "amount", parse_cents) for row in table.rows]
    allows_negative = ignores_sign or not any(cents and cents > 0 for cents in amounts)
    for row, cents in zip(table.rows, amounts, strict=True):
        if cents is not None and (cents == 0 or (cents < 0 and not allows_negative)):
            table.add_problem(ProblemCode.NOT_POSITIVE, row, "amount")
    return [cents and abs(cents) for cents in amounts]


def read_expense(
    table: Table, row: TableRow, index: int, cents: int | None
) -> ImportedExpense | None:
    day = table.parse_cell(row, "date", parse_date)
    description = table.parse_cell(row, "description", build_text_parser(MAX_DESCRIPTION_LENGTH))
    parse_supplier = build_text_parser(MAX_SUPPLIER_LENGTH)
    supplier = table.parse_cell(row, "supplier", parse_supplier, is_required=False)
    if description == "":
        table.add_problem(ProblemCode.MISSING_VALUE, row, "description")
    if not (day and description and cents):
        return None
    is_reserve = "reserv" in fold_text(str(row.cells.get("fund", "")))
    return ImportedExpense(
        index=index,
        date=day,
        amount_cents=cents,
        description=description,
        supplier=supplier or "",
        fund=Fund.RESERVE if is_reserve else Fund.ORDINARY,
    )


def read_table(table: Table, *, ignores_sign: bool = False) -> ParsedFile:
    parsed = ParsedFile()
    amounts = read_amounts(table, ignores_sign=ignores_sign)
    for index, (row, cents) in enumerate(zip(table.rows, amounts, strict=True)):
        if expense := read_expense(table, row, index, cents):
            stated = guess_category(str(row.cells.get("category", "")))
            guessed = stated or guess_category(f"{expense.description} {expense.supplier}")
            expense.category = guessed or expense.category
            parsed.expenses.append(expense)
            if stated is None:
                parsed.uncategorized_indexes.append(index)
    if table.problems:
        return ParsedFile(problems=sorted(table.problems, key=lambda problem: problem.row or 0))
    return parsed


def parse_file(content: bytes) -> ParsedFile:
    if content.startswith(ZIP_SIGNATURE):
        grids = read_workbook(content)
    elif is_ofx(text := decode_text(content)):
        return read_table(read_debits(text), ignores_sign=True)
    else:
        grids = split_text(text)
    table = find_table(grids, COLUMNS, REQUIRED_KEYS)
    if table is None:
        problem = ImportProblem(
            code=ProblemCode.MISSING_COLUMNS,
            message="No header row has date, description and amount columns",
            value="Data, Descrição, Valor",
        )
        return ParsedFile(problems=[problem])
    if not table.rows:
        problem = ImportProblem(code=ProblemCode.NO_ROWS, message="The table has no expense rows")
        return ParsedFile(problems=[problem])
    return read_table(table)
