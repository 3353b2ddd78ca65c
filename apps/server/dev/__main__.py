"""Starts the development server: `python -m dev`."""

from gevent import monkey

monkey.patch_all()

from dev.server import run_dev_server  # noqa: E402

run_dev_server()
