"""Signals through which dependent features react to membership changes without an import cycle."""

from blinker import Signal

# Sent with the ended `Membership`, inside the transaction, when an active membership ends.
# The keyword `has_left_condo` is False if the user keeps another active membership there.
membership_ended = Signal()

# Sent with the `Caller` before their memberships end and their account is anonymized.
# A receiver erases what its feature holds about them, or raises `ConflictError` to refuse.
account_deleted = Signal()
