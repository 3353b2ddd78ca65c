"""Contracts, one awarded and one open bid comparison, ideas, and a measured initiative."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dev.seed.steps.step_20_spending import LED_AGE, MONITORING_AGE
from dev.seed.world import World
from varanda.core.database import insert_rows, session
from varanda.savings import alerts, comparisons, contracts, ideas, initiatives, tenders
from varanda.savings.models import BidVote, IdeaSupport, SpendingAlert, SpendingAlertStatus
from varanda.savings.models import SpendingAlertKind as Kind
from varanda.savings.schemas import (
    BidInput,
    ContractInput,
    IdeaInput,
    InitiativeInput,
    TenderAward,
    TenderInput,
)
from varanda.spending.models import ExpenseCategory as Category

# Supplier, monthly reais, one-time reais, notes, vote count.
BidRow = tuple[str, int, int, str, int]
MONITORING_BIDS: list[BidRow] = [
    ("Sentinela Monitoramento", 1_850, 0, "Aproveita as câmeras existentes.", 34),
    ("Guardião Sistemas", 2_590, 0, "Contraproposta do fornecedor atual.", 6),
]
ELEVATOR_BIDS: list[BidRow] = [
    ("Ascenda Elevadores", 2_280, 0, "Peças incluídas. Atendimento em até 2 horas.", 27),
    ("Prumo Elevadores", 2_150, 4_800, "Exige a troca do quadro de comando.", 5),
    ("Elevadores Vertical", 2_990, 0, "Contraproposta do fornecedor atual.", 9),
]
IDEAS = [
    (Category.ENERGY, "Lâmpadas LED na garagem", "As fluorescentes ficam acesas o dia todo.", 38),
    (Category.STAFF, "Portaria remota à noite", "Um prédio vizinho adotou e gostou.", 7),
    (Category.GARDEN, "Regar com água da chuva", "Uma cisterna cabe atrás do bloco C.", 16),
    (Category.WATER, "Hidrômetro por unidade", "Cada um paga o que usa, e vazamento aparece.", 29),
]


def add_contract(
    world: World, category: Category, title: str, supplier: str, reais: int, days_left: int
) -> TenderInput:
    """Add a contract, and return the input that would open a tender for it."""
    details = ContractInput(
        title=title,
        supplier=supplier,
        category=category,
        monthly_cents=reais * 100,
        renews_on=world.today + timedelta(days=days_left),
    )
    contract_id = contracts.create_contract(world.manager, details).id
    return TenderInput(
        title=title, category=category, current_monthly_cents=reais * 100, contract_id=contract_id
    )


def run_tender(world: World, details: TenderInput, rows: list[BidRow]) -> tuple[UUID, UUID]:
    """Return the ids of the tender and of its first bid."""
    tender_id, voters, bid_ids = (
        tenders.open_tender(world.manager, details).id,
        iter(world.neighbors),
        [],
    )
    for supplier, monthly, upfront, notes, vote_count in rows:
        bid = BidInput(
            supplier=supplier, monthly_cents=monthly * 100, upfront_cents=upfront * 100, notes=notes
        )
        bid_ids.append(tenders.add_bid(world.manager, tender_id, bid).id)
        vote = {"tender_id": tender_id, "bid_id": bid_ids[-1]}
        insert_rows(BidVote, [{**vote, "user_id": next(voters).user_id} for _ in range(vote_count)])
    return tender_id, bid_ids[0]


def seed_contracts(world: World) -> None:
    first_month = world.months[-1 - MONITORING_AGE]
    with world.override_clock(world.get_moment(first_month - timedelta(days=12))):
        details = add_contract(
            world, Category.SECURITY, "Câmeras e alarme", "Guardião Sistemas", 2_870, 90
        )
        tender_id, bid_id = run_tender(world, details, MONITORING_BIDS)
        note = "Menor preço, mesma cobertura e a preferida dos moradores."
        award = TenderAward(bid_id=bid_id, note=note, first_month=first_month)
        tenders.award_tender(world.manager, tender_id, award)
    add_contract(world, Category.INSURANCE, "Seguro predial", "Seguradora Horizonte", 1_240, 205)
    add_contract(world, Category.ADMINISTRATION, "Contabilidade", "Contábil Paineiras", 3_600, 118)
    with world.override_clock(world.get_past(days=4)):
        details = add_contract(
            world, Category.ELEVATORS, "Contrato dos elevadores", "Elevadores Vertical", 3_240, 41
        )
        details.scope = "Manutenção mensal dos três elevadores, com plantão 24 horas."
        run_tender(world, details, ELEVATOR_BIDS)


def seed_ideas(world: World) -> None:
    idea_ids = []
    for index, (category, title, text, support_count) in enumerate(IDEAS):
        with world.override_clock(world.get_past(days=(350, 60, 16, 5)[index])):
            details = IdeaInput(title=title, text=text, category=category)
            idea_ids.append(ideas.propose_idea(world.neighbors[-1 - index], details).id)
        supporters = world.neighbors[:support_count]
        insert_rows(
            IdeaSupport, [{"idea_id": idea_ids[-1], "user_id": s.user_id} for s in supporters]
        )
    first_month = world.months[-1 - LED_AGE]
    with world.override_clock(world.get_moment(first_month)):
        initiative = InitiativeInput(
            title=IDEAS[0][1],
            category=Category.ENERGY,
            baseline_cents=860_000,
            first_month=first_month,
            idea_id=idea_ids[0],
        )
        initiatives.start_initiative(world.manager, initiative)
    with world.override_clock(world.get_past(days=50)):
        ideas.decline_idea(world.manager, idea_ids[1], "Depende de assembleia. Entra na pauta.")


def seed(world: World) -> None:
    seed_contracts(world)
    seed_ideas(world)
    comparisons.set_consent(world.manager, is_opted_in=True)
    alerts.refresh_alerts(world.condo.id)
    missing_receipts = select(SpendingAlert.id).filter_by(
        condo_id=world.condo.id, kind=Kind.MISSING_RECEIPT
    )
    for alert_id in session.scalars(missing_receipts.where(alerts.IS_OPEN)).all():
        note = "Já pedi a segunda via ao fornecedor."
        alerts.resolve_alert(world.manager, alert_id, SpendingAlertStatus.ACTED, note)
