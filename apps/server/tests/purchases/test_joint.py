from uuid import UUID

import pytest

from tests.support.building import Building
from varanda.core.database import get_row, insert_row, session
from varanda.identity.models import Company, Condo, Membership, MembershipStatus, Role

TIERS = [{"minQty": 15, "unitPriceCents": 1500}]


@pytest.fixture
def purchase(building, manager, terms):
    body = {**terms, "tiers": TIERS, "category": "gas"}
    return manager.post(f"{building.path}/joint-purchases", body, expect=201)


@pytest.fixture
def get_path(purchase):
    return lambda condo: f"{condo.path}/joint-purchases/{purchase['id']}"


@pytest.fixture
def condos(app, building, purchase, get_path):
    """Three condos that each commit 5, having paid R$30 before."""
    condos = [building, Building(app, name="Aurora"), Building(app, name="Bela Vista")]
    for condo in condos:
        condo.manager.post(f"{condo.path}/joint-purchases/join", {"code": purchase["inviteCode"]})
        condo.manager.put(f"{get_path(condo)}/commitment", {"qty": 5, "previousPriceCents": 3000})
    return condos


def test_tiers_count_the_combined_quantity(manager, building, condos, get_path):
    assert manager.get(get_path(building))["priceCents"] == 1500


def test_guest_sees_only_names_and_quantities(condos, get_path):
    purchase = condos[1].manager.get(get_path(condos[1]))

    assert purchase["condos"][:2] == [
        {"id": condos[1].id, "name": "Aurora", "qty": 5},
        {"id": None, "name": "Bela Vista", "qty": 5},
    ]
    assert purchase["inviteCode"] is None


def test_uninvited_condo_has_no_access(app, get_path):
    other = Building(app)

    other.manager.get(get_path(other), expect=404)
    body = {"qty": 1, "previousPriceCents": 1}
    other.manager.put(f"{get_path(other)}/commitment", body, expect=404)


def test_only_the_organizer_cancels(condos, get_path):
    condos[1].manager.post(f"{get_path(condos[1])}/cancel", {"note": "No"}, expect=403)


def test_delivery_books_an_expense_in_each_condo(condos, get_path, expire_deadline):
    expire_deadline()

    for condo, qty in zip(condos, (5, 5, 3), strict=True):
        condo.manager.post(f"{get_path(condo)}/delivery", {"deliveredQty": qty})

    pages = [condo.manager.get(f"{condo.path}/expenses") for condo in condos]
    assert [page["items"][0]["amountCents"] for page in pages] == [7500, 7500, 4500]
    assert condos[0].manager.get(get_path(condos[0]))["status"] == "delivered"


def test_delivery_is_recorded_once(manager, building, condos, get_path, expire_deadline):
    expire_deadline()
    manager.post(f"{get_path(building)}/delivery", {"deliveredQty": 5})

    manager.post(f"{get_path(building)}/delivery", {"deliveredQty": 5}, expect=409)


def test_delivery_adds_the_saving_on_the_delivered_quantity(condos, get_path, expire_deadline):
    guest = condos[1]
    expire_deadline()

    guest.manager.post(f"{get_path(guest)}/delivery", {"deliveredQty": 3})

    savings = guest.manager.get(f"{guest.path}/savings")
    assert savings["savedCents"] == 3 * (3000 - 1500)
    assert savings["initiatives"][0]["buildingCount"] == 3


@pytest.fixture
def company_condos(app, building, manager):
    """Two more condos of the organizer's company. `manager` is staff only in the first."""
    condos = [Building(app, name="Aurora"), Building(app, name="Bela Vista")]
    with app.app_context():
        company = insert_row(Company(name="Alfa", tax_id="1", owner_user_id=manager.user_id))
        for condo in (building, *condos):
            get_row(Condo, UUID(condo.id)).company_id = company.id
        insert_row(
            Membership(
                condo_id=UUID(condos[0].id),
                user_id=manager.user_id,
                role=Role.COMPANY_STAFF,
                status=MembershipStatus.ACTIVE,
            )
        )
        session.commit()
    return condos


def test_company_staff_add_only_the_condos_they_staff(manager, building, company_condos, get_path):
    assert manager.get(get_path(building))["addableCondoCount"] == 1

    manager.post(f"{get_path(building)}/company-condos")

    purchase = manager.get(get_path(building))
    assert {condo["name"] for condo in purchase["condos"]} == {"Aurora", "Edifício Acácias"}
    assert purchase["addableCondoCount"] == 0


def test_added_condo_is_notified_once(manager, building, company_condos, get_path, get_pushes):
    for _ in range(2):
        manager.post(f"{get_path(building)}/company-condos")

    assert len(get_pushes(company_condos[0].manager)) == 1


def test_staff_of_several_condos_get_each_notification_once(
    manager, building, company_condos, get_path, expire_deadline, list_push_titles
):
    manager.post(f"{get_path(building)}/company-condos")

    expire_deadline()

    assert list_push_titles(manager) == ["Minimum not reached"]
