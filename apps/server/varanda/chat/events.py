"""The client's Socket.IO events. Each rechecks the session and is one transaction."""

from collections.abc import Callable
from typing import Any, TypeVar
from uuid import UUID

from flask import session as socket_state
from pydantic import ValidationError
from sqlalchemy.exc import DataError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from varanda.chat import messages, threads
from varanda.chat.schemas import (
    ChatAcknowledgement,
    EventError,
    MessagePayload,
    ReceiptPayload,
    ThreadPayload,
)
from varanda.core.database import commit, rollback
from varanda.core.error_handlers import convert_database_error
from varanda.core.errors import ApiError
from varanda.core.rate_limits import enforce_rate_limit
from varanda.core.routing import convert_validation_error
from varanda.identity.access import load_caller
from varanda.realtime.server import socketio

# For each user, because the phones of a building or a carrier share one address.
MESSAGE_RATE_LIMIT = "60/minute"

Payload = TypeVar("Payload", bound=ThreadPayload)
EventHandler = Callable[[UUID, Payload], ChatAcknowledgement | None]


def run_handler(
    handler: EventHandler[Payload], schema: type[Payload], data: Any
) -> ChatAcknowledgement:
    try:
        caller = load_caller(socket_state["session_id"])
        acknowledgement = handler(caller.user_id, schema.model_validate(data))
        commit()
    except ValidationError as error:
        raise convert_validation_error(error) from error
    except (DataError, OperationalError, PoolTimeoutError) as error:
        raise convert_database_error(error) from error
    return acknowledgement or ChatAcknowledgement()


def register_event(name: str, schema: type[Payload]) -> Callable[[EventHandler[Payload]], None]:
    def register_handler(handler: EventHandler[Payload]) -> None:
        @socketio.on(name)
        def dispatch_event(data: Any = None, *_extra_arguments: Any) -> dict[str, Any]:
            try:
                acknowledgement = run_handler(handler, schema, data)
            except ApiError as error:
                rollback()
                acknowledgement = ChatAcknowledgement(error=EventError.model_validate(error))
            return acknowledgement.model_dump(mode="json")

    return register_handler


@register_event("join", ThreadPayload)
def join_thread(user_id: UUID, payload: ThreadPayload) -> ChatAcknowledgement:
    """Events are addressed to users, so joining subscribes to nothing and only reports state."""
    thread = threads.load_participation(user_id, payload.thread_id).thread
    return ChatAcknowledgement(last_sequence=thread.last_sequence)


@register_event("message", MessagePayload)
def send_message(user_id: UUID, payload: MessagePayload) -> ChatAcknowledgement:
    enforce_rate_limit(MESSAGE_RATE_LIMIT, "chat_message", str(user_id))
    return ChatAcknowledgement(message=messages.send_message(user_id, payload))


@register_event("typing", ThreadPayload)
def report_typing(user_id: UUID, payload: ThreadPayload) -> None:
    messages.report_typing(user_id, payload.thread_id)


@register_event("delivered", ReceiptPayload)
def record_delivery(user_id: UUID, payload: ReceiptPayload) -> None:
    messages.record_delivery(user_id, payload)


@register_event("read", ReceiptPayload)
def mark_read(user_id: UUID, payload: ReceiptPayload) -> None:
    messages.mark_read(user_id, payload)
