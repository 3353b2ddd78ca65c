from varanda.audit import service
from varanda.audit.schemas import AuditLine, AuditQuery
from varanda.core.pagination import Page
from varanda.core.routing import route
from varanda.identity.access import MANAGERS
from varanda.identity.callers import Member


@route("GET", "/condos/<uuid:condo_id>/audit-entries", MANAGERS)
def list_audit_entries(member: Member, query: AuditQuery) -> Page[AuditLine]:
    return service.list_audit_entries(member, query)
