from datetime import timedelta
from functools import partial
from unittest.mock import Mock

import pytest

from tests.support import notices
from varanda.notifications.jobs import LEASE


@pytest.fixture
def publish_notice(building):
    return partial(notices.publish_notice, building)


def test_request_does_not_wait_for_the_push_sender(adapters, resident, publish_notice):
    publish_notice()

    assert adapters.push.sent[resident.user_id] == []


def test_push_is_sent_once(resident, publish_notice, run_jobs, get_pushes):
    publish_notice()
    run_jobs()

    assert len(get_pushes(resident)) == 1


def test_push_names_its_screen_and_condo(building, resident, publish_notice, get_pushes):
    notice_path = publish_notice()

    data = get_pushes(resident)[0]["data"]
    assert (data["path"], data["condoId"]) == (notice_path, building.id)


def test_push_is_written_in_the_language_of_its_user(building, publish_notice, get_pushes):
    resident = building.add_resident("A-101", language="pt")

    publish_notice(urgent=True)

    assert get_pushes(resident)[0]["title"] == "Urgente: Water off"


def test_failed_push_is_retried(adapters, clock, resident, publish_notice, get_pushes, monkeypatch):
    publish_notice()
    with monkeypatch.context() as patch:
        patch.setattr(adapters.push, "send", Mock(side_effect=TimeoutError))
        assert get_pushes(resident) == []

    clock.advance(timedelta(seconds=10))

    assert len(get_pushes(resident)) == 1


def test_push_claimed_by_a_crashed_process_is_sent_later(
    adapters, clock, resident, publish_notice, get_pushes, monkeypatch
):
    publish_notice()
    with monkeypatch.context() as patch, pytest.raises(SystemExit):  # noqa: PT012
        patch.setattr(adapters.push, "send", Mock(side_effect=SystemExit))
        get_pushes(resident)

    clock.advance(LEASE)

    assert len(get_pushes(resident)) == 1


def test_muted_topic_reaches_the_inbox_without_a_push(resident, publish_notice, get_pushes):
    resident.put("/me/notification-settings", {"mutedTopics": ["notices"]})

    publish_notice()

    assert get_pushes(resident) == []
    assert resident.get("/notifications/unread") == {"count": 1}


def test_urgent_notices_cannot_be_muted(resident):
    error = resident.put(
        "/me/notification-settings", {"mutedTopics": ["urgent_notices"]}, expect=422
    )

    assert "mutedTopics" in error["fields"]


def test_open_socket_hears_of_a_notification(resident, publish_notice, run_jobs):
    socket = resident.open_socket()

    publish_notice()
    run_jobs()

    assert [event["name"] for event in socket.get_received()] == ["notification"]


def test_marking_one_read_leaves_the_others_unread(resident, publish_notice):
    publish_notice()
    publish_notice()

    resident.post(f"/notifications/{resident.get('/notifications')['items'][0]['id']}/read")

    assert resident.get("/notifications/unread") == {"count": 1}


def test_sign_out_unregisters_the_device(adapters, resident, run_jobs):
    resident.put("/me/device", {"pushToken": "token-1", "platform": "ios"})
    assert adapters.push.user_ids_by_token == {"token-1": resident.user_id}

    resident.post("/auth/sign-out")
    run_jobs()

    assert adapters.push.user_ids_by_token == {}
