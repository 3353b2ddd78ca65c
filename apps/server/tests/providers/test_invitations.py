import pytest


@pytest.fixture
def tender_path(building, manager):
    body = {"title": "Pump maintenance", "category": "maintenance"}
    return f"/tenders/{manager.post(f'{building.path}/tenders', body)['id']}"


@pytest.fixture
def invite_provider(manager, tender_path):
    def invite_provider(provider):
        manager.post(f"{tender_path}/invitations", {"providerIds": [provider.provider_id]})
        return f"/quotes/{provider.get('/quotes', party='provider')['items'][0]['id']}"

    return invite_provider


@pytest.fixture
def quote_path(provider, invite_provider):
    path = invite_provider(provider)
    provider.post(f"{path}/offer", {"priceCents": 90_000, "isMonthly": True})
    return path


@pytest.fixture
def bid(resident, tender_path, quote_path):
    return resident.get(tender_path)["bids"][0]


def test_offer_appears_as_a_bid(bid):
    assert (bid["supplier"], bid["monthlyCents"]) == ("Carlos Nunes", 90_000)


def test_repeated_invitation_creates_no_quote(provider, invite_provider):
    assert invite_provider(provider) == invite_provider(provider)


def test_new_price_replaces_the_bid_and_its_votes(resident, provider, tender_path, quote_path, bid):
    resident.put(f"{tender_path}/vote", {"bidId": bid["id"]})

    provider.post(f"{quote_path}/offer", {"priceCents": 500_000})

    (changed,) = resident.get(tender_path)["bids"]
    assert (changed["yearlyCents"], changed["voteCount"]) == (500_000, 0)


def test_award_accepts_its_quote_and_declines_the_others(
    manager, add_provider, invite_provider, tender_path, quote_path, bid
):
    other_path = invite_provider(add_provider("Competitor"))

    award = {"bidId": bid["id"], "note": "Best price.", "firstMonth": "2027-02"}
    manager.post(f"{tender_path}/award", award)

    statuses = [manager.get(path)["status"] for path in (quote_path, other_path)]
    assert statuses == ["accepted", "declined"]


def test_invited_quote_cannot_be_accepted_outside_the_tender(manager, quote_path):
    manager.post(f"{quote_path}/accept", {"priceCents": 90_000}, expect=409)


def test_cancelling_the_tender_declines_its_quotes(manager, tender_path, quote_path):
    manager.post(f"{tender_path}/cancel", {"note": "Postponed."})

    assert manager.get(quote_path)["status"] == "declined"


def test_removing_the_bid_declines_its_quote(manager, tender_path, quote_path, bid):
    manager.delete(f"{tender_path}/bids/{bid['id']}")

    assert manager.get(quote_path)["status"] == "declined"


def test_withdrawing_removes_the_bid(manager, provider, tender_path, quote_path):
    provider.post(f"{quote_path}/decline")

    assert manager.get(tender_path)["bids"] == []
