"""Notifies the people to whom a charge is addressed."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from varanda.billing import texts
from varanda.billing.models import Charge
from varanda.core.i18n import Text, format_money
from varanda.identity.directory import group_member_ids_by_unit, list_member_ids
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_each


def build_charge_notification(charge: Charge, title: Text, cents: int) -> NotificationContent:
    body = texts.AMOUNT_BODY.format(
        title=texts.get_charge_title(charge), amount=format_money(cents)
    )
    return NotificationContent(Topic.CHARGES, charge.condo_id, title, body, f"/charges/{charge.id}")


def notify_payers(charges: Sequence[Charge], title: Text) -> None:
    """Notify the active members who see each of `charges` as their own."""
    get_unit_members = cache(group_member_ids_by_unit)
    get_members = cache(list_member_ids)

    def list_recipients(charge: Charge) -> list[UUID]:
        if charge.payer_id:
            return [charge.payer_id] if charge.payer_id in get_members(charge.condo_id) else []
        return get_unit_members(charge.condo_id, owners_only=charge.is_owner_only)[charge.unit_id]

    notify_each(
        (user_id, build_charge_notification(charge, title, charge.amount_cents))
        for charge in charges
        for user_id in list_recipients(charge)
    )
