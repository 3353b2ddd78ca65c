import pytest

from tests.support.client import run_concurrently

PRICE = {"priceCents": 20_000}


def get_rating(provider):
    profile = provider.get("/me/provider")["profile"]
    return profile["ratingAvg"], profile["ratingCount"]


def test_each_step_notifies_the_other_party(resident, provider, complete_job, get_pushes):
    complete_job()

    provider_titles = [push["title"] for push in get_pushes(provider)]
    resident_titles = [push["title"] for push in get_pushes(resident)]
    assert provider_titles == ["New quote request", "Quote accepted: R$200.00"]
    assert resident_titles == ["Price offered: R$200.00", "Job completed"]


def test_accepting_a_changed_price_is_refused(resident, provider, offered_path):
    provider.post(f"{offered_path}/offer", {"priceCents": 25_000})

    error = resident.post(f"{offered_path}/accept", PRICE, expect=409)

    assert error["code"] == "quote_price_changed"


def test_accepted_price_cannot_change(resident, provider, offered_path):
    resident.post(f"{offered_path}/accept", PRICE)

    provider.post(f"{offered_path}/offer", {"priceCents": 25_000}, expect=409)


def test_a_party_cannot_take_the_others_step(resident, provider, offered_path):
    provider.post(f"{offered_path}/accept", PRICE, expect=403)
    resident.post(f"{offered_path}/offer", PRICE, expect=403)


def test_others_cannot_see_or_change_a_quote(manager, add_provider, offered_path):
    body = {**PRICE, "rating": 5}
    for client in (manager, add_provider("Competitor")):
        client.get(offered_path, expect=404)
        assert client.get("/quotes", party="provider")["items"] == []
        for action in ("offer", "accept", "decline", "complete", "rating"):
            client.post(f"{offered_path}/{action}", body, expect=404)


def test_only_the_requester_sees_competing_quotes(resident, provider, add_provider, request_quotes):
    path, _ = request_quotes(provider, add_provider("Competitor"))

    assert [q["provider"]["name"] for q in resident.get(path)["alternatives"]] == ["Competitor"]
    assert provider.get(path)["alternatives"] == []


def test_simultaneous_acceptances_accept_one_quote(resident, add_provider, request_quotes):
    providers = [add_provider() for _ in range(3)]
    paths = request_quotes(*providers)
    for provider, path in zip(providers, paths, strict=True):
        provider.post(f"{path}/offer", PRICE)

    run_concurrently([lambda p=p: resident.send("POST", f"{p}/accept", PRICE) for p in paths])

    statuses = sorted(resident.get(path)["status"] for path in paths)
    assert statuses == ["accepted", "declined", "declined"]


def test_declining_closes_the_quotes_thread(resident, provider, offered_path):
    thread_path = f"/threads/{provider.get(offered_path)['threadId']}"
    assert provider.get(thread_path)["state"] == "open"

    resident.post(f"{offered_path}/decline")

    assert provider.get(thread_path)["state"] == "closed"


def test_provider_cannot_hire_themselves(building, resident, provider):
    own = resident.put("/me/provider", provider.get("/me/provider")["profile"])["profile"]

    body = {"providerIds": [own["id"]], "text": "Fix the sink."}

    assert resident.post(f"{building.path}/quotes", body, expect=422)["code"] == "quote_to_self"


def test_a_quote_is_rated_once(resident, provider, complete_job):
    path = complete_job()
    resident.post(f"{path}/rating", {"rating": 4})

    error = resident.post(f"{path}/rating", {"rating": 1}, expect=409)

    assert error["code"] == "quote_already_rated"
    assert get_rating(provider) == (4, 1)


def test_unfinished_job_cannot_be_rated(resident, offered_path):
    resident.post(f"{offered_path}/rating", {"rating": 4}, expect=409)


def test_provider_cannot_rate(provider, complete_job):
    provider.post(f"{complete_job()}/rating", {"rating": 5}, expect=403)


@pytest.mark.parametrize("rating", [0, 6, 4.5, "4"])
def test_rating_is_an_integer_from_one_to_five(resident, complete_job, rating):
    resident.post(f"{complete_job()}/rating", {"rating": rating}, expect=422)


def test_simultaneous_ratings_all_count(resident, provider, complete_job):
    ratings = {complete_job(): rating for rating in (5, 5, 4, 4, 3, 1)}

    run_concurrently(
        [lambda p=p: resident.post(f"{p}/rating", {"rating": ratings[p]}) for p in ratings]
    )

    assert get_rating(provider) == (3.67, 6)


@pytest.mark.parametrize("is_provider_deleted", [True, False])
def test_deleting_an_account_declines_its_undecided_quotes(
    resident, provider, offered_path, is_provider_deleted
):
    deleted, remaining = (provider, resident) if is_provider_deleted else (resident, provider)

    deleted.delete("/me")

    assert remaining.get(offered_path)["status"] == "declined"


def test_deleting_an_account_closes_its_threads(resident, provider, complete_job):
    thread_id = resident.get(complete_job())["threadId"]

    provider.delete("/me")

    assert resident.get(f"/threads/{thread_id}")["state"] == "closed"


def test_deleting_an_account_erases_its_text_and_keeps_its_rating(resident, provider, complete_job):
    path = complete_job()
    resident.post(f"{path}/rating", {"rating": 4, "review": "Tidy."})

    resident.delete("/me")

    quote = provider.get(path)
    assert (quote["text"], quote["review"], quote["rating"]) == ("", None, 4)
    assert provider.get(f"/threads/{quote['threadId']}")["subject"] is None
