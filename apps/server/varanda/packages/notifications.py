from collections.abc import Sequence
from functools import cache
from uuid import UUID

from varanda.core.i18n import Text
from varanda.identity.directory import group_member_ids_by_unit, list_member_ids
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_each
from varanda.packages.models import Package

ARRIVED_TITLE = Text("Your package has arrived", "Sua encomenda chegou")
REMINDER_TITLE = Text("A package is still waiting", "Uma encomenda ainda espera por você")
COLLECTED_TITLE = Text("Package collected", "Encomenda retirada")
REMOVED_TITLE = Text("Package logged by mistake", "Encomenda registrada por engano")
PICKUP_BODY = Text(
    "{name}. Show the QR code or say {code} at the front desk.",
    "{name}. Mostre o QR code ou informe {code} na portaria.",
)
NAME_BODY = Text.verbatim("{name}")


def notify_recipients(
    packages: Sequence[Package],
    title: Text,
    body: Text,
    *,
    excluded_id: UUID | None = None,
    path: str = "/packages/{id}",
) -> None:
    """Notify the active members to whom each of `packages` is addressed, except `excluded_id`."""
    get_unit_members = cache(group_member_ids_by_unit)
    get_members = cache(list_member_ids)

    def list_recipients(package: Package) -> set[UUID]:
        if package.recipient_id:
            return {package.recipient_id} & get_members(package.condo_id)
        return set(get_unit_members(package.condo_id)[package.unit_id])

    def build_content(package: Package) -> NotificationContent:
        text = body.format(name=package.carrier, code=package.pickup_token)
        return NotificationContent(
            Topic.PACKAGES, package.condo_id, title, text, path.format(id=package.id)
        )

    notify_each(
        (user_id, build_content(package))
        for package in packages
        for user_id in list_recipients(package) - {excluded_id}
    )
