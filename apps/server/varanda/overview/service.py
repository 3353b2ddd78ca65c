"""What a condo's managers have to do today, and what is left to set up."""

from sqlalchemy import func, select

from varanda.amenities import availability
from varanda.amenities.models import Amenity, Booking
from varanda.billing.charges import IS_CONDO_DEBT
from varanda.billing.fee_runs import IS_LIVE_ORDINARY
from varanda.billing.models import BillingSettings, Charge, FeeRun
from varanda.core.database import session
from varanda.core.months import start_of_month
from varanda.feed.models import Post, PostReport
from varanda.identity.callers import Member
from varanda.identity.directory import IS_ACTIVE
from varanda.identity.models import Condo, Membership, Role
from varanda.overview.schemas import (
    ManagerOverview,
    OverviewTask,
    OverviewTaskKind,
    SetupStep,
    SetupStepKind,
)
from varanda.overview.statuses import (
    TODAY,
    list_condo_statuses,
    select_count,
    select_exists,
    select_value,
)
from varanda.savings import alerts
from varanda.savings.models import SpendingAlert
from varanda.spending.drafts import LEAD_TIME
from varanda.spending.models import BudgetAmount, Expense, ExpenseQuestion, MonthlyTotal

TASK_COUNTS = {
    OverviewTaskKind.BOOKINGS: select_count(Booking, availability.IS_PENDING),
    OverviewTaskKind.REPORTED_POSTS: select_count(Post, Post.id.in_(select(PostReport.post_id))),
    OverviewTaskKind.QUESTIONS: select_count(ExpenseQuestion, ExpenseQuestion.answer.is_(None)),
    OverviewTaskKind.EXPENSE_DRAFTS: select_count(
        Expense, Expense.next_due_on <= TODAY + LEAD_TIME.days
    ),
    OverviewTaskKind.OVERDUE_UNITS: select_value(
        func.count(Charge.unit_id.distinct()), Charge, IS_CONDO_DEBT
    ),
    OverviewTaskKind.ALERTS: select_count(SpendingAlert, alerts.IS_OPEN),
}
SETUP_CONDITIONS = {
    SetupStepKind.RESIDENTS: select_exists(Membership, Membership.role == Role.RESIDENT, IS_ACTIVE),
    SetupStepKind.NOTICE: select_exists(Post, Post.is_notice.is_(True)),
    SetupStepKind.FEE: select_exists(FeeRun, IS_LIVE_ORDINARY),
    SetupStepKind.LATE_FEES: select_exists(BillingSettings),
    SetupStepKind.EXPENSE: select_exists(MonthlyTotal),
    SetupStepKind.BUDGET: select_exists(BudgetAmount),
    SetupStepKind.AMENITY: select_exists(Amenity),
}


def get_overview(manager: Member) -> ManagerOverview:
    is_own_condo = Condo.id == manager.condo_id
    [status] = list_condo_statuses(is_own_condo)
    count_row = session.execute(select(*TASK_COUNTS.values()).where(is_own_condo)).one()
    setup_row = session.execute(select(*SETUP_CONDITIONS.values()).where(is_own_condo)).one()
    counts = {
        OverviewTaskKind.FEE: int(status.is_fee_due),
        OverviewTaskKind.MEMBERS: status.pending_member_count,
        OverviewTaskKind.REQUESTS: status.open_request_count,
        OverviewTaskKind.REPORT: int(status.is_report_due),
        **dict(zip(TASK_COUNTS, count_row, strict=True)),
    }
    return ManagerOverview(
        month=start_of_month(manager.today),
        condo=status,
        tasks=[
            OverviewTask(kind=kind, count=counts[kind]) for kind in OverviewTaskKind if counts[kind]
        ],
        setup_steps=[
            SetupStep(kind=kind, is_done=is_done)
            for kind, is_done in zip(SETUP_CONDITIONS, setup_row, strict=True)
        ],
    )
