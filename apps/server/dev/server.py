import os
import sys

from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.database import SERVER_DIRECTORY, get_database_url, prepare_database
from dev.fakes import AdjustableClock, FakeMailSender, FakePushSender
from dev.gateway import FakeGateway
from dev.processes import SECRET_KEY
from dev.routes import register_dev_routes
from dev.seed.runner import seed_if_empty
from varanda.adapters.registry import Adapters
from varanda.adapters.storage import DirectoryStorage
from varanda.app import create_app
from varanda.core.jobs import start_scheduler
from varanda.core.settings import Settings
from varanda.realtime.server import socketio


def open_database() -> str:
    """Return the URL of a migrated database. `--scratch NAME` suffixes its name."""
    scratch_name = sys.argv[2] if sys.argv[1:2] == ["--scratch"] else None
    url = get_database_url(f"_{scratch_name}" if scratch_name else "")
    try:
        prepare_database(url)
    except OperationalError:
        sys.exit(
            f"Cannot reach PostgreSQL at {make_url(url).set(drivername='postgresql')}: start it, "
            "or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/varanda"
        )
    return url


def run_dev_server() -> None:
    host, port = os.environ.get("HOST", "127.0.0.1"), int(os.environ.get("PORT", "8000"))
    base_url = f"http://{host}:{port}"
    settings = Settings(
        database_url=open_database(),
        secret_key=SECRET_KEY,
        public_url=base_url,
        client_rate_limit="600/minute",
    )
    mail, push, clock = FakeMailSender(), FakePushSender(), AdjustableClock()
    gateway = FakeGateway(base_url)
    storage = DirectoryStorage(SERVER_DIRECTORY / "var" / "dev-files")
    app = create_app(settings, Adapters(mail, storage, push, gateway, clock))
    register_dev_routes(app, mail, push, gateway, clock)
    if os.environ.get("SEED") != "0":
        seed_if_empty(app, clock)
    start_scheduler(app)
    print(f"API: {base_url}\nTest logins: apps/server/dev/README.md", flush=True)
    socketio.run(app, host, port, log_output=False)
