import pytest


@pytest.fixture
def thread_id(resident, neighbor):
    return resident.post("/threads", {"userId": str(neighbor.user_id)})["id"]


@pytest.fixture
def emit_event(thread_id):
    """Emit a client event about the thread, and return its acknowledgement."""

    def emit_event(socket, name, **payload):
        return socket.emit(name, {"threadId": thread_id, **payload}, callback=True)

    return emit_event


@pytest.fixture
def sender(resident):
    return resident.open_socket()


@pytest.fixture
def recipient(neighbor):
    return neighbor.open_socket()
