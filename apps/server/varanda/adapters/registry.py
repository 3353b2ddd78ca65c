from dataclasses import dataclass
from typing import cast

from flask import current_app

from varanda.adapters.mail import MailSender
from varanda.adapters.payments import PaymentGateway
from varanda.adapters.push import PushSender
from varanda.adapters.storage import FileStorage
from varanda.core.clock import Clock, read_system_clock


@dataclass
class Adapters:
    """The external services that an entry point passes to `create_app`."""

    mail: MailSender
    storage: FileStorage
    push: PushSender | None
    gateway: PaymentGateway | None
    clock: Clock = read_system_clock


def get_adapters() -> Adapters:
    return cast(Adapters, current_app.extensions["adapters"])
