"""Turns an uploaded CSV or spreadsheet file into grids of cells."""

import csv
import re
import zlib
from collections.abc import Iterator
from datetime import date
from decimal import Decimal
from io import BytesIO, StringIO
from itertools import islice
from zipfile import BadZipFile, ZipFile

from charset_normalizer import from_bytes
from python_calamine import CalamineError, CalamineWorkbook

from varanda.core.errors import InvalidInputError, TooLargeError
from varanda.core.routing import MEGABYTE

# Spreadsheet numbers and dates keep their type, so they need no locale-dependent parsing.
Cell = str | Decimal | date
Grid = list[list[Cell]]

MAX_ROW_COUNT = 20_000
# Title, header, blank and total rows do not count against MAX_ROW_COUNT.
MAX_GRID_ROW_COUNT = 3 * MAX_ROW_COUNT
MAX_COLUMN_COUNT = 100
MAX_UNPACKED_BYTES = 50 * MEGABYTE
MAX_CELL_COUNT = 2_000_000
FILLED_CELL = re.compile(rb"""\br=["']([A-Z]{1,3})(\d{1,7})["'][^<>/]*>""")
DELIMITERS = ";\t,|"
ZIP_SIGNATURE = b"PK\x03\x04"


def decode_text(content: bytes) -> str:
    match = from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if match is None:
        raise InvalidInputError("import_unreadable", "file is not UTF-8, UTF-16 or Windows-1252")
    return str(match)


def check_row_count(row_count: int, max_count: int) -> None:
    if row_count > max_count:
        raise TooLargeError("import_too_large", f"file has more than {MAX_ROW_COUNT} rows")


def clean_cell(value: object) -> Cell:
    if isinstance(value, date):
        return date(value.year, value.month, value.day)
    if isinstance(value, int | float) and not isinstance(value, bool):
        return Decimal(f"{value:.15g}")
    return " ".join(re.sub("[\0\ufeff\u200b]", "", str(value)).split())


def split_text(text: str) -> Iterator[Grid]:
    """Yield one grid per possible delimiter; the table reader picks the one with a header."""
    for delimiter in [candidate for candidate in DELIMITERS if candidate in text] or [";"]:
        reader = csv.reader(StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
        try:
            rows = list(islice(reader, MAX_GRID_ROW_COUNT + 1))
        except csv.Error as error:
            message = f"line {reader.line_num} is not valid CSV: {error}"
            raise InvalidInputError("import_unreadable", message) from error
        check_row_count(len(rows), MAX_GRID_ROW_COUNT)
        yield [[clean_cell(value) for value in row[:MAX_COLUMN_COUNT]] for row in rows]


def get_column_number(letters: bytes) -> int:
    """A is 1, Z is 26 and AA is 27."""
    return int(sum(26**index * (code - ord("A") + 1) for index, code in enumerate(letters[::-1])))


def check_workbook_size(archive: ZipFile) -> None:
    """calamine allocates the rectangle up to a sheet's last value, however few cells it has."""
    unpacked_bytes = sum(entry.file_size for entry in archive.infolist())
    if unpacked_bytes > MAX_UNPACKED_BYTES:
        message = f"workbook unpacks to {unpacked_bytes} bytes; max {MAX_UNPACKED_BYTES}"
        raise TooLargeError("import_too_large", message)
    for name in archive.namelist():
        row_count = column_count = 0
        for letters, number in FILLED_CELL.findall(archive.read(name)):
            row_count = max(row_count, int(number))
            column_count = max(column_count, get_column_number(letters))
        if row_count * column_count > MAX_CELL_COUNT:
            message = f"{name} spans more than {MAX_CELL_COUNT} cells"
            raise TooLargeError("import_too_large", message)


def read_workbook(content: bytes) -> Iterator[Grid]:
    """Yield one grid per non-empty sheet."""
    try:
        check_workbook_size(ZipFile(BytesIO(content)))
        workbook = CalamineWorkbook.from_filelike(BytesIO(content))
        for name in workbook.sheet_names:
            sheet = workbook.get_sheet_by_name(name, load_merged_cells=False)
            check_row_count(sheet.total_height, MAX_GRID_ROW_COUNT)
            rows = sheet.to_python(skip_empty_area=False)
            yield [[clean_cell(value) for value in row[:MAX_COLUMN_COUNT]] for row in rows]
    except (BadZipFile, zlib.error, RuntimeError, CalamineError) as error:
        raise InvalidInputError("import_unreadable", f"file is not XLSX: {error}") from error


def read_grids(content: bytes) -> Iterator[Grid]:
    is_workbook = content.startswith(ZIP_SIGNATURE)
    return read_workbook(content) if is_workbook else split_text(decode_text(content))
