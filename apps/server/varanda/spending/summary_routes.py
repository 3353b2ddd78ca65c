from varanda.core.routing import route
from varanda.identity.access import MANAGERS, MEMBERS
from varanda.identity.callers import Member
from varanda.spending import budgets, funds, summary
from varanda.spending.summary_schemas import (
    AnnualBudget,
    BreakdownQuery,
    BudgetInput,
    BudgetQuery,
    CategoryBreakdown,
    FundStatement,
    MonthQuery,
    OpeningBalances,
    OtherIncome,
    OtherIncomeInput,
    SpendingQuery,
    SpendingSummary,
    UnitShare,
)


@route("GET", "/condos/<uuid:condo_id>/spending-summary", MEMBERS)
def get_spending_summary(member: Member, query: SpendingQuery) -> SpendingSummary:
    return summary.get_summary(member, query)


@route("GET", "/condos/<uuid:condo_id>/spending-breakdown", MEMBERS)
def get_spending_breakdown(member: Member, query: BreakdownQuery) -> CategoryBreakdown:
    return summary.get_breakdown(member.condo_id, query)


@route("GET", "/condos/<uuid:condo_id>/my-share", MEMBERS)
def get_unit_share(member: Member) -> UnitShare:
    return summary.get_unit_share(member)


@route("GET", "/condos/<uuid:condo_id>/budget", MEMBERS)
def get_budget(member: Member, query: BudgetQuery) -> AnnualBudget:
    return budgets.get_budget(member.condo_id, query.year)


@route("PUT", "/condos/<uuid:condo_id>/budget", MANAGERS)
def save_budget(member: Member, body: BudgetInput) -> None:
    budgets.save_budget(member, body)


@route("GET", "/condos/<uuid:condo_id>/funds", MEMBERS)
def get_fund_statement(member: Member, query: MonthQuery) -> FundStatement:
    return funds.get_statement(member.condo_id, query.month)


@route("PUT", "/condos/<uuid:condo_id>/opening-balances", MANAGERS)
def set_opening_balances(member: Member, body: OpeningBalances) -> None:
    funds.set_opening_balances(member, body)


@route("POST", "/condos/<uuid:condo_id>/other-income", MANAGERS, status=201)
def record_other_income(member: Member, body: OtherIncomeInput) -> OtherIncome:
    return OtherIncome.model_validate(funds.record_other_income(member, body))
