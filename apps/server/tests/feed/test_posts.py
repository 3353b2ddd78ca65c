from uuid import UUID

import pytest

from tests.support.client import run_concurrently
from tests.support.notices import publish_notice
from varanda.core.database import insert_rows, session
from varanda.feed.models import Post


@pytest.fixture
def feed_path(building):
    return f"{building.path}/posts"


@pytest.fixture
def post_path(resident, feed_path):
    body = {"text": "Hello", "pollOptions": ["Yes", "No"], "photoIds": [resident.upload_photo()]}
    return f"/posts/{resident.post(feed_path, body)['id']}"


def list_texts(page):
    return [post["text"] for post in page["items"]]


def test_pinned_notices_precede_newer_posts(building, resident, feed_path):
    publish_notice(building, text="pinned", pinned=True)
    for text in ("older", "newer"):
        resident.post(feed_path, {"text": text})

    assert list_texts(resident.get(feed_path)) == ["pinned", "newer", "older"]


def test_paging_neither_repeats_nor_skips_while_posts_arrive(resident, feed_path):
    for text in "abcd":
        resident.post(feed_path, {"text": text})
    first_page = resident.get(feed_path, limit=2)

    resident.post(feed_path, {"text": "e"})

    second_page = resident.get(feed_path, limit=2, cursor=first_page["nextCursor"])
    assert list_texts(first_page) + list_texts(second_page) == ["d", "c", "b", "a"]


def test_statement_count_does_not_grow_with_the_feed(
    app, building, resident, feed_path, count_statements
):
    def count_after_adding(post_count):
        row = {"condo_id": UUID(building.id), "author_id": resident.user_id, "text": "x"}
        with app.app_context():
            insert_rows(Post, [row] * post_count)
            session.commit()
        return count_statements(lambda: resident.get(feed_path))

    assert count_after_adding(50) == count_after_adding(49_950) == 2


def test_post_shows_the_unit_of_its_author(resident, post_path):
    assert resident.get(post_path)["authorUnit"] == "A-101"


@pytest.mark.parametrize(
    "body",
    [
        {"text": " "},
        {"text": "x" * 2001},
        {"text": "Poll", "pollOptions": ["Only"]},
        {"text": "Poll", "pollOptions": ["Same", "Same"]},
        {"text": "NUL \x00"},
    ],
)
def test_invalid_post_is_refused(resident, feed_path, body):
    assert resident.post(feed_path, body, expect=422)["code"] == "invalid_input"


def test_photo_of_another_user_cannot_be_attached(resident, neighbor, feed_path):
    error = resident.post(feed_path, {"photoIds": [neighbor.upload_photo()]}, expect=422)

    assert error["code"] == "file_unreadable"


def test_changed_vote_counts_once(neighbor, post_path):
    for vote_index in (0, 1, 1):
        neighbor.put(f"{post_path}/vote", {"voteIndex": vote_index})

    assert neighbor.get(post_path)["voteCounts"] == [0, 1]


def test_concurrent_likes_count_each_member_once(resident, neighbor, post_path):
    body = {"isLiked": True}

    run_concurrently(
        [lambda c=c: c.put(f"{post_path}/like", body) for c in [resident, neighbor] * 4]
    )

    assert resident.get(post_path)["likeCount"] == 2


def test_removed_post_returns_no_content(manager, resident, post_path):
    manager.delete(post_path)

    post = resident.get(post_path)
    assert post["deletedAt"] is not None
    assert (post["text"], post["photos"], post["pollOptions"]) == ("", [], [])


def test_neighbor_cannot_delete_a_post(neighbor, post_path):
    assert neighbor.delete(post_path, expect=403)["code"] == "role_forbidden"


def test_removed_comment_returns_no_text(neighbor, post_path):
    comment = neighbor.post(f"{post_path}/comments", {"text": "Oops"})

    neighbor.delete(f"/comments/{comment['id']}")

    assert list_texts(neighbor.get(f"{post_path}/comments")) == [""]
    assert neighbor.get(post_path)["commentCount"] == 0


def test_comment_notifies_the_author_of_the_post(resident, neighbor, post_path, get_pushes):
    neighbor.post(f"{post_path}/comments", {"text": "Hi"})

    assert [push["data"]["path"] for push in get_pushes(resident)] == [post_path]


def test_reported_post_stays_in_moderation_until_dismissed(building, manager, neighbor, post_path):
    neighbor.post(f"{post_path}/reports", {"reason": "spam"})
    [reported] = manager.get(f"{building.path}/reported-posts")["items"]

    manager.delete(f"{post_path}/reports")

    assert reported["reportReasons"] == ["spam"]
    assert manager.get(f"{building.path}/reported-posts")["items"] == []


def test_retry_with_the_same_key_creates_one_post(resident, feed_path):
    def send_post():
        return resident.post(feed_path, {"text": "Once"}, headers={"Idempotency-Key": "key-1"})

    responses = run_concurrently([send_post] * 4)

    assert len({response["id"] for response in responses}) == 1
    assert list_texts(resident.get(feed_path)) == ["Once"]


def test_key_reused_for_another_body_is_refused(resident, feed_path):
    headers = {"Idempotency-Key": "key-1"}
    resident.post(feed_path, {"text": "First"}, headers=headers)

    error = resident.post(feed_path, {"text": "Second"}, headers=headers, expect=409)

    assert error["code"] == "idempotency_key_reused"
