"""Creates Residencial Ipê, a 120-unit building, and the people in it. All names are invented."""

from datetime import timedelta
from random import Random

from sqlalchemy import select

from dev.fakes import AdjustableClock
from dev.seed.world import World, sign_in_member
from varanda.condos.schemas import CondoInput, UnitInput
from varanda.condos.service import insert_condo
from varanda.core.database import insert_row, session
from varanda.core.search import fold_text
from varanda.identity.callers import Member
from varanda.identity.models import (
    AccountRole,
    Condo,
    Membership,
    MembershipStatus,
    Occupancy,
    Role,
    Unit,
    User,
)

INVITE_CODE = "VARANDA2"
AREAS_BY_DOOR = {1: 80, 2: 80, 3: 60, 4: 100}
FIRST_NAMES = """Beatriz João Camila Rafael Larissa Pedro Fernanda Lucas Juliana Thiago
Mariana Bruno Patrícia Gustavo Renata André Letícia Felipe Aline Rodrigo Helena Otávio Sônia Caio"""
LAST_NAMES = """Lima Pereira Santos Oliveira Costa Almeida Nogueira Barbosa Carvalho Teixeira
Moreira Araújo Yamamoto Cardoso Figueiredo Monteiro Gonçalves"""


def create_user(name: str, role: AccountRole, email: str | None = None) -> User:
    address = email or f"{fold_text(name).replace(' ', '.')}@varanda.example"
    return insert_row(User(email=address, name=name, role_default=role))


def add_membership(
    condo: Condo,
    user: User,
    role: Role,
    unit: Unit | None = None,
    occupancy: Occupancy = Occupancy.OWNER,
    status: MembershipStatus = MembershipStatus.ACTIVE,
) -> None:
    insert_row(
        Membership(
            condo_id=condo.id,
            user_id=user.id,
            unit_id=unit.id if unit else None,
            occupancy=occupancy if unit else None,
            role=role,
            status=status,
        )
    )


def create_building() -> Condo:
    total_area = 3 * 10 * sum(AREAS_BY_DOOR.values())
    units = [
        UnitInput(block=block, number=f"{floor}0{door}", fraction=f"{area}/{total_area}")
        for block in "ABC"
        for floor in range(1, 11)
        for door, area in AREAS_BY_DOOR.items()
    ]
    details = CondoInput(name="Residencial Ipê", city="São Paulo", state="SP", units=units)
    condo = insert_condo(details)
    condo.invite_code = INVITE_CODE
    return condo


def create_world(clock: AdjustableClock) -> World:
    now, previous, random = clock(), clock.frozen_at, Random(1)
    clock.freeze(now - timedelta(days=760))
    condo = create_building()
    units = list(
        session.scalars(select(Unit).where(Unit.condo_id == condo.id).order_by(Unit.position))
    )

    def add_member(user: User, role: Role, unit: Unit | None, is_tenant: bool = False) -> Member:
        add_membership(condo, user, role, unit, Occupancy.TENANT if is_tenant else Occupancy.OWNER)
        return sign_in_member(user.id, condo.id)

    ana = create_user("Ana Souza", AccountRole.RESIDENT, "resident@varanda.example")
    marcos = create_user("Marcos Ribeiro", AccountRole.MANAGER, "manager@varanda.example")
    jose = create_user("José Batista", AccountRole.RESIDENT, "concierge@varanda.example")
    first_names, last_names = FIRST_NAMES.split(), LAST_NAMES.split()
    names = [
        f"{first_names[index % len(first_names)]} {last_names[index % len(last_names)]}"
        for index in range(86)
    ]
    users = [create_user(name, AccountRole.RESIDENT) for name in names]
    homes = random.sample(units[1:-1], len(users))
    world = World(
        clock=clock,
        now=now,
        condo=condo,
        units=units,
        resident=add_member(ana, Role.RESIDENT, units[0]),
        manager=add_member(marcos, Role.MANAGER, units[-1]),
        concierge=add_member(jose, Role.CONCIERGE, None),
        neighbors=[
            add_member(user, Role.RESIDENT, unit, is_tenant=random.random() < 0.25)
            for user, unit in zip(users[2:], homes[2:], strict=True)
        ],
    )
    clock.frozen_at = previous
    users[0].name, users[0].email = "Carla Mendes", "pending@varanda.example"
    for user, unit in zip(users[:2], homes[:2], strict=True):
        add_membership(condo, user, Role.RESIDENT, unit, status=MembershipStatus.PENDING)
    return world
