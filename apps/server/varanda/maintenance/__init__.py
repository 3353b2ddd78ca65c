"""Maintenance requests and their timelines."""
