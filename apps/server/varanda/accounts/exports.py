"""Decides which rows belong in a condo's export and in a user's."""

from typing import IO
from uuid import UUID

from sqlalchemy import ColumnElement, Table, or_, select

from varanda.accounts.archives import build_archive
from varanda.core.database import Base
from varanda.identity.directory import IS_ACTIVE
from varanda.identity.models import Membership

# Features whose rows are the condo's records. Chats, quotes and inboxes belong to individuals.
CONDO_FEATURES = {
    *("identity", "audit", "billing", "spending", "savings", "reports", "purchases"),
    *("packages", "amenities", "maintenance", "feed"),
}
# Who voted for what, and who reported whom, is kept from managers as it is in the app.
ANONYMOUS_TABLES = {"post_reactions", "post_reports", "bid_votes"}
# A row is a user's own if one of these columns names them.
SUBJECT_COLUMNS = ("user_id", "author_id", "payer_id", "recipient_id", "sender_id", "requester_id")
CREDENTIAL_TABLES = {"user_sessions", "devices"}


def list_condo_tables() -> list[Table]:
    table_names = {
        mapper.class_.__tablename__
        for mapper in Base.registry.mappers
        if mapper.class_.__module__.split(".")[1] in CONDO_FEATURES
    }
    return [Base.metadata.tables[name] for name in sorted(table_names - ANONYMOUS_TABLES)]


def match_condo(table: Table, condo_id: UUID) -> ColumnElement[bool] | None:
    """Match by `condo_id`, or else through a required foreign key to a table that matches."""
    if "condo_id" in table.c:
        return table.c.condo_id == condo_id
    for key in sorted(table.foreign_keys, key=lambda key: key.parent.name):
        condition = None if key.parent.nullable else match_condo(key.column.table, condo_id)
        if condition is not None:
            return key.parent.in_(select(key.column).where(condition))
    return None


def export_condo(condo_id: UUID) -> IO[bytes]:
    condos, users = Base.metadata.tables["condos"], Base.metadata.tables["users"]
    member_ids = select(Membership.user_id).where(Membership.condo_id == condo_id, IS_ACTIVE)
    conditions = {condos: condos.c.id == condo_id, users: users.c.id.in_(member_ids)}
    for table in list_condo_tables():
        if (condition := match_condo(table, condo_id)) is not None:
            conditions[table] = condition
    return build_archive(conditions)


def export_user(user_id: UUID) -> IO[bytes]:
    users = Base.metadata.tables["users"]
    conditions = {users: users.c.id == user_id}
    for name, table in Base.metadata.tables.items():
        matches = [table.c[column] == user_id for column in SUBJECT_COLUMNS if column in table.c]
        if matches and name not in CREDENTIAL_TABLES:
            conditions[table] = or_(*matches)
    return build_archive(conditions)
