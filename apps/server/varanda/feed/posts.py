"""Writes posts, comments, likes, votes and reports."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from varanda.audit.models import AuditArea
from varanda.audit.service import record_audit
from varanda.core.clock import get_now
from varanda.core.database import get_row, insert_row, lock_row, session
from varanda.core.errors import ConflictError, ForbiddenError, InvalidInputError
from varanda.core.i18n import Text
from varanda.feed.models import Comment, Post, PostReport, Reaction, ReportReason
from varanda.feed.schemas import PostInput
from varanda.files.service import require_own_files
from varanda.identity.callers import Member
from varanda.identity.directory import list_manager_ids, list_member_ids
from varanda.notifications.inbox import retract_notifications
from varanda.notifications.models import Topic
from varanda.notifications.service import NotificationContent, notify_users

COMMENT_TITLE = Text("New comment", "Novo comentário")
COMMENT_BODY = Text("A neighbor commented on your post.", "Um vizinho comentou sua publicação.")
REPORT_TITLE = Text("Post reported", "Publicação denunciada")
REPORT_BODY = Text(
    "A post in {condo} needs a review.", "Uma publicação em {condo} precisa de revisão."
)
AUDIT_REMOVED = Text("Removed something a member wrote", "Removeu algo que um membro escreveu")


def get_post_path(post_id: UUID) -> str:
    return f"/posts/{post_id}"


def lock_live_post(post_id: UUID) -> Post:
    post = lock_row(Post, post_id)
    if post.deleted_at:
        raise ConflictError("post_removed", f"Post {post_id} was removed")
    return post


def get_reaction(post: Post, user_id: UUID) -> Reaction:
    """Return the user's reaction to a locked `post`, inserting an empty one if there is none."""
    reaction = session.get(Reaction, (post.id, user_id))
    return reaction or insert_row(Reaction(post_id=post.id, user_id=user_id))


def create_post(member: Member, details: PostInput) -> Post:
    require_own_files(member.user_id, details.photo_ids)
    return insert_row(
        Post(
            condo_id=member.condo_id,
            author_id=member.user_id,
            vote_counts=[0] * len(details.poll_options),
            **details.model_dump(by_alias=False),
        )
    )


def authorize_removal(member: Member, author_id: UUID) -> None:
    if author_id == member.user_id:
        return
    if not member.is_manager:
        raise ForbiddenError("role_forbidden", "Only the author or a manager can delete this")
    record_audit(member, AuditArea.MEMBERS, AUDIT_REMOVED, subject_id=author_id)


def dismiss_reports(post_id: UUID) -> None:
    session.execute(delete(PostReport).where(PostReport.post_id == post_id))


def erase_post(post: Post) -> None:
    """Erase the content of a locked `post` and keep the row, which the feed shows as removed."""
    post.deleted_at = get_now()
    post.title = post.text = ""
    post.photo_ids, post.poll_options, post.vote_counts = [], [], []
    post.pinned = post.urgent = False
    dismiss_reports(post.id)
    if post.is_notice:
        retract_notifications(post.condo_id, get_post_path(post.id))


def delete_post(member: Member, post_id: UUID) -> None:
    post = lock_live_post(post_id)
    authorize_removal(member, post.author_id)
    erase_post(post)


def set_like(member: Member, post_id: UUID, *, is_liked: bool) -> None:
    post = lock_live_post(post_id)
    reaction = get_reaction(post, member.user_id)
    post.like_count += is_liked - reaction.is_liked
    reaction.is_liked = is_liked


def set_vote(member: Member, post_id: UUID, vote_index: int) -> None:
    post = lock_live_post(post_id)
    if vote_index >= len(post.poll_options):
        message = f"voteIndex {vote_index} is outside the poll's {len(post.poll_options)} options"
        raise InvalidInputError("invalid_input", message, {"voteIndex": message})
    reaction = get_reaction(post, member.user_id)
    post.vote_counts = [
        count + (index == vote_index) - (index == reaction.vote_index)
        for index, count in enumerate(post.vote_counts)
    ]
    reaction.vote_index = vote_index


def add_comment(member: Member, post_id: UUID, text: str) -> Comment:
    post = lock_live_post(post_id)
    post.comment_count += 1
    recipient_ids = ({post.author_id} - {member.user_id}) & list_member_ids(post.condo_id)
    notify_users(
        recipient_ids,
        NotificationContent(
            Topic.COMMUNITY, post.condo_id, COMMENT_TITLE, COMMENT_BODY, get_post_path(post_id)
        ),
    )
    return insert_row(
        Comment(condo_id=post.condo_id, post_id=post_id, author_id=member.user_id, text=text)
    )


def lock_comment(comment_id: UUID) -> Comment:
    lock_row(Post, get_row(Comment, comment_id).post_id)
    comment = lock_row(Comment, comment_id)
    if comment.deleted_at:
        raise ConflictError("post_removed", f"Comment {comment_id} was removed")
    return comment


def erase_comment(comment: Comment) -> None:
    comment.deleted_at, comment.text = get_now(), ""
    get_row(Post, comment.post_id).comment_count -= 1


def delete_comment(member: Member, comment_id: UUID) -> None:
    comment = lock_comment(comment_id)
    authorize_removal(member, comment.author_id)
    erase_comment(comment)


def report_post(member: Member, post_id: UUID, reason: ReportReason) -> None:
    lock_live_post(post_id)
    is_new = session.scalar(
        insert(PostReport)
        .values(post_id=post_id, user_id=member.user_id, reason=reason)
        .on_conflict_do_nothing()
        .returning(PostReport.post_id)
    )
    if is_new:
        body = REPORT_BODY.format(condo=member.condo_name)
        notify_users(
            list_manager_ids(member.condo_id),
            NotificationContent(
                Topic.COMMUNITY, member.condo_id, REPORT_TITLE, body, "/moderation"
            ),
        )
