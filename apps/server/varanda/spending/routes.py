from uuid import UUID

from flask import Response

from varanda.core.pagination import Items, Page, SearchQuery
from varanda.core.routing import Upload, build_download, route
from varanda.identity.access import MANAGERS, MEMBERS
from varanda.identity.callers import Member
from varanda.spending import drafts, importing, listing, questions, service
from varanda.spending.models import Expense, ExpenseQuestion
from varanda.spending.schemas import (
    DraftSkip,
    ExpenseDetail,
    ExpenseDraft,
    ExpenseEdit,
    ExpenseFilter,
    ExpenseImportInput,
    ExpenseImportPreview,
    ExpenseInput,
    ExpenseLine,
    ExpenseTotal,
    FinanceNote,
    SupplierSuggestion,
)


@route("POST", "/condos/<uuid:condo_id>/expenses", MANAGERS, status=201)
def record_expense(member: Member, body: ExpenseInput) -> ExpenseDetail:
    return listing.get_expense(member, service.record_expense(member, body).id)


@route("GET", "/condos/<uuid:condo_id>/expenses", MEMBERS)
def list_expenses(member: Member, query: ExpenseFilter) -> Page[ExpenseLine]:
    return listing.list_expenses(member.condo_id, query)


@route("GET", "/condos/<uuid:condo_id>/expense-total", MEMBERS)
def get_expense_total(member: Member, query: ExpenseFilter) -> ExpenseTotal:
    return listing.get_total(member.condo_id, query)


@route("GET", "/condos/<uuid:condo_id>/expenses.csv", MEMBERS)
def export_expenses(member: Member, query: ExpenseFilter) -> Response:
    return build_download(listing.export_expenses(member, query), "expenses.csv")


@route("GET", "/condos/<uuid:condo_id>/supplier-suggestions", MANAGERS)
def suggest_suppliers(member: Member, query: SearchQuery) -> Items[SupplierSuggestion]:
    return Items(items=listing.suggest_suppliers(member.condo_id, query.search))


@route("GET", "/expenses/<uuid:expense_id>", MEMBERS.of(Expense))
def get_expense(member: Member, expense_id: UUID) -> ExpenseDetail:
    return listing.get_expense(member, expense_id)


@route("PUT", "/expenses/<uuid:expense_id>", MANAGERS.of(Expense))
def edit_expense(member: Member, expense_id: UUID, body: ExpenseEdit) -> None:
    service.edit_expense(member, expense_id, body)


@route("POST", "/expenses/<uuid:expense_id>/void", MANAGERS.of(Expense))
def void_expense(member: Member, expense_id: UUID, body: FinanceNote) -> None:
    service.void_expense(member, expense_id, body.note)


@route("POST", "/expenses/<uuid:expense_id>/questions", MEMBERS.of(Expense), status=201)
def ask_expense_question(member: Member, expense_id: UUID, body: FinanceNote) -> ExpenseDetail:
    questions.ask_question(member, expense_id, body.note)
    return listing.get_expense(member, expense_id)


@route("POST", "/expense-questions/<uuid:question_id>/answer", MANAGERS.of(ExpenseQuestion))
def answer_expense_question(member: Member, question_id: UUID, body: FinanceNote) -> None:
    questions.answer_question(member, question_id, body.note)


@route("GET", "/condos/<uuid:condo_id>/expense-drafts", MANAGERS)
def list_expense_drafts(member: Member) -> Items[ExpenseDraft]:
    return Items(items=drafts.list_drafts(member))


@route("POST", "/expense-drafts/<uuid:expense_id>/confirm", MANAGERS.of(Expense), status=201)
def confirm_expense_draft(member: Member, expense_id: UUID, body: ExpenseInput) -> ExpenseDetail:
    return listing.get_expense(member, drafts.confirm_draft(member, expense_id, body).id)


@route("POST", "/expense-drafts/<uuid:expense_id>/skip", MANAGERS.of(Expense))
def skip_expense_draft(member: Member, expense_id: UUID, body: DraftSkip) -> None:
    drafts.skip_draft(member, expense_id, body)


@route("POST", "/condos/<uuid:condo_id>/expense-imports/preview", MANAGERS)
def preview_expense_import(member: Member, upload: Upload) -> ExpenseImportPreview:
    return importing.preview_import(member, upload.content)


@route("POST", "/condos/<uuid:condo_id>/expense-imports", MANAGERS, status=201)
def apply_expense_import(member: Member, body: ExpenseImportInput) -> ExpenseTotal:
    return importing.apply_import(member, body)
