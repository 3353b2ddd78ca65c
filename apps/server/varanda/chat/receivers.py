from sqlalchemy import select, update

from varanda.chat.models import Message, Thread, ThreadMember
from varanda.condos.signals import account_deleted
from varanda.core.database import session
from varanda.identity.callers import Caller


@account_deleted.connect
def erase_deleted_account_messages(caller: Caller) -> None:
    """Close the threads and empty the messages. The rows stay, so sequences have no gaps."""
    thread_ids = select(ThreadMember.thread_id).where(ThreadMember.user_id == caller.user_id)
    session.execute(update(Thread).where(Thread.id.in_(thread_ids)).values(is_closed=True))
    session.execute(update(Message).where(Message.sender_id == caller.user_id).values(text=""))
