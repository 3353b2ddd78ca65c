import os

bind = f"{os.environ.get('HOST', '127.0.0.1')}:{os.environ.get('PORT', '8000')}"
worker_class = "gevent"
worker_connections = 4000
keepalive = 75
# The app abandons a request after 15 seconds.
graceful_timeout = 15
