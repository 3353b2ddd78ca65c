import json
import resource
import shutil
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook
from PIL import Image

from dev.database import SERVER_DIRECTORY, drop_database, prepare_database
from dev.processes import ServerProcess
from dev.smtp import run_smtp_server
from tests.support.client import ApiClient, encode_image
from tests.support.faults import send_request

EMAIL = {"email": "ana@varanda.example"}
MEMORY_CAP_BYTES = 1 << 30


def test_release_without_dev_signs_in_through_smtp(anonymous, database, tmp_path):
    shutil.copytree(SERVER_DIRECTORY / "varanda", tmp_path / "release" / "varanda")
    shutil.copy(SERVER_DIRECTORY / "gunicorn.conf.py", tmp_path / "release")
    with run_smtp_server() as mailbox:
        settings = {"SMTP_PORT": str(mailbox.port), "PAYMENT_GATEWAY": ""}
        with ServerProcess(
            database.url, tmp_path, settings, directory=tmp_path / "release"
        ) as server:
            send_request(server, anonymous, "POST", "/auth/request-code", EMAIL)
            body = {**EMAIL, "code": mailbox.messages[0]["Subject"][:6]}
            token = send_request(server, anonymous, "POST", "/auth/verify", body).json()["token"]

            profile = send_request(server, ApiClient(None, token), "GET", "/me").json()
            dev_route = send_request(server, anonymous, "GET", "/dev/mail/latest", params=EMAIL)

    assert profile["email"] == EMAIL["email"]
    assert dev_route.status_code == 404


def test_start_is_refused_without_a_secret_key(start_server):
    with pytest.raises(RuntimeError, match="secret_key"):
        start_server(SECRET_KEY="")


def test_readiness_fails_while_liveness_holds_without_a_database(anonymous, start_server, database):
    server = start_server(f"{database.url}_missing")

    assert send_request(server, anonymous, "GET", "/ready").status_code == 503


def test_log_names_the_client_behind_a_proxy_and_holds_no_secret(building, manager, start_server):
    server = start_server(TRUSTED_PROXY_COUNT="1")
    headers = {"X-Forwarded-For": "127.0.0.8, 127.0.0.9", "X-Request-Id": "trace-1"}

    send_request(server, manager, "GET", f"/invites/{building.invite_code}", headers=headers)

    log = server.log_path.read_text()
    [entry] = [json.loads(line) for line in log.splitlines() if "trace-1" in line]
    assert (entry["client"], entry["route"], entry["status"]) == (
        "127.0.0.9",
        "/invites/<code>",
        200,
    )
    assert building.invite_code not in log
    assert manager.token not in log


def test_backup_restores_rows_and_files(building, resident, database, start_server, tmp_path):
    original, photo = start_server(), encode_image(Image.new("RGB", (40, 30)))
    upload = send_request(original, resident, "POST", "/files", files={"file": photo}).json()
    send_request(original, resident, "POST", f"{building.path}/posts", {"photoIds": [upload["id"]]})
    restored_url = f"{database.url}_restored".replace("postgresql:", "postgresql+psycopg:")
    prepare_database(restored_url)

    database.copy_to(restored_url)
    shutil.move(tmp_path / "files", tmp_path / "restored")

    restored = start_server(restored_url, STORAGE_DIRECTORY=str(tmp_path / "restored"))
    [post] = send_request(restored, resident, "GET", f"{building.path}/posts").json()["items"]
    download = send_request(restored, resident, "GET", post["photos"][0]["url"])
    drop_database(restored_url)
    assert Image.open(BytesIO(download.content)).size == (40, 30)


def build_zip_bomb():
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", bytes(200 << 20))
    return output.getvalue()


def build_sparse_workbook():
    workbook, output = Workbook(), BytesIO()
    workbook.active["A1"], workbook.active["XFD1048576"] = "Unidade", "1"
    workbook.save(output)
    return output.getvalue()


def test_oversized_inputs_are_refused_under_a_memory_cap(resident, start_server):
    server = start_server()
    resource.prlimit(server.get_worker_pid(), resource.RLIMIT_DATA, (MEMORY_CAP_BYTES,) * 2)
    uploads = [
        ("/unit-imports/preview", build_zip_bomb()),
        ("/unit-imports/preview", build_sparse_workbook()),
        ("/unit-imports/preview", b"Unidade\n" + b"1\n" * 20_001),
        ("/unit-imports/preview", b"1" * (11 << 20)),
        ("/files", encode_image(Image.new("1", (12_000, 12_000)), "PNG")),
        ("/files", bytes(6 << 20)),
    ]

    responses = [send_request(server, resident, "POST", p, files={"file": f}) for p, f in uploads]
    responses.append(send_request(server, resident, "PATCH", "/me", {"name": "x" * (1 << 20)}))

    assert [getattr(response, "status_code", None) for response in responses] == [413] * 7
