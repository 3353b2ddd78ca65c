from varanda.condos import service, unit_import, units
from varanda.condos.schemas import (
    CondoDetail,
    CondoInput,
    CondoUpdate,
    Invite,
    PastedUnits,
    UnitDetail,
    UnitList,
    UnitPreview,
)
from varanda.core.pagination import Items
from varanda.core.routing import Upload, route
from varanda.core.runtime import run_in_thread
from varanda.identity.access import MANAGERS, MEMBERS, SIGNED_IN
from varanda.identity.callers import Caller, Member
from varanda.imports.grids import read_grids, split_text


@route("POST", "/unit-imports/preview", SIGNED_IN)
def preview_unit_file(upload: Upload) -> UnitPreview:
    """Read units from a CSV or XLSX file. Nothing is stored."""
    return run_in_thread(lambda: unit_import.preview_grids(read_grids(upload.content)))


@route("POST", "/unit-imports/text-preview", SIGNED_IN)
def preview_pasted_units(body: PastedUnits) -> UnitPreview:
    return run_in_thread(lambda: unit_import.preview_pasted_text(body.text, split_text(body.text)))


@route("POST", "/unit-imports/list-preview", SIGNED_IN)
def preview_unit_list(body: UnitList) -> UnitPreview:
    return unit_import.preview_inputs(body.units)


@route("POST", "/condos", SIGNED_IN, status=201)
def create_condo(caller: Caller, body: CondoInput) -> CondoDetail:
    return service.create_condo(caller, body)


@route("GET", "/condos/<uuid:condo_id>", MEMBERS)
def get_condo(member: Member) -> CondoDetail:
    return service.get_condo(member.condo_id, include_invite_code=member.is_manager)


@route("PUT", "/condos/<uuid:condo_id>", MANAGERS)
def update_condo(member: Member, body: CondoUpdate) -> CondoDetail:
    return service.update_condo(member, body)


@route("POST", "/condos/<uuid:condo_id>/invite-code", MANAGERS)
def regenerate_invite_code(member: Member) -> CondoDetail:
    return service.regenerate_invite_code(member)


@route("GET", "/condos/<uuid:condo_id>/units", MEMBERS)
def list_units(member: Member) -> Items[UnitDetail]:
    return Items(items=units.list_units(member.condo_id))


@route("PUT", "/condos/<uuid:condo_id>/units", MANAGERS)
def replace_units(member: Member, body: UnitList) -> None:
    units.replace_units(member, body.units)


@route("GET", "/invites/<code>", SIGNED_IN)
def get_invite(code: str) -> Invite:
    return service.get_invite(code)
