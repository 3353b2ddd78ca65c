"""Adapters that never answer. Each marks its call with a file in the server's home directory."""

import time
from pathlib import Path

from dev.fakes import FakePushSender
from dev.gateway import FakeGateway


def stall(*arguments):
    (Path.home() / "stalled").touch()
    time.sleep(600)


class StallingGateway(FakeGateway):
    create_checkout = stall


class StallingPushSender(FakePushSender):
    send = stall
