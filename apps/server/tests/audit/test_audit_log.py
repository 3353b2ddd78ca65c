import pytest


@pytest.fixture
def list_summaries(building, manager, resident):
    """Record a settings entry and then a members entry, and return a reader of the log."""
    manager.post(f"{building.path}/invite-code")
    manager.put(f"/memberships/{resident.membership_id}/role", {"role": "manager"})

    def list_summaries(query=""):
        entries = manager.get(f"{building.path}/audit-entries{query}")["items"]
        return [entry["summary"] for entry in entries]

    return list_summaries


def test_newest_entry_comes_first(list_summaries):
    assert list_summaries() == [
        "Changed a role from resident to manager",
        "Replaced the invite code",
    ]


def test_entries_are_filtered_by_area(list_summaries):
    assert list_summaries("?area=settings") == ["Replaced the invite code"]


def test_entries_are_read_in_the_readers_language(manager, list_summaries):
    manager.patch("/me", {"language": "pt"})

    assert list_summaries("?area=settings") == ["Trocou o código de convite"]
