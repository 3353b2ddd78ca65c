import pytest

from tests.support.building import Building
from tests.support.notices import publish_notice

NOTICE = {"title": "Water off", "text": "From 9 to 13.", "urgent": True}


@pytest.fixture
def notice_path(building, resident, neighbor):
    return publish_notice(building, **NOTICE)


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


def test_unpinned_notice_follows_newer_posts(building, manager, resident):
    notice_path = publish_notice(building, pinned=True)
    resident.post(f"{building.path}/posts", {"text": "Newer"})

    manager.put(f"{notice_path}/pin", {"pinned": False})

    assert resident.get(f"{building.path}/posts")["items"][0]["text"] == "Newer"


def test_resident_cannot_publish_a_notice(building, resident):
    error = resident.post("/notice-broadcasts", {**NOTICE, "condoIds": [building.id]}, expect=403)

    assert error["code"] == "role_forbidden"


def test_removed_notice_leaves_the_inbox(manager, resident, notice_path):
    manager.delete(notice_path)

    assert resident.get("/notifications")["items"] == []


def test_urgent_list_holds_the_latest_three(building, manager):
    for title in "abcd":
        publish_notice(building, title=title, urgent=True)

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
