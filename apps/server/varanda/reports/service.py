"""Closes a month and publishes its report (the prestação de contas)."""

from datetime import date
from uuid import UUID

from sqlalchemy import BigInteger, delete, select

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.billing.charges import IS_CONDO_DEBT
from varanda.billing.models import Charge
from varanda.core.clock import get_now
from varanda.core.database import fetch_one, get_columns, insert_row, lock_row, session
from varanda.core.errors import ConflictError
from varanda.core.i18n import Text, format_money, format_month
from varanda.core.money import sum_cents
from varanda.core.months import start_of_month
from varanda.core.pagination import Page, PageQuery, fetch_page
from varanda.files.schemas import select_person
from varanda.identity.callers import Member
from varanda.identity.directory import list_member_ids
from varanda.identity.models import User
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_users
from varanda.reports.models import MonthlyReport
from varanda.reports.schemas import (
    MonthlyReportDetail,
    MonthlyReportInput,
    MonthlyReportLine,
    Publication,
    ReportFigures,
)
from varanda.spending.funds import list_fund_balances
from varanda.spending.ledger import lock_ledger, require_open_months
from varanda.spending.models import ClosedMonth
from varanda.spending.summary import get_summary
from varanda.spending.summary_schemas import SpendingQuery

PUBLISHED_TITLE = Text("Report for {month} published", "Prestação de contas de {month} publicada")
PUBLISHED_BODY = Text("The building spent {amount}.", "O condomínio gastou {amount}.")
REOPENED_TITLE = Text("Accounts of {month} reopened", "Contas de {month} reabertas")
AUDIT_PUBLISHED = Text("Published the report for {month}", "Publicou as contas de {month}")
AUDIT_REOPENED = Text("Reopened {month}: {reason}", "Reabriu {month}: {reason}")


def calculate_figures(member: Member, month: date) -> ReportFigures:
    overdue = select(sum_cents(Charge.amount_cents)).where(
        Charge.condo_id == member.condo_id, IS_CONDO_DEBT
    )
    return ReportFigures(
        spending=get_summary(member, SpendingQuery(month=month), last_bar_month=month),
        funds=list_fund_balances(member.condo_id, month),
        overdue_cents=session.scalars(overdue).one(),
    )


def get_report(member: Member, month: date) -> MonthlyReportDetail:
    reports = session.scalars(
        select(MonthlyReport)
        .filter_by(condo_id=member.condo_id, month=month)
        .order_by(MonthlyReport.id.desc())
        .limit(2)
    ).all()
    publication = None
    if reports and reports[0].reopened_at is None:
        figures = ReportFigures.model_validate(reports[0].figures)
        statement = select(*get_columns(MonthlyReport, Publication), select_person("publisher"))
        statement = statement.join_from(MonthlyReport, User).where(
            MonthlyReport.id == reports[0].id
        )
        publication = fetch_one(statement, Publication)
    else:
        figures = calculate_figures(member, month)
    reason = next((report.reopen_reason for report in reports if report.reopened_at), None)
    return MonthlyReportDetail(
        **dict(figures), month=month, publication=publication, reopen_reason=reason
    )


def list_reports(condo_id: UUID, query: PageQuery) -> Page[MonthlyReportLine]:
    expense_cents = MonthlyReport.figures["spending"]["totalCents"].astext.cast(BigInteger)
    statement = select(
        *get_columns(MonthlyReport, MonthlyReportLine), expense_cents.label("expense_cents")
    ).where(MonthlyReport.condo_id == condo_id, MonthlyReport.reopened_at.is_(None))
    return fetch_page(statement, MonthlyReportLine, query, (MonthlyReport.month, MonthlyReport.id))


def announce_report(member: Member, month: date, title: Text, body: Text) -> None:
    title, path = title.format(month=format_month(month)), f"/reports/{month:%Y-%m}"
    content = NotificationContent(Topic.SPENDING, member.condo_id, title, body, path)
    notify_users(list_member_ids(member.condo_id) - {member.user_id}, content)


def publish_report(member: Member, details: MonthlyReportInput) -> MonthlyReport:
    """Lock the month and notify the members. A refusal is raised before anything is written."""
    month = details.month
    if month >= start_of_month(member.today):
        raise ConflictError("month_not_ended", f"month {month:%Y-%m} has not ended")
    require_open_months(member.condo_id, [month])
    figures = calculate_figures(member, month)
    session.add(ClosedMonth(condo_id=member.condo_id, month=month))
    record_audit(member, AuditArea.MONEY, AUDIT_PUBLISHED.format(month=format_month(month)))
    body = PUBLISHED_BODY.format(amount=format_money(figures.spending.total_cents))
    announce_report(member, month, PUBLISHED_TITLE, body)
    return insert_row(
        MonthlyReport(
            condo_id=member.condo_id,
            month=month,
            note=details.note,
            figures=figures.model_dump(mode="json"),
            published_by=member.user_id,
        )
    )


def reopen_month(member: Member, report_id: UUID, reason: str) -> None:
    lock_ledger(member.condo_id)
    report = lock_row(MonthlyReport, report_id)
    if report.reopened_at:
        raise ConflictError("report_reopened", f"MonthlyReport {report_id} was reopened")
    report.reopened_at, report.reopen_reason = get_now(), reason
    session.execute(delete(ClosedMonth).filter_by(condo_id=member.condo_id, month=report.month))
    summary = AUDIT_REOPENED.format(month=format_month(report.month), reason=reason)
    record_audit(member, AuditArea.MONEY, summary)
    announce_report(member, report.month, REOPENED_TITLE, Text.verbatim(reason))
