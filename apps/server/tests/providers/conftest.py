import pytest

from tests.support.client import sign_in

PROFILE = {
    "categories": ["plumbing"],
    "description": "Leaks.",
    "servesCities": [{"name": "São Paulo", "state": "SP"}],
}


@pytest.fixture
def add_provider(app):
    """Return the client of a new provider, with its `provider_id`."""

    def add_provider(name="Carlos Nunes", **changes):
        client = sign_in(app, name=name)
        client.provider_id = client.put("/me/provider", {**PROFILE, **changes})["profile"]["id"]
        return client

    return add_provider


@pytest.fixture
def provider(add_provider):
    return add_provider()


@pytest.fixture
def request_quotes(building, resident):
    """Ask `providers` about one job, and return the path of each one's quote."""

    def request_quotes(*providers, requester=resident):
        provider_ids = [provider.provider_id for provider in providers]
        body = {"providerIds": provider_ids, "text": "Fix the sink."}
        quotes = requester.post(f"{building.path}/quotes", body)["items"]
        paths = {quote["providerId"]: f"/quotes/{quote['id']}" for quote in quotes}
        return [paths[provider_id] for provider_id in provider_ids]

    return request_quotes


@pytest.fixture
def offered_path(provider, request_quotes):
    (path,) = request_quotes(provider)
    provider.post(f"{path}/offer", {"priceCents": 20_000})
    return path


@pytest.fixture
def complete_job(resident, provider, request_quotes):
    def complete_job(requester=resident):
        (path,) = request_quotes(provider, requester=requester)
        provider.post(f"{path}/offer", {"priceCents": 20_000})
        requester.post(f"{path}/accept", {"priceCents": 20_000})
        provider.post(f"{path}/complete")
        return path

    return complete_job
