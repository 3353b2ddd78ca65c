"""Converts every exception that reaches Flask to `{code, message, fields?}`."""

import logging

from flask import Flask, Response, jsonify
from sqlalchemy.exc import DataError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from varanda.core.errors import ApiError, InvalidInputError, UnavailableError

logger = logging.getLogger(__name__)

CODES_BY_STATUS = {404: "not_found", 413: "too_large", 429: "rate_limited", 500: "internal_error"}


def build_error_response(
    status: int, code: str, message: str, fields: dict[str, str] | None = None
) -> tuple[Response, int]:
    body = {"code": code, "message": message, **({"fields": fields} if fields else {})}
    return jsonify(body), status


def handle_api_error(error: ApiError) -> tuple[Response, int]:
    return build_error_response(error.status, error.code, error.message, error.fields)


def convert_database_error(error: Exception) -> ApiError:
    """Convert a `DataError`, an `OperationalError` or a pool timeout."""
    if isinstance(error, DataError):
        # PostgreSQL rejects NUL characters and out-of-range numbers.
        return InvalidInputError("invalid_input", str(error.orig).splitlines()[0])
    logger.error("Database operation failed: %s", error)
    return UnavailableError("unavailable", "The database is unavailable; retry")


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)

    @app.errorhandler(HTTPException)
    def handle_http_error(error: HTTPException) -> tuple[Response, int]:
        status = error.code or 500
        code = CODES_BY_STATUS.get(status, "invalid_input")
        return build_error_response(status, code, error.description or error.name)

    @app.errorhandler(DataError)
    @app.errorhandler(OperationalError)
    @app.errorhandler(PoolTimeoutError)
    def handle_database_error(error: Exception) -> tuple[Response, int]:
        return handle_api_error(convert_database_error(error))
