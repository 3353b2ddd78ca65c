"""Sends messages and records their delivery and reading."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from varanda.chat.models import Message, ThreadMember
from varanda.chat.queries import MESSAGE_LINES
from varanda.chat.schemas import (
    ChatMessage,
    MessagePayload,
    ReceiptPayload,
    TypingEvent,
    UnreadEvent,
)
from varanda.chat.threads import load_participation, require_open_thread
from varanda.core.database import fetch_all, fetch_one, insert_row, session
from varanda.realtime.server import emit_to_users

# How long a recipient's socket has to report a message before a push is sent in its place.
DELIVERY_TIMEOUT = timedelta(seconds=5)


def emit_unread_count(member: ThreadMember) -> None:
    event = UnreadEvent(thread_id=member.thread_id, count=member.unread_count)
    emit_to_users([member.user_id], "unread", event)


def send_message(user_id: UUID, payload: MessagePayload) -> ChatMessage:
    participation = load_participation(user_id, payload.thread_id, lock=True)
    thread, own, peer = participation.thread, participation.own, participation.peer
    stored = MESSAGE_LINES.where(
        Message.sender_id == user_id,
        Message.thread_id == thread.id,
        Message.client_id == payload.client_id,
    )
    if duplicates := fetch_all(stored, ChatMessage):
        return duplicates[0]
    require_open_thread(participation)
    thread.last_sequence += 1
    insert_row(Message(sender_id=user_id, sequence=thread.last_sequence, **dict(payload)))
    message = fetch_one(stored, ChatMessage)
    own.active_at = peer.active_at = message.sent_at
    peer.unread_count += 1
    peer.push_due_at = peer.push_due_at or message.sent_at + DELIVERY_TIMEOUT
    emit_to_users([user_id, peer.user_id], "message", message)
    emit_unread_count(peer)
    return message


def report_typing(user_id: UUID, thread_id: UUID) -> None:
    participation = load_participation(user_id, thread_id)
    require_open_thread(participation)
    event = TypingEvent(thread_id=thread_id, user_id=user_id)
    emit_to_users([participation.peer.user_id], "typing", event)


def count_incoming_after(member: ThreadMember, sequence: int) -> int:
    statement = select(func.count()).where(
        Message.thread_id == member.thread_id,
        Message.sequence > sequence,
        Message.sender_id == member.peer_id,
    )
    return session.scalars(statement).one()


def record_delivery(user_id: UUID, receipt: ReceiptPayload) -> tuple[ThreadMember, int]:
    """Cancel the push unless a later message awaits it. Return the member and clamped sequence."""
    participation = load_participation(user_id, receipt.thread_id, lock=True)
    own, sequence = participation.own, participation.thread.last_sequence
    if receipt.sequence is not None:
        sequence = min(sequence, receipt.sequence)
    if own.push_due_at and count_incoming_after(own, sequence) == 0:
        own.push_due_at = None
    return own, sequence


def mark_read(user_id: UUID, receipt: ReceiptPayload) -> None:
    own, sequence = record_delivery(user_id, receipt)
    if sequence > own.read_sequence:
        own.read_sequence = sequence
        own.unread_count = count_incoming_after(own, sequence)
        emit_unread_count(own)
