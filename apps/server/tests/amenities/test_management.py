import pytest


@pytest.mark.parametrize(
    "changes",
    [
        {"slotMinutes": 0},
        {"slotMinutes": 721},
        {"capacity": 0},
        {"feeCents": -1},
        {"advanceDaysMax": 10**12},
        {"openFrom": "25:00"},
        {"openFrom": "10:00Z"},
        {"name": " "},
    ],
)
def test_invalid_settings_are_refused(create_amenity, changes):
    assert create_amenity().update(expect=422, **changes)["code"] == "invalid_input"


def test_the_photo_must_be_the_managers_upload(create_amenity, resident):
    error = create_amenity().update(expect=422, photoId=resident.upload_photo())
    assert error["code"] == "file_unreadable"


def test_an_archived_amenity_is_hidden_and_refuses_bookings(
    building, create_amenity, manager, resident
):
    amenity = create_amenity()
    manager.post(f"{amenity.path}/archive")
    assert resident.get(f"{building.path}/amenities")["items"] == []
    assert amenity.book(resident, expect=409)["code"] == "amenity_archived"


def test_a_restored_amenity_takes_bookings(create_amenity, manager, resident):
    amenity = create_amenity()
    manager.post(f"{amenity.path}/archive")
    manager.post(f"{amenity.path}/restore")
    assert amenity.book(resident)["status"] == "confirmed"


def test_a_block_refuses_bookings_until_it_is_deleted(create_amenity, manager, resident):
    amenity = create_amenity()
    block = amenity.block("2027-01-12T00:00-03:00", "2027-01-20T00:00-03:00")
    assert amenity.list_slots(resident)[1]["blockReason"] == "Painting"
    assert amenity.book(resident, expect=409)["code"] == "slot_blocked"
    manager.delete(f"/amenity-blocks/{block['id']}")
    assert amenity.book(resident)["status"] == "confirmed"


@pytest.mark.parametrize(
    ("end", "expected_code"),
    [("2027-01-01T00:00Z", "invalid_input"), ("2027-01-05T00:00Z", "block_in_past")],
)
def test_an_invalid_block_is_refused(create_amenity, end, expected_code):
    assert create_amenity().block("2027-01-02T00:00Z", end, expect=422)["code"] == expected_code
