import pytest

from tests.support.building import Building
from tests.support.client import run_concurrently, sign_in


@pytest.fixture
def join_request(building):
    unit_id = building.unit_ids["A-101"]
    return {"inviteCode": building.invite_code, "unitId": unit_id, "occupancy": "tenant"}


@pytest.fixture
def applicant(app, join_request):
    user = sign_in(app, name="João Araújo")
    user.membership_id = user.post("/memberships", join_request)["id"]
    return user


def get_membership_id(client):
    return client.get("/me")["memberships"][0]["id"]


def test_approval_opens_the_condo(building, manager, applicant):
    assert applicant.get(building.path, expect=403)["code"] == "membership_pending"

    manager.post(f"/memberships/{applicant.membership_id}/approve")

    assert applicant.get(building.path)["id"] == building.id


def test_request_notifies_the_manager(manager, applicant, get_pushes):
    assert [push["title"] for push in get_pushes(manager)] == ["Someone wants to join"]


def test_rejected_applicant_can_ask_again(manager, applicant, join_request):
    manager.post(f"/memberships/{applicant.membership_id}/reject")

    assert applicant.post("/memberships", join_request)["status"] == "pending"


def test_repeated_request_is_refused(applicant, join_request):
    assert applicant.post("/memberships", join_request, expect=409)["code"] == "already_member"


def test_unit_of_another_condo_is_refused(app, join_request):
    body = {**join_request, "unitId": Building(app).unit_ids["A-101"]}

    assert sign_in(app).post("/memberships", body, expect=404)["code"] == "not_found"


def test_search_ignores_accents_and_case(building, manager, applicant):
    members = manager.get(f"{building.path}/memberships", search="ARAUJO")["items"]

    assert [member["person"]["name"] for member in members] == ["João Araújo"]


def test_removed_member_gets_no_more_events(building, manager, resident, run_jobs):
    socket = resident.open_socket()
    manager.post(f"/memberships/{resident.membership_id}/remove")

    building.issue_fee()
    run_jobs()

    assert [event["name"] for event in socket.get_received()] == ["membership"]


def test_only_manager_cannot_leave(manager):
    error = manager.post(f"/memberships/{get_membership_id(manager)}/leave", expect=409)

    assert error["code"] == "last_manager"


def test_only_manager_cannot_be_demoted(manager):
    path = f"/memberships/{get_membership_id(manager)}/role"

    assert manager.put(path, {"role": "concierge"}, expect=409)["code"] == "last_manager"


def test_two_managers_removing_each_other_leave_one(building, manager):
    other = building.add_member("manager")
    pairs = [(manager, get_membership_id(other)), (other, get_membership_id(manager))]

    run_concurrently(
        [lambda c=c, i=i: c.send("POST", f"/memberships/{i}/remove") for c, i in pairs]
    )

    assert sorted(len(client.get("/me")["memberships"]) for client, _ in pairs) == [0, 1]


def test_membership_of_someone_else_cannot_be_left(resident, neighbor):
    error = resident.post(f"/memberships/{neighbor.membership_id}/leave", expect=404)

    assert error["code"] == "not_found"


def test_role_change_is_audited(building, manager, resident):
    manager.put(f"/memberships/{resident.membership_id}/role", {"role": "manager"})

    [entry] = manager.get(f"{building.path}/audit-entries")["items"]
    assert entry["summary"] == "Changed a role from resident to manager"
    assert entry["subject"]["id"] == str(resident.user_id)


def test_handover_leaves_the_successor_as_the_only_manager(manager, resident):
    manager.post(f"/memberships/{resident.membership_id}/handover")

    assert resident.get("/me")["memberships"][0]["role"] == "manager"
    assert manager.get("/me")["memberships"] == []


def test_member_list_is_sorted_by_current_name(building, manager, resident, neighbor):
    for client, name in ((manager, "Zeca"), (resident, "Érica"), (neighbor, "bruno")):
        client.patch("/me", {"name": name})

    members = manager.get(f"{building.path}/memberships")["items"]

    assert [member["person"]["name"] for member in members] == ["bruno", "Érica", "Zeca"]
