"""What every adapter must do. Set PAYMENT_GATEWAY or PUSH_SENDER to test your own."""

import os
from binascii import crc_hqx
from datetime import UTC, datetime, timedelta
from pkgutil import resolve_name
from uuid import uuid4

import pytest

from varanda.adapters.payments import CheckoutRequest, InvalidCallbackError, PaymentMethod


@pytest.fixture
def gateway():
    return resolve_name(os.environ.get("PAYMENT_GATEWAY", "dev.gateway:FakeGateway"))()


@pytest.fixture
def push_sender():
    return resolve_name(os.environ.get("PUSH_SENDER", "dev.fakes:FakePushSender"))()


def build_request(method):
    return CheckoutRequest(
        payment_id=uuid4(),
        condo_id=uuid4(),
        method=method,
        amount_cents=25_000,
        payee_name="Edifício Acácias",
        expires_at=datetime.now(UTC) + timedelta(minutes=30),
        return_url="https://api.varanda.example/open/charges",
    )


def test_card_checkout_has_a_page(gateway):
    checkout = gateway.create_checkout(build_request(PaymentMethod.CARD))

    assert checkout.reference
    assert checkout.checkout_url.startswith("http")


def test_pix_checkout_has_a_br_code_with_a_valid_checksum(gateway):
    payload = gateway.create_checkout(build_request(PaymentMethod.PIX)).pix_payload

    assert payload.startswith("000201")
    assert "br.gov.bcb.pix" in payload.lower()
    assert payload[-8:] == f"6304{crc_hqx(payload[:-4].encode(), 0xFFFF):04X}"


@pytest.mark.parametrize("body", [b"", b"{}", b"\xff"])
def test_unsigned_callback_is_rejected(gateway, body):
    with pytest.raises(InvalidCallbackError):
        gateway.parse_callback(body, {})


def test_push_to_a_user_without_devices_is_not_an_error(push_sender):
    assert push_sender.send(uuid4(), "Title", "Body", {"notificationId": str(uuid4())}) is None


def test_unregistering_an_unknown_token_is_not_an_error(push_sender):
    assert push_sender.unregister(str(uuid4())) is None
