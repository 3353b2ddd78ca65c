"""Figures across a company's condos. No statement count here depends on their number."""

from collections import defaultdict
from datetime import date
from statistics import median
from uuid import UUID

from sqlalchemy import select

from varanda.companies.schemas import CompanyDashboard, CondoCost, PortfolioCosts, PortfolioTotals
from varanda.core.clock import get_today
from varanda.core.csv_export import CsvValue, build_csv, convert_to_reais
from varanda.core.database import session
from varanda.core.i18n import Language, Text
from varanda.core.months import start_of_month
from varanda.identity.models import Condo
from varanda.overview.schemas import CondoStatus
from varanda.overview.statuses import list_condo_statuses
from varanda.spending.models import ExpenseCategory
from varanda.spending.summary import get_costs_per_unit

# A portfolio can span time zones; its headings and defaults follow Brasília time.
COMPANY_TIME_ZONE = "America/Sao_Paulo"
YES, NO = Text("Yes", "Sim"), Text("No", "Não")
CSV_HEADER = (
    Text("Condo", "Condomínio"),
    Text("City", "Cidade"),
    Text("Units", "Unidades"),
    Text("Open requests", "Chamados abertos"),
    Text("Members waiting", "Cadastros pendentes"),
    Text("Overdue", "Em atraso"),
    Text("Billed this month", "Cobrado no mês"),
    Text("Collected this month", "Recebido no mês"),
    Text("Monthly balance", "Saldo do mês"),
    Text("Fee not issued", "Taxa não emitida"),
    Text("Report due", "Contas a publicar"),
)


def get_current_month() -> date:
    return start_of_month(get_today(COMPANY_TIME_ZONE))


def get_dashboard(company_id: UUID) -> CompanyDashboard:
    condos = list_condo_statuses(Condo.company_id == company_id)
    totals = PortfolioTotals(
        unit_count=sum(condo.unit_count for condo in condos),
        open_request_count=sum(condo.open_request_count for condo in condos),
        overdue_cents=sum(condo.overdue_cents for condo in condos),
        billed_cents=sum(condo.billed_cents for condo in condos),
        collected_cents=sum(condo.collected_cents for condo in condos),
        balance_cents=sum(condo.balance_cents for condo in condos),
        fee_due_count=sum(condo.is_fee_due for condo in condos),
        report_due_count=sum(condo.is_report_due for condo in condos),
    )
    return CompanyDashboard(month=get_current_month(), totals=totals, condos=condos)


def build_csv_row(condo: CondoStatus) -> list[CsvValue]:
    amounts = (condo.overdue_cents, condo.billed_cents, condo.collected_cents, condo.balance_cents)
    return [
        condo.name,
        condo.city,
        condo.unit_count,
        condo.open_request_count,
        condo.pending_member_count,
        *map(convert_to_reais, amounts),
        YES if condo.is_fee_due else NO,
        YES if condo.is_report_due else NO,
    ]


def export_dashboard(company_id: UUID, language: Language) -> bytes:
    condos = list_condo_statuses(Condo.company_id == company_id)
    return build_csv([CSV_HEADER, *map(build_csv_row, condos)], language)


def compare_costs(company_id: UUID) -> list[PortfolioCosts]:
    """Return the total and then each category, by descending median."""
    rows = session.execute(select(Condo.id, Condo.name).where(Condo.company_id == company_id))
    names = {row.id: row.name for row in rows}
    costs: defaultdict[ExpenseCategory | None, list[CondoCost]] = defaultdict(list)
    for condo_id, by_category in get_costs_per_unit(list(names), get_current_month()).items():
        for category, cents in [(None, sum(by_category.values())), *by_category.items()]:
            cost = CondoCost(condo_id=condo_id, name=names[condo_id], cost_cents=cents)
            costs[category].append(cost)
    comparisons = [
        PortfolioCosts(
            category=category,
            median_cents=round(median(condo.cost_cents for condo in condos)),
            condos=sorted(condos, key=lambda condo: (-condo.cost_cents, condo.name)),
        )
        for category, condos in costs.items()
    ]
    return sorted(comparisons, key=lambda item: (item.category is not None, -item.median_cents))
