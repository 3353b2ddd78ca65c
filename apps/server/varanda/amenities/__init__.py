"""Shared spaces, their slots and their bookings."""
