"""Repeats one operation across condos, with one transaction and one result for each.

A month is issued or published at most once per condo, so a whole request is safe to repeat.
"""

from collections.abc import Callable
from functools import partial
from uuid import UUID

from varanda.billing.fee_runs import issue_fee_run, preview_fee_run
from varanda.billing.schemas import FeeRunInput
from varanda.companies.access import load_staff_member
from varanda.companies.schemas import (
    BulkFeePreview,
    BulkFeeRun,
    BulkOutcome,
    BulkReportInput,
    BulkResult,
)
from varanda.core.database import commit, lock_row, rollback
from varanda.core.errors import ApiError
from varanda.identity.callers import Caller, Member
from varanda.identity.models import Condo
from varanda.reports.service import publish_report

ALREADY_DONE_CODES = {"fee_already_issued", "month_closed"}


def run_in_condo(
    caller: Caller, company_id: UUID, condo_id: UUID, operation: Callable[[Member], object]
) -> BulkResult:
    try:
        load_staff_member(caller, company_id, condo_id)
        lock_row(Condo, condo_id)
        # The condo may have been unlinked, or the caller removed, before the lock was granted.
        operation(load_staff_member(caller, company_id, condo_id))
    except ApiError as error:
        rollback()
        if error.code in ALREADY_DONE_CODES:
            return BulkResult(condo_id=condo_id, outcome=BulkOutcome.ALREADY_DONE)
        return BulkResult(condo_id=condo_id, outcome=BulkOutcome.FAILED, error_code=error.code)
    commit()
    return BulkResult(condo_id=condo_id, outcome=BulkOutcome.DONE)


def preview_fee(caller: Caller, company_id: UUID, run: BulkFeeRun) -> BulkFeePreview:
    try:
        shares = preview_fee_run(load_staff_member(caller, company_id, run.condo_id).condo_id, run)
    except ApiError as error:
        return BulkFeePreview(condo_id=run.condo_id, error_code=error.code)
    amounts = [share.amount_cents for share in shares if share.amount_cents]
    return BulkFeePreview(
        condo_id=run.condo_id,
        charge_count=len(amounts),
        min_cents=min(amounts),
        max_cents=max(amounts),
    )


def issue_fee(caller: Caller, company_id: UUID, run: BulkFeeRun) -> BulkResult:
    details = FeeRunInput.model_validate(run.model_dump(exclude={"condo_id"}))
    return run_in_condo(caller, company_id, run.condo_id, partial(issue_fee_run, details=details))


def publish_reports(caller: Caller, company_id: UUID, details: BulkReportInput) -> list[BulkResult]:
    publish = partial(publish_report, details=details)
    return [run_in_condo(caller, company_id, condo_id, publish) for condo_id in details.condo_ids]
