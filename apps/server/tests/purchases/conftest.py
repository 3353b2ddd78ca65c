from datetime import datetime

import pytest


@pytest.fixture
def terms():
    deadline = "2027-01-15T18:00:00-03:00"
    return {"title": "Coffee", "unitPriceCents": 2000, "minQty": 10, "deadline": deadline}


@pytest.fixture
def open_purchase(building, terms):
    """Open a campaign with `terms` and `changes`, and return its path."""

    def open_purchase(**changes):
        body = {**terms, **changes}
        purchase = building.manager.post(f"{building.path}/group-purchases", body, expect=201)
        return f"/group-purchases/{purchase['id']}"

    return open_purchase


@pytest.fixture
def deadline(terms):
    return datetime.fromisoformat(terms["deadline"])


@pytest.fixture
def expire_deadline(clock, deadline, run_jobs):
    def expire_deadline():
        clock.freeze(deadline)
        run_jobs()

    return expire_deadline


@pytest.fixture
def list_push_titles(get_pushes):
    return lambda client: [push["title"] for push in get_pushes(client)]
