from collections.abc import Mapping
from typing import Protocol
from uuid import UUID


class PushSender(Protocol):
    """Delivers pushes to a user's devices. A method that raises is retried by the caller."""

    def register(self, user_id: UUID, token: str, platform: str) -> None:
        """Route the pushes of `user_id` to `token`, replacing the token's previous user."""

    def unregister(self, token: str) -> None:
        """Stop sending to `token`. An unknown token is not an error."""

    def send(self, user_id: UUID, title: str, body: str, data: Mapping[str, str]) -> None:
        """Send to every token of `user_id`. `data["notificationId"]` is equal across retries."""
