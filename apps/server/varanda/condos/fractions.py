"""Parses and normalizes the units' shares of the costs (fração ideal)."""

import re
from collections.abc import Sequence
from decimal import Decimal

from varanda.imports.grids import Cell
from varanda.imports.problems import CellError, ProblemCode
from varanda.imports.values import parse_number, parse_text

PRECISION = Decimal("1e-12")
TOLERANCE = Decimal("0.02")
PLAIN_NUMBER = re.compile(r"(\d+[.,]?\d*|[.,]\d+)(e-\d\d?)?", re.ASCII | re.IGNORECASE)
MIN_WEIGHT = Decimal("1e-8")
MAX_WEIGHT = Decimal("1e8")


def check_weight(weight: Decimal) -> Decimal:
    if weight < MIN_WEIGHT:
        raise CellError(ProblemCode.NOT_POSITIVE)
    if weight > MAX_WEIGHT:
        raise CellError(ProblemCode.INVALID_NUMBER)
    return weight


def parse_fraction(cell: Cell) -> Decimal:
    """Parse `0,0125`, `1,25%` or `1/80`. A fraction never has a thousands separator."""
    text = parse_text(cell).replace(" ", "")
    if "/" in text:
        numerator, _, denominator = text.partition("/")
        return check_weight(parse_number(numerator) / check_weight(parse_number(denominator)))
    number = text.removesuffix("%")
    if not PLAIN_NUMBER.fullmatch(number):
        raise CellError(ProblemCode.INVALID_NUMBER)
    return check_weight(Decimal(number.replace(",", ".")) / (100 if text != number else 1))


def parse_area(cell: Cell) -> Decimal:
    if isinstance(cell, str):
        cell = re.sub(r"\s*m[2²]$", "", cell, flags=re.IGNORECASE)
        # 60.125 is 60 m² with three decimals as plausibly as 1.200 is 1,200 m².
        if re.fullmatch(r"[1-9]\d{0,2}\.\d{3}", cell):
            raise CellError(ProblemCode.AMBIGUOUS_NUMBER)
    return check_weight(parse_number(cell))


def scale_fraction_sum(total: Decimal) -> Decimal | None:
    """Return `total` on a scale of 1 if it is within tolerance of 1 or of 100, otherwise None."""
    return next((total / s for s in (1, 100) if abs(total / s - 1) <= TOLERANCE), None)


def normalize_weights(weights: Sequence[Decimal]) -> list[Decimal]:
    """Scale `weights` to sum to exactly 1. The largest one absorbs the rounding remainder."""
    total = sum(weights, Decimal(0))
    fractions = [max((weight / total).quantize(PRECISION), PRECISION) for weight in weights]
    fractions[fractions.index(max(fractions))] += 1 - sum(fractions)
    return fractions
