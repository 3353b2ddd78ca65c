from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from varanda.billing.models import Fund
from varanda.core.pagination import SearchQuery
from varanda.core.schemas import CalendarDate, Month, Name, Note, PositiveCents, Schema
from varanda.files.schemas import Attachment, FileIds, Person
from varanda.imports.grids import MAX_ROW_COUNT
from varanda.imports.problems import ImportProblem
from varanda.spending.models import ExpenseCategory

MAX_DESCRIPTION_LENGTH = 200
MAX_SUPPLIER_LENGTH = 120
Description = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_DESCRIPTION_LENGTH)
]
SupplierName = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_SUPPLIER_LENGTH)
]


class ExpenseFields(Schema):
    category: ExpenseCategory
    description: Description
    amount_cents: PositiveCents
    date: CalendarDate
    supplier: SupplierName = ""
    fund: Fund = Fund.ORDINARY
    consumption: int | None = Field(None, strict=True, ge=1, le=999_999_999)
    receipt_restriction: Name | None = None


class ExpenseInput(ExpenseFields):
    """`consumption` is in m³ or kWh. `receiptRestriction` hides the receipts from residents."""

    receipt_file_ids: FileIds = Field(default_factory=list)
    is_recurring: bool = False


class ExpenseEdit(ExpenseInput):
    reason: Note


class ExpenseValues(ExpenseFields):
    receipt_count: int


class FinanceNote(Schema):
    note: Note


class ExpenseFilter(SearchQuery):
    from_month: Month | None = None
    to_month: Month | None = None
    category: ExpenseCategory | None = None
    supplier: SupplierName | None = None
    fund: Fund | None = None
    without_receipt: bool = False
    with_open_question: bool = False


class ExpenseLine(Schema):
    id: UUID
    category: ExpenseCategory
    description: str
    supplier: str
    amount_cents: int
    date: CalendarDate
    fund: Fund
    receipt_count: int
    voided_at: datetime | None


class ExpenseTotal(Schema):
    amount_cents: int
    expense_count: int


class ExpenseRevisionLine(Schema):
    """`after` is null for a void."""

    id: UUID
    created_at: datetime
    author: Person
    reason: str
    before: ExpenseValues
    after: ExpenseValues | None


class ExpenseQuestionLine(Schema):
    id: UUID
    created_at: datetime
    author: Person
    text: str
    answer: str | None
    answerer: Person | None


class ExpenseDetail(ExpenseLine):
    """`receipts` is empty for a caller from whom `receiptRestriction` hides them."""

    created_at: datetime
    author: Person
    consumption: int | None
    receipt_restriction: str | None
    source_title: str | None
    source_path: str | None
    is_recurring: bool
    is_locked: bool
    receipts: list[Attachment] = Field(default_factory=list)
    revisions: list[ExpenseRevisionLine] = Field(default_factory=list)
    questions: list[ExpenseQuestionLine] = Field(default_factory=list)


class ExpenseDraft(Schema):
    """The next occurrence of the recurring expense `id`."""

    id: UUID
    category: ExpenseCategory
    description: str
    supplier: str
    amount_cents: int
    fund: Fund
    receipt_restriction: str | None
    date: CalendarDate


class DraftSkip(Schema):
    date: CalendarDate
    ends_series: bool = False


class SupplierSuggestion(Schema):
    """The values of the supplier's last expense."""

    supplier: str
    category: ExpenseCategory
    description: str


class ImportedExpense(Schema):
    """`isDuplicate` rows are never added. `isSimilar` rows match an expense's date and amount."""

    index: int
    date: CalendarDate
    amount_cents: int
    description: str
    supplier: str = ""
    category: ExpenseCategory = ExpenseCategory.OTHER
    fund: Fund = Fund.ORDINARY
    is_duplicate: bool = False
    is_similar: bool = False
    is_locked: bool = False


class ExpenseImportPreview(Schema):
    import_id: UUID | None = None
    expenses: list[ImportedExpense] = Field(default_factory=list)
    errors: list[ImportProblem] = Field(default_factory=list)


class CategoryCorrection(Schema):
    index: int
    category: ExpenseCategory


class ExpenseImportInput(Schema):
    import_id: UUID
    corrections: list[CategoryCorrection] = Field(default_factory=list, max_length=MAX_ROW_COUNT)
    skipped_indexes: list[int] = Field(default_factory=list, max_length=MAX_ROW_COUNT)
