import pytest

from tests.support.building import Building


@pytest.fixture
def proposal_id(building, resident):
    return resident.post(f"{building.path}/purchase-proposals", {"title": "Rice", "qty": 2})["id"]


def test_interest_adds_up(neighbor, proposal_id):
    path = f"/purchase-proposals/{proposal_id}"
    for qty in (5, 3):
        neighbor.put(f"{path}/interest", {"qty": qty})

    proposal = neighbor.get(path)

    assert (proposal["interestedCount"], proposal["totalQty"], proposal["myQty"]) == (2, 5, 3)


def test_launch_notifies_interested_members(resident, proposal_id, open_purchase, list_push_titles):
    open_purchase(proposalId=proposal_id)

    assert list_push_titles(resident) == ["The purchase you wanted is open"]


def test_proposal_is_launched_once(building, manager, proposal_id, open_purchase, terms):
    open_purchase(proposalId=proposal_id)

    body = {**terms, "proposalId": proposal_id}
    manager.post(f"{building.path}/group-purchases", body, expect=409)
    assert manager.get(f"{building.path}/purchase-proposals")["items"] == []


def test_proposal_of_another_condo_is_refused(app, proposal_id, terms):
    other = Building(app)

    body = {**terms, "proposalId": proposal_id}
    other.manager.post(f"{other.path}/group-purchases", body, expect=404)


def test_other_residents_cannot_delete_a_proposal(resident, neighbor, proposal_id):
    neighbor.delete(f"/purchase-proposals/{proposal_id}", expect=403)
    resident.delete(f"/purchase-proposals/{proposal_id}", expect=204)


def test_another_manager_can_reuse_past_photos(building, manager, open_purchase, terms):
    photo_ids = [manager.upload_photo()]
    template_id = manager.get(open_purchase(photoIds=photo_ids))["id"]
    successor, path = building.add_member("manager"), f"{building.path}/group-purchases"

    successor.post(path, {**terms, "photoIds": photo_ids}, expect=422)
    successor.post(path, {**terms, "photoIds": photo_ids, "templateId": template_id}, expect=201)


def test_answer_is_visible_to_neighbors(manager, resident, neighbor, open_purchase):
    path = f"{open_purchase()}/questions"
    question = resident.post(path, {"text": "Ground or beans?"})

    manager.put(f"/purchase-questions/{question['id']}/answer", {"text": "Beans"})

    assert neighbor.get(path)["items"][0]["answer"] == "Beans"
