"""In-memory stand-ins for the clock, the mail server and the push service."""

import re
from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID


@dataclass
class AdjustableClock:
    """Runs at real speed from the time it was last set to, or stands still there if frozen."""

    offset: timedelta = timedelta(0)
    frozen_at: datetime | None = None

    def __call__(self) -> datetime:
        return self.frozen_at or datetime.now(UTC) + self.offset

    def set(self, now: datetime | None) -> None:
        """Continue from `now`, or from the system time if it is None."""
        self.offset = now - datetime.now(UTC) if now else timedelta(0)
        self.frozen_at = None

    def freeze(self, now: datetime) -> None:
        self.frozen_at = now.astimezone(UTC)

    def advance(self, duration: timedelta) -> None:
        self.freeze(self() + duration)


@dataclass
class FakeMailSender:
    latest: dict[str, dict[str, str]] = field(default_factory=dict)

    def send(self, recipient: str, subject: str, body: str) -> None:
        code, link = re.search(r"\b\d{6}\b", body), re.search(r"https?://\S+", body)
        self.latest[recipient] = {
            "subject": subject,
            "code": code[0] if code else "",
            "link": link[0] if link else "",
        }
        print(f"Mail to {recipient}: {subject}", flush=True)


@dataclass
class FakePushSender:
    user_ids_by_token: dict[str, UUID] = field(default_factory=dict)
    sent: defaultdict[UUID, list[dict[str, Any]]] = field(default_factory=lambda: defaultdict(list))

    def register(self, user_id: UUID, token: str, platform: str) -> None:  # noqa: ARG002
        self.user_ids_by_token[token] = user_id

    def unregister(self, token: str) -> None:
        self.user_ids_by_token.pop(token, None)

    def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        self.sent[user_id].append({"title": title, "body": body, "data": dict(data)})
