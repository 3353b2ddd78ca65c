"""An HTTP client for one user. Each call asserts its status, so set-up cannot fail silently."""

from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from threading import Barrier

from PIL import Image

from tests.support.factories import UserFactory
from varanda.core.database import insert_row, session
from varanda.identity.models import UserSession
from varanda.identity.tokens import encode_token
from varanda.realtime.server import socketio


class ApiClient:
    def __init__(self, app, token=None, user_id=None):
        self.app = app
        self.token = token
        self.user_id = user_id

    def send(self, method, path, body=None, headers=None, **options):
        """Return the raw response, whatever its status."""
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        if body is not None:
            options["json"] = body
        return self.app.test_client().open(
            path, method=method, headers={**authorization, **(headers or {})}, **options
        )

    def call(self, method, path, body=None, expect=None, **options):
        """Return the JSON body. The status must be `expect`, or 2xx if that is None."""
        response = self.send(method, path, body, **options)
        is_expected = response.status_code == expect if expect else response.status_code < 300
        assert is_expected, f"{method} {path} returned {response.status_code}: {response.text}"
        return response.json if response.is_json else response.data

    def get(self, path, expect=None, **query):
        return self.call("GET", path, expect=expect, query_string=query or None)

    def post(self, path, body=None, **options):
        return self.call("POST", path, body, **options)

    def put(self, path, body=None, **options):
        return self.call("PUT", path, body, **options)

    def patch(self, path, body=None, **options):
        return self.call("PATCH", path, body, **options)

    def delete(self, path, **options):
        return self.call("DELETE", path, **options)

    def upload(self, path, content, name="file", **options):
        return self.post(path, data={"file": (BytesIO(content), name)}, **options)

    def upload_photo(self):
        return self.upload("/files", encode_image(Image.new("RGB", (40, 30), "teal")))["id"]

    def open_socket(self):
        return socketio.test_client(self.app, auth={"token": self.token})


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def sign_in(app, user_id=None, **user_fields):
    """Return a client with a new session for `user_id`, or for a new user."""
    with app.app_context():
        user_id = user_id or insert_row(UserFactory(**user_fields)).id
        token = encode_token(insert_row(UserSession(user_id=user_id)).id)
        session.commit()
    return ApiClient(app, token, user_id)


def run_concurrently(actions):
    """Start every callable at the same instant on its own thread; return their results."""
    barrier = Barrier(len(actions))

    def run_action(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))
