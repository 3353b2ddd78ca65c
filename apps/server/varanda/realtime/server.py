"""The Socket.IO server. Events are addressed to users, never to condos, so a removed member
stops receiving them in the transaction that removes them."""

from collections.abc import Collection
from uuid import UUID

from flask_socketio import SocketIO
from socketio import Server

from varanda.core.database import run_after_commit
from varanda.core.openapi import EVENT_SCHEMAS
from varanda.core.schemas import Schema

socketio = SocketIO()


class ServerEvent(Schema):
    """Base class of the payloads that the server emits; subclasses appear in openapi.json."""

    @classmethod
    def __pydantic_init_subclass__(cls, **kwargs: object) -> None:
        super().__pydantic_init_subclass__(**kwargs)
        EVENT_SCHEMAS.append((cls, "serialization"))


def get_server() -> Server:
    return socketio.server  # type: ignore[attr-defined]


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_to_users(user_ids: Collection[UUID], event: str, payload: ServerEvent) -> None:
    """Emit `event` to the open sockets of `user_ids` after the transaction commits."""
    rooms = [get_user_room(user_id) for user_id in user_ids]
    data = payload.model_dump(mode="json")
    if rooms:  # Socket.IO treats an empty list as a broadcast.
        run_after_commit(lambda: get_server().emit(event, data, to=rooms))


def close_socket(socket_id: str | None) -> None:
    """Close a socket on whichever process holds it, after the transaction commits."""
    if socket_id:
        run_after_commit(lambda: get_server().disconnect(socket_id))
