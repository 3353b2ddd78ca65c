import secrets
from uuid import UUID

from sqlalchemy import func, select

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.condos.schemas import CondoDetail, CondoInput, CondoUpdate, Invite
from varanda.condos.states import get_default_time_zone
from varanda.condos.units import insert_units, list_units, validate_units
from varanda.core.database import fetch_one, get_columns, insert_row, lock_row, session
from varanda.core.errors import NotFoundError
from varanda.core.i18n import Text
from varanda.core.rate_limits import enforce_client_rate_limit
from varanda.identity.callers import Caller, Member
from varanda.identity.models import Condo, Membership, MembershipStatus, Role, Unit

# Omits 0, 1, I and O, which are confused when read aloud or from paper.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
CODE_LENGTH = 8

CONDO_UPDATED = Text("Edited the condo's details", "Editou os dados do condomínio")
INVITE_REGENERATED = Text("Replaced the invite code", "Trocou o código de convite")


def generate_code(length: int = CODE_LENGTH) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def normalize_code(code: str) -> str:
    """Ignore the letter case, spaces and hyphens of a typed code."""
    return "".join(filter(str.isalnum, code)).upper()


def get_condo(condo_id: UUID, *, include_invite_code: bool) -> CondoDetail:
    unit_count = select(func.count()).where(Unit.condo_id == condo_id).label("unit_count")
    statement = select(*get_columns(Condo, CondoDetail), unit_count).where(Condo.id == condo_id)
    condo = fetch_one(statement, CondoDetail)
    if not include_invite_code:
        condo.invite_code = None
    return condo


def insert_condo(details: CondoInput) -> Condo:
    """Insert a condo and its units, without members."""
    drafts = validate_units(details.units)
    condo = insert_row(
        Condo(
            name=details.name,
            city=details.city,
            state=details.state,
            time_zone=details.time_zone or get_default_time_zone(details.state),
            invite_code=generate_code(),
        )
    )
    insert_units(condo.id, drafts)
    return condo


def create_condo(caller: Caller, details: CondoInput) -> CondoDetail:
    condo = insert_condo(details)
    insert_row(
        Membership(
            condo_id=condo.id,
            user_id=caller.user_id,
            role=Role.MANAGER,
            status=MembershipStatus.ACTIVE,
        )
    )
    return get_condo(condo.id, include_invite_code=True)


def update_condo(member: Member, details: CondoUpdate) -> CondoDetail:
    condo = lock_row(Condo, member.condo_id)
    condo.name, condo.city, condo.state = details.name, details.city, details.state
    condo.time_zone = details.time_zone or condo.time_zone
    record_audit(member, AuditArea.SETTINGS, CONDO_UPDATED)
    return get_condo(condo.id, include_invite_code=True)


def regenerate_invite_code(member: Member) -> CondoDetail:
    lock_row(Condo, member.condo_id).invite_code = generate_code()
    record_audit(member, AuditArea.SETTINGS, INVITE_REGENERATED)
    return get_condo(member.condo_id, include_invite_code=True)


def find_condo_by_invite_code(code: str) -> Condo:
    enforce_client_rate_limit("invite_code")
    condo = session.scalar(select(Condo).where(Condo.invite_code == normalize_code(code)))
    if condo is None:
        raise NotFoundError(f"No condo has invite code {code!r}", code="invite_not_found")
    return condo


def get_invite(code: str) -> Invite:
    condo = find_condo_by_invite_code(code)
    return Invite(name=condo.name, city=condo.city, state=condo.state, units=list_units(condo.id))
