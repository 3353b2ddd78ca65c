"""The rules that group and joint purchases share. Each function takes a locked campaign."""

import logging
from collections.abc import Callable, Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.core.clock import get_now
from varanda.core.database import commit, get_row, rollback, session
from varanda.core.errors import ConflictError, InvalidInputError
from varanda.core.i18n import Text, format_moment, format_money
from varanda.identity.callers import Member
from varanda.identity.models import Condo
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_each
from varanda.purchases import texts
from varanda.purchases.models import Campaign, CampaignStatus
from varanda.purchases.pricing import PriceSchedule
from varanda.purchases.schemas import CampaignEvent
from varanda.realtime.server import emit_to_users

logger = logging.getLogger(__name__)

AnyCampaign = TypeVar("AnyCampaign", bound=Campaign)
LAST_DAY = timedelta(days=1)
MAX_DURATION = timedelta(days=366)


@dataclass(frozen=True)
class Audience:
    """The recipients of a campaign's notifications, and the app route that those open."""

    user_ids_by_condo: dict[UUID, Collection[UUID]]
    path: str

    def notify(self, title: Text, body: Text) -> None:
        notify_each(
            (user_id, NotificationContent(Topic.PURCHASES, condo_id, title, body, self.path))
            for condo_id, user_ids in self.user_ids_by_condo.items()
            for user_id in user_ids
        )

    def emit_change(self, campaign: Campaign) -> None:
        user_ids = {user_id for ids in self.user_ids_by_condo.values() for user_id in ids}
        emit_to_users(user_ids, "campaign", CampaignEvent.model_validate(campaign))


def get_schedule(campaign: Campaign) -> PriceSchedule:
    return PriceSchedule(campaign.unit_price_cents, campaign.min_qty, campaign.tiers)


def format_campaign_text(campaign: Campaign, text: Text, **values: str | int) -> Text:
    """Fill `text` with the campaign's title, price, deadline and quantities, then `values`."""
    time_zone = get_row(Condo, campaign.condo_id).time_zone
    defaults: dict[str, Text | str | int] = {
        "title": campaign.title,
        "price": format_money(campaign.price_cents),
        "deadline": format_moment(campaign.deadline, time_zone),
        "qty": campaign.committed_qty,
        "minimum": campaign.min_qty,
    }
    return text.format(**{**defaults, **values})


def audit_campaign(manager: Member, campaign: Campaign, text: Text, **values: str | int) -> None:
    record_audit(manager, AuditArea.MONEY, format_campaign_text(campaign, text, **values))


def announce_offer(campaign: Campaign, audience: Audience, title: Text) -> None:
    audience.notify(title, format_campaign_text(campaign, texts.OFFER_BODY))


def accepts_writes(campaign: Campaign) -> bool:
    return campaign.status == CampaignStatus.OPEN and get_now() < campaign.deadline


def require_open(campaign: Campaign) -> None:
    """Enforce the deadline. The clock is read after the lock, so no write follows the closing."""
    if not accepts_writes(campaign):
        message = f"Campaign {campaign.id} is {campaign.status}, deadline {campaign.deadline}"
        raise ConflictError("purchase_closed", message)


def require_status(campaign: Campaign, *statuses: CampaignStatus) -> None:
    if campaign.status not in statuses:
        message = f"Campaign {campaign.id} is {campaign.status}; expected {' or '.join(statuses)}"
        raise ConflictError("purchase_status_changed", message)


def set_deadline(campaign: Campaign, deadline: datetime) -> None:
    remaining = deadline - get_now()
    if not timedelta() < remaining <= MAX_DURATION:
        message = f"deadline {deadline} must be in the next {MAX_DURATION.days} days"
        raise InvalidInputError("purchase_deadline_invalid", message, {"deadline": message})
    if deadline != campaign.deadline:
        campaign.deadline = deadline
        # The notification of the change already names a deadline that is this close.
        campaign.is_last_day_announced = remaining <= LAST_DAY


def set_totals(campaign: Campaign, total_qty: int, participant_count: int) -> Text | None:
    """Store the totals and the price. Return the title of a milestone not yet announced."""
    campaign.committed_qty = total_qty
    campaign.participant_count = participant_count
    campaign.price_cents = get_schedule(campaign).get_tier_price(total_qty)
    announced = campaign.announced_price_cents
    if total_qty < campaign.min_qty or (announced and announced <= campaign.price_cents):
        return None
    campaign.announced_price_cents = campaign.price_cents
    return texts.PRICE_DROPPED if announced else texts.MINIMUM_REACHED


def extend_campaign(
    manager: Member, campaign: Campaign, deadline: datetime, audience: Audience
) -> None:
    require_open(campaign)
    if deadline <= campaign.deadline:
        message = f"deadline {deadline} is not after {campaign.deadline}"
        raise InvalidInputError("purchase_deadline_earlier", message, {"deadline": message})
    set_deadline(campaign, deadline)
    announce_offer(campaign, audience, texts.EXTENDED)
    audit_campaign(manager, campaign, texts.AUDIT_EXTENDED)


def cancel_campaign(manager: Member, campaign: Campaign, note: str, audience: Audience) -> None:
    require_status(campaign, CampaignStatus.OPEN, CampaignStatus.SUCCEEDED)
    campaign.status = CampaignStatus.CANCELLED
    campaign.cancel_note = note
    audience.notify(texts.CANCELLED, texts.CANCELLED_BODY.format(title=campaign.title, note=note))
    audit_campaign(manager, campaign, texts.AUDIT_CANCELLED, note=note)


def decide_result(campaign: Campaign, audience: Audience) -> None:
    if campaign.committed_qty >= campaign.min_qty:
        campaign.status = CampaignStatus.SUCCEEDED
        audience.notify(texts.SUCCEEDED, format_campaign_text(campaign, texts.SUCCEEDED_BODY))
    else:
        campaign.status = CampaignStatus.FAILED
        audience.notify(texts.FAILED, format_campaign_text(campaign, texts.FAILED_BODY))


def close_due_campaigns(model: type[AnyCampaign], close: Callable[[AnyCampaign], None]) -> None:
    """Call `close` on each due campaign, one transaction each, so a failure affects only one."""
    is_due = (model.status == CampaignStatus.OPEN) & (model.deadline <= get_now())
    for campaign_id in session.scalars(select(model.id).where(is_due)).all():
        # PostgreSQL re-evaluates `is_due` after waiting for the lock, so one worker gets the row.
        locked = select(model).where(model.id == campaign_id, is_due)
        try:
            if campaign := session.scalar(locked.with_for_update(key_share=True)):
                close(campaign)
            commit()
        except Exception:
            rollback()
            logger.exception("Closing campaign %s failed and will be retried", campaign_id)


def announce_last_days(
    model: type[AnyCampaign], get_audience: Callable[[AnyCampaign], Audience]
) -> None:
    now = get_now()
    statement = select(model).where(
        model.status == CampaignStatus.OPEN,
        model.deadline > now,
        model.deadline <= now + LAST_DAY,
        ~model.is_last_day_announced,
    )
    for campaign in session.scalars(statement.with_for_update(skip_locked=True, key_share=True)):
        campaign.is_last_day_announced = True
        announce_offer(campaign, get_audience(campaign), texts.LAST_DAY)
