import pytest

from tests.support.client import run_concurrently
from tests.support.office import Office, build_run


def test_request_gives_no_access_before_consent(office, building):
    office.request_link(building)
    office.owner.get(f"{building.path}/overview", expect=404)


def test_request_notifies_the_manager_once(office, building, get_pushes):
    office.request_link(building)
    office.request_link(building)
    assert len(get_pushes(building.manager)) == 1


def test_consent_puts_the_condo_on_the_dashboard(office, building):
    office.link(building)
    assert [condo["id"] for condo in office.get("dashboard")["condos"]] == [building.id]


def test_company_cannot_approve_its_own_request(office, building):
    office.owner.post(f"{office.request_link(building)}/approve", expect=404)


def test_declined_request_links_nothing(office, building, manager):
    manager.post(f"{office.request_link(building)}/decline")
    assert manager.get(f"{building.path}/company") == {"company": None, "requests": []}


def test_linked_condo_refuses_another_request(app, office, building):
    office.link(building)
    error = Office(app).post("link-requests", {"inviteCode": building.invite_code}, expect=409)
    assert error["code"] == "condo_already_linked"


def test_two_simultaneous_approvals_link_one_company(app, office, building, manager):
    offices = [office, Office(app)]
    paths = [f"{candidate.request_link(building)}/approve" for candidate in offices]
    run_concurrently([lambda path=path: manager.send("POST", path) for path in paths])
    assert sorted(len(o.owner.get("/me")["memberships"]) for o in offices) == [0, 1]


@pytest.mark.parametrize("side", ["manager", "staff"])
def test_either_side_unlinks_and_the_condo_keeps_its_data(office, building, manager, side):
    office.link(building)
    office.issue_fees(build_run(building.id))

    (manager if side == "manager" else office.owner).delete(f"{building.path}/company")

    office.owner.get(f"{building.path}/charges", expect=404)
    assert len(building.list_charges(manager)) == 4


def test_condo_without_its_own_manager_cannot_be_unlinked(office):
    error = office.owner.delete(f"/condos/{office.create_condo()}/company", expect=409)
    assert error["code"] == "condo_needs_manager"
