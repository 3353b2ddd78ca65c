"""Shortcuts for a building's expenses and savings, as its manager."""

import pytest


class Books:
    def __init__(self, building):
        self.manager = building.manager
        self.path = building.path

    def build_expense(self, cents=10_000, date="2026-12-10", category="maintenance", **details):
        fields = {"amountCents": cents, "date": date, "category": category}
        return {"description": "Pump repair", **fields, **details}

    def record(self, *args, expect=201, **details):
        body = self.build_expense(*args, **details)
        return self.manager.post(f"{self.path}/expenses", body, expect=expect)

    def record_months(self, amounts, category="maintenance", **details):
        """Record one expense a month, the last of `amounts` in December 2026."""
        for month, cents in enumerate(amounts, start=13 - len(amounts)):
            self.record(cents, f"2026-{month:02}-10", category, **details)

    def get(self, resource, **query):
        return self.manager.get(f"{self.path}/{resource}", **query)

    def post(self, resource, body, **options):
        return self.manager.post(f"{self.path}/{resource}", body, **options)

    def get_summary(self, **query):
        return self.get("spending-summary", **query)

    def save_budget(self, year, **cents_by_category):
        entries = [{"category": c, "amountCents": cents} for c, cents in cents_by_category.items()]
        self.manager.put(f"{self.path}/budget", {"year": year, "entries": entries})

    def preview(self, content):
        content = content.encode() if isinstance(content, str) else content
        return self.manager.upload(f"{self.path}/expense-imports/preview", content)

    def apply(self, preview, expect=201, **choices):
        return self.post(
            "expense-imports", {"importId": preview["importId"], **choices}, expect=expect
        )

    def publish(self, month="2026-12", expect=201):
        return self.post("monthly-reports", {"month": month}, expect=expect)

    def list_alerts(self, kind):
        return [alert for alert in self.get("spending-alerts")["items"] if alert["kind"] == kind]


@pytest.fixture
def books(building):
    return Books(building)
