from flask import Flask
from gevent.monkey import is_module_patched
from werkzeug.middleware.proxy_fix import ProxyFix

from varanda.adapters.registry import Adapters
from varanda.core.database import connect_database
from varanda.core.error_handlers import register_error_handlers
from varanda.core.rate_limits import create_rate_limiter
from varanda.core.routing import MAX_JSON_BYTES, OPERATIONS
from varanda.core.settings import Settings
from varanda.features import load_features
from varanda.realtime.server import socketio


def create_app(settings: Settings, adapters: Adapters) -> Flask:
    """Build the application. The entry point starts the scheduler."""
    load_features()
    app = Flask("varanda", static_folder=None)
    app.extensions.update(
        settings=settings,
        adapters=adapters,
        clock=adapters.clock,
        rate_limiter=create_rate_limiter(settings.redis_url),
    )
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BYTES
    connect_database(app, settings)
    register_error_handlers(app)
    for operation in OPERATIONS:
        app.add_url_rule(
            operation.path,
            endpoint=operation.handler.__name__,
            view_func=operation.dispatch,
            methods=[operation.method],
        )
    socketio.init_app(
        app,
        async_mode="gevent" if is_module_patched("socket") else "threading",
        async_handlers=False,  # One client's events are handled in the order they were sent.
        message_queue=settings.redis_url,
        cors_allowed_origins="*",  # Sockets authenticate by token, never by cookie.
    )
    if proxy_count := settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app
