from functools import partial

import pytest

from tests.support.client import run_concurrently


def test_a_request_keeps_its_photos_and_pin(file_request, resident):
    photo_id, pin = resident.upload_photo(), {"latitude": 0.0, "longitude": -51.07}
    request = resident.get(file_request(photoIds=[photo_id], pin=pin))
    assert ([photo["id"] for photo in request["photos"]], request["pin"]) == ([photo_id], pin)


@pytest.mark.parametrize(
    "changes",
    [
        {"text": " "},
        {"text": "a" * 2001},
        {"location": ""},
        {"category": "unknown"},
        {"pin": {"latitude": 91, "longitude": 0}},
        {"pin": {"latitude": "NaN", "longitude": 0}},
    ],
)
def test_invalid_input_is_refused(file_request, changes):
    assert file_request(expect=422, **changes)["code"] == "invalid_input"


def test_a_resident_cannot_file_for_another_unit(building, file_request):
    assert file_request(expect=404, unitId=building.unit_ids["B-101"])["code"] == "not_found"


def test_a_unit_request_is_listed_for_the_unit_and_managers_only(
    building, private_path, manager, neighbor
):
    users = [building.add_resident("A-101"), manager, neighbor, building.add_member("concierge")]
    item_counts = [len(user.get(f"{building.path}/requests")["items"]) for user in users]
    open_counts = [user.get(f"{building.path}/request-counts")["openCount"] for user in users]
    assert item_counts == open_counts == [1, 1, 0, 0]


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("GET", "/events"), ("POST", "/comments"), ("PUT", "/support")],
)
def test_a_unit_request_does_not_exist_for_a_neighbor(private_path, neighbor, method, suffix):
    assert neighbor.send(method, private_path + suffix, {"text": "Hello"}).status_code == 404


def test_the_list_is_filtered_by_status(building, resolved_path, file_request, neighbor):
    file_request()
    (item,) = neighbor.get(f"{building.path}/requests", status="resolved")["items"]
    assert resolved_path.endswith(item["id"])


def test_similar_requests_are_common_and_of_the_same_category(
    building, path, private_path, file_request, resident
):
    file_request(category="garden")
    (item,) = resident.get(f"{building.path}/requests", similarTo="plumbing")["items"]
    assert path.endswith(item["id"])


def test_a_page_takes_one_statement_after_authorization(
    building, path, private_path, resident, count_statements
):
    assert count_statements(lambda: resident.get(f"{building.path}/requests")) == 2


def test_repeated_support_counts_once(path, neighbor):
    run_concurrently([partial(neighbor.put, f"{path}/support")] * 8)
    assert neighbor.get(path)["supporterCount"] == 1


def test_support_can_be_withdrawn(path, neighbor):
    neighbor.put(f"{path}/support")
    neighbor.delete(f"{path}/support")
    assert neighbor.get(path)["supporterCount"] == 0


def test_the_author_cannot_support_their_request(path, resident):
    assert resident.put(f"{path}/support", expect=409)["code"] == "request_not_supportable"
