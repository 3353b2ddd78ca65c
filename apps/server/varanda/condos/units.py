from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.exc import IntegrityError

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.condos.schemas import UnitDetail, UnitDraft, UnitInput
from varanda.condos.unit_import import preview_inputs
from varanda.core.database import fetch_all, get_columns, insert_rows, lock_row, session
from varanda.core.errors import ConflictError, InvalidInputError
from varanda.core.i18n import Text
from varanda.identity.callers import Member
from varanda.identity.models import Condo, Membership, MembershipStatus, Unit

UNITS_CHANGED = Text(
    "Edited units and fractions ({count} units)", "Editou unidades e frações ({count} unidades)"
)


def list_units(condo_id: UUID) -> list[UnitDetail]:
    statement = select(*get_columns(Unit, UnitDetail)).where(Unit.condo_id == condo_id)
    return fetch_all(statement.order_by(Unit.position), UnitDetail)


def validate_units(units: Sequence[UnitInput]) -> list[UnitDraft]:
    preview = preview_inputs(units)
    if preview.errors:
        message = "; ".join(problem.message for problem in preview.errors[:5])
        raise InvalidInputError("units_invalid", message, {"units": message})
    return preview.units


def build_unit_values(draft: UnitDraft, position: int) -> dict[str, Any]:
    return {**draft.model_dump(exclude={"id"}), "position": position}


def insert_units(condo_id: UUID, drafts: Sequence[UnitDraft]) -> None:
    rows = [build_unit_values(draft, position) for position, draft in enumerate(drafts)]
    insert_rows(Unit, [{"condo_id": condo_id, **row} for row in rows])


def delete_units(units: Sequence[UnitDetail]) -> None:
    unit_ids = [unit.id for unit in units]
    is_former = Membership.status == MembershipStatus.REMOVED
    session.execute(delete(Membership).where(Membership.unit_id.in_(unit_ids), is_former))
    try:
        session.execute(delete(Unit).where(Unit.id.in_(unit_ids)))
    except IntegrityError as error:
        labels = ", ".join(unit.label for unit in units[:10])
        message = f"One of the omitted units has members, charges or other records: {labels}"
        raise ConflictError("unit_in_use", message) from error


def replace_units(member: Member, units: Sequence[UnitInput]) -> None:
    """Make `units` the condo's list. A unit is matched by id, or else by block and number."""
    drafts = validate_units(units)
    lock_row(Condo, member.condo_id)
    unmatched = {unit.id: unit for unit in list_units(member.condo_id)}
    claimed_ids = {draft.id for draft in drafts}
    ids_by_name = {
        (u.block.casefold(), u.number.casefold()): u.id
        for u in unmatched.values()
        if u.id not in claimed_ids
    }
    changed_rows, new_rows = [], []
    for position, draft in enumerate(drafts):
        unit_id = draft.id or ids_by_name.get((draft.block.casefold(), draft.number.casefold()))
        values = build_unit_values(draft, position)
        if unit_id and unmatched.pop(unit_id, None):
            changed_rows.append({"id": unit_id, **values})
        else:
            new_rows.append({"condo_id": member.condo_id, **values})

    delete_units(list(unmatched.values()))
    session.execute(update(Unit), changed_rows)
    insert_rows(Unit, new_rows)
    record_audit(member, AuditArea.SETTINGS, UNITS_CHANGED.format(count=len(drafts)))
