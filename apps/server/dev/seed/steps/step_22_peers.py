"""Twelve buildings with their own managers, which share their cost per unit."""

from dev.seed.expenses import seed_expenses
from dev.seed.residents import add_membership, create_user
from dev.seed.world import World, sign_in_member
from varanda.condos.schemas import CondoInput, UnitInput
from varanda.condos.service import insert_condo
from varanda.identity.models import AccountRole, Role
from varanda.savings.comparisons import set_consent

MANAGER_NAMES = {
    "Edifício Araucária": "Denise Prado",
    "Residencial Buriti": "Edson Vilela",
    "Edifício Cambuci": "Flávia Rezende",
    "Condomínio Cedro": "Gilberto Matos",
    "Edifício Embaúba": "Heloísa Brandão",
    "Residencial Guapuruvu": "Ivan Siqueira",
    "Edifício Imbuia": "Jussara Fontes",
    "Condomínio Jatobá": "Leandro Queiroz",
    "Residencial Macaúba": "Marlene Tavares",
    "Edifício Oiti": "Nelson Peixoto",
    "Condomínio Pitangueira": "Olívia Sampaio",
    "Residencial Tipuana": "Wagner Dutra",
}


def seed(world: World) -> None:
    for condo_name, manager_name in MANAGER_NAMES.items():
        floors = range(1, world.random.randint(16, 26))
        units = [UnitInput(number=f"{floor}{door}") for floor in floors for door in range(1, 5)]
        condo = insert_condo(CondoInput(name=condo_name, city="São Paulo", state="SP", units=units))
        user = create_user(manager_name, AccountRole.MANAGER)
        add_membership(condo, user, Role.MANAGER)
        manager = sign_in_member(user.id, condo.id)
        seed_expenses(world, manager, len(units), world.months[-5:])
        set_consent(manager, is_opted_in=True)
