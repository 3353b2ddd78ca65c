"""Session tokens: signed JWTs that name a `UserSession` row."""

from functools import lru_cache
from uuid import UUID

import jwt

from varanda.core.errors import UnauthorizedError
from varanda.core.runtime import get_settings

ALGORITHM = "HS256"


def encode_token(session_id: UUID) -> str:
    key = jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)
    return jwt.encode({"sid": str(session_id)}, key, ALGORITHM)


@lru_cache(maxsize=10_000)
def verify_token(token: str, secret_key: str) -> UUID:
    """Cached, since a token never expires by itself: its session row is checked on each use."""
    key = jwt.Key.load(secret_key, ALGORITHM)
    return UUID(jwt.decode(token, key, [ALGORITHM], options={"require": ["sid"]})["sid"])


def decode_token(token: str) -> UUID:
    try:
        return verify_token(token, get_settings().secret_key.get_secret_value())
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("session_invalid", f"Invalid bearer token: {error}") from error
