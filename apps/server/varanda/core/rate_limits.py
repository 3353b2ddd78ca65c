import logging
from typing import cast

from flask import current_app, request
from limits import parse_many
from limits.storage import storage_from_string
from limits.strategies import FixedWindowRateLimiter, RateLimiter
from redis import RedisError

from varanda.core.errors import RateLimitedError, UnavailableError
from varanda.core.runtime import get_settings

logger = logging.getLogger(__name__)


def create_rate_limiter(redis_url: str | None) -> RateLimiter:
    return FixedWindowRateLimiter(storage_from_string(redis_url or "memory://"))


def enforce_rate_limit(limits: str, scope: str, key: str) -> None:
    """Count one use of `scope` by `key` against `limits`, such as "30/minute;300/hour"."""
    limiter = cast(RateLimiter, current_app.extensions["rate_limiter"])
    for limit in parse_many(limits):
        try:
            is_allowed = limiter.hit(limit, scope, key)
        except RedisError as error:
            logger.error("Rate limit storage failed: %s", error)
            raise UnavailableError("unavailable", "Redis is unavailable; retry") from error
        if not is_allowed:
            raise RateLimitedError("rate_limited", f"{scope} is limited to {limit}")


def enforce_client_rate_limit(scope: str) -> None:
    """Count this request against the limit of the client's address for `scope`."""
    enforce_rate_limit(get_settings().client_rate_limit, scope, request.remote_addr or "")
