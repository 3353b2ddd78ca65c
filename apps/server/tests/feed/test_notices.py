import pytest

from tests.support.building import Building

NOTICE = {"title": "Water off", "text": "From 9 to 13.", "urgent": True}


@pytest.fixture
def notice_path(building, manager, resident, neighbor):
    return f"/posts/{manager.post(f'{building.path}/notices', NOTICE)['id']}"


def test_urgent_notice_is_pushed_to_residents(resident, notice_path, get_pushes):
    assert [push["title"] for push in get_pushes(resident)] == ["Urgent: Water off"]


def test_repeated_read_mark_counts_once(manager, resident, notice_path):
    resident.post(f"{notice_path}/read")
    resident.post(f"{notice_path}/read")

    assert manager.get(notice_path)["readCount"] == 1


def test_residents_get_no_read_count(building, resident, notice_path):
    assert resident.get(notice_path)["readCount"] is None
    assert resident.get(f"{building.path}/posts")["items"][0]["readCount"] is None


def test_reach_lists_the_units_that_have_not_read(manager, resident, notice_path):
    resident.post(f"{notice_path}/read")

    assert manager.get(f"{notice_path}/reach")["unreadUnits"] == ["A-102"]


def test_reminder_goes_only_to_those_who_have_not_read(
    manager, resident, neighbor, notice_path, get_pushes
):
    resident.post(f"{notice_path}/read")

    manager.post(f"{notice_path}/reminders")

    assert (len(get_pushes(resident)), len(get_pushes(neighbor))) == (1, 2)


def test_second_reminder_within_an_hour_is_refused(manager, notice_path):
    manager.post(f"{notice_path}/reminders")

    assert (
        manager.post(f"{notice_path}/reminders", expect=409)["code"] == "notice_reminded_recently"
    )


def test_removed_notice_leaves_the_inbox(manager, resident, notice_path):
    manager.delete(notice_path)

    assert resident.get("/notifications")["items"] == []


def test_urgent_list_holds_the_latest_three(building, manager):
    for title in "abcd":
        manager.post(f"{building.path}/notices", {**NOTICE, "title": title})

    notices = manager.get(f"{building.path}/urgent-notices")["items"]

    assert [notice["title"] for notice in notices] == ["d", "c", "b"]


def test_broadcast_publishes_in_each_condo(app, building, manager):
    buildings = [building, Building(app, manager=manager)]

    manager.post("/notice-broadcasts", {**NOTICE, "condoIds": [b.id for b in buildings]})

    assert [len(manager.get(f"{b.path}/posts")["items"]) for b in buildings] == [1, 1]


def test_broadcast_naming_a_foreign_condo_publishes_nothing(app, building, manager):
    body = {**NOTICE, "condoIds": [building.id, Building(app).id]}

    manager.post("/notice-broadcasts", body, expect=404)

    assert manager.get(f"{building.path}/posts")["items"] == []
