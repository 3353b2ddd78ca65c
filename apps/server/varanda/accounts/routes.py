from flask import Response, send_file

from varanda.accounts import deletion, exports
from varanda.core.routing import route
from varanda.identity.access import MANAGERS, SIGNED_IN
from varanda.identity.callers import Caller, Member


@route("GET", "/condos/<uuid:condo_id>/export.zip", MANAGERS)
def export_condo(member: Member) -> Response:
    """The condo's records as CSV files, with their photos and receipts."""
    archive = exports.export_condo(member.condo_id)
    return send_file(archive, as_attachment=True, download_name="condo.zip")


@route("GET", "/me/export.zip", SIGNED_IN)
def export_own_data(caller: Caller) -> Response:
    archive = exports.export_user(caller.user_id)
    return send_file(archive, as_attachment=True, download_name="my-data.zip")


@route("DELETE", "/me", SIGNED_IN)
def delete_account(caller: Caller) -> None:
    deletion.delete_account(caller)
