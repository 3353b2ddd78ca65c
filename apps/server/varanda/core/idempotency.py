"""Replays the stored response when a create is retried with the same `Idempotency-Key`."""

from collections.abc import Callable
from datetime import datetime, timedelta
from hashlib import sha256

from flask import request
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from varanda.core.clock import get_now
from varanda.core.database import Base, session
from varanda.core.errors import ConflictError
from varanda.core.jobs import job

RETENTION = timedelta(days=2)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    response_body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now, index=True)


def run_once(key: str, run_handler: Callable[[], str]) -> str:
    """Return the response body for `key`, calling `run_handler` only on the first request.

    The record shares the handler's transaction, so a concurrent duplicate waits on the primary
    key, and a failed request leaves no record.
    """
    key_hash = sha256(f"{request.headers.get('Authorization')}:{key}".encode()).digest()
    request_hash = sha256(request.path.encode() + request.get_data()).digest()
    new_record = session.scalar(
        insert(IdempotencyRecord)
        .values(key_hash=key_hash, request_hash=request_hash, response_body="")
        .on_conflict_do_nothing()
        .returning(IdempotencyRecord)
    )
    if new_record:
        new_record.response_body = run_handler()
        return new_record.response_body

    record = session.get_one(IdempotencyRecord, key_hash)
    if record.request_hash != request_hash:
        message = f"Idempotency-Key {key!r} was already used for a different request"
        raise ConflictError("idempotency_key_reused", message)
    return record.response_body


@job(every=timedelta(hours=1))
def delete_expired_idempotency_records() -> None:
    cutoff = get_now() - RETENTION
    session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at < cutoff))
