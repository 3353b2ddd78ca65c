"""An administration company created through the API, with its owner."""

from itertools import count

import pytest

from tests.support.building import DEFAULT_UNITS
from tests.support.client import sign_in

TAX_ID = "12.ABC.345/01DE-35"
EMAIL_NUMBERS = count()


def build_run(condo_id, total_cents=100_000, month="2027-01", **details):
    fee = {"referenceMonth": month, "dueDate": f"{month}-15", "totalCents": total_cents}
    return {"condoId": condo_id, **fee, **details}


def list_outcomes(response):
    return [(result["outcome"], result["errorCode"]) for result in response["items"]]


class Office:
    def __init__(self, app):
        self.app = app
        self.owner = sign_in(app)
        self.id = self.owner.post("/companies", {"name": "Horizonte", "taxId": TAX_ID})["id"]
        self.path = f"/companies/{self.id}"

    def get(self, resource, **query):
        return self.owner.get(f"{self.path}/{resource}", **query)

    def post(self, resource, body, **options):
        return self.owner.post(f"{self.path}/{resource}", body, **options)

    def invite(self):
        """Invite a new user. Return their client and the path of the invitation."""
        email = f"staff{next(EMAIL_NUMBERS)}@varanda.example"
        self.post("invitations", {"email": email})
        client = sign_in(self.app, email=email)
        [invitation] = client.get("/me/company")["invitations"]
        return client, f"/staff-invitations/{invitation['id']}"

    def add_staff(self):
        client, invitation_path = self.invite()
        client.post(f"{invitation_path}/accept")
        return client

    def create_condo(self, name="Aurora", units=DEFAULT_UNITS):
        details = {"name": name, "city": "Santos", "state": "SP", "units": units}
        return self.post("condos", details)["id"]

    def request_link(self, building):
        """Return the path of the new request."""
        self.post("link-requests", {"inviteCode": building.invite_code})
        return f"/link-requests/{self.get('link-requests')['items'][0]['id']}"

    def link(self, building):
        building.manager.post(f"{self.request_link(building)}/approve")

    def issue_fees(self, *runs):
        return list_outcomes(self.post("fee-runs", {"runs": runs}))


@pytest.fixture
def office(app):
    return Office(app)
