import pytest

BARBECUE = {
    "name": "Barbecue area",
    "slotMinutes": 180,
    "openFrom": "10:00",
    "openTo": "22:00",
    "capacity": 1,
    "feeCents": 0,
    "needsApproval": False,
    "advanceDaysMax": 30,
    "rules": "Leave the grill clean.",
}


class AmenityClient:
    """Shortcuts for one amenity. The clock starts on 10 January 2027 at 09:00 in São Paulo."""

    def __init__(self, building, **changes):
        self.manager = building.manager
        self.details = {**BARBECUE, **changes}
        amenity = self.manager.post(f"{building.path}/amenities", self.details)
        self.path = f"/amenities/{amenity['id']}"

    def update(self, expect=None, **changes):
        return self.manager.put(self.path, {**self.details, **changes}, expect=expect)

    def book(self, client, start="2027-01-16T13:00-03:00", expect=None, **details):
        return client.post(f"{self.path}/bookings", {"start": start, **details}, expect=expect)

    def send_booking(self, client, start="2027-01-16T13:00-03:00"):
        return client.send("POST", f"{self.path}/bookings", {"start": start})

    def block(self, start, end, expect=None):
        body = {"start": start, "end": end, "reason": "Painting"}
        return self.manager.post(f"{self.path}/blocks", body, expect=expect)

    def list_slots(self, client, day="2027-01-16"):
        return client.get(f"{self.path}/availability", date=day)["days"][0]["slots"]


@pytest.fixture
def create_amenity(building):
    return lambda building=building, **changes: AmenityClient(building, **changes)


@pytest.fixture
def get_status(manager):
    return lambda booking: manager.get(f"/bookings/{booking['id']}")["status"]
