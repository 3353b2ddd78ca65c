from datetime import UTC, datetime, timedelta

import pytest

from varanda.amenities.slots import Occupation, Period, count_peak, filter_overlapping


def build_period(start_hour, end_hour):
    midnight = datetime(2027, 1, 16, tzinfo=UTC)
    return Period(midnight + timedelta(hours=start_hour), midnight + timedelta(hours=end_hour))


@pytest.mark.parametrize(
    ("hours", "expected"),
    [
        ((7, 9), False),
        ((8, 10), False),
        ((9, 11), True),
        ((10, 14), True),
        ((11, 13), True),
        ((9, 15), True),
        ((13, 15), True),
        ((14, 16), False),
        ((15, 17), False),
    ],
)
def test_overlap_in_each_interval_position(hours, expected):
    occupations = [Occupation(*build_period(*hours), 1)]
    assert bool(filter_overlapping(occupations, build_period(10, 14))) == expected


def test_consecutive_bookings_count_as_one():
    assert count_peak([Occupation(*build_period(hour, hour + 1), 1) for hour in (10, 11)]) == 1


def test_staggered_bookings_add_up_where_they_overlap():
    assert count_peak([Occupation(*build_period(hour, hour + 2), 2) for hour in (10, 11)]) == 4
