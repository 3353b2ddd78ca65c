"""Accessors for the objects that `create_app` attaches to the Flask application."""

from collections.abc import Callable
from typing import TypeVar, cast

import gevent
from flask import current_app

from varanda.core.settings import Settings

Result = TypeVar("Result")


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def run_in_thread(function: Callable[[], Result]) -> Result:
    """Run CPU-bound `function` on a native thread so that other requests keep being served.

    `function` has no application context and must not use the database session.
    """

    def capture_outcome() -> Result | Exception:
        # gevent prints the traceback of any exception that leaves a pool thread.
        try:
            return function()
        except Exception as error:
            return error

    outcome = gevent.get_hub().threadpool.apply(capture_outcome)
    if isinstance(outcome, Exception):
        raise outcome
    return cast(Result, outcome)
