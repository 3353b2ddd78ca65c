from datetime import timedelta

import pytest


@pytest.mark.parametrize("status", ["open", "resolved", "closed"])
def test_an_open_request_cannot_skip_a_status(path, manager, status):
    error = manager.post(f"{path}/status", {"status": status}, expect=409)
    assert error["code"] == "request_transition_invalid"


def test_the_author_cannot_start_the_work(path, resident):
    error = resident.post(f"{path}/status", {"status": "in_progress"}, expect=403)
    assert error["code"] == "request_transition_forbidden"


def test_only_the_author_closes_a_request(resolved_path, manager, resident, neighbor):
    users = (manager, neighbor, resident)
    path, body = f"{resolved_path}/status", {"status": "closed"}
    responses = [user.send("POST", path, body) for user in users]
    assert [response.status_code for response in responses] == [403, 403, 200]


@pytest.mark.parametrize(
    ("delay", "expected_status"),
    [(timedelta(days=7, seconds=-1), "resolved"), (timedelta(days=7), "closed")],
)
def test_a_resolved_request_closes_after_seven_days(
    resolved_path, resident, clock, run_jobs, delay, expected_status
):
    clock.freeze(clock() + delay)
    run_jobs()
    assert resident.get(resolved_path)["status"] == expected_status


def test_reopening_stops_the_automatic_closing(resolved_path, resident, clock, run_jobs):
    resident.post(f"{resolved_path}/status", {"status": "open"})
    clock.freeze(clock() + timedelta(days=8))
    run_jobs()
    assert resident.get(resolved_path)["status"] == "open"


def test_the_timeline_lists_changes_newest_first(resolved_path, resident):
    resident.post(f"{resolved_path}/comments", {"text": "Thanks"})
    events = resident.get(f"{resolved_path}/events")["items"]
    expected = ["comment", "resolved", "in_progress", "filing"]
    assert [event["status"] or event["kind"] for event in events] == expected


def test_each_change_notifies_the_other_participants(resolved_path, manager, resident, get_pushes):
    resident.post(f"{resolved_path}/comments", {"text": "Still {dripping}"})
    resident.post(f"{resolved_path}/status", {"status": "open"})
    assert [len(get_pushes(user)) for user in (resident, manager)] == [2, 3]


def test_supporters_are_notified_of_status_changes(path, manager, neighbor, get_pushes):
    neighbor.put(f"{path}/support")
    manager.post(f"{path}/status", {"status": "in_progress"})
    assert len(get_pushes(neighbor)) == 1


def test_an_assignee_is_shown_and_notified(building, path, manager, get_pushes):
    concierge = building.add_member("concierge")
    manager.put(f"{path}/assignee", {"assigneeId": str(concierge.user_id)})
    assert manager.get(path)["assignee"]["id"] == str(concierge.user_id)
    assert len(get_pushes(concierge)) == 1


def test_a_concierge_cannot_be_assigned_a_private_request(building, private_path, manager):
    body = {"assigneeId": str(building.add_member("concierge").user_id)}
    assert manager.put(f"{private_path}/assignee", body, expect=422)["code"] == "assignee_invalid"
