"""Fills an empty database by running `seed(world)` of each module in steps/, in name order."""

import pkgutil
from importlib import import_module

from flask import Flask
from sqlalchemy import select, text, update

from dev.fakes import AdjustableClock
from dev.seed import steps
from dev.seed.residents import create_world
from varanda.core.database import session
from varanda.identity.models import User
from varanda.notifications.models import Notification


def seed_if_empty(app: Flask, clock: AdjustableClock) -> None:
    with app.test_request_context():
        if session.scalar(select(User.id).limit(1)):
            return
        world = create_world(clock)
        for module in pkgutil.iter_modules(steps.__path__):
            world.random.seed(module.name)
            import_module(f"{steps.__name__}.{module.name}").seed(world)
            session.flush()
        # Seeded history fills the inbox, but is not pushed, and only the last days are unread.
        session.execute(update(Notification).values(next_attempt_at=None))
        is_old = Notification.created_at < world.get_past(days=3)
        session.execute(update(Notification).where(is_old).values(read_at=Notification.created_at))
        session.commit()
        session.execute(text("ANALYZE"))
        session.commit()
