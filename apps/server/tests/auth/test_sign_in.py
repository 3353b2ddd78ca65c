from datetime import timedelta

import pytest

from tests.support.client import ApiClient, sign_in

EMAIL = "ana@varanda.example"


@pytest.fixture
def code(anonymous, adapters):
    anonymous.post("/auth/request-code", {"email": EMAIL})
    return adapters.mail.latest[EMAIL]["code"]


def verify_code(client, code, email=EMAIL, expect=None):
    return client.post("/auth/verify", {"email": email, "code": code}, expect=expect)


def test_code_signs_in_whatever_the_case_of_the_address(app, anonymous, code):
    token = verify_code(anonymous, code, " Ana@Varanda.example ")["token"]

    assert ApiClient(app, token).get("/me")["email"] == EMAIL


def test_code_works_once(anonymous, code):
    verify_code(anonymous, code)

    assert verify_code(anonymous, code, expect=401)["code"] == "code_wrong"


def test_code_expires_after_ten_minutes(anonymous, clock, code):
    clock.advance(timedelta(minutes=10, seconds=1))

    assert verify_code(anonymous, code, expect=401)["code"] == "code_expired"


def test_five_wrong_tries_lock_the_code(anonymous, code):
    for _ in range(5):
        verify_code(anonymous, "wrong", expect=401)

    assert verify_code(anonymous, code, expect=401)["code"] == "code_locked"


def test_codes_are_limited_per_address(anonymous):
    responses = [anonymous.send("POST", "/auth/request-code", {"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [200] * 5 + [429]


def test_codes_are_limited_per_client(anonymous):
    bodies = [{"email": f"user{index}@varanda.example"} for index in range(31)]

    statuses = [anonymous.send("POST", "/auth/request-code", body).status_code for body in bodies]

    assert statuses == [200] * 30 + [429]


def test_magic_link_redirects_to_the_app(anonymous, adapters, code):
    response = anonymous.send("GET", adapters.mail.latest[EMAIL]["link"])

    assert response.location == f"varanda://verify?email=ana%40varanda.example&code={code}"


def test_sign_out_revokes_the_token(resident):
    resident.post("/auth/sign-out")

    assert resident.get("/me", expect=401)["code"] == "session_invalid"


def test_revoking_other_sessions_closes_their_sockets(app, resident):
    socket = sign_in(app, resident.user_id).open_socket()
    assert socket.is_connected()

    resident.post("/auth/sign-out-others")

    assert not socket.is_connected()


def test_socket_with_a_bad_token_is_refused(app):
    assert not ApiClient(app, "not-a-token").open_socket().is_connected()
