"""Walks every operation as every kind of caller, against the rows of the development seed."""

import re
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.seed.runner import seed_if_empty
from tests.support.building import Building
from tests.support.client import ApiClient, sign_in
from varanda.core.database import insert_row, session
from varanda.core.openapi import build_openapi_document
from varanda.core.routing import OPERATIONS
from varanda.identity.access import CondoRule
from varanda.identity.models import Condo, Membership, MembershipStatus, Role

PATH_PARAMETER = re.compile(r"<[^>]+>")
# Any other operation that needs no token is a mistake.
PUBLIC_OPERATIONS = {
    "checkHealth",
    "checkReadiness",
    "requestCode",
    "verifyCode",
    "openApp",
    "downloadFile",
    "receivePaymentCallback",
}


def add_caller(app, condo_id, role, status=MembershipStatus.ACTIVE):
    client = sign_in(app)
    with app.app_context():
        insert_row(Membership(condo_id=condo_id, user_id=client.user_id, role=role, status=status))
        session.commit()
    return client


def find_scope(app, rule):
    """Return the id of a seeded row that `rule` scopes, and the id of its condo."""
    columns = (rule.scope.id, rule.scope.condo_id) if rule.scope else (Condo.id, Condo.id)
    with app.app_context():
        row = session.execute(select(*columns).order_by(columns[0]).limit(1)).first()
    assert row, f"The seed has no {rule.scope.__name__} to test access with"
    return row


def build_path(operation, first_id):
    path = PATH_PARAMETER.sub(str(first_id), operation.path, count=1)
    return PATH_PARAMETER.sub(lambda match: str(uuid4() if "uuid" in match[0] else 1), path)


def get_outcome(client, operation, path):
    response = client.send(operation.method, path)
    return response.status_code, response.json["code"] if response.status_code >= 400 else None


@pytest.fixture
def documented_operations(app):
    paths = build_openapi_document()["paths"].values()
    return [operation for methods in paths for operation in methods.values()]


def test_every_route_declares_an_access_rule(app, documented_operations):
    assert len(list(app.url_map.iter_rules())) == len(documented_operations)
    assert all(operation["x-access"] for operation in documented_operations)


def test_only_the_expected_operations_are_public(documented_operations):
    public = {op["operationId"] for op in documented_operations if op["x-access"] == "public"}
    assert public == PUBLIC_OPERATIONS


def test_every_other_operation_rejects_a_missing_token(app):
    for operation in OPERATIONS:
        if operation.access.name != "public":
            outcome = get_outcome(ApiClient(app), operation, build_path(operation, uuid4()))
            assert outcome == (401, "session_invalid"), operation.path


def test_condo_operations_admit_only_their_declared_roles(app, clock):
    seed_if_empty(app, clock)
    other_manager = Building(app).manager
    callers_by_condo = {}
    for operation in OPERATIONS:
        if not isinstance(operation.access, CondoRule):
            continue
        scope_id, condo_id = find_scope(app, operation.access)
        if condo_id not in callers_by_condo:
            callers_by_condo[condo_id] = {
                **{role: add_caller(app, condo_id, role) for role in Role},
                "pending": add_caller(app, condo_id, Role.MANAGER, MembershipStatus.PENDING),
                "removed": add_caller(app, condo_id, Role.MANAGER, MembershipStatus.REMOVED),
            }
        callers, path = callers_by_condo[condo_id], build_path(operation, scope_id)

        assert get_outcome(other_manager, operation, path) == (404, "not_found"), path
        assert get_outcome(callers["removed"], operation, path) == (404, "not_found"), path
        assert get_outcome(callers["pending"], operation, path) == (403, "membership_pending"), path
        for role in Role:
            if role not in operation.access.roles:
                assert get_outcome(callers[role], operation, path) == (403, "role_forbidden"), path
            elif operation.method == "GET":
                status, code = get_outcome(callers[role], operation, path)
                assert status < 500, path
                assert code != "role_forbidden", path
