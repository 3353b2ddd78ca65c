"""Horizonte Administradora, its staff, and twelve condos at different points of the month."""

from dataclasses import dataclass
from datetime import timedelta

from dev.seed.expenses import seed_expenses
from dev.seed.residents import FIRST_NAMES, LAST_NAMES, add_membership, create_user
from dev.seed.steps.step_10_fees import issue_monthly_fee, mark_past_due_charges, record_payments
from dev.seed.world import World, sign_in_member
from varanda.companies import links, service
from varanda.companies.models import CompanyStaff, StaffInvitation
from varanda.companies.schemas import CompanyInput
from varanda.condos.schemas import CondoInput, UnitInput
from varanda.condos.units import list_units
from varanda.core.database import get_row, insert_row, session
from varanda.identity.callers import Caller, Member
from varanda.identity.models import (
    AccountRole,
    Company,
    Condo,
    MembershipStatus,
    Role,
    Unit,
    UserSession,
)
from varanda.maintenance.schemas import RequestInput
from varanda.maintenance.service import file_request
from varanda.reports.schemas import MonthlyReportInput
from varanda.reports.service import publish_report
from varanda.spending.budgets import save_budget
from varanda.spending.summary_schemas import BudgetInput

FEE_CENTS_PER_UNIT = (71_400, 74_550, 78_750, 81_900, 86_100)
BUDGET_PERCENTS = {"staff": 58, "water": 15, "energy": 9, "maintenance": 12, "administration": 9}
REQUESTS = (
    ("elevator", "Elevador social", "Está parando desnivelado no térreo."),
    ("plumbing", "Garagem", "Goteira no teto, perto da vaga 12."),
    ("electrical", "Escada", "Lâmpada queimada entre o 3º e o 4º andar."),
    ("security", "Portão de pedestres", "A fechadura não trava sozinha."),
    ("cleaning", "Hall de entrada", "Tapete encharcado depois da chuva."),
)


@dataclass(frozen=True)
class Client:
    name: str
    city: str
    floor_count: int
    debtor_count: int = 0
    request_count: int = 0
    applicant_count: int = 0
    has_fee: bool = True
    has_report: bool = True


CLIENTS = (
    Client("Edifício Aurora", "Santos", 12, 7, 5, has_fee=False, has_report=False),
    Client("Residencial Bela Vista", "São Paulo", 14, 3, 3, has_report=False),
    Client("Condomínio Costa Verde", "Guarujá", 8, 4, 2, has_fee=False),
    Client("Edifício Dom Pedro", "Campinas", 6, 1, 1, applicant_count=2),
    Client("Residencial Flamboyant", "Santo André", 10, 2),
    Client("Edifício Itararé", "São Vicente", 5, request_count=1, has_fee=False),
    Client("Condomínio Jardim das Palmeiras", "Jundiaí", 12, 2, 4, has_report=False),
    Client("Edifício Maresias", "Santos", 7, 1, 2),
    Client("Residencial Mirante da Serra", "Atibaia", 6),
    Client("Edifício Ouro Preto", "São Paulo", 9, 3, 1, applicant_count=1, has_report=False),
    Client("Condomínio Porto Belo", "Praia Grande", 8, 1),
    Client("Villa Toscana", "Sorocaba", 4, request_count=1),
)


def add_residents(world: World, client: Client, condo: Condo) -> Member:
    """Add a resident manager, residents and applicants, and return one resident."""
    people = [(Role.MANAGER, MembershipStatus.ACTIVE)]
    people += [(Role.RESIDENT, MembershipStatus.ACTIVE)] * 3
    people += [(Role.RESIDENT, MembershipStatus.PENDING)] * client.applicant_count
    user_ids = []
    for unit, (role, status) in zip(list_units(condo.id), people, strict=False):
        first_name = world.random.choice(FIRST_NAMES.split())
        name = f"{first_name} {world.random.choice(LAST_NAMES.split())}"
        email = f"apto{unit.number}.condo{CLIENTS.index(client) + 1}@varanda.example"
        user = create_user(name, AccountRole.RESIDENT, email)
        add_membership(condo, user, role, get_row(Unit, unit.id), status=status)
        user_ids.append(user.id)
    return sign_in_member(user_ids[1], condo.id)


def seed_fees(world: World, client: Client, staff: Member, total_cents: int) -> None:
    months = world.months[-3:] if client.has_fee else world.months[-3:-1]
    for month_index, month in enumerate(months):
        payments = []
        for index, charge in enumerate(issue_monthly_fee(world, staff, month, total_cents)):
            paid_at = world.get_moment(month + timedelta(days=world.random.randint(0, 11)), 14)
            is_debtor = 0 < index <= client.debtor_count and (month_index > 0 or index % 2 == 1)
            if not is_debtor and paid_at < world.now:
                payments.append((charge, paid_at))
        record_payments(world, payments)


def seed_client(world: World, company: Company, client: Client) -> None:
    floors = range(1, client.floor_count + 1)
    units = [UnitInput(number=f"{floor}{door}") for floor in floors for door in range(1, 5)]
    with world.override_clock(world.get_moment(world.months[-4])):
        details = CondoInput(name=client.name, city=client.city, state="SP", units=units)
        condo = links.create_condo(company, details)
    staff = sign_in_member(company.owner_user_id, condo.id)
    resident = add_residents(world, client, condo)
    total_cents = len(units) * world.random.choice(FEE_CENTS_PER_UNIT)
    seed_fees(world, client, staff, total_cents)
    seed_expenses(world, staff, len(units), world.months[-3:])
    if not client.has_fee:
        entries = [
            {"category": category, "amountCents": total_cents * 12 * percent // 100}
            for category, percent in BUDGET_PERCENTS.items()
        ]
        save_budget(
            staff, BudgetInput.model_validate({"year": world.today.year, "entries": entries})
        )
    if client.has_report:
        with world.override_clock(min(world.get_moment(world.months[-1]), world.now)):
            publish_report(staff, MonthlyReportInput(month=world.months[-2]))
    for category, location, text in world.random.sample(REQUESTS, client.request_count):
        request = {"category": category, "location": location, "text": text}
        with world.override_clock(world.get_past(days=world.random.uniform(1, 9))):
            file_request(resident, RequestInput.model_validate(request))


def seed(world: World) -> None:
    owner = create_user("Cláudia Ferraz", AccountRole.COMPANY, "company@varanda.example")
    session_id = insert_row(UserSession(user_id=owner.id)).id
    company = service.create_company(
        Caller(owner.id, session_id, owner.name, owner.language),
        CompanyInput(name="Horizonte Administradora", tax_id="12.ABC.345/01DE-35"),
    )
    for name in ("Diego Amaral", "Priscila Rocha"):
        user = create_user(name, AccountRole.COMPANY)
        session.add(CompanyStaff(company_id=company.id, user_id=user.id))
    session.add(StaffInvitation(company_id=company.id, email="tiago.neves@varanda.example"))
    for client in CLIENTS:
        seed_client(world, company, client)
    mark_past_due_charges(world)
    with world.override_clock(world.get_past(days=4)):
        links.request_link(company, world.condo.invite_code)
