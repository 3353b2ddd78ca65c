from datetime import datetime
from uuid import UUID

from varanda.audit.models import AuditArea
from varanda.core.pagination import PageQuery
from varanda.core.schemas import Schema
from varanda.files.schemas import Person


class AuditQuery(PageQuery):
    area: AuditArea | None = None


class AuditLine(Schema):
    id: UUID
    created_at: datetime
    area: AuditArea
    summary: str
    actor: Person
    subject: Person | None
