from tests.support.books import Books
from tests.support.building import Building
from tests.support.client import sign_in


def join_comparison(books, monthly_cents, is_opted_in=True):
    books.record_months([monthly_cents] * 3)
    books.manager.put(f"{books.path}/cost-comparison", {"isOptedIn": is_opted_in})


def add_peers(app, peer_count, manager_count, is_opted_in=True):
    managers = [sign_in(app) for _ in range(manager_count)]
    for index in range(peer_count):
        building = Building(app, manager=managers[index % manager_count])
        join_comparison(Books(building), 4_000 * (index + 1), is_opted_in)


def test_five_peers_of_three_managers_give_only_quartiles_per_unit(app, books):
    add_peers(app, 5, 3)
    join_comparison(books, 40_000)

    assert books.get("cost-comparison")["benchmarks"][0] == {
        "category": None,
        "ownCents": 10_000,
        "lowerQuartileCents": 2_000,
        "medianCents": 3_000,
        "upperQuartileCents": 4_000,
        "peerCount": 5,
    }


def test_peers_that_did_not_opt_in_are_not_counted(app, books):
    add_peers(app, 4, 4)
    add_peers(app, 1, 1, is_opted_in=False)
    join_comparison(books, 40_000)

    assert books.get("cost-comparison") == {"status": "too_few_peers", "benchmarks": []}


def test_five_peers_of_two_managers_are_too_few(app, books):
    add_peers(app, 5, 2)
    join_comparison(books, 40_000)

    assert books.get("cost-comparison")["status"] == "too_few_peers"


def test_a_condo_that_did_not_opt_in_sees_nothing(books):
    assert books.get("cost-comparison") == {"status": "opted_out", "benchmarks": []}
