"""Previews an imported file against the recorded expenses, then applies it whole."""

from collections import Counter
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.core.database import commit, insert_rows
from varanda.core.errors import InvalidInputError
from varanda.core.i18n import format_money
from varanda.core.months import start_of_month
from varanda.core.pagination import fetch_batches
from varanda.core.runtime import run_in_thread
from varanda.core.search import fold_text
from varanda.identity.callers import Member
from varanda.imports.previews import load_preview, store_preview
from varanda.spending import texts
from varanda.spending.import_files import ParsedFile, parse_file
from varanda.spending.ledger import list_closed_months, lock_ledger, write_expenses
from varanda.spending.listing import list_last_expenses
from varanda.spending.models import IS_COUNTED, Expense, ExpenseCategory
from varanda.spending.schemas import (
    ExpenseImportInput,
    ExpenseImportPreview,
    ExpenseTotal,
    ImportedExpense,
)

COPIED_FIELDS = ("date", "amount_cents", "description", "supplier", "category", "fund")


def build_import_key(day: date, amount_cents: int, description: str) -> str:
    return f"{day}|{amount_cents}|{fold_text(description)}"


def count_recorded_keys(condo_id: UUID, days: set[date]) -> Counter[str]:
    """Count the import keys of the expenses that are dated, or were imported, on one of `days`."""
    imported_day = func.split_part(Expense.import_key, "|", 1)
    statement = select(
        Expense.import_key, Expense.date, Expense.amount_cents, Expense.description
    ).where(
        Expense.condo_id == condo_id,
        (IS_COUNTED & Expense.date.in_(days)) | imported_day.in_([str(day) for day in days]),
    )
    keys: Counter[str] = Counter()
    for rows in fetch_batches(statement, (Expense.date, Expense.id)):
        keys.update(row.import_key or build_import_key(*row[1:4]) for row in rows)
    return keys


def mark_duplicates(rows: list[ImportedExpense], recorded_keys: Counter[str]) -> None:
    """Match rows to recorded expenses one to one, so that identical rows stay distinct."""
    keys = recorded_keys.copy()
    for row in rows:
        key = build_import_key(row.date, row.amount_cents, row.description)
        row.is_duplicate = keys[key] > 0
        keys[key] -= 1
    unmatched = Counter(tuple(key.split("|")[:2]) for key in keys.elements())
    for row in rows:
        if not row.is_duplicate:
            date_and_amount = (str(row.date), str(row.amount_cents))
            row.is_similar = unmatched[date_and_amount] > 0
            unmatched[date_and_amount] -= 1


def get_supplier_categories(condo_id: UUID) -> dict[str, ExpenseCategory]:
    last_expenses = list_last_expenses(condo_id)
    return {fold_text(last.supplier): last.category for last in last_expenses}


def apply_supplier_categories(parsed: ParsedFile, categories: dict[str, ExpenseCategory]) -> None:
    for index in parsed.uncategorized_indexes:
        row = parsed.expenses[index]
        row.category = categories.get(fold_text(row.supplier or row.description), row.category)


def preview_import(member: Member, content: bytes) -> ExpenseImportPreview:
    commit()
    parsed = run_in_thread(lambda: parse_file(content))
    rows = parsed.expenses
    if not rows:
        return ExpenseImportPreview(errors=parsed.problems)
    categories = get_supplier_categories(member.condo_id)
    recorded_keys = count_recorded_keys(member.condo_id, {row.date for row in rows})
    closed_months = list_closed_months(member.condo_id)

    def annotate_rows() -> None:
        apply_supplier_categories(parsed, categories)
        mark_duplicates(rows, recorded_keys)
        for row in rows:
            row.is_locked = start_of_month(row.date) in closed_months

    run_in_thread(annotate_rows)
    import_id = store_preview(member.condo_id, ImportedExpense, rows)
    return ExpenseImportPreview(import_id=import_id, expenses=rows)


def load_rows(condo_id: UUID, details: ExpenseImportInput) -> list[ImportedExpense]:
    rows = load_preview(condo_id, ImportedExpense, details.import_id)
    for correction in details.corrections:
        if not 0 <= correction.index < len(rows):
            message = f"corrections has index {correction.index}; the import has {len(rows)} rows"
            raise InvalidInputError("invalid_input", message, {"corrections": message})
        rows[correction.index].category = correction.category
    return rows


def build_expense_columns(member: Member, row: ImportedExpense) -> dict[str, Any]:
    return {
        **{name: getattr(row, name) for name in COPIED_FIELDS},
        "condo_id": member.condo_id,
        "created_by": member.user_id,
        "description_key": fold_text(row.description),
        "supplier_key": fold_text(row.supplier),
        "import_key": build_import_key(row.date, row.amount_cents, row.description),
    }


def apply_import(member: Member, details: ExpenseImportInput) -> ExpenseTotal:
    rows = load_rows(member.condo_id, details)
    lock_ledger(member.condo_id)
    recorded_keys = count_recorded_keys(member.condo_id, {row.date for row in rows})
    run_in_thread(lambda: mark_duplicates(rows, recorded_keys))
    skipped_indexes = set(details.skipped_indexes)
    rows = [row for row in rows if not row.is_duplicate and row.index not in skipped_indexes]
    total = ExpenseTotal(
        amount_cents=sum(row.amount_cents for row in rows), expense_count=len(rows)
    )
    if not rows:
        return total
    values = run_in_thread(lambda: [build_expense_columns(member, row) for row in rows])
    with write_expenses(member.condo_id, {row.date for row in rows}):
        insert_rows(Expense, values)
    summary = texts.AUDIT_IMPORTED.format(count=len(rows), amount=format_money(total.amount_cents))
    record_audit(member, AuditArea.MONEY, summary)
    return total
