"""Signals for the features above this one. Each is sent while the tender is locked."""

from blinker import Signal

# Sent with the `Tender`. The keyword `awarded_bid_id` is None if it was cancelled.
tender_closed = Signal()

# Sent with the `Bid`, before it is deleted.
bid_removed = Signal()
