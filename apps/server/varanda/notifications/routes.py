from uuid import UUID

from varanda.core.pagination import Page, PageQuery
from varanda.core.routing import route
from varanda.identity.access import SIGNED_IN
from varanda.identity.callers import Caller
from varanda.notifications import inbox, preferences
from varanda.notifications.schemas import (
    DeviceInput,
    InboxItem,
    NotificationSettings,
    UnreadNotifications,
)


@route("GET", "/notifications", SIGNED_IN)
def list_notifications(caller: Caller, query: PageQuery) -> Page[InboxItem]:
    return inbox.list_inbox(caller, query)


@route("GET", "/notifications/unread", SIGNED_IN)
def count_unread_notifications(caller: Caller) -> UnreadNotifications:
    return UnreadNotifications(count=inbox.count_unread(caller.user_id))


@route("POST", "/notifications/read", SIGNED_IN)
def mark_all_notifications_read(caller: Caller) -> None:
    inbox.mark_read(caller.user_id)


@route("POST", "/notifications/<uuid:notification_id>/read", SIGNED_IN)
def mark_notification_read(caller: Caller, notification_id: UUID) -> None:
    inbox.mark_read(caller.user_id, notification_id)


@route("GET", "/me/notification-settings", SIGNED_IN)
def get_notification_settings(caller: Caller) -> NotificationSettings:
    return preferences.get_notification_settings(caller.user_id)


@route("PUT", "/me/notification-settings", SIGNED_IN)
def set_notification_settings(caller: Caller, body: NotificationSettings) -> None:
    preferences.set_notification_settings(caller.user_id, body)


@route("PUT", "/me/device", SIGNED_IN)
def register_device(caller: Caller, body: DeviceInput) -> None:
    preferences.register_device(caller, body)
