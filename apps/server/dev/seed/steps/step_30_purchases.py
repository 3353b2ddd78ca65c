"""Group purchases in every state, with questions and proposals."""

from datetime import timedelta
from typing import Any

from sqlalchemy import delete, select

from dev.seed.product_images import draw_product
from dev.seed.steps.step_10_fees import record_payments
from dev.seed.world import World
from varanda.billing.models import IncomeEntry
from varanda.core.database import insert_rows, session
from varanda.packages.models import Package
from varanda.purchases import campaigns, orders, proposals, questions
from varanda.purchases.commitments import refresh_totals
from varanda.purchases.models import Commitment, GroupPurchase
from varanda.purchases.schemas import (
    GroupPurchaseInput,
    PriceTier,
    ProposalInput,
    PurchaseDeliveryInput,
    Shortfall,
)

WATER = {
    "title": "Água mineral, 20 L",
    "description": "Galão retornável da fonte Serra Azul. Traga o vasilhame vazio na retirada.",
    "unit_label": "galões",
    "supplier": "Distribuidora Serra Azul",
    "shop_price_cents": 1800,
    "unit_price_cents": 1450,
    "min_qty": 40,
    "tiers": [
        PriceTier(min_qty=70, unit_price_cents=1290),
        PriceTier(min_qty=100, unit_price_cents=1140),
    ],
    "max_qty_per_person": 8,
    "delivery_details": "Sábado, das 9h às 12h, na portaria.",
}
COFFEE = {
    "title": "Café especial em grãos, 1 kg",
    "description": "Torra média do sul de Minas, direto do produtor e torrado na semana.",
    "unit_label": "pacotes",
    "supplier": "Sítio Boa Vista",
    "shop_price_cents": 11900,
    "unit_price_cents": 8400,
    "min_qty": 30,
    "max_qty": 60,
}
OIL = {
    "title": "Azeite extravirgem, 500 ml",
    "unit_label": "garrafas",
    "supplier": "Empório Mantiqueira",
    "shop_price_cents": 4690,
    "unit_price_cents": 3490,
    "min_qty": 24,
    "tiers": [PriceTier(min_qty=48, unit_price_cents=3190)],
}
DETERGENT = {
    "title": "Sabão líquido, 5 L",
    "unit_label": "galões",
    "supplier": "Atacado Bom Preço",
    "shop_price_cents": 6290,
    "unit_price_cents": 4190,
    "min_qty": 20,
    "delivery_details": "Retirada na portaria, a qualquer hora.",
}
HONEY = {
    "title": "Mel silvestre, 700 g",
    "unit_label": "potes",
    "supplier": "Apiário Flor do Campo",
    "shop_price_cents": 4500,
    "unit_price_cents": 3200,
    "min_qty": 25,
}
QUESTIONS = [
    ("Preciso ter o vasilhame?", "Sim, um vazio por galão. Quem não tiver compra na entrega."),
    ("Qual é a validade da água?", "Três meses a partir do envase, que é feito na véspera."),
    ("Dá para retirar no domingo?", None),
]
PROPOSALS = [
    ("Ração para cães, 15 kg", "O pet shop da esquina dá 20% a partir de dez sacos.", 11),
    ("Cesta de orgânicos", "Um produtor de Ibiúna entrega toda quinta-feira.", 17),
    ("Rede de proteção para varanda", "", 4),
]


def open_campaign(
    world: World, product: str, terms: dict[str, Any], days_left: int, qtys: list[int], my_qty: int
) -> GroupPurchase:
    """Open a campaign to which neighbors commit `qtys`, and the resident login `my_qty`."""
    deadline = world.get_moment(world.today + timedelta(days=days_left), 18)
    photo_id = world.store_image(world.manager.user_id, draw_product(product))
    details = GroupPurchaseInput(**terms, deadline=deadline, photo_ids=[photo_id])
    buyers = zip(world.random.sample(world.neighbors, len(qtys)), qtys, strict=True)
    with world.override_clock(min(deadline - timedelta(days=9), world.get_past(days=1))):
        purchase = campaigns.open_purchase(world.manager, details)
        rows = [
            {"purchase_id": purchase.id, "user_id": m.user_id, "unit_id": m.unit_ids[0], "qty": qty}
            for m, qty in [*buyers, (world.resident, my_qty)]
            if qty
        ]
        insert_rows(Commitment, rows)
        refresh_totals(purchase)
    if days_left < 0:
        with world.override_clock(deadline):
            campaigns.close_purchase(purchase)
    return purchase


