from uuid import UUID

from flask import Response

from varanda.collections import debt_import, documents, installments, overdue, unit_accounts
from varanda.collections.schemas import (
    AgreementInput,
    DebtImport,
    DebtImportResult,
    DebtPreview,
    DirectoryUnit,
    IssuedCharges,
    IssuedLevy,
    LevyInput,
    LevyPreview,
    MoveOut,
    OverdueSummary,
    OverdueUnit,
    UnitAccount,
    UnitChargeInput,
)
from varanda.core.pagination import Page, SearchQuery
from varanda.core.routing import Upload, build_download, route
from varanda.identity.access import MANAGERS, MEMBERS
from varanda.identity.callers import Member
from varanda.identity.models import Unit


@route("POST", "/condos/<uuid:condo_id>/levies/preview", MANAGERS)
def preview_levy(member: Member, body: LevyInput) -> LevyPreview:
    return installments.preview_levy(member.condo_id, body)


@route("POST", "/condos/<uuid:condo_id>/levies", MANAGERS, status=201)
def issue_levy(member: Member, body: LevyInput) -> IssuedLevy:
    return IssuedLevy(fee_run_ids=installments.issue_levy(member, body))


@route("POST", "/condos/<uuid:condo_id>/charges", MANAGERS, status=201)
def charge_unit(member: Member, body: UnitChargeInput) -> IssuedCharges:
    return IssuedCharges(charge_ids=[installments.charge_unit(member, body).id])


@route("POST", "/condos/<uuid:condo_id>/debt-imports/preview", MANAGERS)
def preview_debt_file(member: Member, upload: Upload) -> DebtPreview:
    return debt_import.preview_debts(member, upload.content)


@route("POST", "/condos/<uuid:condo_id>/debt-imports", MANAGERS, status=201)
def import_debts(member: Member, body: DebtImport) -> DebtImportResult:
    return DebtImportResult(imported_count=debt_import.import_debts(member, body.import_id))


@route("GET", "/condos/<uuid:condo_id>/overdue-summary", MANAGERS)
def get_overdue_summary(member: Member) -> OverdueSummary:
    return overdue.get_overdue_summary(member)


@route("GET", "/condos/<uuid:condo_id>/overdue-units", MANAGERS)
def list_overdue_units(member: Member, query: SearchQuery) -> Page[OverdueUnit]:
    return overdue.list_overdue_units(member, query)


@route("GET", "/condos/<uuid:condo_id>/unit-directory", MANAGERS)
def list_unit_directory(member: Member, query: SearchQuery) -> Page[DirectoryUnit]:
    return unit_accounts.list_directory(member, query)


@route("GET", "/units/<uuid:unit_id>", MEMBERS.of(Unit))
def get_unit_account(member: Member, unit_id: UUID) -> UnitAccount:
    return unit_accounts.get_unit_account(member, unit_id)


@route("POST", "/units/<uuid:unit_id>/reminders", MANAGERS.of(Unit))
def remind_unit(member: Member, unit_id: UUID) -> None:
    overdue.remind_unit(member, unit_id)


@route("POST", "/units/<uuid:unit_id>/agreements", MANAGERS.of(Unit), status=201)
def make_agreement(member: Member, unit_id: UUID, body: AgreementInput) -> IssuedCharges:
    return IssuedCharges(charge_ids=installments.make_agreement(member, unit_id, body))


@route("POST", "/units/<uuid:unit_id>/move-out", MANAGERS.of(Unit))
def move_out(member: Member, unit_id: UUID, body: MoveOut) -> None:
    unit_accounts.move_out(member, unit_id, body.occupancy)


@route("GET", "/units/<uuid:unit_id>/statement.pdf", MEMBERS.of(Unit))
def download_statement_pdf(member: Member, unit_id: UUID) -> Response:
    return build_download(documents.build_statement_pdf(member, unit_id), "statement.pdf")


@route("GET", "/units/<uuid:unit_id>/statement.csv", MEMBERS.of(Unit))
def download_statement_csv(member: Member, unit_id: UUID) -> Response:
    return build_download(documents.build_statement_csv(member, unit_id), "statement.csv")


@route("GET", "/units/<uuid:unit_id>/certificate.pdf", MEMBERS.of(Unit))
def download_certificate(member: Member, unit_id: UUID) -> Response:
    return build_download(documents.build_certificate(member, unit_id), "certificate.pdf")
