from datetime import UTC, datetime

import pytest

from tests.support.books import Books


def get_tasks(building):
    tasks = building.manager.get(f"{building.path}/overview")["tasks"]
    return {task["kind"]: task["count"] for task in tasks}


def list_done_steps(building):
    steps = building.manager.get(f"{building.path}/overview")["setupSteps"]
    return [step["kind"] for step in steps if step["isDone"]]


def test_new_condo_has_only_its_fee_to_issue(building):
    assert get_tasks(building) == {"fee": 1}


def test_checklist_follows_the_condos_data(building):
    assert list_done_steps(building) == []
    building.add_resident("A-101")
    building.issue_fee()
    assert list_done_steps(building) == ["residents", "fee"]


@pytest.mark.parametrize(("day", "is_due"), [(27, False), (28, True)])
def test_next_fee_is_due_18_days_after_the_last(building, clock, day, is_due):
    building.issue_fee(month="2027-01", due_date="2027-01-10")
    clock.freeze(datetime(2027, 1, day, 12, tzinfo=UTC))
    assert ("fee" in get_tasks(building)) == is_due


def test_report_is_due_until_it_is_published(building):
    books = Books(building)
    books.record()
    assert "report" in get_tasks(building)
    books.publish()
    assert "report" not in get_tasks(building)


def test_month_ends_in_the_condos_time_zone(building, clock):
    Books(building).record(date="2027-01-05")
    clock.freeze(datetime(2027, 2, 1, 2, tzinfo=UTC))
    assert "report" not in get_tasks(building)


def test_overdue_units_are_counted_once(building, run_jobs):
    for month in ("2026-11", "2026-12"):
        building.issue_fee(month=month, due_date=f"{month}-10")
    run_jobs()
    assert get_tasks(building)["overdue_units"] == 4


def test_pending_members_are_counted(building):
    building.add_resident("A-101", status="pending")
    assert get_tasks(building)["members"] == 1
