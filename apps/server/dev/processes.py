"""Runs the production entry as a real process on loopback, for benchmarks and fault tests."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path

import requests

from dev.database import SERVER_DIRECTORY

SECRET_KEY = "development-only-secret-key-0123456789"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as probe:
        return int(probe.getsockname()[1])


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {timeout_seconds} s")
        time.sleep(0.05)


@dataclass
class ServerProcess:
    """One gunicorn master with one worker. `settings` override the environment's defaults."""

    database_url: str
    output_directory: Path
    settings: dict[str, str] = field(default_factory=dict)
    application: str = "varanda.wsgi:app"
    directory: Path = SERVER_DIRECTORY
    port: int = field(default_factory=find_free_port)

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    @property
    def log_path(self) -> Path:
        return self.output_directory / f"server-{self.port}.log"

    def is_answering(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"gunicorn exited:\n{self.log_path.read_text()}")
        try:
            return requests.get(f"{self.url}/health", timeout=5).ok
        except requests.RequestException:
            return False

    def start(self) -> "ServerProcess":
        environment = {
            "PATH": os.environ["PATH"],
            "HOME": str(self.output_directory),
            "PORT": str(self.port),
            "DATABASE_URL": self.database_url,
            "SECRET_KEY": SECRET_KEY,
            "PUBLIC_URL": self.url,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(find_free_port()),
            "SMTP_FROM": "varanda@varanda.example",
            "SMTP_SECURITY": "none",
            "STORAGE_DIRECTORY": str(self.output_directory / "files"),
            "PAYMENT_GATEWAY": "dev.gateway:FakeGateway",
            **self.settings,
        }
        with self.log_path.open("a") as log:
            self.process = subprocess.Popen(
                [sys.executable, "-m", "gunicorn", self.application],
                cwd=self.directory,
                env=environment,
                stdout=log,
                stderr=log,
                start_new_session=True,
            )
        wait_until(self.is_answering)
        return self

    def kill(self) -> None:
        if self.process.poll() is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()

    def get_worker_pid(self) -> int:
        return int(subprocess.check_output(["pgrep", "-P", str(self.process.pid)]).split()[0])

    def read_peak_megabytes(self) -> int:
        """Return the worker's peak resident memory. Linux only."""
        status = Path(f"/proc/{self.get_worker_pid()}/status").read_text()
        return int(status.split("VmHWM:")[1].split()[0]) // 1024

    def __enter__(self) -> "ServerProcess":
        return self.start()

    def __exit__(self, *exception_details: object) -> None:
        self.kill()
