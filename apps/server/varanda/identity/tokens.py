"""Session tokens: signed JWTs that name a `UserSession` row."""

from uuid import UUID

import jwt

from varanda.core.errors import UnauthorizedError
from varanda.core.runtime import get_settings

ALGORITHM = "HS256"


def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def encode_token(session_id: UUID) -> str:
    key = get_signing_key()
    return jwt.encode({"sid": str(session_id)}, key, ALGORITHM)


def decode_token(token: str) -> UUID:
    key = get_signing_key()
    try:
        return UUID(jwt.decode(token, key, [ALGORITHM], options={"require": ["sid"]})["sid"])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("session_invalid", f"Invalid bearer token: {error}") from error
