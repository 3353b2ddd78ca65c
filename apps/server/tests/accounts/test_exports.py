import csv
from io import BytesIO, StringIO
from zipfile import ZipFile

from sqlalchemy import ARRAY, Uuid

from tests.support.building import Building
from varanda.accounts.archives import FILE_COLUMN_SUFFIXES
from varanda.core.database import Base


def read_table(archive, name):
    text = ZipFile(BytesIO(archive)).read(f"{name}.csv").decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text)))


def test_condo_export_holds_its_records_and_no_others(app, building, manager, resident):
    for owner in (building, Building(app)):
        owner.issue_fee()
    building.pay_charge(resident, building.list_charges(resident)[0]["id"])

    archive = manager.get(f"{building.path}/export.zip")

    counts = [len(read_table(archive, name)) for name in ("condos", "users", "charges", "payments")]
    assert counts == [1, 2, 4, 1]


def test_condo_export_holds_attached_files(building, manager):
    photo_id = manager.upload_photo()
    manager.post(f"{building.path}/posts", {"photoIds": [photo_id]})

    archive = ZipFile(BytesIO(manager.get(f"{building.path}/export.zip")))

    assert f"files/{photo_id}.jpg" in archive.namelist()


def test_condo_export_omits_what_managers_may_not_see(building, manager):
    names = ZipFile(BytesIO(manager.get(f"{building.path}/export.zip"))).namelist()

    assert {"post_reports.csv", "post_reactions.csv", "notifications.csv"}.isdisjoint(names)


def test_table_larger_than_a_batch_is_exported_whole(app):
    building = Building(app, [{"number": str(number)} for number in range(2001)])

    assert len(read_table(building.manager.get(f"{building.path}/export.zip"), "units")) == 2001


def test_own_export_holds_only_own_posts_as_text(building, resident, neighbor):
    resident.post(f"{building.path}/posts", {"text": "=1+1"})
    neighbor.post(f"{building.path}/posts", {"text": "Not mine"})

    posts = read_table(resident.get("/me/export.zip"), "posts")

    assert [post["text"] for post in posts] == ["'=1+1"]


def test_every_column_that_may_hold_a_file_id_is_recognized(app):
    """Exports and the deletion of unreferenced files find such columns by their names."""
    unrecognized = {
        f"{table.name}.{column.name}"
        for table in Base.metadata.tables.values()
        for column in table.c
        if isinstance(
            column.type.item_type if isinstance(column.type, ARRAY) else column.type, Uuid
        )
        and not column.primary_key
        and all(key.column.table.name == "stored_files" for key in column.foreign_keys)
        and not column.name.endswith(FILE_COLUMN_SUFFIXES)
    }

    assert unrecognized == {"messages.client_id", "quotes.group_id", "spending_alerts.expense_ids"}
