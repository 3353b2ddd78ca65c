import pytest

from tests.support.building import Building
from tests.support.client import run_concurrently


def test_a_pair_has_one_direct_thread(resident, neighbor):
    threads = run_concurrently(
        [
            lambda: resident.post("/threads", {"userId": str(neighbor.user_id)}),
            lambda: neighbor.post("/threads", {"userId": str(resident.user_id)}),
        ]
    )

    assert threads[0]["id"] == threads[1]["id"]


def test_direct_thread_needs_another_active_member(app, building, resident):
    pending = building.add_resident("B-101", status="pending")

    for other in (resident, pending, Building(app).manager):
        resident.post("/threads", {"userId": str(other.user_id)}, expect=404)


def test_thread_is_listed_from_its_first_message(sender, neighbor, emit_event):
    assert neighbor.get("/threads")["items"] == []

    emit_event(sender, "message", text="Hi")

    (line,) = neighbor.get("/threads")["items"]
    assert (line["lastText"], line["unreadCount"]) == ("Hi", 1)


@pytest.mark.parametrize("name", ["join", "message", "typing", "delivered", "read"])
def test_non_member_cannot_emit_to_a_thread(manager, emit_event, name):
    assert emit_event(manager.open_socket(), name, text="Hi")["error"]["code"] == "not_found"


def test_non_member_receives_no_event(manager, sender, emit_event):
    socket = manager.open_socket()
    emit_event(socket, "join")

    emit_event(sender, "message", text="Hi")

    assert socket.get_received() == []


def test_non_member_cannot_read_or_block_a_thread(manager, thread_id):
    manager.get(f"/threads/{thread_id}", expect=404)
    manager.get(f"/threads/{thread_id}/messages", expect=404)
    manager.put(f"/threads/{thread_id}/block", {"isBlocking": True}, expect=404)


def test_sign_out_closes_the_socket(resident, sender):
    resident.post("/auth/sign-out")

    assert not sender.is_connected()


def test_block_refuses_messages_until_it_is_removed(sender, neighbor, emit_event, thread_id):
    neighbor.put(f"/threads/{thread_id}/block", {"isBlocking": True})
    assert emit_event(sender, "message", text="Hi")["error"]["code"] == "thread_closed"

    neighbor.put(f"/threads/{thread_id}/block", {"isBlocking": False})
    assert emit_event(sender, "message", text="Hi")["error"] is None


def test_only_the_blocker_sees_the_block(resident, neighbor, thread_id):
    neighbor.put(f"/threads/{thread_id}/block", {"isBlocking": True})

    states = [client.get(f"/threads/{thread_id}")["state"] for client in (neighbor, resident)]
    assert states == ["blocked", "closed"]


def test_direct_thread_closes_when_a_member_leaves(manager, neighbor, sender, emit_event):
    manager.post(f"/memberships/{neighbor.membership_id}/remove")

    assert emit_event(sender, "message", text="Hi")["error"]["code"] == "thread_closed"


def test_contacts_page_from_the_manager_and_omit_the_caller(building, resident, neighbor):
    first = resident.get(f"{building.path}/contacts", limit=1)
    second = resident.get(f"{building.path}/contacts", cursor=first["nextCursor"])

    contact_ids = [contact["id"] for contact in first["items"] + second["items"]]
    assert contact_ids == [str(building.manager.user_id), str(neighbor.user_id)]


def test_contacts_are_found_by_unit(building, resident, neighbor):
    contacts = resident.get(f"{building.path}/contacts", search="a-102")["items"]

    assert [contact["id"] for contact in contacts] == [str(neighbor.user_id)]


def test_contacts_list_the_staff_first_with_their_roles(building, resident, neighbor):
    building.add_member("concierge")

    contacts = resident.get(f"{building.path}/contacts")["items"]

    assert [contact["role"] for contact in contacts] == ["manager", "concierge", "resident"]


def test_manager_who_is_also_a_resident_is_one_contact(building, manager, resident):
    home = {"unitId": building.unit_ids["B-101"], "occupancy": "owner"}
    membership = manager.post("/memberships", {"inviteCode": building.invite_code, **home})
    manager.send("POST", f"/memberships/{membership['id']}/approve")

    contacts = resident.get(f"{building.path}/contacts")["items"]

    assert [(item["role"], item["unitLabel"]) for item in contacts] == [("manager", "B-101")]
