from datetime import timedelta

import pytest

from varanda.core.database import session
from varanda.files.models import StoredFile


def test_deletion_anonymizes_the_author_and_erases_their_posts(building, resident, neighbor):
    post = resident.post(f"{building.path}/posts", {"text": "Hello"})

    resident.delete("/me")

    post = neighbor.get(f"/posts/{post['id']}")
    assert (post["author"]["name"], post["text"]) == ("Former user", "")


def test_deletion_ends_the_session(resident):
    resident.delete("/me")

    assert resident.get("/me", expect=401)["code"] == "session_invalid"


def test_deletion_keeps_the_books_whole(building, manager, resident):
    run = building.issue_fee()
    building.pay_charge(resident, building.list_charges(resident)[0]["id"])

    resident.delete("/me")

    assert manager.get(f"/fee-runs/{run['id']}")["collectedCents"] == 25_000


def test_only_manager_cannot_delete_their_account(building, manager):
    post = manager.post(f"{building.path}/posts", {"text": "Hello"})

    assert manager.delete("/me", expect=409)["code"] == "last_manager"
    assert manager.get(f"/posts/{post['id']}")["text"] == "Hello"


@pytest.mark.parametrize(("day_count", "expected_file_count"), [(29, 2), (31, 1)])
def test_only_old_unreferenced_files_are_deleted(
    app, building, resident, clock, run_jobs, day_count, expected_file_count
):
    resident.upload_photo()
    resident.post(f"{building.path}/posts", {"photoIds": [resident.upload_photo()]})

    clock.advance(timedelta(days=day_count))
    run_jobs()

    with app.app_context():
        assert session.query(StoredFile).count() == expected_file_count
