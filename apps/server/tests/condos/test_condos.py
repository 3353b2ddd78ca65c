import pytest

from tests.support.building import Building
from tests.support.client import sign_in


@pytest.fixture
def units(building, manager):
    return manager.get(f"{building.path}/units")["items"]


def test_creator_becomes_manager(manager):
    [membership] = manager.get("/me")["memberships"]

    assert (membership["role"], membership["status"]) == ("manager", "active")


def test_invalid_units_create_nothing(app):
    user = sign_in(app)
    body = {"name": "X", "city": "Y", "state": "SP", "units": [{"number": "1"}, {"number": "1"}]}

    assert user.post("/condos", body, expect=422)["code"] == "units_invalid"
    assert user.get("/me")["memberships"] == []


def test_time_zone_follows_the_state(app):
    building = Building(app, state="AC")

    assert building.manager.get(building.path)["timeZone"] == "America/Rio_Branco"


def test_residents_do_not_get_the_invite_code(building, resident):
    assert resident.get(building.path)["inviteCode"] is None


def test_regenerated_code_replaces_the_old_one(building, manager):
    new_code = manager.post(f"{building.path}/invite-code")["inviteCode"]

    assert manager.get(f"/invites/{new_code.lower()}")["name"] == "Edifício Acácias"
    assert manager.get(f"/invites/{building.invite_code}", expect=404)["code"] == "invite_not_found"


def test_invite_lookups_are_rate_limited(manager):
    statuses = [manager.send("GET", "/invites/AAAAAAAA").status_code for _ in range(31)]

    assert statuses == [404] * 30 + [429]


def test_renamed_unit_keeps_its_members(building, manager, resident, units):
    units[0]["number"] = "999"

    manager.put(f"{building.path}/units", {"units": units})

    assert resident.get("/me")["memberships"][0]["unitLabel"] == "A-999"


def test_reimported_list_keeps_the_ids_of_its_units(building, manager, units):
    inputs = [{"block": unit["block"], "number": unit["number"]} for unit in units[:2]]

    manager.put(f"{building.path}/units", {"units": inputs})

    updated = manager.get(f"{building.path}/units")["items"]
    assert [(u["id"], u["fraction"]) for u in updated] == [(u["id"], "0.5") for u in units[:2]]


def test_unit_with_charges_cannot_be_removed(building, manager, units):
    building.issue_fee()

    error = manager.put(f"{building.path}/units", {"units": [{"number": "1"}]}, expect=409)

    assert error["code"] == "unit_in_use"
    assert manager.get(f"{building.path}/units")["items"] == units
