from sqlalchemy import select

from varanda.condos.signals import account_deleted
from varanda.core.database import session
from varanda.feed.models import Comment, Post
from varanda.feed.posts import erase_comment, erase_post, lock_comment, lock_live_post
from varanda.identity.callers import Caller


@account_deleted.connect
def erase_authored_content(caller: Caller) -> None:
    """Notices stay, because they are the condo's announcements."""
    post_ids = select(Post.id).where(
        Post.author_id == caller.user_id, ~Post.is_notice, Post.deleted_at.is_(None)
    )
    for post_id in session.scalars(post_ids).all():
        erase_post(lock_live_post(post_id))
    comment_ids = select(Comment.id).where(
        Comment.author_id == caller.user_id, Comment.deleted_at.is_(None)
    )
    for comment_id in session.scalars(comment_ids).all():
        erase_comment(lock_comment(comment_id))
