from uuid import UUID

from flask import Response

from varanda.core.pagination import Page, PageQuery
from varanda.core.routing import build_download, route
from varanda.identity.access import MANAGERS, MEMBERS
from varanda.identity.callers import Member
from varanda.reports import service
from varanda.reports.document import build_report_pdf
from varanda.reports.models import MonthlyReport
from varanda.reports.schemas import MonthlyReportDetail, MonthlyReportInput, MonthlyReportLine
from varanda.spending.schemas import FinanceNote
from varanda.spending.summary_schemas import MonthQuery


@route("GET", "/condos/<uuid:condo_id>/monthly-reports", MEMBERS)
def list_monthly_reports(member: Member, query: PageQuery) -> Page[MonthlyReportLine]:
    return service.list_reports(member.condo_id, query)


@route("POST", "/condos/<uuid:condo_id>/monthly-reports", MANAGERS, status=201)
def publish_monthly_report(member: Member, body: MonthlyReportInput) -> MonthlyReportDetail:
    return service.get_report(member, service.publish_report(member, body).month)


@route("GET", "/condos/<uuid:condo_id>/monthly-report", MEMBERS)
def get_monthly_report(member: Member, query: MonthQuery) -> MonthlyReportDetail:
    return service.get_report(member, query.month)


@route("GET", "/condos/<uuid:condo_id>/monthly-report.pdf", MEMBERS)
def download_monthly_report(member: Member, query: MonthQuery) -> Response:
    return build_download(build_report_pdf(member, query.month), f"report-{query.month:%Y-%m}.pdf")


@route("POST", "/monthly-reports/<uuid:report_id>/reopen", MANAGERS.of(MonthlyReport))
def reopen_month(member: Member, report_id: UUID, body: FinanceNote) -> None:
    service.reopen_month(member, report_id, body.note)
