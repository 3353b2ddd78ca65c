"""Parses cells as Brazilians write them. Each parser raises `CellError` rather than guess."""

import re
from datetime import date
from decimal import Decimal

from varanda.core.schemas import MAX_CENTS, MAX_YEAR, MIN_YEAR
from varanda.core.search import fold_text
from varanda.imports.grids import Cell
from varanda.imports.problems import CellError, ProblemCode

COMMA_DECIMAL = re.compile(r"(\d+|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?", re.ASCII)
POINT_DECIMAL = re.compile(r"(\d*|[1-9]\d{0,2}(,\d{3})+)\.\d+|[1-9]\d{0,2}(,\d{3}){2,}", re.ASCII)
NEGATIVE = re.compile(r"-(.+)|(.+)-|\((.+)\)")
TIME_SUFFIX = r"(?:[ t]\d{1,2}:\d\d.*)?"
ISO_DATE = re.compile(r"(\d{4})[-/.](\d\d?)[-/.](\d\d?)" + TIME_SUFFIX)
DAY_FIRST_DATE = re.compile(
    r"(\d\d?)(?: de |[-/. ])(\d\d?|[a-z]{3,9})\.?(?: de |[-/. ])(\d{4}|\d\d)" + TIME_SUFFIX
)
MONTH_NUMBERS = {
    name: index + 1
    for names in (
        "jan fev mar abr mai jun jul ago set out nov dez",
        "jan feb mar apr may jun jul aug sep oct nov dec",
    )
    for index, name in enumerate(names.split())
}


def parse_text(cell: Cell) -> str:
    if isinstance(cell, Decimal):
        return f"{cell:f}"
    if isinstance(cell, date):
        return f"{cell:%d/%m/%Y}"
    # Spreadsheets force text with a leading apostrophe or with ="...".
    return re.sub(r'^="(.*)"$', r"\1", cell).removeprefix("'")


def parse_number(cell: Cell) -> Decimal:
    """Parse a signed number. `1.000` is one thousand; `1,5` and `1.5` are one and a half."""
    if isinstance(cell, Decimal):
        return cell
    text = re.sub(r"r\$|brl|\s", "", fold_text(parse_text(cell))).replace("\u2212", "-")
    sign = 1
    if negative := NEGATIVE.fullmatch(text):
        sign, text = -1, next(group for group in negative.groups() if group)
    if COMMA_DECIMAL.fullmatch(text):
        return sign * Decimal(text.replace(".", "").replace(",", "."))
    if POINT_DECIMAL.fullmatch(text):
        return sign * Decimal(text.replace(",", ""))
    raise CellError(ProblemCode.INVALID_NUMBER)


def parse_cents(cell: Cell) -> int:
    """Parse signed reais. `1,234` is refused: it is either thousands or a fraction of a cent."""
    reais = parse_number(cell)
    if isinstance(cell, str) and int(reais.as_tuple().exponent) == -3:
        raise CellError(ProblemCode.AMBIGUOUS_NUMBER)
    cents = round(reais * 100)
    if abs(cents) > MAX_CENTS:
        raise CellError(ProblemCode.INVALID_NUMBER)
    return cents


def parse_date(cell: Cell) -> date:
    """Parse a day-first or ISO date."""
    text = fold_text(parse_text(cell))
    if match := ISO_DATE.fullmatch(text):
        year, month, day = match.groups()
    elif match := DAY_FIRST_DATE.fullmatch(text):
        day, month, year = match.groups()
    else:
        raise CellError(ProblemCode.INVALID_DATE)
    try:
        parsed = date(
            int(year) + (2000 if len(year) == 2 else 0),
            MONTH_NUMBERS.get(month[:3]) or int(month),
            int(day),
        )
    except ValueError as error:
        raise CellError(ProblemCode.INVALID_DATE) from error
    if not MIN_YEAR <= parsed.year <= MAX_YEAR:
        raise CellError(ProblemCode.INVALID_DATE)
    return parsed
