"""A minimal Socket.IO client for benchmarks and fault tests. It needs no thread per socket."""

import json
from typing import Any

import websocket

from dev.processes import ServerProcess

# Engine.IO and Socket.IO packet types.
PING, PONG, CONNECT, DISCONNECT, EVENT = "2", "3", "40", "41", "42"


class SocketClient:
    def __init__(self, server: ServerProcess, token: str) -> None:
        url = f"ws://127.0.0.1:{server.port}/socket.io/?EIO=4&transport=websocket"
        self.connection = websocket.create_connection(url, timeout=40)
        self.connection.recv()
        self.connection.send(CONNECT + json.dumps({"token": token}))
        self.receive_packet(CONNECT)

    def receive_packet(self, prefix: str) -> str:
        """Return the next packet that starts with `prefix`."""
        while not (packet := str(self.connection.recv())).startswith(prefix):
            if not packet:
                raise ConnectionError(f"The socket closed before a packet starting with {prefix}")
            if packet == PING:
                self.connection.send(PONG)
        return packet

    def receive_event(self, name: str) -> Any:
        return json.loads(self.receive_packet(f'{EVENT}["{name}"').removeprefix(EVENT))[1]

    def emit(self, name: str, payload: dict[str, Any]) -> None:
        self.connection.send(EVENT + json.dumps([name, payload]))

    def __enter__(self) -> "SocketClient":
        return self

    def __exit__(self, *exception_details: object) -> None:
        self.connection.close(timeout=0)
