from datetime import datetime
from functools import partial

import pytest

from tests.support.client import run_concurrently


@pytest.fixture
def amenity(create_amenity):
    return create_amenity(needsApproval=True, feeCents=6000)


def test_a_pending_booking_has_no_charge(building, amenity, resident):
    assert amenity.book(resident)["status"] == "pending"
    assert building.list_charges(resident) == []


def test_a_pending_booking_reaches_the_managers(building, amenity, manager, resident, get_pushes):
    booking = amenity.book(resident)
    assert manager.get(f"{building.path}/pending-bookings")["items"][0]["id"] == booking["id"]
    assert len(get_pushes(manager)) == 1


def test_approval_charges_the_fee_at_the_time_of_booking(building, amenity, manager, resident):
    booking = amenity.book(resident)
    amenity.update(feeCents=9000)
    manager.post(f"/bookings/{booking['id']}/approve")
    assert [charge["amountCents"] for charge in building.list_charges(resident)] == [6000]


def test_approval_rejects_only_the_requests_that_no_longer_fit(
    amenity, manager, resident, neighbor, get_status
):
    bookings = [amenity.book(resident), amenity.book(neighbor)]
    bookings.append(amenity.book(neighbor, "2027-01-16T16:00-03:00"))
    manager.post(f"/bookings/{bookings[0]['id']}/approve")
    assert [get_status(booking) for booking in bookings] == ["confirmed", "rejected", "pending"]


def test_approval_rechecks_the_capacity(amenity, manager, resident, neighbor):
    booking = amenity.book(resident)
    amenity.update(needsApproval=False)
    amenity.book(neighbor)
    assert manager.post(f"/bookings/{booking['id']}/approve")["status"] == "rejected"


def test_simultaneous_approvals_confirm_one(amenity, manager, resident, get_status):
    bookings = [amenity.book(resident) for _ in range(8)]
    paths = [f"/bookings/{booking['id']}/approve" for booking in bookings]
    run_concurrently([partial(manager.send, "POST", path) for path in paths])
    assert sorted(map(get_status, bookings)) == ["confirmed"] + ["rejected"] * 7


def test_a_rejection_shows_its_note(amenity, manager, resident):
    path = f"/bookings/{amenity.book(resident)['id']}"
    manager.post(f"{path}/reject", {"note": "Assembly {day}"})
    assert resident.get(path)["endNote"] == "Assembly {day}"


def test_an_undecided_booking_expires_at_its_start(amenity, resident, clock, run_jobs, get_status):
    booking = amenity.book(resident)
    clock.freeze(datetime.fromisoformat("2027-01-16T13:01-03:00"))
    run_jobs()
    assert get_status(booking) == "rejected"
