"""Payment attempts. Only `apply_payment_event`, fed by a signed callback, marks a charge paid."""

import logging
from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from varanda.adapters.payments import (
    CheckoutRequest,
    GatewayError,
    InvalidCallbackError,
    PaymentEvent,
    PaymentGateway,
    PaymentMethod,
)
from varanda.adapters.registry import get_adapters
from varanda.billing import texts
from varanda.billing.adjustments import lock_unpaid_charge
from varanda.billing.charges import match_own_charges
from varanda.billing.late_fees import get_late_fee
from varanda.billing.ledger import book_income, refund_charge
from varanda.billing.models import (
    UNPAID_STATUSES,
    Charge,
    ChargeStatus,
    Payment,
    PaymentStatus,
    Refund,
)
from varanda.billing.notifications import build_charge_notification, notify_payers
from varanda.core.clock import get_now
from varanda.core.database import commit, get_row, insert_row, lock_row, session
from varanda.core.errors import NotFoundError, UnauthorizedError, UnavailableError
from varanda.core.runtime import get_settings
from varanda.identity.callers import Member
from varanda.notifications.service import notify_users

logger = logging.getLogger(__name__)

ATTEMPT_LIFETIME = timedelta(minutes=30)


def get_gateway() -> PaymentGateway:
    gateway = get_adapters().gateway
    if gateway is None:
        raise UnavailableError("payments_not_configured", "PAYMENT_GATEWAY is not set")
    return gateway


def start_payment(member: Member, charge_id: UUID, method: PaymentMethod) -> Payment:
    if not session.scalar(select(match_own_charges(member)).where(Charge.id == charge_id)):
        raise NotFoundError(f"Charge {charge_id} is not addressed to the caller")
    gateway = get_gateway()
    charge = lock_unpaid_charge(charge_id)
    late_fee_cents = get_late_fee(charge, member.today).total_cents
    payment = insert_row(
        Payment(
            charge_id=charge_id,
            user_id=member.user_id,
            method=method,
            amount_cents=charge.amount_cents + late_fee_cents,
            late_fee_cents=late_fee_cents,
            expires_at=get_now() + ATTEMPT_LIFETIME,
        )
    )
    commit()  # Hold no row lock while the gateway is called; its callback may arrive first.
    request = CheckoutRequest(
        payment_id=payment.id,
        condo_id=member.condo_id,
        method=method,
        amount_cents=payment.amount_cents,
        payee_name=member.condo_name,
        expires_at=payment.expires_at,
        return_url=f"{get_settings().public_url}/open/charges/{charge_id}",
    )
    try:
        checkout = gateway.create_checkout(request)
    except GatewayError as error:
        logger.error("Checkout of payment %s failed: %s", payment.id, error)
        # The attempt stays pending, because the gateway may have created it before timing out.
        payment.expires_at = get_now()
        commit()
        raise UnavailableError("gateway_unavailable", "The gateway is unavailable") from error
    payment.reference = checkout.reference
    payment.checkout_url = checkout.checkout_url
    payment.pix_payload = checkout.pix_payload
    return payment


def mark_charge_paid(charge: Charge, payment: Payment) -> None:
    payment.status = PaymentStatus.SUCCEEDED
    charge.status = ChargeStatus.PAID
    charge.paid_at = get_now()
    charge.payment_ref = payment.reference
    book_income(charge, payment.amount_cents, charge.reserve_cents)
    # The charge may have been reduced, or its late fee waived, after the attempt started.
    charge.late_fee_cents = 0 if charge.waiver_note else payment.late_fee_cents
    if excess_cents := payment.amount_cents - charge.amount_cents - charge.late_fee_cents:
        refund_charge(charge, excess_cents)
    notify_payers([charge], texts.PAID_TITLE)


def return_payment(charge: Charge, payment: Payment, amount_cents: int) -> None:
    payment.status = PaymentStatus.RETURNED
    session.add(Refund(payment_id=payment.id, amount_cents=amount_cents))
    content = build_charge_notification(charge, texts.RETURNED_TITLE, amount_cents)
    notify_users([payment.user_id], content)


def apply_payment_event(event: PaymentEvent) -> None:
    """Apply a gateway outcome. Events may be repeated, concurrent or out of order."""
    charge = lock_row(Charge, get_row(Payment, event.payment_id).charge_id)
    payment = lock_row(Payment, event.payment_id)
    if payment.status in (PaymentStatus.SUCCEEDED, PaymentStatus.RETURNED):
        return
    payment.reference = event.reference
    payment.decline_reason = event.decline_reason
    if event.decline_reason:
        payment.status = PaymentStatus.FAILED
    elif charge.status in UNPAID_STATUSES and event.amount_cents == payment.amount_cents:
        mark_charge_paid(charge, payment)
    else:
        return_payment(charge, payment, event.amount_cents)


def receive_callback(body: bytes, headers: Mapping[str, str]) -> None:
    try:
        event = get_gateway().parse_callback(body, headers)
    except InvalidCallbackError as error:
        raise UnauthorizedError("invalid_signature", f"Callback rejected: {error}") from error
    apply_payment_event(event)
