"""Walks every company operation as each kind of outsider."""

from uuid import uuid4

import pytest

from tests.support.building import DEFAULT_UNITS
from tests.support.office import Office, build_run
from varanda.core.routing import OPERATIONS

COMPANY_PREFIX = "/companies/<uuid:company_id>"


@pytest.fixture
def former_staff(office, building):
    office.link(building)
    client = office.add_staff()
    client.get(f"{building.path}/overview")
    office.owner.delete(f"{office.path}/staff/{client.user_id}")
    return client


@pytest.fixture
def other_company_staff(app):
    return Office(app).add_staff()


@pytest.mark.parametrize("outsider", ["other_company_staff", "former_staff", "manager", "resident"])
def test_company_does_not_exist_for_outsiders(request, office, building, former_staff, outsider):
    client = request.getfixturevalue(outsider)
    # Valid for every operation, so that each request reaches the access check.
    body = {
        **{"name": "Aurora", "city": "Santos", "state": "SP", "units": DEFAULT_UNITS},
        **{"email": "new@varanda.example", "inviteCode": building.invite_code},
        **{"runs": [build_run(building.id)], "month": "2026-12", "condoIds": [building.id]},
    }
    operations = [op for op in OPERATIONS if op.path.startswith(COMPANY_PREFIX)]
    assert operations
    for operation in operations:
        path = operation.path.replace(COMPANY_PREFIX, office.path)
        path = f"{path.split('<')[0]}{uuid4()}" if "<" in path else path
        error = client.call(operation.method, path, body, expect=404)
        assert error["message"] == f"Company {office.id} does not exist", path


def test_former_staff_lose_the_condos(building, former_staff):
    assert former_staff.get("/me")["memberships"] == []
    former_staff.get(f"{building.path}/overview", expect=404)


def test_staff_of_another_company_cannot_open_a_condo(office, other_company_staff):
    other_company_staff.get(f"/condos/{office.create_condo()}/overview", expect=404)


def test_bulk_fee_cannot_reach_another_companys_condo(app, office):
    rival = Office(app)
    condo_id = rival.create_condo()

    assert office.issue_fees(build_run(condo_id)) == [("failed", "not_found")]
    assert rival.owner.get(f"/condos/{condo_id}/charges")["items"] == []


def test_preview_reveals_nothing_of_an_unlinked_condo(office, building):
    [preview] = office.post("fee-runs/preview", {"runs": [build_run(building.id)]})["items"]
    assert (preview["errorCode"], preview["chargeCount"]) == ("not_found", 0)
