"""Two server processes that share PostgreSQL and a Redis server of the test's own."""

import resource
import subprocess
from contextlib import ExitStack, suppress
from uuid import UUID, uuid4

import pytest
import redis

from dev.processes import find_free_port, wait_until
from dev.sockets import DISCONNECT, SocketClient
from tests.support.faults import send_request
from varanda.core.database import insert_rows, session
from varanda.identity.models import Membership, User, UserSession
from varanda.identity.tokens import encode_token

SOCKET_COUNT = 1000


class RedisServer:
    def __init__(self):
        self.port = find_free_port()

    def start(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, stdout=subprocess.DEVNULL)

    def stop(self):
        self.process.kill()
        self.process.wait()

    def count_subscribers(self):
        with suppress(redis.ConnectionError):
            return redis.Redis("127.0.0.1", self.port).pubsub_numsub("flask-socketio")[0][1]


@pytest.fixture
def redis_server():
    server = RedisServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture
def start_pair(start_server, redis_server):
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (min(4 * SOCKET_COUNT, hard_limit), hard_limit))
    url = f"redis://127.0.0.1:{redis_server.port}"
    return lambda: [start_server(REDIS_URL=url) for _ in range(2)]


def add_residents(app, building, count):
    """Return the tokens of `count` new members."""
    ids = [uuid4() for _ in range(count)]
    membership = {"condo_id": UUID(building.id), "role": "resident", "status": "active"}
    with app.app_context():
        insert_rows(User, [{"id": id_, "email": f"{id_}@varanda.example"} for id_ in ids])
        insert_rows(UserSession, [{"id": id_, "user_id": id_} for id_ in ids])
        insert_rows(Membership, [{**membership, "user_id": id_} for id_ in ids])
        session.commit()
        return [encode_token(id_) for id_ in ids]


def test_thousand_sockets_on_two_processes_hear_of_a_notice(app, building, start_pair):
    tokens, servers = add_residents(app, building, SOCKET_COUNT), start_pair()
    notice = {"title": "Water", "text": "Off", "urgent": True, "condoIds": [building.id]}
    with ExitStack() as stack:
        connections = [
            stack.enter_context(SocketClient(servers[index % 2], token))
            for index, token in enumerate(tokens)
        ]

        send_request(servers[0], building.manager, "POST", "/notice-broadcasts", notice)

        topics = [connection.receive_event("notification")["topic"] for connection in connections]
    assert topics == ["urgent_notices"] * SOCKET_COUNT


def test_revocation_closes_a_socket_on_the_other_process(resident, start_pair):
    first, second = start_pair()
    with SocketClient(first, resident.token) as connection:
        send_request(second, resident, "POST", "/auth/sign-out")

        assert connection.receive_packet(DISCONNECT) == DISCONNECT


def test_job_running_in_both_processes_takes_effect_once(building, resident, database, start_pair):
    building.issue_fee(due_date="2020-02-10")

    with database.block_writes("charges") as wait_for_writer:
        start_pair()
        wait_for_writer()

    wait_until(lambda: database.count("charges WHERE status = 'overdue'") == 4)
    assert database.count("notifications WHERE title->>'en' = 'Charge overdue'") == 1


def test_chat_crosses_between_processes(resident, neighbor, start_pair):
    thread = resident.post("/threads", {"userId": str(neighbor.user_id)})
    first, second = start_pair()
    with (
        SocketClient(first, resident.token) as sender,
        SocketClient(second, neighbor.token) as recipient,
    ):
        sender.emit("message", {"threadId": thread["id"], "text": "Olá"})

        assert recipient.receive_event("message")["text"] == "Olá"


def test_chat_crosses_again_after_redis_restarts(resident, neighbor, start_pair, redis_server):
    thread = resident.post("/threads", {"userId": str(neighbor.user_id)})
    first, second = start_pair()
    with (
        SocketClient(first, resident.token) as sender,
        SocketClient(second, neighbor.token) as recipient,
    ):
        redis_server.stop()
        redis_server.start()
        wait_until(lambda: redis_server.count_subscribers() == 2)

        sender.emit("message", {"threadId": thread["id"], "text": "Olá"})

        assert recipient.receive_event("message")["text"] == "Olá"


def test_rate_limited_request_gets_503_while_redis_is_down(resident, start_pair, redis_server):
    server, _ = start_pair()
    redis_server.stop()

    assert send_request(server, resident, "GET", "/invites/VARANDA2").status_code == 503
