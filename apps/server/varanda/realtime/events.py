"""The Socket.IO handshake. A session has at most one socket, which revocation closes."""

from typing import Any

from flask import request
from flask import session as socket_state
from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError

from varanda.core.database import commit, lock_row
from varanda.core.errors import ApiError
from varanda.identity.models import UserSession
from varanda.identity.tokens import decode_token
from varanda.realtime.server import close_socket, get_user_room, socketio


@socketio.on("connect")
def authenticate_socket(auth: Any = None) -> None:
    """Accept the token as `auth.token` or as a bearer header."""
    token = auth.get("token") if isinstance(auth, dict) else None
    bearer = request.headers.get("Authorization", "").removeprefix("Bearer ")
    try:
        user_session = lock_row(UserSession, decode_token(str(token or bearer)))
    except ApiError as error:
        raise ConnectionRefusedError("session_invalid") from error
    close_socket(user_session.socket_id)
    user_session.socket_id = request.sid  # type: ignore[attr-defined]
    socket_state["session_id"] = user_session.id
    join_room(get_user_room(user_session.user_id))
    commit()
