import pytest

from tests.support.building import Building


def list_states(slots):
    return [slot["state"] for slot in slots]


def test_a_booked_slot_is_taken(create_amenity, resident, neighbor):
    amenity = create_amenity()
    amenity.book(resident)
    assert list_states(amenity.list_slots(neighbor)) == ["free", "taken", "free", "free"]


def test_only_the_holder_sees_a_slot_as_their_own(create_amenity, resident, neighbor):
    amenity = create_amenity()
    amenity.book(resident)
    assert [amenity.list_slots(user)[1]["isOwn"] for user in (resident, neighbor)] == [True, False]


def test_remaining_capacity_excludes_confirmed_bookings(create_amenity, resident):
    amenity = create_amenity(capacity=3)
    amenity.book(resident)
    assert [slot["placesLeft"] for slot in amenity.list_slots(resident)] == [3, 2, 3, 3]


def test_a_partial_last_slot_is_not_offered(create_amenity, resident):
    assert len(create_amenity(openTo="21:59").list_slots(resident)) == 3


def test_equal_opening_and_closing_times_mean_24_hours(create_amenity, resident):
    assert len(create_amenity(openTo="10:00").list_slots(resident)) == 8


def test_a_slot_after_midnight_belongs_to_the_opening_day(create_amenity, resident):
    amenity = create_amenity(openFrom="21:00", openTo="03:00")
    amenity.book(resident, "2027-01-17T00:00-03:00")
    assert list_states(amenity.list_slots(resident)) == ["free", "taken"]


def test_opening_hours_follow_the_condo_time_zone(app, create_amenity):
    building = Building(app, city="Rio Branco", state="AC")
    assert create_amenity(building).list_slots(building.manager)[0]["start"].endswith("15:00:00Z")


@pytest.mark.parametrize(
    ("day", "expected"), [("2027-01-09", "past"), ("2027-02-09", "free"), ("2027-02-10", "too_far")]
)
def test_slots_outside_the_booking_window_are_not_free(create_amenity, resident, day, expected):
    assert set(list_states(create_amenity().list_slots(resident, day))) == {expected}


def test_availability_takes_one_statement_after_authorization(
    create_amenity, resident, count_statements
):
    amenity = create_amenity()
    amenity.book(resident)
    assert count_statements(lambda: amenity.list_slots(resident)) == 2
