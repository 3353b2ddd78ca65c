"""Finds the table in a grid: its header, its columns by name, and its data rows."""

import re
from collections.abc import Callable, Collection, Iterable, Mapping
from dataclasses import dataclass, field
from typing import TypeVar

from varanda.core.search import fold_text
from varanda.imports.grids import MAX_ROW_COUNT, Cell, Grid, check_row_count
from varanda.imports.problems import CellError, ImportProblem, ProblemCode
from varanda.imports.values import parse_text

Value = TypeVar("Value")
# Column key -> accepted titles, in lower case and without accents, most specific first.
ColumnTitles = Mapping[str, tuple[str, ...]]

MAX_HEADER_ROW = 50
MAX_PROBLEM_COUNT = 100
TOTAL_LABEL = re.compile(r"((sub)?total|totais|soma)( geral| do \w+| bloco \w+| \w)?:?")


@dataclass(frozen=True)
class TableRow:
    number: int
    cells: dict[str, Cell]


@dataclass
class Table:
    # Column key -> title as written in the file.
    titles: dict[str, str]
    rows: list[TableRow] = field(default_factory=list)
    problems: list[ImportProblem] = field(default_factory=list)

    def add_problem(self, code: ProblemCode, row: TableRow, key: str) -> None:
        if len(self.problems) < MAX_PROBLEM_COUNT:
            column, value = self.titles.get(key, key), parse_text(row.cells.get(key, ""))[:80]
            message = f"row {row.number}, column {column!r}, value {value!r}: {code}"
            self.problems.append(
                ImportProblem(
                    code=code, message=message, row=row.number, column=column, value=value
                )
            )

    def parse_cell(
        self, row: TableRow, key: str, parse: Callable[[Cell], Value], *, is_required: bool = True
    ) -> Value | None:
        """Return the parsed cell, or None if it is empty or a problem was recorded for it."""
        cell = row.cells.get(key, "")
        if cell == "":
            if is_required:
                self.add_problem(ProblemCode.MISSING_VALUE, row, key)
            return None
        try:
            return parse(cell)
        except CellError as error:
            self.add_problem(error.code, row, key)
            return None


def normalize_title(cell: Cell) -> str:
    """Reduce "Área (m²)" to "area"."""
    without_unit = re.sub(r"\(.*?\)|r\$|\bm2\b", " ", fold_text(str(cell)))
    return " ".join(re.findall(r"[a-z0-9]+", without_unit))


def match_columns(row: list[Cell], columns: ColumnTitles) -> dict[str, int]:
    titles = [normalize_title(cell) for cell in row]
    indexes = {}
    for key, accepted_titles in columns.items():
        if matches := [title for title in accepted_titles if title in titles]:
            indexes[key] = titles.index(matches[0])
    return indexes


def is_total_row(cells: list[Cell]) -> bool:
    """A total row's only words are a label such as "Total geral"."""
    words = [
        fold_text(cell)
        for cell in cells
        if isinstance(cell, str) and re.search(r"[^\W\d]", cell.replace("R$", ""))
    ]
    return len(words) == 1 and TOTAL_LABEL.fullmatch(words[0]) is not None


def extract_table(grid: Grid, header_index: int, indexes: dict[str, int]) -> Table:
    """Read the rows below `header_index`, which is -1 for a grid without a header."""
    header = grid[header_index] if header_index >= 0 else []
    table = Table({key: str(header[i] if header else i + 1) for key, i in indexes.items()})
    titles = [fold_text(str(cell)) for cell in header]
    for key, index in indexes.items():
        if header and titles.count(titles[index]) > 1:
            header_row = TableRow(header_index + 1, {key: header[index]})
            table.add_problem(ProblemCode.DUPLICATE_COLUMN, header_row, key)

    for number, cells in enumerate(grid[header_index + 1 :], start=header_index + 2):
        row = TableRow(number, {key: cells[i] for key, i in indexes.items() if i < len(cells)})
        # Columns that are not read, such as notes, do not turn a blank or total row into data.
        read_cells = list(row.cells.values()) if len(row.cells) == len(indexes) else cells
        is_blank = all(cell == "" for cell in read_cells)
        if is_blank or cells == header or is_total_row(cells) or is_total_row(read_cells):
            continue
        if header and any(cell != "" for cell in cells[len(header) :]):
            # Typically an unquoted decimal comma in a comma-separated file.
            table.add_problem(ProblemCode.EXTRA_CELLS, row, max(indexes, key=indexes.__getitem__))
        table.rows.append(row)
    check_row_count(len(table.rows), MAX_ROW_COUNT)
    return table


def find_table(
    grids: Iterable[Grid], columns: ColumnTitles, required_keys: Collection[str]
) -> Table | None:
    """Return the table under the row that names most `columns`, including `required_keys`."""
    best: tuple[Grid, int, dict[str, int]] | None = None
    for grid in grids:
        for index, row in enumerate(grid[:MAX_HEADER_ROW]):
            indexes = match_columns(row, columns)
            has_required = all(key in indexes for key in required_keys)
            if has_required and (best is None or len(indexes) > len(best[2])):
                best = (grid, index, indexes)
    return extract_table(*best) if best else None
