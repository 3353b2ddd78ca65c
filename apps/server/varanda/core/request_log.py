"""One JSON line per log record. A request's lines share the id in its `X-Request-Id` header."""

import json
import logging
import re
import sys
from datetime import UTC, datetime
from time import perf_counter

from flask import Flask, Response, g, has_request_context, request
from uuid_utils import uuid7

logger = logging.getLogger("varanda.request")

REQUEST_ID_HEADER = "X-Request-Id"
VALID_REQUEST_ID = re.compile(r"[\w-]{1,64}", re.ASCII)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "message": record.getMessage(),
            "requestId": g.get("request_id") if has_request_context() else None,
            **getattr(record, "fields", {}),
        }
        if record.exc_info:
            entry["exception"] = self.formatException(record.exc_info)
        return json.dumps(entry)


def start_request() -> None:
    given_id = request.environ.get("HTTP_X_REQUEST_ID", "")
    g.request_id = given_id if VALID_REQUEST_ID.fullmatch(given_id) else uuid7().hex
    g.started_at = perf_counter()


def log_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    # The route pattern is logged in place of the URL, which can hold codes and signatures.
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "durationMs": round((perf_counter() - g.started_at) * 1000, 1),
        "client": request.remote_addr,
    }
    logger.info("request", extra={"fields": fields})
    return response


def enable_request_log(app: Flask) -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
    # The formatter prints none of these, so records need not collect them.
    logging.logThreads = logging.logProcesses = logging.logMultiprocessing = False
    logger.setLevel(logging.INFO)
    app.before_request(start_request)
    app.after_request(log_request)
