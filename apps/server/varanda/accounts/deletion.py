"""Deletes an account by anonymizing it, so that the condos' books keep every row."""

from uuid import UUID

from sqlalchemy import delete, select

from varanda.auth.sign_in import revoke_sessions
from varanda.condos.members import IS_CURRENT, leave_membership
from varanda.condos.signals import account_deleted
from varanda.core.database import lock_row, session
from varanda.core.i18n import Text
from varanda.identity.callers import Caller
from varanda.identity.models import Membership, User, UserSession
from varanda.notifications.models import MutedTopic, Notification

ANONYMOUS_NAME = Text("Former user", "Ex-usuário")


def anonymize_user(user_id: UUID) -> None:
    user = lock_row(User, user_id)
    user.email = f"{user_id}@deleted.invalid"
    user.name = ANONYMOUS_NAME.get(user.language)
    user.photo_id = user.role_default = None


def delete_account(caller: Caller) -> None:
    """Refused, with nothing changed, while the caller is a condo's only manager."""
    account_deleted.send(caller)
    membership_ids = session.scalars(
        select(Membership.id)
        .where(Membership.user_id == caller.user_id, IS_CURRENT)
        .order_by(Membership.condo_id)
    )
    for membership_id in membership_ids.all():
        leave_membership(caller, membership_id)
    anonymize_user(caller.user_id)
    for model in (Notification, MutedTopic):
        session.execute(delete(model).where(model.user_id == caller.user_id))
    revoke_sessions(UserSession.user_id == caller.user_id)
