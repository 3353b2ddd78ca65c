from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.client import run_concurrently, sign_in


def list_texts(client, thread_id):
    return [message["text"] for message in client.get(f"/threads/{thread_id}/messages")["items"]]


def test_recipient_gets_the_message_and_its_unread_count(sender, recipient, emit_event, thread_id):
    acknowledgement = emit_event(sender, "message", text="Hello")

    message, unread = recipient.get_received()
    assert message["args"] == acknowledgement["message"]
    assert (unread["name"], unread["args"]) == ("unread", [{"threadId": thread_id, "count": 1}])


def test_repeated_client_id_stores_one_message(sender, neighbor, emit_event, thread_id):
    client_id = str(uuid4())

    first, second = (emit_event(sender, "message", text="Hi", clientId=client_id) for _ in "12")

    assert first == second
    assert list_texts(neighbor, thread_id) == ["Hi"]


def test_simultaneous_messages_get_consecutive_sequences(app, resident, neighbor, emit_event):
    sockets = [sign_in(app, user.user_id).open_socket() for user in (resident, neighbor) * 4]

    results = run_concurrently([lambda s=s: emit_event(s, "message", text="Hi") for s in sockets])

    assert sorted(result["message"]["sequence"] for result in results) == list(range(1, 9))
    assert neighbor.get("/threads/unread") == {"count": 4}


def test_history_pages_from_the_newest(sender, neighbor, emit_event, thread_id):
    for text in "abc":
        emit_event(sender, "message", text=text)

    first = neighbor.get(f"/threads/{thread_id}/messages", limit=2)
    second = neighbor.get(f"/threads/{thread_id}/messages", cursor=first["nextCursor"])

    assert [message["text"] for message in first["items"] + second["items"]] == ["c", "b", "a"]


def test_join_reports_the_last_sequence(sender, recipient, emit_event):
    emit_event(sender, "message", text="Hi")

    assert emit_event(recipient, "join")["lastSequence"] == 1


def test_typing_reaches_only_the_peer(sender, recipient, emit_event):
    emit_event(sender, "typing")

    assert [event["name"] for event in recipient.get_received()] == ["typing"]
    assert sender.get_received() == []


@pytest.mark.parametrize(("sequence", "expected"), [(None, 0), (0, 2), (1, 1), (10**30, 0)])
def test_read_leaves_later_messages_unread(
    sender, recipient, neighbor, emit_event, sequence, expected
):
    for text in "ab":
        emit_event(sender, "message", text=text)

    emit_event(recipient, "read", sequence=sequence)

    assert neighbor.get("/threads/unread") == {"count": expected}


@pytest.mark.parametrize("text", ["", "  ", "x" * 2001, "a\x00b", "\ud800", 7, None])
def test_invalid_text_is_refused(sender, emit_event, text):
    assert emit_event(sender, "message", text=text)["error"]["code"] == "invalid_input"


@pytest.mark.parametrize("arguments", [(), ("text",), ({"threadId": "1"},), (1, 2)])
def test_malformed_payload_is_refused(sender, arguments):
    assert sender.emit("join", *arguments, callback=True)["error"]["code"] == "invalid_input"


@pytest.fixture
def rate_limited_sender(sender, emit_event):
    for _ in range(60):
        assert emit_event(sender, "message", text="Hi")["error"] is None
    return sender


def test_message_over_the_rate_limit_is_refused(
    rate_limited_sender, neighbor, emit_event, thread_id
):
    acknowledgement = emit_event(rate_limited_sender, "message", text="Late")

    assert acknowledgement["error"]["code"] == "rate_limited"
    assert "Late" not in list_texts(neighbor, thread_id)


def test_rate_limit_is_separate_for_each_user(rate_limited_sender, recipient, emit_event):
    assert emit_event(recipient, "message", text="Hi")["error"] is None


def test_undelivered_messages_cause_one_push(
    sender, neighbor, emit_event, clock, get_pushes, thread_id
):
    for text in "ab":
        emit_event(sender, "message", text=text)
    clock.advance(timedelta(seconds=5))
    get_pushes(neighbor)

    assert [push["data"]["path"] for push in get_pushes(neighbor)] == [f"/messages/{thread_id}"]


@pytest.mark.parametrize(("sequence", "push_count"), [(2, 0), (1, 1)])
def test_delivery_of_the_last_message_cancels_the_push(
    sender, recipient, neighbor, emit_event, clock, get_pushes, sequence, push_count
):
    for text in "ab":
        emit_event(sender, "message", text=text)

    emit_event(recipient, "delivered", sequence=sequence)
    clock.advance(timedelta(seconds=5))

    assert len(get_pushes(neighbor)) == push_count


def test_deleting_an_account_erases_its_messages(resident, neighbor, sender, emit_event, thread_id):
    emit_event(sender, "message", text="Hi")

    resident.delete("/me")

    assert list_texts(neighbor, thread_id) == [""]
