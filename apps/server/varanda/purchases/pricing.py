"""Price tiers. These functions need no database."""

from collections.abc import Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class PriceSchedule:
    unit_price_cents: int
    min_qty: int
    tiers: Sequence[dict[str, int]]

    def get_tier_price(self, total_qty: int) -> int:
        """Return the unit price if the campaign succeeds with `total_qty`, or with its minimum."""
        qty = max(total_qty, self.min_qty)
        reached = [tier["unit_price_cents"] for tier in self.tiers if tier["min_qty"] <= qty]
        return min([self.unit_price_cents, *reached])

    def has_higher_price(self, previous: "PriceSchedule") -> bool:
        """Return True if any total quantity costs more per unit than under `previous`."""
        thresholds = [tier["min_qty"] for tier in (*self.tiers, *previous.tiers)]
        return any(
            self.get_tier_price(qty) > previous.get_tier_price(qty) for qty in (0, *thresholds)
        )
