import pytest

from tests.support.building import Building


@pytest.fixture
def list_names(building, resident):
    def list_names(client=resident, **query):
        items = client.get(f"{building.path}/providers", **query)["items"]
        return [item["user"]["name"] for item in items]

    return list_names


@pytest.fixture
def set_listing(building, manager, provider):
    path = f"{building.path}/providers/{provider.provider_id}/listing"
    return lambda status: manager.put(path, {"status": status})


def build_cities(*names, state="SP"):
    return [{"name": name, "state": state} for name in names]


def test_city_matches_whatever_the_accents_or_case(add_provider, list_names):
    add_provider("Local", servesCities=build_cities("Osasco", "SAO  paulo"))
    add_provider("Distant", servesCities=build_cities("São Paulo de Olivença"))

    assert list_names() == ["Local"]


def test_city_of_the_same_name_in_another_state_does_not_match(app, add_provider):
    add_provider(servesCities=build_cities("Bom Jesus", state="PI"))
    buildings = [Building(app, city="Bom Jesus", state=state) for state in ("PI", "RS")]

    assert [len(b.manager.get(f"{b.path}/providers")["items"]) for b in buildings] == [1, 0]


def test_profile_lists_each_city_once_as_first_typed(add_provider):
    provider = add_provider(servesCities=build_cities("Poá", "poa", "Embu/Taboão"))

    profile = provider.get("/me/provider")["profile"]

    assert profile["servesCities"] == build_cities("Poá", "Embu/Taboão")


def test_filters_by_category(provider, add_provider, list_names):
    add_provider("Painter", categories=["painting", "renovation"])

    assert list_names(category="renovation") == ["Painter"]


def test_search_ignores_accents(provider, add_provider, list_names):
    add_provider("Elétrica Luz")

    assert list_names(search="eletrica") == ["Elétrica Luz"]


def test_vetted_provider_pages_first(building, resident, add_provider, set_listing, list_names):
    add_provider("Newer")
    set_listing("vetted")

    cursor = resident.get(f"{building.path}/providers", limit=1)["nextCursor"]

    assert list_names(limit=1) + list_names(cursor=cursor) == ["Carlos Nunes", "Newer"]


def test_only_managers_see_a_hidden_provider(
    building, manager, resident, provider, set_listing, list_names
):
    set_listing("hidden")

    assert list_names() == list_names(hidden=True) == []
    assert list_names(manager, hidden=True) == ["Carlos Nunes"]
    resident.get(f"{building.path}/providers/{provider.provider_id}/reviews", expect=404)


def test_hidden_provider_takes_no_request(building, resident, provider, set_listing):
    set_listing("hidden")

    body = {"providerIds": [provider.provider_id], "text": "Fix the sink."}
    error = resident.post(f"{building.path}/quotes", body, expect=404)

    assert error["code"] == "provider_unlisted"


def test_listing_and_job_count_belong_to_one_condo(app, building, set_listing, complete_job):
    complete_job()
    set_listing("vetted")

    lines = [b.manager.get(f"{b.path}/providers")["items"][0] for b in (building, Building(app))]

    summaries = [(line["listingStatus"], line["condoJobCount"]) for line in lines]
    assert summaries == [("vetted", 1), ("listed", 0)]


def test_profile_refuses_another_users_photo(provider, resident):
    profile = provider.get("/me/provider")["profile"]

    provider.put("/me/provider", {**profile, "photoIds": [resident.upload_photo()]}, expect=422)


def test_review_shows_only_a_first_name(resident, provider, complete_job):
    resident.post(f"{complete_job()}/rating", {"rating": 5, "review": "Tidy."})

    (review,) = provider.get("/me/provider/reviews")["items"]

    assert (review["firstName"], review["review"]) == ("User", "Tidy.")


def test_search_matches_a_category_name(provider, add_provider, list_names):
    add_provider("Cores", categories=["painting"])

    assert list_names(search="paint") == ["Cores"]


def test_deleted_account_leaves_the_directory(provider, list_names):
    provider.delete("/me")

    assert list_names() == []
