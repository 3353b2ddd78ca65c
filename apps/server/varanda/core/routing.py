"""Declares HTTP operations. Validation, authorization and OpenAPI come from one declaration.

A handler's parameters are filled by name:

- `caller` or `member`: what the access rule returned
- `body`, `query`: the JSON body or query string, validated by the annotated schema
- `upload`: the multipart field `file`
- any other name: the path parameter of that name

It returns a schema, `None` (204) or a Flask `Response`. The transaction commits on return.
A GET handler cannot write.
"""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import cached_property
from io import BytesIO
from typing import Any, Protocol, TypeVar, get_type_hints

from flask import Response, request, send_file
from pydantic import BaseModel, ValidationError

from varanda.core.database import commit, use_read_only_connection
from varanda.core.errors import InvalidInputError, TooLargeError
from varanda.core.idempotency import run_once
from varanda.core.schemas import REQUEST_CONTEXT

MEGABYTE = 1024 * 1024
MAX_JSON_BYTES = MEGABYTE
MAX_UPLOAD_BYTES = 10 * MEGABYTE
MULTIPART_OVERHEAD_BYTES = 64 * 1024

Handler = TypeVar("Handler", bound=Callable[..., Any])


class AccessRule(Protocol):
    @property
    def name(self) -> str:
        """The rule as published in the `x-access` field of the OpenAPI operation."""

    def authorize(self, path_parameters: Mapping[str, Any]) -> object:
        """Return the caller's identity, or raise an `ApiError`."""


class PublicRule:
    name = "public"

    def authorize(self, path_parameters: Mapping[str, Any]) -> None:  # noqa: ARG002
        return None


PUBLIC = PublicRule()


@dataclass(frozen=True)
class Upload:
    name: str
    content: bytes


@dataclass
class Operation:
    method: str
    path: str
    handler: Callable[..., Any]
    access: AccessRule
    status: int
    is_idempotent: bool

    @cached_property
    def hints(self) -> dict[str, Any]:
        return get_type_hints(self.handler)

    def dispatch(self, **path_parameters: Any) -> Response:
        if self.method == "GET":
            with use_read_only_connection():
                return self.run_handler(path_parameters)
        response = self.run_handler(path_parameters)
        commit()
        return response

    def run_handler(self, path_parameters: dict[str, Any]) -> Response:
        arguments = self.read_arguments(path_parameters)
        key = request.headers.get("Idempotency-Key") if self.is_idempotent else None
        if key:
            result = run_once(key, lambda: self.handler(**arguments).model_dump_json())
        else:
            result = self.handler(**arguments)
        return self.build_response(result)

    def read_arguments(self, path_parameters: dict[str, Any]) -> dict[str, Any]:
        # A slow client holds no database connection while it sends a body or an upload.
        raw_body = request.get_data() if "body" in self.hints else b""
        identity = self.access.authorize(path_parameters)
        available = {**path_parameters, "caller": identity, "member": identity}
        if "upload" in self.hints:
            commit()
            available["upload"] = read_upload()
        try:
            if "body" in self.hints:
                available["body"] = self.hints["body"].model_validate_json(
                    raw_body or b"{}", context=REQUEST_CONTEXT
                )
            if "query" in self.hints:
                available["query"] = self.hints["query"].model_validate(
                    request.args.to_dict(), context=REQUEST_CONTEXT
                )
        except ValidationError as error:
            raise convert_validation_error(error) from error
        return {name: available[name] for name in self.hints if name != "return"}

    def build_response(self, result: BaseModel | Response | str | None) -> Response:
        if result is None:
            return Response(status=204)
        if isinstance(result, Response):
            return result
        body = result if isinstance(result, str) else result.model_dump_json()
        return Response(body, self.status, content_type="application/json")


OPERATIONS: list[Operation] = []


def route(
    method: str, path: str, access: AccessRule, *, status: int = 200, idempotent: bool = True
) -> Callable[[Handler], Handler]:
    """Register a handler. A 201 operation honours `Idempotency-Key` unless `idempotent` is false,
    which a handler that commits midway or takes an upload must pass."""

    def register_handler(handler: Handler) -> Handler:
        is_idempotent = idempotent and status == 201
        OPERATIONS.append(Operation(method, path, handler, access, status, is_idempotent))
        return handler

    return register_handler


def read_upload() -> Upload:
    request.max_content_length = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
    part = request.files.get("file")
    if part is None:
        message = "multipart field 'file' is missing"
        raise InvalidInputError("invalid_input", message, {"file": message})
    content = part.read()
    if len(content) > MAX_UPLOAD_BYTES:
        raise TooLargeError("too_large", f"file has {len(content)} bytes; max {MAX_UPLOAD_BYTES}")
    return Upload(part.filename or "", content)


def convert_validation_error(error: ValidationError) -> InvalidInputError:
    fields = {
        ".".join(map(str, detail["loc"])) or "body": detail["msg"] for detail in error.errors()[:20]
    }
    message = "; ".join(f"{name}: {problem}" for name, problem in fields.items())
    return InvalidInputError("invalid_input", message, fields)


def build_download(content: bytes, file_name: str) -> Response:
    """Return `content` as an attachment whose media type follows the extension of `file_name`."""
    return send_file(BytesIO(content), as_attachment=True, download_name=file_name)
