"""The base class and the field types shared by request and response schemas."""

from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    ValidationInfo,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_CENTS = 99_999_999_999
MIN_YEAR = 1990
MAX_YEAR = 2100
REQUEST_CONTEXT = "request"


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorBody(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = None


def check_year(value: date | datetime, info: ValidationInfo) -> date | datetime:
    """Bound requests only: a response may name the month before the earliest accepted one."""
    if info.context == REQUEST_CONTEXT and not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year {value.year} is outside {MIN_YEAR}-{MAX_YEAR}")
    return value


def expand_month(value: Any) -> Any:
    return f"{value}-01" if isinstance(value, str) else value


Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]
Note = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=1000)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
PositiveCents = Annotated[int, Field(strict=True, ge=1, le=MAX_CENTS)]
NonNegativeCents = Annotated[int, Field(strict=True, ge=0, le=MAX_CENTS)]
CalendarDate = Annotated[date, AfterValidator(check_year)]
Timestamp = Annotated[AwareDatetime, AfterValidator(check_year)]
DecimalString = Annotated[
    Decimal, PlainSerializer(lambda value: f"{value.normalize():f}", str, when_used="json")
]
# "2027-02" in JSON, the first day of that month in Python.
Month = Annotated[
    CalendarDate,
    BeforeValidator(expand_month),
    PlainSerializer(lambda value: value.isoformat()[:7], str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^\d{4}-(0[1-9]|1[0-2])$"}),
]
