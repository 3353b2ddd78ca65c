"""Imports the modules whose decorators and classes register routes, jobs, events and tables."""

import pkgutil
from importlib import import_module

import varanda

REGISTERING_SUFFIXES = ("models", "routes", "jobs", "events", "receivers")


def load_features() -> None:
    for module in pkgutil.walk_packages(varanda.__path__, "varanda."):
        if module.name.endswith(REGISTERING_SUFFIXES):
            import_module(module.name)
