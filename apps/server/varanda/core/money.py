from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, cast, func


def round_cents(value: Decimal) -> int:
    return int(value.to_integral_value(ROUND_HALF_UP))


def split_amount(total_cents: int, fractions: Sequence[Decimal]) -> list[int]:
    """Split `total_cents` by `fractions`, adding the rounding remainder to the first part.

    The first part is negative when the total is too small for the number of parts.
    """
    parts = [round_cents(total_cents * fraction) for fraction in fractions]
    parts[0] += total_cents - sum(parts)
    return parts


def split_evenly(total_cents: int, part_count: int) -> list[int]:
    """Split `total_cents` into equal installments, the first taking the remainder."""
    part, remainder = divmod(total_cents, part_count)
    return [part + remainder] + [part] * (part_count - 1)


def sum_cents(column: Any, *conditions: ColumnElement[bool]) -> ColumnElement[int]:
    """Build an integer sum of `column` over the rows that meet `conditions`; 0 if none does."""
    total = func.sum(column).filter(*conditions) if conditions else func.sum(column)
    return cast(func.coalesce(total, 0), BigInteger)
