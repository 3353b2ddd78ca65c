"""A fake payment gateway. It moves no money; its Pix key does not exist."""

import hmac
from binascii import crc_hqx
from collections.abc import Mapping
from dataclasses import dataclass, field
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from varanda.adapters.payments import (
    Checkout,
    CheckoutRequest,
    DeclineReason,
    InvalidCallbackError,
    PaymentEvent,
    PaymentMethod,
)
from varanda.core.search import fold_text

SIGNING_KEY = b"fake-gateway"
SIGNATURE_HEADER = "X-Signature"
EVENT_ADAPTER = TypeAdapter(PaymentEvent)


def sign_body(body: bytes) -> str:
    return hmac.digest(SIGNING_KEY, body, "sha256").hex()


def get_reference(payment_id: UUID) -> str:
    return f"pay_{payment_id.hex[-16:]}"


def build_callback(
    payment_id: UUID, amount_cents: int, decline_reason: DeclineReason | None = None
) -> tuple[bytes, dict[str, str]]:
    """Return the body and headers that the gateway posts to /payments/webhook."""
    event = PaymentEvent(payment_id, get_reference(payment_id), amount_cents, decline_reason)
    body = EVENT_ADAPTER.dump_json(event)
    return body, {SIGNATURE_HEADER: sign_body(body), "Content-Type": "application/json"}


def encode_emv_fields(fields: Mapping[str, str]) -> str:
    return "".join(f"{tag}{len(value):02}{value}" for tag, value in fields.items())


def build_pix_payload(request: CheckoutRequest) -> str:
    """Build a BR Code: EMV tag-length-value fields followed by a CRC-16/CCITT-FALSE."""
    payee = fold_text(request.payee_name).upper().encode("ascii", "ignore").decode()
    fields = {
        "00": "01",
        "26": encode_emv_fields({"00": "br.gov.bcb.pix", "01": "pix@varanda.example"}),
        "52": "0000",
        "53": "986",
        "54": f"{request.amount_cents // 100}.{request.amount_cents % 100:02}",
        "58": "BR",
        "59": payee[:25],
        "60": "SAO PAULO",
        "62": encode_emv_fields({"05": request.payment_id.hex[-25:]}),
    }
    payload = f"{encode_emv_fields(fields)}6304"
    return f"{payload}{crc_hqx(payload.encode(), 0xFFFF):04X}"


@dataclass
class FakeGateway:
    base_url: str = "http://127.0.0.1"
    checkouts: dict[UUID, CheckoutRequest] = field(default_factory=dict)
    refunds: dict[UUID, tuple[str, int]] = field(default_factory=dict)

    def create_checkout(self, request: CheckoutRequest) -> Checkout:
        self.checkouts[request.payment_id] = request
        reference = get_reference(request.payment_id)
        page_url = f"{self.base_url}/dev/checkout/{request.payment_id}"
        if request.method == PaymentMethod.CARD:
            return Checkout(reference, checkout_url=page_url)
        print(f"Pay this Pix at {page_url}", flush=True)
        return Checkout(reference, pix_payload=build_pix_payload(request))

    def parse_callback(self, body: bytes, headers: Mapping[str, str]) -> PaymentEvent:
        signature = headers.get(SIGNATURE_HEADER, "")
        if not hmac.compare_digest(sign_body(body).encode(), signature.encode()):
            raise InvalidCallbackError(f"{SIGNATURE_HEADER} does not match the body")
        try:
            return EVENT_ADAPTER.validate_json(body)
        except ValidationError as error:
            raise InvalidCallbackError(str(error)) from error

    def refund(self, refund_id: UUID, reference: str, amount_cents: int) -> None:
        self.refunds.setdefault(refund_id, (reference, amount_cents))
