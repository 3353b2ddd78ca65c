from uuid import UUID

from flask import Response

from varanda.companies import bulk, drafts, portfolio
from varanda.companies.access import get_company
from varanda.companies.routes import COMPANY
from varanda.companies.schemas import (
    BulkDraftQuery,
    BulkFeeDrafts,
    BulkFeeInput,
    BulkFeePreview,
    BulkReportDrafts,
    BulkReportInput,
    BulkResult,
    CompanyDashboard,
    PortfolioCosts,
)
from varanda.core.pagination import Items
from varanda.core.routing import build_download, route
from varanda.identity.access import SIGNED_IN
from varanda.identity.callers import Caller


@route("GET", f"{COMPANY}/dashboard", SIGNED_IN)
def get_company_dashboard(caller: Caller, company_id: UUID) -> CompanyDashboard:
    return portfolio.get_dashboard(get_company(caller, company_id).id)


@route("GET", f"{COMPANY}/dashboard.csv", SIGNED_IN)
def export_company_dashboard(caller: Caller, company_id: UUID) -> Response:
    content = portfolio.export_dashboard(get_company(caller, company_id).id, caller.language)
    return build_download(content, "dashboard.csv")


@route("GET", f"{COMPANY}/costs", SIGNED_IN)
def compare_portfolio_costs(caller: Caller, company_id: UUID) -> Items[PortfolioCosts]:
    """Monthly cost per unit by category, averaged over the last 12 complete months."""
    return Items[PortfolioCosts](items=portfolio.compare_costs(get_company(caller, company_id).id))


@route("GET", f"{COMPANY}/fee-drafts", SIGNED_IN)
def get_bulk_fee_drafts(caller: Caller, company_id: UUID, query: BulkDraftQuery) -> BulkFeeDrafts:
    return drafts.get_fee_drafts(get_company(caller, company_id).id, query.month)


@route("POST", f"{COMPANY}/fee-runs/preview", SIGNED_IN)
def preview_bulk_fees(
    caller: Caller, company_id: UUID, body: BulkFeeInput
) -> Items[BulkFeePreview]:
    get_company(caller, company_id)
    previews = [bulk.preview_fee(caller, company_id, run) for run in body.runs]
    return Items[BulkFeePreview](items=previews)


@route("POST", f"{COMPANY}/fee-runs", SIGNED_IN)
def issue_bulk_fees(caller: Caller, company_id: UUID, body: BulkFeeInput) -> Items[BulkResult]:
    """Issue each run in its own transaction. Repeating the request bills no one twice."""
    get_company(caller, company_id)
    return Items[BulkResult](items=[bulk.issue_fee(caller, company_id, run) for run in body.runs])


@route("GET", f"{COMPANY}/report-drafts", SIGNED_IN)
def get_bulk_report_drafts(
    caller: Caller, company_id: UUID, query: BulkDraftQuery
) -> BulkReportDrafts:
    return drafts.get_report_drafts(get_company(caller, company_id).id, query.month)


@route("POST", f"{COMPANY}/monthly-reports", SIGNED_IN)
def publish_bulk_reports(
    caller: Caller, company_id: UUID, body: BulkReportInput
) -> Items[BulkResult]:
    """Publish each condo's report in its own transaction. The request is safe to repeat."""
    get_company(caller, company_id)
    return Items[BulkResult](items=bulk.publish_reports(caller, company_id, body))
