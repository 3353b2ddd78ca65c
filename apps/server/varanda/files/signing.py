"""Short-lived signed URLs, the only way to read a stored file."""

import hmac
from functools import lru_cache
from uuid import UUID

from varanda.core.clock import get_now
from varanda.core.errors import ForbiddenError
from varanda.core.runtime import get_settings

# Expiry is aligned to a window so that a URL stays equal across refetches: it lasts 10-15 minutes.
WINDOW_SECONDS = 300
WINDOW_COUNT = 3


def compute_signature(secret_key: str, file_id: UUID, expires: int) -> str:
    message = f"file:{file_id}:{expires}"
    return hmac.digest(secret_key.encode(), message.encode(), "sha256").hex()[:32]


@lru_cache(maxsize=10_000)
def build_signed_path(secret_key: str, file_id: UUID, expires: int) -> str:
    signature = compute_signature(secret_key, file_id, expires)
    return f"/files/{file_id}?expires={expires}&signature={signature}"


def sign_file_path(file_id: UUID) -> str:
    """Return the file's URL, relative to the API's address."""
    expires = (int(get_now().timestamp()) // WINDOW_SECONDS + WINDOW_COUNT) * WINDOW_SECONDS
    return build_signed_path(get_settings().secret_key.get_secret_value(), file_id, expires)


def verify_signature(file_id: UUID, expires: int, signature: str) -> None:
    expected = compute_signature(get_settings().secret_key.get_secret_value(), file_id, expires)
    is_authentic = hmac.compare_digest(expected.encode(), signature.encode())
    if not is_authentic or expires < get_now().timestamp():
        raise ForbiddenError("link_expired", f"The URL of file {file_id} is expired or altered")
