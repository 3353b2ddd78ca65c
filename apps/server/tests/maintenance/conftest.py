import pytest

LEAK = {"category": "plumbing", "text": "A pipe is leaking.", "location": "Garage"}


@pytest.fixture
def file_request(building, resident):
    """File a request as `author`, and return its path, or the error if `expect` is given."""

    def file_request(author=resident, expect=None, **changes):
        body = author.post(f"{building.path}/requests", {**LEAK, **changes}, expect=expect)
        return body if expect else f"/requests/{body['id']}"

    return file_request


@pytest.fixture
def path(file_request):
    return file_request()


@pytest.fixture
def private_path(building, file_request):
    return file_request(unitId=building.unit_ids["A-101"])


@pytest.fixture
def resolved_path(manager, path):
    for status in ("in_progress", "resolved"):
        manager.post(f"{path}/status", {"status": status})
    return path