def pay_orders(world: World, purchase: GroupPurchase, unpaid_count: int = 0) -> None:
    """Pay every order except the last `unpaid_count`, among which is the resident login's."""
    rows = sorted(orders.lock_orders(purchase), key=lambda row: row[0].id)
    charges = [charge for _, charge in rows[: len(rows) - unpaid_count]]
    record_payments(world, [(charge, purchase.deadline + timedelta(hours=2)) for charge in charges])
    # Purchase money is not condo income.
    session.execute(delete(IncomeEntry).where(IncomeEntry.charge_id.in_(c.id for c in charges)))


def deliver_orders(world: World, purchase: GroupPurchase, *, is_recent: bool = False) -> None:
    """A recent delivery is one short for the resident login, and is not all collected yet."""
    pay_orders(world, purchase)
    is_order = Commitment.purchase_id == purchase.id
    own = session.scalars(select(Commitment).where(is_order).order_by(Commitment.id)).all()[-1]
    shortfalls = [Shortfall(order_id=own.id, delivered_qty=own.qty - 1)] if is_recent else []
    with world.override_clock(purchase.deadline + timedelta(days=5)):
        delivery = PurchaseDeliveryInput(shortfalls=shortfalls)
        orders.record_delivery(world.manager, purchase.id, delivery)
    statement = select(Package).join(Commitment).where(is_order).order_by(Commitment.id.desc())
    for package in session.scalars(statement).all()[3 if is_recent else 0 :]:
        package.collected_at = package.created_at + timedelta(minutes=world.random.randint(9, 300))
        package.confirmed_by = world.concierge.user_id


def seed_discussion(world: World, purchase: GroupPurchase) -> None:
    for index, (text, answer) in enumerate(QUESTIONS):
        with world.override_clock(world.get_past(hours=70 - 30 * index)):
            question = questions.ask_question(world.neighbors[index], purchase.id, text)
            if answer:
                questions.answer_question(world.manager, question.id, answer)
    for index, (title, description, interested_count) in enumerate(PROPOSALS):
        author, *others = world.random.sample(world.neighbors, interested_count)
        with world.override_clock(world.get_past(days=2 + 3 * index)):
            details = ProposalInput(title=title, description=description)
            proposal = proposals.create_proposal(author, details)
        for neighbor in others:
            proposals.set_interest(neighbor, proposal.id, world.random.randint(1, 3))


def seed(world: World) -> None:
    deliver_orders(world, open_campaign(world, "water", WATER, -75, [3, 4, 5] * 9, 4))
    deliver_orders(world, open_campaign(world, "coffee", COFFEE, -48, [1, 2, 3] * 7, 2))
    open_campaign(world, "honey", HONEY, -30, [1, 2] * 5, 1)
    cancelled = open_campaign(world, "oil", OIL, -20, [2, 3] * 6, 0)
    with world.override_clock(cancelled.deadline + timedelta(days=1)):
        campaigns.cancel_purchase(world.manager, cancelled.id, "O fornecedor ficou sem estoque.")
    detergent = open_campaign(world, "detergent", DETERGENT, -6, [1, 2] * 8, 3)
    deliver_orders(world, detergent, is_recent=True)
    pay_orders(world, open_campaign(world, "oil", OIL, -1, [2, 3, 4] * 6, 2), unpaid_count=4)

    seed_discussion(world, open_campaign(world, "water", WATER, 2, [2, 3, 4] * 8 + [4] * 3, 0))
    open_campaign(world, "coffee", COFFEE, 6, [1, 2] * 7, 2)
    open_campaign(world, "honey", {**HONEY, "min_qty": 15}, 9, [1, 2] * 2, 0)
