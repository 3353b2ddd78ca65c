"""Scheduled jobs.

A job selects its work by state, never by the time of its last run, so it is idempotent and
catches up after downtime. It takes row locks, because every server process runs every job.
"""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask

from varanda.core.database import commit

JobFunction = Callable[[], None]


@dataclass(frozen=True)
class Job:
    function: JobFunction
    interval: timedelta


JOBS: list[Job] = []


def job(*, every: timedelta) -> Callable[[JobFunction], JobFunction]:
    def register_job(function: JobFunction) -> JobFunction:
        JOBS.append(Job(function, every))
        return function

    return register_job


def run_job(app: Flask, function: JobFunction) -> None:
    with app.app_context():
        function()
        commit()


def run_all_jobs(app: Flask) -> None:
    """Run each job once. Frequent jobs go last because they drain what the others enqueue."""
    for registered in sorted(JOBS, key=lambda registered: registered.interval, reverse=True):
        run_job(app, registered.function)


def start_scheduler(app: Flask) -> BackgroundScheduler:
    # APScheduler logs each run at INFO, and each run skipped behind a slow one at WARNING.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for registered in JOBS:
        scheduler.add_job(
            run_job,
            "interval",
            args=(app, registered.function),
            name=registered.function.__name__,
            seconds=registered.interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )
    scheduler.start()
    return scheduler
