import pytest

from tests.support.client import run_concurrently, sign_in
from tests.support.office import TAX_ID, Office


@pytest.mark.parametrize(
    ("typed", "expected"), [("12abc34501de35", TAX_ID), ("11222333000181", "11.222.333/0001-81")]
)
def test_cnpj_is_stored_formatted(app, typed, expected):
    assert sign_in(app).post("/companies", {"name": "H", "taxId": typed})["taxId"] == expected


@pytest.mark.parametrize("tax_id", ["11.222.333/0001-82", "123", "00000000000000", "ç" * 14])
def test_invalid_cnpj_is_refused(app, tax_id):
    error = sign_in(app).post("/companies", {"name": "H", "taxId": tax_id}, expect=422)
    assert error["code"] == "invalid_tax_id"


def test_user_cannot_create_a_second_company(office):
    error = office.owner.post("/companies", {"name": "H", "taxId": TAX_ID}, expect=409)
    assert error["code"] == "already_staff"


def test_new_staff_get_existing_and_later_condos(office):
    first_id = office.create_condo("A")
    staff = office.add_staff()
    second_id = office.create_condo("B")

    assert [m["condoId"] for m in staff.get("/me")["memberships"]] == [first_id, second_id]


def test_invitation_cannot_be_accepted_by_another_user(app, office):
    _, path = office.invite()
    sign_in(app).post(f"{path}/accept", expect=404)


def test_withdrawn_invitation_cannot_be_accepted(office):
    invitee, path = office.invite()
    office.owner.delete(f"{office.path}/invitations/{path.split('/')[-1]}")
    invitee.post(f"{path}/accept", expect=404)


def test_declined_invitation_leaves_the_team_list(office):
    invitee, path = office.invite()
    invitee.post(f"{path}/decline")
    assert office.get("staff")["invitations"] == []


def test_only_the_owner_invites(office):
    body = {"email": "new@varanda.example"}
    office.add_staff().post(f"{office.path}/invitations", body, expect=403)


def test_only_the_owner_removes_others(office):
    staff, colleague = office.add_staff(), office.add_staff()
    staff.delete(f"{office.path}/staff/{colleague.user_id}", expect=403)


def test_owner_cannot_leave(office):
    office.owner.delete(f"{office.path}/staff/{office.owner.user_id}", expect=409)


def test_staff_joining_while_a_condo_is_linked_get_it(office, building):
    (invitee, invitation), request = office.invite(), office.request_link(building)
    run_concurrently(
        [
            lambda: invitee.post(f"{invitation}/accept"),
            lambda: building.manager.post(f"{request}/approve"),
        ]
    )
    assert [m["condoId"] for m in invitee.get("/me")["memberships"]] == [building.id]


def test_deleting_an_account_removes_it_from_the_staff(office):
    office.create_condo()
    office.add_staff().delete("/me")
    assert len(office.get("staff")["staff"]) == 1


@pytest.mark.parametrize("populate", [Office.create_condo, Office.add_staff])
def test_owner_with_condos_or_staff_cannot_delete_their_account(office, populate):
    populate(office)
    assert office.owner.delete("/me", expect=409)["code"] == "company_not_empty"


def test_empty_company_is_deleted_with_its_owner(office, building):
    office.request_link(building)
    office.owner.delete("/me")
    assert building.manager.get(f"{building.path}/company")["requests"] == []
