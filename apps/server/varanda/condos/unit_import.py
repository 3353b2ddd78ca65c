"""Builds a validated unit list from a file, pasted text or typed rows."""

import re
from collections.abc import Iterable, Sequence
from decimal import Decimal
from typing import Any
from uuid import UUID

from natsort import natsort_keygen

from varanda.condos.fractions import (
    normalize_weights,
    parse_area,
    parse_fraction,
    scale_fraction_sum,
)
from varanda.condos.schemas import (
    MAX_UNIT_COUNT,
    MAX_UNIT_TEXT_LENGTH,
    FractionSource,
    UnitDraft,
    UnitInput,
    UnitPreview,
)
from varanda.core.search import fold_text
from varanda.imports.grids import Cell, Grid
from varanda.imports.problems import CellError, ImportProblem, ProblemCode
from varanda.imports.tables import Table, TableRow, extract_table, find_table
from varanda.imports.values import parse_text

COLUMNS = {
    "block": ("bloco", "torre", "block", "tower", "bloco torre", "bl", "edificio", "quadra", "ala"),
    "number": (
        *("unidade", "apto", "apartamento", "apt", "ap", "unit", "apartment", "casa", "sala"),
        *("lote", "unid", "no apto", "no da unidade", "numero da unidade", "unit number"),
        *("numero", "number", "no", "n", "num"),
    ),
    "fraction": (
        *("fracao ideal", "fracao", "fraction", "coeficiente", "percentual", "rateio", "share"),
        *("fracao ideal do terreno", "coeficiente de proporcionalidade", "porcentagem"),
    ),
    "area": ("area privativa", "area", "area total", "area util", "metragem"),
}
get_natural_key = natsort_keygen()


def parse_unit_text(cell: Cell) -> str:
    # Some exporters write the number 101 as 101.0.
    text = re.sub(r"^(\d+)[.,]0$", r"\1", parse_text(cell))
    if text.startswith("#") and text.endswith(("!", "?", "N/A", "N/D")):
        raise CellError(ProblemCode.MISSING_VALUE)  # A spreadsheet's error value.
    if len(text) > MAX_UNIT_TEXT_LENGTH:
        raise CellError(ProblemCode.TOO_LONG)
    return text


def get_sort_key(unit: UnitDraft) -> tuple[Any, ...]:
    block, number = fold_text(unit.block), fold_text(unit.number)
    return get_natural_key(block), block, get_natural_key(number), number


def build_file_problem(code: ProblemCode, message: str, value: str | None = None) -> UnitPreview:
    return UnitPreview(errors=[ImportProblem(code=code, message=message, value=value)])


def get_fraction_source(table: Table) -> FractionSource:
    for key, source in (("fraction", FractionSource.GIVEN), ("area", FractionSource.AREA)):
        if any(row.cells.get(key, "") != "" for row in table.rows):
            return source
    return FractionSource.EQUAL


def read_weight(table: Table, row: TableRow, source: FractionSource) -> Decimal | None:
    if source == FractionSource.GIVEN:
        return table.parse_cell(row, "fraction", parse_fraction)
    if source == FractionSource.AREA:
        return table.parse_cell(row, "area", parse_area)
    return Decimal(1)


def read_units(table: Table, source: FractionSource, ids: dict[int, UUID]) -> list[UnitDraft]:
    """Return the valid rows in natural order, with their weights not yet normalized."""
    units: dict[tuple[str, str], UnitDraft] = {}
    for row in table.rows:
        block = table.parse_cell(row, "block", parse_unit_text, is_required=False) or ""
        number = table.parse_cell(row, "number", parse_unit_text)
        weight = read_weight(table, row, source)
        if number is None or weight is None:
            continue
        key = (fold_text(block), fold_text(number))
        if key in units:
            table.add_problem(ProblemCode.DUPLICATE_UNIT, row, "number")
        units[key] = UnitDraft(id=ids.get(row.number), block=block, number=number, fraction=weight)
    return sorted(units.values(), key=get_sort_key)


def preview_table(table: Table, ids_by_row: dict[int, UUID]) -> UnitPreview:
    if not table.rows:
        return build_file_problem(ProblemCode.NO_ROWS, "The table has no unit rows")
    if len(table.rows) > MAX_UNIT_COUNT:
        message = f"The table has {len(table.rows)} units; max {MAX_UNIT_COUNT}"
        return build_file_problem(ProblemCode.TOO_MANY_UNITS, message, str(len(table.rows)))
    source = get_fraction_source(table)
    units = read_units(table, source, ids_by_row)
    if table.problems:
        return UnitPreview(errors=table.problems)

    weights = [unit.fraction for unit in units]
    original_sum = None
    if source == FractionSource.GIVEN:
        total = round(sum(weights, Decimal(0)), 12).normalize()
        original_sum = scale_fraction_sum(total)
        if original_sum is None:
            message = f"The fractions sum to {total:f}, which is not within 2% of 1 or 100"
            return build_file_problem(ProblemCode.FRACTION_SUM, message, f"{total:f}")
    for unit, fraction in zip(units, normalize_weights(weights), strict=True):
        unit.fraction = fraction
    return UnitPreview(
        units=units,
        fraction_source=source,
        original_sum=None if original_sum == 1 else original_sum,
    )


def preview_inputs(units: Sequence[UnitInput]) -> UnitPreview:
    rows = [
        TableRow(index, {"block": u.block, "number": u.number, "fraction": u.fraction or ""})
        for index, u in enumerate(units, start=1)
    ]
    ids_by_row = {index: unit.id for index, unit in enumerate(units, start=1) if unit.id}
    return preview_table(Table({}, rows), ids_by_row)


def preview_grids(grids: Iterable[Grid]) -> UnitPreview:
    table = find_table(grids, COLUMNS, required_keys=["number"])
    if table is None:
        message = "No header row has a unit column such as 'Unidade' or 'Apto'"
        return build_file_problem(ProblemCode.MISSING_COLUMNS, message, "Bloco, Unidade, Fração")
    return preview_table(table, {})


def split_headerless_line(line: str) -> list[Cell]:
    """Split `101`, `A-101`, `A 101`, `A;101;12,5%` or `101 0,125` into block, number, fraction."""
    if re.search(r"[;\t|]", line):
        parts = [part.strip() for part in re.split(r"[;\t|]", line.strip())]
    elif " " in line.strip():
        parts = [part.removesuffix(",") for part in line.split() if part != "-"]
    else:
        parts = line.strip().split(",", 2)
    has_fraction = len(parts) > 1 and re.fullmatch(r"\d*[.,/][\d.,]+%?|\d+%", parts[-1])
    fraction = parts.pop() if has_fraction else ""
    if len(parts) == 1:
        parts = parts[0].rsplit("-", 1)
    return [" ".join(parts[:-1]), parts[-1], fraction]


def preview_pasted_text(text: str, grids: Iterable[Grid]) -> UnitPreview:
    """Read `text` as a table with a header, or else as one unit per line."""
    table = find_table(grids, COLUMNS, required_keys=["number"])
    if table is None:
        lines = [
            split_headerless_line(line) if line.strip(" -") else [] for line in text.split("\n")
        ]
        table = extract_table(lines, -1, {"block": 0, "number": 1, "fraction": 2})
    return preview_table(table, {})
