from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased

from varanda.audit.models import AuditArea, AuditEntry
from varanda.audit.schemas import AuditLine, AuditQuery
from varanda.core.database import session
from varanda.core.i18n import Text
from varanda.core.pagination import Page, fetch_page
from varanda.files.schemas import select_person
from varanda.identity.callers import Member
from varanda.identity.models import User


def record_audit(
    actor: Member, area: AuditArea, summary: Text, *, subject_id: UUID | None = None
) -> None:
    """Add an audit entry to the transaction that makes the change."""
    session.add(
        AuditEntry(
            condo_id=actor.condo_id,
            actor_id=actor.user_id,
            area=area,
            summary=summary.to_json(),
            subject_id=subject_id,
        )
    )


def list_audit_entries(member: Member, query: AuditQuery) -> Page[AuditLine]:
    subject = aliased(User)
    statement = (
        select(
            AuditEntry.id,
            AuditEntry.created_at,
            AuditEntry.area,
            AuditEntry.summary[member.language.value].astext.label("summary"),
            select_person("actor"),
            select_person("subject", subject),
        )
        .join_from(AuditEntry, User, User.id == AuditEntry.actor_id)
        .outerjoin(subject, subject.id == AuditEntry.subject_id)
        .where(AuditEntry.condo_id == member.condo_id)
    )
    if query.area:
        statement = statement.where(AuditEntry.area == query.area)
    return fetch_page(statement, AuditLine, query, (AuditEntry.created_at, AuditEntry.id))
