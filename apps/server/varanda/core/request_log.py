"""One JSON line per request and per log record. A request's lines share its `X-Request-Id`."""

import json
import logging
import re
import sys
from datetime import UTC, datetime
from time import perf_counter

from flask import Flask, Response, g, has_request_context, request
from uuid_utils import uuid7

REQUEST_ID_HEADER = "X-Request-Id"
VALID_REQUEST_ID = re.compile(r"[\w-]{1,64}", re.ASCII)


def format_line(level: str, message: str, request_id: str | None, **fields: object) -> str:
    time = datetime.now(UTC).isoformat()
    entry = {"time": time, "level": level, "message": message, "requestId": request_id}
    return json.dumps(entry | fields)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        request_id = g.get("request_id") if has_request_context() else None
        fields = {"exception": self.formatException(record.exc_info)} if record.exc_info else {}
        return format_line(record.levelname, record.getMessage(), request_id, **fields)


def start_request() -> None:
    given_id = request.environ.get("HTTP_X_REQUEST_ID", "")
    g.request_id = given_id if VALID_REQUEST_ID.fullmatch(given_id) else uuid7().hex
    g.started_at = perf_counter()


def log_request(response: Response) -> Response:
    """Write to standard output directly, since a `logging` record costs more than the line."""
    request_id, url_rule = g.request_id, request.url_rule
    response.headers[REQUEST_ID_HEADER] = request_id
    line = format_line(
        "INFO",
        "request",
        request_id,
        method=request.method,
        # The route pattern is logged in place of the URL, which can hold codes and signatures.
        route=url_rule.rule if url_rule else None,
        status=response.status_code,
        durationMs=round((perf_counter() - g.started_at) * 1000, 1),
        client=request.remote_addr,
    )
    sys.stdout.write(f"{line}\n")
    sys.stdout.flush()
    return response


def enable_request_log(app: Flask) -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
    app.before_request(start_request)
    app.after_request(log_request)
