"""The unit directory, and one unit's occupants and balance."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Label, Text, exists, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from varanda.billing.charges import IS_CONDO_DEBT, IS_UNPAID, match_visible_charges
from varanda.billing.late_fees import get_late_fee, get_rates
from varanda.billing.models import Charge, ChargeKind, ChargeStatus
from varanda.collections.schemas import DirectoryUnit, Occupant, UnitAccount
from varanda.condos.members import remove_membership
from varanda.core.database import fetch_all, get_columns, get_row, session
from varanda.core.errors import NotFoundError
from varanda.core.money import sum_cents
from varanda.core.pagination import Page, SearchQuery, fetch_page
from varanda.core.search import match_search
from varanda.files.schemas import select_person
from varanda.identity.callers import Member
from varanda.identity.directory import IS_ACTIVE
from varanda.identity.models import Membership, Occupancy, Unit, User

OCCUPANT_NAMES = (
    select(User.name).join_from(Membership, User).where(Membership.unit_id == Unit.id, IS_ACTIVE)
)


def select_names(occupancy: Occupancy) -> Label[Sequence[str]]:
    names = OCCUPANT_NAMES.where(Membership.occupancy == occupancy).order_by(User.name)
    return func.array(names.scalar_subquery(), type_=ARRAY(Text)).label(f"{occupancy}_names")


def list_directory(manager: Member, query: SearchQuery) -> Page[DirectoryUnit]:
    overdue = select(sum_cents(Charge.amount_cents, IS_CONDO_DEBT)).where(
        Charge.unit_id == Unit.id, IS_UNPAID
    )
    has_matching_name = OCCUPANT_NAMES.where(match_search(query.search, User.name)).exists()
    statement = select(
        *get_columns(Unit, DirectoryUnit),
        *map(select_names, Occupancy),
        overdue.label("overdue_cents"),
    ).where(
        Unit.condo_id == manager.condo_id,
        match_search(query.search, Unit.label) | has_matching_name,
    )
    return fetch_page(statement, DirectoryUnit, query, (Unit.position,), descending=False)


def list_occupants(unit_id: UUID) -> list[Occupant]:
    statement = (
        select(
            Membership.id.label("membership_id"),
            *get_columns(Membership, Occupant),
            select_person("person"),
            User.email,
        )
        .join_from(Membership, User)
        .where(Membership.unit_id == unit_id, IS_ACTIVE)
    )
    return fetch_all(statement.order_by(Membership.occupancy, User.name), Occupant)


def get_accessible_unit(member: Member, unit_id: UUID) -> Unit:
    if not member.is_manager and unit_id not in member.unit_ids:
        raise NotFoundError(f"Unit {unit_id} does not exist")
    return get_row(Unit, unit_id)


def list_unit_charges(member: Member, unit_id: UUID, *, unpaid_only: bool) -> Sequence[Charge]:
    """List the visible charges that are owed to the condo, which excludes purchases."""
    statement = select(Charge).where(
        Charge.unit_id == unit_id, Charge.kind != ChargeKind.PURCHASE, match_visible_charges(member)
    )
    if unpaid_only:
        statement = statement.where(IS_UNPAID)
    return session.scalars(statement.order_by(Charge.due_date, Charge.id)).all()


def can_certify(member: Member, unit_id: UUID) -> bool:
    """Managers and owners get a no-debt certificate while nothing is past due."""
    is_past_due = (
        IS_UNPAID & (Charge.due_date < member.today) & (Charge.kind != ChargeKind.PURCHASE)
    )
    has_debt = exists().where(Charge.unit_id == unit_id, is_past_due)
    is_entitled = member.is_manager or unit_id in member.owned_unit_ids
    return is_entitled and not session.scalar(select(has_debt))


def get_unit_account(member: Member, unit_id: UUID) -> UnitAccount:
    unit = get_accessible_unit(member, unit_id)
    unpaid = list_unit_charges(member, unit_id, unpaid_only=True)
    rates = get_rates(member.condo_id)
    late_fees = {
        charge.id: get_late_fee(charge, member.today, rates).total_cents for charge in unpaid
    }
    overdue = [charge for charge in unpaid if charge.status == ChargeStatus.OVERDUE]
    negotiable = [charge for charge in overdue if charge.payer_id is None]
    return UnitAccount(
        id=unit.id,
        label=unit.label,
        fraction=unit.fraction,
        open_cents=sum(
            charge.amount_cents for charge in unpaid if charge.status == ChargeStatus.OPEN
        ),
        overdue_cents=sum(charge.amount_cents for charge in overdue),
        late_fee_cents=sum(late_fees.values()),
        negotiable_charge_ids=[charge.id for charge in negotiable],
        negotiable_cents=sum(charge.amount_cents + late_fees[charge.id] for charge in negotiable),
        is_certificate_available=can_certify(member, unit_id),
        occupants=list_occupants(unit_id) if member.is_manager else [],
    )


def move_out(manager: Member, unit_id: UUID, occupancy: Occupancy) -> None:
    """Remove the unit's owners or its tenants. Its debt stays with the unit."""
    leaving = [occupant for occupant in list_occupants(unit_id) if occupant.occupancy == occupancy]
    # The caller goes last, since each removal checks that they still manage the condo.
    for occupant in sorted(leaving, key=lambda occupant: occupant.person.id == manager.user_id):
        remove_membership(manager, occupant.membership_id)
