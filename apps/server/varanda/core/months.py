"""Month arithmetic. A month is represented by the `date` of its first day."""

from calendar import monthrange
from datetime import date


def start_of_month(day: date) -> date:
    return day.replace(day=1)


def add_months(day: date, month_count: int) -> date:
    """Shift `day` by `month_count` months, clamping it to the last day of a shorter month."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    month = month_index + 1
    return date(year, month, min(day.day, monthrange(year, month)[1]))


def count_months_between(start: date, end: date) -> int:
    """Return how many months the month of `end` is after that of `start`."""
    return (end.year - start.year) * 12 + end.month - start.month
