"""Joint purchases that the main building organizes with two nearby condos."""

from datetime import timedelta

from dev.seed.residents import add_membership, create_user
from dev.seed.world import World, sign_in_member
from varanda.condos.schemas import CondoInput, UnitInput
from varanda.condos.service import insert_condo
from varanda.identity.callers import Member
from varanda.identity.models import AccountRole, Role
from varanda.purchases.joint import service
from varanda.purchases.joint.models import JointPurchase
from varanda.purchases.joint.schemas import JointCommitmentInput, JointPurchaseInput
from varanda.purchases.schemas import PriceTier
from varanda.spending.models import ExpenseCategory

PARTNERS = [("Edifício Manacá", "Denise Rocha"), ("Condomínio Vila Serena", "Álvaro Pinto")]


def create_partner(condo_name: str, manager_name: str) -> Member:
    units = [UnitInput(block="", number=f"{floor}0{door}") for floor in "12345" for door in "1234"]
    condo = insert_condo(CondoInput(name=condo_name, city="São Paulo", state="SP", units=units))
    user = create_user(manager_name, AccountRole.MANAGER)
    add_membership(condo, user, Role.MANAGER)
    return sign_in_member(user.id, condo.id)


def open_campaign(
    managers: list[Member], details: JointPurchaseInput, orders: list[tuple[int, int]]
) -> JointPurchase:
    """`orders` holds the quantity and previous unit price of each of `managers`."""
    organizer, *guests = managers
    purchase = service.open_joint_purchase(organizer, details)
    service.add_condos(purchase, [guest.condo_id for guest in guests])
    for manager, (qty, previous_price_cents) in zip(managers, orders, strict=True):
        order = JointCommitmentInput(qty=qty, previous_price_cents=previous_price_cents)
        service.commit_condo(manager, purchase.id, order)
    return purchase


def seed(world: World) -> None:
    managers = [world.manager, *(create_partner(*partner) for partner in PARTNERS)]
    tanks = JointPurchaseInput(
        title="Limpeza de caixas d'água",
        description="Limpeza semestral com laudo de potabilidade.",
        unit_label="caixas",
        supplier="Hidrolimpa",
        category=ExpenseCategory.CLEANING,
        unit_price_cents=62_000,
        min_qty=6,
        deadline=world.get_moment(world.today - timedelta(days=3), 18),
    )
    with world.override_clock(world.get_past(days=14)):
        purchase = open_campaign(managers, tanks, [(4, 85_000), (2, 79_000), (3, 90_000)])
    with world.override_clock(tanks.deadline):
        service.close_joint_purchase(purchase)

    extinguishers = JointPurchaseInput(
        title="Recarga de extintores",
        description="Recarga anual com selo do Inmetro e extintores de reserva durante o serviço.",
        unit_label="extintores",
        supplier="Protege Extintores",
        category=ExpenseCategory.MAINTENANCE,
        unit_price_cents=5800,
        min_qty=50,
        tiers=[
            PriceTier(min_qty=100, unit_price_cents=4900),
            PriceTier(min_qty=160, unit_price_cents=4300),
        ],
        deadline=world.get_moment(world.today + timedelta(days=12), 18),
    )
    with world.override_clock(world.get_past(days=2)):
        open_campaign(managers, extinguishers, [(64, 7500), (28, 7200), (46, 6900)])
