"""Reads posts and comments. Each list is one statement, whatever its length."""

from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, bindparam, case, false, func, select, true

from varanda.core.database import AnySelect, fetch_all, fetch_one, get_columns
from varanda.core.pagination import Page, PagedStatement, PageQuery, fetch_page
from varanda.feed.models import Comment, Post, PostReport, Reaction
from varanda.feed.schemas import FeedPost, PostComment, ReportedPost
from varanda.files.schemas import select_person
from varanda.identity.callers import Member
from varanda.identity.directory import IS_ACTIVE
from varanda.identity.models import Membership, Role, Unit, User

URGENT_NOTICE_COUNT = 3


def select_authored(model: type[Post] | type[Comment], *columns: Any) -> AnySelect:
    membership = (
        select(Membership.role.label("author_role"), Unit.label.label("author_unit"))
        .outerjoin_from(Membership, Unit)
        .where(Membership.user_id == model.author_id, Membership.condo_id == model.condo_id)
        .where(IS_ACTIVE)
        .order_by((Membership.role == Role.MANAGER).desc(), Unit.position)
        .limit(1)
        .lateral()
    )
    return (
        select(*columns, select_person("author"), membership)
        .join_from(model, User, User.id == model.author_id)
        .outerjoin(membership, true())
    )


VIEWER_ID: Any = bindparam("viewer_id")
POSTS = (
    select_authored(
        Post,
        *(column for column in get_columns(Post, FeedPost) if column is not Post.read_count),
        Post.photo_ids.label("photos"),
        Reaction.vote_index,
        func.coalesce(Reaction.is_liked, false()).label("is_liked"),
        (Reaction.read_at.is_not(None) | (Post.author_id == VIEWER_ID)).label("is_read"),
        case((bindparam("is_manager", type_=Boolean), Post.read_count)).label("read_count"),
    )
    .outerjoin(Reaction, (Reaction.post_id == Post.id) & (Reaction.user_id == VIEWER_ID))
    .where(Post.condo_id == bindparam("condo_id"))
)
FEED = PagedStatement(POSTS, FeedPost, (Post.pinned, Post.created_at, Post.id))


def get_viewer_parameters(member: Member) -> dict[str, Any]:
    return {
        "viewer_id": member.user_id,
        "is_manager": member.is_manager,
        "condo_id": member.condo_id,
    }


def select_posts(member: Member) -> AnySelect:
    return POSTS.params(get_viewer_parameters(member))


def list_feed(member: Member, query: PageQuery) -> Page[FeedPost]:
    return FEED.fetch(query, **get_viewer_parameters(member))


def get_post(member: Member, post_id: UUID) -> FeedPost:
    return fetch_one(select_posts(member).where(Post.id == post_id), FeedPost)


def list_urgent_notices(member: Member) -> list[FeedPost]:
    statement = (
        select_posts(member).where(Post.urgent).order_by(Post.created_at.desc(), Post.id.desc())
    )
    return fetch_all(statement.limit(URGENT_NOTICE_COUNT), FeedPost)


def list_reported_posts(member: Member, query: PageQuery) -> Page[ReportedPost]:
    reports = (
        select(PostReport.post_id, func.array_agg(PostReport.reason).label("report_reasons"))
        .group_by(PostReport.post_id)
        .subquery()
    )
    statement = (
        select_posts(member)
        .add_columns(reports.c.report_reasons)
        .join(reports, reports.c.post_id == Post.id)
    )
    return fetch_page(statement, ReportedPost, query, (Post.created_at, Post.id))


COMMENTS = select_authored(Comment, *get_columns(Comment, PostComment))


def list_comments(post_id: UUID, query: PageQuery) -> Page[PostComment]:
    statement = COMMENTS.where(Comment.post_id == post_id)
    order_by = (Comment.created_at, Comment.id)
    return fetch_page(statement, PostComment, query, order_by, descending=False)


def get_comment(comment_id: UUID) -> PostComment:
    return fetch_one(COMMENTS.where(Comment.id == comment_id), PostComment)
