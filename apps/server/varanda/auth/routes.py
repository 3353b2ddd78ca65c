from urllib.parse import quote, urlencode

from flask import Response, request

from varanda.auth import profile, sign_in
from varanda.auth.schemas import (
    CodeRequest,
    CodeSent,
    CodeVerification,
    Profile,
    ProfileUpdate,
    SessionToken,
)
from varanda.core.rate_limits import enforce_client_rate_limit
from varanda.core.routing import PUBLIC, route
from varanda.core.runtime import get_settings
from varanda.identity.access import SIGNED_IN
from varanda.identity.callers import Caller
from varanda.identity.models import UserSession


@route("POST", "/auth/request-code", PUBLIC)
def request_code(body: CodeRequest) -> CodeSent:
    enforce_client_rate_limit("request_code")
    sign_in.send_code(body)
    return CodeSent(expires_in_seconds=sign_in.CODE_LIFETIME.seconds)


@route("POST", "/auth/verify", PUBLIC)
def verify_code(body: CodeVerification) -> SessionToken:
    enforce_client_rate_limit("verify_code")
    return SessionToken(token=sign_in.start_session(body))


@route("POST", "/auth/sign-out", SIGNED_IN)
def sign_out(caller: Caller) -> None:
    sign_in.revoke_sessions(UserSession.id == caller.session_id)


@route("POST", "/auth/sign-out-others", SIGNED_IN)
def sign_out_other_devices(caller: Caller) -> None:
    sign_in.revoke_sessions(
        UserSession.user_id == caller.user_id, UserSession.id != caller.session_id
    )


@route("GET", "/me", SIGNED_IN)
def get_profile(caller: Caller) -> Profile:
    return profile.get_profile(caller.user_id)


@route("PATCH", "/me", SIGNED_IN)
def update_profile(caller: Caller, body: ProfileUpdate) -> Profile:
    return profile.update_profile(caller.user_id, body)


@route("GET", "/open/<path:app_path>", PUBLIC, status=302)
def open_app(app_path: str) -> Response:
    """Redirect to an app route. Mail and chat apps make only https links tappable."""
    query = f"?{urlencode(request.args)}" if request.args else ""
    location = f"{get_settings().app_url}{quote(app_path)}{query}"
    return Response(status=302, headers={"Location": location})
