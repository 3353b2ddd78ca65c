"""Sends seeded, schema-driven requests to every operation, on the development seed."""

import re
from random import Random
from uuid import uuid4

from sqlalchemy import select

from dev.seed.residents import INVITE_CODE
from dev.seed.runner import seed_if_empty
from tests.support.client import sign_in
from tests.support.fuzzing import RequestGenerator
from varanda.core.database import Base, session
from varanda.core.openapi import build_openapi_document, convert_path
from varanda.core.routing import OPERATIONS
from varanda.identity.models import Condo, Membership, Unit, User

REQUESTS_PER_OPERATION = 25
# These end the access that the remaining requests need, so they are sent last.
ACCESS_ENDING = re.compile(r"sign-out|/membership|move-out|/me$|/company$|/staff")


def list_row_ids(operation, condo_id):
    """List ids that the operation's first path parameter may take."""
    scope = getattr(operation.access, "scope", None)
    if scope:
        return session.scalars(select(scope.id).where(scope.condo_id == condo_id).limit(8)).all()
    resource = operation.path.split("/")[1].replace("-", "_")
    tables = [
        t for name, t in Base.metadata.tables.items() if name.endswith(resource) and "id" in t.c
    ]
    if resource == "condos" or not tables:
        return [condo_id]
    return session.scalars(select(tables[0].c.id).limit(8)).all()


def generate_request(generator, description):
    query = {
        parameter["name"]: generator.generate(parameter["schema"], parameter["name"])
        for parameter in description["parameters"]
        if parameter["in"] == "query" and (parameter["required"] or generator.random.random() < 0.3)
    }
    content = description.get("requestBody", {}).get("content", {}).get("application/json")
    return query, content and generator.generate(content["schema"])


def test_no_request_gives_a_server_error(app, clock, run_jobs):
    seed_if_empty(app, clock)
    with app.app_context():
        condo_id = session.scalar(select(Condo.id).where(Condo.invite_code == INVITE_CODE))
        unit_id = session.scalar(select(Unit.id).join(Membership).where(Unit.condo_id == condo_id))
        logins = ("manager", "resident", "company", "provider")
        emails = [f"{login}@varanda.example" for login in logins]
        user_ids = session.scalars(select(User.id).where(User.email.in_(emails))).all()
    document, random, failures = build_openapi_document(), Random(2027), {}
    known_ids = {"unitId": unit_id, "condoId": condo_id, "userId": user_ids[0]}
    generator = RequestGenerator(document["components"]["schemas"], known_ids, random)

    for operation in sorted(OPERATIONS, key=lambda op: bool(ACCESS_ENDING.search(op.path))):
        description = document["paths"][convert_path(operation.path)][operation.method.lower()]
        clients = [sign_in(app, user_id) for user_id in user_ids]
        with app.app_context():
            row_ids = list_row_ids(operation, condo_id) or [uuid4()]
        has_input = not {"body", "query"}.isdisjoint(operation.hints)
        for index in range(REQUESTS_PER_OPERATION if has_input else 3):
            first_id = str(random.choice(row_ids)) if index else "not-a-uuid"
            path = re.sub(
                r"<[^>]+>", str(uuid4()), re.sub(r"<[^>]+>", first_id, operation.path, count=1)
            )
            query, body = generate_request(generator, description)
            # The first caller whom the access rule admits sends the request.
            for client in random.sample(clients, len(clients)):
                response = client.send(operation.method, path, body, query_string=query)
                if response.status_code not in (403, 404):
                    break
            if response.status_code >= 500:
                failures[description["operationId"]] = (query, body)

    run_jobs()
    assert failures == {}
