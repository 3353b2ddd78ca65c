import logging
from datetime import timedelta

from sqlalchemy import Date, cast, func, select, update

from varanda.adapters.payments import GatewayError
from varanda.adapters.registry import get_adapters
from varanda.billing import texts
from varanda.billing.models import Charge, ChargeStatus, Payment, Refund
from varanda.billing.notifications import notify_payers
from varanda.core.clock import get_now
from varanda.core.database import commit, session
from varanda.core.jobs import job
from varanda.identity.models import Condo

logger = logging.getLogger(__name__)


@job(every=timedelta(minutes=15))
def mark_overdue_charges() -> None:
    """Runs many times a day because midnight differs between the condos' time zones."""
    local_today = cast(func.timezone(Condo.time_zone, get_now()), Date)
    charges = session.scalars(
        select(Charge)
        .join(Condo)
        .where(Charge.status == ChargeStatus.OPEN, Charge.due_date < local_today)
        .with_for_update(of=Charge, skip_locked=True, key_share=True)
    ).all()
    for charge in charges:
        charge.status = ChargeStatus.OVERDUE
    notify_payers(charges, texts.OVERDUE_TITLE)


@job(every=timedelta(seconds=30))
def send_refunds() -> None:
    """Takes no lock: the gateway deduplicates by refund id, so a repeated call is harmless."""
    gateway = get_adapters().gateway
    if gateway is None:
        return
    refunds = session.execute(
        select(Refund.id, Refund.amount_cents, Payment.reference)
        .join_from(Refund, Payment)
        .where(Refund.sent_at.is_(None))
    ).all()
    for refund in refunds:
        commit()
        try:
            gateway.refund(refund.id, refund.reference, refund.amount_cents)
        except GatewayError as error:
            logger.error("Refund %s failed and will be retried: %s", refund.id, error)
            continue
        session.execute(update(Refund).where(Refund.id == refund.id).values(sent_at=get_now()))
