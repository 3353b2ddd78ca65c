from enum import StrEnum

from varanda.core.schemas import Schema


class ProblemCode(StrEnum):
    MISSING_COLUMNS = "missing_columns"
    DUPLICATE_COLUMN = "duplicate_column"
    NO_ROWS = "no_rows"
    MISSING_VALUE = "missing_value"
    EXTRA_CELLS = "extra_cells"
    TOO_LONG = "too_long"
    INVALID_NUMBER = "invalid_number"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    NOT_POSITIVE = "not_positive"
    INVALID_DATE = "invalid_date"
    DUPLICATE_UNIT = "duplicate_unit"
    UNKNOWN_UNIT = "unknown_unit"
    TOO_MANY_UNITS = "too_many_units"
    FRACTION_SUM = "fraction_sum"


class ImportProblem(Schema):
    """`row` is the 1-based row in the file; it is null for a problem of the whole file."""

    code: ProblemCode
    message: str
    row: int | None = None
    column: str | None = None
    value: str | None = None


class CellError(ValueError):
    """Raised by a value parser; the row reader adds the row and column."""

    def __init__(self, code: ProblemCode) -> None:
        super().__init__(code)
        self.code = code
