"""Writes a condo's expense history in bulk. Supplier names are invented."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from dev.seed.world import World
from varanda.billing.models import Fund
from varanda.core.database import insert_rows
from varanda.core.search import fold_text
from varanda.identity.callers import Member
from varanda.spending.ledger import rebuild_totals
from varanda.spending.models import Expense
from varanda.spending.models import ExpenseCategory as Category

REFERENCE_UNIT_COUNT = 120
# Cents per m³ or kWh.
TARIFFS = {Category.WATER: 1_120, Category.ENERGY: 94, Category.GAS: 860}


@dataclass(frozen=True)
class Bill:
    """A monthly bill of a building with `REFERENCE_UNIT_COUNT` units."""

    day: int
    category: Category
    description: str
    supplier: str
    reais: int
    # The largest relative deviation from `reais` in a month.
    variation: float = 0


BILLS = (
    Bill(5, Category.STAFF, "Salários", "Folha de pagamento", 28_400, 0.015),
    Bill(20, Category.STAFF, "INSS e FGTS", "Receita Federal", 10_650, 0.015),
    Bill(2, Category.STAFF, "Vale-transporte e refeição", "Benefícios Aurora", 4_380, 0.03),
    Bill(20, Category.STAFF, "Provisão de 13º e férias", "Folha de pagamento", 4_700),
    Bill(8, Category.WATER, "Conta de água e esgoto", "Águas da Capital", 12_300, 0.05),
    Bill(12, Category.ENERGY, "Energia das áreas comuns", "Luz Paulistana", 7_100, 0.04),
    Bill(14, Category.GAS, "Gás da central", "Gás Bandeirante", 2_300, 0.05),
    Bill(10, Category.ELEVATORS, "Manutenção dos elevadores", "Elevadores Vertical", 2_280),
    Bill(7, Category.ADMINISTRATION, "Assessoria contábil", "Contábil Paineiras", 3_600),
    Bill(15, Category.SECURITY, "Câmeras e alarme", "Sentinela Monitoramento", 1_850),
    Bill(6, Category.CLEANING, "Material de limpeza", "Distribuidora Alvorada", 1_450, 0.1),
    Bill(18, Category.GARDEN, "Jardinagem", "Verde Vivo Paisagismo", 1_100),
    Bill(9, Category.GARDEN, "Tratamento da piscina", "Piscinas Azul-Mar", 780),
    Bill(16, Category.INSURANCE, "Seguro predial", "Seguradora Horizonte", 1_240),
    Bill(22, Category.MAINTENANCE, "Bombas e portões", "Hidromec Serviços", 1_380),
    Bill(24, Category.MAINTENANCE, "Material elétrico e hidráulico", "Casa Tupi", 1_300, 0.2),
    Bill(28, Category.TAXES, "Tarifas bancárias", "Banco Meridiano", 410, 0.08),
)


def build_expense(
    world: World, manager: Member, bill: Bill, month: date, cents: int, **columns: Any
) -> dict[str, Any]:
    day, tariff = month.replace(day=bill.day), TARIFFS.get(bill.category)
    return {
        "condo_id": manager.condo_id,
        "created_by": manager.user_id,
        "created_at": min(world.get_moment(day, 15), world.now),
        "date": day,
        "category": bill.category,
        "description": bill.description,
        "supplier": bill.supplier,
        "supplier_key": fold_text(bill.supplier),
        "amount_cents": cents,
        "fund": Fund.ORDINARY,
        "consumption": max(1, cents // tariff) if tariff else None,
        "receipt_file_ids": [],
        "receipt_restriction": None,
        "next_due_on": None,
        **columns,
    }


def generate_amount(world: World, bill: Bill, scale: float = 1) -> int:
    cents = round(bill.reais * scale) * 100
    return round(cents * (1 + world.random.uniform(-bill.variation, bill.variation)))


def insert_expenses(world: World, condo_id: UUID, rows: list[dict[str, Any]]) -> None:
    """Insert the `rows` that are not in the future, and rebuild the condo's rollup."""
    keyed_rows = [{**row, "description_key": fold_text(row["description"])} for row in rows]
    insert_rows(Expense, [row for row in keyed_rows if row["date"] <= world.today])
    rebuild_totals(condo_id)


def seed_expenses(
    world: World,
    manager: Member,
    unit_count: int,
    months: Sequence[date],
) -> None:
    """Record the usual bills of `months`, about R$710 a month per unit, in the manager's condo."""
    size = unit_count / REFERENCE_UNIT_COUNT
    scales = {category: size * world.random.uniform(0.8, 1.2) for category in Category}
    rows = [
        build_expense(
            world,
            manager,
            bill,
            month,
            generate_amount(world, bill, scales[bill.category]),
        )
        for month in months
        for bill in BILLS
    ]
    insert_expenses(world, manager.condo_id, rows)
