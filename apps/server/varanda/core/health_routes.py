from sqlalchemy import select

from varanda.core.database import session
from varanda.core.routing import PUBLIC, route


@route("GET", "/health", PUBLIC)
def check_health() -> None:
    """Liveness: the process answers."""


@route("GET", "/ready", PUBLIC)
def check_readiness() -> None:
    """Readiness: the database answers too. Otherwise 503."""
    session.execute(select(1))
