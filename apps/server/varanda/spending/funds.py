"""Income, expenses and balance of each fund."""

from datetime import date
from uuid import UUID

from sqlalchemy import select

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.billing.models import Fund, IncomeEntry
from varanda.core.database import fetch_all, get_columns, insert_row, session
from varanda.core.errors import ConflictError
from varanda.core.i18n import format_money
from varanda.core.money import sum_cents
from varanda.core.months import add_months
from varanda.identity.callers import Member
from varanda.spending import texts
from varanda.spending.ledger import (
    list_closed_months,
    lock_ledger,
    match_months,
    require_open_months,
)
from varanda.spending.models import MonthlyTotal, OpeningBalance
from varanda.spending.summary_schemas import (
    FundBalance,
    FundStatement,
    OpeningBalances,
    OtherIncome,
    OtherIncomeInput,
)

SPENT_BY_FUND = {
    Fund.ORDINARY: MonthlyTotal.amount_cents - MonthlyTotal.reserve_cents,
    Fund.RESERVE: MonthlyTotal.reserve_cents,
}


def get_opening_balances(condo_id: UUID) -> dict[Fund, int]:
    rows = session.scalars(select(OpeningBalance).where(OpeningBalance.condo_id == condo_id))
    return dict.fromkeys(Fund, 0) | {row.fund: row.amount_cents for row in rows}


def sum_income(condo_id: UUID, month: date) -> dict[Fund, tuple[int, int]]:
    """Return each fund's income before `month` and in it."""
    statement = (
        select(
            IncomeEntry.fund,
            sum_cents(IncomeEntry.amount_cents, IncomeEntry.received_on < month),
            sum_cents(IncomeEntry.amount_cents, IncomeEntry.received_on >= month),
        )
        .where(IncomeEntry.condo_id == condo_id, IncomeEntry.received_on < add_months(month, 1))
        .group_by(IncomeEntry.fund)
    )
    totals = {fund: (earlier, current) for fund, earlier, current in session.execute(statement)}
    return dict.fromkeys(Fund, (0, 0)) | totals


def sum_expenses(condo_id: UUID, month: date, fund: Fund) -> tuple[int, int]:
    """Return what `fund` paid before `month` and in it."""
    earlier, current = session.execute(
        select(
            sum_cents(SPENT_BY_FUND[fund], MonthlyTotal.month < month),
            sum_cents(SPENT_BY_FUND[fund], MonthlyTotal.month == month),
        ).where(MonthlyTotal.condo_id == condo_id)
    ).one()
    return earlier, current


def list_fund_balances(condo_id: UUID, month: date) -> list[FundBalance]:
    initial_cents, income_by_fund = get_opening_balances(condo_id), sum_income(condo_id, month)
    balances = []
    for fund, (earlier_income, income) in income_by_fund.items():
        earlier_expenses, expenses = sum_expenses(condo_id, month, fund)
        opening_cents = initial_cents[fund] + earlier_income - earlier_expenses
        balances.append(
            FundBalance(
                fund=fund, opening_cents=opening_cents, income_cents=income, expense_cents=expenses
            )
        )
    return balances


def get_statement(condo_id: UUID, month: date) -> FundStatement:
    other_income = (
        select(*get_columns(IncomeEntry, OtherIncome))
        .where(IncomeEntry.condo_id == condo_id, IncomeEntry.charge_id.is_(None))
        .where(match_months(IncomeEntry.received_on, month, month))
        .order_by(IncomeEntry.received_on, IncomeEntry.id)
    )
    initial_cents = get_opening_balances(condo_id)
    return FundStatement(
        funds=list_fund_balances(condo_id, month),
        other_income=fetch_all(other_income, OtherIncome),
        opening_balances=OpeningBalances(
            ordinary_cents=initial_cents[Fund.ORDINARY], reserve_cents=initial_cents[Fund.RESERVE]
        ),
        is_locked=month in list_closed_months(condo_id),
    )


def record_other_income(member: Member, details: OtherIncomeInput) -> IncomeEntry:
    require_open_months(member.condo_id, [details.received_on])
    cents = -details.amount_cents if details.is_reversal else details.amount_cents
    summary = texts.AUDIT_INCOME.format(title=details.description, amount=format_money(cents))
    record_audit(member, AuditArea.MONEY, summary)
    return insert_row(
        IncomeEntry(
            condo_id=member.condo_id,
            description=details.description,
            fund=details.fund,
            amount_cents=cents,
            received_on=details.received_on,
        )
    )


def set_opening_balances(member: Member, balances: OpeningBalances) -> None:
    lock_ledger(member.condo_id)
    if list_closed_months(member.condo_id):
        message = "Opening balances cannot change while a month is published"
        raise ConflictError("opening_balance_locked", message)
    cents_by_fund = {Fund.ORDINARY: balances.ordinary_cents, Fund.RESERVE: balances.reserve_cents}
    for fund, cents in cents_by_fund.items():
        session.merge(OpeningBalance(condo_id=member.condo_id, fund=fund, amount_cents=cents))
    summary = texts.AUDIT_OPENING.format(
        ordinary=format_money(balances.ordinary_cents), reserve=format_money(balances.reserve_cents)
    )
    record_audit(member, AuditArea.MONEY, summary)
