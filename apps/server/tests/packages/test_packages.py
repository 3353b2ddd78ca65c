from datetime import timedelta

import pytest

from tests.support.building import Building
from tests.support.client import run_concurrently


@pytest.fixture
def concierge(building):
    return building.add_member("concierge")


@pytest.fixture
def package_path(building, concierge, resident):
    body = {"unitId": building.unit_ids["A-101"], "carrier": "Correios"}
    return f"/packages/{concierge.post(f'{building.path}/packages', body, expect=201)['id']}"


@pytest.fixture
def pickup(resident, package_path):
    return {"code": resident.get(package_path)["pickupToken"]}


def test_unit_is_pushed_the_pickup_code(resident, package_path, pickup, get_pushes):
    [push] = get_pushes(resident)

    assert pickup["code"] in push["body"]
    assert push["data"]["path"] == package_path


def test_front_desk_never_reads_the_code(building, concierge, package_path):
    assert concierge.get(package_path)["pickupToken"] is None
    assert concierge.get(f"{building.path}/packages")["items"][0]["pickupToken"] is None


def test_other_units_cannot_read_or_collect_it(building, neighbor, package_path):
    assert neighbor.get(f"{building.path}/packages")["items"] == []
    neighbor.get(package_path, expect=404)
    neighbor.post(f"{package_path}/collect", expect=404)


def test_typed_code_moves_the_package_to_history(building, concierge, resident, pickup):
    concierge.post(f"{building.path}/package-pickups", {"code": f" {pickup['code'].lower()} "})

    assert resident.get(f"{building.path}/my-packages")["items"] == []
    assert len(resident.get(f"{building.path}/packages", isCollected=True)["items"]) == 1


def test_concurrent_scans_collect_once(building, concierge, pickup):
    path = f"{building.path}/package-pickups"

    responses = run_concurrently([lambda: concierge.send("POST", path, pickup)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_code_of_another_condo_is_refused(app, resident, package_path, pickup):
    other = Building(app)

    error = other.manager.post(f"{other.path}/package-pickups", pickup, expect=404)

    assert error["code"] == "pickup_code_other_condo"
    assert resident.get(package_path)["collectedAt"] is None


def test_unit_of_another_condo_is_refused(app, building, concierge):
    body = {"unitId": Building(app).unit_ids["A-101"], "carrier": "Correios"}

    concierge.post(f"{building.path}/packages", body, expect=404)


def test_repeated_collect_keeps_the_first_time(resident, package_path, clock):
    resident.post(f"{package_path}/collect")
    collected_at = resident.get(package_path)["collectedAt"]
    clock.freeze(clock() + timedelta(hours=1))

    resident.post(f"{package_path}/collect", expect=204)

    assert collected_at is not None
    assert resident.get(package_path)["collectedAt"] == collected_at


@pytest.mark.parametrize(("hour_count", "reminder_count"), [(71, 0), (72, 1)])
def test_one_reminder_follows_three_days(
    resident, package_path, clock, run_jobs, get_pushes, hour_count, reminder_count
):
    clock.freeze(clock() + timedelta(hours=hour_count))
    run_jobs()

    titles = [push["title"] for push in get_pushes(resident)]

    assert titles.count("A package is still waiting") == reminder_count


def test_search_finds_a_unit_without_its_hyphen(building, concierge, package_path):
    assert len(concierge.get(f"{building.path}/packages", search="a101")["items"]) == 1
    assert concierge.get(f"{building.path}/packages", search="b101")["items"] == []


def test_summary_counts_late_packages(building, concierge, package_path, clock):
    clock.freeze(clock() + timedelta(days=4))

    summary = concierge.get(f"{building.path}/front-desk")

    assert summary == {"waitingCount": 1, "lateCount": 1, "collectedTodayCount": 0}


def test_mistaken_package_can_be_deleted(concierge, resident, package_path):
    concierge.delete(package_path)

    resident.get(package_path, expect=404)


def test_concierge_sees_no_charges(building, concierge):
    building.issue_fee()

    assert building.list_charges(concierge) == []
