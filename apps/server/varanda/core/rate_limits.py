from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits import parse_many

from varanda.core.errors import RateLimitedError
from varanda.core.runtime import get_settings

limiter = Limiter(get_remote_address)


def enforce_client_rate_limit(scope: str) -> None:
    """Count this request against the limit of the client's address for `scope`."""
    for limit in parse_many(get_settings().client_rate_limit):
        if not limiter.limiter.hit(limit, scope, get_remote_address()):
            raise RateLimitedError("rate_limited", f"{scope} is limited to {limit} for each client")
