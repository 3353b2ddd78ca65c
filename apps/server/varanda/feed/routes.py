from uuid import UUID

from varanda.core.pagination import Page, PageQuery
from varanda.core.routing import route
from varanda.feed import posts, queries
from varanda.feed.models import Comment, Post
from varanda.feed.schemas import (
    CommentInput,
    FeedPost,
    LikeInput,
    PollVoteInput,
    PostComment,
    PostInput,
    PostReportInput,
    ReportedPost,
)
from varanda.identity.access import MANAGERS, MEMBERS
from varanda.identity.callers import Member


@route("GET", "/condos/<uuid:condo_id>/posts", MEMBERS)
def list_feed(member: Member, query: PageQuery) -> Page[FeedPost]:
    """Pinned notices first, then everything else, newest first."""
    return queries.list_feed(member, query)


@route("POST", "/condos/<uuid:condo_id>/posts", MEMBERS, status=201)
def create_post(member: Member, body: PostInput) -> FeedPost:
    return queries.get_post(member, posts.create_post(member, body).id)


@route("GET", "/posts/<uuid:post_id>", MEMBERS.of(Post))
def get_post(member: Member, post_id: UUID) -> FeedPost:
    return queries.get_post(member, post_id)


@route("DELETE", "/posts/<uuid:post_id>", MEMBERS.of(Post))
def delete_post(member: Member, post_id: UUID) -> None:
    posts.delete_post(member, post_id)


@route("PUT", "/posts/<uuid:post_id>/like", MEMBERS.of(Post))
def set_post_like(member: Member, post_id: UUID, body: LikeInput) -> None:
    posts.set_like(member, post_id, is_liked=body.is_liked)


@route("PUT", "/posts/<uuid:post_id>/vote", MEMBERS.of(Post))
def set_poll_vote(member: Member, post_id: UUID, body: PollVoteInput) -> None:
    posts.set_vote(member, post_id, body.vote_index)


@route("GET", "/posts/<uuid:post_id>/comments", MEMBERS.of(Post))
def list_post_comments(post_id: UUID, query: PageQuery) -> Page[PostComment]:
    return queries.list_comments(post_id, query)


@route("POST", "/posts/<uuid:post_id>/comments", MEMBERS.of(Post), status=201)
def add_post_comment(member: Member, post_id: UUID, body: CommentInput) -> PostComment:
    return queries.get_comment(posts.add_comment(member, post_id, body.text).id)


@route("DELETE", "/comments/<uuid:comment_id>", MEMBERS.of(Comment))
def delete_post_comment(member: Member, comment_id: UUID) -> None:
    posts.delete_comment(member, comment_id)


@route("POST", "/posts/<uuid:post_id>/reports", MEMBERS.of(Post))
def report_post(member: Member, post_id: UUID, body: PostReportInput) -> None:
    posts.report_post(member, post_id, body.reason)


@route("DELETE", "/posts/<uuid:post_id>/reports", MANAGERS.of(Post))
def dismiss_post_reports(post_id: UUID) -> None:
    posts.dismiss_reports(post_id)


@route("GET", "/condos/<uuid:condo_id>/reported-posts", MANAGERS)
def list_reported_posts(member: Member, query: PageQuery) -> Page[ReportedPost]:
    return queries.list_reported_posts(member, query)
