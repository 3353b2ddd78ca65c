"""API errors. `code` is stable and translated by the app; `message` is for developers."""

from typing import ClassVar


class ApiError(Exception):
    status: ClassVar[int]

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields


class UnauthorizedError(ApiError):
    status = 401


class ForbiddenError(ApiError):
    status = 403


class NotFoundError(ApiError):
    status = 404

    def __init__(self, message: str, code: str = "not_found") -> None:
        super().__init__(code, message)


class ConflictError(ApiError):
    status = 409


class TooLargeError(ApiError):
    status = 413


class InvalidInputError(ApiError):
    status = 422


class RateLimitedError(ApiError):
    status = 429


class UnavailableError(ApiError):
    status = 503
