"""Writes CSV that spreadsheets open correctly in the reader's language."""

import csv
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from io import StringIO

from varanda.core.i18n import Language, Text

CsvValue = Text | str | int | Decimal | date | None
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def convert_to_reais(cents: int) -> Decimal:
    return Decimal(cents).scaleb(-2)


def escape_formula(text: str) -> str:
    """A leading apostrophe stops a spreadsheet from evaluating `text` as a formula."""
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def format_cell(value: CsvValue, language: Language) -> str:
    if value is None:
        return ""
    if isinstance(value, Decimal):
        return f"{value:f}".replace(".", "," if language == Language.PT else ".")
    if isinstance(value, date):
        return f"{value:%d/%m/%Y}" if language == Language.PT else f"{value:%Y-%m-%d}"
    if isinstance(value, int):
        return str(value)
    return escape_formula(value.get(language) if isinstance(value, Text) else value)


def build_csv(rows: Iterable[Sequence[CsvValue]], language: Language) -> bytes:
    output = StringIO()
    writer = csv.writer(output, delimiter=";" if language == Language.PT else ",")
    writer.writerows([format_cell(value, language) for value in row] for row in rows)
    return output.getvalue().encode("utf-8-sig")
