"""Records, edits and voids expenses."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.core.clock import get_now
from varanda.core.database import insert_row, lock_row, session
from varanda.core.errors import ConflictError
from varanda.core.i18n import format_money
from varanda.core.months import add_months
from varanda.core.search import fold_text
from varanda.files.service import require_own_files
from varanda.identity.callers import Member
from varanda.spending import texts
from varanda.spending.ledger import lock_ledger, write_expenses
from varanda.spending.models import METERED_CATEGORIES, Expense, ExpenseRevision
from varanda.spending.schemas import ExpenseEdit, ExpenseFields, ExpenseInput, ExpenseValues


@dataclass(frozen=True)
class ExpenseSource:
    """What an expense paid for. `path` is the app route that shows it."""

    title: str
    path: str


def build_columns(details: ExpenseInput) -> dict[str, Any]:
    return {
        **{name: getattr(details, name) for name in ExpenseFields.model_fields},
        "description_key": fold_text(details.description),
        "supplier_key": fold_text(details.supplier),
        "consumption": details.consumption if details.category in METERED_CATEGORIES else None,
        "receipt_file_ids": list(dict.fromkeys(details.receipt_file_ids)),
    }


def dump_values(expense: Expense) -> dict[str, Any]:
    fields = {name: getattr(expense, name) for name in ExpenseFields.model_fields}
    values = ExpenseValues(**fields, receipt_count=len(expense.receipt_file_ids))
    return values.model_dump(mode="json", by_alias=False)


def record_expense(
    member: Member, details: ExpenseInput, source: ExpenseSource | None = None
) -> Expense:
    require_own_files(member.user_id, details.receipt_file_ids, allow_pdf=True)
    with write_expenses(member.condo_id, [details.date]):
        expense = insert_row(
            Expense(
                **build_columns(details),
                condo_id=member.condo_id,
                created_by=member.user_id,
                next_due_on=add_months(details.date, 1) if details.is_recurring else None,
                source_title=source.title if source else None,
                source_path=source.path if source else None,
            )
        )
    amount = format_money(expense.amount_cents)
    summary = texts.AUDIT_RECORDED.format(expense=expense.description, amount=amount)
    record_audit(member, AuditArea.MONEY, summary)
    return expense


def lock_expense(member: Member, expense_id: UUID) -> Expense:
    lock_ledger(member.condo_id)
    expense = lock_row(Expense, expense_id)
    if expense.voided_at:
        raise ConflictError("expense_voided", f"Expense {expense_id} is void")
    return expense


def edit_expense(member: Member, expense_id: UUID, details: ExpenseEdit) -> None:
    expense = lock_expense(member, expense_id)
    before, file_ids = dump_values(expense), expense.receipt_file_ids
    require_own_files(
        member.user_id, details.receipt_file_ids, already_attached=file_ids, allow_pdf=True
    )
    with write_expenses(member.condo_id, [expense.date, details.date]):
        for name, value in build_columns(details).items():
            setattr(expense, name, value)
        next_due_on = expense.next_due_on or add_months(details.date, 1)
        expense.next_due_on = next_due_on if details.is_recurring else None
    session.add(
        ExpenseRevision(
            expense_id=expense_id,
            author_id=member.user_id,
            reason=details.reason,
            before=before,
            after=dump_values(expense),
            removed_file_ids=list(set(file_ids) - set(details.receipt_file_ids)),
        )
    )
    summary = texts.AUDIT_EDITED.format(expense=expense.description, reason=details.reason)
    record_audit(member, AuditArea.MONEY, summary)


def void_expense(member: Member, expense_id: UUID, reason: str) -> None:
    expense = lock_expense(member, expense_id)
    with write_expenses(member.condo_id, [expense.date]):
        expense.voided_at, expense.next_due_on = get_now(), None
    before = dump_values(expense)
    session.add(
        ExpenseRevision(
            expense_id=expense_id, author_id=member.user_id, reason=reason, before=before
        )
    )
    summary = texts.AUDIT_VOIDED.format(
        expense=expense.description, amount=format_money(expense.amount_cents), reason=reason
    )
    record_audit(member, AuditArea.MONEY, summary)
