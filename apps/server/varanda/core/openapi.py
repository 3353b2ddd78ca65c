"""Builds the OpenAPI document from the registered operations."""

import inspect
import re
from types import NoneType
from typing import Any

from flask import Response
from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaMode, models_json_schema

from varanda.core.routing import OPERATIONS, Operation
from varanda.core.schemas import ErrorBody

Json = dict[str, Any]
SchemaKey = tuple[Any, JsonSchemaMode]

PATH_PARAMETER = re.compile(r"<(?:(\w+):)?(\w+)>")
PATH_SCHEMAS = {"uuid": {"type": "string", "format": "uuid"}, "int": {"type": "integer"}}
BINARY = {"type": "string", "format": "binary"}
UPLOAD = {"type": "object", "properties": {"file": BINARY}, "required": ["file"]}

# Payloads of Socket.IO events. They are published as components so that the app gets their types.
EVENT_SCHEMAS: list[SchemaKey] = []


class ComponentGenerator(GenerateJsonSchema):
    def normalize_name(self, name: str) -> str:
        """Name `Page[Charge]` `ChargePage`."""
        return super().normalize_name(re.sub(r"^(\w+)\[(\w+)\]", r"\2\1", name))

    def field_title_should_be_set(self, schema: Any) -> bool:  # noqa: ARG002
        return False


def list_schema_keys(operation: Operation) -> list[SchemaKey]:
    hints = operation.hints
    keys: list[SchemaKey] = [(hints[n], "validation") for n in ("body", "query") if n in hints]
    if issubclass(hints["return"], BaseModel):
        keys.append((hints["return"], "serialization"))
    return keys


def describe_content(media_type: str, schema: Json) -> Json:
    return {"content": {media_type: {"schema": schema}}}


def describe_parameters(operation: Operation, query_schema: Json) -> list[Json]:
    parameters = [
        {
            "name": to_camel(name),
            "in": "path",
            "required": True,
            "schema": PATH_SCHEMAS.get(converter, {"type": "string"}),
        }
        for converter, name in PATH_PARAMETER.findall(operation.path)
    ]
    for name, schema in query_schema.get("properties", {}).items():
        is_required = name in query_schema.get("required", [])
        # A query string expresses None by omitting the parameter.
        non_null_schema = schema["anyOf"][0] if "anyOf" in schema else schema
        parameters.append(
            {"name": name, "in": "query", "required": is_required, "schema": non_null_schema}
        )
    if operation.is_idempotent:
        parameters.append({"name": "Idempotency-Key", "in": "header", "schema": {"type": "string"}})
    return parameters


def describe_responses(operation: Operation, references: dict[SchemaKey, Json]) -> Json:
    result = operation.hints["return"]
    if result is NoneType:
        status, content = 204, {}
    elif result is Response:
        status, content = operation.status, describe_content("application/octet-stream", BINARY)
    else:
        reference = references[result, "serialization"]
        status, content = operation.status, describe_content("application/json", reference)
    error = describe_content("application/json", references[ErrorBody, "validation"])
    return {
        str(status): {"description": "Success", **content},
        "default": {"description": "Error", **error},
    }


def describe_operation(
    operation: Operation, references: dict[SchemaKey, Json], components: Json
) -> Json:
    hints = operation.hints
    query_schema = {}
    if "query" in hints:
        query_schema = components[references[hints["query"], "validation"]["$ref"].split("/")[-1]]
    description: Json = {
        "operationId": to_camel(operation.handler.__name__),
        "tags": [operation.handler.__module__.split(".")[1]],
        "x-access": operation.access.name,
        "security": [] if operation.access.name == "public" else [{"bearer": []}],
        "parameters": describe_parameters(operation, query_schema),
        "responses": describe_responses(operation, references),
    }
    if docstring := inspect.getdoc(operation.handler):
        description["description"] = docstring
    if "body" in hints:
        content = describe_content("application/json", references[hints["body"], "validation"])
        description["requestBody"] = {"required": True, **content}
    if "upload" in hints:
        content = describe_content("multipart/form-data", UPLOAD)
        description["requestBody"] = {"required": True, **content}
    return description


def convert_path(flask_path: str) -> str:
    return PATH_PARAMETER.sub(lambda match: f"{{{to_camel(match[2])}}}", flask_path)


def build_openapi_document() -> Json:
    keys = [key for operation in OPERATIONS for key in list_schema_keys(operation)]
    references, definitions = models_json_schema(
        [(ErrorBody, "validation"), *keys, *EVENT_SCHEMAS],
        ref_template="#/components/schemas/{model}",
        schema_generator=ComponentGenerator,
    )
    components = definitions["$defs"]
    paths: Json = {}
    for operation in sorted(OPERATIONS, key=lambda operation: (operation.path, operation.method)):
        methods = paths.setdefault(convert_path(operation.path), {})
        methods[operation.method.lower()] = describe_operation(operation, references, components)
    return {
        "openapi": "3.1.0",
        "info": {"title": "Varanda API", "version": "1.0.0"},
        "paths": paths,
        "components": {
            "schemas": components,
            "securitySchemes": {"bearer": {"type": "http", "scheme": "bearer"}},
        },
    }
