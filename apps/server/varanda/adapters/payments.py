from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class PaymentMethod(StrEnum):
    CARD = "card"
    PIX = "pix"


class DeclineReason(StrEnum):
    INSUFFICIENT_FUNDS = "insufficient_funds"
    EXPIRED_CARD = "expired_card"
    INVALID_CARD = "invalid_card"
    DECLINED = "declined"


class GatewayError(Exception):
    """The gateway was unreachable, timed out or rejected the call."""


class InvalidCallbackError(Exception):
    """The callback has a wrong signature or a malformed body."""


@dataclass(frozen=True)
class CheckoutRequest:
    payment_id: UUID
    condo_id: UUID
    method: PaymentMethod
    amount_cents: int
    payee_name: str
    expires_at: datetime
    return_url: str


@dataclass(frozen=True)
class Checkout:
    """A card checkout has `checkout_url`; a Pix checkout has `pix_payload` (a BR Code)."""

    reference: str
    checkout_url: str | None = None
    pix_payload: str | None = None


@dataclass(frozen=True)
class PaymentEvent:
    """The outcome of a payment. `decline_reason` is None if it succeeded."""

    payment_id: UUID
    reference: str
    amount_cents: int
    decline_reason: DeclineReason | None


class PaymentGateway(Protocol):
    def create_checkout(self, request: CheckoutRequest) -> Checkout:
        """Start collecting a payment, or raise `GatewayError`."""

    def parse_callback(self, body: bytes, headers: Mapping[str, str]) -> PaymentEvent:
        """Verify the signature and decode the callback, or raise `InvalidCallbackError`."""

    def refund(self, refund_id: UUID, reference: str, amount_cents: int) -> None:
        """Refund part of a payment at most once per `refund_id`, or raise `GatewayError`."""
