"""The production entry: `gunicorn varanda.wsgi:app`, configured by gunicorn.conf.py."""

import gc
import sys
from pkgutil import resolve_name

from varanda.adapters.mail import SmtpMailSender
from varanda.adapters.registry import Adapters
from varanda.adapters.storage import DirectoryStorage
from varanda.app import create_app
from varanda.core.jobs import start_scheduler
from varanda.core.request_log import enable_request_log
from varanda.core.settings import ProductionSettings


def build_adapters(settings: ProductionSettings) -> Adapters:
    return Adapters(
        mail=SmtpMailSender(
            host=settings.smtp_host,
            port=settings.smtp_port,
            sender=settings.smtp_from,
            security=settings.smtp_security,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value(),
        ),
        storage=DirectoryStorage(settings.storage_directory),
        push=resolve_name(settings.push_sender)() if settings.push_sender else None,
        gateway=resolve_name(settings.payment_gateway)() if settings.payment_gateway else None,
    )


settings = ProductionSettings()
app = create_app(settings, build_adapters(settings))
enable_request_log(app)
scheduler = start_scheduler(app)
# Stop the collector from rescanning the modules and schemas, which live as long as the process.
gc.freeze()
gc.set_threshold(10_000)
# A request regains the interpreter lock after each system call. While `run_in_thread` work is
# running, it waits this many seconds every time; the default is 0.005.
sys.setswitchinterval(0.0005)
