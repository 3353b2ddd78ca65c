from datetime import timedelta

from sqlalchemy import select

from varanda.chat.models import Thread, ThreadMember
from varanda.core.clock import get_now
from varanda.core.database import session
from varanda.core.i18n import Text
from varanda.core.jobs import job
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_each

# Notifications are stored, so they hold neither the sender's name nor the message.
DIRECT_TITLE = Text("New message", "Nova mensagem")
QUOTE_TITLE = Text("New message about a quote", "Nova mensagem sobre um orçamento")
SINGLE_BODY = Text("Open the chat to read it.", "Abra a conversa para ler.")
PLURAL_BODY = Text("{count} unread messages in this chat.", "{count} mensagens não lidas.")


def build_content(member: ThreadMember, thread: Thread) -> NotificationContent:
    count = member.unread_count
    return NotificationContent(
        Topic.MESSAGES,
        None,
        QUOTE_TITLE if thread.quote_id else DIRECT_TITLE,
        PLURAL_BODY.format(count=count) if count > 1 else SINGLE_BODY,
        f"/messages/{thread.id}",
    )


@job(every=timedelta(seconds=2))
def notify_undelivered_messages() -> None:
    """Send one notification for each thread whose messages no socket has reported."""
    statement = select(ThreadMember, Thread).join(Thread)
    rows = session.execute(
        statement.where(ThreadMember.push_due_at <= get_now()).with_for_update(
            skip_locked=True, key_share=True
        )
    ).all()
    for member, _ in rows:
        member.push_due_at = None
    notify_each((member.user_id, build_content(member, thread)) for member, thread in rows)
