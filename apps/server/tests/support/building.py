"""A condo created through the API, with shortcuts for the set-up that most tests need."""

from uuid import UUID

from dev.gateway import build_callback
from tests.support.client import ApiClient, sign_in
from varanda.core.database import insert_row, session
from varanda.identity.models import Membership, MembershipStatus, Occupancy, Role

DEFAULT_UNITS = [{"block": b, "number": n} for b in "AB" for n in ("101", "102")]


class Building:
    def __init__(self, app, units=DEFAULT_UNITS, manager=None, **details):
        self.app = app
        self.manager = manager or sign_in(app)
        body = {"name": "Edifício Acácias", "city": "São Paulo", "state": "SP", "units": units}
        condo = self.manager.post("/condos", {**body, **details})
        self.id = condo["id"]
        self.invite_code = condo["inviteCode"]
        self.path = f"/condos/{self.id}"
        self.unit_ids = {
            u["label"]: u["id"] for u in self.manager.get(f"{self.path}/units")["items"]
        }

    def add_member(self, role, unit=None, occupancy="owner", status="active", **user_fields):
        """Insert a membership directly, so that it leaves no notification or audit entry."""
        client = sign_in(self.app, **user_fields)
        with self.app.app_context():
            membership = Membership(
                condo_id=UUID(self.id),
                user_id=client.user_id,
                unit_id=UUID(self.unit_ids[unit]) if unit else None,
                occupancy=Occupancy(occupancy) if unit else None,
                role=Role(role),
                status=MembershipStatus(status),
            )
            client.membership_id = str(insert_row(membership).id)
            session.commit()
        return client

    def add_resident(self, unit, occupancy="owner", **options):
        return self.add_member("resident", unit, occupancy, **options)

    def issue_fee(self, total_cents=100_000, month="2027-02", due_date="2027-02-10", **details):
        body = {"referenceMonth": month, "dueDate": due_date, "totalCents": total_cents, **details}
        return self.manager.post(f"{self.path}/fee-runs", body)

    def list_charges(self, client, **query):
        return client.get(f"{self.path}/charges", **query)["items"]

    def send_callback(self, attempt, decline_reason=None, amount_cents=None):
        """Deliver the gateway's signed outcome of a payment `attempt`."""
        amount_cents = amount_cents or attempt["amountCents"]
        body, headers = build_callback(UUID(attempt["id"]), amount_cents, decline_reason)
        ApiClient(self.app).post("/payments/webhook", data=body, headers=headers)

    def pay_charge(self, client, charge_id):
        self.send_callback(client.post(f"/charges/{charge_id}/pay", {"method": "pix"}))
