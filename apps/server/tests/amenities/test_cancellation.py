from datetime import datetime, timedelta

import pytest

START = datetime.fromisoformat("2027-01-16T13:00-03:00")


@pytest.fixture
def amenity(create_amenity):
    return create_amenity(feeCents=6000)


@pytest.fixture
def booking(amenity, resident):
    return amenity.book(resident)


@pytest.fixture
def cancel_path(booking):
    return f"/bookings/{booking['id']}/cancel"


@pytest.fixture
def get_charge(manager, booking):
    return lambda: manager.get(f"/charges/{booking['chargeId']}")


@pytest.mark.parametrize(
    ("lead_time", "expected_status"),
    [
        (timedelta(hours=24), "cancelled"),
        (timedelta(hours=24, seconds=-1), "open"),
        (timedelta(hours=10), "open"),
    ],
)
def test_the_charge_is_cancelled_only_with_24_hours_of_lead_time(
    resident, clock, cancel_path, get_charge, lead_time, expected_status
):
    clock.freeze(START - lead_time)
    assert resident.post(cancel_path)["status"] == "cancelled"
    assert get_charge()["status"] == expected_status


def test_an_early_cancellation_refunds_a_paid_charge(
    building, resident, booking, cancel_path, get_charge
):
    building.pay_charge(resident, booking["chargeId"])
    resident.post(cancel_path)
    assert get_charge()["refundedCents"] == 6000


def test_a_late_cancellation_by_a_manager_cancels_the_charge(
    manager, clock, cancel_path, get_charge
):
    clock.freeze(START - timedelta(hours=1))
    manager.post(cancel_path)
    assert get_charge()["status"] == "cancelled"


def test_a_cancellation_expected_to_be_free_is_refused_after_the_deadline(
    resident, clock, cancel_path
):
    clock.freeze(START - timedelta(hours=23))
    error = resident.post(cancel_path, {"onlyIfFree": True}, expect=409)
    assert error["code"] == "free_cancellation_ended"


def test_a_started_booking_cannot_be_cancelled_by_its_holder(resident, clock, cancel_path):
    clock.freeze(START)
    assert resident.post(cancel_path, expect=409)["code"] == "booking_not_cancellable"


def test_a_cancellation_frees_the_slot(amenity, resident, neighbor, cancel_path):
    resident.post(cancel_path)
    assert amenity.book(neighbor)["status"] == "confirmed"


def test_removing_a_member_cancels_their_future_bookings(
    manager, resident, booking, get_status, get_charge
):
    manager.post(f"/memberships/{resident.membership_id}/remove")
    assert (get_status(booking), get_charge()["status"]) == ("cancelled", "cancelled")


def test_a_block_cancels_and_notifies_only_overlapping_bookings(
    amenity, booking, resident, neighbor, get_status, get_charge, get_pushes
):
    adjacent = amenity.book(neighbor, "2027-01-16T16:00-03:00")
    amenity.block("2027-01-16T15:00-03:00", "2027-01-16T16:00-03:00")
    assert [get_status(booking), get_status(adjacent)] == ["cancelled", "confirmed"]
    assert get_charge()["status"] == "cancelled"
    assert [len(get_pushes(user)) for user in (resident, neighbor)] == [1, 0]


def test_archiving_cancels_future_bookings(amenity, manager, booking, get_status):
    assert manager.get(f"{amenity.path}/booking-impact")["bookingCount"] == 1
    manager.post(f"{amenity.path}/archive")
    assert get_status(booking) == "cancelled"
