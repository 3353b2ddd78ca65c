from collections import Counter
from datetime import datetime
from functools import partial

import pytest

from tests.support.client import run_concurrently


@pytest.mark.parametrize(
    ("start", "expected_code"),
    [
        ("2027-01-16T07:00-03:00", "slot_invalid"),
        ("2027-01-16T22:00-03:00", "slot_invalid"),
        ("2027-01-16T11:00-03:00", "slot_invalid"),
        ("2027-01-16T13:00:01-03:00", "slot_invalid"),
        ("2027-01-09T13:00-03:00", "slot_past"),
        ("2027-02-10T10:00-03:00", "slot_too_far"),
        ("2027-01-16T13:00", "invalid_input"),
        ("9999-12-31T23:00-03:00", "invalid_input"),
    ],
)
def test_an_invalid_start_is_refused(create_amenity, resident, start, expected_code):
    assert create_amenity().book(resident, start, expect=422)["code"] == expected_code


def test_a_start_in_another_offset_names_the_same_slot(create_amenity, resident, neighbor):
    amenity = create_amenity()
    amenity.book(resident, "2027-01-17T01:00+09:00")
    assert amenity.book(neighbor, expect=409)["message"] == "Slot just taken"


@pytest.mark.parametrize("capacity", [1, 3])
def test_fifty_simultaneous_requests_confirm_exactly_the_capacity(
    building, create_amenity, capacity
):
    amenity = create_amenity(capacity=capacity, feeCents=6000)
    residents = [building.add_resident("A-101") for _ in range(50)]

    responses = run_concurrently([partial(amenity.send_booking, user) for user in residents])

    assert Counter(item.status_code for item in responses) == {201: capacity, 409: 50 - capacity}
    assert len(building.list_charges(building.manager)) == capacity


def test_simultaneous_requests_for_different_slots_all_succeed(create_amenity, resident):
    amenity = create_amenity()
    starts = [f"2027-01-{day}T{hour}:00-03:00" for day in range(11, 16) for hour in (10, 13, 16)]
    responses = run_concurrently([partial(amenity.send_booking, resident, s) for s in starts])
    assert {response.status_code for response in responses} == {201}


def test_a_booking_on_an_earlier_grid_still_occupies_its_period(create_amenity, resident):
    amenity = create_amenity()
    amenity.book(resident)
    amenity.update(slotMinutes=60)
    assert amenity.book(resident, "2027-01-16T15:00-03:00", expect=409)["code"] == "slot_taken"


def test_the_fee_is_charged_to_the_holder_only(building, create_amenity, resident):
    create_amenity(feeCents=6000).book(resident)
    (charge,) = building.list_charges(resident)
    assert (charge["kind"], charge["amountCents"]) == ("booking", 6000)
    assert building.list_charges(building.add_resident("A-101")) == []


def test_a_changed_fee_refuses_the_booking(create_amenity, resident):
    error = create_amenity(feeCents=9000).book(resident, expectedFeeCents=6000, expect=409)
    assert error["code"] == "booking_fee_changed"


def test_a_fee_needs_a_unit(create_amenity, manager):
    assert create_amenity(feeCents=6000).book(manager, expect=409)["code"] == "booking_needs_unit"


def test_another_unit_cannot_be_charged(building, create_amenity, resident):
    error = create_amenity().book(resident, unitId=building.unit_ids["B-101"], expect=404)
    assert error["code"] == "not_found"


def test_debt_blocks_no_amenity(building, create_amenity, resident, run_jobs):
    building.issue_fee(month="2026-12", due_date="2026-12-10")
    run_jobs()
    assert create_amenity().book(resident)["status"] == "confirmed"


def test_a_booking_is_hidden_from_other_residents(create_amenity, resident, neighbor):
    path = f"/bookings/{create_amenity().book(resident)['id']}"
    assert neighbor.send("GET", path).status_code == 404
    assert neighbor.send("POST", f"{path}/cancel").status_code == 404


def test_a_finished_booking_moves_from_upcoming_to_past(building, create_amenity, resident, clock):
    amenity = create_amenity()
    finished, upcoming = amenity.book(resident), amenity.book(resident, "2027-01-16T16:00-03:00")
    clock.freeze(datetime.fromisoformat("2027-01-16T16:00-03:00"))
    for scope, expected in (("past", finished), ("upcoming", upcoming)):
        items = resident.get(f"{building.path}/bookings", scope=scope)["items"]
        assert [item["id"] for item in items] == [expected["id"]]


@pytest.mark.parametrize(("day", "expected_count"), [(15, 0), (16, 1), (17, 1), (18, 0)])
def test_the_agenda_lists_an_overnight_booking_on_both_days(
    building, create_amenity, resident, day, expected_count
):
    create_amenity(openFrom="22:00", openTo="01:00").book(resident, "2027-01-16T22:00-03:00")
    agenda = building.manager.get(f"{building.path}/agenda", date=f"2027-01-{day}")
    assert len(agenda["items"]) == expected_count


def test_one_reminder_is_sent_two_hours_before(create_amenity, resident, clock, get_pushes):
    create_amenity().book(resident)
    push_counts = []
    for local_time in ("10:59", "11:00", "12:00"):
        clock.freeze(datetime.fromisoformat(f"2027-01-16T{local_time}-03:00"))
        push_counts.append(len(get_pushes(resident)))
    assert push_counts == [0, 1, 1]
