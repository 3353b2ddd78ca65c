"""Converts every exception that reaches Flask to `{code, message, fields?}`."""

import logging

from flask import Flask, Response, jsonify
from sqlalchemy.exc import DataError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from varanda.core.errors import ApiError

logger = logging.getLogger(__name__)

CODES_BY_STATUS = {404: "not_found", 413: "too_large", 429: "rate_limited", 500: "internal_error"}


def build_error_response(
    status: int, code: str, message: str, fields: dict[str, str] | None = None
) -> tuple[Response, int]:
    body = {"code": code, "message": message, **({"fields": fields} if fields else {})}
    return jsonify(body), status


def register_error_handlers(app: Flask) -> None:
    @app.errorhandler(ApiError)
    def handle_api_error(error: ApiError) -> tuple[Response, int]:
        return build_error_response(error.status, error.code, error.message, error.fields)

    @app.errorhandler(HTTPException)
    def handle_http_error(error: HTTPException) -> tuple[Response, int]:
        status = error.code or 500
        code = CODES_BY_STATUS.get(status, "invalid_input")
        return build_error_response(status, code, error.description or error.name)

    @app.errorhandler(DataError)
    def handle_unstorable_value(error: DataError) -> tuple[Response, int]:
        """PostgreSQL rejects NUL characters and out-of-range numbers."""
        return build_error_response(422, "invalid_input", str(error.orig).splitlines()[0])

    @app.errorhandler(OperationalError)
    @app.errorhandler(PoolTimeoutError)
    def handle_database_outage(error: Exception) -> tuple[Response, int]:
        logger.error("Database operation failed: %s", error)
        return build_error_response(503, "unavailable", "The database is unavailable; retry")
