from varanda.core.routing import route
from varanda.identity.access import MANAGERS
from varanda.identity.callers import Member
from varanda.overview import service
from varanda.overview.schemas import ManagerOverview


@route("GET", "/condos/<uuid:condo_id>/overview", MANAGERS)
def get_overview(member: Member) -> ManagerOverview:
    """What needs a manager's action today, and the set-up checklist."""
    return service.get_overview(member)
